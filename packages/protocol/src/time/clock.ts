export interface Clock {
  /** Unix time in integer milliseconds. It can jump in either direction. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin. It never decreases. */
  getMonotonicMs(): number;
  /** Runs `callback` once after `delayMs`; returns a function that cancels it. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, delayMs));
}

/** Rejects with `TimeoutError` after `timeoutMs`. It does not cancel `operation`. */
export function applyTimeout<T>(
  clock: Clock,
  operation: Promise<T>,
  timeoutMs: number,
  operationName: string
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => {
      reject(new TimeoutError(`${operationName} exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
