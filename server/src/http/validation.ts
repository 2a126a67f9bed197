import type { Request } from 'express';
import type { z } from 'zod';
import { ValidationError } from './errors';

const REQUEST_PARTS = ['params', 'query', 'headers', 'body'] as const;
export const MAX_REPORTED_FIELD_COUNT = 20;

export type RequestSchemas = {
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
};

export type ParsedRequest<Schemas extends RequestSchemas> = {
  [Part in keyof Schemas]: z.output<Schemas[Part]>;
};

/** Parses each part of `request` that has a schema, or throws a `ValidationError` naming the fields. */
export function parseRequest(schemas: RequestSchemas, request: Request): Record<string, unknown> {
  const parsedRequest: Record<string, unknown> = {};
  for (const part of REQUEST_PARTS) {
    const result = schemas[part]?.safeParse(part === 'query' ? readQuery(request) : request[part]);
    if (result?.error) throw toValidationError(result.error, part);
    parsedRequest[part] = result?.data;
  }
  return parsedRequest;
}

/** A parameter without a value, as in `?branchId=`, counts as absent. */
function readQuery({ query }: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function toValidationError(error: z.ZodError, part: string): ValidationError {
  const fields = error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map((issue) => ({ field: issue.path.join('.') || part, message: issue.message }));
  return new ValidationError(...fields);
}
