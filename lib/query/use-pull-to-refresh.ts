import { useState } from 'react';

export type PullToRefresh = { isRefreshing: boolean; onRefresh: () => void };

/** Shows the refresh indicator for the user's own pull only, and not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
