import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { cartPreviewRequestSchema, cartPreviewSchema } from './schemas';

export function createCartRoutes({ cart, products }: Services): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/cart/preview',
      operationId: 'previewCart',
      summary: 'Get the current price, stock and error of each cart line',
      authentication: 'user',
      request: { body: cartPreviewRequestSchema },
      response: cartPreviewSchema,
      handle: async ({ user, body }) =>
        cart.priceCart(body.lines, await products.loadBuyerContext(user, body.branchId)),
    }),
  ];
}
