/** Request and response types, derived from the server's OpenAPI file. */
import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = paths[P][M];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type RequestBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody?: infer Message }
    ? JsonContent<NonNullable<Message>>
    : never;

export type RequestParameters<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type RequestOptions<M extends Method, P extends keyof paths> = RequestParameters<M, P> & {
  body?: RequestBody<M, P>;
  signal?: AbortSignal;
};

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
