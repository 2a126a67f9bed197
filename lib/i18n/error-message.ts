import { getErrorBody, isConnectionError } from '../api/api-error';
import type { Dictionary } from './dictionaries';

/** Returns the user's text for a failed request. The server's `message` is for developers. */
export function getErrorMessage(error: unknown, t: Dictionary): string {
  if (isConnectionError(error)) return t.errors.noConnection;
  const code = getErrorBody(error)?.code;
  return (code && t.errors.byCode[code]) ?? t.errors.unexpected;
}
