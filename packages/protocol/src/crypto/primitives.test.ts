import { describe, expect, test } from '@jest/globals';
import { ed25519, ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import {
  createHpkeContext,
  decapsulateSecret,
  encapsulateSecret,
} from './hpke.ts';
import { noblePrimitives } from './noble-primitives.ts';
import { nodePrimitives } from './node-primitives.ts';
import { isAcceptablePublicKey } from './public-key.ts';

// RFC 8032, section 7.1, tests 1 and 2.
const ED25519_VECTORS = [
  {
    seed: '9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60',
    publicKey:
      'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a',
    message: '',
    signature:
      'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e065224901555fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
  },
  {
    seed: '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
    publicKey:
      '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
    message: '72',
    signature:
      '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
  },
];

// RFC 9180, appendix A.2.1.
const HPKE_VECTOR = {
  info: hexToBytes('4f6465206f6e2061204772656369616e2055726e'),
  ephemeralKey: hexToBytes(
    'f4ec9b33b792c372c1d2c2063507b684ef925b8c75a42dbcbf57d63ccd381600'
  ),
  recipientKey: hexToBytes(
    '8057991eef8f1f1af18f4a9491d16a1ce333f695d4db8e38da75975c4478e0fb'
  ),
  encapsulatedKey: hexToBytes(
    '1afa08d3dec047a643885163f1180476fa7ddb54c6a8029ea33f95796bf2ac4a'
  ),
  sharedSecret: hexToBytes(
    '0bbe78490412b4bbea4812666f7916932b828bba79942424abb65244930d69a7'
  ),
  plaintext: hexToBytes(
    '4265617574792069732074727574682c20747275746820626561757479'
  ),
  aad: hexToBytes('436f756e742d30'),
  ciphertext: hexToBytes(
    '1c5250d8034ec2b784ba2cfd69dbdb8af406cfe3ff938e131f0def8c8b60b4db21993c62ce81883d2dd1b51a28'
  ),
  exporterContext: hexToBytes('00'),
  exportedValue: hexToBytes(
    '8c1df14732580e5501b00f82b10a1647b40713191b7c1240ac80e2b68808ba69'
  ),
};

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
        const phoneKey = noblePrimitives.createKeyAgreement(firstKey);
        const controllerKey = nodePrimitives.createKeyAgreement(secondKey);
        expect(phoneKey.deriveSharedSecret(controllerKey.publicKey)).toEqual(
          controllerKey.deriveSharedSecret(phoneKey.publicKey)
        );
      }
    ),
    { seed: 8032, numRuns: 25 }
  );
});
