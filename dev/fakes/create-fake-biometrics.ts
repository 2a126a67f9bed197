import type { BiometricResult, BiometricsAdapter } from '@/lib/device/device-adapters';

import type { FakeDeviceStore } from './fake-device-state';

export function createFakeBiometrics(
  store: FakeDeviceStore,
  onPrompt: (promptMessage: string) => void,
): BiometricsAdapter {
  function showPrompt(promptMessage: string): BiometricResult {
    onPrompt(promptMessage);
    const [result = 'success', ...nextBiometricResults] = store.getState().nextBiometricResults;
    store.setState({ nextBiometricResults });
    return result;
  }

  return {
    async getAvailableType() {
      return store.getState().biometricType;
    },

    async enableUnlock(promptMessage) {
      const result = showPrompt(promptMessage);
      store.setState({ hasUnlockSecret: result === 'success' });
      return result;
    },

    async promptUnlock(promptMessage) {
      return store.getState().hasUnlockSecret ? showPrompt(promptMessage) : 'enrolmentChanged';
    },

    async disableUnlock() {
      store.setState({ hasUnlockSecret: false });
    },
  };
}
