import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { searchQuerySchema, searchResultSchema } from './schemas';

export function createSearchRoutes({ products, search }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/search',
      operationId: 'searchProducts',
      summary: 'Search or browse the catalog',
      authentication: 'user',
      request: { query: searchQuerySchema },
      response: searchResultSchema,
      handle: async ({ query, user }) =>
        search.searchProducts(query, await products.loadBuyerContext(user, query.branchId)),
    }),
  ];
}
