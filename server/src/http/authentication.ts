import type { Request, RequestHandler } from 'express';
import { ApiError } from './errors';

export type Authentication = 'public' | 'user' | 'apiKey';

export type AuthenticatedUser = {
  id: string;
  sessionId: string;
  customerNumber: string;
  defaultBranchId: string;
};

declare global {
  namespace Express {
    interface Locals {
      user?: AuthenticatedUser;
    }
  }
}

/** Returns the token of the `Authorization` header, or an empty string, which matches no credential. */
export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireUser(
  findUser: (accessToken: string) => AuthenticatedUser | undefined,
): RequestHandler {
  return (request, response, next) => {
    const user = findUser(getBearerToken(request));
    if (!user) throw new ApiError('UNAUTHENTICATED', 'Access token is missing, invalid or expired');
    response.locals.user = user;
    next();
  };
}

export function requireApiKey(isValidKey: (apiKey: string) => boolean): RequestHandler {
  return (request, _response, next) => {
    if (!isValidKey(getBearerToken(request)))
      throw new ApiError('UNAUTHENTICATED', 'API key is missing or invalid');
    next();
  };
}
