import { MAX_EVENTS_PER_UPLOAD } from '@gatepost/api-schema';
import { isPermanentRefusal } from '../api/api-error.ts';
import type { SendRequest } from '../ports/api-client.ts';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import { deleteOfflineRevocation } from './offline-revocations.ts';

/** Keeps a request of full batches below the server's body limit. */
const MAX_BATCHES_PER_REQUEST = 10;

export type UploadDependencies = Pick<
  SessionContext,
  'getState' | 'outbox' | 'saveState'
>;

/** One request, and the deletion of what it uploads. */
export interface Upload {
  sendUpload: (sendRequest: SendRequest) => Promise<unknown>;
  deleteUpload: () => Promise<void>;
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/** The uploads that are part of the stored state. */
export function listStateUploads(context: UploadDependencies): Upload[][] {
  const { getState, saveState } = context;
  return [
    getState()
      .offlineRevocations.filter(
        ({ isReceivedByServer }) => !isReceivedByServer
      )
      .map(({ shareId }) => ({
        sendUpload: (send) => send('revokeShare', { params: { id: shareId } }),
        deleteUpload: () => deleteOfflineRevocation(context, shareId),
      })),
    getState().policiesToReturn.map((policy) => ({
      sendUpload: (send) => send('returnPolicy', { body: { policy } }),
      deleteUpload: () =>
        saveState({
          policiesToReturn: getState().policiesToReturn.filter(
            (item) => item !== policy
          ),
        }),
    })),
  ];
}

export async function listOutboxUploads({
  getState,
  outbox,
  saveState,
}: UploadDependencies): Promise<Upload[][]> {
  const [events, receipts, acknowledgements, batches] = await Promise.all([
    outbox.listItems('event'),
    outbox.listItems('claim_receipt'),
    outbox.listItems('policy_acknowledgement'),
    outbox.listItems('event_batch'),
  ]);
  const controllerIds = new Set(
    batches.map(({ payload }) => payload.controllerId)
  );
  return [
    splitIntoChunks(events, MAX_EVENTS_PER_UPLOAD).map((items) => ({
      sendUpload: (send) =>
        send('uploadEvents', {
          body: { events: items.map(({ payload }) => payload) },
        }),
      deleteUpload: () => outbox.deleteItems(items),
    })),
    receipts.map((item) => ({
      sendUpload: (send) =>
        send('completeClaim', {
          params: { id: item.payload.controllerId },
          body: { receipt: item.payload.document },
        }),
      async deleteUpload() {
        const { gateId } = item.payload;
        await saveState({
          pendingClaims: replaceEntry(getState().pendingClaims, gateId, null),
        });
        await outbox.deleteItems([item]);
      },
    })),
    acknowledgements.map((item) => ({
      sendUpload: (send) =>
        send('uploadControllerReports', {
          params: { id: item.payload.controllerId },
          body: { acknowledgement: item.payload.document },
        }),
      deleteUpload: () => outbox.deleteItems([item]),
    })),
    [...controllerIds].flatMap((id) =>
      splitIntoChunks(
        batches.filter(({ payload }) => payload.controllerId === id),
        MAX_BATCHES_PER_REQUEST
      ).map((items) => ({
        sendUpload: (send) =>
          send('uploadControllerReports', {
            params: { id },
            body: {
              eventBatches: items.map(({ payload }) => payload.document),
            },
          }),
        deleteUpload: () => outbox.deleteItems(items),
      }))
    ),
  ];
}

/**
 * Sends each of `queues` in order, and deletes what the server accepts or would
 * refuse again. Rejects if anything stays; a failing queue blocks no other.
 */
export async function sendUploads(
  queues: Upload[][],
  sendRequest: SendRequest
): Promise<void> {
  const results = queues.map(async (uploads) => {
    for (const { sendUpload, deleteUpload } of uploads) {
      try {
        await sendUpload(sendRequest);
      } catch (error) {
        if (!isPermanentRefusal(error)) throw error;
      }
      await deleteUpload();
    }
  });
  await Promise.allSettled(results);
  await Promise.all(results);
}
