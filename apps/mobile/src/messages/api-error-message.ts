import { ApiError } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';

/** Whether the server did not answer, so that the same request may yet succeed. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refused';
}

export function getApiErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return i18n.t('errors.serverUnreachable');
  return error instanceof ApiError
    ? error.message
    : i18n.t('errors.unexpected');
}
