import { z } from 'zod';

export const categoryReferenceSchema = z
  .object({ id: z.string(), name: z.string() })
  .meta({ id: 'CategoryReference' });

export const categorySchema = z
  .object({
    ...categoryReferenceSchema.shape,
    parentId: z.string().nullable(),
    path: z.array(z.string()).describe('Names from the top-level category down to this one'),
    productCount: z.int(),
    imageUrl: z.string().nullable(),
  })
  .meta({ id: 'Category' });

export type Category = z.infer<typeof categorySchema>;
export type CategoryReference = z.infer<typeof categoryReferenceSchema>;
