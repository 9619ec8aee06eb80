import {
  signDocument,
  TIME_TOKEN_FORMAT,
  verifyDocument,
  type DocumentFormat,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import type { ServerContext } from '../core/server-context.ts';

export interface ControllerIdentity {
  controllerId: string;
  publicKey: Uint8Array;
}

/** Returns null unless the controller signed the document and it names that controller. */
export function verifyControllerDocument<T extends { controllerId: string }>(
  format: DocumentFormat<T>,
  document: Uint8Array,
  { controllerId, publicKey }: ControllerIdentity
): T | null {
  const verifier = nodePrimitives.createVerifier(publicKey);
  const value = verifyDocument(format, document, verifier);
  return value?.controllerId === controllerId ? value : null;
}

export function signTimeToken(
  { clock, signer }: Pick<ServerContext, 'clock' | 'signer'>,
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
