import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { yieldToEventLoop } from '../../yield-to-event-loop';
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
      handle: async ({ body }) => {
        // Validating and storing 5,000 articles each get their own turn of the event loop.
        await yieldToEventLoop();
        stock.replaceStock(body.items);
      },
    }),
  ];
}
