import {
  API_ERRORS,
  MAX_BODY_BYTES,
  type ApiErrorCode,
  type ErrorResponse,
} from '@gatepost/api-schema';
import { isDatabaseUnavailable } from '@gatepost/db';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

type ErrorBody = ErrorResponse['error'];

/** A refusal. A handler throws it, and it becomes the response. */
export class HttpError extends Error {
  override name = 'HttpError';
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function createApiError(
  code: ApiErrorCode,
  fields: Partial<Omit<ErrorBody, 'code'>> = {}
): HttpError {
  const { status, message } = API_ERRORS[code];
  return new HttpError(status, { code, message, ...fields });
}

export function createFieldError(field: string, message: string): HttpError {
  return createApiError('invalid_request', { message: `${field}: ${message}` });
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) {
    return createApiError('service_unavailable');
  }
  // Express and its body parser mark their refusals with these fields.
  const { status, type } = Object(error) as { status?: number; type?: string };
  if (type === 'entity.parse.failed') return createApiError('invalid_json');
  switch (status) {
    case 400:
      return createApiError('invalid_request', {
        message: 'The URL is malformed or the body is incomplete.',
      });
    case 413:
      return createApiError('body_too_large', {
        message: `The body must be at most ${MAX_BODY_BYTES} bytes.`,
      });
    case 415:
      return createApiError('unsupported_media_type');
    default:
      return createApiError('internal_error');
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const httpError = convertToHttpError(error);
    const { status, body } = httpError;
    if (status >= 500 && httpError !== error) {
      logger.error({ err: error }, 'request failed');
    }
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (body.retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(body.retryAfterMs / 1000)));
    }
    response.status(status).json({ error: body });
  };
}
