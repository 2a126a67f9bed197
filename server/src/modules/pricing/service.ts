import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import {
  type MetalQuotationRow,
  metalQuotations,
  type PriceListRow,
  priceLists,
} from '../../db/schema/prices';
import { mapInTimeSlices } from '../../map-in-time-slices';
import { yieldToEventLoop } from '../../yield-to-event-loop';
import type { BasePrice, PriceList } from './calculate-price';
import type { CustomerPrices, MetalQuotationInput } from './schemas';

const MAX_CACHED_PRICE_LIST_COUNT = 10_000;
const MAX_CACHED_ENTRY_COUNT = 1_000_000;

type PriceEntries = Pick<PriceListRow, 'discounts' | 'articlePrices'>;

export class PricingService {
  private readonly selectEntries;
  private readonly selectQuotations;
  /** Holds promises, so that concurrent requests share one load and an update discards a pending one. */
  private readonly cache = new LRUCache<string, Promise<PriceList>>({
    max: MAX_CACHED_PRICE_LIST_COUNT,
    maxSize: MAX_CACHED_ENTRY_COUNT,
  });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.selectEntries = database
      .select()
      .from(priceLists)
      .where(eq(priceLists.customerNumber, sql.placeholder('customerNumber')))
      .prepare();
    this.selectQuotations = database.select().from(metalQuotations).prepare();
  }

  /** Resolves to the same object until the customer's prices or a metal quotation change. */
  loadPriceList(customerNumber: string): Promise<PriceList> {
    const cachedPriceList = this.cache.get(customerNumber);
    if (cachedPriceList) return cachedPriceList;

    const entries = this.selectEntries.get({ customerNumber }) ?? { discounts: [], articlePrices: [] };
    const priceList = buildPriceList(entries, this.selectQuotations.all());
    const size = 1 + entries.discounts.length + entries.articlePrices.length;
    this.cache.set(customerNumber, priceList, { size });
    return priceList;
  }

  /** Writes one row in one statement, so neither a crash nor a concurrent call can leave a mixed list. */
  async replaceCustomerPrices(customerNumber: string, prices: CustomerPrices): Promise<void> {
    await yieldToEventLoop();
    const entries = toPriceEntries(prices);
    this.database
      .insert(priceLists)
      .values({ customerNumber, ...entries })
      .onConflictDoUpdate({
        target: priceLists.customerNumber,
        set: { discounts: sql`excluded.discounts`, articlePrices: sql`excluded.article_prices` },
      })
      .run();
    this.cache.delete(customerNumber);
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
    this.cache.clear();
  }
}

function toPriceEntries({ discounts, articlePrices }: CustomerPrices): PriceEntries {
  return {
    discounts: discounts.map((discount) => [discount.discountGroup, discount.discountBasisPoints]),
    articlePrices: articlePrices.map((price) => [price.articleNumber, price.priceCents, price.priceUnit]),
  };
}

async function buildPriceList(entries: PriceEntries, quotations: MetalQuotationRow[]): Promise<PriceList> {
  const discountBasisPointsByGroup = new Map<string, number>();
  await mapInTimeSlices(entries.discounts, (entry) => discountBasisPointsByGroup.set(...entry));
  const pricesByArticleNumber = new Map<string, BasePrice>();
  await mapInTimeSlices(entries.articlePrices, ([articleNumber, priceCents, priceUnit]) =>
    pricesByArticleNumber.set(articleNumber, { priceCents, priceUnit }),
  );
  const quotationsByMetalCode = new Map(quotations.map((row) => [row.metalCode, row]));
  return { discountBasisPointsByGroup, pricesByArticleNumber, quotationsByMetalCode };
}
