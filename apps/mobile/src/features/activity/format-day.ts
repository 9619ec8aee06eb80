import { DAY_MS } from '@gatepost/protocol';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../../i18n/i18n.ts';
import { createWallClockDate } from '../../time/wall-clock.ts';

/** Returns "Today", "Yesterday", "Mon 3 Feb" or, in another year, "3 Feb 2025". */
export function formatDay(dayIndex: number, currentDayIndex: number): string {
  if (dayIndex === currentDayIndex) return i18n.t('activity:today');
  if (dayIndex === currentDayIndex - 1) return i18n.t('activity:yesterday');
  const date = createWallClockDate(dayIndex * DAY_MS);
  const currentDate = createWallClockDate(currentDayIndex * DAY_MS);
  const patternKey = isSameYear(date, currentDate) ? 'weekdayDate' : 'fullDate';
  return format(date, i18n.t(`time.patterns.${patternKey}`));
}
