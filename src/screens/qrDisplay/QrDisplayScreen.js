import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Notice, ScreenFrame, Typography, withStoredCase } from '../../components';
import { CARD_RADIUS, PAGE_PADDING, QR_COLOURS } from '../../constants';
import { isNonArterial } from '../../gas';
import { useActivity } from '../../hooks';
import { encodeQrPayload } from '../../privacy';

const MAX_SIZE = 640;
const WINDOW_HEIGHT_SHARE = 0.7;
const QUIET_ZONE_SHARE = 0.09;

export const QrDisplayScreen = withStoredCase(function QrDisplayScreen({ gasCase }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const track = useActivity((activity) => activity.track);
  useEffect(() => track('qr_shown'), [track]);

  const frameSize = Math.min(width - 2 * PAGE_PADDING, height * WINDOW_HEIGHT_SHARE, MAX_SIZE);
  const quietZone = frameSize * QUIET_ZONE_SHARE;
  return (
    <ScreenFrame title={t('qr.displayTitle')}>
      <View
        testID="qr-code"
        accessible
        role="img"
        aria-label={t('qr.description')}
        style={[styles.frame, { padding: quietZone }]}
      >
        <QRCode
          value={encodeQrPayload(gasCase.values)}
          size={frameSize - 2 * quietZone}
          color={QR_COLOURS.module}
          backgroundColor={QR_COLOURS.background}
        />
      </View>
      <Typography variant="strong">{t('qr.instructions')}</Typography>
      <Typography tone="muted">{t('qr.valuesOnly')}</Typography>
      {isNonArterial(gasCase.sample) && <Notice tone="warning" text={t('qr.notArterial')} />}
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: CARD_RADIUS, backgroundColor: QR_COLOURS.background },
});
