import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { createListSchema } from '../../http/schemas';
import { stockInfoSchema, stockQuerySchema } from './schemas';

export function createStockRoutes({ productRepository, stock }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/stock',
      operationId: 'listStock',
      summary: 'Get the current stock of articles. Unknown articles are left out.',
      authentication: 'user',
      request: { query: stockQuerySchema },
      response: createListSchema(stockInfoSchema),
      handle: ({ query }) => ({
        items: stock.listStock(productRepository.listByArticleNumbers(query.articles), query.branchId),
      }),
    }),
  ];
}
