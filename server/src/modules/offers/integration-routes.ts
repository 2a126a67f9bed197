import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { offerInputSchema } from './schemas';

export function createOfferIntegrationRoutes({ offers }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/offers/{id}',
      operationId: 'saveOffer',
      summary: 'Create or replace an offer',
      authentication: 'apiKey',
      request: { params: idParamsSchema, body: offerInputSchema },
      handle: ({ params, body }) => offers.saveOffer(params.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/integration/offers/{id}',
      operationId: 'deleteOffer',
      summary: 'Delete an offer if it exists',
      authentication: 'apiKey',
      request: { params: idParamsSchema },
      handle: ({ params }) => offers.deleteOffer(params.id),
    }),
  ];
}
