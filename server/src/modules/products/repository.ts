import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { hasGtinFormat, normalizeGtin } from '@/domain/barcode-gtin';
import type { Database } from '../../db/databases';
import { productGtins, type ProductRow, products } from '../../db/schema/catalog';
import { isInJsonArray } from '../../db/statements';

const MAX_BARCODE_MATCH_COUNT = 100;

/** Reads catalog rows, which hold nothing that is specific to a customer. */
export class ProductRepository {
  private readonly selectByIds;
  private readonly selectByArticleNumbers;
  private readonly selectByGtin;
  private readonly selectNewest;

  constructor(catalog: Database) {
    this.selectByIds = catalog.select().from(products).where(isInJsonArray(products.id, 'ids')).prepare();
    this.selectByArticleNumbers = catalog
      .select()
      .from(products)
      .where(isInJsonArray(products.articleNumber, 'articleNumbers'))
      .prepare();
    this.selectByGtin = catalog
      .select(getTableColumns(products))
      .from(productGtins)
      .innerJoin(products, eq(products.id, productGtins.productId))
      .where(eq(productGtins.gtin, sql.placeholder('gtin')))
      .orderBy(products.isDiscontinued, products.articleNumber)
      .limit(MAX_BARCODE_MATCH_COUNT)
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
    return this.listByArticleNumbers([articleNumber])[0];
  }

  indexByArticleNumber(articleNumbers: string[]): Map<string, ProductRow> {
    const rows = this.selectByArticleNumbers.all({ articleNumbers: JSON.stringify(articleNumbers) });
    return new Map(rows.map((row) => [row.articleNumber, row]));
  }

  /** Keeps the order of `articleNumbers` and skips unknown ones. */
  listByArticleNumbers(articleNumbers: string[]): ProductRow[] {
    const rowsByArticleNumber = this.indexByArticleNumber(articleNumbers);
    return articleNumbers.flatMap((articleNumber) => rowsByArticleNumber.get(articleNumber) ?? []);
  }

  /** Keeps the order of `ids` and skips unknown ones. */
  listByIds(ids: number[]): ProductRow[] {
    const rows = this.selectByIds.all({ ids: JSON.stringify(ids) });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.flatMap((id) => rowsById.get(id) ?? []);
  }

  /** `code` is a GTIN or, from a shelf label, an article number. Eight digits can be either. */
  listByBarcode(code: string): ProductRow[] {
    const gtinMatches = hasGtinFormat(code) ? this.selectByGtin.all({ gtin: normalizeGtin(code) }) : [];
    return [...this.listByArticleNumbers([code]), ...gtinMatches.filter((row) => row.articleNumber !== code)];
  }

  listNewest(limit: number): ProductRow[] {
    return this.selectNewest.all({ limit });
  }
}
