import { z } from 'zod';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import type { Config } from '../../config';
import type { Databases } from '../../db/databases';
import { products } from '../../db/schema/catalog';
import { customers } from '../../db/schema/customers';
import { ApiError } from '../../http/errors';
import { defineRoute, type Route } from '../../http/route';

const appConfigSchema = z
  .object({
    registrationUrl: z.string().nullable(),
    branchFinderUrl: z.string().nullable(),
    privacyPolicyUrl: z.string().nullable(),
    timeZone: z.string().describe('IANA time zone in which offers and quotes expire'),
  })
  .meta({ id: 'AppConfig' });

export function createSystemRoutes(config: Config, databases: Databases): Route[] {
  const { registrationUrl, branchFinderUrl, privacyPolicyUrl, timeZone } = config;
  return [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that both databases are readable',
      authentication: 'public',
      response: z.object({ status: z.literal('ok') }),
      errorStatuses: [503],
      handle: () => checkHealth(databases),
    }),
    defineRoute({
      method: 'get',
      path: '/config',
      operationId: 'getAppConfig',
      summary: "Get the supplier's links and time zone",
      authentication: 'public',
      response: appConfigSchema,
      handle: () => ({ registrationUrl, branchFinderUrl, privacyPolicyUrl, timeZone }),
    }),
    // Serves the committed output of `npm run generate:api`, because generating it blocks the event loop.
    defineRoute({
      method: 'get',
      path: '/openapi.json',
      operationId: 'getOpenApiDocument',
      summary: 'Get this document',
      authentication: 'public',
      response: z.unknown(),
      handle: () => openApiDocument,
    }),
  ];
}

function checkHealth({ commerce, catalog }: Databases): { status: 'ok' } {
  try {
    commerce.select().from(customers).limit(1).get();
    catalog.select().from(products).limit(1).get();
  } catch (error) {
    throw new ApiError('SERVICE_UNAVAILABLE', `Database check failed: ${String(error)}`);
  }
  return { status: 'ok' };
}
