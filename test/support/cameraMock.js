import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PHOTO_URI = 'file:///cache/Camera/photo.jpg';

export const useCameraPermissions = jest.fn();

export function setCameraPermission(granted) {
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

export function CameraView({ ref, ...cameraProps }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: PHOTO_URI }) }));
  return <View testID="camera" {...cameraProps} />;
}
