import { MAX_MATERIAL_LIST_BYTES } from '@/domain/material-list-limits';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { binaryBodySchema, branchQuerySchema } from '../../http/schemas';
import { quickOrderResultSchema } from './schemas';

const CONTENT_TYPES = [
  'text/plain',
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

export function createQuickOrderRoutes({ products, quickOrder }: Services): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/quick-order/resolve',
      operationId: 'resolveQuickOrder',
      summary: 'Find the products and quantities of a material list',
      authentication: 'user',
      binaryBody: { contentTypes: CONTENT_TYPES, maxBytes: MAX_MATERIAL_LIST_BYTES },
      request: { query: branchQuerySchema, body: binaryBodySchema },
      response: quickOrderResultSchema,
      handle: async ({ user, query, body }) => ({
        rows: await quickOrder.resolveList(body, products.createBuyerContext(user, query.branchId)),
      }),
    }),
  ];
}
