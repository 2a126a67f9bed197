import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import { calculateTotalCents, type PricedQuantity } from '@/domain/money';
import { normalizeQuantity } from '@/domain/quantity';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable, toPricedQuantity, type RequestedItem } from '@/lib/product/orderable-product';
import { getItemName, type WatchListItem } from '@/lib/watch-list/watch-list-edit';

import { SkippedItemsSheet } from '../add-to-cart/skipped-items-sheet';
import { useAddAllToCart } from '../add-to-cart/use-add-all-to-cart';
import { NetTotal } from '../product/net-total';

/** Rounds like the cart, because a pack size can change after an item was saved. */
function listPricedQuantities(items: WatchListItem[]): PricedQuantity[] {
  return items.flatMap(({ product, qty }) => {
    if (!product || !isOrderable(product)) return [];
    return toPricedQuantity(product, normalizeQuantity(qty, product.packSize).qty);
  });
}

function toRequestedItem(item: WatchListItem): RequestedItem {
  return { ...item, name: getItemName(item), product: item.product ?? null };
}

export function AddAllFooter({ items }: { items: WatchListItem[] }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { addAllToCart, skippedItemsSheetProps } = useAddAllToCart();
  const hasAllProducts = items.every((item) => item.product !== undefined);
  const lines = listPricedQuantities(items);
  const excludedCount = items.length - lines.length;

  return (
    <>
      {hasAllProducts ? (
        <NetTotal formattedAmount={formatMoney(calculateTotalCents(lines))} />
      ) : (
        <Notice variant="plain" message={t.watchList.waitingForDetails} />
      )}
      {hasAllProducts && excludedCount > 0 && (
        <Notice
          variant="plain"
          tone="warning"
          message={t.watchList.excludedFromTotal(t.common.itemCount(excludedCount))}
        />
      )}
      <Button
        label={t.watchList.addAllToCart}
        isDisabled={!hasAllProducts}
        onPress={() => addAllToCart(items.map(toRequestedItem))}
      />
      <SkippedItemsSheet {...skippedItemsSheetProps} />
    </>
  );
}
