import type { Services } from '../../create-services';
import { createFeedSchema, feedQuerySchema } from '../../http/feed';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { integrationQuoteSchema, quoteInputSchema } from './schemas';

export function createQuoteIntegrationRoutes({ customers, quotes }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/integration/quotes',
      operationId: 'getQuoteFeed',
      summary: 'Read quotes in order of their last change',
      authentication: 'apiKey',
      request: { query: feedQuerySchema },
      response: createFeedSchema(integrationQuoteSchema),
      handle: ({ query }) => quotes.getFeed(query.cursor),
    }),
    defineRoute({
      method: 'put',
      path: '/integration/quotes/{id}',
      operationId: 'saveQuote',
      summary: 'Create, revise or close a quote that is neither accepted nor declined',
      authentication: 'apiKey',
      request: { params: idParamsSchema, body: quoteInputSchema },
      errorStatuses: [409],
      handle: ({ params, body }) => {
        customers.assertExists(body.customerNumber);
        quotes.saveQuote(params.id, body);
      },
    }),
  ];
}
