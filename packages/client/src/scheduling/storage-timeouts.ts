import { SECOND_MS, type Clock } from '@gatepost/protocol';

/** A SQLite or keychain call that takes longer has hung, and is rejected. */
export const STORAGE_TIMEOUT_MS = 8 * SECOND_MS;

/** The longest that an open or a sign-out waits for storage. */
const MAX_STORAGE_WAIT_MS = SECOND_MS;

/** Resolves with undefined if `operation`, which continues, is too slow. */
export function waitForStorage<Result>(
  clock: Clock,
  operation: Promise<Result>
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => resolve(undefined),
      MAX_STORAGE_WAIT_MS
    );
    operation.finally(cancelTimer).then(resolve, reject);
  });
}
