import type { AxiosInstance } from 'axios';

import type { Order } from '@/server/src/modules/orders/schemas';

type OrderFeedPage = { items: Order[]; nextCursor: string };

/** Returns all orders after `startCursor`, and the cursor to continue from. */
export async function readOrderFeed(
  erp: AxiosInstance,
  startCursor?: string,
): Promise<{ orders: Order[]; cursor: string }> {
  const { data: page } = await erp.get<OrderFeedPage>('/integration/orders', {
    params: { cursor: startCursor },
  });
  if (page.items.length === 0) {
    return { orders: [], cursor: page.nextCursor };
  }
  const { orders, cursor } = await readOrderFeed(erp, page.nextCursor);
  return { orders: [...page.items, ...orders], cursor };
}
