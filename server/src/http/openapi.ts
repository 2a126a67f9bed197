import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, type RouteConfig, type ZodContentObject } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import packageJson from '../../package.json' with { type: 'json' };
import { errorResponseSchema } from './errors';
import type { Route } from './route';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const SECURITY_SCHEMES = {
  user: { type: 'http', scheme: 'bearer', description: 'Access token from POST /auth/login' },
  apiKey: { type: 'http', scheme: 'bearer', description: 'API key from the create-api-key command' },
} as const;

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
  const generator = new OpenApiGeneratorV31(
    routes.map((route) => ({ type: 'route', route: describeRoute(route) })),
  );
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Ferrule API', version: packageJson.version },
  });
  return { ...document, components: { ...document.components, securitySchemes: SECURITY_SCHEMES } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, authentication, binaryBody, fileContentType } = route;
  const { body, ...parameters } = route.request;
  const bodyContent = binaryBody ? describeBinary(binaryBody.contentTypes) : describeJson(body);
  const successContent = fileContentType ? describeBinary([fileContentType]) : describeJson(route.response);
  const responses = [route.status, ...listErrorStatuses(route)].map((status) => {
    const content = status === route.status ? successContent : describeJson(errorResponseSchema);
    return [status, { description: STATUS_CODES[status] ?? '', content }] as const;
  });

  return {
    method,
    path,
    operationId,
    summary,
    tags: [authentication === 'apiKey' ? 'Integration' : 'App'],
    security: authentication === 'public' ? [] : [{ [authentication]: [] }],
    request: { ...parameters, body: bodyContent && { required: true, content: bodyContent } },
    responses: Object.fromEntries(responses),
  };
}

function listErrorStatuses({ authentication, request, errorStatuses = [] }: Route): number[] {
  const statuses = [...errorStatuses];
  if (authentication !== 'public') statuses.push(401);
  if (request.params) statuses.push(404);
  if (request.body) statuses.push(413);
  if (Object.keys(request).length > 0) statuses.push(422);
  if (authentication !== 'apiKey') statuses.push(429);
  return statuses;
}

function describeJson(schema: z.ZodType | undefined): ZodContentObject | undefined {
  return schema && { 'application/json': { schema } };
}

function describeBinary(contentTypes: string[]): ZodContentObject {
  return Object.fromEntries(
    contentTypes.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]),
  );
}
