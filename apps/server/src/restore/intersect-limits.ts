import type { ShareRow } from '@gatepost/db';
import {
  DAY_MS,
  MINUTE_MS,
  type PolicyNarrowing,
  type WeeklySchedule,
} from '@gatepost/protocol';
import { isScheduleNarrowed } from '../shares/narrowing.ts';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

type Limits = WeeklySchedule &
  Pick<ShareRow, 'role' | 'startsAt' | 'endsAt' | 'isBluetoothOnly'>;

/** Null sets no limit, so it yields to the other value. */
function combineLimits(
  first: number | null,
  second: number | null,
  combine: (first: number, second: number) => number
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : combine(first, second);
}

function intersectSchedules(
  first: WeeklySchedule,
  second: WeeklySchedule
): WeeklySchedule | undefined {
  const weekdays = combineLimits(
    first.weekdays,
    second.weekdays,
    (a, b) => a & b
  );
  const commonHours = {
    dayStart: combineLimits(first.dayStart, second.dayStart, Math.max),
    dayEnd: combineLimits(first.dayEnd, second.dayEnd, Math.min),
  };
  // With overnight hours, the intersection of the fields can exceed either one.
  return [
    first,
    second,
    ...[first, second, commonHours].map((hours) => ({ ...hours, weekdays })),
  ].find(
    (candidate) =>
      candidate.weekdays !== 0 &&
      (candidate.dayStart ?? 0) !== (candidate.dayEnd ?? DAY_MINUTES) &&
      !isScheduleNarrowed(candidate, first) &&
      !isScheduleNarrowed(candidate, second)
  );
}

/**
 * Returns limits that allow nothing which either argument refuses, or null if no
 * share can express any.
 */
export function intersectLimits(
  stored: Limits,
  narrowing: Omit<PolicyNarrowing, 'shareId' | 'minSeq' | 'expiresAtMs'>
): Limits | null {
  const schedule = intersectSchedules(narrowing, stored);
  const startsAtMs = combineLimits(
    stored.startsAt?.getTime() ?? null,
    narrowing.startsAtMs,
    Math.max
  );
  const endsAtMs = combineLimits(
    stored.endsAt?.getTime() ?? null,
    narrowing.endsAtMs,
    Math.min
  );
  if (!schedule || (startsAtMs ?? 0) >= (endsAtMs ?? Infinity)) return null;
  return {
    role: narrowing.role === 'guest' ? 'guest' : stored.role,
    startsAt: startsAtMs === null ? null : new Date(startsAtMs),
    endsAt: endsAtMs === null ? null : new Date(endsAtMs),
    weekdays: schedule.weekdays,
    dayStart: schedule.dayStart,
    dayEnd: schedule.dayEnd,
    isBluetoothOnly: stored.isBluetoothOnly || narrowing.isBluetoothOnly,
  };
}
