import { launchImageLibraryAsync } from 'expo-image-picker';

export const photoLibrary = {
  /** Resolves to the URI of a cached copy of the chosen image, or to null when the user cancels. */
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0].uri ?? null;
  },
};
