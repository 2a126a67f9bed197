import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const categories = sqliteTable('categories', {
  id: integer('id').primaryKey(),
  parentId: integer('parent_id'),
  name: text('name').notNull(),
  /** Products in the subtree that are not discontinued. Every import recomputes it. */
  productCount: integer('product_count').notNull().default(0),
  /** Image of one product in the subtree. Every import recomputes it. */
  imageName: text('image_name'),
});

export const products = sqliteTable(
  'products',
  {
    /** Stable across imports, because products are never deleted. */
    id: integer('id').primaryKey(),
    articleNumber: text('article_number').notNull().unique(),
    name: text('name').notNull(),
    description: text('description').notNull(),
    manufacturer: text('manufacturer').notNull(),
    manufacturerPartNo: text('manufacturer_part_no').notNull(),
    eans: text('eans', { mode: 'json' }).$type<string[]>().notNull(),
    imageNames: text('image_names', { mode: 'json' }).$type<string[]>().notNull(),
    attributes: text('attributes', { mode: 'json' }).$type<Record<string, string>>().notNull(),
    categoryId: integer('category_id'),
    unit: text('unit').notNull(),
    packSize: integer('pack_size').notNull(),
    listPriceCents: integer('list_price_cents'),
    priceUnit: integer('price_unit').notNull(),
    /** The price unit as the supplier's files state it, before fractions of a cent raised `priceUnit`. */
    sourcePriceUnit: integer('source_price_unit').notNull().default(1),
    /** True while `listPriceCents` holds a net price, because no file has given a list price. */
    isNetPrice: integer('is_net_price', { mode: 'boolean' }).notNull().default(false),
    discountGroup: text('discount_group'),
    isStockItem: integer('is_stock_item', { mode: 'boolean' }).notNull(),
    isNew: integer('is_new', { mode: 'boolean' }).notNull(),
    leadTimeDays: integer('lead_time_days'),
    isDiscontinued: integer('is_discontinued', { mode: 'boolean' }).notNull(),
    successorArticleNumber: text('successor_article_number'),
    metalCode: text('metal_code'),
    metalWeightKgPer1000Units: real('metal_weight_kg_per_1000_units'),
    metalBasePriceCentsPer100Kg: integer('metal_base_price_cents_per_100_kg'),
  },
  (table) => [
    index('products_new')
      .on(table.id)
      .where(sql`${table.isNew} = 1`),
  ],
);

/** Barcode lookup. `gtin` is padded to 14 digits, and several products can share one. */
export const productGtins = sqliteTable(
  'product_gtins',
  {
    gtin: text('gtin').notNull(),
    productId: integer('product_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.gtin, table.productId] })],
);

/** Group names from DATANORM and BMEcat deliveries. Later updates refer to a group only by its code. */
export const productGroups = sqliteTable('product_groups', {
  key: text('key').primaryKey(),
  parentKey: text('parent_key'),
  name: text('name').notNull(),
});

export type ProductGroupRow = typeof productGroups.$inferSelect;
export type CategoryRow = typeof categories.$inferSelect;
export type ProductRow = typeof products.$inferSelect;
/** Without the description, which is long and which only the product detail shows. */
export type ListedProductRow = Omit<ProductRow, 'description'>;
