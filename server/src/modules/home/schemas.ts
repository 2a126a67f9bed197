import { z } from 'zod';
import { offerSchema } from '../offers/schemas';
import { orderSummarySchema } from '../orders/schemas';
import { productWithStockSchema } from '../products/schemas';

const buyAgainItemSchema = z
  .object({ product: productWithStockSchema, lastQty: z.int() })
  .meta({ id: 'BuyAgainItem' });

export const homeSchema = z
  .object({
    offers: z.array(offerSchema),
    newProducts: z.array(productWithStockSchema),
    activeOrders: z
      .array(orderSummarySchema)
      .describe('The latest orders that are under way or ready for pickup'),
    buyAgain: z.array(buyAgainItemSchema).describe('Recently ordered products that can be ordered again'),
  })
  .meta({ id: 'Home' });

export type BuyAgainItem = z.infer<typeof buyAgainItemSchema>;
export type Home = z.infer<typeof homeSchema>;
