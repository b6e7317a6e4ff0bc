import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'trinn.';

/** Strings by key. `load` resolves to null for a key that was never saved. */
export const storage = {
  load: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  save: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  async clearAll() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  },
};
