import type { AccessCredential } from '../access/evaluate-access.ts';
import type { Signer, Verifier } from '../crypto/primitives.ts';
import {
  BOOLEAN,
  defineEnum,
  NONCE,
  TIME_MS,
  UUID,
  type FieldCodecs,
} from '../encoding/codec.ts';
import { OPEN_METHODS, type OpenMethod } from '../enums.ts';
import { CREDENTIAL_FIELDS } from './grant.ts';
import { defineDocument, encodePayload } from './signed-document.ts';

/** What the phone signs for an open on either transport. */
export interface OpenParameters {
  requestId: string;
  method: OpenMethod;
  userVerified: boolean;
}

/** Signed by the phone; the HTTP body carries the fields and the signature. */
export interface InternetRequest extends OpenParameters {
  gateId: string;
  /** In server time. */
  expiresAtMs: number;
}

/** Signed by the server instance that holds the controller's connection. */
export interface OpenCommand
  extends InternetRequest, Omit<AccessCredential, 'accessWindow'> {
  controllerId: string;
  userId: string;
  /** The `controllerNonce` of the connection's handshake. */
  connectionNonce: Uint8Array;
}

export const OPEN_PARAMETER_FIELDS: FieldCodecs<OpenParameters> = {
  requestId: UUID,
  method: defineEnum(OPEN_METHODS),
  userVerified: BOOLEAN,
};

export const INTERNET_REQUEST_FORMAT = defineDocument<InternetRequest>(
  'internet_request',
  { gateId: UUID, ...OPEN_PARAMETER_FIELDS, expiresAtMs: TIME_MS }
);

export const OPEN_COMMAND_FORMAT = defineDocument<OpenCommand>('open_command', {
  ...CREDENTIAL_FIELDS,
  ...OPEN_PARAMETER_FIELDS,
  expiresAtMs: TIME_MS,
  connectionNonce: NONCE,
});

/** Returns the 64-byte detached signature. */
export function signInternetRequest(
  request: InternetRequest,
  deviceSigner: Signer
): Uint8Array {
  return deviceSigner.signMessage(
    encodePayload(INTERNET_REQUEST_FORMAT, request)
  );
}

export function verifyInternetRequest(
  request: InternetRequest,
  signature: Uint8Array,
  deviceVerifier: Verifier
): boolean {
  const payload = encodePayload(INTERNET_REQUEST_FORMAT, request);
  return deviceVerifier.verifySignature(payload, signature);
}
