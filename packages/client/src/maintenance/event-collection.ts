import {
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  EVENT_BATCH_FORMAT,
} from '@gatepost/protocol';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import type { ServiceContext } from './service-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';

/** Keeps one request far below the protocol's message size limit. */
const MAX_ACKNOWLEDGEMENTS_PER_REQUEST = 50;

function listAcknowledgements(
  context: ServiceContext,
  gateId: string
): readonly string[] {
  return context.getState().eventAcknowledgements[gateId] ?? [];
}

function deleteAcknowledgements(
  context: ServiceContext,
  gateId: string,
  delivered: readonly string[]
): Promise<void> {
  const remaining = listAcknowledgements(context, gateId).filter(
    (acknowledgement) => !delivered.includes(acknowledgement)
  );
  return context.saveState({
    eventAcknowledgements: replaceEntry(
      context.getState().eventAcknowledgements,
      gateId,
      remaining.length > 0 ? remaining : null
    ),
  });
}

/** Batches that still await upload are not transferred again. */
async function findLastQueuedSequence(
  context: ServiceContext,
  gateId: string
): Promise<number> {
  const items = await context.outbox.listItems('event_batch');
  const sequences = items
    .filter(({ payload }) => payload.gateId === gateId)
    .map(({ payload }) => payload.lastSequence);
  return Math.max(0, ...sequences);
}

/**
 * Returns the server's acknowledgements and queues the controller's log for
 * upload. Resolves with the controller's time, or null if it refused.
 */
export async function collectEvents(
  context: ServiceContext,
  peer: Peer,
  gateId: string
): Promise<number | null> {
  let afterSequence = await findLastQueuedSequence(context, gateId);
  for (;;) {
    const acknowledgements = listAcknowledgements(context, gateId).slice(
      0,
      MAX_ACKNOWLEDGEMENTS_PER_REQUEST
    );
    const response = await sendCommand(context, peer, {
      type: 'collect_events',
      acknowledgements: acknowledgements.map(decodeBase64Url),
      afterSequence,
    });
    if (response.type !== 'events') return null;
    const batch = decodeDocument(EVENT_BATCH_FORMAT, response.batch);
    if (!batch) return null;

    await deleteAcknowledgements(context, gateId, acknowledgements);
    await context.outbox.enqueueItem(
      'event_batch',
      `${gateId}/${afterSequence}`,
      {
        gateId,
        controllerId: batch.controllerId,
        document: encodeBase64Url(response.batch),
        lastSequence: batch.lastSequence,
        entryCount: batch.entries.length,
      }
    );
    void context.synchronizer.uploadOutbox();
    if (!response.hasMore) return batch.issuedAtMs;
    afterSequence = batch.lastSequence;
  }
}
