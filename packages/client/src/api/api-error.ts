/**
 * `refused`: the server answered with an error, whose `message` is user text.
 * `unreachable`: no answer from our server, which includes a gateway's error
 * page and a captive portal. As with `timeout`, the request may have arrived.
 */
export type ApiErrorKind = 'refused' | 'unreachable' | 'timeout';

export interface ApiErrorFields {
  kind: ApiErrorKind;
  message: string;
  status?: number;
  code?: string;
  serverTimeMs?: number;
  isOutcomeUnknown?: boolean;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** The HTTP status, if any response arrived. */
  readonly status: number | undefined;
  /** The server's `error.code`, if `kind` is `refused`. */
  readonly code: string | undefined;
  /** The server's time, if it refused a request's `expiresAt`. */
  readonly serverTimeMs: number | undefined;
  /** Whether the server may have performed the request nevertheless. */
  readonly isOutcomeUnknown: boolean;

  constructor(fields: ApiErrorFields) {
    super(fields.message);
    this.kind = fields.kind;
    this.status = fields.status;
    this.code = fields.code;
    this.serverTimeMs = fields.serverTimeMs;
    this.isOutcomeUnknown =
      fields.isOutcomeUnknown ??
      (fields.kind !== 'refused' || (fields.status ?? 500) >= 500);
  }
}

/** Whether the server would refuse the same request again. */
export function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    error.status !== 429 &&
    (error.status ?? 500) < 500
  );
}

export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof ApiError && error.isOutcomeUnknown;
}
