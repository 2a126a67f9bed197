import type { Services } from '../../create-services';
import { createFeedSchema, feedQuerySchema } from '../../http/feed';
import { defineRoute, type Route } from '../../http/route';
import { integrationFeedbackSchema } from './schemas';

export function createFeedbackIntegrationRoutes({ feedback }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/integration/feedback',
      operationId: 'getFeedbackFeed',
      summary: 'Read feedback in order of arrival',
      authentication: 'apiKey',
      request: { query: feedQuerySchema },
      response: createFeedSchema(integrationFeedbackSchema),
      handle: ({ query }) => feedback.getFeed(query.cursor),
    }),
  ];
}
