import type { RandomSource } from '@gatepost/protocol';
import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/** A reproducible source of randomness for tests and benchmarks. */
export interface SeededRandom {
  getBytes: RandomSource;
  /** In [0, 1). */
  getFraction: () => number;
  /** In [minimum, maximum]. */
  getInteger: (minimum: number, maximum: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <T>(items: readonly T[]) => T;
}

export function createSeededRandom(seed: number | string): SeededRandom {
  const generator = rngChacha8(sha256(utf8ToBytes(String(seed))));
  const getBytes: RandomSource = (byteCount) =>
    generator.randomBytes(byteCount);
  const getFraction = (): number =>
    new DataView(getBytes(4).buffer).getUint32(0) / 2 ** 32;
  const getInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));

  return {
    getBytes,
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
