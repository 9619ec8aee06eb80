import { expect, test } from '@jest/globals';
import {
  nodePrimitives,
  verifySignatureInThreadPool,
} from './node-primitives.ts';

const message = Uint8Array.of(1, 2, 3);
const { publicKey, signMessage } = nodePrimitives.createSigner(
  new Uint8Array(32).fill(7)
);
const signature = signMessage(message);
// With the identity point as the key, R = identity and S = 0 fit any message.
const identityPoint = new Uint8Array(32).fill(1, 0, 1);
const constantSignature = new Uint8Array(64).fill(1, 0, 1);

test.each([
  ['a valid signature', true, publicKey, message, signature],
  ['another message', false, publicKey, message.subarray(1), signature],
  ['a truncated signature', false, publicKey, message, signature.subarray(1)],
  ['a truncated key', false, publicKey.subarray(1), message, signature],
  ['a small-order key', false, identityPoint, message, constantSignature],
])(
  'verifySignatureInThreadPool of %s is %s',
  async (_name, expectedResult, ...inputs) => {
    expect(await verifySignatureInThreadPool(...inputs)).toBe(expectedResult);
  }
);
