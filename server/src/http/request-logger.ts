import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { type Logger, stdSerializers } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs an allowlist of fields, so that no header, query or body, and with it no credential, is logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode, userId: response.locals.user?.id }),
      err: stdSerializers.err,
    },
  });
}

function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}
