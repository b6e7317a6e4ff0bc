import { requireOptionalNativeModule } from 'expo';

// Importing expo-mlkit-ocr throws where its native module is absent, as in Expo Go.
export function isEngineAvailable() {
  return requireOptionalNativeModule('ExpoMlkitOcr')?.isSupported() ?? false;
}
