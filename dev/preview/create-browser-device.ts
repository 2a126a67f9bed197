import { createFakeDevice, type FakeDevice } from '@/dev/fakes/create-fake-device';
import type { FakeDeviceState } from '@/dev/fakes/fake-device-state';
import type { DeviceAdapters, KeyValueStorage } from '@/lib/device/device-adapters';

import { downloadFile, pickBrowserFile } from './browser-files';

const DEVICE_STATE_KEY = 'preview.device-state';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** Gives the calls that the fake only records a visible effect in the browser. */
function addBrowserEffects(fake: DeviceAdapters): DeviceAdapters {
  return {
    ...fake,
    pickFile: pickBrowserFile,
    readClipboardText: async () => (await fake.readClipboardText()) || navigator.clipboard.readText(),
    async openBrowser(url) {
      await fake.openBrowser(url);
      window.open(url, '_blank', 'noopener');
    },
    async openSettings() {
      await fake.openSettings();
      window.alert('On a phone, this opens Settings. Here, use the controls panel.');
    },
    async callPhoneNumber(phoneNumber) {
      await fake.callPhoneNumber(phoneNumber);
      window.alert(`On a phone, this calls ${phoneNumber}.`);
    },
    async shareFile(file) {
      await fake.shareFile(file);
      downloadFile(file);
    },
    async shareText(text) {
      await fake.shareText(text);
      window.alert(`On a phone, this opens the share sheet with:\n\n${text}`);
    },
  };
}

/** Returns the fake device on localStorage, so that a reload acts as a relaunch. */
export function createBrowserDevice(): FakeDevice {
  const savedState: Partial<FakeDeviceState> = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
  const { adapters, controls } = createFakeDevice({
    languageCodes: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    ...savedState,
    secureStorage: createLocalStorage('secure-storage.'),
    keyValueStorage: createLocalStorage('key-value-storage.'),
  });
  controls.store.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

  return { adapters: addBrowserEffects(adapters), controls };
}
