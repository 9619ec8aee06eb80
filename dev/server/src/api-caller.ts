import {
  buildRoutePath,
  errorResponseSchema,
  ROUTES,
  type ErrorResponse,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@gatepost/api-schema';

export interface UncheckedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** The status, and the error's fields if the request was refused. */
export type RequestOutcome = { status: number } & Partial<
  ErrorResponse['error']
>;

/** Calls the API directly, without any of the phone's logic. */
export interface ApiCaller {
  /** Resolves with the validated body, and rejects on any refusal. */
  sendRequest: <Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name>
  ) => Promise<RouteOutput<Name>>;
  tryRequest: (
    name: RouteName,
    input?: UncheckedInput
  ) => Promise<RequestOutcome>;
}

export async function readOutcome(response: Response): Promise<RequestOutcome> {
  const { status } = response;
  const text = await response.text();
  if (response.ok) return { status };
  return { status, ...errorResponseSchema.parse(JSON.parse(text)).error };
}

export function fetchRoute(
  serverUrl: string,
  sessionToken: string | undefined,
  name: RouteName,
  { params, query = {}, body, headers }: UncheckedInput = {}
): Promise<Response> {
  const url = new URL(buildRoutePath(name, params), serverUrl);
  for (const [key, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(key, String(value));
  }
  const { method, bodyType }: RouteDefinition = ROUTES[name];
  const isForm = bodyType === 'form';
  return fetch(url, {
    method: method.toUpperCase(),
    headers: {
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      ...(body !== undefined &&
        !isForm && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isForm
      ? new URLSearchParams(body as Record<string, string>)
      : JSON.stringify(body),
  });
}

export function createApiCaller(
  serverUrl: string,
  sessionToken?: string
): ApiCaller {
  return {
    tryRequest: (name, input) =>
      fetchRoute(serverUrl, sessionToken, name, input).then(readOutcome),
    async sendRequest(name, input) {
      const route: RouteDefinition = ROUTES[name];
      const response = await fetchRoute(serverUrl, sessionToken, name, input);
      const text = await response.text();
      if (response.status !== route.status) {
        throw new Error(
          `${name} expected status ${route.status}, received ${response.status}: ${text}`
        );
      }
      const body = route.response?.parse(
        route.contentType ? text : JSON.parse(text)
      );
      return body as RouteOutput<typeof name>;
    },
  };
}
