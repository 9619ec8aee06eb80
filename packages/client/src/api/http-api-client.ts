import {
  buildRoutePath,
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  ROUTES,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@gatepost/api-schema';
import { SECOND_MS, type Clock } from '@gatepost/protocol';
import axios, { type AxiosResponse } from 'axios';
import type { ApiClient, RequestOptions } from '../ports/api-client.ts';
import { ApiError } from './api-error.ts';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function parseResponse(name: RouteName, response: AxiosResponse): unknown {
  const route: RouteDefinition = ROUTES[name];
  const { status } = response;
  if (status === route.status) {
    if (!route.response) return undefined;
    const output = route.response.safeParse(response.data);
    if (output.success) return output.data;
  }
  const error = errorResponseSchema.safeParse(response.data).data?.error;
  if (!error) {
    const message = `${name} got status ${status} with a body outside its schema`;
    throw new ApiError({ kind: 'unreachable', status, message });
  }
  throw new ApiError({
    kind: 'refused',
    status,
    code: error.code,
    message: error.message,
    serverTimeMs: error.serverTime ? Date.parse(error.serverTime) : undefined,
  });
}

export function createHttpApiClient(options: {
  serverUrl: string;
  clock: Clock;
}): ApiClient {
  const { serverUrl, clock } = options;
  let sessionToken: string | null = null;

  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  http.interceptors.request.use(
    (config) => {
      if (sessionToken && !config.headers.hasAuthorization()) {
        config.headers.setAuthorization(`Bearer ${sessionToken}`);
      }
      return config;
    },
    null,
    // A request must send the token of the session that made it.
    { synchronous: true }
  );

  async function sendHttpRequest<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    requestOptions: RequestOptions = {}
  ): Promise<RouteOutput<Name>> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = requestOptions;
    const { params, query, body } = input as RequestParts;
    const url = buildRoutePath(name, params);
    const abortController = new AbortController();
    const { signal } = abortController;
    const cancelTimer = clock.setTimer(
      () => abortController.abort(),
      timeoutMs
    );
    const response = await http
      .request({
        method: ROUTES[name].method,
        url,
        params: query,
        data: body,
        headers: {
          [IDEMPOTENCY_KEY_HEADER]: requestOptions.idempotencyKey,
          Authorization:
            requestOptions.sessionToken &&
            `Bearer ${requestOptions.sessionToken}`,
        },
        signal,
      })
      .catch((error: Error) => {
        // The axios error is not attached as a cause: it holds the session token.
        throw new ApiError(
          signal.aborted
            ? { kind: 'timeout', message: `${name} exceeded ${timeoutMs} ms` }
            : {
                kind: 'unreachable',
                message: `${name} failed: ${error.message}`,
              }
        );
      })
      .finally(cancelTimer);
    return parseResponse(name, response) as RouteOutput<Name>;
  }

  return {
    sendRequest: sendHttpRequest,
    getSessionToken: () => sessionToken,
    setSessionToken(token) {
      sessionToken = token;
    },
  };
}
