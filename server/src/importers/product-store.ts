import type Sqlite from 'better-sqlite3';
import { and, count, eq, getTableColumns, gt, isNotNull, lte, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { normalizeGtin } from '@/domain/barcode-gtin';
import type { Database } from '../db/databases';
import { productGtins, type ProductRow, products } from '../db/schema/catalog';
import { createRowDecoder, prepareInsert } from '../db/statements';

const UPC_LENGTH = 12;

export type MetalUsage = { metalCode: string | null; productCount: number };

type CategoryAssignment = [productId: number, categoryId: number | null];

type ZeroPaddedDuplicate = { storedId: number; storedArticleNumber: string; newArticleNumber: string };

const decodeProduct = createRowDecoder(getTableColumns(products));

/** Restores leading zeros that a spreadsheet has dropped, so that the scanned barcode finds `ean`. */
function getGtin(ean: string): string {
  return normalizeGtin(ean.padStart(UPC_LENGTH, '0'));
}

/**
 * The queries of an import, which keep `product_gtins` in step with `products`. Those that run for each
 * article go to the driver directly, because Drizzle's placeholders cost more than SQLite's own work.
 */
export class ProductStore {
  private readonly database: Database;
  private readonly selectProduct: Sqlite.Statement<[string], unknown[]>;
  private readonly selectCategoryAssignment: Sqlite.Statement<[string], CategoryAssignment>;
  private readonly updateCategoryId: Sqlite.Statement<[number | null, number]>;
  private readonly markDiscontinued: Sqlite.Statement<[number]>;
  private readonly deleteProduct: Sqlite.Statement<[number]>;
  private readonly deleteGtin: Sqlite.Statement<[string, number]>;
  private readonly insertProduct: (row: ProductRow) => void;
  private readonly insertGtin: (row: typeof productGtins.$inferSelect) => void;

  constructor(database: Database) {
    const connection = database.$client;
    const productQuery = database.select().from(products).toSQL().sql;
    this.database = database;
    this.selectProduct = connection
      .prepare<[string], unknown[]>(`${productQuery} WHERE article_number = ?`)
      .raw();
    this.selectCategoryAssignment = connection
      .prepare<[string], CategoryAssignment>('SELECT id, category_id FROM products WHERE article_number = ?')
      .raw();
    this.updateCategoryId = connection.prepare('UPDATE products SET category_id = ? WHERE id = ?');
    this.markDiscontinued = connection.prepare('UPDATE products SET is_discontinued = 1 WHERE id = ?');
    this.deleteProduct = connection.prepare('DELETE FROM products WHERE id = ?');
    this.deleteGtin = connection.prepare('DELETE FROM product_gtins WHERE gtin = ? AND product_id = ?');
    this.insertProduct = prepareInsert(database, products);
    this.insertGtin = prepareInsert(database, productGtins);
  }

  findProduct(articleNumber: string): ProductRow | undefined {
    const values = this.selectProduct.get(articleNumber);
    return values && decodeProduct(values);
  }

  /** Writes `product`, in place of `stored` if there is one. */
  saveProduct(product: ProductRow, stored: ProductRow | undefined): void {
    if (stored) this.deleteProduct.run(stored.id);
    this.insertProduct(product);
    if (stored && stored.eans.join() === product.eans.join()) return;

    for (const ean of stored?.eans ?? []) this.deleteGtin.run(getGtin(ean), product.id);
    for (const gtin of new Set(product.eans.map(getGtin))) this.insertGtin({ gtin, productId: product.id });
  }

  findCategoryAssignment(articleNumber: string): CategoryAssignment | undefined {
    return this.selectCategoryAssignment.get(articleNumber);
  }

  assignCategory(productId: number, categoryId: number | null): void {
    this.updateCategoryId.run(categoryId, productId);
  }

  discontinueProduct(productId: number): void {
    this.markDiscontinued.run(productId);
  }

  getMaxProductId(): number {
    const row = this.database
      .select({ id: max(products.id) })
      .from(products)
      .get();
    return row?.id ?? 0;
  }

  listActiveProductIds(): number[] {
    return this.database
      .select({ id: products.id })
      .from(products)
      .where(eq(products.isDiscontinued, false))
      .all()
      .map(({ id }) => id);
  }

  /** Pairs each product above `maxStoredId` with an older one whose number only adds leading zeros. */
  listZeroPaddedDuplicates(maxStoredId: number): ZeroPaddedDuplicate[] {
    const added = alias(products, 'added');
    return this.database
      .select({
        storedId: products.id,
        storedArticleNumber: products.articleNumber,
        newArticleNumber: added.articleNumber,
      })
      .from(products)
      .innerJoin(added, eq(added.articleNumber, sql`ltrim(${products.articleNumber}, '0')`))
      .where(
        and(
          sql`${products.articleNumber} glob '0*'`,
          lte(products.id, maxStoredId),
          gt(added.id, maxStoredId),
        ),
      )
      .all();
  }
}

export function listMetalUsage(database: Database): MetalUsage[] {
  return database
    .select({ metalCode: products.metalCode, productCount: count() })
    .from(products)
    .where(and(eq(products.isDiscontinued, false), isNotNull(products.metalCode)))
    .groupBy(products.metalCode)
    .all();
}
