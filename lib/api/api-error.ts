import { isAxiosError } from 'axios';

import type { Schemas } from './api-types';

type ErrorBody = Schemas['ErrorResponse'];

/** Returns the server's error body, or undefined if `error` is not a response from the API. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  if (!isAxiosError<ErrorBody | undefined>(error)) return undefined;
  const body = error.response?.data;
  return body?.code === undefined ? undefined : body;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True if the request got no response, so the server may or may not have processed it. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined && error.code !== 'ERR_CANCELED';
}

export function isServerError(error: unknown): boolean {
  return (getErrorStatus(error) ?? 0) >= 500;
}
