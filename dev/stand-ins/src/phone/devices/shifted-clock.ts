import type { Clock } from '@gatepost/protocol';

export interface ClockShift {
  wallMs: number;
  monotonicMs: number;
}

/** Adds `getShift()` to the readings of `baseClock`. Timers are not shifted. */
export function createShiftedClock(
  baseClock: Clock,
  getShift: () => ClockShift
): Clock {
  return {
    ...baseClock,
    getTimeMs: () => baseClock.getTimeMs() + getShift().wallMs,
    getMonotonicMs: () => baseClock.getMonotonicMs() + getShift().monotonicMs,
  };
}
