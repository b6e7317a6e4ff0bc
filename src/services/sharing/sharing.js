import { Platform } from 'react-native';

/** Shares slides, each given as a base64 PNG. The implementation loads on first use. */
export const sharing = {
  // In a browser expo-print can only open the print dialog.
  canSharePdf: Platform.OS !== 'web',
  shareImages: async (images) => (await import('./slideFiles')).shareImages(images),
  sharePdf: async (images) => (await import('./slideFiles')).sharePdf(images),
};
