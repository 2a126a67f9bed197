import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers';

type DiscountEntry = [discountGroup: string, discountBasisPoints: number];
type ArticlePriceEntry = [articleNumber: string, priceCents: number, priceUnit: number];

/** One row per customer, because a list is only ever read and replaced as a whole. */
export const priceLists = sqliteTable('price_lists', {
  customerNumber: text('customer_number')
    .primaryKey()
    .references(() => customers.customerNumber),
  discounts: text('discounts', { mode: 'json' }).$type<DiscountEntry[]>().notNull(),
  articlePrices: text('article_prices', { mode: 'json' }).$type<ArticlePriceEntry[]>().notNull(),
});

export const metalQuotations = sqliteTable('metal_quotations', {
  /** Upper case, such as `CU`. */
  metalCode: text('metal_code').primaryKey(),
  priceCentsPer100Kg: integer('price_cents_per_100_kg').notNull(),
  procurementBasisPoints: integer('procurement_basis_points').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export type PriceListRow = typeof priceLists.$inferSelect;
export type MetalQuotationRow = typeof metalQuotations.$inferSelect;
