import { useOrderPrefetch } from '@/lib/order/use-order-prefetch';
import { useQuotePrefetch } from '@/lib/quote/use-quote-prefetch';
import { useWatchListPrefetch } from '@/lib/watch-list/use-watch-list-prefetch';

/** Caches what has to open offline, also for tabs that the user has not visited. */
export function OfflinePrefetcher(): null {
  useWatchListPrefetch();
  useOrderPrefetch();
  useQuotePrefetch();
  return null;
}
