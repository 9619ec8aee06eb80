import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { createFieldError } from '../core/errors.ts';

export function checkTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw createFieldError('timeZone', FIELD_MESSAGES.timeZoneInvalid);
  }
}
