import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { analyticsBatchSchema } from './schemas';

export function createAnalyticsRoutes({ analytics }: Services): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/analytics/events',
      operationId: 'sendAnalyticsEvents',
      summary: 'Record usage events. They are not linked to a user.',
      authentication: 'public',
      request: { body: analyticsBatchSchema },
      handle: ({ body }) => analytics.saveEvents(body),
    }),
  ];
}
