import type { Clock } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';

export interface AdjustableClock extends Clock {
  setTimeMs(timeMs: number): void;
  shiftTime(durationMs: number): void;
}

/**
 * Wall time stands still until it is set or shifted. Timers and monotonic time
 * are real, so that sockets and timeouts keep working.
 */
export function createAdjustableClock(
  startTimeMs = systemClock.getTimeMs()
): AdjustableClock {
  let currentMs = startTimeMs;
  return {
    ...systemClock,
    getTimeMs: () => currentMs,
    setTimeMs(timeMs) {
      currentMs = timeMs;
    },
    shiftTime(durationMs) {
      currentMs += durationMs;
    },
  };
}
