import { SECOND_MS, type Clock } from '@gatepost/protocol';

/** Also stops an attempt that the system suspended and resumed much later. */
const ATTEMPT_TIMEOUT_MS = 20 * SECOND_MS;
/** A request with less time left could fire the relay but not report it. */
const MIN_REQUEST_LIFETIME_MS = 250;

export interface Deadline {
  /** Whole milliseconds; zero once too little time is left for a request. */
  getRemainingMs: () => number;
}

/**
 * Expires by either clock: the monotonic one stops while a phone sleeps, and
 * the wall clock can be set back.
 */
export function createDeadline(clock: Clock, timeoutMs: number): Deadline {
  const startedAtMs = clock.getTimeMs();
  const startedAtMonotonicMs = clock.getMonotonicMs();
  return {
    getRemainingMs() {
      const elapsedMs = Math.max(
        clock.getTimeMs() - startedAtMs,
        clock.getMonotonicMs() - startedAtMonotonicMs
      );
      const remainingMs = Math.floor(timeoutMs - elapsedMs);
      return remainingMs >= MIN_REQUEST_LIFETIME_MS ? remainingMs : 0;
    },
  };
}

export function createAttemptDeadline(
  clock: Clock,
  callerDeadlineMs = Infinity
): Deadline {
  return createDeadline(
    clock,
    Math.min(ATTEMPT_TIMEOUT_MS, callerDeadlineMs - clock.getTimeMs())
  );
}
