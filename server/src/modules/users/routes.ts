import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { userSchema, userUpdateSchema } from './schemas';

export function createUserRoutes({ users }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Get the signed-in user',
      authentication: 'user',
      response: userSchema,
      handle: ({ user }) => users.getUser(user.id),
    }),
    defineRoute({
      method: 'patch',
      path: '/me',
      operationId: 'updateCurrentUser',
      summary: "Change the signed-in user's settings",
      authentication: 'user',
      request: { body: userUpdateSchema },
      response: userSchema,
      handle: ({ user, body }) => users.updateSettings(user.id, body),
    }),
  ];
}
