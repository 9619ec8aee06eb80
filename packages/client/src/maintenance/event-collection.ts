import {
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  EVENT_BATCH_FORMAT,
} from '@gatepost/protocol';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import { decodeEventAcknowledgement } from '../cache/event-acknowledgements.ts';
import { recordObservation } from '../cache/observations.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { DeliveryDependencies } from './policy-delivery.ts';

/** Keeps a request to about two seconds at the smallest MTU. */
const MAX_ACKNOWLEDGEMENTS_PER_REQUEST = 8;

function listAcknowledgements(
  context: DeliveryDependencies,
  gateId: string
): readonly string[] {
  return context.getState().eventAcknowledgements[gateId] ?? [];
}

function deleteAcknowledgements(
  context: DeliveryDependencies,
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

/** A batch that awaits its upload or its deletion is not transferred again. */
async function findLastCollectedSequence(
  context: DeliveryDependencies,
  gateId: string
): Promise<number> {
  const items = await context.outbox.listItems('event_batch');
  return [
    ...items.map(({ payload }) => payload),
    ...listAcknowledgements(context, gateId).map(decodeEventAcknowledgement),
  ].reduce(
    (sequence, range) =>
      range?.gateId === gateId
        ? Math.max(sequence, range.lastSequence)
        : sequence,
    0
  );
}

/**
 * Delivers the server's acknowledgements and queues the controller's log for
 * upload. Each batch is stored as it arrives, so an interrupted collection
 * resumes. Resolves with the controller's time, or null if it refused.
 */
export async function collectEvents(
  context: DeliveryDependencies,
  peer: Peer,
  gateId: string,
  shouldStop: () => boolean
): Promise<number | null> {
  let afterSequence = await findLastCollectedSequence(context, gateId);
  try {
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
      const isLogCollected = !response.hasMore;
      await recordObservation(context, gateId, { isLogCollected });
      const isDone =
        isLogCollected && listAcknowledgements(context, gateId).length === 0;
      if (isDone || shouldStop()) return batch.issuedAtMs;
      afterSequence = batch.lastSequence;
    }
  } finally {
    void context.synchronizer.uploadOutbox();
  }
}
