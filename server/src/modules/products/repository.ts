import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { hasGtinFormat, normalizeGtin } from '@/domain/barcode-gtin';
import type { Database } from '../../db/databases';
import { type ListedProductRow, productGtins, type ProductRow, products } from '../../db/schema/catalog';
import { createRowDecoder, isInJsonArray } from '../../db/statements';
import { groupBy } from '../../group-by';

const MAX_GTIN_MATCH_COUNT = 100;

const { description, ...listedColumns } = getTableColumns(products);
const decodeRow = createRowDecoder(getTableColumns(products));
const decodeListedRow = createRowDecoder(listedColumns);

/** `code` is a GTIN or, from a shelf label, an article number. Eight digits can be either. */
export type BarcodeLookup = (code: string) => ProductRow[];

/** Reads catalog rows, which hold nothing that is specific to a customer. */
export class ProductRepository {
  private readonly selectByIds;
  private readonly selectByArticleNumbers;
  private readonly selectByGtins;
  private readonly selectNewest;

  constructor(catalog: Database) {
    this.selectByIds = catalog
      .select(listedColumns)
      .from(sql`json_each(${sql.placeholder('ids')}) as ids`)
      .innerJoin(products, eq(products.id, sql`ids.value`))
      .prepare();
    this.selectByArticleNumbers = catalog
      .select()
      .from(products)
      .where(isInJsonArray(products.articleNumber, 'articleNumbers'))
      .prepare();
    const gtin = sql`gtins.value`;
    const productIdsOfGtin = catalog
      .select({ id: productGtins.productId })
      .from(productGtins)
      .where(eq(productGtins.gtin, gtin))
      .limit(MAX_GTIN_MATCH_COUNT);
    this.selectByGtins = catalog
      .select({ ...getTableColumns(products), gtin })
      .from(sql`json_each(${sql.placeholder('gtins')}) as gtins`)
      .innerJoin(products, inArray(products.id, productIdsOfGtin))
      .orderBy(products.isDiscontinued, products.articleNumber)
      .prepare();
    // SQLite uses the partial index only for a literal 1, not for a bound value.
    this.selectNewest = catalog
      .select()
      .from(products)
      .where(and(sql`${products.isNew} = 1`, eq(products.isDiscontinued, false)))
      .orderBy(desc(products.id))
      .limit(sql.placeholder('limit'))
      .prepare();
  }

  findByArticleNumber(articleNumber: string): ProductRow | undefined {
    return this.indexByArticleNumber([articleNumber]).get(articleNumber);
  }

  indexByArticleNumber(articleNumbers: string[]): Map<string, ProductRow> {
    const rows = this.selectByArticleNumbers
      .values({ articleNumbers: JSON.stringify(articleNumbers) })
      .map(decodeRow);
    return new Map(rows.map((row) => [row.articleNumber, row]));
  }

  /** Keeps the order of `articleNumbers` and skips unknown ones. */
  listByArticleNumbers(articleNumbers: string[]): ProductRow[] {
    const rowsByArticleNumber = this.indexByArticleNumber(articleNumbers);
    return articleNumbers.flatMap((articleNumber) => rowsByArticleNumber.get(articleNumber) ?? []);
  }

  /** Keeps the order of `ids` and skips unknown ones. */
  listByIds(ids: number[]): ListedProductRow[] {
    const rows = this.selectByIds.values({ ids: JSON.stringify(ids) }).map(decodeListedRow);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.flatMap((id) => rowsById.get(id) ?? []);
  }

  /** Reads the products of all `codes` in two queries, and returns a lookup into the result. */
  loadBarcodeLookup(codes: string[]): BarcodeLookup {
    const rowsByArticleNumber = this.indexByArticleNumber(codes);
    const gtins = JSON.stringify([...new Set(codes.filter(hasGtinFormat).map(normalizeGtin))]);
    const valuesByGtin = groupBy(this.selectByGtins.values({ gtins }), (values) => values.at(-1));

    return (code) => {
      const gtinRows = (valuesByGtin.get(normalizeGtin(code)) ?? []).map(decodeRow);
      const articleRow = rowsByArticleNumber.get(code);
      return articleRow ? [articleRow, ...gtinRows.filter((row) => row.id !== articleRow.id)] : gtinRows;
    };
  }

  listNewest(limit: number): ProductRow[] {
    return this.selectNewest.values({ limit }).map(decodeRow);
  }
}
