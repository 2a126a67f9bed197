import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { OrderStatus } from '@/domain/order-status';
import { branches } from './branches';
import { customers, users } from './customers';

type AddressSnapshot = { id: string; name: string; street: string; postcode: string; city: string };

export const orders = sqliteTable(
  'orders',
  {
    /** Position in submission order. It is the cursor of every order list. */
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull().unique(),
    number: text('number').notNull(),
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    userId: text('user_id')
      .notNull()
      .references(() => users.id),
    idempotencyKey: text('idempotency_key').notNull(),
    requestHash: text('request_hash').notNull(),
    createdAt: text('created_at').notNull(),
    status: text('status').$type<OrderStatus>().notNull(),
    fulfilment: text('fulfilment', { enum: ['delivery', 'pickup'] }).notNull(),
    branchId: text('branch_id').references(() => branches.id),
    address: text('address', { mode: 'json' }).$type<AddressSnapshot>(),
    reference: text('reference').notNull(),
    note: text('note').notNull(),
    requestedDate: text('requested_date'),
    totalCents: integer('total_cents').notNull(),
    // Copied from the lines, so that a list page does not read them.
    lineCount: integer('line_count').notNull(),
    imageUrls: text('image_urls', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    uniqueIndex('orders_idempotency_key').on(table.customerNumber, table.idempotencyKey),
    index('orders_customer').on(table.customerNumber, table.sequence),
    index('orders_customer_status').on(table.customerNumber, table.status, table.sequence),
  ],
);

export const orderLines = sqliteTable(
  'order_lines',
  {
    orderSequence: integer('order_sequence')
      .notNull()
      .references(() => orders.sequence),
    position: integer('position').notNull(),
    articleNumber: text('article_number').notNull(),
    name: text('name').notNull(),
    unit: text('unit').notNull(),
    imageUrl: text('image_url'),
    qty: integer('qty').notNull(),
    unitPriceCents: integer('unit_price_cents').notNull(),
    priceUnit: integer('price_unit').notNull(),
    metalSurchargeCents: integer('metal_surcharge_cents').notNull(),
    totalCents: integer('total_cents').notNull(),
    quoteLineId: text('quote_line_id'),
  },
  (table) => [primaryKey({ columns: [table.orderSequence, table.position] })],
);

/** One lower-case text per order, because SQLite's `LIKE` ignores case for ASCII letters only. */
export const orderSearchTexts = sqliteTable(
  'order_search_texts',
  {
    orderSequence: integer('order_sequence')
      .primaryKey()
      .references(() => orders.sequence),
    customerNumber: text('customer_number').notNull(),
    text: text('text').notNull(),
  },
  // The index includes the text, so that a search reads one customer's history from adjacent pages.
  (table) => [index('order_search_texts_customer').on(table.customerNumber, table.orderSequence, table.text)],
);

export const orderStatusChanges = sqliteTable(
  'order_status_changes',
  {
    id: integer('id').primaryKey(),
    orderSequence: integer('order_sequence')
      .notNull()
      .references(() => orders.sequence),
    status: text('status').$type<OrderStatus>().notNull(),
    changedAt: text('changed_at').notNull(),
  },
  (table) => [index('order_status_changes_order').on(table.orderSequence)],
);

/** A restore adds a row, because orders that it removed may have used the sequences up to `lastSequence`. */
export const reservedOrderSequences = sqliteTable('reserved_order_sequences', {
  lastSequence: integer('last_sequence').primaryKey(),
});

export type OrderRow = typeof orders.$inferSelect;
