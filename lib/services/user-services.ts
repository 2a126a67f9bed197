import type { Schemas } from '../api/api-types';
import { loadBranchStore, type BranchStore } from '../branch/branch-store';
import { loadCartStore, type CartStore } from '../cart/cart-store';
import { startCheckoutService, type CheckoutService } from '../checkout/checkout-service';
import { startCachePersistence } from '../query/cache-persistence';
import { loadQuickOrderStores, type QuickOrderStores } from '../quick-order/quick-order-stores';
import { startScanService, type ScanService } from '../scanner/scan-service';
import { loadRecentSearchStore, type RecentSearchStore } from '../search/recent-search-store';
import { startWatchListService, type WatchListService } from '../watch-list/watch-list-service';
import type { UserContext } from './core-services';

export type UserServices = UserContext & {
  userAtSignIn: Schemas['User'];
  branchStore: BranchStore;
  cartStore: CartStore;
  recentSearchStore: RecentSearchStore;
  checkout: CheckoutService;
  quickOrder: QuickOrderStores;
  scans: ScanService;
  watchLists: WatchListService;
};

/** Loads one user's stored state and starts their background work. Waits for no request. */
export async function startUserServices(
  context: UserContext,
  userAtSignIn: Schemas['User'],
): Promise<UserServices> {
  const [branchStore, cartStore, recentSearchStore, quickOrder] = await Promise.all([
    loadBranchStore(context.userStorage),
    loadCartStore(context.userStorage),
    loadRecentSearchStore(context.userStorage),
    loadQuickOrderStores(context.userStorage),
    startCachePersistence(context),
  ]);
  const [checkout, watchLists] = await Promise.all([
    startCheckoutService(context, cartStore),
    startWatchListService(context),
  ]);
  const scans = startScanService(context, cartStore);
  return {
    ...context,
    userAtSignIn,
    branchStore,
    cartStore,
    recentSearchStore,
    checkout,
    quickOrder,
    scans,
    watchLists,
  };
}
