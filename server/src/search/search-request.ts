import type { Bitset } from './collections/bitset';
import type { CustomerPrices } from './results/customer-prices';

export const SORT_ORDERS = ['relevance', 'priceAsc', 'priceDesc', 'articleNumber'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Values of one facet are alternatives. Different facets all have to hold. */
export type Filters = {
  /** Includes its subcategories. */
  categoryId?: string;
  manufacturers?: string[];
  /** Each as `name:value`. */
  attributes?: string[];
  minPriceCents?: number;
  maxPriceCents?: number;
  inStockAtBranch?: boolean;
  deliverable?: boolean;
  isNew?: boolean;
};

export type SearchRequest = {
  /** Without it, the request lists the category of `filters`, or else the new products. */
  query?: string;
  filters: Filters;
  sort: SortOrder;
  /** From 1. */
  page: number;
  size: number;
};

/** The prices and the stock that one request sees. */
export type Buyer = { prices: CustomerPrices; inStockAtBranch: Bitset; deliverable: Bitset };
