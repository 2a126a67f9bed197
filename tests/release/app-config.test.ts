import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { runExpo } from './run-expo';

type IntrospectedConfig = Omit<ExpoConfig, '_internal'> & {
  _internal: { modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } } };
};

const { _internal: introspection, ...config }: IntrospectedConfig = JSON.parse(
  runExpo(['config', '--type', 'introspect', '--json']),
);
const { infoPlist } = introspection.modResults.ios;
const { manifest } = introspection.modResults.android.manifest;
const application = manifest.application?.[0];
const mainActivity = application?.activity?.[0];

it('fails for a release without an https API address', () => {
  expect(() => runExpo(['config'], 'http://api.example.com')).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL',
  );
});

describe('iOS', () => {
  it('declares only the permissions in use', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      // A build phase of expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('has its own permission texts', () => {
    expect(infoPlist).toMatchObject({
      NSCameraUsageDescription: expect.stringContaining('scan barcodes'),
      NSFaceIDUsageDescription: expect.stringContaining('without your password'),
    });
  });

  it('has German permission texts', () => {
    expect(config.locales?.de).toEqual({
      ios: {
        NSCameraUsageDescription: expect.stringContaining('Kamera'),
        NSFaceIDUsageDescription: expect.stringContaining('ohne Passwort'),
      },
    });
  });

  it('refuses plain http outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares the required-reason APIs in the privacy manifest', () => {
    const apiTypes = config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes;

    expect(apiTypes?.map((apiType) => apiType.NSPrivacyAccessedAPIType)).toEqual([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });

  it('opens ferrule:// links', () => {
    expect(infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('ferrule');
  });

  it('runs on a tablet in all four orientations', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  it('declares only the permissions in use', () => {
    const permissionNames = manifest['uses-permission']
      ?.filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissionNames?.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps app data out of backups', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it('opens ferrule:// links', () => {
    const linkData = mainActivity?.['intent-filter']?.flatMap((filter) => filter.data ?? []);

    expect(linkData).toEqual([{ $: { 'android:scheme': 'ferrule' } }]);
  });

  it('does not lock the orientation', () => {
    expect(mainActivity?.$['android:screenOrientation']).toBe('unspecified');
  });
});
