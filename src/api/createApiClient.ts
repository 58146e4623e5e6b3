import axios, { type AxiosAdapter, isAxiosError } from 'axios';

import { ApiError } from './apiError';
import type { Method, PathWith, RequestOptions, ResponseBody, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

type SendRequest<M extends Method> = <P extends PathWith<M>>(
  path: P,
  options?: RequestOptions<M, P>,
) => Promise<ResponseBody<M, P>>;

/** Every method rejects with an `ApiError`. */
export type ApiClient = { [M in Method]: SendRequest<M> };

export interface ApiClientOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  /** The session token. Omitted for the routes that need no session. */
  token?: string;
  onUnauthorized?(error: ApiError): void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function convertError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['Error']> | null>(error) || !error.response) {
    return new ApiError('offline', String(error));
  }
  const { status, data } = error.response;
  return new ApiError(
    data?.code ?? 'server_error',
    data?.message ?? error.message,
    status,
    data?.fields,
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    adapter: options.httpAdapter,
    baseURL: options.serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  });

  const createSender =
    (method: Method) =>
    async (template: string, { path = {}, query, body, signal }: UntypedOptions = {}) => {
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(path[name])),
      );
      try {
        return (await http.request({ method, url, params: query, data: body, signal })).data;
      } catch (error) {
        const apiError = convertError(error);
        if (apiError.status === 401) {
          options.onUnauthorized?.(apiError);
        }
        throw apiError;
      }
    };

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  } as ApiClient;
}
