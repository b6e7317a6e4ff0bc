import { Linking } from 'react-native';

export const systemSettings = { canOpen: true, openSettings: () => Linking.openSettings() };
