import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type RequestBody<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : { body: string | ArrayBuffer; contentType: string };

/** The operation's `path`, `query` and `header` parameters and its `body`. */
export type RequestOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Parameters & RequestBody<Operation> & { signal?: AbortSignal }
  : never;

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

export type QueryParameters<Path extends PathWithMethod<'get'>> = NonNullable<
  paths[Path]['get']['parameters']['query']
>;
