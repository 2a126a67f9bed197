import type Sqlite from 'better-sqlite3';
import { getTableColumns } from 'drizzle-orm';
import { type CategoryRow, type ProductRow, products } from '../../db/schema/catalog';
import { createRowDecoder } from '../../db/statements';

export type IndexedCategory = Pick<CategoryRow, 'id' | 'parentId' | 'name'>;
export type IndexedProduct = Omit<
  ProductRow,
  'description' | 'imageNames' | 'sourcePriceUnit' | 'isNetPrice'
>;

/** Streams the products in article number order. Drizzle's driver can only load all rows at once. */
export function* readProducts(connection: Sqlite.Database): Generator<IndexedProduct> {
  const { description, imageNames, sourcePriceUnit, isNetPrice, ...columns } = getTableColumns(products);
  const decodeRow = createRowDecoder(columns);
  const columnNames = Object.values(columns).map((column) => column.name);
  const statement = connection.prepare<[], unknown[]>(
    `SELECT ${columnNames.join()} FROM products ORDER BY article_number`,
  );
  for (const values of statement.raw().iterate()) yield decodeRow(values);
}

export function readCategories(connection: Sqlite.Database): IndexedCategory[] {
  return connection
    .prepare<[], IndexedCategory>('SELECT id, parent_id AS parentId, name FROM categories')
    .all();
}
