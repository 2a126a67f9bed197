import type { Services } from '../../create-services';
import { getBearerToken } from '../../http/authentication';
import { defineRoute, type Route } from '../../http/route';
import { feedbackSchema } from './schemas';

export function createFeedbackRoutes({ feedback, sessions }: Services): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/feedback',
      operationId: 'sendFeedback',
      summary: 'Send feedback. With an access token, the supplier sees the customer number.',
      authentication: 'public',
      request: { body: feedbackSchema },
      handle: ({ body, request }) => {
        const sender = sessions.findUser(getBearerToken(request));
        feedback.saveFeedback(body, sender?.customerNumber ?? null);
      },
    }),
  ];
}
