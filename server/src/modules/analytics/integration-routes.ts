import type { Services } from '../../create-services';
import { createFeedSchema, feedQuerySchema } from '../../http/feed';
import { defineRoute, type Route } from '../../http/route';
import { integrationAnalyticsEventSchema } from './schemas';

export function createAnalyticsIntegrationRoutes({ analytics }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/integration/analytics/events',
      operationId: 'getAnalyticsEventFeed',
      summary: 'Read usage events in order of arrival',
      authentication: 'apiKey',
      request: { query: feedQuerySchema },
      response: createFeedSchema(integrationAnalyticsEventSchema),
      handle: ({ query }) => analytics.getFeed(query.cursor),
    }),
  ];
}
