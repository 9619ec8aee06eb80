import type { Clock } from '@gatepost/protocol';

/** A clock that moves only when told to, so that no test sleeps. */
export interface VirtualClock extends Clock {
  /** Runs each timer that falls due, with its promise continuations, in order. */
  advanceTime(durationMs: number): Promise<void>;
  /**
   * Advances from timer to timer until `operation` settles. The operation must
   * depend on no real I/O.
   */
  runUntilSettled<T>(operation: Promise<T>): Promise<T>;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

const MAX_SETTLE_DURATION_MS = 3_600_000;

function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createVirtualClock(startTimeMs: number): VirtualClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;

  /** Timers with the same due time run in creation order. */
  function runNextTimer(limitMs: number): boolean {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAtMs < (nextTimer?.dueAtMs ?? Infinity)) nextTimer = timer;
    }
    if (nextTimer === undefined || nextTimer.dueAtMs > limitMs) return false;
    timers.delete(nextTimer);
    elapsedMs = nextTimer.dueAtMs;
    nextTimer.callback();
    return true;
  }

  return {
    getTimeMs: () => startTimeMs + Math.floor(elapsedMs),
    getMonotonicMs: () => elapsedMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: elapsedMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const limitMs = elapsedMs + durationMs;
      do await flushMicrotasks();
      while (runNextTimer(limitMs));
      elapsedMs = limitMs;
    },
    async runUntilSettled(operation) {
      const limitMs = elapsedMs + MAX_SETTLE_DURATION_MS;
      let isSettled = false;
      void Promise.allSettled([operation]).then(() => (isSettled = true));
      do {
        await flushMicrotasks();
        if (isSettled) return operation;
      } while (runNextTimer(limitMs));
      throw new Error(
        `operation did not settle within ${MAX_SETTLE_DURATION_MS} virtual ms`
      );
    },
  };
}
