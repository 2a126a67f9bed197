import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { stockUpdateSchema } from './schemas';

export function createStockIntegrationRoutes({ stock }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/stock',
      operationId: 'replaceStock',
      summary: 'Replace the stock of the listed articles',
      authentication: 'apiKey',
      request: { body: stockUpdateSchema },
      handle: ({ body }) => stock.replaceStock(body.items),
    }),
  ];
}
