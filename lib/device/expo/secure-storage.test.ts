import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => keychain.set(key, value)),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

const reinstallApp = () => AsyncStorage.clear();

it('reads a value that this installation wrote', async () => {
  await secureStorage.setItem('tokens', 'abc');

  expect(await secureStorage.getItem('tokens')).toBe('abc');
});

it('restricts values to this device while it is unlocked', async () => {
  await secureStorage.setItem('tokens', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', 'abc', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

it('returns null for a removed value', async () => {
  await secureStorage.setItem('tokens', 'abc');

  await secureStorage.removeItem('tokens');

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

it('returns null for a value of an earlier installation', async () => {
  await secureStorage.setItem('tokens', 'abc');

  await reinstallApp();

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

it('deletes a value of an earlier installation from the keychain', async () => {
  await secureStorage.setItem('tokens', 'abc');
  await reinstallApp();

  await secureStorage.getItem('tokens');

  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});
