import { z } from 'zod';
import {
  MAX_ORDER_LINE_COUNT,
  MAX_ORDER_NOTE_LENGTH,
  MAX_ORDER_REFERENCE_LENGTH,
  MAX_SEARCH_QUERY_LENGTH,
} from '@/domain/limits';
import { ORDER_STATUSES } from '@/domain/order-status';
import { cursorSchema } from '../../http/feed';
import { allowNull, dateSchema, identifierSchema, timestampSchema } from '../../http/schemas';
import { addressSchema } from '../addresses/schemas';
import { branchSchema } from '../branches/schemas';
import { cartLineSchema } from '../cart/schemas';

const fulfilmentSchema = z.enum(['delivery', 'pickup']).meta({ id: 'Fulfilment' });

export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });

export const orderRequestSchema = z
  .object({
    lines: z.array(cartLineSchema).min(1).max(MAX_ORDER_LINE_COUNT),
    fulfilment: fulfilmentSchema,
    branchId: identifierSchema.nullish().describe('Required for pickup'),
    addressId: identifierSchema.nullish().describe('Required for delivery'),
    reference: z.string().trim().max(MAX_ORDER_REFERENCE_LENGTH).default(''),
    note: z.string().trim().max(MAX_ORDER_NOTE_LENGTH).default(''),
    requestedDate: dateSchema.nullish(),
    expectedTotalCents: z.int().min(0).describe('The total that the user agreed to'),
  })
  .meta({ id: 'OrderRequest' });

export const orderQuerySchema = z.object({
  q: z
    .string()
    .max(MAX_SEARCH_QUERY_LENGTH)
    .optional()
    .describe('Words to find in the number, the reference, the article numbers and the article names'),
  cursor: cursorSchema,
  idempotencyKey: identifierSchema.optional().describe('Takes precedence over `q` and `cursor`'),
});

export const orderFeedQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}(\.[\w-]+)?$/, 'Expected the nextCursor of an earlier response')
    .optional()
    .describe('`nextCursor` of the previous response'),
});

export const orderSummarySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    createdAt: timestampSchema,
    status: orderStatusSchema,
    reference: z.string(),
    fulfilment: fulfilmentSchema,
    branchId: z.string().nullable(),
    branchName: z.string().nullable(),
    addressId: z.string().nullable(),
    totalCents: z.int(),
    lineCount: z.int(),
    imageUrls: z.array(z.string()).describe('Images of the first few lines'),
  })
  .meta({ id: 'OrderSummary' });

export const orderPageSchema = z
  .object({ items: z.array(orderSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'OrderPage' });

const orderLineSchema = z
  .object({
    articleNumber: z.string(),
    name: z.string(),
    unit: z.string(),
    imageUrl: z.string().nullable(),
    qty: z.int(),
    unitPriceCents: z.int(),
    priceUnit: z.int(),
    metalSurchargeCents: z.int().describe('The share of `unitPriceCents`'),
    totalCents: z.int(),
    quoteLineId: z.string().nullable(),
  })
  .meta({ id: 'OrderLine' });

const orderStatusChangeSchema = z
  .object({ status: orderStatusSchema, changedAt: timestampSchema })
  .meta({ id: 'OrderStatusChange' });

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    customerNumber: z.string(),
    username: z.string().describe('The user who submitted the order'),
    note: z.string(),
    requestedDate: dateSchema.nullable(),
    address: allowNull(addressSchema),
    branch: allowNull(branchSchema),
    lines: z.array(orderLineSchema),
    statusHistory: z.array(orderStatusChangeSchema),
  })
  .meta({ id: 'Order' });

export type Order = z.infer<typeof orderSchema>;
export type OrderLine = z.infer<typeof orderLineSchema>;
export type OrderPage = z.infer<typeof orderPageSchema>;
export type OrderQuery = z.infer<typeof orderQuerySchema>;
export type OrderRequest = z.infer<typeof orderRequestSchema>;
export type OrderSummary = z.infer<typeof orderSummarySchema>;
