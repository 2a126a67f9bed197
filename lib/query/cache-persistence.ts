import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { UserContext } from '../services/core-services';
import { isPersistedQuery, selectQueriesToStore } from './cache-policy';

export const RESPONSE_CACHE_KEY = 'response-cache';

/** Raise this when a persisted response changes shape. The app then fetches everything again. */
const CACHE_VERSION = '1';

/** Restores the user's cached responses, then keeps the stored copy current until the session ends. */
export async function startCachePersistence(context: UserContext): Promise<void> {
  const { queryClient, sessionSignal, userStorage } = context;
  const persister = createAsyncStoragePersister({
    key: RESPONSE_CACHE_KEY,
    storage: {
      ...userStorage,
      // Writes are throttled, so one can be due after sign-out has deleted the cache.
      setItem: (key, value) => (sessionSignal.aborted ? undefined : userStorage.setItem(key, value)),
    },
    serialize: (client) => {
      const queries = selectQueriesToStore(client.clientState.queries);
      return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
    },
  });

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  sessionSignal.addEventListener('abort', unsubscribe);

  // The persister deletes an unreadable cache and rejects. The app starts without it.
  await Promise.allSettled([restoration]);
}
