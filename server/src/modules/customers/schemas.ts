import { z } from 'zod';
import { identifierSchema, labelSchema, requireUnique } from '../../http/schemas';
import { addressSchema, MAX_ADDRESS_COUNT } from '../addresses/schemas';

export const customerParamsSchema = z.object({ customerNumber: identifierSchema });

export const customerInputSchema = z
  .object({
    companyName: labelSchema,
    addresses: z
      .array(addressSchema)
      .max(MAX_ADDRESS_COUNT)
      .superRefine(requireUnique('id'))
      .optional()
      .describe('Unchanged if absent. Addresses that users added stay.'),
  })
  .meta({ id: 'CustomerInput' });

export type CustomerInput = z.infer<typeof customerInputSchema>;
