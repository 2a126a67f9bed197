import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customers';

export const watchLists = sqliteTable(
  'watch_lists',
  {
    id: text('id').primaryKey(),
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    name: text('name').notNull(),
    nameEditedAt: text('name_edited_at').notNull(),
    createdAt: text('created_at').notNull(),
    /** Time of the latest write of any kind: to the name, to an item, or a deletion. */
    updatedAt: text('updated_at').notNull(),
    /** Tombstone: true while the latest write is a deletion. */
    isDeleted: integer('is_deleted', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('watch_lists_customer').on(table.customerNumber)],
);

export const watchListItems = sqliteTable(
  'watch_list_items',
  {
    listId: text('list_id')
      .notNull()
      .references(() => watchLists.id),
    articleNumber: text('article_number').notNull(),
    /** Null is the tombstone of a removed item. */
    qty: integer('qty'),
    createdAt: text('created_at').notNull(),
    editedAt: text('edited_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.listId, table.articleNumber] })],
);

export type WatchListRow = typeof watchLists.$inferSelect;
