import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { articlePrices } from '../../db/schema/prices';
import type { BasePrice } from './calculate-price';

const PAGE_SIZE = 2000;

/** Reads a customer's article prices page by page, so that the caller can yield to the event loop. */
export class ArticlePriceReader {
  private readonly selectPage;

  constructor(database: Database) {
    const page = database
      .select()
      .from(articlePrices)
      .where(
        and(
          eq(articlePrices.customerNumber, sql.placeholder('customerNumber')),
          gt(articlePrices.articleNumber, sql.placeholder('cursor')),
        ),
      )
      .orderBy(articlePrices.articleNumber)
      .limit(PAGE_SIZE)
      .as('page');
    // One JSON array per column takes half the time of one result row per price.
    this.selectPage = database
      .select({
        articleNumbers: sql`json_group_array(${page.articleNumber})`.mapWith(parseJsonArray<string>),
        pricesCents: sql`json_group_array(${page.priceCents})`.mapWith(parseJsonArray<number>),
        priceUnits: sql`json_group_array(${page.priceUnit})`.mapWith(parseJsonArray<number>),
        nextCursor: max(page.articleNumber),
      })
      .from(page)
      .prepare();
  }

  *readPrices(customerNumber: string): Generator<[articleNumber: string, price: BasePrice]> {
    let page = this.selectPage.get({ customerNumber, cursor: '' });
    while (page?.nextCursor) {
      const { articleNumbers, pricesCents, priceUnits, nextCursor } = page;
      for (const [index, articleNumber] of articleNumbers.entries()) {
        yield [articleNumber, { priceCents: pricesCents[index] ?? 0, priceUnit: priceUnits[index] ?? 1 }];
      }
      page = this.selectPage.get({ customerNumber, cursor: nextCursor });
    }
  }
}

function parseJsonArray<Item>(json: string): Item[] {
  return JSON.parse(json);
}
