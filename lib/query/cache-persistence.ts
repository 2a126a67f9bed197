import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { UserContext } from '../services/core-services';
import { isPersistedQuery, selectQueriesToStore } from './cache-policy';

export const RESPONSE_CACHE_KEY = 'response-cache';

/** Raise this when a persisted response changes shape. The app then fetches everything again. */
const CACHE_VERSION = '1';
const SAVE_DELAY_MS = 500;

function serializeCache(client: PersistedClient): string {
  const queries = selectQueriesToStore(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the user's cached responses, then keeps the stored copy current until the session ends. */
export async function startCachePersistence({
  queryClient,
  sessionSignal,
  userStorage,
}: UserContext): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: RESPONSE_CACHE_KEY,
    storage: userStorage,
    serialize: serializeCache,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery } });
  }

  // The library deletes an unreadable cache and rejects. The app then starts without it.
  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity, hydrateOptions })]);
  if (sessionSignal.aborted) return;

  // The library's own subscription would rewrite the whole cache for every search request.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isChange = type === 'updated' || type === 'removed';
    if (isChange && isPersistedQuery(query)) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  sessionSignal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(saveTimer);
  });
}
