import {
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  EVENT_BATCH_FORMAT,
  MAX_EVENTS_PER_BATCH,
  signDocument,
  TIME_TOKEN_FORMAT,
  verifyDocument,
  type DocumentFormat,
  type EventBatch,
  type Verifier,
} from '@gatepost/protocol';
import type { ServerContext } from '../server-context.ts';

export interface ControllerIdentity {
  controllerId: string;
  verifier: Verifier;
}

/** Returns null unless the controller signed the document and it names that controller. */
export function verifyControllerDocument<T extends { controllerId: string }>(
  format: DocumentFormat<T>,
  document: Uint8Array,
  { controllerId, verifier }: ControllerIdentity
): T | null {
  const value = verifyDocument(format, document, verifier);
  return value?.controllerId === controllerId ? value : null;
}

export function verifyEventBatch(
  document: Uint8Array,
  identity: ControllerIdentity
): EventBatch | null {
  const batch = verifyControllerDocument(
    EVENT_BATCH_FORMAT,
    document,
    identity
  );
  return batch && batch.entries.length <= MAX_EVENTS_PER_BATCH ? batch : null;
}

/** The controller deletes the batch's entries, so sign only after their commit. */
export function signEventAcknowledgement(
  { signer }: ServerContext,
  { controllerId, gateId, afterSequence, lastSequence }: EventBatch
): Uint8Array {
  const range = { controllerId, gateId, afterSequence, lastSequence };
  return signDocument(EVENT_ACKNOWLEDGEMENT_FORMAT, range, signer);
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
