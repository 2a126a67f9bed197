import type { Clock } from '@/domain/clock';

import { createAnalytics } from '../analytics/analytics';
import { createApiClient } from '../api/api-client';
import { createRequestSender } from '../api/http-client';
import { createConnectivityStore } from '../connectivity/connectivity-store';
import { monitorConnectivity } from '../connectivity/monitor-connectivity';
import type { DeviceAdapters } from '../device/device-adapters';
import { createQueryClient } from '../query/query-client';
import { createSession, type Session } from '../session/session';
import { createSettingsStore } from '../settings/settings-store';
import type { CoreServices } from './core-services';

export type AppServices = CoreServices & { session: Session };

type AppDependencies = { deviceAdapters: DeviceAdapters; apiBaseUrl: string; clock: Clock };

export function createAppServices({ deviceAdapters, apiBaseUrl, clock }: AppDependencies): AppServices {
  const connectivityStore = createConnectivityStore();
  const sendRequest = createRequestSender(apiBaseUrl, connectivityStore);
  const publicApi = createApiClient(sendRequest);
  const settingsStore = createSettingsStore(deviceAdapters.keyValueStorage);
  const coreServices: CoreServices = {
    device: deviceAdapters,
    clock,
    apiBaseUrl,
    sendRequest,
    publicApi,
    queryClient: createQueryClient(),
    connectivityStore,
    settingsStore,
    analytics: createAnalytics({ clock, device: deviceAdapters, publicApi, settingsStore }),
  };
  return { ...coreServices, session: createSession(coreServices) };
}

async function restoreState(services: AppServices): Promise<void> {
  await services.settingsStore.persist.rehydrate();
  await services.session.restoreSession();
}

/** Tells analytics who is signed in, before any screen renders for them. Returns the unsubscribe function. */
function subscribeAnalyticsToSession({ analytics, session }: AppServices): () => void {
  return session.store.subscribe(({ status, userServices }) => {
    analytics.setUser(status === 'signedIn' && userServices ? userServices.userAtSignIn.id : null);
  });
}

/** Restores the stored state and starts the background work. Returns the stop function. */
export function startAppServices(services: AppServices): () => void {
  const stopMonitoring = monitorConnectivity(services);
  const unsubscribeAnalytics = subscribeAnalyticsToSession(services);
  void restoreState(services);

  return () => {
    stopMonitoring();
    unsubscribeAnalytics();
    services.analytics.discardEvents();
    services.session.stopUserServices();
  };
}
