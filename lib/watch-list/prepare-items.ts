import { normalizeQuantity } from '@/domain/quantity';

import { getItemName, type WatchListItem } from './watch-list-edit';

/** A product takes about 1 KB, so the 2,000 of a full cart would not fit into one storage entry. */
const MAX_STORED_PRODUCT_COUNT = 100;

function mergeDuplicates(items: WatchListItem[]): WatchListItem[] {
  const itemsByArticleNumber = new Map<string, WatchListItem>();
  for (const item of items) {
    const qty = item.qty + (itemsByArticleNumber.get(item.articleNumber)?.qty ?? 0);
    itemsByArticleNumber.set(item.articleNumber, { ...item, qty });
  }
  return [...itemsByArticleNumber.values()];
}

/** Returns the items of a `setItems` edit: one per article, in whole packs, and small enough to store. */
export function prepareItems(items: WatchListItem[]): WatchListItem[] {
  return mergeDuplicates(items).map((item, index) => ({
    articleNumber: item.articleNumber,
    qty: normalizeQuantity(item.qty, item.product?.packSize ?? 1).qty,
    name: getItemName(item),
    product: index < MAX_STORED_PRODUCT_COUNT ? item.product : undefined,
  }));
}
