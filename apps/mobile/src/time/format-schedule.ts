import type { WeeklySchedule } from '@gatepost/protocol';
import { i18n } from '../i18n/i18n.ts';

/** In the order of the bits of `WeeklySchedule.weekdays`. */
export const WEEKDAY_KEYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

const ALL_WEEKDAYS = 0b111_1111;
const MINUTES_PER_DAY = 24 * 60;

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Collapses each run of consecutive days: "Mon–Wed, Fri". */
function formatWeekdays(weekdays: number): string {
  const runs: { start: string; end: string }[] = [];
  WEEKDAY_KEYS.forEach((key, index) => {
    if (!(weekdays & (1 << index))) return;
    const name = i18n.t(`time.weekdays.${key}`);
    const currentRun = (weekdays << 1) & (1 << index) ? runs.at(-1) : undefined;
    if (currentRun) currentRun.end = name;
    else runs.push({ start: name, end: name });
  });
  return runs
    .map((run) =>
      run.start === run.end ? run.start : i18n.t('time.range', run)
    )
    .join(', ');
}

function formatHours(dayStart: number, dayEnd: number): string {
  const hours = i18n.t('time.range', {
    start: formatMinuteOfDay(dayStart),
    end: formatMinuteOfDay(dayEnd),
  });
  return dayEnd > 0 && dayEnd < dayStart
    ? i18n.t('time.overnight', { hours })
    : hours;
}

/** Returns "Mon–Fri 08:00–18:00", or null if `schedule` sets no limit. */
export function formatSchedule({
  weekdays,
  dayStart,
  dayEnd,
}: WeeklySchedule): string | null {
  const days =
    weekdays === null || weekdays === ALL_WEEKDAYS
      ? null
      : formatWeekdays(weekdays);
  const hours =
    dayStart === null && dayEnd === null
      ? null
      : formatHours(dayStart ?? 0, dayEnd ?? MINUTES_PER_DAY);
  return days && hours
    ? i18n.t('time.schedule', { days, hours })
    : (days ?? hours);
}
