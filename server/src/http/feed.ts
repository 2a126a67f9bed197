import { z } from 'zod';

export const FEED_PAGE_SIZE = 50;

export type Feed<Item> = { items: Item[]; nextCursor: string };

export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected the nextCursor of an earlier response')
  .transform(Number)
  .optional()
  .describe('`nextCursor` of the previous response');

export const feedQuerySchema = z.object({ cursor: cursorSchema });

export function createFeedSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Feed<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().describe('Unchanged while there is no new item'),
  });
}
