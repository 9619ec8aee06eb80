import { SECOND_MS, type RandomSource } from '@gatepost/protocol';

const INITIAL_DELAY_MS = SECOND_MS;

/**
 * Doubles with each of `failureCount` (1 or more) up to `maxDelayMs`. Jitter of
 * up to half the delay keeps phones from retrying together after an outage.
 */
export function computeBackoffMs(
  failureCount: number,
  maxDelayMs: number,
  getRandomBytes: RandomSource
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs
  );
  const [randomByte = 0] = getRandomBytes(1);
  return Math.round(delayMs * (1 - randomByte / 512));
}
