import { z } from 'zod';
import { labelSchema } from '../../http/schemas';

export const branchInputSchema = z
  .object({
    name: labelSchema,
    street: labelSchema.nullish(),
    postcode: labelSchema,
    city: labelSchema,
    phone: labelSchema.nullish(),
    openingHours: labelSchema,
  })
  .meta({ id: 'BranchInput' });

export const branchSchema = z
  .object({
    id: z.string(),
    ...branchInputSchema.shape,
    street: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Branch' });

export type Branch = z.infer<typeof branchSchema>;
export type BranchInput = z.infer<typeof branchInputSchema>;
