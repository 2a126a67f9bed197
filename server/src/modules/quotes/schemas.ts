import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { QUOTE_STATUSES } from '@/domain/quote-status';
import {
  dateSchema,
  identifierSchema,
  priceCentsSchema,
  priceUnitSchema,
  quantitySchema,
  requireUnique,
} from '../../http/schemas';

const quoteStatusSchema = z.enum(QUOTE_STATUSES).meta({ id: 'QuoteStatus' });

const quoteLineInputSchema = z.object({
  id: identifierSchema.describe('Unique across quotes'),
  articleNumber: identifierSchema,
  qty: quantitySchema,
  unitPriceCents: priceCentsSchema,
  priceUnit: priceUnitSchema,
});

export const quoteInputSchema = z
  .object({
    customerNumber: identifierSchema,
    number: identifierSchema,
    validUntil: dateSchema,
    status: quoteStatusSchema.optional(),
    lines: z.array(quoteLineInputSchema).min(1).max(MAX_ORDER_LINE_COUNT).superRefine(requireUnique('id')),
  })
  .meta({ id: 'QuoteInput' });

const quoteLineSchema = quoteLineInputSchema
  .extend({
    name: z.string(),
    unit: z.string(),
    packSize: z.int(),
    imageUrl: z.string().nullable(),
    totalCents: z.int(),
  })
  .meta({ id: 'QuoteLine' });

export const quoteSummarySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    validUntil: dateSchema,
    status: quoteStatusSchema,
    totalCents: z.int(),
    lineCount: z.int(),
  })
  .meta({ id: 'QuoteSummary' });

export const quoteSchema = z
  .object({ ...quoteSummarySchema.shape, lines: z.array(quoteLineSchema) })
  .meta({ id: 'Quote' });

export const integrationQuoteSchema = z
  .object({ ...quoteSummarySchema.shape, customerNumber: z.string() })
  .meta({ id: 'IntegrationQuote' });

export type Quote = z.infer<typeof quoteSchema>;
export type QuoteInput = z.infer<typeof quoteInputSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;
export type IntegrationQuote = z.infer<typeof integrationQuoteSchema>;
