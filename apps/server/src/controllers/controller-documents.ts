import {
  decodeDocument,
  getPayload,
  SIGNATURE_BYTES,
  signDocument,
  TIME_TOKEN_FORMAT,
  type DocumentFormat,
} from '@gatepost/protocol';
import { verifySignatureInThreadPool } from '@gatepost/protocol/node-primitives';
import type { ServerContext } from '../server-context.ts';

export interface ControllerIdentity {
  controllerId: string;
  publicKey: Uint8Array;
}

/** Returns null unless the controller signed the document and it names that controller. */
export async function verifyControllerDocument<
  T extends { controllerId: string },
>(
  format: DocumentFormat<T>,
  document: Uint8Array,
  { controllerId, publicKey }: ControllerIdentity
): Promise<T | null> {
  const value = decodeDocument(format, document);
  if (value?.controllerId !== controllerId) return null;
  const isSigned = await verifySignatureInThreadPool(
    publicKey,
    getPayload(document),
    document.subarray(-SIGNATURE_BYTES)
  );
  return isSigned ? value : null;
}

export function signTimeToken(
  { clock, signer }: ServerContext,
  controllerId: string,
  nonce: Uint8Array
): Uint8Array {
  const token = { controllerId, nonce, timeMs: clock.getTimeMs() };
  return signDocument(TIME_TOKEN_FORMAT, token, signer);
}

/** Keeps printable ASCII only: PostgreSQL refuses a NUL character in text. */
export function sanitizeFirmware(firmware: string): string {
  return firmware.replace(/[^ -~]/g, '');
}
