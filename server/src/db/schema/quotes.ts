import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { QuoteStatus } from '@/domain/quote-status';
import { customers } from './customers';

export const quotes = sqliteTable(
  'quotes',
  {
    id: text('id').primaryKey(),
    /** Position in the order of last change. It is the cursor of the integration feed. */
    changeSequence: integer('change_sequence').notNull().unique(),
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    number: text('number').notNull(),
    validUntil: text('valid_until').notNull(),
    /** Stays `open` after `validUntil`; readers derive the expiry. */
    status: text('status').$type<QuoteStatus>().notNull(),
    totalCents: integer('total_cents').notNull(),
    lineCount: integer('line_count').notNull(),
  },
  (table) => [index('quotes_customer').on(table.customerNumber, table.validUntil)],
);

export const quoteLines = sqliteTable(
  'quote_lines',
  {
    id: text('id').primaryKey(),
    quoteId: text('quote_id')
      .notNull()
      .references(() => quotes.id),
    position: integer('position').notNull(),
    articleNumber: text('article_number').notNull(),
    qty: integer('qty').notNull(),
    unitPriceCents: integer('unit_price_cents').notNull(),
    priceUnit: integer('price_unit').notNull(),
  },
  (table) => [index('quote_lines_quote').on(table.quoteId, table.position)],
);

export type QuoteRow = typeof quotes.$inferSelect;
export type QuoteLineRow = typeof quoteLines.$inferSelect;
