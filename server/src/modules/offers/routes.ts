import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { branchQuerySchema, idParamsSchema } from '../../http/schemas';
import { offerDetailSchema } from './schemas';

export function createOfferRoutes({ offers, products }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/offers/{id}',
      operationId: 'getOffer',
      summary: 'Get an offer that is valid today, with its products',
      authentication: 'user',
      request: { params: idParamsSchema, query: branchQuerySchema },
      response: offerDetailSchema,
      handle: async ({ user, params, query }) =>
        offers.getCurrentOffer(params.id, await products.loadBuyerContext(user, query.branchId)),
    }),
  ];
}
