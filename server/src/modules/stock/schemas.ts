import { z } from 'zod';
import { createRepeatableSchema, identifierSchema, requireUnique, timestampSchema } from '../../http/schemas';

const MAX_QUERIED_ARTICLE_COUNT = 500;
const MAX_ARTICLE_COUNT_FOR_ALL_BRANCHES = 100;
const MAX_UPDATED_QUANTITY_COUNT = 5000;

export const stockInfoSchema = z
  .object({
    articleNumber: z.string(),
    deliveryQty: z.int(),
    branchId: z.string(),
    branchQty: z.int(),
    leadTimeDays: z.int().nullable(),
    fetchedAt: timestampSchema,
  })
  .meta({ id: 'StockInfo' });

export const stockQuerySchema = z
  .object({
    articles: createRepeatableSchema(z.array(identifierSchema).max(MAX_QUERIED_ARTICLE_COUNT)),
    branchId: identifierSchema.optional().describe('Defaults to every branch'),
  })
  .refine(
    ({ articles, branchId }) =>
      branchId !== undefined || articles.length <= MAX_ARTICLE_COUNT_FOR_ALL_BRANCHES,
    {
      path: ['articles'],
      error: `Expected at most ${MAX_ARTICLE_COUNT_FOR_ALL_BRANCHES} articles without a branchId`,
    },
  );

const articleStockSchema = z.object({
  articleNumber: identifierSchema,
  deliveryQty: z.int().min(0),
  branches: z
    .array(z.object({ branchId: identifierSchema, qty: z.int().min(0) }))
    .max(MAX_UPDATED_QUANTITY_COUNT)
    .superRefine(requireUnique('branchId')),
});

export const stockUpdateSchema = z
  .object({
    items: z
      .array(z.compile(articleStockSchema))
      .max(MAX_UPDATED_QUANTITY_COUNT)
      .superRefine(requireUnique('articleNumber'))
      .refine(
        (items) => items.flatMap((item) => item.branches).length <= MAX_UPDATED_QUANTITY_COUNT,
        `Expected at most ${MAX_UPDATED_QUANTITY_COUNT} branch quantities`,
      ),
  })
  .meta({ id: 'StockUpdate' });

export type StockInfo = z.infer<typeof stockInfoSchema>;
export type Quantities = Pick<StockInfo, 'deliveryQty' | 'branchQty'>;
export type ArticleStock = z.infer<typeof articleStockSchema>;
