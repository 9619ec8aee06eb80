import {
  DAY_MS,
  isWithinAccessWindow,
  MINUTE_MS,
  type AccessWindow,
  type WeeklySchedule,
} from '@gatepost/protocol';
import type { StoredLimits } from './check-limits.ts';

const WEEK_MS = 7 * DAY_MS;

function createWeekWindow({
  weekdays,
  dayStart,
  dayEnd,
}: WeeklySchedule): AccessWindow {
  const period = { notBeforeMs: 0, notAfterMs: WEEK_MS };
  return {
    weekdays,
    dayStart,
    dayEnd,
    ...period,
    utcOffsetMinutes: 0,
    transitions: [],
  };
}

export function isScheduleNarrowed(
  previous: WeeklySchedule,
  next: WeeklySchedule
): boolean {
  const previousWindow = createWeekWindow(previous);
  const nextWindow = createWeekWindow(next);
  for (let timeMs = 0; timeMs < WEEK_MS; timeMs += MINUTE_MS) {
    if (
      isWithinAccessWindow(previousWindow, timeMs) &&
      !isWithinAccessWindow(nextWindow, timeMs)
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Whether a grant issued under `previous` can allow something that `next` does
 * not. `isBluetoothOnly` is not in a grant: the server enforces it alone.
 *
 * @param grantsExpireAt The end of the last unexpired grant, or null for none.
 */
export function isNarrowing(
  previous: StoredLimits,
  next: StoredLimits,
  grantsExpireAt: Date | null,
  now: Date
): boolean {
  if (grantsExpireAt === null) return false;
  const getStartMs = ({ startsAt }: StoredLimits): number =>
    Math.max(startsAt?.getTime() ?? 0, now.getTime());
  return (
    (next.role === 'guest' && previous.role !== 'guest') ||
    getStartMs(next) > getStartMs(previous) ||
    (next.endsAt !== null &&
      next.endsAt < grantsExpireAt &&
      (previous.endsAt === null || next.endsAt < previous.endsAt)) ||
    isScheduleNarrowed(previous, next)
  );
}
