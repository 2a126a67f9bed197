import { and, count, desc, eq, gt, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { orders, orderSearchTexts } from '../../db/schema/orders';
import { prepareInsert, runInTransaction } from '../../db/statements';
import { splitSearchWords } from './search-text';
import { buildIndexTokens, buildQueryTokens } from './search-tokens';

/** A customer's first orders are scanned, which is as fast. Most customers therefore need no index. */
export const UNINDEXED_ORDER_COUNT = 200;

type SearchText = typeof orderSearchTexts.$inferSelect;
type PageRange = { cursor: number; limit: number };

const { orderSequence, text } = orderSearchTexts;
const INDEX_TABLE = sql`order_search_index`;
const INDEXED_SEQUENCE = sql`${INDEX_TABLE}.rowid`;
const IS_CUSTOMER_TEXT = eq(orderSearchTexts.customerNumber, sql.placeholder('customerNumber'));
const CONTAINS_EVERY_WORD = sql`not exists (
  select 1 from json_each(${sql.placeholder('words')}) where not instr(${text}, value))`;

// better-sqlite3 binds a number as a float, and FTS5 seeks to a rowid only if it is an integer.
const INTEGER_CURSOR = sql`cast(${sql.placeholder('cursor')} as integer)`;

/** Finds orders by substrings. An FTS5 index of n-grams selects candidates, and their texts decide. */
export class OrderSearch {
  private readonly selectFirstIndexed;
  private readonly selectByIndex;
  private readonly selectByScan;
  private readonly insertText;
  private readonly insertTokens;

  constructor(private readonly database: Database) {
    this.selectFirstIndexed = database
      .select({ sequence: orders.sequence })
      .from(orders)
      .where(eq(orders.customerNumber, sql.placeholder('customerNumber')))
      .orderBy(orders.sequence)
      .limit(1)
      .offset(UNINDEXED_ORDER_COUNT)
      .prepare();
    this.selectByIndex = database
      .select({ orderSequence })
      .from(INDEX_TABLE)
      // A cross join keeps the index as the outer loop.
      .crossJoin(orderSearchTexts)
      .where(
        and(
          sql`${INDEX_TABLE} match ${sql.placeholder('tokens')}`,
          lt(INDEXED_SEQUENCE, INTEGER_CURSOR),
          eq(orderSequence, INDEXED_SEQUENCE),
          IS_CUSTOMER_TEXT,
          CONTAINS_EVERY_WORD,
        ),
      )
      .orderBy(desc(INDEXED_SEQUENCE))
      .limit(sql.placeholder('limit'))
      .prepare();
    this.selectByScan = database
      .select({ orderSequence })
      .from(orderSearchTexts)
      .where(and(IS_CUSTOMER_TEXT, lt(orderSequence, sql.placeholder('cursor')), CONTAINS_EVERY_WORD))
      .orderBy(desc(orderSequence))
      .limit(sql.placeholder('limit'))
      .prepare();
    this.insertText = prepareInsert(database, orderSearchTexts);
    this.insertTokens = database.$client.prepare(
      'insert into order_search_index (rowid, tokens) values (?, ?)',
    );
  }

  /** Returns the sequences below `cursor` of the orders that contain every word of `query`, newest first. */
  findSequences(customerNumber: string, query: string, { cursor, limit }: PageRange): number[] {
    const words = splitSearchWords(query);
    const filter = { customerNumber, words: JSON.stringify(words) };
    const tokens = buildQueryTokens(customerNumber, words);
    const indexedRows = tokens ? this.selectByIndex.all({ ...filter, tokens, cursor, limit }) : [];
    const scannedRows = this.selectByScan.all({
      ...filter,
      cursor: tokens ? Math.min(cursor, this.getFirstIndexedSequence(customerNumber)) : cursor,
      limit: limit - indexedRows.length,
    });
    return [...indexedRows, ...scannedRows].map((row) => row.orderSequence);
  }

  /** Has to run in the transaction that inserted the order. */
  addOrder(row: SearchText): void {
    this.insertText(row);
    if (row.orderSequence >= this.getFirstIndexedSequence(row.customerNumber)) this.indexText(row);
  }

  /** Indexes the stored orders after the migration that creates the index. */
  fillEmptyIndex(): void {
    runInTransaction(this.database, () => {
      if (this.database.get(sql`select rowid from ${INDEX_TABLE} limit 1`)) return;
      for (const { customerNumber } of this.listIndexedCustomers()) {
        for (const row of this.listIndexedTexts(customerNumber)) this.indexText(row);
      }
    });
  }

  private getFirstIndexedSequence(customerNumber: string): number {
    return this.selectFirstIndexed.get({ customerNumber })?.sequence ?? Infinity;
  }

  private indexText(row: SearchText): void {
    this.insertTokens.run(row.orderSequence, buildIndexTokens(row.customerNumber, row.text.split(' ')));
  }

  private listIndexedCustomers(): { customerNumber: string }[] {
    return this.database
      .select({ customerNumber: orders.customerNumber })
      .from(orders)
      .groupBy(orders.customerNumber)
      .having(gt(count(), UNINDEXED_ORDER_COUNT))
      .all();
  }

  private listIndexedTexts(customerNumber: string): SearchText[] {
    return this.database
      .select()
      .from(orderSearchTexts)
      .where(and(IS_CUSTOMER_TEXT, gte(orderSequence, this.getFirstIndexedSequence(customerNumber))))
      .orderBy(orderSequence)
      .all({ customerNumber });
  }
}
