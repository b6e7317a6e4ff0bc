import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves to '' when the clipboard is empty or access is denied. */
  readText: () => getStringAsync().catch(() => ''),
  /** Resolves to whether `text` was copied. */
  writeText: (text) => setStringAsync(text),
};
