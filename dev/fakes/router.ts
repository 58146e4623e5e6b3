/** An in-process HTTP router, typed from the OpenAPI file, that axios uses as its adapter. */
import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';

import { ApiError } from '@/api/apiError';
import type { Method, PathWith, RequestBody, ResponseBody } from '@/api/types';

export interface RouteRequest<Body = unknown> {
  path: Record<string, string>;
  query: Record<string, string | number | undefined>;
  body: Body;
  token: string | null;
}

export interface Router {
  adapter: AxiosAdapter;
  /** Answers a route, replacing any earlier handler. Throw an `ApiError` to refuse. */
  on<M extends Method, P extends PathWith<M>>(
    method: M,
    path: P,
    handle: (
      request: RouteRequest<RequestBody<M, P>>,
    ) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>,
  ): void;
}

interface Route {
  method: Method;
  pattern: RegExp;
  handle(request: RouteRequest<never>): unknown;
}

/** A request without a handler fails as if the server were unreachable. */
export function createRouter(): Router {
  const routes: Route[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const url = config.url ?? '';
    const route = routes.find(
      ({ method, pattern }) => method === config.method && pattern.test(url),
    );
    if (!route) {
      throw new AxiosError(`No handler for ${config.method} ${url}.`, AxiosError.ERR_NETWORK);
    }
    const createResponse = (status: number, body: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      const body = await route.handle({
        path: { ...route.pattern.exec(url)?.groups },
        query: config.params ?? {},
        body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never,
        token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
      });
      return createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) {
        throw error;
      }
      const { code, message, fields, status } = error;
      const response = createResponse(status, { code, message, fields });
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  return {
    adapter,
    on(method, path, handle) {
      const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ method, pattern, handle });
    },
  };
}
