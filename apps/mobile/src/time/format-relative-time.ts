import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n.ts';

const DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Formats `timeMs` in the phone's zone: "today, 14:05" or "Mon 3 Feb, 14:05". */
export function formatRelativeTime(
  timeMs: number,
  currentTimeMs: number
): string {
  const dayKey = DAY_KEYS[differenceInCalendarDays(timeMs, currentTimeMs) + 1];
  if (dayKey) {
    const time = format(timeMs, i18n.t('time.patterns.time'));
    return i18n.t(`time.${dayKey}`, { time });
  }
  const patternKey = isSameYear(timeMs, currentTimeMs)
    ? 'weekdayDateTime'
    : 'fullDateTime';
  return format(timeMs, i18n.t(`time.patterns.${patternKey}`));
}
