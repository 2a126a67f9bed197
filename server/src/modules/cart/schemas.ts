import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { allowNull, branchQuerySchema, identifierSchema } from '../../http/schemas';
import { productSchema } from '../products/schemas';
import { stockInfoSchema } from '../stock/schemas';

export const cartLineSchema = z
  .object({ articleNumber: identifierSchema, qty: z.int(), quoteLineId: identifierSchema.nullish() })
  .meta({ id: 'CartLineInput' });

export const cartPreviewRequestSchema = z
  .object({ lines: z.array(cartLineSchema).max(MAX_ORDER_LINE_COUNT), ...branchQuerySchema.shape })
  .meta({ id: 'CartPreviewRequest' });

const cartLineErrorSchema = z
  .enum([
    'notFound',
    'discontinued',
    'noPrice',
    'invalidQuantity',
    'quoteNotFound',
    'quoteExpired',
    'quoteNotOpen',
    'quoteIncomplete',
  ])
  .meta({ id: 'CartLineError' });

const cartPreviewLineSchema = z
  .object({
    articleNumber: z.string(),
    qty: z.int(),
    quoteLineId: z.string().nullable(),
    quoteId: z.string().nullable(),
    product: allowNull(productSchema),
    successor: allowNull(productSchema),
    unitPriceCents: z.int().nullable(),
    priceUnit: z.int(),
    metalSurchargeCents: z.int().describe('The share of `unitPriceCents`'),
    totalCents: z.int().nullable().describe('Null if the line has an error'),
    stock: allowNull(stockInfoSchema),
    error: allowNull(cartLineErrorSchema),
  })
  .meta({ id: 'CartPreviewLine' });

export const cartPreviewSchema = z
  .object({
    lines: z.array(cartPreviewLineSchema).describe('One per request line, in the same order'),
    totalCents: z.int().describe('Sum of the lines without an error'),
  })
  .meta({ id: 'CartPreview' });

export type CartLine = z.infer<typeof cartLineSchema>;
export type CartLineError = z.infer<typeof cartLineErrorSchema>;
export type CartPreview = z.infer<typeof cartPreviewSchema>;
export type CartPreviewLine = z.infer<typeof cartPreviewLineSchema>;
