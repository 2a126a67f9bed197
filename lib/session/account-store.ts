import type { Schemas } from '../api/api-types';
import type { KeyValueStorage } from '../device/device-adapters';
import { createPersistedStore, type PersistedStore } from '../storage/persisted-store';

export type AccountState = {
  /** The owner of the stored tokens, as of sign-in. */
  user: Schemas['User'] | null;
  /** Prefills the sign-in form. */
  lastLogin: { customerNumber: string; username: string } | null;
  /** The user whose session the device's biometrics unlock. */
  biometricUserId: string | null;
  /** Consecutive failed prompts. Stored, so that a relaunch grants no further attempts. */
  biometricFailureCount: number;
  biometricOfferUserIds: string[];
};

export type AccountStore = PersistedStore<AccountState>;

export function createAccountStore(storage: KeyValueStorage): AccountStore {
  return createPersistedStore<AccountState>(storage, {
    key: 'account',
    version: 1,
    initialState: {
      user: null,
      lastLogin: null,
      biometricUserId: null,
      biometricFailureCount: 0,
      biometricOfferUserIds: [],
    },
  });
}
