import type { Request, RequestHandler } from 'express';
import { createRateLimiter, getUserKey, MINUTE_MS } from '../../http/rate-limit';
import { normalizeUsername } from '../users/service';
import { loginRequestSchema } from './schemas';

const FAILURE_COUNTING = { windowMs: 15 * MINUTE_MS, skipSuccessfulRequests: true };

// A whole company, or the customers of one mobile carrier, can share an address.
const ADDRESS_LIMIT_FACTOR = 10;

/** Limits failed logins per client address and per account, whether or not the account exists. */
export function createLoginThrottles(failureLimit: number): RequestHandler[] {
  return [
    createRateLimiter({ ...FAILURE_COUNTING, limit: failureLimit * ADDRESS_LIMIT_FACTOR }),
    createRateLimiter({
      ...FAILURE_COUNTING,
      limit: failureLimit,
      keyGenerator: getAccountKey,
      skip: (request) => getAccountKey(request) === '',
    }),
  ];
}

export function createPasswordChangeThrottle(failureLimit: number): RequestHandler {
  return createRateLimiter({ ...FAILURE_COUNTING, limit: failureLimit, keyGenerator: getUserKey });
}

/** Returns an empty string for a body that validation is going to refuse. */
function getAccountKey(request: Request): string {
  const { data: login } = loginRequestSchema.safeParse(request.body);
  return login ? JSON.stringify([login.customerNumber, normalizeUsername(login.username)]) : '';
}
