import { isDatabaseUnavailable } from '@gatepost/db';
import {
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  EVENT_BATCH_FORMAT,
  MAX_EVENTS_PER_BATCH,
  signDocument,
  type EventBatch,
} from '@gatepost/protocol';
import { createBatcher } from '../cluster/batcher.ts';
import { storeControllerReports } from '../events/store-controller-reports.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  closeAsInvalid,
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import {
  verifyControllerDocument,
  type ControllerIdentity,
} from './controller-documents.ts';

/** Bounds how long a commit locks its controllers. */
const MAX_ROWS_PER_COMMIT = 2000;
/** A controller has one batch in flight for each gate in its log. */
const MAX_PENDING_BATCHES_PER_CONNECTION = 4;
/** A transaction costs as much as several opens, so busy periods share one. */
const COMMIT_INTERVAL_MS = 100;

type ReceiverDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'logger' | 'signer'
>;

interface Upload {
  connection: ControllerConnection;
  batch: EventBatch;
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
  { signer }: Pick<ServerContext, 'signer'>,
  { controllerId, gateId, afterSequence, lastSequence }: EventBatch
): Uint8Array {
  const range = { controllerId, gateId, afterSequence, lastSequence };
  return signDocument(EVENT_ACKNOWLEDGEMENT_FORMAT, range, signer);
}

async function commitBatches(
  context: ReceiverDependencies,
  uploads: Upload[]
): Promise<void> {
  try {
    await storeControllerReports(
      context,
      uploads.map(({ batch }) => batch)
    );
  } catch (err) {
    if (uploads.length === 1 || isDatabaseUnavailable(err)) {
      return context.logger.warn({ err }, 'event batches could not be stored');
    }
    // One controller's invalid data must not fail the rest of its commit.
    for (const upload of uploads) await commitBatches(context, [upload]);
    return;
  }
  for (const { connection, batch } of uploads) {
    sendMessage(connection.socket, {
      type: 'events_acknowledged',
      acknowledgement: signEventAcknowledgement(context, batch),
    });
  }
}

/**
 * Returns a function that verifies, stores and acknowledges a batch from a
 * socket. A failed or excess batch gets no reply, so the controller resends it.
 */
export function createEventReceiver(
  context: ReceiverDependencies
): (connection: ControllerConnection, document: Uint8Array) => Promise<void> {
  const submitUpload = createBatcher(
    {
      maxBatchSize: MAX_ROWS_PER_COMMIT,
      // A row for each entry, and the gate's row.
      getItemSize: ({ batch }: Upload) => batch.entries.length + 1,
      intervalMs: COMMIT_INTERVAL_MS,
    },
    (uploads) => commitBatches(context, uploads)
  );

  return async (connection, document) => {
    if (connection.pendingBatchCount >= MAX_PENDING_BATCHES_PER_CONNECTION) {
      return;
    }
    const batch = verifyEventBatch(document, connection);
    if (!batch) return closeAsInvalid(context, connection);
    connection.pendingBatchCount += 1;
    await submitUpload({ connection, batch }).finally(
      () => (connection.pendingBatchCount -= 1)
    );
  };
}
