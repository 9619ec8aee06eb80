import { concatBytes } from '@noble/hashes/utils.js';
import { MAX_MESSAGE_BYTES } from '../limits.ts';
import { getMaxValueBytes } from './gatt.ts';

export type ReassemblyResult =
  | { status: 'incomplete' }
  | { status: 'complete'; message: Uint8Array }
  | { status: 'invalid'; reason: 'empty' | 'out_of_order' | 'too_large' };

export interface Reassembler {
  /** A first fragment, or an invalid one, discards the partial message. */
  addFragment(fragment: Uint8Array): ReassemblyResult;
}

const FIRST_FLAG = 0x80;
const LAST_FLAG = 0x40;
const INDEX_MASK = 0x3f;

/** Each fragment is one header byte and at least one byte of the message. */
export function splitMessage(message: Uint8Array, mtu: number): Uint8Array[] {
  if (message.length === 0 || message.length > MAX_MESSAGE_BYTES) {
    throw new RangeError(
      `message must be 1 to ${MAX_MESSAGE_BYTES} bytes, received ${message.length}`
    );
  }
  const chunkBytes = getMaxValueBytes(mtu) - 1;
  const fragmentCount = Math.ceil(message.length / chunkBytes);

  return Array.from({ length: fragmentCount }, (_, index) => {
    const header =
      (index === 0 ? FIRST_FLAG : 0) |
      (index === fragmentCount - 1 ? LAST_FLAG : 0) |
      (index & INDEX_MASK);
    const offset = index * chunkBytes;
    const chunk = message.subarray(offset, offset + chunkBytes);
    return concatBytes(Uint8Array.of(header), chunk);
  });
}

export function createReassembler(): Reassembler {
  let chunks: Uint8Array[] = [];
  let byteCount = 0;

  function discardChunks(): void {
    chunks = [];
    byteCount = 0;
  }

  function appendFragment(fragment: Uint8Array): ReassemblyResult {
    const header = fragment[0];
    if (header === undefined || fragment.length === 1) {
      return { status: 'invalid', reason: 'empty' };
    }
    const isFirst = (header & FIRST_FLAG) !== 0;
    if (isFirst) discardChunks();
    const isExpectedIndex =
      (header & INDEX_MASK) === (chunks.length & INDEX_MASK);
    if (!isExpectedIndex || (!isFirst && chunks.length === 0)) {
      return { status: 'invalid', reason: 'out_of_order' };
    }
    byteCount += fragment.length - 1;
    if (byteCount > MAX_MESSAGE_BYTES) {
      return { status: 'invalid', reason: 'too_large' };
    }
    chunks.push(new Uint8Array(fragment.subarray(1)));
    return (header & LAST_FLAG) === 0
      ? { status: 'incomplete' }
      : { status: 'complete', message: concatBytes(...chunks) };
  }

  return {
    addFragment(fragment) {
      const result = appendFragment(fragment);
      if (result.status !== 'incomplete') discardChunks();
      return result;
    },
  };
}
