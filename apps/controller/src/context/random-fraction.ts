import type { RandomSource } from '@gatepost/protocol';

const FRACTION_BYTES = 6;

/** Returns a number in [0, 1) with 48 random bits. */
export function getRandomFraction(getRandomBytes: RandomSource): number {
  const bytes = Buffer.from(getRandomBytes(FRACTION_BYTES));
  return bytes.readUIntBE(0, FRACTION_BYTES) / 256 ** FRACTION_BYTES;
}
