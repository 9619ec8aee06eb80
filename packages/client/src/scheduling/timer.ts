import type { Clock } from '@gatepost/protocol';

export interface Timer {
  /** Replaces the pending run, if any. */
  scheduleRun: (delayMs: number) => void;
  cancelRun: () => void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelTimer: (() => void) | undefined;
  return {
    scheduleRun(delayMs) {
      cancelTimer?.();
      cancelTimer = clock.setTimer(callback, delayMs);
    },
    cancelRun: () => cancelTimer?.(),
  };
}
