// noble's default calls build a table of base point multiples at their first
// use, which on Hermes takes far longer than a first open's few multiplications.
import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { abytes, concatBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, SIGNATURE_BYTES } from '../encoding/codec.ts';
import type { CryptoPrimitives, Signer } from './primitives.ts';
import { isAcceptablePublicKey } from './public-key.ts';

// Enables the synchronous API; Hermes has no WebCrypto for the asynchronous one.
ed25519.hashes.sha512 = sha512;

const GROUP_ORDER = ed25519.Point.CURVE().n;
const NEGATED_BASE_POINT = ed25519.Point.BASE.negate();
const CLAMP_MASK = (1n << 254n) - 8n;
const CLAMP_BIT = 1n << 254n;

/** For any point but the base point, `multiply` is a fixed-length ladder. */
function multiplyBasePoint(scalar: bigint): Uint8Array {
  return NEGATED_BASE_POINT.multiply(scalar).negate().toBytes();
}

function hashToScalar(...parts: Uint8Array[]): bigint {
  return bytesToNumberLE(sha512(concatBytes(...parts))) % GROUP_ORDER;
}

/** RFC 8032, sections 5.1.5 and 5.1.6. The output equals `ed25519.sign`'s. */
function createSigner(seed: Uint8Array): Signer {
  const digest = sha512(abytes(seed, KEY_BYTES, 'seed'));
  const unclampedScalar = bytesToNumberLE(digest.subarray(0, KEY_BYTES));
  const scalar = ((unclampedScalar & CLAMP_MASK) | CLAMP_BIT) % GROUP_ORDER;
  const noncePrefix = digest.subarray(KEY_BYTES);
  const publicKey = multiplyBasePoint(scalar);
  return {
    publicKey,
    signMessage(message) {
      const nonce = hashToScalar(noncePrefix, message);
      const commitment = multiplyBasePoint(nonce);
      const challenge = hashToScalar(commitment, publicKey, message);
      const response = (nonce + challenge * scalar) % GROUP_ORDER;
      return concatBytes(commitment, numberToBytesLE(response, KEY_BYTES));
    },
  };
}

/** Pure JavaScript primitives for the phone. */
export const noblePrimitives: CryptoPrimitives = {
  createSigner,
  createVerifier: (publicKey) => ({
    verifySignature: (message, signature) =>
      isAcceptablePublicKey(publicKey) &&
      signature.length === SIGNATURE_BYTES &&
      ed25519.verify(signature, message, publicKey, { zip215: false }),
  }),
  createKeyAgreement: (secretKey) => ({
    publicKey: x25519.scalarMult(secretKey, x25519.GuBytes),
    deriveSharedSecret: (peerPublicKey) =>
      x25519.getSharedSecret(secretKey, peerPublicKey),
  }),
};
