import { useRouter } from 'expo-router';

import { useToast } from '@/design-system';
import { normalizeQuantity } from '@/domain/quantity';
import { addCartItems, type AddOutcome, type CartItem } from '@/lib/cart/cart-actions';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices, useUserServices } from '@/lib/services/services-context';

/** Returns a function that adds items to the cart and confirms it with a toast and a haptic. */
export function useAddToCart(): (items: CartItem[]) => AddOutcome {
  const { analytics, device } = useAppServices();
  const { cartStore } = useUserServices();
  const { t, formatQuantity } = useI18n();
  const { showToast } = useToast();
  const router = useRouter();

  function describeAddition(items: CartItem[]): string {
    const [item] = items;
    if (!item || items.length > 1) return t.product.addedToCart(t.common.itemCount(items.length));
    const { qty } = normalizeQuantity(item.qty, item.product.packSize);
    return t.product.addedToCart(formatQuantity(qty, item.product.unit));
  }

  return (items) => {
    const outcome = addCartItems(cartStore, items);
    const action = { label: t.product.viewCart, onPress: () => router.navigate('/cart') };
    const toasts = {
      added: { tone: 'success', message: describeAddition(items) },
      roundedUp: { tone: 'success', message: t.product.roundedUpToPacks(describeAddition(items)) },
      capped: { tone: 'warning', message: t.product.cartQuantityCapped },
      cartFull: { tone: 'error', message: t.product.cartFull },
    } as const;

    showToast({ ...toasts[outcome], action });
    device.playHaptic(outcome === 'cartFull' ? 'error' : 'success');
    analytics.trackEvent('cartItemsAdded', { itemCount: items.length, outcome });
    return outcome;
  };
}
