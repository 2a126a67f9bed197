import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const branches = sqliteTable('branches', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  street: text('street'),
  postcode: text('postcode').notNull(),
  city: text('city').notNull(),
  phone: text('phone'),
  openingHours: text('opening_hours').notNull(),
});
