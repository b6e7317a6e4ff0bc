import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ScreenFrame } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { decodeQrPayload } from '../../privacy';
import { QrCamera } from './QrCamera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export function QrScanScreen({ navigation }) {
  const { t } = useTranslation();
  const [hasSeenInvalidCode, setHasSeenInvalidCode] = useState(false);

  function handleCode({ data }) {
    // The camera reports the same code many times a second, also while this screen closes.
    if (!navigation.isFocused()) return;
    const values = decodeQrPayload(data);
    if (values) navigation.replace(ROUTE_NAMES.review, { draft: { source: 'qr', values } });
    else setHasSeenInvalidCode(true);
  }

  return (
    <ScreenFrame title={t('common.destinations.qrScan')}>
      <QrCamera
        hint={t('qr.scanHint')}
        reason={t('qr.cameraReason')}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleCode}
      />
      {hasSeenInvalidCode && (
        <Notice role="alert" tone="warning" title={t('qr.invalid.title')} text={t('qr.invalid.text')} />
      )}
    </ScreenFrame>
  );
}
