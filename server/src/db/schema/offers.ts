import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const offers = sqliteTable(
  'offers',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    imageUrl: text('image_url').notNull(),
    articleNumbers: text('article_numbers', { mode: 'json' }).$type<string[]>().notNull(),
    validFrom: text('valid_from'),
    validUntil: text('valid_until').notNull(),
  },
  (table) => [index('offers_valid_until').on(table.validUntil)],
);
