import type Sqlite from 'better-sqlite3';
import type { CategoryRow, ProductRow } from '../../db/schema/catalog';
import type { PriceFields } from '../../modules/pricing/calculate-price';

export type IndexedCategory = Pick<CategoryRow, 'id' | 'parentId' | 'name'>;

type JsonField = 'eans' | 'attributes';
type BooleanField = 'isStockItem' | 'isNew' | 'isDiscontinued';

type PlainFields = PriceFields &
  Pick<ProductRow, 'id' | 'name' | 'manufacturer' | 'manufacturerPartNo' | 'categoryId'>;

export type IndexedProduct = PlainFields & Pick<ProductRow, JsonField | BooleanField>;

type StoredProduct = PlainFields & Record<JsonField, string> & Record<BooleanField, number>;

const SELECT_PRODUCTS = `
  SELECT id, article_number AS articleNumber, name, manufacturer, manufacturer_part_no AS manufacturerPartNo,
    eans, attributes, category_id AS categoryId, list_price_cents AS listPriceCents, price_unit AS priceUnit,
    discount_group AS discountGroup, is_stock_item AS isStockItem, is_new AS isNew,
    is_discontinued AS isDiscontinued, metal_code AS metalCode,
    metal_weight_kg_per_1000_units AS metalWeightKgPer1000Units,
    metal_base_price_cents_per_100_kg AS metalBasePriceCentsPer100Kg
  FROM products ORDER BY article_number`;

/** Streams the products in article number order. Drizzle's driver can only load all rows at once. */
export function* readProducts(connection: Sqlite.Database): Generator<IndexedProduct> {
  for (const row of connection.prepare<[], StoredProduct>(SELECT_PRODUCTS).iterate()) {
    yield {
      ...row,
      eans: JSON.parse(row.eans),
      attributes: JSON.parse(row.attributes),
      isStockItem: row.isStockItem === 1,
      isNew: row.isNew === 1,
      isDiscontinued: row.isDiscontinued === 1,
    };
  }
}

export function readCategories(connection: Sqlite.Database): IndexedCategory[] {
  return connection
    .prepare<[], IndexedCategory>('SELECT id, parent_id AS parentId, name FROM categories')
    .all();
}
