import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { branchQuerySchema } from '../../http/schemas';
import { homeSchema } from './schemas';

export function createHomeRoutes({ home, products }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/home',
      operationId: 'getHome',
      summary: 'Get everything that the home screen shows',
      authentication: 'user',
      request: { query: branchQuerySchema },
      response: homeSchema,
      handle: async ({ user, query }) => home.getHome(await products.loadBuyerContext(user, query.branchId)),
    }),
  ];
}
