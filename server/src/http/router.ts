import express, { type RequestHandler, type Router } from 'express';
import type { Config } from '../config';
import { type AuthenticatedUser, type Authentication, requireApiKey, requireUser } from './authentication';
import { createRateLimiter, getUserKey } from './rate-limit';
import type { Route } from './route';

const MAX_JSON_BODY_SIZE: Record<Authentication, string> = { public: '64kb', user: '1mb', apiKey: '16mb' };

// One result list loads dozens of images, so public reads get a multiple of the limit on public writes.
const PUBLIC_READ_LIMIT_FACTOR = 20;

type RouterOptions = {
  config: Config;
  findUser: (accessToken: string) => AuthenticatedUser | undefined;
  isValidApiKey: (apiKey: string) => boolean;
};

/** Mounts `routes`. A request is authenticated and rate-limited before its body is read. */
export function createRouter(routes: Route[], options: RouterOptions): Router {
  const router = express.Router();
  const selectGuards = createGuardSelector(options);
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    const middleware = [...selectGuards(route), ...createBodyParsers(route), ...(route.middleware ?? [])];
    router[route.method](expressPath, ...middleware, route.handler);
  }
  return router;
}

function createGuardSelector({
  config,
  findUser,
  isValidApiKey,
}: RouterOptions): (route: Route) => RequestHandler[] {
  const userLimiter = createRateLimiter({ limit: config.rateLimitPerMinute, keyGenerator: getUserKey });

  return (route) => {
    if (route.authentication === 'user') return [requireUser(findUser), userLimiter];
    if (route.authentication === 'apiKey') return [requireApiKey(isValidApiKey)];
    const limitFactor = route.method === 'get' ? PUBLIC_READ_LIMIT_FACTOR : 1;
    return [createRateLimiter({ limit: config.publicRateLimitPerMinute * limitFactor })];
  };
}

function createBodyParsers(route: Route): RequestHandler[] {
  if (route.binaryBody) return [express.raw({ type: () => true, limit: route.binaryBody.maxBytes })];
  if (route.request.body) return [express.json({ limit: MAX_JSON_BODY_SIZE[route.authentication] })];
  return [];
}
