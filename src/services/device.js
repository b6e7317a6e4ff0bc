import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const device = {
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  getInfo: () => ({
    platform: Platform.OS,
    osVersion,
    model: modelName,
    appVersion: Constants.expoConfig.version,
  }),
};
