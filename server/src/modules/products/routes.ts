import { z } from 'zod';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { branchQuerySchema, createListSchema, identifierSchema } from '../../http/schemas';
import { productDetailSchema, productWithStockSchema } from './schemas';

export function createProductRoutes({ products }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/products/by-ean/{code}',
      operationId: 'listProductsByBarcode',
      summary: 'Find the products of a GTIN or of the article number on a shelf label',
      authentication: 'user',
      request: { params: z.object({ code: identifierSchema }), query: branchQuerySchema },
      response: createListSchema(productWithStockSchema),
      handle: async ({ user, params, query }) => ({
        items: products.listProductsByBarcode(
          params.code,
          await products.loadBuyerContext(user, query.branchId),
        ),
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/products/{articleNumber}',
      operationId: 'getProduct',
      summary: "Get a product with the customer's price",
      authentication: 'user',
      request: { params: z.object({ articleNumber: identifierSchema }) },
      response: productDetailSchema,
      handle: async ({ user, params }) =>
        products.getProductDetail(params.articleNumber, await products.loadBuyerContext(user)),
    }),
  ];
}
