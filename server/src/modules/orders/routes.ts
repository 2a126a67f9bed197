import { z } from 'zod';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { identifierSchema, idParamsSchema } from '../../http/schemas';
import { orderPageSchema, orderQuerySchema, orderRequestSchema, orderSchema } from './schemas';

export function createOrderRoutes({ checkout, orderHistory, orders, products }: Services): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/orders',
      operationId: 'submitOrder',
      summary: 'Submit an order. Repeating the request returns the same order.',
      authentication: 'user',
      request: { headers: z.object({ 'idempotency-key': identifierSchema }), body: orderRequestSchema },
      response: orderSchema,
      status: 201,
      errorStatuses: [404, 409],
      handle: async ({ user, headers, body }) =>
        checkout.submitOrder({
          request: body,
          idempotencyKey: headers['idempotency-key'],
          userId: user.id,
          buyer: await products.loadBuyerContext(user),
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/orders',
      operationId: 'listOrders',
      summary: "List or search the customer's orders, newest first",
      authentication: 'user',
      request: { query: orderQuerySchema },
      response: orderPageSchema,
      handle: ({ user, query }) => orderHistory.listOrders(user.customerNumber, query),
    }),
    defineRoute({
      method: 'get',
      path: '/orders/{id}',
      operationId: 'getOrder',
      summary: 'Get an order with its lines and status history',
      authentication: 'user',
      request: { params: idParamsSchema },
      response: orderSchema,
      handle: ({ user, params }) => orders.getOrder(user.customerNumber, params.id),
    }),
  ];
}
