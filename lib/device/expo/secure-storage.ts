import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../device-adapters';

const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

function getInstallMarkerKey(key: string): string {
  return `secure-storage-marker.${key}`;
}

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. A keychain value without its
 * marker in AsyncStorage therefore belongs to an earlier installation and is deleted.
 */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getInstallMarkerKey(key))) === null) {
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    }
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await AsyncStorage.setItem(getInstallMarkerKey(key), 'true');
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
