import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { branches } from './branches';

export const customers = sqliteTable('customers', {
  customerNumber: text('customer_number').primaryKey(),
  companyName: text('company_name').notNull(),
});

export const users = sqliteTable(
  'users',
  {
    id: text('id').primaryKey(),
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    username: text('username').notNull(),
    /** Lower case, because phone keyboards capitalize the first letter. */
    normalizedUsername: text('normalized_username').notNull(),
    /** Null until the ERP sets a password. */
    passwordHash: text('password_hash'),
    isDisabled: integer('is_disabled', { mode: 'boolean' }).notNull().default(false),
    defaultBranchId: text('default_branch_id')
      .notNull()
      .references(() => branches.id),
    /** The ERP's latest `defaultBranchId`, from which the user's own choice can differ. */
    erpBranchId: text('erp_branch_id'),
    biometricEnabled: integer('biometric_enabled', { mode: 'boolean' }).notNull().default(false),
    trackingConsent: integer('tracking_consent', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [uniqueIndex('users_login').on(table.customerNumber, table.normalizedUsername)],
);

export const addresses = sqliteTable(
  'addresses',
  {
    customerNumber: text('customer_number')
      .notNull()
      .references(() => customers.customerNumber),
    id: text('id').notNull(),
    source: text('source', { enum: ['erp', 'user'] }).notNull(),
    name: text('name').notNull(),
    street: text('street').notNull(),
    postcode: text('postcode').notNull(),
    city: text('city').notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerNumber, table.id] })],
);
