import { TZDateMini, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { i18n } from '../i18n/i18n.ts';

/** Returns "New York" for `America/New_York`. */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Names the gate's zone after `time` if the phone's offset at `timeMs` differs. */
export function appendZoneName(
  time: string,
  timeZone: string,
  timeMs: number,
  utcOffsetMinutes: number = tzOffset(timeZone, new Date(timeMs))
): string {
  return utcOffsetMinutes === -new Date(timeMs).getTimezoneOffset()
    ? time
    : i18n.t('time.inZone', { time, zoneName: formatZoneName(timeZone) });
}

/** Formats `timeMs` in the gate's zone, or in the phone's if it lacks that zone. */
export function formatGateDateTime(timeMs: number, timeZone: string): string {
  const pattern = i18n.t('time.patterns.weekdayDateTime');
  const date = new TZDateMini(timeMs, timeZone);
  return Number.isNaN(date.getHours())
    ? format(timeMs, pattern)
    : appendZoneName(format(date, pattern), timeZone, timeMs);
}
