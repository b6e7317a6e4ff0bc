import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const device = {
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  getAppVersion: () => Constants.expoConfig.version,
  async getInfo() {
    const { modelName, osVersion } = await import('expo-device');
    return { platform: Platform.OS, osVersion, model: modelName, appVersion: device.getAppVersion() };
  },
};
