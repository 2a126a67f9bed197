import type { ProductPreview } from '../product/product-preview';

/** An unsent item, or one of a stored large list, may have a `name` in place of its `product`. */
export type WatchListItem = { articleNumber: string; qty: number; product?: ProductPreview; name?: string };

export type WatchListReference = { id: string; name: string };

/**
 * A creation or a rename carries the new name in `list`. Quantities are absolute. New items are
 * appended, but the server returns a restored item to its former position, which is `insertIndex`.
 */
export type WatchListChange =
  | { type: 'createList' | 'renameList' | 'deleteList'; list: WatchListReference }
  | { type: 'setItems'; list: WatchListReference; items: WatchListItem[]; insertIndex?: number }
  | { type: 'removeItem'; list: WatchListReference; item: WatchListItem };

export type WatchListEdit = WatchListChange & { editedAt: string };

export function getItemName({ product, name, articleNumber }: WatchListItem): string {
  return product?.name ?? name ?? articleNumber;
}
