import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { Cipher } from '@noble/ciphers/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  AEAD_KEY_BYTES,
  AEAD_NONCE_BYTES,
  createHpkeContext,
  decapsulateSecret,
  encapsulateSecret,
  type HpkeContext,
} from '../crypto/hpke.ts';
import type { KeyAgreement } from '../crypto/primitives.ts';
import {
  defineStruct,
  defineVersioned,
  KEY,
  REMAINING_BYTES,
} from '../encoding/codec.ts';
import { decodeIfSupported } from '../encoding/extensions.ts';
import {
  BLUETOOTH_REQUEST,
  type BluetoothRequest,
  type ChallengeBinding,
} from './request.ts';
import { BLUETOOTH_RESPONSE, type BluetoothResponse } from './responses.ts';

/** The phone's side of one exchange, with key agreement already done. */
export interface PreparedEnvelope {
  /** @throws On a second call: a repeated nonce would repeat the AEAD key. */
  encryptRequest(
    challenge: ChallengeBinding,
    request: BluetoothRequest
  ): EncryptedRequest;
}

export interface EncryptedRequest {
  message: Uint8Array;
  /** Returns null unless the real controller answered this very request. */
  decryptResponse(message: Uint8Array): BluetoothResponse | null;
}

/** The controller's side of one exchange. */
export interface DecryptedRequest {
  /** `unsupported`: the command or one of its critical extensions is unknown. */
  request: BluetoothRequest | 'unsupported';
  /** @throws On a second call. */
  encryptResponse: (response: BluetoothResponse) => Uint8Array;
}

/** The response to a request that cannot be decrypted. It proves nothing. */
export const UNDECRYPTABLE_RESPONSE = Uint8Array.of(0);

const REQUEST_LABEL = utf8ToBytes('gatepost v1 request');
const RESPONSE_LABEL = utf8ToBytes('gatepost v1 response');

const ENVELOPE = defineVersioned(
  defineStruct<{ encapsulatedKey: Uint8Array; ciphertext: Uint8Array }>({
    encapsulatedKey: KEY,
    ciphertext: REMAINING_BYTES,
  })
);

function createExchangeContext(
  sharedSecret: Uint8Array,
  { nonce, controllerId }: ChallengeBinding
): HpkeContext {
  const info = concatBytes(REQUEST_LABEL, nonce, utf8ToBytes(controllerId));
  return createHpkeContext(sharedSecret, info);
}

/** The key encrypts one message, so the AEAD nonce is zero. */
function createResponseCipher(context: HpkeContext): Cipher {
  const key = context.exportSecret(RESPONSE_LABEL, AEAD_KEY_BYTES);
  return chacha20poly1305(key, new Uint8Array(AEAD_NONCE_BYTES));
}

/**
 * Runs the key agreement, the slowest step on a phone. It needs no challenge,
 * so it can overlap with connection set-up. `ephemeralKey` must be new.
 */
export function prepareEnvelope(
  ephemeralKey: KeyAgreement,
  controllerEncryptionKey: Uint8Array
): PreparedEnvelope {
  const { encapsulatedKey, sharedSecret } = encapsulateSecret(
    ephemeralKey,
    controllerEncryptionKey
  );
  let isUsed = false;

  return {
    encryptRequest(challenge, request) {
      if (isUsed)
        throw new Error('encryptRequest was called twice on one envelope');
      isUsed = true;
      const context = createExchangeContext(sharedSecret, challenge);
      const ciphertext = context.encryptMessage(
        BLUETOOTH_REQUEST.encode(request)
      );
      return {
        message: ENVELOPE.encode({ encapsulatedKey, ciphertext }),
        decryptResponse(message) {
          try {
            const plaintext = createResponseCipher(context).decrypt(message);
            return BLUETOOTH_RESPONSE.decode(plaintext);
          } catch {
            return null;
          }
        },
      };
    },
  };
}

/**
 * Returns null for a malformed message, or one made for another nonce or
 * controller. The caller must discard the nonce whatever the result.
 */
export function decryptRequest(
  controllerKey: KeyAgreement,
  challenge: ChallengeBinding,
  message: Uint8Array
): DecryptedRequest | null {
  try {
    const { encapsulatedKey, ciphertext } = ENVELOPE.decode(message);
    const sharedSecret = decapsulateSecret(controllerKey, encapsulatedKey);
    const context = createExchangeContext(sharedSecret, challenge);
    let responseCipher: Cipher | undefined;
    return {
      request: decodeIfSupported(
        BLUETOOTH_REQUEST,
        context.decryptMessage(ciphertext)
      ),
      encryptResponse(response) {
        // The cipher object refuses a second encryption.
        responseCipher ??= createResponseCipher(context);
        return responseCipher.encrypt(BLUETOOTH_RESPONSE.encode(response));
      },
    };
  } catch {
    return null;
  }
}
