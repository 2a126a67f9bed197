import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { AuthenticatedUser, Authentication } from './authentication';
import { parseRequest, type ParsedRequest, type RequestSchemas } from './validation';

type Operation = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI notation, such as `/orders/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  /** Reads the body into a `Buffer` instead of parsing it as JSON. */
  binaryBody?: { contentTypes: string[]; maxBytes: number };
  /** Content type of a file that the handler sends itself. */
  fileContentType?: string;
  /** Error statuses besides those that follow from `authentication` and `request`. */
  errorStatuses?: number[];
  /** Runs after authentication and body parsing, before validation. */
  middleware?: RequestHandler[];
};

type HandlerInput<Kind extends Authentication, Schemas extends RequestSchemas> = ParsedRequest<Schemas> & {
  user: Kind extends 'user' ? AuthenticatedUser : undefined;
  request: Request;
  response: Response;
};

type RouteDefinition<Kind extends Authentication, Schemas extends RequestSchemas, Result> = Operation & {
  authentication: Kind;
  request?: Schemas;
  /** Types the handler's result and documents it. It is not parsed at run time. */
  response?: z.ZodType<Result>;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: number;
  handle: (input: HandlerInput<Kind, Schemas>) => NoInfer<Result> | Promise<NoInfer<Result>>;
};

export type Route = Operation & {
  authentication: Authentication;
  request: RequestSchemas;
  response?: z.ZodType;
  status: number;
  handler: RequestHandler;
};

/** Defines a route whose schemas validate the request, type the handler and describe it in OpenAPI. */
export function defineRoute<Kind extends Authentication, Schemas extends RequestSchemas, Result = void>({
  handle,
  ...definition
}: RouteDefinition<Kind, Schemas, Result>): Route {
  const schemas = definition.request ?? {};
  const status = definition.status ?? (definition.response ? 200 : 204);

  async function handler(request: Request, response: Response): Promise<void> {
    const input = { ...parseRequest(schemas, request), user: response.locals.user, request, response };
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- authentication and parseRequest establish this type
    const result = await handle(input as HandlerInput<Kind, Schemas>);
    if (!definition.fileContentType) response.status(status).json(result);
  }

  return { ...definition, request: schemas, status, handler };
}
