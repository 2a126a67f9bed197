import { createDefaultProduct } from '../../src/importers/merge-product';
import type { PriceList } from '../../src/modules/pricing/calculate-price';
import type { IndexedCategory, IndexedProduct } from '../../src/search/indexing/read-catalog';
import { buildSearchIndex } from '../../src/search/indexing/search-index';
import { Availability } from '../../src/search/results/availability';
import { CustomerPrices, resolveArticlePrice } from '../../src/search/results/customer-prices';
import { SearchEngine } from '../../src/search/search-engine';
import type { SearchRequest } from '../../src/search/search-request';

export type TestProduct = IndexedProduct & { isInStockAtBranch: boolean; isDeliverable: boolean };

/** A name, or the fields that differ from `DEFAULT_FIELDS`. */
type ProductInput = string | Partial<TestProduct>;

const BRANCH_ID = 'kassel';

export const CATEGORIES: IndexedCategory[] = [
  { id: 1, parentId: null, name: 'Kabel' },
  { id: 2, parentId: 1, name: 'Mantelleitungen' },
  { id: 3, parentId: 1, name: 'Erdkabel' },
  { id: 4, parentId: null, name: 'Licht' },
];

const LIST_PRICES: PriceList = {
  discountBasisPointsByGroup: new Map(),
  pricesByArticleNumber: new Map(),
  quotationsByMetalCode: new Map(),
};

const DEFAULT_FIELDS = { name: 'Kabel', listPriceCents: 100, isInStockAtBranch: false, isDeliverable: false };

/** Ids count from 1, and article numbers from 10000001. */
export function createProducts(inputs: ProductInput[]): TestProduct[] {
  return inputs.map((input, index) => ({
    ...createDefaultProduct(index + 1, String(10_000_001 + index)),
    ...DEFAULT_FIELDS,
    ...(typeof input === 'string' ? { name: input } : input),
  }));
}

export function createTestIndex(inputs: ProductInput[]) {
  return buildSearchIndex(createProducts(inputs), CATEGORIES);
}

export function createTestEngine(inputs: ProductInput[]) {
  const products = createProducts(inputs);
  const index = buildSearchIndex(products, CATEGORIES);
  const engine = new SearchEngine(index);
  const availability = new Availability(index.products);
  for (const { articleNumber, isDeliverable, isInStockAtBranch } of products) {
    const branches = [{ branchId: BRANCH_ID, qty: Number(isInStockAtBranch) }];
    availability.update({ articleNumber, deliveryQty: Number(isDeliverable), branches });
  }

  function search(query: string | undefined, request: Partial<SearchRequest> = {}, priceList = LIST_PRICES) {
    const articlePrices = [...priceList.pricesByArticleNumber.keys()].flatMap(
      (articleNumber) => resolveArticlePrice(index, priceList, articleNumber) ?? [],
    );
    return engine.search(
      { query, filters: {}, sort: 'relevance', page: 1, size: 30, ...request },
      {
        prices: new CustomerPrices(index, priceList, articlePrices),
        inStockAtBranch: availability.getBranchStock(BRANCH_ID),
        deliverable: availability.deliverable,
      },
    );
  }

  /** Returns the names of the full matches, in rank order. */
  function searchNames(query: string | undefined, request?: Partial<SearchRequest>) {
    return search(query, request).productIds.map((productId) => products[productId - 1]?.name);
  }

  return { engine, search, searchNames };
}
