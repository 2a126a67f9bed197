import { setTimeout as sleep } from 'node:timers/promises';

import express, { type RequestHandler, type Router } from 'express';
import onHeaders from 'on-headers';
import { z } from 'zod';

const MAX_DELAY_MS = 600_000;

const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(MAX_DELAY_MS).default(0),
  mode: z.enum(['none', 'unauthorized', 'serverError', 'offline', 'dropResponse', 'hang']).default('none'),
  pathPrefix: z.string().startsWith('/').optional(),
});

export type Faults = z.infer<typeof faultsSchema>;

const FAULT_HANDLERS: Record<Faults['mode'], RequestHandler> = {
  none: (_request, _response, next) => next(),
  unauthorized: (_request, response) => {
    response.status(401).json({ code: 'UNAUTHENTICATED', message: 'Injected fault: mode=unauthorized' });
  },
  serverError: (_request, response) => {
    response.status(500).json({ code: 'INTERNAL_ERROR', message: 'Injected fault: mode=serverError' });
  },
  offline: (request) => {
    request.socket.destroy();
  },
  dropResponse: (request, response, next) => {
    onHeaders(response, () => request.socket.destroy());
    next();
  },
  // Reading the body lets the socket close when the client times out.
  hang: (request) => {
    request.resume();
  },
};

/** Serves `/dev/faults` and applies the current faults to every handler mounted after it. */
export function createFaultRouter(): Router {
  const router = express.Router();
  let faults = faultsSchema.parse({});

  router.get('/dev/faults', (_request, response) => {
    response.json(faults);
  });

  router.put('/dev/faults', express.json(), (request, response) => {
    faults = faultsSchema.parse(request.body);
    response.json(faults);
  });

  router.use(async (request, response, next) => {
    const { delayMs, mode, pathPrefix = '/' } = faults;
    if (!request.path.startsWith(pathPrefix)) {
      next();
      return;
    }
    if (delayMs > 0) {
      await sleep(delayMs);
    }
    await FAULT_HANDLERS[mode](request, response, next);
  });

  return router;
}
