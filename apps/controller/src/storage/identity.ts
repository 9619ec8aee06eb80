import {
  decodeBase64Url,
  encodeBase64Url,
  KEY_BYTES,
  type KeyAgreement,
  type Signer,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openRecordFile } from './record-file.ts';

/** What an operator registers with the server. */
export interface ControllerRegistration {
  id: string;
  /** Ed25519. */
  publicKey: Uint8Array;
  /** X25519. */
  encryptionPublicKey: Uint8Array;
}

export interface Identity {
  signer: Signer;
  keyAgreement: KeyAgreement;
  registration: ControllerRegistration;
}

interface StoredKeys {
  signingSeed: string;
  encryptionSecretKey: string;
}

/** Creates the keys at the first start. A reset keeps them. */
export function loadIdentity({
  controllerId,
  storage,
  primitives,
  getRandomBytes,
}: Pick<
  ControllerAdapters,
  'controllerId' | 'storage' | 'primitives' | 'getRandomBytes'
>): Identity {
  const file = openRecordFile<StoredKeys>(storage, 'identity');
  let keys = file.readRecords()?.[0];
  if (keys === undefined) {
    keys = {
      signingSeed: encodeBase64Url(getRandomBytes(KEY_BYTES)),
      encryptionSecretKey: encodeBase64Url(getRandomBytes(KEY_BYTES)),
    };
    file.replaceRecords([keys]);
  }
  const signer = primitives.createSigner(decodeBase64Url(keys.signingSeed));
  const keyAgreement = primitives.createKeyAgreement(
    decodeBase64Url(keys.encryptionSecretKey)
  );
  return {
    signer,
    keyAgreement,
    registration: {
      id: controllerId,
      publicKey: signer.publicKey,
      encryptionPublicKey: keyAgreement.publicKey,
    },
  };
}
