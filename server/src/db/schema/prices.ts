import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers';

export const discounts = sqliteTable(
  'discounts',
  {
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    discountGroup: text('discount_group').notNull(),
    discountBasisPoints: integer('discount_basis_points').notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerNumber, table.discountGroup] })],
);

export const articlePrices = sqliteTable(
  'article_prices',
  {
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    articleNumber: text('article_number').notNull(),
    priceCents: integer('price_cents').notNull(),
    priceUnit: integer('price_unit').notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerNumber, table.articleNumber] })],
);

export const metalQuotations = sqliteTable('metal_quotations', {
  /** Upper case, such as `CU`. */
  metalCode: text('metal_code').primaryKey(),
  priceCentsPer100Kg: integer('price_cents_per_100_kg').notNull(),
  procurementBasisPoints: integer('procurement_basis_points').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export type MetalQuotationRow = typeof metalQuotations.$inferSelect;
