import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { HttpMethod, PathWithMethod, RequestOptions, ResponseBody } from './api-types';
import type { paths } from './schema';

export type RequestConfig = Omit<AxiosRequestConfig, 'headers'> & {
  headers?: Record<string, string | undefined>;
};

export type SendRequest = (config: RequestConfig) => Promise<AxiosResponse>;

/** Makes the `options` argument optional for an operation without required input. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

/** Example: `api.get('/orders/{id}', { path: { id } })` resolves to the typed response body. */
export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathWithMethod<Method>>(
    pathTemplate: Path,
    ...options: OptionsArgument<RequestOptions<paths[Path][Method]>>
  ) => Promise<ResponseBody<paths[Path][Method]>>;
};

type UntypedOptions = {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
  contentType?: string;
  signal?: AbortSignal;
};

function expandPath(pathTemplate: string, parameters: Record<string, string> = {}): string {
  return pathTemplate.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  function createMethod<Method extends HttpMethod>(method: Method): ApiClient[Method] {
    async function callOperation(pathTemplate: string, options: UntypedOptions = {}): Promise<unknown> {
      const response = await sendRequest({
        method,
        url: expandPath(pathTemplate, options.path),
        params: options.query,
        headers: { ...options.header, 'Content-Type': options.contentType },
        data: options.body,
        signal: options.signal,
      });
      return response.data;
    }
    return callOperation as ApiClient[Method];
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
