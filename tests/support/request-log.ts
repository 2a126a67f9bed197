import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { ClientRequest } from 'node:http';

const REQUEST_CHANNEL = 'http.client.request.start';

let requests: string[] = [];

function logRequest(message: unknown) {
  const { method, path } = (message as { request: ClientRequest }).request;
  requests.push(`${method} ${path.split('?')[0]}`);
}

/** Returns a live list of the HTTP requests from now on, such as "GET /home". */
export function recordRequests() {
  requests = [];
  return requests;
}

beforeAll(() => subscribe(REQUEST_CHANNEL, logRequest));
afterAll(() => void unsubscribe(REQUEST_CHANNEL, logRequest));
