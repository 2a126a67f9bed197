import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per article, because the ERP replaces an article's stock as a whole. No row means no stock. */
export const stock = sqliteTable('stock', {
  articleNumber: text('article_number').primaryKey(),
  deliveryQty: integer('delivery_qty').notNull(),
  /** The positive quantities, by branch id. */
  branchQuantities: text('branch_quantities', { mode: 'json' }).$type<Record<string, number>>().notNull(),
});
