import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BiometricResult, BiometricType, CameraPermission } from '@/lib/device/device-adapters';

/** What a phone keeps across app launches. It is serializable, so the preview can persist it. */
export type FakeDeviceState = {
  biometricType: BiometricType | null;
  /** Each prompt consumes the first entry. With none left, a prompt succeeds. */
  nextBiometricResults: BiometricResult[];
  hasUnlockSecret: boolean;
  cameraPermission: CameraPermission;
  /** The user's answer to the system dialog, which appears only while undetermined. */
  cameraPermissionAnswer: 'granted' | 'denied';
  isConnected: boolean;
  canMakeCalls: boolean;
  languageCodes: string[];
  clipboardText: string;
};

export type FakeDeviceStore = StoreApi<FakeDeviceState>;

export function createFakeDeviceStore(initialState: Partial<FakeDeviceState>): FakeDeviceStore {
  return createStore<FakeDeviceState>(() => ({
    biometricType: null,
    nextBiometricResults: [],
    hasUnlockSecret: false,
    cameraPermission: 'undetermined',
    cameraPermissionAnswer: 'granted',
    isConnected: true,
    canMakeCalls: true,
    languageCodes: ['en'],
    clipboardText: '',
    ...initialState,
  }));
}
