import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  NoValuesNotice,
  Progress,
  Row,
  ScreenFrame,
  TypeInsteadButton,
  Typography,
} from '../../components';
import { CameraPreview } from '../../components/capture/CameraPreview';
import { ROUTE_NAMES } from '../../constants';
import { useServices } from '../../hooks';
import { useImageScan } from './hooks/useImageScan';

function CaptureView({ scanImage }) {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  async function takePhoto() {
    setIsCameraReady(false);
    const photo = await cameraRef.current.takePictureAsync();
    return photo.uri;
  }

  const footer = (
    <>
      <Button
        grows
        testID="choose-screenshot"
        icon="image-outline"
        label={t('capture.scan.chooseScreenshot')}
        onPress={() => scanImage(photoLibrary.pickImage)}
      />
      <Button
        grows
        testID="capture"
        variant="primary"
        icon="camera-outline"
        label={t('capture.scan.capture')}
        disabled={!isCameraReady}
        onPress={() => scanImage(takePhoto)}
      />
    </>
  );
  return (
    <ScreenFrame title={t('capture.scan.title')} footer={footer}>
      <CameraPreview
        ref={cameraRef}
        hint={t('capture.scan.hint')}
        reason={t('capture.scan.cameraReason')}
        onCameraReady={() => setIsCameraReady(true)}
      />
    </ScreenFrame>
  );
}

function ScanProblem({ name, children }) {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t(`capture.scan.${name}.title`)}
      text={t(`capture.scan.${name}.text`)}
    >
      <Row wraps gap={8}>
        {children}
        <TypeInsteadButton />
      </Row>
    </Notice>
  );
}

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { recogniser } = useServices();
  const { status, scanImage, resetScan } = useImageScan();
  const phase = recogniser.isAvailable() ? status.phase : 'unavailable';

  if (phase === 'idle') return <CaptureView scanImage={scanImage} />;
  return (
    <ScreenFrame title={t('capture.scan.title')}>
      {phase === 'reading' && (
        <Card>
          <Progress label={t('capture.scan.reading')} fraction={status.fraction} />
          <Typography tone="muted">{t('capture.scan.onDevice')}</Typography>
          <Button label={t('common.cancel')} onPress={resetScan} />
        </Card>
      )}
      {phase === 'noValues' && <NoValuesNotice source="scan" reportText={status.text} onRetry={resetScan} />}
      {phase === 'failed' && (
        <ScanProblem name="failed">
          <Button grows label={t('common.retry')} onPress={resetScan} />
        </ScanProblem>
      )}
      {phase === 'unavailable' && (
        <ScanProblem name="unavailable">
          <Button
            grows
            label={t('caseList.add.paste')}
            onPress={() => navigation.replace(ROUTE_NAMES.paste)}
          />
        </ScanProblem>
      )}
    </ScreenFrame>
  );
}
