import { getRandomValues } from 'node:crypto';
import sodium from 'sodium-native';
import type { RandomSource } from '../encoding/bytes.ts';
import { KEY_BYTES, SIGNATURE_BYTES } from '../encoding/codec.ts';
import type { CryptoPrimitives } from './primitives.ts';

/** sodium-native takes any typed array, but its declarations name only Buffer. */
function castToBuffers<Arrays extends Uint8Array[]>(
  ...arrays: Arrays
): { [Index in keyof Arrays]: Buffer } {
  return arrays as { [Index in keyof Arrays]: Buffer };
}

/**
 * libsodium primitives for the server and the controller. Its Ed25519 is faster
 * than `node:crypto`'s, and it refuses small-order and non-canonical keys.
 */
export const nodePrimitives: CryptoPrimitives = {
  createSigner(seed) {
    const publicKey = new Uint8Array(KEY_BYTES);
    const secretKey = new Uint8Array(sodium.crypto_sign_SECRETKEYBYTES);
    sodium.crypto_sign_seed_keypair(
      ...castToBuffers(publicKey, secretKey, seed)
    );
    return {
      publicKey,
      signMessage(message) {
        const signature = new Uint8Array(SIGNATURE_BYTES);
        sodium.crypto_sign_detached(
          ...castToBuffers(signature, message, secretKey)
        );
        return signature;
      },
    };
  },
  createVerifier: (publicKey) => ({
    verifySignature: (message, signature) =>
      publicKey.length === KEY_BYTES &&
      signature.length === SIGNATURE_BYTES &&
      sodium.crypto_sign_verify_detached(
        ...castToBuffers(signature, message, publicKey)
      ),
  }),
  createKeyAgreement(secretKey) {
    const publicKey = new Uint8Array(KEY_BYTES);
    sodium.crypto_scalarmult_base(...castToBuffers(publicKey, secretKey));
    return {
      publicKey,
      deriveSharedSecret(peerPublicKey) {
        const sharedSecret = new Uint8Array(KEY_BYTES);
        sodium.crypto_scalarmult(
          ...castToBuffers(sharedSecret, secretKey, peerPublicKey)
        );
        return sharedSecret;
      },
    };
  },
};

export const getNodeRandomBytes: RandomSource = (byteCount) =>
  getRandomValues(new Uint8Array(byteCount));
