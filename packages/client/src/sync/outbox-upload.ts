import { MAX_EVENTS_PER_UPLOAD } from '@gatepost/api-schema';
import { isPermanentRefusal } from '../api/api-error.ts';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { OutboxKind, OutboxPayloads } from '../storage/outbox.ts';

/** Every per-item result is final, so a response empties its part of the queue. */
async function uploadEvents(context: SessionContext): Promise<void> {
  const queuedItems = await context.outbox.listItems('event');
  while (queuedItems.length > 0) {
    const items = queuedItems.splice(0, MAX_EVENTS_PER_UPLOAD);
    const events = items.map(({ payload }) => payload);
    await context.sendRequest('uploadEvents', { body: { events } });
    await context.outbox.deleteItems(items);
  }
}

/** A refused document is dropped; the controller still holds its content. */
async function uploadDocuments<Kind extends OutboxKind>(
  { outbox }: SessionContext,
  kind: Kind,
  uploadPayload: (payload: OutboxPayloads[Kind]) => Promise<unknown>
): Promise<void> {
  for (const item of await outbox.listItems(kind)) {
    try {
      await uploadPayload(item.payload);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
    }
    await outbox.deleteItems([item]);
  }
}

async function uploadEventBatch(
  context: SessionContext,
  { controllerId, gateId, document, entryCount }: OutboxPayloads['event_batch']
): Promise<void> {
  const response = await context.sendRequest('uploadControllerReports', {
    params: { id: controllerId },
    body: { eventBatches: [document] },
  });
  // An empty batch only reports the time of collection.
  if (entryCount === 0) return;
  const { eventAcknowledgements } = context.getState();
  await context.saveState({
    eventAcknowledgements: replaceEntry(eventAcknowledgements, gateId, [
      ...(eventAcknowledgements[gateId] ?? []),
      ...response.eventAcknowledgements,
    ]),
  });
}

/** Rejects if anything stays queued. A failing kind does not block the others. */
export async function uploadOutboxItems(
  context: SessionContext,
  onClaimCompleted: () => Promise<unknown>
): Promise<void> {
  const uploads = [
    uploadEvents(context),
    uploadDocuments(context, 'claim_receipt', ({ controllerId, document }) =>
      context
        .sendRequest('completeClaim', {
          params: { id: controllerId },
          body: { receipt: document },
        })
        .then(onClaimCompleted)
    ),
    uploadDocuments(
      context,
      'policy_acknowledgement',
      ({ controllerId, document }) =>
        context.sendRequest('uploadControllerReports', {
          params: { id: controllerId },
          body: { acknowledgement: document },
        })
    ),
    uploadDocuments(context, 'event_batch', (batch) =>
      uploadEventBatch(context, batch)
    ),
  ];
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}
