import type { ComponentType } from 'react';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type BiometricType = 'face' | 'fingerprint';

export type BiometricResult = 'success' | 'failure' | 'cancelled' | 'lockout' | 'enrolmentChanged';

export type BiometricsAdapter = {
  /** Returns null if the device has no enrolled biometrics that can protect a secret. */
  getAvailableType: () => Promise<BiometricType | null>;
  /** Stores the unlock secret, bound to the current enrolment. Shows one prompt. */
  enableUnlock: (promptMessage: string) => Promise<BiometricResult>;
  /** Reads the unlock secret. Shows one prompt. */
  promptUnlock: (promptMessage: string) => Promise<BiometricResult>;
  disableUnlock: () => Promise<void>;
};

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Fires repeatedly while a code is in view. */
  onCodeScanned: (code: string) => void;
};

export type ScannerAdapter = {
  /** Fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
};

export type HapticKind = 'selection' | 'success' | 'error';

export type PickedFile = {
  name: string;
  mimeType: string;
  byteCount: number;
  readBytes: () => Promise<ArrayBuffer>;
};

export type SharedFile = { name: string; mimeType: string; text: string };

/** Everything that the app needs from the platform. An entry point supplies the implementation. */
export type DeviceAdapters = {
  appVersion: string;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  biometrics: BiometricsAdapter;
  scanner: ScannerAdapter;
  playHaptic: (kind: HapticKind) => void;
  /** Reports the current network flag and every change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  createUuid: () => string;
  openBrowser: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Rejects on a device that cannot make calls. */
  callPhoneNumber: (phoneNumber: string) => Promise<void>;
  readClipboardText: () => Promise<string>;
  /** Resolves to null if the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
};
