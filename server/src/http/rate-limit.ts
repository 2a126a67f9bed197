import type { Request, RequestHandler, Response } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';
import { ApiError } from './errors';

export const MINUTE_MS = 60_000;

type RateLimit = Partial<
  Pick<Options, 'windowMs' | 'keyGenerator' | 'skip' | 'skipSuccessfulRequests' | 'skipFailedRequests'>
> & {
  limit: number;
};

/** Counts per minute and client address, unless `windowMs` or `keyGenerator` is given. */
export function createRateLimiter({ limit, windowMs = MINUTE_MS, ...options }: RateLimit): RequestHandler {
  return rateLimit({
    ...options,
    limit,
    windowMs,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new ApiError('RATE_LIMITED', `Rate limit exceeded: limit=${limit}, windowMs=${windowMs}`));
    },
  });
}

/** Counts a user's running requests: with both `skip` options, a request leaves the count when it ends. */
export function createConcurrencyLimiter(limit: number): RequestHandler {
  return createRateLimiter({
    limit,
    keyGenerator: getUserKey,
    skipSuccessfulRequests: true,
    skipFailedRequests: true,
  });
}

/** A `keyGenerator` that counts per signed-in user. */
export function getUserKey(_request: Request, response: Response): string {
  return response.locals.user?.id ?? '';
}
