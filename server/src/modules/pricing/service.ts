import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import { articlePrices, discounts, metalQuotations } from '../../db/schema/prices';
import { prepareInsert, runInTransaction } from '../../db/statements';
import type { PriceList } from './calculate-price';
import type { CustomerPrices, MetalQuotationInput } from './schemas';

const MAX_CACHED_PRICE_LIST_COUNT = 10_000;
const MAX_CACHED_ENTRY_COUNT = 1_000_000;

export class PricingService {
  private readonly selectDiscounts;
  private readonly selectArticlePrices;
  private readonly selectQuotations;
  private readonly priceLists = new LRUCache<string, PriceList>({
    max: MAX_CACHED_PRICE_LIST_COUNT,
    maxSize: MAX_CACHED_ENTRY_COUNT,
    sizeCalculation: (priceList) =>
      1 + priceList.discountBasisPointsByGroup.size + priceList.pricesByArticleNumber.size,
    memoMethod: (customerNumber) => this.loadPriceList(customerNumber),
  });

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
    // One JSON array per column loads 100,000 prices in half the time that their rows take.
    this.selectArticlePrices = database
      .select({
        articleNumbers: sql`json_group_array(${articlePrices.articleNumber})`.mapWith(parseJsonArray<string>),
        pricesCents: sql`json_group_array(${articlePrices.priceCents})`.mapWith(parseJsonArray<number>),
        priceUnits: sql`json_group_array(${articlePrices.priceUnit})`.mapWith(parseJsonArray<number>),
      })
      .from(articlePrices)
      .where(eq(articlePrices.customerNumber, customerNumber))
      .prepare();
    this.selectQuotations = database.select().from(metalQuotations).prepare();
  }

  /** Returns the same object until the customer's prices or a metal quotation change. */
  getPriceList(customerNumber: string): PriceList {
    return this.priceLists.memo(customerNumber);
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

  private loadPriceList(customerNumber: string): PriceList {
    const discountRows = this.selectDiscounts.all({ customerNumber });
    const quotationRows = this.selectQuotations.all();
    return {
      discountBasisPointsByGroup: new Map(
        discountRows.map((row) => [row.discountGroup, row.discountBasisPoints]),
      ),
      pricesByArticleNumber: this.loadArticlePrices(customerNumber),
      quotationsByMetalCode: new Map(quotationRows.map((row) => [row.metalCode, row])),
    };
  }

  private loadArticlePrices(customerNumber: string): PriceList['pricesByArticleNumber'] {
    const columns = this.selectArticlePrices.get({ customerNumber });
    const { articleNumbers = [], pricesCents = [], priceUnits = [] } = columns ?? {};
    const prices = new Map<string, { priceCents: number; priceUnit: number }>();
    for (const [index, articleNumber] of articleNumbers.entries()) {
      prices.set(articleNumber, { priceCents: pricesCents[index] ?? 0, priceUnit: priceUnits[index] ?? 1 });
    }
    return prices;
  }
}

function parseJsonArray<Item>(json: string): Item[] {
  return JSON.parse(json);
}
