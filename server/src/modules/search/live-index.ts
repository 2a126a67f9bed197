import { LRUCache } from 'lru-cache';
import type { Databases } from '../../db/databases';
import { mapInTimeSlices } from '../../map-in-time-slices';
import { IndexStorage } from '../../search/indexing/index-storage';
import { readCategories, readProducts } from '../../search/indexing/read-catalog';
import { buildSearchIndex, type SearchIndex } from '../../search/indexing/search-index';
import { Availability } from '../../search/results/availability';
import { CustomerPrices, resolveArticlePrice } from '../../search/results/customer-prices';
import { SearchEngine } from '../../search/search-engine';
import type { PriceList } from '../pricing/calculate-price';
import type { ProductRepository } from '../products/repository';
import type { StockService } from '../stock/service';
import { ProductRowCache } from './product-row-cache';

const MAX_CACHED_PRICE_LIST_COUNT = 100;
const MAX_CACHED_ARTICLE_PRICE_COUNT = 500_000;

/** Everything that refers to the product indexes of one import. */
type LoadedIndex = {
  buildId: string | undefined;
  engine: SearchEngine;
  availability: Availability;
  rows: ProductRowCache;
  /** A price update replaces the customer's `PriceList`, so no entry can be stale. */
  customerPrices: LRUCache<PriceList, Promise<CustomerPrices>>;
};

/** Keeps the index in memory in step with imports and stock updates. */
export class LiveIndex {
  private readonly storage: IndexStorage;
  private loadedIndex: LoadedIndex;

  constructor(
    private readonly databases: Databases,
    private readonly productRepository: ProductRepository,
    private readonly stock: StockService,
  ) {
    this.storage = new IndexStorage(databases.catalog.$client);
    this.loadedIndex = this.loadIndex();
    stock.addChangeListener((items) => {
      for (const item of items) this.loadedIndex.availability.update(item);
    });
  }

  /** Loads the index again first if an import has finished since the last call. */
  getCurrent(): LoadedIndex {
    if (this.storage.findBuildId() !== this.loadedIndex.buildId) this.loadedIndex = this.loadIndex();
    return this.loadedIndex;
  }

  private loadIndex(): LoadedIndex {
    const { buildId, index } = this.databases.catalog.transaction(() => this.readIndex());
    const availability = new Availability(index.products);
    for (const item of this.stock.readAllStock()) availability.update(item);

    const customerPrices = new LRUCache<PriceList, Promise<CustomerPrices>>({
      max: MAX_CACHED_PRICE_LIST_COUNT,
      maxSize: MAX_CACHED_ARTICLE_PRICE_COUNT,
      sizeCalculation: (_, priceList) => 1 + priceList.pricesByArticleNumber.size,
      memoMethod: (priceList) => loadCustomerPrices(index, priceList),
    });
    return {
      buildId,
      engine: new SearchEngine(index),
      availability,
      rows: new ProductRowCache(this.productRepository),
      customerPrices,
    };
  }

  /** Before the first import, and after an upgrade that changed the format, the index is built in memory. */
  private readIndex(): { buildId: string | undefined; index: SearchIndex } {
    const buildId = this.storage.findBuildId();
    if (buildId !== undefined) return { buildId, index: this.storage.readIndex() };

    const connection = this.databases.catalog.$client;
    return { buildId, index: buildSearchIndex(readProducts(connection), readCategories(connection)) };
  }
}

/** Resolving 100,000 article prices at once would block the event loop for too long. */
async function loadCustomerPrices(index: SearchIndex, priceList: PriceList): Promise<CustomerPrices> {
  const articlePrices = await mapInTimeSlices(priceList.pricesByArticleNumber.keys(), (articleNumber) =>
    resolveArticlePrice(index, priceList, articleNumber),
  );
  return new CustomerPrices(
    index,
    priceList,
    articlePrices.filter((articlePrice) => articlePrice !== undefined),
  );
}
