import { x25519 } from '@noble/curves/ed25519.js';
import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { SIGNATURE_BYTES } from '../encoding/codec.ts';
import type { CryptoPrimitives } from './primitives.ts';
import { isAcceptablePublicKey } from './public-key.ts';

// Enables the synchronous API; Hermes has no WebCrypto for the asynchronous one.
ed25519.hashes.sha512 = sha512;

/**
 * Pure JavaScript primitives for the phone. The first `createSigner` and the
 * first `createKeyAgreement` each build a table, so call them before a tap.
 */
export const noblePrimitives: CryptoPrimitives = {
  createSigner: (seed) => ({
    publicKey: ed25519.getPublicKey(seed),
    signMessage: (message) => ed25519.sign(message, seed),
  }),
  createVerifier: (publicKey) => ({
    verifySignature: (message, signature) =>
      isAcceptablePublicKey(publicKey) &&
      signature.length === SIGNATURE_BYTES &&
      ed25519.verify(signature, message, publicKey, { zip215: false }),
  }),
  createKeyAgreement: (secretKey) => ({
    publicKey: x25519.getPublicKey(secretKey),
    deriveSharedSecret: (peerPublicKey) =>
      x25519.getSharedSecret(secretKey, peerPublicKey),
  }),
};
