import { z } from 'zod';
import { MAX_ORDER_LINE_COUNT, MAX_WATCH_LIST_NAME_LENGTH } from '@/domain/limits';
import { identifierSchema, idParamsSchema, quantitySchema, timestampSchema } from '../../http/schemas';
import { productWithStockSchema } from '../products/schemas';

const nameSchema = z.string().trim().min(1).max(MAX_WATCH_LIST_NAME_LENGTH);

export const editSchema = z.object({
  editedAt: timestampSchema.describe("When the user made the edit. It is capped at the server's time."),
});

export const itemParamsSchema = idParamsSchema.extend({ articleNumber: identifierSchema });

export const watchListCreationSchema = editSchema
  .extend({ id: identifierSchema, name: nameSchema })
  .meta({ id: 'WatchListCreation' });

export const watchListRenameSchema = editSchema.extend({ name: nameSchema }).meta({ id: 'WatchListRename' });

export const watchListItemEditSchema = editSchema
  .extend({ qty: quantitySchema })
  .meta({ id: 'WatchListItemEdit' });

export const watchListItemsEditSchema = editSchema
  .extend({
    items: z
      .array(z.object({ articleNumber: identifierSchema, qty: quantitySchema }))
      .min(1)
      .max(MAX_ORDER_LINE_COUNT),
  })
  .meta({ id: 'WatchListItemsEdit' });

export const watchListItemsResultSchema = z
  .object({
    refusedArticleNumbers: z
      .array(z.string())
      .describe('Items that are unknown, are not whole packs, or exceed the size limit of the list'),
  })
  .meta({ id: 'WatchListItemsResult' });

export const watchListSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    itemCount: z.int(),
    articleNumbers: z.array(z.string()),
    imageUrls: z.array(z.string()).describe('Images of the first few items'),
  })
  .meta({ id: 'WatchListSummary' });

const watchListItemSchema = z
  .object({ articleNumber: z.string(), qty: z.int(), product: productWithStockSchema })
  .meta({ id: 'WatchListItem' });

export const watchListSchema = z
  .object({ ...watchListSummarySchema.shape, items: z.array(watchListItemSchema) })
  .meta({ id: 'WatchList' });

export type WatchList = z.infer<typeof watchListSchema>;
export type WatchListSummary = z.infer<typeof watchListSummarySchema>;
