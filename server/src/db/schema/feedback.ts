import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const feedback = sqliteTable('feedback', {
  id: integer('id').primaryKey(),
  category: text('category', { enum: ['idea', 'bug', 'other'] }).notNull(),
  message: text('message').notNull(),
  appVersion: text('app_version').notNull(),
  sentAt: text('sent_at').notNull(),
  receivedAt: text('received_at').notNull(),
  /** Null for a guest. */
  customerNumber: text('customer_number'),
});
