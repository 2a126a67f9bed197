import { selectTop } from '../collections/select-top';
import type { SortOrder } from '../search-request';
import type { CustomerPrices } from './customer-prices';
import { type FilteredMatches, NO_PRICE } from './product-filter';

/** Maps a match and its position to a number. Lower keys come first, and equal ones in article number order. */
export type SortKey = (productIndex: number, position: number) => number;

type Ranking = { sort: SortOrder; limit: number; prices: CustomerPrices; getRelevanceKey: SortKey };

/** Returns the first `limit` product indexes that pass every filter. */
export function rankHits(
  { matches, failedFilters, netPricesCents }: FilteredMatches,
  { sort, limit, prices, getRelevanceKey }: Ranking,
): number[] {
  /** Compares the prices of a single unit, with products without a price last. */
  function createPriceKey(sign: 1 | -1): SortKey {
    return (productIndex, position) => {
      const priceCents = netPricesCents[position] ?? NO_PRICE;
      return priceCents === NO_PRICE ? Infinity : (sign * priceCents) / prices.getPriceUnit(productIndex);
    };
  }

  const sortKeys: Record<SortOrder, SortKey> = {
    relevance: getRelevanceKey,
    priceAsc: createPriceKey(1),
    priceDesc: createPriceKey(-1),
    articleNumber: (productIndex) => productIndex,
  };
  return selectTop(matches, {
    limit,
    getSortKey: sortKeys[sort],
    isEligible: (_, position) => failedFilters[position] === 0,
  });
}
