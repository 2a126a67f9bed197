import { useOrderPrefetch } from '@/lib/order/use-order-prefetch';
import { useQuotePrefetch } from '@/lib/quote/use-quote-prefetch';
import { useUserSettingsSync } from '@/lib/user/use-user-settings-sync';
import { useWatchListPrefetch } from '@/lib/watch-list/use-watch-list-prefetch';

/** Data work that belongs to no screen, such as caching tabs that have to open offline. */
export function BackgroundSync(): null {
  useWatchListPrefetch();
  useOrderPrefetch();
  useQuotePrefetch();
  useUserSettingsSync();
  return null;
}
