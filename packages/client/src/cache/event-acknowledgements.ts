import {
  decodeBase64Url,
  decodeDocument,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  EVENT_BATCH_FORMAT,
  type EventAcknowledgement,
} from '@gatepost/protocol';
import type { StoredState } from '../state/stored-state.ts';

export function decodeEventAcknowledgement(
  document: string
): EventAcknowledgement | null {
  return decodeDocument(
    EVENT_ACKNOWLEDGEMENT_FORMAT,
    decodeBase64Url(document)
  );
}

/** Skips the acknowledgement of an empty batch, which would delete nothing. */
export function addEventAcknowledgements(
  stored: StoredState['eventAcknowledgements'],
  batchDocuments: readonly string[],
  acknowledgementDocuments: readonly string[]
): StoredState['eventAcknowledgements'] {
  const batches = batchDocuments.map((document) =>
    decodeDocument(EVENT_BATCH_FORMAT, decodeBase64Url(document))
  );
  const updated = { ...stored };
  for (const document of acknowledgementDocuments) {
    const range = decodeEventAcknowledgement(document);
    if (!range) continue;
    const { gateId, afterSequence } = range;
    const hasEntries = batches.some(
      (batch) =>
        batch?.gateId === gateId &&
        batch.afterSequence === afterSequence &&
        batch.entries.length > 0
    );
    if (hasEntries) updated[gateId] = [...(updated[gateId] ?? []), document];
  }
  return updated;
}
