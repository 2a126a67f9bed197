import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { isValidQuantity } from '@/domain/quantity';
import type { ProductRow } from '../../db/schema/catalog';
import { type ApiError, NotFoundError, ValidationError } from '../../http/errors';
import type { ItemRow } from './repository';

// A whole list has to fit into one order.
const MAX_LIST_ITEM_COUNT = MAX_ORDER_LINE_COUNT;
// GET /watchlists names the items of all lists.
export const MAX_CUSTOMER_ITEM_COUNT = 30_000;

export type Item = { articleNumber: string; qty: number };

type StoredState = { listItems: ItemRow[]; otherItemCount: number };
type ValidatedItems = { validItems: Item[]; errors: Map<string, ApiError> };

/** Splits `items` into those that the list can take, and errors by article number. */
export function validateItems(
  items: Item[],
  products: Map<string, ProductRow>,
  { listItems, otherItemCount }: StoredState,
): ValidatedItems {
  const listedArticleNumbers = new Set(listItems.map((item) => item.articleNumber));
  const capacity = Math.min(MAX_LIST_ITEM_COUNT, MAX_CUSTOMER_ITEM_COUNT - otherItemCount);
  const result: ValidatedItems = { validItems: [], errors: new Map() };
  for (const item of items) {
    const isWithinCapacity =
      listedArticleNumbers.size < capacity || listedArticleNumbers.has(item.articleNumber);
    const error = findItemError(item, products.get(item.articleNumber), isWithinCapacity);
    if (error) {
      result.errors.set(item.articleNumber, error);
    } else {
      result.validItems.push(item);
      listedArticleNumbers.add(item.articleNumber);
    }
  }
  return result;
}

function findItemError(
  { articleNumber, qty }: Item,
  product: ProductRow | undefined,
  isWithinCapacity: boolean,
): ApiError | null {
  if (!product) return new NotFoundError('Product', articleNumber);
  if (!isValidQuantity(qty, product.packSize)) {
    return new ValidationError({
      field: 'qty',
      message: `${qty} is not a multiple of packSize ${product.packSize}`,
    });
  }
  if (!isWithinCapacity) {
    return new ValidationError({
      field: 'articleNumber',
      message: `A watch list has at most ${MAX_LIST_ITEM_COUNT} items, and a customer ${MAX_CUSTOMER_ITEM_COUNT}`,
    });
  }
  return null;
}
