import { z } from 'zod';
import { MAX_ADDRESS_FIELD_LENGTH, MAX_POSTCODE_LENGTH } from '@/domain/limits';
import { identifierSchema } from '../../http/schemas';

export const MAX_ADDRESS_COUNT = 5000;

const addressFieldSchema = z.string().trim().min(1).max(MAX_ADDRESS_FIELD_LENGTH);

export const addressInputSchema = z
  .object({
    name: addressFieldSchema,
    street: addressFieldSchema,
    postcode: z.string().trim().min(1).max(MAX_POSTCODE_LENGTH),
    city: addressFieldSchema,
  })
  .meta({ id: 'AddressInput' });

export const addressSchema = z
  .object({ id: identifierSchema, ...addressInputSchema.shape })
  .meta({ id: 'Address' });

export type Address = z.infer<typeof addressSchema>;
export type AddressInput = z.infer<typeof addressInputSchema>;
