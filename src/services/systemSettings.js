import { Linking } from 'react-native';

export const systemSettings = { canOpen: true, open: () => Linking.openSettings() };
