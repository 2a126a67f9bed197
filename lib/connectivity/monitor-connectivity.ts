import { focusManager, type QueryState } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { CoreServices } from '../services/core-services';
import { subscribeToReconnect } from './connectivity-store';

const PROBE_INTERVAL_MS = 3000;

/** A refetch of such a list would remove its retry button without loading the missing page. */
function hasNextPageError({ status, fetchMeta }: QueryState): boolean {
  return status === 'error' && fetchMeta?.fetchMore !== undefined;
}

/**
 * Probes the server while the app is offline and refetches on reconnect. The device's network flag
 * is only a hint, so nothing but a response ends the offline state. Returns the stop function.
 */
export function monitorConnectivity(services: CoreServices): () => void {
  const { connectivityStore, device, publicApi, queryClient } = services;

  function probeServer(): void {
    if (!connectivityStore.getState().isOffline || !focusManager.isFocused()) return;
    void queryClient.prefetchQuery({
      queryKey: ['health'],
      queryFn: ({ signal }) => publicApi.get('/health', { signal }),
      staleTime: 0,
    });
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });
  const unsubscribeFromNetwork = device.subscribeToNetwork((isConnected) => {
    if (!isConnected) connectivityStore.setState({ isOffline: true });
    probeServer();
  });
  const unsubscribeFromReconnect = subscribeToReconnect(connectivityStore, () => {
    void queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: (query) => !hasNextPageError(query.state) },
      { cancelRefetch: false },
    );
  });

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromReconnect();
  };
}
