// SEAM: its owner replaces this file.
import type { CartStore } from '../cart/cart-store';
import type { UserContext } from '../services/core-services';
export type ScanService = object;
export async function startScanService(_context: UserContext, _cartStore: CartStore): Promise<ScanService> { return {}; }
