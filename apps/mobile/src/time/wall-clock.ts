// A wall-clock value is a timestamp whose UTC fields are the local date and
// time in some zone. It formats and compares without the phone's own zone.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { getUtcOffsetMinutes } from './time-zones.ts';

export function convertToWallClock(timeMs: number, timeZone: string): number {
  return timeMs + getUtcOffsetMinutes(timeZone, timeMs) * MINUTE_MS;
}

/** A repeated local time gives its first instant; a skipped one moves forward. */
export function convertFromWallClock(
  wallClockMs: number,
  timeZone: string
): number {
  function applyOffsetAt(timeMs: number): number {
    return wallClockMs - getUtcOffsetMinutes(timeZone, timeMs) * MINUTE_MS;
  }

  const previousOffsetTimeMs = applyOffsetAt(wallClockMs - DAY_MS);
  return (
    [previousOffsetTimeMs, applyOffsetAt(wallClockMs + DAY_MS)].find(
      (timeMs) => convertToWallClock(timeMs, timeZone) === wallClockMs
    ) ?? previousOffsetTimeMs
  );
}

/** Returns a date from which date-fns reads the fields of `wallClockMs`. */
export function createWallClockDate(wallClockMs: number): Date {
  return new UTCDateMini(wallClockMs);
}
