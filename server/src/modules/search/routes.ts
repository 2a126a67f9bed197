import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { searchQuerySchema, searchResultSchema } from './schemas';

export function createSearchRoutes({ pricing, products, search }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/search',
      operationId: 'searchProducts',
      summary: 'Search or browse the catalog',
      authentication: 'user',
      request: { query: searchQuerySchema },
      response: searchResultSchema,
      handle: async ({ query, user }) => {
        await pricing.preloadPriceList(user.customerNumber);
        return search.searchProducts(query, products.createBuyerContext(user, query.branchId));
      },
    }),
  ];
}
