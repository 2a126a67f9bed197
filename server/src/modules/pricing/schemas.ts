import { z } from 'zod';
import {
  basisPointsSchema,
  identifierSchema,
  priceCentsSchema,
  priceUnitSchema,
  requireUnique,
  timestampSchema,
} from '../../http/schemas';

const MAX_PRICE_ENTRY_COUNT = 100_000;

const discountSchema = z.object({ discountGroup: identifierSchema, discountBasisPoints: basisPointsSchema });

const articlePriceSchema = z.object({
  articleNumber: identifierSchema,
  priceCents: priceCentsSchema.positive(),
  priceUnit: priceUnitSchema,
});

// Compiled, because that validates a long list ten times as fast.
export const customerPricesSchema = z
  .compile(
    z.object({
      discounts: z
        .array(discountSchema)
        .max(MAX_PRICE_ENTRY_COUNT)
        .superRefine(requireUnique('discountGroup')),
      articlePrices: z
        .array(articlePriceSchema)
        .max(MAX_PRICE_ENTRY_COUNT)
        .superRefine(requireUnique('articleNumber')),
    }),
  )
  .register(z.globalRegistry, { id: 'CustomerPrices' });

export const metalQuotationInputSchema = z
  .object({ priceCentsPer100Kg: priceCentsSchema, procurementBasisPoints: basisPointsSchema })
  .meta({ id: 'MetalQuotationInput' });

export const metalQuotationSchema = z
  .object({ metalCode: z.string(), ...metalQuotationInputSchema.shape, updatedAt: timestampSchema })
  .meta({ id: 'MetalQuotation' });

export type CustomerPrices = z.infer<typeof customerPricesSchema>;
export type MetalQuotationInput = z.infer<typeof metalQuotationInputSchema>;
