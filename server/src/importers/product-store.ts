import {
  and,
  type Column,
  count,
  eq,
  getTableColumns,
  getTableName,
  gt,
  isNotNull,
  lte,
  max,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { normalizeGtin } from '@/domain/barcode-gtin';
import type { Database } from '../db/databases';
import { productGtins, type ProductRow, products } from '../db/schema/catalog';

const UPC_LENGTH = 12;

export type MetalUsage = { metalCode: string | null; productCount: number };

type CategoryAssignment = Pick<ProductRow, 'id' | 'categoryId'>;

type ZeroPaddedDuplicate = { storedId: number; storedArticleNumber: string; newArticleNumber: string };

/** The prepared statements of an import. They keep `product_gtins` in step with `products`. */
export type ProductStore = {
  findProduct: (articleNumber: string) => ProductRow | undefined;
  saveProduct: (product: ProductRow, previousEans: string[]) => void;
  findCategoryAssignment: (articleNumber: string) => CategoryAssignment | undefined;
  saveCategoryAssignment: (assignment: CategoryAssignment) => void;
  discontinueProduct: (productId: number) => void;
  getMaxProductId: () => number;
  listActiveProductIds: () => number[];
  /** Pairs each product above `maxStoredId` with an older one whose number only adds leading zeros. */
  listZeroPaddedDuplicates: (maxStoredId: number) => ZeroPaddedDuplicate[];
};

/** Restores leading zeros that a spreadsheet has dropped, so that the scanned barcode finds `ean`. */
function getGtin(ean: string): string {
  return normalizeGtin(ean.padStart(UPC_LENGTH, '0'));
}

/** Bypasses Drizzle's placeholders, which for a row this wide cost more than SQLite's own work. */
function prepareUpsert(database: Database): (product: ProductRow) => void {
  const columns = Object.entries(getTableColumns(products)) as [keyof ProductRow, Column][];
  const statement = database.$client.prepare(
    `REPLACE INTO ${getTableName(products)} (${columns.map(([, column]) => column.name).join()})
     VALUES (${columns.map(() => '?').join()})`,
  );
  return (product) => {
    statement.run(columns.map(([key, column]) => column.mapToDriverValue(product[key])));
  };
}

function listZeroPaddedDuplicates(database: Database, maxStoredId: number): ZeroPaddedDuplicate[] {
  const added = alias(products, 'added');
  return database
    .select({
      storedId: products.id,
      storedArticleNumber: products.articleNumber,
      newArticleNumber: added.articleNumber,
    })
    .from(products)
    .innerJoin(added, eq(added.articleNumber, sql`ltrim(${products.articleNumber}, '0')`))
    .where(
      and(sql`${products.articleNumber} glob '0*'`, lte(products.id, maxStoredId), gt(added.id, maxStoredId)),
    )
    .all();
}

export function createProductStore(database: Database): ProductStore {
  const gtin = sql.placeholder('gtin');
  const productId = sql.placeholder('productId');
  const hasArticleNumber = eq(products.articleNumber, sql.placeholder('articleNumber'));

  const selectProduct = database.select().from(products).where(hasArticleNumber).prepare();
  const selectCategoryId = database
    .select({ id: products.id, categoryId: products.categoryId })
    .from(products)
    .where(hasArticleNumber)
    .prepare();
  const updateCategoryId = database
    .update(products)
    .set({ categoryId: sql`${sql.placeholder('categoryId')}` })
    .where(eq(products.id, productId))
    .prepare();
  const upsertProduct = prepareUpsert(database);
  const markDiscontinued = database
    .update(products)
    .set({ isDiscontinued: true })
    .where(eq(products.id, productId))
    .prepare();
  const insertGtin = database
    .insert(productGtins)
    .values({ gtin, productId })
    .onConflictDoNothing()
    .prepare();
  const deleteGtin = database
    .delete(productGtins)
    .where(and(eq(productGtins.gtin, gtin), eq(productGtins.productId, productId)))
    .prepare();

  return {
    findProduct: (articleNumber) => selectProduct.get({ articleNumber }),
    saveProduct(product, previousEans) {
      upsertProduct(product);
      if (product.eans.join() === previousEans.join()) return;
      for (const ean of previousEans) deleteGtin.run({ gtin: getGtin(ean), productId: product.id });
      for (const ean of product.eans) insertGtin.run({ gtin: getGtin(ean), productId: product.id });
    },
    findCategoryAssignment: (articleNumber) => selectCategoryId.get({ articleNumber }),
    saveCategoryAssignment({ id, categoryId }) {
      updateCategoryId.run({ productId: id, categoryId });
    },
    discontinueProduct(id) {
      markDiscontinued.run({ productId: id });
    },
    getMaxProductId: () =>
      database
        .select({ id: max(products.id) })
        .from(products)
        .get()?.id ?? 0,
    listActiveProductIds: () =>
      database
        .select({ id: products.id })
        .from(products)
        .where(eq(products.isDiscontinued, false))
        .all()
        .map(({ id }) => id),
    listZeroPaddedDuplicates: (maxStoredId) => listZeroPaddedDuplicates(database, maxStoredId),
  };
}

export function listMetalUsage(database: Database): MetalUsage[] {
  return database
    .select({ metalCode: products.metalCode, productCount: count() })
    .from(products)
    .where(and(eq(products.isDiscontinued, false), isNotNull(products.metalCode)))
    .groupBy(products.metalCode)
    .all();
}
