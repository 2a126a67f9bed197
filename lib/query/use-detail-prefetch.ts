import type { UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiClient } from '../api/api-client';
import { useUserServices } from '../services/services-context';
import { useSequentialPrefetch } from './use-sequential-prefetch';

const PREFETCHED_DETAIL_COUNT = 10;

/** True if `detail` has the value of `summary` in every field of `summary`. */
function matchesSummary(detail: object | undefined, summary: object): boolean {
  return detail !== undefined && JSON.stringify({ ...detail, ...summary }) === JSON.stringify(detail);
}

/** Caches the missing or changed details of the first `summaries`, so that they open offline. */
export function useDetailPrefetch<Summary extends { id: string }, Detail extends Summary>(
  summaries: Summary[] | undefined,
  getDetailOptions: (api: ApiClient, id: string) => UseQueryOptions<Detail>,
): void {
  const { api, queryClient } = useUserServices();

  const prefetchDetail = useCallback(
    async (summary: Summary, index: number) => {
      if (index >= PREFETCHED_DETAIL_COUNT) return;
      const options = getDetailOptions(api, summary.id);
      if (matchesSummary(queryClient.getQueryData<Detail>(options.queryKey), summary)) return;
      await queryClient.prefetchQuery({ ...options, staleTime: 0 });
    },
    [api, getDetailOptions, queryClient],
  );

  useSequentialPrefetch(summaries, prefetchDetail);
}
