import { MAX_MATERIAL_LIST_BYTES } from '@/domain/material-list-limits';
import type { Services } from '../../create-services';
import { createConcurrencyLimiter } from '../../http/rate-limit';
import { defineRoute, type Route } from '../../http/route';
import { binaryBodySchema, branchQuerySchema } from '../../http/schemas';
import { quickOrderResultSchema } from './schemas';

// Each running list takes a time slice between any two steps of every other request.
const MAX_CONCURRENT_LIST_COUNT = 8;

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
      middleware: [createConcurrencyLimiter(MAX_CONCURRENT_LIST_COUNT)],
      binaryBody: { contentTypes: CONTENT_TYPES, maxBytes: MAX_MATERIAL_LIST_BYTES },
      request: { query: branchQuerySchema, body: binaryBodySchema },
      response: quickOrderResultSchema,
      handle: async ({ user, query, body, response }) => {
        const buyer = await products.loadBuyerContext(user, query.branchId);
        return { rows: await quickOrder.resolveList(body, buyer, () => response.closed) };
      },
    }),
  ];
}
