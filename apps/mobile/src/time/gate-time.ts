import { format } from 'date-fns/format';
import { i18n } from '../i18n/i18n.ts';
import { formatRelativeTime } from './format-relative-time.ts';
import {
  convertToWallClock,
  createWallClockDate,
  getUtcOffsetMinutes,
} from './wall-clock.ts';

/** Returns "New York" for `America/New_York`. */
export function formatZoneName(timeZone: string): string {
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

/** Returns a date in the gate's zone, or in the phone's if it lacks that zone. */
export function createGateDate(timeMs: number, timeZone: string): Date {
  return createWallClockDate(convertToWallClock(timeMs, timeZone));
}

/** Returns "Mon 3 Feb, 14:05", in the gate's zone. */
export function formatGateDateTime(timeMs: number, timeZone: string): string {
  const pattern = i18n.t('time.patterns.weekdayDateTime');
  const time = format(createGateDate(timeMs, timeZone), pattern);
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
