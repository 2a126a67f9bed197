import type {
  BiometricResult,
  BiometricType,
  CameraPermission,
  DeviceAdapters,
  HapticKind,
  KeyValueStorage,
  PickedFile,
  SharedFile,
} from '@/lib/device/device-adapters';
import packageJson from '@/package.json';

import { createFakeBiometrics } from './create-fake-biometrics';
import { createFakeScanner, type FakeScannerControls } from './create-fake-scanner';
import { ANDROID_STORAGE_LIMITS, createMemoryStorage } from './create-memory-storage';
import { createFakeDeviceStore, type FakeDeviceState, type FakeDeviceStore } from './fake-device-state';

export type FakeDeviceOptions = Partial<FakeDeviceState> & {
  secureStorage?: KeyValueStorage;
  keyValueStorage?: KeyValueStorage;
  /** Limits the default `keyValueStorage` to 2 MB a value and 6 MB in all. */
  hasAndroidStorageLimits?: boolean;
};

/** What the app asked of the device, oldest first. */
type RecordedCalls = {
  haptics: HapticKind[];
  biometricPrompts: string[];
  openedUrls: string[];
  calledPhoneNumbers: string[];
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  openSettingsCount: number;
};

type FakeFile = { name: string; mimeType: string; bytes: Uint8Array };

export type FakeDeviceControls = FakeScannerControls & {
  store: FakeDeviceStore;
  recorded: RecordedCalls;
  setBiometricType: (biometricType: BiometricType | null) => void;
  setNextBiometricResults: (results: BiometricResult[]) => void;
  changeEnrolment: () => void;
  setCameraPermission: (permission: CameraPermission) => void;
  setCameraPermissionAnswer: (answer: 'granted' | 'denied') => void;
  setNetworkConnected: (isConnected: boolean) => void;
  setLanguageCodes: (languageCodes: string[]) => void;
  setClipboardText: (text: string) => void;
  /** With null, the default, the user cancels the picker. */
  setPickedFile: (file: FakeFile | null) => void;
};

export type FakeDevice = { adapters: DeviceAdapters; controls: FakeDeviceControls };

function toPickedFile({ name, mimeType, bytes }: FakeFile): PickedFile {
  return { name, mimeType, byteCount: bytes.length, readBytes: async () => new Uint8Array(bytes).buffer };
}

export function createFakeDevice({
  hasAndroidStorageLimits = false,
  secureStorage = createMemoryStorage(),
  keyValueStorage = createMemoryStorage(hasAndroidStorageLimits ? ANDROID_STORAGE_LIMITS : undefined),
  ...initialState
}: FakeDeviceOptions = {}): FakeDevice {
  const store = createFakeDeviceStore(initialState);
  const scanner = createFakeScanner(store);
  const recorded: RecordedCalls = {
    haptics: [],
    biometricPrompts: [],
    openedUrls: [],
    calledPhoneNumbers: [],
    sharedFiles: [],
    sharedTexts: [],
    openSettingsCount: 0,
  };
  let pickedFile: PickedFile | null = null;

  const adapters: DeviceAdapters = {
    appVersion: packageJson.version,
    secureStorage,
    keyValueStorage,
    biometrics: createFakeBiometrics(store, (message) => recorded.biometricPrompts.push(message)),
    scanner: scanner.adapter,
    playHaptic: (kind) => recorded.haptics.push(kind),
    subscribeToNetwork(listener) {
      listener(store.getState().isConnected);
      return store.subscribe((state, previousState) => {
        if (state.isConnected !== previousState.isConnected) listener(state.isConnected);
      });
    },
    getLanguageCodes: () => store.getState().languageCodes,
    createUuid: () => crypto.randomUUID(),
    readClipboardText: async () => store.getState().clipboardText,
    pickFile: async () => pickedFile,
    async openBrowser(url) {
      recorded.openedUrls.push(url);
    },
    async openSettings() {
      recorded.openSettingsCount += 1;
    },
    async callPhoneNumber(phoneNumber) {
      if (!store.getState().canMakeCalls) {
        throw new Error(`Device cannot make calls: phoneNumber=${phoneNumber}`);
      }
      recorded.calledPhoneNumbers.push(phoneNumber);
    },
    async shareFile(file) {
      recorded.sharedFiles.push(file);
    },
    async shareText(text) {
      recorded.sharedTexts.push(text);
    },
  };

  const controls: FakeDeviceControls = {
    ...scanner.controls,
    store,
    recorded,
    setBiometricType: (biometricType) => store.setState({ biometricType }),
    setNextBiometricResults: (nextBiometricResults) => store.setState({ nextBiometricResults }),
    changeEnrolment: () => store.setState({ hasUnlockSecret: false }),
    setCameraPermission: (cameraPermission) => store.setState({ cameraPermission }),
    setCameraPermissionAnswer: (answer) => store.setState({ cameraPermissionAnswer: answer }),
    setNetworkConnected: (isConnected) => store.setState({ isConnected }),
    setLanguageCodes: (languageCodes) => store.setState({ languageCodes }),
    setClipboardText: (clipboardText) => store.setState({ clipboardText }),
    setPickedFile(file) {
      pickedFile = file && toPickedFile(file);
    },
  };

  return { adapters, controls };
}
