import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import type { DeviceAdapters } from '../device-adapters';
import { biometrics } from './biometrics';
import { pickFile, shareFile } from './files';
import { playHaptic } from './haptics';
import { subscribeToNetwork } from './network';
import { callPhoneNumber } from './phone';
import { scanner } from './scanner';
import { secureStorage } from './secure-storage';

export const expoDeviceAdapters: DeviceAdapters = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  secureStorage,
  keyValueStorage: AsyncStorage,
  biometrics,
  scanner,
  playHaptic,
  subscribeToNetwork,
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  createUuid: randomUUID,
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
  openSettings,
  callPhoneNumber,
  readClipboardText: () => getStringAsync(),
  pickFile,
  shareFile,
  async shareText(text) {
    await Share.share({ message: text });
  },
};
