import { blob, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The search index, which every import replaces as a whole. */
export const searchIndexSections = sqliteTable('search_index_sections', {
  name: text('name').primaryKey(),
  /** Changes with every import, which tells a running server to load the index again. */
  buildId: text('build_id').notNull(),
  formatVersion: integer('format_version').notNull(),
  data: blob('data', { mode: 'buffer' }).notNull(),
});
