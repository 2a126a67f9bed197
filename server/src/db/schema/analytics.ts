import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const analyticsEvents = sqliteTable('analytics_events', {
  id: integer('id').primaryKey(),
  installationId: text('installation_id').notNull(),
  name: text('name').notNull(),
  properties: text('properties', { mode: 'json' })
    .$type<Record<string, string | number | boolean>>()
    .notNull(),
  occurredAt: text('occurred_at').notNull(),
});
