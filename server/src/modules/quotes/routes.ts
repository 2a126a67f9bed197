import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { createListSchema, idParamsSchema } from '../../http/schemas';
import { quoteSchema, quoteSummarySchema } from './schemas';

export function createQuoteRoutes({ quotes }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/quotes',
      operationId: 'listQuotes',
      summary: "List the customer's quotes, latest validity first",
      authentication: 'user',
      response: createListSchema(quoteSummarySchema),
      handle: ({ user }) => ({ items: quotes.listQuotes(user.customerNumber) }),
    }),
    defineRoute({
      method: 'get',
      path: '/quotes/{id}',
      operationId: 'getQuote',
      summary: 'Get a quote with its lines',
      authentication: 'user',
      request: { params: idParamsSchema },
      response: quoteSchema,
      handle: ({ user, params }) => quotes.getQuote(user.customerNumber, params.id),
    }),
    defineRoute({
      method: 'post',
      path: '/quotes/{id}/decline',
      operationId: 'declineQuote',
      summary: 'Decline an open quote',
      authentication: 'user',
      request: { params: idParamsSchema },
      response: quoteSchema,
      errorStatuses: [409],
      handle: ({ user, params }) => quotes.declineQuote(user.customerNumber, params.id),
    }),
  ];
}
