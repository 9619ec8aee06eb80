import { ApiError, isOutcomeUnknown } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';

export { isOutcomeUnknown };

/** Whether the server did not answer, so that the same request may yet succeed. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refused';
}

/** For a request that changes nothing. */
export function getLoadErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return i18n.t('errors.serverUnreachable');
  return error instanceof ApiError
    ? error.message
    : i18n.t('errors.unexpected');
}

export function getApiErrorMessage(error: unknown): string {
  return isConnectionError(error) && isOutcomeUnknown(error)
    ? i18n.t('errors.outcomeUnknown')
    : getLoadErrorMessage(error);
}
