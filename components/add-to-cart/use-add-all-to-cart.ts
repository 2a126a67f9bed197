import { useState } from 'react';

import { isOrderable, type RequestedItem } from '@/lib/product/orderable-product';

import { useAddToCart } from './use-add-to-cart';
import type { AdditionOptions } from './use-addition-feedback';

type AddAllToCart = {
  /** Returns the items that it skipped. */
  addAllToCart: (items: RequestedItem[], options?: AdditionOptions) => RequestedItem[];
  /** Props for `SkippedItemsSheet`. */
  skippedItemsSheetProps: { isOpen: boolean; items: RequestedItem[]; onClose: () => void };
};

/** Adds the orderable items of a list or a past order, and reports the others. */
export function useAddAllToCart(): AddAllToCart {
  const addToCart = useAddToCart();
  const [sheet, setSheet] = useState<{ isOpen: boolean; items: RequestedItem[] }>({
    isOpen: false,
    items: [],
  });

  function addAllToCart(items: RequestedItem[], options?: AdditionOptions): RequestedItem[] {
    const cartItems = items.flatMap(({ product, qty }) =>
      product && isOrderable(product) ? [{ product, qty }] : [],
    );
    const skippedItems = items.filter(({ product }) => !product || !isOrderable(product));
    if (cartItems.length > 0) addToCart(cartItems, options);
    if (skippedItems.length > 0) setSheet({ isOpen: true, items: skippedItems });
    return skippedItems;
  }

  return {
    addAllToCart,
    skippedItemsSheetProps: { ...sheet, onClose: () => setSheet({ ...sheet, isOpen: false }) },
  };
}
