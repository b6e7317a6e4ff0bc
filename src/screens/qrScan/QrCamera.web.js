import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { CameraPreview } from '../../components/capture/CameraPreview';

// Without this override the decoder's WebAssembly file is downloaded from a CDN.
const DECODER_OVERRIDES = { locateFile: (fileName) => `/qr/${fileName}` };

async function configureDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
}

export function QrCamera(cameraProps) {
  const { showBoundary } = useErrorBoundary();
  const [isConfigured, setIsConfigured] = useState(false);
  useEffect(() => {
    configureDecoder().then(() => setIsConfigured(true), showBoundary);
  }, [showBoundary]);
  return isConfigured && <CameraPreview {...cameraProps} />;
}
