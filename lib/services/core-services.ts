import type { QueryClient } from '@tanstack/react-query';

import type { Clock } from '@/domain/clock';

import type { Analytics } from '../analytics/analytics';
import type { ApiClient, SendRequest } from '../api/api-client';
import type { ConnectivityStore } from '../connectivity/connectivity-store';
import type { DeviceAdapters, KeyValueStorage } from '../device/device-adapters';
import type { SettingsStore } from '../settings/settings-store';

/** The services that exist with or without a signed-in user. */
export type CoreServices = {
  device: DeviceAdapters;
  clock: Clock;
  apiBaseUrl: string;
  sendRequest: SendRequest;
  /** Sends no credentials. */
  publicApi: ApiClient;
  queryClient: QueryClient;
  connectivityStore: ConnectivityStore;
  settingsStore: SettingsStore;
  analytics: Analytics;
};

/** What a per-user service is built from. */
export type UserContext = CoreServices & {
  /** Authenticated as this user, and unusable once `sessionSignal` has aborted. */
  api: ApiClient;
  /** Keys are private to this user and survive sign-out. */
  userStorage: KeyValueStorage;
  sessionSignal: AbortSignal;
};
