import type { Request, RequestHandler, Response } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';
import { ApiError } from './errors';

export const MINUTE_MS = 60_000;

type RateLimit = Partial<Pick<Options, 'windowMs' | 'keyGenerator' | 'skip' | 'skipSuccessfulRequests'>> & {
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

/** A `keyGenerator` that counts per signed-in user. */
export function getUserKey(_request: Request, response: Response): string {
  return response.locals.user?.id ?? '';
}
