import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { isValidQuantity } from '@/domain/quantity';
import type { ProductRow } from '../../db/schema/catalog';
import { type ApiError, NotFoundError, ValidationError } from '../../http/errors';
import type { ItemRow } from './repository';

// A whole list has to fit into one order.
const MAX_ITEM_COUNT = MAX_ORDER_LINE_COUNT;

export type Item = { articleNumber: string; qty: number };

type ValidatedItems = { validItems: Item[]; errors: Map<string, ApiError> };

/** Splits `items` into those that a list with `storedItems` can take, and errors by article number. */
export function validateItems(
  items: Item[],
  products: Map<string, ProductRow>,
  storedItems: ItemRow[],
): ValidatedItems {
  const listedArticleNumbers = new Set(storedItems.map((item) => item.articleNumber));
  const result: ValidatedItems = { validItems: [], errors: new Map() };
  for (const item of items) {
    const error = findItemError(item, products.get(item.articleNumber), listedArticleNumbers);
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
  listedArticleNumbers: Set<string>,
): ApiError | null {
  if (!product) return new NotFoundError('Product', articleNumber);
  if (!isValidQuantity(qty, product.packSize)) {
    return new ValidationError({
      field: 'qty',
      message: `${qty} is not a multiple of packSize ${product.packSize}`,
    });
  }
  if (listedArticleNumbers.size >= MAX_ITEM_COUNT && !listedArticleNumbers.has(articleNumber)) {
    return new ValidationError({
      field: 'articleNumber',
      message: `A watch list has at most ${MAX_ITEM_COUNT} items`,
    });
  }
  return null;
}
