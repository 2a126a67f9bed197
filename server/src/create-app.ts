import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import { createRoutes } from './create-routes';
import { type AppDependencies, createServices } from './create-services';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createRouter } from './http/router';

// The API serves no HTML, so it forbids all content and omits the headers that only apply to documents.
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const services = createServices(dependencies);
  const router = createRouter(createRoutes(services, dependencies), {
    config,
    findUser: (accessToken) => services.sessions.findUser(accessToken),
    isValidApiKey: (apiKey) => services.apiKeys.isValidKey(apiKey),
  });

  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.use(
    createRequestLogger(logger),
    helmet(SECURITY_HEADERS),
    disableCaching,
    compression({ level: zlibConstants.Z_BEST_SPEED }),
  );
  app.use(router, handleUnknownRoute, handleError);
  return app;
}

/** Responses hold customer data, so a route has to opt in to caching. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
