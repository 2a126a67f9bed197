import { z } from 'zod';
import {
  basisPointsSchema,
  identifierSchema,
  priceCentsSchema,
  priceUnitSchema,
  requireUnique,
  timestampSchema,
} from '../../http/schemas';
import { MAX_REPORTED_FIELD_COUNT } from '../../http/validation';

const MAX_PRICE_ENTRY_COUNT = 100_000;

const discountSchema = z.object({ discountGroup: identifierSchema, discountBasisPoints: basisPointsSchema });

const articlePriceSchema = z.object({
  articleNumber: identifierSchema,
  priceCents: priceCentsSchema.positive(),
  priceUnit: priceUnitSchema,
});

/**
 * Cuts a list after as many invalid items as a response names. An issue for each of 100,000 items would
 * block the event loop.
 */
function createEntryListSchema<Entry extends Record<Key, unknown>, Key extends string>(
  entrySchema: z.ZodType<Entry>,
  uniqueKey: Key,
): z.ZodType<Entry[]> {
  const compiledEntrySchema = z.compile(entrySchema);

  function truncateInvalidList(entries: unknown): unknown {
    if (!Array.isArray(entries) || entries.length > MAX_PRICE_ENTRY_COUNT) return entries;
    let invalidCount = 0;
    for (const [index, entry] of entries.entries()) {
      if (!z.validate(compiledEntrySchema, entry)) invalidCount += 1;
      if (invalidCount === MAX_REPORTED_FIELD_COUNT) return entries.slice(0, index + 1);
    }
    return entries;
  }

  const listSchema = z.array(entrySchema).max(MAX_PRICE_ENTRY_COUNT).superRefine(requireUnique(uniqueKey));
  // Compiled, because that validates a long list ten times as fast.
  return z.preprocess(truncateInvalidList, z.compile(listSchema));
}

export const customerPricesSchema = z
  .object({
    discounts: createEntryListSchema(discountSchema, 'discountGroup'),
    articlePrices: createEntryListSchema(articlePriceSchema, 'articleNumber'),
  })
  .meta({ id: 'CustomerPrices' });

export const metalQuotationInputSchema = z
  .object({ priceCentsPer100Kg: priceCentsSchema, procurementBasisPoints: basisPointsSchema })
  .meta({ id: 'MetalQuotationInput' });

export const metalQuotationSchema = z
  .object({ metalCode: z.string(), ...metalQuotationInputSchema.shape, updatedAt: timestampSchema })
  .meta({ id: 'MetalQuotation' });

export type CustomerPrices = z.infer<typeof customerPricesSchema>;
export type MetalQuotationInput = z.infer<typeof metalQuotationInputSchema>;
