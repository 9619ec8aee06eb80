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

/**
 * With `getRealTimeMs`, the clock also counts the time spent computing, and
 * skips only the idle time between timers.
 */
export function createVirtualClock(
  startTimeMs: number,
  getRealTimeMs: () => number = () => 0
): VirtualClock {
  const timers = new Set<Timer>();
  let offsetMs = 0 - getRealTimeMs();

  function getElapsedMs(): number {
    return offsetMs + getRealTimeMs();
  }

  function skipUntil(elapsedMs: number): void {
    offsetMs = Math.max(offsetMs, elapsedMs - getRealTimeMs());
  }

  /** Timers with the same due time run in creation order. */
  function runNextTimer(limitMs: number): boolean {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAtMs < (nextTimer?.dueAtMs ?? Infinity)) nextTimer = timer;
    }
    if (nextTimer === undefined || nextTimer.dueAtMs > limitMs) return false;
    timers.delete(nextTimer);
    skipUntil(nextTimer.dueAtMs);
    nextTimer.callback();
    return true;
  }

  return {
    getTimeMs: () => startTimeMs + Math.floor(getElapsedMs()),
    getMonotonicMs: getElapsedMs,
    setTimer(callback, delayMs) {
      const timer = {
        dueAtMs: getElapsedMs() + Math.max(0, delayMs),
        callback,
      };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const limitMs = getElapsedMs() + durationMs;
      do await flushMicrotasks();
      while (runNextTimer(limitMs));
      skipUntil(limitMs);
    },
    async runUntilSettled(operation) {
      const limitMs = getElapsedMs() + MAX_SETTLE_DURATION_MS;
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
