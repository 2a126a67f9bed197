import { z } from 'zod';
import type { Services } from '../../create-services';
import { createFeedSchema } from '../../http/feed';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { orderFeedQuerySchema, orderSchema, orderStatusSchema } from './schemas';

export function createOrderIntegrationRoutes({ orders }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/integration/orders',
      operationId: 'getOrderFeed',
      summary: 'Read orders in submission order',
      authentication: 'apiKey',
      request: { query: orderFeedQuerySchema },
      response: createFeedSchema(orderSchema),
      handle: ({ query }) => orders.getFeed(query.cursor),
    }),
    defineRoute({
      method: 'put',
      path: '/integration/orders/{id}/status',
      operationId: 'changeOrderStatus',
      summary: "Move an order's status forward. Repeating the current status changes nothing.",
      authentication: 'apiKey',
      request: { params: idParamsSchema, body: z.object({ status: orderStatusSchema }) },
      errorStatuses: [409],
      handle: ({ params, body }) => orders.changeStatus(params.id, body.status),
    }),
  ];
}
