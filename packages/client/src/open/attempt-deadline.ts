import type { Clock } from '@gatepost/protocol';

/** A request with less time left could fire the relay but not report it. */
const MIN_REQUEST_LIFETIME_MS = 250;

export interface Deadline {
  getElapsedMs: () => number;
  /** Whole milliseconds; zero once too little time is left for a request. */
  getRemainingMs: () => number;
}

/**
 * Expires after `timeoutMs` by either clock: the monotonic one stops while a
 * phone sleeps, and the wall clock can be set back.
 */
export function createDeadline(
  clock: Clock,
  timeoutMs: number,
  latestTimeMs = Infinity
): Deadline {
  const startedAtMs = clock.getTimeMs();
  const startedAtMonotonicMs = clock.getMonotonicMs();
  const durationMs = Math.min(timeoutMs, latestTimeMs - startedAtMs);

  function getElapsedMs(): number {
    return Math.max(
      clock.getTimeMs() - startedAtMs,
      clock.getMonotonicMs() - startedAtMonotonicMs
    );
  }

  return {
    getElapsedMs,
    getRemainingMs() {
      const remainingMs = Math.floor(durationMs - getElapsedMs());
      return remainingMs >= MIN_REQUEST_LIFETIME_MS ? remainingMs : 0;
    },
  };
}
