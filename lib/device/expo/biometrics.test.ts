import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

const localAuthentication = jest.mocked(LocalAuthentication);
const secureStore = jest.mocked(SecureStore);
const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

beforeEach(() => {
  jest.resetAllMocks();
  localAuthentication.isEnrolledAsync.mockResolvedValue(true);
  secureStore.canUseBiometricAuthentication.mockReturnValue(true);
  secureStore.getItemAsync.mockResolvedValue('secret');
});

describe('getAvailableType', () => {
  it.each([
    { hardware: 'face', types: [FACIAL_RECOGNITION], expected: 'face' },
    { hardware: 'fingerprint', types: [FINGERPRINT], expected: 'fingerprint' },
    { hardware: 'both', types: [FACIAL_RECOGNITION, FINGERPRINT], expected: 'fingerprint' },
  ])('returns $expected with hardware for $hardware', async ({ types, expected }) => {
    localAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await biometrics.getAvailableType()).toBe(expected);
  });

  it('returns null without an enrolment', async () => {
    localAuthentication.isEnrolledAsync.mockResolvedValue(false);

    expect(await biometrics.getAvailableType()).toBeNull();
  });

  it('returns null when only weak biometrics are enrolled', async () => {
    secureStore.canUseBiometricAuthentication.mockReturnValue(false);

    expect(await biometrics.getAvailableType()).toBeNull();
  });
});

describe('promptUnlock', () => {
  it('succeeds when the protected secret is read', async () => {
    expect(await biometrics.promptUnlock('Unlock')).toBe('success');
  });

  it('reports an enrolment change when the secret reads as null', async () => {
    secureStore.getItemAsync.mockResolvedValue(null);

    expect(await biometrics.promptUnlock('Unlock')).toBe('enrolmentChanged');
  });

  it.each([
    ['User canceled the operation.', 'cancelled'],
    ['Authentication failed. Provided passphrase/PIN is incorrect', 'failure'],
    ['Could not Authenticate the user: User canceled the authentication. Abbrechen', 'cancelled'],
    ['Could not Authenticate the user: Unknown error (code: 5). Abgebrochen', 'cancelled'],
    ['Could not Authenticate the user: Lockout. Zu viele Versuche', 'lockout'],
    ['Could not Authenticate the user: Lockout permanent. Zu viele Versuche', 'lockout'],
    ['Could not Authenticate the user: No biometrics are currently enrolled', 'enrolmentChanged'],
    ['Could not Authenticate the user: Unable to process. Nicht erkannt', 'failure'],
  ])('maps the native error "%s" to %s', async (message, expected) => {
    secureStore.getItemAsync.mockRejectedValue(new Error(message));

    expect(await biometrics.promptUnlock('Unlock')).toBe(expected);
  });

  it('reports a lockout when biometrics are unavailable after a failure', async () => {
    secureStore.getItemAsync.mockRejectedValue(new Error('Authentication failed.'));
    secureStore.canUseBiometricAuthentication.mockReturnValue(false);

    expect(await biometrics.promptUnlock('Unlock')).toBe('lockout');
  });
});

describe('enableUnlock', () => {
  afterEach(() => jest.restoreAllMocks());

  it('stores the secret behind biometric authentication', async () => {
    await biometrics.enableUnlock('Enable');

    expect(secureStore.setItemAsync.mock.lastCall?.[2]).toMatchObject({
      requireAuthentication: true,
      keychainService: 'biometric-unlock',
    });
  });

  it('prompts by reading the secret back on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    secureStore.getItemAsync.mockRejectedValue(new Error('User canceled the operation.'));

    expect(await biometrics.enableUnlock('Enable')).toBe('cancelled');
  });

  it('does not prompt a second time on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await biometrics.enableUnlock('Enable');

    expect(secureStore.getItemAsync).not.toHaveBeenCalled();
  });

  it('reports a canceled prompt of the write', async () => {
    secureStore.setItemAsync.mockRejectedValue(new Error('User canceled the authentication.'));

    expect(await biometrics.enableUnlock('Enable')).toBe('cancelled');
  });
});
