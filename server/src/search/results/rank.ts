import type { SortOrder } from '../search-request';
import type { CustomerPrices } from './customer-prices';

/** Maps a product index to a number. Lower keys come first, and equal ones in article number order. */
export type SortKey = (productIndex: number) => number;

export function createSortKey(sort: SortOrder, prices: CustomerPrices, getRelevanceKey: SortKey): SortKey {
  const sortKeys: Record<SortOrder, SortKey> = {
    relevance: getRelevanceKey,
    priceAsc: (productIndex) => prices.getSingleUnitPrice(productIndex) ?? Infinity,
    priceDesc: (productIndex) => -(prices.getSingleUnitPrice(productIndex) ?? -Infinity),
    articleNumber: (productIndex) => productIndex,
  };
  return sortKeys[sort];
}
