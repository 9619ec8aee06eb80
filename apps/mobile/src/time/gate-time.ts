import { parseUtcOffsetMinutes } from '@gatepost/api-schema';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n.ts';
import { formatRelativeTime } from './format-relative-time.ts';
import { getUtcOffsetMinutes, isZoneKnown } from './time-zones.ts';
import { convertToWallClock, createWallClockDate } from './wall-clock.ts';

/** Returns "New York" for `America/New_York`, and "UTC+05:30" for `+05:30`. */
export function formatZoneName(timeZone: string): string {
  if (parseUtcOffsetMinutes(timeZone) !== null) return `UTC${timeZone}`;
  if (!isZoneKnown(timeZone)) return 'UTC';
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function getPhoneOffsetMinutes(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}

/** Names the gate's zone after `time` if the phone's offset at `timeMs` differs. */
export function appendZoneName(
  time: string,
  timeZone: string,
  timeMs: number,
  utcOffsetMinutes: number = getUtcOffsetMinutes(timeZone, timeMs)
): string {
  return utcOffsetMinutes === getPhoneOffsetMinutes(timeMs)
    ? time
    : i18n.t('time.inZone', { time, zoneName: formatZoneName(timeZone) });
}

/** Whether the gate's clock and the phone's differ at `timeMs`. */
export function isOffsetDifferent(timeZone: string, timeMs: number): boolean {
  return (
    getUtcOffsetMinutes(timeZone, timeMs) !== getPhoneOffsetMinutes(timeMs)
  );
}

/** Returns a date from which date-fns reads the time in the gate's zone. */
export function createGateDate(timeMs: number, timeZone: string): Date {
  return createWallClockDate(convertToWallClock(timeMs, timeZone));
}

/** Returns "Mon 3 Feb, 14:05", in the gate's zone, or "3 Feb 2031, 14:05" in another year. */
export function formatGateDateTime(
  timeMs: number,
  timeZone: string,
  currentTimeMs: number
): string {
  const date = createGateDate(timeMs, timeZone);
  const patternKey = isSameYear(date, createGateDate(currentTimeMs, timeZone))
    ? 'weekdayDateTime'
    : 'fullDateTime';
  const time = format(date, i18n.t(`time.patterns.${patternKey}`));
  return appendZoneName(time, timeZone, timeMs);
}

/** Like `formatRelativeTime`, in the gate's zone. */
export function formatRelativeGateTime(
  timeMs: number,
  timeZone: string,
  currentTimeMs: number
): string {
  const time = formatRelativeTime(
    createGateDate(timeMs, timeZone),
    createGateDate(currentTimeMs, timeZone)
  );
  return appendZoneName(time, timeZone, timeMs);
}
