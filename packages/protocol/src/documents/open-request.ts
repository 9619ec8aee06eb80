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
import {
  COMPACT_UINT,
  FLAG,
  type ExtensionCodecs,
} from '../encoding/extensions.ts';
import { OPEN_METHODS, type Capability, type OpenMethod } from '../enums.ts';
import { CREDENTIAL_FIELDS } from './grant.ts';
import { defineDocument, encodePayload } from './signed-document.ts';

/** What the phone signs for an open on either transport. */
export interface OpenParameters {
  requestId: string;
  method: OpenMethod;
  userVerified: boolean;
}

export interface RequestAge {
  /**
   * Integer milliseconds since the phone first sent this `requestId` on either
   * transport; zero the first time. A controller that has lost its stored
   * requests needs it to tell a new open from a retry. Over Bluetooth, its
   * presence also states that the phone decodes the response's extensions.
   */
  requestAgeMs?: number;
}

/** Signed by the phone; the HTTP body contains the fields and the signature. */
export interface InternetRequest extends OpenParameters, RequestAge {
  gateId: string;
  /** In server time. */
  expiresAtMs: number;
  /** The user has confirmed that the pulse may close a toggle motor's door. */
  allowsToggle?: boolean;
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

export const REQUEST_AGE_EXTENSION: ExtensionCodecs<RequestAge> = {
  // Four more bytes would take a first open past two fragments on an iPhone.
  requestAgeMs: [0x01, COMPACT_UINT],
};

const INTERNET_EXTENSIONS: ExtensionCodecs<InternetRequest> = {
  ...REQUEST_AGE_EXTENSION,
  allowsToggle: [0x02, FLAG],
};

export const INTERNET_REQUEST_FORMAT = defineDocument<InternetRequest>(
  'internet_request',
  { gateId: UUID, ...OPEN_PARAMETER_FIELDS, expiresAtMs: TIME_MS },
  INTERNET_EXTENSIONS
);

export const OPEN_COMMAND_FORMAT = defineDocument<OpenCommand>(
  'open_command',
  {
    ...CREDENTIAL_FIELDS,
    ...OPEN_PARAMETER_FIELDS,
    expiresAtMs: TIME_MS,
    connectionNonce: NONCE,
  },
  INTERNET_EXTENSIONS
);

/** Omits the optional extensions of an open that `capabilities` does not cover. */
export function restrictOpen<
  Open extends OpenParameters & Partial<InternetRequest>,
>(open: Open, capabilities: readonly Capability[]): Open {
  const restrictedOpen = { ...open };
  if (!capabilities.includes('open_details')) {
    delete restrictedOpen.requestAgeMs;
  }
  if (!capabilities.includes('toggle_motor')) {
    delete restrictedOpen.allowsToggle;
  }
  return restrictedOpen;
}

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
