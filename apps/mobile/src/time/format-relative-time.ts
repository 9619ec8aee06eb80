import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n.ts';

const DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/**
 * Returns "today, 14:05" or "Mon 3 Feb, 14:05". Timestamps are formatted in the
 * phone's zone.
 */
export function formatRelativeTime(
  date: Date | number,
  currentDate: Date | number
): string {
  const dayKey = DAY_KEYS[differenceInCalendarDays(date, currentDate) + 1];
  if (dayKey) {
    const time = format(date, i18n.t('time.patterns.time'));
    return i18n.t(`time.${dayKey}`, { time });
  }
  const patternKey = isSameYear(date, currentDate)
    ? 'weekdayDateTime'
    : 'fullDateTime';
  return format(date, i18n.t(`time.patterns.${patternKey}`));
}
