import { setTimeout as waitForDelay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 45_000;

/** Polls `checkCondition`, and resolves with its first truthy result. */
export async function waitUntil<T>(
  checkCondition: () => T | Promise<T>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<NonNullable<T>> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const result = await checkCondition();
    if (result) return result;
    if (performance.now() > deadlineMs) {
      throw new Error(
        `condition was not met within ${timeoutMs} ms: ${String(checkCondition)}`
      );
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
}
