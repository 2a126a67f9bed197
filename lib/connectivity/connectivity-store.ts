import { createStore, type StoreApi } from 'zustand';

export type ConnectivityStore = StoreApi<{ isOffline: boolean }>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<{ isOffline: boolean }>(() => ({ isOffline: false }));
}

/** Calls `listener` on each change from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(store: ConnectivityStore, listener: () => void): () => void {
  return store.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) listener();
  });
}
