import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS } from '../time/clock.ts';
import type {
  AccessWindow,
  OffsetTransition,
  WeeklySchedule,
} from './access-window.ts';

export interface AccessWindowOptions extends WeeklySchedule {
  /** An IANA time zone name. */
  timeZone: string;
  notBeforeMs: number;
  notAfterMs: number;
}

function lookUpOffsetMinutes(timeZone: string, timeMs: number): number {
  if (timeZone === 'UTC') return 0;
  const offsetMinutes = tzOffset(timeZone, new Date(timeMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  }
  return Math.round(offsetMinutes);
}

/** Binary search for the first instant in (lowMs, highMs] with a new offset. */
function findTransitionMs(
  timeZone: string,
  lowMs: number,
  highMs: number
): number {
  const lowOffset = lookUpOffsetMinutes(timeZone, lowMs);
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (lookUpOffsetMinutes(timeZone, middleMs) === lowOffset) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

/**
 * Resolves `timeZone` for the validity period, at one zone look-up per day.
 * Only the server calls it: the phone's zone data is unreliable.
 */
export function createAccessWindow({
  timeZone,
  weekdays,
  dayStart,
  dayEnd,
  notBeforeMs,
  notAfterMs,
}: AccessWindowOptions): AccessWindow {
  const utcOffsetMinutes = lookUpOffsetMinutes(timeZone, notBeforeMs);
  const transitions: OffsetTransition[] = [];
  const lastValidMs = notAfterMs - 1;
  let previousOffset = utcOffsetMinutes;

  for (let startMs = notBeforeMs; startMs < lastValidMs; startMs += DAY_MS) {
    const endMs = Math.min(startMs + DAY_MS, lastValidMs);
    const offset = lookUpOffsetMinutes(timeZone, endMs);
    if (offset === previousOffset) continue;
    const timeMs = findTransitionMs(timeZone, startMs, endMs);
    transitions.push({ timeMs, utcOffsetMinutes: offset });
    previousOffset = offset;
  }
  return {
    notBeforeMs,
    notAfterMs,
    weekdays,
    dayStart,
    dayEnd,
    utcOffsetMinutes,
    transitions,
  };
}
