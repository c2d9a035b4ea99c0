import type * as SecureStore from 'expo-secure-store';

const LEVELS = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

/**
 * expo-secure-store as its iOS source behaves: the first write fixes an item's accessibility, and a
 * locked item cannot be read.
 */
export function fakeKeychain() {
  const items = new Map<string, { value: string; level: number }>();
  const keychain = { items, locked: false, broken: false };

  function reach(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    const item = items.get(key);
    if (keychain.broken || (keychain.locked && item?.level === LEVELS.WHEN_UNLOCKED))
      throw new Error('User interaction is not allowed');
    return item;
  }

  const module = {
    ...LEVELS,
    getItemAsync: async (key) => reach(key)?.value ?? null,
    async setItemAsync(key, value, options) {
      items.set(key, {
        value,
        level: reach(key)?.level ?? options?.keychainAccessible ?? LEVELS.WHEN_UNLOCKED,
      });
    },
    deleteItemAsync: async (key) => void items.delete(key),
  } satisfies Partial<typeof SecureStore>;

  return Object.assign(keychain, { module });
}
