import type { RequestListener } from 'node:http';

import type { AxiosInstance } from 'axios';
import cors from 'cors';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import { z } from 'zod';

import { PREVIEW_ORIGIN_PATTERN } from './addresses';
import type { AdjustableClock } from './adjustable-clock';
import { createFaultRouter } from './faults';
import { createSeedImageRouter } from './seed-images';
import { createPageRouter } from './supplier-pages';

const clockSettingSchema = z.strictObject({ offsetMs: z.int() });

type DevAppDependencies = {
  apiApp: RequestListener;
  dataDirectory: string;
  clock: AdjustableClock;
  erp: AxiosInstance;
};

function handleValidationError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (error instanceof z.ZodError) {
    response.status(422).json({ code: 'VALIDATION_FAILED', message: z.prettifyError(error) });
    return;
  }
  next(error);
}

/** Wraps the real API in CORS for the preview, the control routes and the fault switches. */
export function createDevApp({ apiApp, dataDirectory, clock, erp }: DevAppDependencies): Express {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN }));
  app.put('/dev/clock', express.json(), (request, response) => {
    const clockSetting = clockSettingSchema.parse(request.body);
    clock.setOffset(clockSetting.offsetMs);
    response.json(clockSetting);
  });
  app.use(createPageRouter(), createFaultRouter(), createSeedImageRouter(dataDirectory, erp));
  app.use(apiApp);
  app.use(handleValidationError);
  return app;
}
