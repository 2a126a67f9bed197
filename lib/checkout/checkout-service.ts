// SEAM: its owner replaces this file.
import type { CartStore } from '../cart/cart-store';
import type { UserContext } from '../services/core-services';
export type CheckoutService = object;
export async function startCheckoutService(_context: UserContext, _cartStore: CartStore): Promise<CheckoutService> { return {}; }
