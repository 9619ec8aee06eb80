// HPKE base mode (RFC 9180) with DHKEM(X25519, HKDF-SHA256), HKDF-SHA256 and
// ChaCha20-Poly1305. Encapsulation is a separate step, so the phone can run it
// before it knows `info`, which contains the controller's nonce.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { expand, extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { KeyAgreement } from './primitives.ts';

export interface Encapsulation {
  encapsulatedKey: Uint8Array;
  sharedSecret: Uint8Array;
}

/** A context for exactly one message, with sequence number 0. */
export interface HpkeContext {
  encryptMessage(plaintext: Uint8Array, aad?: Uint8Array): Uint8Array;
  /** @throws If authentication fails. */
  decryptMessage(ciphertext: Uint8Array, aad?: Uint8Array): Uint8Array;
  exportSecret(exporterContext: Uint8Array, byteCount: number): Uint8Array;
}

export const AEAD_KEY_BYTES = 32;
export const AEAD_NONCE_BYTES = 12;

const EMPTY = new Uint8Array();
const KEM_PREFIX = utf8ToBytes('HPKE-v1KEM\x00\x20');
const SUITE_PREFIX = utf8ToBytes('HPKE-v1HPKE\x00\x20\x00\x01\x00\x03');
const BASE_MODE = Uint8Array.of(0);
const PSK_ID_HASH = extractLabeled(SUITE_PREFIX, EMPTY, 'psk_id_hash', EMPTY);

function extractLabeled(
  prefix: Uint8Array,
  salt: Uint8Array,
  label: string,
  keyMaterial: Uint8Array
): Uint8Array {
  const input = concatBytes(prefix, utf8ToBytes(label), keyMaterial);
  return extract(sha256, input, salt);
}

function expandLabeled(
  prefix: Uint8Array,
  key: Uint8Array,
  label: string,
  info: Uint8Array,
  byteCount: number
): Uint8Array {
  const length = Uint8Array.of(byteCount >> 8, byteCount & 0xff);
  const input = concatBytes(length, prefix, utf8ToBytes(label), info);
  return expand(sha256, key, input, byteCount);
}

function deriveKemSecret(
  agreedSecret: Uint8Array,
  encapsulatedKey: Uint8Array,
  recipientPublicKey: Uint8Array
): Uint8Array {
  return expandLabeled(
    KEM_PREFIX,
    extractLabeled(KEM_PREFIX, EMPTY, 'eae_prk', agreedSecret),
    'shared_secret',
    concatBytes(encapsulatedKey, recipientPublicKey),
    sha256.outputLen
  );
}

export function encapsulateSecret(
  ephemeralKey: KeyAgreement,
  recipientPublicKey: Uint8Array
): Encapsulation {
  return {
    encapsulatedKey: ephemeralKey.publicKey,
    sharedSecret: deriveKemSecret(
      ephemeralKey.deriveSharedSecret(recipientPublicKey),
      ephemeralKey.publicKey,
      recipientPublicKey
    ),
  };
}

export function decapsulateSecret(
  recipientKey: KeyAgreement,
  encapsulatedKey: Uint8Array
): Uint8Array {
  return deriveKemSecret(
    recipientKey.deriveSharedSecret(encapsulatedKey),
    encapsulatedKey,
    recipientKey.publicKey
  );
}

export function createHpkeContext(
  sharedSecret: Uint8Array,
  info: Uint8Array
): HpkeContext {
  const infoHash = extractLabeled(SUITE_PREFIX, EMPTY, 'info_hash', info);
  const scheduleContext = concatBytes(BASE_MODE, PSK_ID_HASH, infoHash);
  const secret = extractLabeled(SUITE_PREFIX, sharedSecret, 'secret', EMPTY);
  const deriveKey = (label: string, byteCount: number): Uint8Array =>
    expandLabeled(SUITE_PREFIX, secret, label, scheduleContext, byteCount);
  const key = deriveKey('key', AEAD_KEY_BYTES);
  const nonce = deriveKey('base_nonce', AEAD_NONCE_BYTES);

  return {
    encryptMessage: (plaintext, aad) =>
      chacha20poly1305(key, nonce, aad).encrypt(plaintext),
    decryptMessage: (ciphertext, aad) =>
      chacha20poly1305(key, nonce, aad).decrypt(ciphertext),
    exportSecret: (exporterContext, byteCount) =>
      expandLabeled(
        SUITE_PREFIX,
        deriveKey('exp', sha256.outputLen),
        'sec',
        exporterContext,
        byteCount
      ),
  };
}
