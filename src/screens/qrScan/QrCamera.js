// On a phone the decoder is part of the camera module.
export { CameraPreview as QrCamera } from '../../components/capture/CameraPreview';
