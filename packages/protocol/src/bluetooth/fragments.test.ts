import { expect, test } from '@jest/globals';
import {
  createReassembler,
  MAX_MESSAGE_BYTES,
  splitMessage,
} from '../index.ts';

function createMessage(byteCount) {
  return Uint8Array.from({ length: byteCount }, (_, index) => index % 251);
}

function reassembleFragments(fragments) {
  const reassembler = createReassembler();
  return fragments.map((fragment) => reassembler.addFragment(fragment)).at(-1);
}

test('a message is reassembled at every MTU from 23 to 517', () => {
  for (let mtu = 23; mtu <= 517; mtu++) {
    for (const byteCount of [1, mtu - 4, mtu - 3, 1400]) {
      const message = createMessage(byteCount);
      const fragments = splitMessage(message, mtu);
      const longestFragmentBytes = Math.max(
        ...fragments.map(({ length }) => length)
      );
      expect(longestFragmentBytes).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
      expect(
        Buffer.compare(reassembleFragments(fragments).message, message)
      ).toBe(0);
    }
  }
});

const [first, second, last] = splitMessage(createMessage(50), 23);

test.each([
  ['a missing fragment', [first, last], 'out_of_order'],
  ['a repeated fragment', [first, second, second], 'out_of_order'],
  ['a missing first fragment', [second, last], 'out_of_order'],
  ['index 0 without the first flag', [Uint8Array.of(0x40, 1)], 'out_of_order'],
  ['an empty fragment', [first, new Uint8Array()], 'empty'],
  ['a header without data', [first, Uint8Array.of(1)], 'empty'],
])('refuses %s', (_name, fragments, reason) => {
  expect(reassembleFragments(fragments)).toEqual({ status: 'invalid', reason });
});

test('a first fragment replaces a partial message', () => {
  expect(
    reassembleFragments([first, second, first, second, last]).message
  ).toEqual(createMessage(50));
});

test('accepts MAX_MESSAGE_BYTES and refuses one byte more', () => {
  const fragments = splitMessage(createMessage(MAX_MESSAGE_BYTES), 23);
  expect(reassembleFragments(fragments).status).toBe('complete');
  const oversizedFragments = fragments.with(
    -1,
    Uint8Array.of(...fragments.at(-1), 0)
  );
  expect(reassembleFragments(oversizedFragments)).toEqual({
    status: 'invalid',
    reason: 'too_large',
  });
  expect(() => splitMessage(createMessage(MAX_MESSAGE_BYTES + 1), 23)).toThrow(
    'received 32769'
  );
});
