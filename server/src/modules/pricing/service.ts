import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import { articlePrices, discounts, metalQuotations } from '../../db/schema/prices';
import { prepareInsert, runInTransaction } from '../../db/statements';
import { mapInTimeSlices } from '../../map-in-time-slices';
import { ArticlePriceReader } from './article-price-reader';
import type { BasePrice, PriceList } from './calculate-price';
import type { CustomerPrices, MetalQuotationInput } from './schemas';

const MAX_CACHED_PRICE_LIST_COUNT = 10_000;
const MAX_CACHED_ENTRY_COUNT = 1_000_000;

export class PricingService {
  private readonly selectDiscounts;
  private readonly articlePriceReader: ArticlePriceReader;
  private readonly selectQuotations;
  private readonly priceLists = new LRUCache<string, PriceList>({
    max: MAX_CACHED_PRICE_LIST_COUNT,
    maxSize: MAX_CACHED_ENTRY_COUNT,
    sizeCalculation: (priceList) =>
      1 + priceList.discountBasisPointsByGroup.size + priceList.pricesByArticleNumber.size,
    memoMethod: (customerNumber) =>
      this.loadPriceList(customerNumber, new Map(this.articlePriceReader.readPrices(customerNumber))),
  });
  private updateCount = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    const customerNumber = sql.placeholder('customerNumber');
    this.selectDiscounts = database
      .select()
      .from(discounts)
      .where(eq(discounts.customerNumber, customerNumber))
      .prepare();
    this.articlePriceReader = new ArticlePriceReader(database);
    this.selectQuotations = database.select().from(metalQuotations).prepare();
  }

  /** Returns the same object until the customer's prices or a metal quotation change. */
  getPriceList(customerNumber: string): PriceList {
    return this.priceLists.memo(customerNumber);
  }

  /** Fills the cache of `getPriceList` in time slices, so that a long list does not block the event loop. */
  async preloadPriceList(customerNumber: string): Promise<void> {
    if (this.priceLists.has(customerNumber)) return;
    const initialUpdateCount = this.updateCount;
    const prices = new Map<string, BasePrice>();
    await mapInTimeSlices(this.articlePriceReader.readPrices(customerNumber), (entry) =>
      prices.set(...entry),
    );

    const isStale = this.updateCount !== initialUpdateCount;
    if (isStale || this.priceLists.has(customerNumber)) return;
    this.priceLists.set(customerNumber, this.loadPriceList(customerNumber, prices));
  }

  replaceCustomerPrices(customerNumber: string, prices: CustomerPrices): void {
    const insertDiscount = prepareInsert(this.database, discounts);
    const insertArticlePrice = prepareInsert(this.database, articlePrices);
    runInTransaction(this.database, () => {
      this.database.delete(discounts).where(eq(discounts.customerNumber, customerNumber)).run();
      this.database.delete(articlePrices).where(eq(articlePrices.customerNumber, customerNumber)).run();
      for (const discount of prices.discounts) insertDiscount({ customerNumber, ...discount });
      for (const price of prices.articlePrices) insertArticlePrice({ customerNumber, ...price });
    });
    this.priceLists.delete(customerNumber);
    this.updateCount += 1;
  }

  saveMetalQuotation(metalCode: string, quotation: MetalQuotationInput): void {
    const row = {
      ...quotation,
      metalCode: metalCode.toUpperCase(),
      updatedAt: this.clock.now().toISOString(),
    };
    this.database
      .insert(metalQuotations)
      .values(row)
      .onConflictDoUpdate({ target: metalQuotations.metalCode, set: row })
      .run();
    this.priceLists.clear();
  }

  private loadPriceList(customerNumber: string, pricesByArticleNumber: Map<string, BasePrice>): PriceList {
    const discountRows = this.selectDiscounts.all({ customerNumber });
    const quotationRows = this.selectQuotations.all();
    return {
      discountBasisPointsByGroup: new Map(
        discountRows.map((row) => [row.discountGroup, row.discountBasisPoints]),
      ),
      pricesByArticleNumber,
      quotationsByMetalCode: new Map(quotationRows.map((row) => [row.metalCode, row])),
    };
  }
}
