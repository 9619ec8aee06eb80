import * as packed from 'micro-packed';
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
  REMAINING_BYTES,
  SIGNATURE,
  TEXT,
  type Codec,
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
  /** Null for a command that needs no grant. */
  authentication: RequestAuthentication | null;
  /**
   * Set by the decoder to the command's extensions, because the signature also
   * covers those that it skipped.
   */
  receivedExtensions?: Uint8Array;
}

export type AuthenticationResult =
  | { isAuthenticated: true; grant: Grant }
  | {
      isAuthenticated: false;
      reason: 'invalid_grant' | 'wrong_gate' | 'invalid_signature';
    };

const AUTHENTICATION = defineNullable(
  defineStruct<RequestAuthentication>({ grant: BYTES, signature: SIGNATURE })
);

/** The command's tag and fields, the authentication, then the command's extensions. */
export const BLUETOOTH_REQUEST: Codec<BluetoothRequest> = packed.wrap({
  encodeStream(writer, { command, authentication }: BluetoothRequest) {
    BLUETOOTH_COMMAND.withoutExtensions.encodeStream(writer, command);
    AUTHENTICATION.encodeStream(writer, authentication);
    writer.bytes(BLUETOOTH_COMMAND.getExtensionCodec(command).encode(command));
  },
  decodeStream(reader) {
    const command = BLUETOOTH_COMMAND.withoutExtensions.decodeStream(reader);
    const authentication = AUTHENTICATION.decodeStream(reader);
    if (reader.isEnd()) return { command, authentication };
    const receivedExtensions = REMAINING_BYTES.decodeStream(reader);
    const extensions =
      BLUETOOTH_COMMAND.getExtensionCodec(command).decode(receivedExtensions);
    return {
      command: Object.assign(command, extensions),
      authentication,
      receivedExtensions,
    };
  },
});

const SIGNED_REQUEST_FORMAT = defineDocument<
  ChallengeBinding & { command: BluetoothCommand; extensions: Uint8Array }
>('bluetooth_request', {
  controllerId: TEXT,
  nonce: NONCE,
  command: BLUETOOTH_COMMAND.withoutExtensions,
  extensions: REMAINING_BYTES,
});

function encodeSignedRequest(
  challenge: ChallengeBinding,
  command: BluetoothCommand,
  extensions: Uint8Array = BLUETOOTH_COMMAND.getExtensionCodec(command).encode(
    command
  )
): Uint8Array {
  return encodePayload(SIGNED_REQUEST_FORMAT, {
    ...challenge,
    command,
    extensions,
  });
}

export function signBluetoothRequest(options: {
  challenge: ChallengeBinding;
  command: BluetoothCommand;
  grant: Uint8Array;
  deviceSigner: Signer;
}): BluetoothRequest {
  const { challenge, command, grant, deviceSigner } = options;
  const payload = encodeSignedRequest(challenge, command);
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
  const { command, authentication, receivedExtensions } = request;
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
  const payload = encodeSignedRequest(challenge, command, receivedExtensions);
  const deviceVerifier = primitives.createVerifier(grant.devicePublicKey);
  return deviceVerifier.verifySignature(payload, authentication.signature)
    ? { isAuthenticated: true, grant }
    : { isAuthenticated: false, reason: 'invalid_signature' };
}
