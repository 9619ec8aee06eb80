// A wall-clock value is a timestamp whose UTC fields are the local date and
// time in some zone. It formats and compares without the phone's own zone.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

function createZoneFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, timeZone });
  } catch {
    // A phone's zone data can lack a valid name, such as Europe/Kyiv.
    return new Intl.DateTimeFormat('en-US', NUMERIC_FIELDS);
  }
}

/**
 * Returns the offset of `timeZone`, east positive, or the phone's offset if it
 * lacks that zone. `tzOffset` of @date-fns/tz parses a `timeZoneName` part,
 * which Hermes does not format reliably on iOS.
 */
export function getUtcOffsetMinutes(timeZone: string, timeMs: number): number {
  const zoneFormat =
    formatsByTimeZone.get(timeZone) ?? createZoneFormat(timeZone);
  formatsByTimeZone.set(timeZone, zoneFormat);
  const parts = zoneFormat.formatToParts(timeMs);

  function readField(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  const wallClockMs = Date.UTC(
    readField('year'),
    readField('month') - 1,
    readField('day'),
    // Some engines format midnight as hour 24.
    readField('hour') % 24,
    readField('minute')
  );
  return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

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
