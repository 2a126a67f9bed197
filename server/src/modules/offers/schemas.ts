import { z } from 'zod';
import { dateSchema, identifierSchema, labelSchema } from '../../http/schemas';
import { productWithStockSchema } from '../products/schemas';

const MAX_OFFER_ARTICLE_COUNT = 1000;
const MAX_URL_LENGTH = 1000;

const offerContentSchema = z.object({
  title: labelSchema,
  imageUrl: z.string().min(1).max(MAX_URL_LENGTH).meta({ example: '/media/spring-offer.webp' }),
  articleNumbers: z.array(identifierSchema).min(1).max(MAX_OFFER_ARTICLE_COUNT),
  validUntil: dateSchema,
});

export const offerInputSchema = offerContentSchema
  .extend({ validFrom: dateSchema.nullish() })
  .refine(({ validFrom, validUntil }) => !validFrom || validFrom <= validUntil, {
    path: ['validFrom'],
    error: 'Expected a date that is not after validUntil',
  })
  .meta({ id: 'OfferInput' });

export const offerSchema = z
  .object({ id: z.string(), ...offerContentSchema.shape, validFrom: dateSchema.nullable() })
  .meta({ id: 'Offer' });

export const offerDetailSchema = z
  .object({ ...offerSchema.shape, products: z.array(productWithStockSchema) })
  .meta({ id: 'OfferDetail' });

export type Offer = z.infer<typeof offerSchema>;
export type OfferDetail = z.infer<typeof offerDetailSchema>;
export type OfferInput = z.infer<typeof offerInputSchema>;
