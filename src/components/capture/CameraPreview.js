import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_RADIUS } from '../../constants';
import { useAppStateChange, usePalette, useServices } from '../../hooks';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { TypeInsteadButton } from './TypeInsteadButton';

const WINDOW_HEIGHT_SHARE = 0.58;

function CameraUnavailableNotice({ title, reason }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const [showsInstructions, setShowsInstructions] = useState(false);
  const openSettings = () =>
    systemSettings.canOpen ? systemSettings.openSettings() : setShowsInstructions(true);
  return (
    <Notice tone="warning" title={title} text={reason}>
      <Row wraps gap={8}>
        <Button grows label={t('capture.camera.openSettings')} onPress={openSettings} />
        <TypeInsteadButton />
      </Row>
      {showsInstructions && <Typography role="alert">{t('capture.camera.browserInstructions')}</Typography>}
    </Notice>
  );
}

/** Asks for the camera and shows its preview with `hint`, or gives `reason` why it is needed. */
export function CameraPreview({ hint, reason, ...cameraProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  useAppStateChange((isActive) => isActive && permission?.granted === false && refreshPermission());

  if (permission?.granted === false)
    return <CameraUnavailableNotice title={t('capture.camera.denied')} reason={reason} />;
  if (hasMountError) return <CameraUnavailableNotice title={t('capture.camera.failed')} reason={reason} />;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('capture.camera.preview')}
        style={[styles.frame, { height: height * WINDOW_HEIGHT_SHARE, backgroundColor: palette.backdrop }]}
      >
        {permission && isFocused && (
          <CameraView
            facing="back"
            style={styles.camera}
            onMountError={() => setHasMountError(true)}
            {...cameraProps}
          />
        )}
      </View>
      <Typography tone="muted">{hint}</Typography>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  camera: { flex: 1 },
});
