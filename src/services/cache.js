import { File, Paths } from 'expo-file-system';

// Written by expo-camera, expo-image-picker and expo-print. Other directories belong to the system.
const OWNED_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'Print'];

/** The cache directory, where the camera, the image picker and slide export write their files. */
export const cache = {
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  clearAll() {
    for (const entry of Paths.cache.list()) {
      if (entry instanceof File || OWNED_DIRECTORY_NAMES.includes(entry.name)) entry.delete();
    }
  },
};
