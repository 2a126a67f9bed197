import type { KeyValueStorage } from '../device/device-adapters';

/** Returns a view of `storage` whose keys belong to one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `users/${userId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}
