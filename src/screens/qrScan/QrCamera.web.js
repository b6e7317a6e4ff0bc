import { prepareZXingModule } from 'barcode-detector';
import { useEffect } from 'react';
import { CameraPreview } from '../../components/capture/CameraPreview';

// Without this override the decoder's WebAssembly file is downloaded from a CDN.
const DECODER_OVERRIDES = { locateFile: (fileName) => `/qr/${fileName}` };

export function QrCamera(cameraProps) {
  useEffect(() => {
    prepareZXingModule({ overrides: DECODER_OVERRIDES });
  }, []);
  return <CameraPreview {...cameraProps} />;
}
