import {
  decodeBase64Url,
  encodeBase64Url,
  KEY_BYTES,
  type KeyAgreement,
  type RandomSource,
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

type IdentityAdapters = Pick<
  ControllerAdapters,
  'controllerId' | 'storage' | 'primitives'
>;

const FILE_NAME = 'identity';

function importKeys(
  { controllerId, primitives }: IdentityAdapters,
  keys: StoredKeys
): Identity {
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

/** Returns null before the first start. */
export function readIdentity(adapters: IdentityAdapters): Identity | null {
  const file = openRecordFile<StoredKeys>(adapters.storage, FILE_NAME);
  const keys = file.readRecords()?.[0];
  return keys ? importKeys(adapters, keys) : null;
}

/** Creates the controller's permanent keys. A reset keeps them. */
export function createIdentity(
  adapters: IdentityAdapters,
  getRandomBytes: RandomSource
): Identity {
  const keys: StoredKeys = {
    signingSeed: encodeBase64Url(getRandomBytes(KEY_BYTES)),
    encryptionSecretKey: encodeBase64Url(getRandomBytes(KEY_BYTES)),
  };
  openRecordFile(adapters.storage, FILE_NAME).replaceRecords([keys]);
  return importKeys(adapters, keys);
}
