import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { branches } from './branches';

// Both tables hold positive quantities only. A missing row means quantity 0.

export const deliveryStock = sqliteTable('delivery_stock', {
  articleNumber: text('article_number').primaryKey(),
  qty: integer('qty').notNull(),
});

export const branchStock = sqliteTable(
  'branch_stock',
  {
    articleNumber: text('article_number').notNull(),
    branchId: text('branch_id')
      .notNull()
      .references(() => branches.id),
    qty: integer('qty').notNull(),
  },
  (table) => [primaryKey({ columns: [table.articleNumber, table.branchId] })],
);
