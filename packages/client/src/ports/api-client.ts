import type { RouteInput, RouteName, RouteOutput } from '@gatepost/api-schema';

export interface RequestOptions {
  /** The request must reject with kind `timeout` after this time. */
  timeoutMs?: number;
  /** Requests with the same key have one effect. */
  idempotencyKey?: string;
  /** Replaces the current session's token for this request. */
  sessionToken?: string;
}

/** Resolves with the validated response. Rejects with an `ApiError`. */
export type SendRequest = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: RequestOptions
) => Promise<RouteOutput<Name>>;

/** The client's only route to the server. It never retries or queues. */
export interface ApiClient {
  sendRequest: SendRequest;
  getSessionToken: () => string | null;
  setSessionToken: (sessionToken: string | null) => void;
}
