import { createHmac } from 'node:crypto';
import {
  decodeBase64Url,
  encodeBase64Url,
  KEY_BYTES,
  type KeyAgreement,
  type Signer,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openMirroredFile } from './mirrored-file.ts';
import type { StorageMonitor } from './storage-monitor.ts';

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
  /** Determines the setup code of a board without a display. */
  setupCodeSeed: Uint8Array;
}

interface StoredKeys {
  signingSeed: string;
  encryptionSecretKey: string;
}

type IdentityAdapters = Pick<
  ControllerAdapters,
  'controllerId' | 'storage' | 'primitives'
>;

export const IDENTITY_FILE_NAME = 'identity';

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
    setupCodeSeed: createHmac('sha256', keys.signingSeed)
      .update('gatepost v1 setup code')
      .digest(),
    registration: {
      id: controllerId,
      publicKey: signer.publicKey,
      encryptionPublicKey: keyAgreement.publicKey,
    },
  };
}

/** Writes nothing. Returns null before the first start. */
export function readIdentity(adapters: IdentityAdapters): Identity | null {
  const file = openMirroredFile<StoredKeys>(
    adapters.storage,
    IDENTITY_FILE_NAME
  );
  return file.initialRecord && importKeys(adapters, file.initialRecord);
}

/** Creates the keys if neither file holds them. A reset keeps them. */
export function openIdentity(
  adapters: IdentityAdapters & Pick<ControllerAdapters, 'getRandomBytes'>,
  monitor: StorageMonitor
): { identity: Identity; isFirstStart: boolean } {
  const { storage, getRandomBytes } = adapters;
  const file = openMirroredFile<StoredKeys>(storage, IDENTITY_FILE_NAME);
  const keys = file.initialRecord ?? {
    signingSeed: encodeBase64Url(getRandomBytes(KEY_BYTES)),
    encryptionSecretKey: encodeBase64Url(getRandomBytes(KEY_BYTES)),
  };
  if (file.wasDamaged) monitor.reportDamage(IDENTITY_FILE_NAME);
  monitor.attemptWrite(IDENTITY_FILE_NAME, () => file.writeRecord(keys));
  return {
    identity: importKeys(adapters, keys),
    isFirstStart: file.initialRecord === null && !file.wasDamaged,
  };
}
