// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseApiBaseUrl } from './lib/device/parse-api-base-url';
import packageJson from './package.json';

const APPLICATION_ID = 'com.ferrule.app';
const BUILD_NUMBER = 1;

const BACKGROUND_COLORS = { light: '#f7f6f3', dark: '#0e0f12' };

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Ferrule uses the camera to scan barcodes on products and shelves.',
    NSFaceIDUsageDescription: 'Ferrule uses Face ID to sign you in without your password.',
  },
  de: {
    NSCameraUsageDescription: 'Ferrule nutzt die Kamera, um Barcodes auf Artikeln und Regalen zu scannen.',
    NSFaceIDUsageDescription: 'Ferrule nutzt Face ID, um Sie ohne Passwort anzumelden.',
  },
};

/** The reason codes come from the privacy manifests of React Native and the Expo modules. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_PURPOSES = {
  UserID: 'AppFunctionality',
  PhysicalAddress: 'AppFunctionality',
  PurchaseHistory: 'AppFunctionality',
  CustomerSupport: 'AppFunctionality',
  OtherUserContent: 'AppFunctionality',
  DeviceID: 'Analytics',
  ProductInteraction: 'Analytics',
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: String(BUILD_NUMBER),
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // A development build reaches Metro and the API on the local network over http.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA_PURPOSES).map(([type, purpose]) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon-foreground.png',
    backgroundImage: './assets/images/adaptive-icon-background.png',
    monochromeImage: './assets/images/adaptive-icon-monochrome.png',
  },
  // Expo's template and modules declare these for features that the app does not use.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  [
    'expo-camera',
    {
      cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-dev-client', { addGeneratedScheme: false }],
  ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription }],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  'expo-secure-store',
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-light.png',
      imageWidth: 200,
      backgroundColor: BACKGROUND_COLORS.light,
      dark: { image: './assets/images/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
    },
  ],
];

export default function createExpoConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to production whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') {
    parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }

  return {
    name: 'Ferrule',
    slug: 'ferrule',
    scheme: 'ferrule',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    ios,
    android,
    plugins,
  };
}
