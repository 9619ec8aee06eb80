import { concatBytes } from '@noble/hashes/utils.js';
import type { Signer, Verifier } from '../crypto/primitives.ts';
import {
  decodeOrNull,
  SIGNATURE_BYTES,
  type Codec,
  type FieldCodecs,
} from '../encoding/codec.ts';
import {
  defineExtensible,
  type ExtensionCodecs,
} from '../encoding/extensions.ts';
import { PROTOCOL_VERSION } from '../limits.ts';

/** The tag is signed, so a signature for one type is invalid for any other. */
const DOCUMENT_TYPE_TAGS = {
  grant: 1,
  policy: 2,
  claim_ticket: 3,
  time_token: 4,
  open_command: 5,
  event_acknowledgement: 6,
  server_proof: 7,
  bluetooth_request: 8,
  internet_request: 9,
  claim_receipt: 10,
  policy_acknowledgement: 11,
  event_batch: 12,
  controller_proof: 13,
  renewal_request: 14,
} as const;

export interface DocumentFormat<T> {
  typeTag: number;
  codec: Codec<T>;
}

export function defineDocument<T>(
  type: keyof typeof DOCUMENT_TYPE_TAGS,
  fields: FieldCodecs<T>,
  extensions?: ExtensionCodecs<T>
): DocumentFormat<T> {
  return {
    typeTag: DOCUMENT_TYPE_TAGS[type],
    codec: defineExtensible(fields, extensions),
  };
}

/** The bytes that a signature covers: version, type tag and fields. */
export function encodePayload<T>(
  format: DocumentFormat<T>,
  value: NoInfer<T>
): Uint8Array {
  const header = Uint8Array.of(PROTOCOL_VERSION, format.typeTag);
  return concatBytes(header, format.codec.encode(value));
}

export function getPayload(document: Uint8Array): Uint8Array {
  return document.subarray(0, -SIGNATURE_BYTES);
}

/** Returns the payload followed by its signature. Signing is deterministic. */
export function signDocument<T>(
  format: DocumentFormat<T>,
  value: NoInfer<T>,
  signer: Signer
): Uint8Array {
  const payload = encodePayload(format, value);
  return concatBytes(payload, signer.signMessage(payload));
}

/** Decodes without checking the signature. Returns null if malformed. */
export function decodeDocument<T>(
  format: DocumentFormat<T>,
  document: Uint8Array
): T | null {
  const payload = getPayload(document);
  if (payload[0] !== PROTOCOL_VERSION || payload[1] !== format.typeTag) {
    return null;
  }
  return decodeOrNull(format.codec, payload.subarray(2));
}

/** Returns null if the document is malformed or its signature is invalid. */
export function verifyDocument<T>(
  format: DocumentFormat<T>,
  document: Uint8Array,
  verifier: Verifier
): T | null {
  const signature = document.subarray(-SIGNATURE_BYTES);
  return verifier.verifySignature(getPayload(document), signature)
    ? decodeDocument(format, document)
    : null;
}
