import { normalizeQuantity } from '@/domain/quantity';
import { addCartItems, type AddOutcome, type CartItem } from '@/lib/cart/cart-actions';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { useAdditionFeedback, type AdditionOptions } from './use-addition-feedback';

/** Returns a function that adds items to the cart and tells the user the outcome. */
export function useAddToCart(): (items: CartItem[], options?: AdditionOptions) => AddOutcome {
  const { cartStore } = useUserServices();
  const { t, formatQuantity } = useI18n();
  const reportAddition = useAdditionFeedback();

  function describeItems(items: CartItem[]): string {
    const [item] = items;
    if (!item || items.length > 1) return t.common.itemCount(items.length);
    return formatQuantity(normalizeQuantity(item.qty, item.product.packSize).qty, item.product.unit);
  }

  return (items, options) => {
    const outcome = addCartItems(cartStore, items);
    reportAddition(outcome, describeItems(items), options);
    return outcome;
  };
}
