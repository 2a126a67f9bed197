import { useEffect } from 'react';

import { useIsOffline } from '../connectivity/use-is-offline';

/**
 * Calls `prefetchItem` for one item at a time, which leaves the connection free for the user's own
 * requests. Starts over on reconnect and when an argument changes.
 */
export function useSequentialPrefetch<Item>(
  items: Item[] | undefined,
  prefetchItem: (item: Item, index: number) => Promise<void>,
): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return undefined;
    const controller = new AbortController();

    async function prefetchItems(): Promise<void> {
      for (const [index, item] of items?.entries() ?? []) {
        if (controller.signal.aborted) return;
        await prefetchItem(item, index);
      }
    }

    void prefetchItems();
    return () => controller.abort();
  }, [isOffline, items, prefetchItem]);
}
