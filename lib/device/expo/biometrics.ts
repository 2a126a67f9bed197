import { randomUUID } from 'expo-crypto';
import {
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricResult, BiometricsAdapter, BiometricType } from '../device-adapters';

const UNLOCK_SECRET_KEY = 'unlock-secret';

const UNLOCK_SECRET_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'biometric-unlock',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

// expo-secure-store reports the cause only in the message: see its AuthenticationPrompt.kt and
// SecureStoreExceptions.swift. Code 5 is Android's ERROR_CANCELED, a prompt closed by the system.
const CANCELED_MESSAGE = /User canceled|\(code: 5\)/;
const LOCKOUT_MESSAGE = /Lockout/;
const NO_ENROLMENT_MESSAGE = /No biometrics/;

function classifyPromptError(error: unknown): BiometricResult {
  const message = String(error);
  if (CANCELED_MESSAGE.test(message)) return 'cancelled';
  if (LOCKOUT_MESSAGE.test(message)) return 'lockout';
  if (NO_ENROLMENT_MESSAGE.test(message)) return 'enrolmentChanged';
  // iOS reports a lockout as an ordinary failure, after which biometrics are unavailable.
  return SecureStore.canUseBiometricAuthentication() ? 'failure' : 'lockout';
}

async function getAvailableType(): Promise<BiometricType | null> {
  // On Android, isEnrolledAsync also accepts weak biometrics, which cannot protect a secret.
  if (!(await isEnrolledAsync()) || !SecureStore.canUseBiometricAuthentication()) return null;

  // Android lists hardware, not enrolments. Where both exist, face unlock is usually the weak one.
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

/** The system discards the secret when the enrolment changes, so it then reads as null. */
async function promptUnlock(promptMessage: string): Promise<BiometricResult> {
  try {
    const secret = await SecureStore.getItemAsync(UNLOCK_SECRET_KEY, {
      ...UNLOCK_SECRET_OPTIONS,
      authenticationPrompt: promptMessage,
    });
    return secret === null ? 'enrolmentChanged' : 'success';
  } catch (error) {
    return classifyPromptError(error);
  }
}

function disableUnlock(): Promise<void> {
  return SecureStore.deleteItemAsync(UNLOCK_SECRET_KEY, UNLOCK_SECRET_OPTIONS);
}

/** Android prompts on the write. iOS adds a new item silently, so it is read back once. */
async function enableUnlock(promptMessage: string): Promise<BiometricResult> {
  try {
    await disableUnlock();
    await SecureStore.setItemAsync(UNLOCK_SECRET_KEY, randomUUID(), {
      ...UNLOCK_SECRET_OPTIONS,
      authenticationPrompt: promptMessage,
    });
  } catch (error) {
    return classifyPromptError(error);
  }
  return Platform.OS === 'ios' ? promptUnlock(promptMessage) : 'success';
}

export const biometrics: BiometricsAdapter = { getAvailableType, enableUnlock, promptUnlock, disableUnlock };
