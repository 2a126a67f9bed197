import type { UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '../api/api-client';
import { useIsOffline } from '../connectivity/use-is-offline';
import { useUserServices } from '../services/services-context';

const PREFETCHED_DETAIL_COUNT = 10;

/** True if `detail` has the value of `summary` in every field of `summary`. */
function matchesSummary<Summary extends object>(detail: Summary | undefined, summary: Summary): boolean {
  return detail !== undefined && JSON.stringify({ ...detail, ...summary }) === JSON.stringify(detail);
}

/**
 * Caches the details of the first `summaries`, so that they open offline. It fetches only missing or
 * changed details, one at a time, which leaves the connection free for the user's own requests.
 */
export function useDetailPrefetch<Summary extends { id: string }, Detail extends Summary>(
  summaries: Summary[] | undefined,
  getDetailOptions: (api: ApiClient, id: string) => UseQueryOptions<Detail>,
): void {
  const { api, queryClient } = useUserServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!summaries || isOffline) return undefined;
    const controller = new AbortController();

    async function prefetchDetails(recentSummaries: Summary[]): Promise<void> {
      for (const summary of recentSummaries) {
        if (controller.signal.aborted) return;
        const options = getDetailOptions(api, summary.id);
        if (matchesSummary<Summary>(queryClient.getQueryData<Detail>(options.queryKey), summary)) continue;
        await queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }

    void prefetchDetails(summaries.slice(0, PREFETCHED_DETAIL_COUNT));
    return () => controller.abort();
  }, [api, getDetailOptions, isOffline, queryClient, summaries]);
}
