import type { KeyValueStorage } from '../device/device-adapters';
import type { Language } from '../i18n/dictionaries';
import { createPersistedStore, type PersistedStore } from '../storage/persisted-store';

/** Settings of this installation. Everyone who signs in on it shares them, except for the consent. */
export type Settings = {
  /** Null follows the device. */
  language: Language | null;
  arePricesHidden: boolean;
  hasAnsweredConsent: boolean;
  /** The analytics identifier. It exists exactly while the user consents to tracking. */
  installationId: string | null;
  /** The user to whom the two fields above belong. Null until the first sign-in. */
  consentUserId: string | null;
  /** Whether each earlier user of the device had consented when another user signed in. */
  earlierConsentsByUserId: Record<string, boolean>;
};

const INITIAL_SETTINGS: Settings = {
  language: null,
  arePricesHidden: false,
  hasAnsweredConsent: false,
  installationId: null,
  consentUserId: null,
  earlierConsentsByUserId: {},
};

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore<Settings>(storage, {
    key: 'settings',
    version: 2,
    initialState: INITIAL_SETTINGS,
    // Version 1 has no `consentUserId`, so its answer goes to the next user whose session opens.
    migrate: (storedSettings) => ({ ...INITIAL_SETTINGS, ...(storedSettings as Partial<Settings>) }),
  });
}
