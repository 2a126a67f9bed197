import { QueryClient } from '@tanstack/react-query';

import { isServerError } from '../api/api-error';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 300;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always attempted, because the network flag can be wrong. A connection error
      // is not retried here: monitorConnectivity refetches when the server answers again.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => isServerError(error) && retryCount < MAX_RETRY_COUNT,
        retryDelay: (retryCount) => RETRY_DELAY_MS * 2 ** retryCount,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
