import type { KeyValueStorage } from '../device/device-adapters';
import type { Language } from '../i18n/dictionaries';
import { createPersistedStore, type PersistedStore } from '../storage/persisted-store';

/** Settings of this installation, shared by everyone who signs in on it. */
export type Settings = {
  /** Null follows the device. */
  language: Language | null;
  arePricesHidden: boolean;
  hasAnsweredConsent: boolean;
  /** The analytics identifier. It exists exactly while the user consents to tracking. */
  installationId: string | null;
};

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore<Settings>(storage, {
    key: 'settings',
    version: 1,
    initialState: { language: null, arePricesHidden: false, hasAnsweredConsent: false, installationId: null },
  });
}
