import { describe, expect, test } from '@jest/globals';
import { ed25519, ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import rfcVectors from '../../test/rfc-vectors.json' with { type: 'json' };
import {
  createHpkeContext,
  decapsulateSecret,
  encapsulateSecret,
} from './hpke.ts';
import { noblePrimitives } from './noble-primitives.ts';
import { nodePrimitives } from './node-primitives.ts';
import { isAcceptablePublicKey } from './public-key.ts';

const ED25519_VECTORS = rfcVectors.ed25519;
const HPKE_VECTOR = Object.fromEntries(
  Object.entries(rfcVectors.hpke).map(([name, hex]) => [name, hexToBytes(hex)])
);

const GROUP_ORDER = 2n ** 252n + 27742317777372353535851937790883648493n;
const UNACCEPTABLE_KEYS = [
  ...ED25519_TORSION_SUBGROUP.map(hexToBytes),
  numberToBytesLE(2n ** 255n - 18n, 32),
  new Uint8Array(31).fill(7),
];

describe.each([
  ['noblePrimitives', noblePrimitives],
  ['nodePrimitives', nodePrimitives],
])('%s', (_name, primitives) => {
  test.each(ED25519_VECTORS)(
    'matches the RFC 8032 vector for message "$message"',
    (vector) => {
      const signer = primitives.createSigner(hexToBytes(vector.seed));
      const message = hexToBytes(vector.message);
      const signature = signer.signMessage(message);
      expect(bytesToHex(signer.publicKey)).toBe(vector.publicKey);
      expect(bytesToHex(signature)).toBe(vector.signature);
      expect(
        primitives
          .createVerifier(signer.publicKey)
          .verifySignature(message, signature)
      ).toBe(true);
    }
  );

  test('matches the RFC 9180 vector', () => {
    const { encapsulatedKey, sharedSecret, info, plaintext, aad, ciphertext } =
      HPKE_VECTOR;
    const recipientKey = primitives.createKeyAgreement(
      HPKE_VECTOR.recipientKey
    );
    const ephemeralKey = primitives.createKeyAgreement(
      HPKE_VECTOR.ephemeralKey
    );
    expect(encapsulateSecret(ephemeralKey, recipientKey.publicKey)).toEqual({
      encapsulatedKey,
      sharedSecret,
    });
    expect(decapsulateSecret(recipientKey, encapsulatedKey)).toEqual(
      sharedSecret
    );

    const context = createHpkeContext(sharedSecret, info);
    expect(context.encryptMessage(plaintext, aad)).toEqual(ciphertext);
    expect(context.decryptMessage(ciphertext, aad)).toEqual(plaintext);
    expect(context.exportSecret(HPKE_VECTOR.exporterContext, 32)).toEqual(
      HPKE_VECTOR.exportedValue
    );
  });

  // For a key of order n, R = the base point and S = 1 fit one message in n.
  test('refuses the constant signature of an unacceptable public key', () => {
    const signature = concatBytes(
      ed25519.Point.BASE.toBytes(),
      numberToBytesLE(1n, 32)
    );
    const messages = Array.from({ length: 64 }, (_item, index) =>
      Uint8Array.of(index)
    );
    const acceptedKeys = UNACCEPTABLE_KEYS.filter((key) =>
      messages.some((message) =>
        primitives.createVerifier(key).verifySignature(message, signature)
      )
    );
    expect(acceptedKeys).toEqual([]);
  });

  test('refuses a non-canonical, truncated or extended signature', () => {
    const signer = primitives.createSigner(new Uint8Array(32));
    const message = Uint8Array.of(1);
    const signature = signer.signMessage(message);
    const scalar = bytesToNumberLE(signature.subarray(32)) + GROUP_ORDER;
    const results = [
      concatBytes(signature.subarray(0, 32), numberToBytesLE(scalar, 32)),
      signature.subarray(1),
      concatBytes(signature, Uint8Array.of(0)),
      new Uint8Array(),
    ].map((candidate) =>
      primitives
        .createVerifier(signer.publicKey)
        .verifySignature(message, candidate)
    );
    expect(results).toEqual([false, false, false, false]);
  });

  test('refuses key agreement with a small-order public key', () => {
    const key = primitives.createKeyAgreement(HPKE_VECTOR.recipientKey);
    expect(() => key.deriveSharedSecret(new Uint8Array(32))).toThrow();
  });
});

test('isAcceptablePublicKey refuses small-order, non-canonical and short keys', () => {
  expect(UNACCEPTABLE_KEYS.filter(isAcceptablePublicKey)).toEqual([]);
});

test("the phone's and the server's primitives interoperate", async () => {
  const secretKey = fc.uint8Array({ minLength: 32, maxLength: 32 });
  await fc.assert(
    fc.property(
      secretKey,
      secretKey,
      fc.uint8Array(),
      (firstKey, secondKey, message) => {
        for (const [sender, receiver] of [
          [noblePrimitives, nodePrimitives],
          [nodePrimitives, noblePrimitives],
        ]) {
          const signer = sender.createSigner(firstKey);
          const verifier = receiver.createVerifier(signer.publicKey);
          expect(
            verifier.verifySignature(message, signer.signMessage(message))
          ).toBe(true);
        }
        expect(
          noblePrimitives.createSigner(firstKey).signMessage(message)
        ).toEqual(nodePrimitives.createSigner(firstKey).signMessage(message));
        const phoneKey = noblePrimitives.createKeyAgreement(firstKey);
        const controllerKey = nodePrimitives.createKeyAgreement(secondKey);
        expect(phoneKey.deriveSharedSecret(controllerKey.publicKey)).toEqual(
          controllerKey.deriveSharedSecret(phoneKey.publicKey)
        );
      }
    ),
    { seed: 8032, numRuns: 100 }
  );
});
