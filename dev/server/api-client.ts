import { Agent } from 'node:http';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

/** axios reports only the status code, so this adds the request and the API's explanation. */
function describeError(error: AxiosError): never {
  error.message += `: method=${error.config?.method}, url=${error.config?.url}, response=${JSON.stringify(error.response?.data)}`;
  throw error;
}

/** Returns a client of the API at `baseUrl`. `token` is an API key or an access token. */
export function createApiClient(baseUrl: string, token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    proxy: false,
    // An import blocks the shared event loop, after which the server would close an idle socket mid-request.
    httpAgent: new Agent({ keepAlive: false }),
  });
  client.interceptors.response.use(undefined, describeError);
  return client;
}
