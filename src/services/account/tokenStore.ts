import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

/**
 * Readable while the phone is locked, when a trip that ends by itself is pushed, and never copied
 * to another phone.
 */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = (key: string) => ({
  read: (): Promise<string | null> => getItemAsync(key, OPTIONS),
  write: (value: string): Promise<void> => setItemAsync(key, value, OPTIONS),
  clear: (): Promise<void> => deleteItemAsync(key, OPTIONS),
});
