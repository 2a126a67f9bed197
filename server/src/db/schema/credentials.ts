import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './customers';

export const sessions = sqliteTable(
  'sessions',
  {
    /** Hash of the random prefix that all refresh tokens of the session share. */
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id),
    accessTokenHash: text('access_token_hash').notNull().unique(),
    accessTokenExpiresAt: text('access_token_expires_at').notNull(),
    refreshTokenHash: text('refresh_token_hash').notNull(),
    refreshTokenExpiresAt: text('refresh_token_expires_at').notNull(),
    previousRefreshTokenHash: text('previous_refresh_token_hash'),
    previousRefreshTokenExpiresAt: text('previous_refresh_token_expires_at'),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.refreshTokenExpiresAt),
  ],
);

export const apiKeys = sqliteTable('api_keys', {
  name: text('name').primaryKey(),
  keyHash: text('key_hash').notNull().unique(),
});

export type SessionRow = typeof sessions.$inferSelect;
