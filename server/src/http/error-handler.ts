import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { ApiError, NotFoundError, ValidationError } from './errors';

// Express and its body parsers report a malformed URL or body as an error with a 4xx `status`.
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

export function handleUnknownRoute(request: Request): never {
  throw new NotFoundError('Route', `${request.method} ${request.path}`);
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  response.status(status).json({ code, message, details });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) return new ApiError('INTERNAL_ERROR', 'Internal server error');
  if (clientError.limit !== undefined) {
    return new ApiError('PAYLOAD_TOO_LARGE', `Request body exceeds ${clientError.limit} bytes`);
  }
  return new ValidationError({
    field: error instanceof URIError ? 'path' : 'body',
    message: clientError.message,
  });
}
