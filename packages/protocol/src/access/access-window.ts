import { DAY_MS, MINUTE_MS } from '../time/clock.ts';

/** A weekly limit in the gate's wall-clock time. Null means no limit. */
export interface WeeklySchedule {
  /** Bit 0 is Monday and bit 6 is Sunday. */
  weekdays: number | null;
  /** Minutes after local midnight, inclusive. */
  dayStart: number | null;
  /** Minutes after local midnight, exclusive. Below `dayStart`: overnight. */
  dayEnd: number | null;
}

export interface OffsetTransition {
  timeMs: number;
  utcOffsetMinutes: number;
}

/** A validity period and schedule, with the time zone resolved to integers. */
export interface AccessWindow extends WeeklySchedule {
  notBeforeMs: number;
  notAfterMs: number;
  /** The gate's offset at `notBeforeMs`; positive east of Greenwich. */
  utcOffsetMinutes: number;
  /** Offset changes within the validity period, in ascending order. */
  transitions: OffsetTransition[];
}

const DAY_MINUTES = DAY_MS / MINUTE_MS;
const ALL_WEEKDAYS = 0b1111111;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

export function getUtcOffsetMinutes(
  accessWindow: AccessWindow,
  timeMs: number
): number {
  let offsetMinutes = accessWindow.utcOffsetMinutes;
  for (const transition of accessWindow.transitions) {
    if (transition.timeMs <= timeMs)
      offsetMinutes = transition.utcOffsetMinutes;
  }
  return offsetMinutes;
}

export function isWithinAccessWindow(
  accessWindow: AccessWindow,
  timeMs: number
): boolean {
  if (timeMs < accessWindow.notBeforeMs || timeMs >= accessWindow.notAfterMs) {
    return false;
  }
  const weekdays = accessWindow.weekdays ?? ALL_WEEKDAYS;
  const dayStart = accessWindow.dayStart ?? 0;
  const dayEnd = accessWindow.dayEnd ?? DAY_MINUTES;
  const localMinutes =
    Math.floor(timeMs / MINUTE_MS) + getUtcOffsetMinutes(accessWindow, timeMs);

  // Counting from the latest `dayStart` assigns the hours after midnight of an
  // overnight window to the weekday on which it started.
  const startDayIndex = Math.floor((localMinutes - dayStart) / DAY_MINUTES);
  const elapsedMinutes = localMinutes - dayStart - startDayIndex * DAY_MINUTES;
  const durationMinutes =
    dayEnd - dayStart + (dayEnd < dayStart ? DAY_MINUTES : 0);
  const weekdayIndex = (startDayIndex + EPOCH_WEEKDAY_INDEX) % 7;

  return (
    elapsedMinutes < durationMinutes && (weekdays & (1 << weekdayIndex)) !== 0
  );
}
