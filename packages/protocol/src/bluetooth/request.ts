import type {
  CryptoPrimitives,
  Signer,
  Verifier,
} from '../crypto/primitives.ts';
import { GRANT_FORMAT, type Grant } from '../documents/grant.ts';
import {
  defineDocument,
  encodePayload,
  verifyDocument,
} from '../documents/signed-document.ts';
import {
  BYTES,
  defineNullable,
  defineStruct,
  NONCE,
  SIGNATURE,
  TEXT,
} from '../encoding/codec.ts';
import type { Challenge } from './challenge.ts';
import { BLUETOOTH_COMMAND, type BluetoothCommand } from './commands.ts';

/** The challenge fields to which a request is bound. */
export type ChallengeBinding = Pick<Challenge, 'controllerId' | 'nonce'>;

export interface RequestAuthentication {
  /** The signed grant. */
  grant: Uint8Array;
  /** The device's signature over the controller id, the nonce and the command. */
  signature: Uint8Array;
}

export interface BluetoothRequest {
  command: BluetoothCommand;
  /** Needed only for `open` and the owner's commands. */
  authentication: RequestAuthentication | null;
}

export type AuthenticationResult =
  | { isAuthenticated: true; grant: Grant }
  | {
      isAuthenticated: false;
      reason: 'invalid_grant' | 'wrong_gate' | 'invalid_signature';
    };

export const BLUETOOTH_REQUEST = defineStruct<BluetoothRequest>({
  command: BLUETOOTH_COMMAND,
  authentication: defineNullable(
    defineStruct<RequestAuthentication>({ grant: BYTES, signature: SIGNATURE })
  ),
});

const SIGNED_REQUEST_FORMAT = defineDocument<
  ChallengeBinding & { command: BluetoothCommand }
>('bluetooth_request', {
  controllerId: TEXT,
  nonce: NONCE,
  command: BLUETOOTH_COMMAND,
});

export function signBluetoothRequest(options: {
  challenge: ChallengeBinding;
  command: BluetoothCommand;
  grant: Uint8Array;
  deviceSigner: Signer;
}): BluetoothRequest {
  const { challenge, command, grant, deviceSigner } = options;
  const payload = encodePayload(SIGNED_REQUEST_FORMAT, {
    ...challenge,
    command,
  });
  const signature = deviceSigner.signMessage(payload);
  return { command, authentication: { grant, signature } };
}

/** Establishes who sent the request. Access and role checks come afterwards. */
export function authenticateBluetoothRequest(options: {
  request: BluetoothRequest;
  challenge: ChallengeBinding;
  gateId: string;
  serverVerifier: Verifier;
  primitives: CryptoPrimitives;
}): AuthenticationResult {
  const { request, challenge, gateId, serverVerifier, primitives } = options;
  const { command, authentication } = request;
  const grant =
    authentication &&
    verifyDocument(GRANT_FORMAT, authentication.grant, serverVerifier);
  if (!grant) return { isAuthenticated: false, reason: 'invalid_grant' };
  if (
    grant.controllerId !== challenge.controllerId ||
    grant.gateId !== gateId
  ) {
    return { isAuthenticated: false, reason: 'wrong_gate' };
  }
  const payload = encodePayload(SIGNED_REQUEST_FORMAT, {
    ...challenge,
    command,
  });
  const deviceVerifier = primitives.createVerifier(grant.devicePublicKey);
  return deviceVerifier.verifySignature(payload, authentication.signature)
    ? { isAuthenticated: true, grant }
    : { isAuthenticated: false, reason: 'invalid_signature' };
}
