import type { Config } from '../../config';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import {
  loginRequestSchema,
  loginResponseSchema,
  passwordChangeSchema,
  refreshTokenRequestSchema,
  sessionSchema,
} from './schemas';
import { createLoginThrottles, createPasswordChangeThrottle } from './throttles';

export function createAuthRoutes({ credentials, sessions }: Services, config: Config): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/auth/login',
      operationId: 'logIn',
      summary: 'Create a session',
      authentication: 'public',
      middleware: createLoginThrottles(config.loginFailureLimit),
      request: { body: loginRequestSchema },
      response: loginResponseSchema,
      errorStatuses: [401],
      handle: ({ body }) => credentials.logIn(body),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshSession',
      summary: 'Exchange a refresh token for new tokens',
      authentication: 'public',
      request: { body: refreshTokenRequestSchema },
      response: sessionSchema,
      errorStatuses: [401],
      handle: ({ body }) => sessions.refreshSession(body.refreshToken),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/logout',
      operationId: 'logOut',
      summary: 'Revoke the session of a refresh token',
      authentication: 'public',
      request: { body: refreshTokenRequestSchema },
      handle: ({ body }) => sessions.revokeSession(body.refreshToken),
    }),
    defineRoute({
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      summary: "Change the password and revoke the user's other sessions",
      authentication: 'user',
      middleware: [createPasswordChangeThrottle(config.loginFailureLimit)],
      request: { body: passwordChangeSchema },
      handle: ({ user, body }) => credentials.changePassword(user, body),
    }),
  ];
}
