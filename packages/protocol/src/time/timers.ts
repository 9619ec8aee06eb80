import type { Clock } from './clock.ts';

/** A reusable one-shot timer with at most one pending callback. */
export interface Timer {
  /** Does nothing while the timer is pending. */
  startTimer(delayMs: number): void;
  restartTimer(delayMs: number): void;
  cancelTimer(): void;
  isPending(): boolean;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelPending: (() => void) | null = null;

  function startTimer(delayMs: number): void {
    cancelPending ??= clock.setTimer(() => {
      cancelPending = null;
      callback();
    }, delayMs);
  }

  function cancelTimer(): void {
    cancelPending?.();
    cancelPending = null;
  }

  return {
    startTimer,
    cancelTimer,
    isPending: () => cancelPending !== null,
    restartTimer(delayMs) {
      cancelTimer();
      startTimer(delayMs);
    },
  };
}

export interface ScopedClock extends Clock {
  /** Cancels every pending timer, and ignores later `setTimer` calls. */
  closeScope(): void;
}

export function createScopedClock(clock: Clock): ScopedClock {
  const cancelFunctions = new Set<() => void>();
  let isClosed = false;

  return {
    getTimeMs: () => clock.getTimeMs(),
    getMonotonicMs: () => clock.getMonotonicMs(),

    setTimer(callback, delayMs) {
      if (isClosed) return () => {};
      const cancelTimer = clock.setTimer(() => {
        cancelFunctions.delete(cancelTimer);
        callback();
      }, delayMs);
      cancelFunctions.add(cancelTimer);
      return () => {
        cancelFunctions.delete(cancelTimer);
        cancelTimer();
      };
    },

    closeScope() {
      isClosed = true;
      for (const cancelTimer of cancelFunctions) cancelTimer();
      cancelFunctions.clear();
    },
  };
}
