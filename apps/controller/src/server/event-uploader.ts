import {
  createTimer,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  SECOND_MS,
  verifyDocument,
} from '@gatepost/protocol';
import { signEventBatch } from '../context/signed-reports.ts';
import type { SessionContext } from './session-context.ts';

/** Entries logged within this time share a batch. */
export const UPLOAD_DELAY_MS = 500;
export const UPLOAD_RETRY_MS = 10 * SECOND_MS;

export interface EventUploader {
  scheduleUpload(): void;
  acceptAcknowledgement(acknowledgement: Uint8Array): void;
}

/**
 * Sends the log to the server, with one batch in flight per gate. The log can
 * hold the gates of earlier claims, and none of them can block another.
 */
export function createEventUploader(context: SessionContext): EventUploader {
  const { controllerId, eventLog, clock, serverVerifier } = context;
  const batchesInFlight = new Map<string, { hasMore: boolean }>();
  const uploadTimer = createTimer(clock, uploadBatches);
  const retryTimer = createTimer(clock, () => {
    batchesInFlight.clear();
    uploadBatches();
  });

  function uploadBatch(gateId: string): void {
    retryTimer.startTimer(UPLOAD_RETRY_MS);
    const { batch, hasMore } = signEventBatch(context, gateId, 0);
    batchesInFlight.set(gateId, { hasMore });
    context.sendMessage({ type: 'events', batch });
  }

  function uploadBatches(): void {
    for (const gateId of eventLog.listGateIds()) {
      if (!batchesInFlight.has(gateId)) uploadBatch(gateId);
    }
  }

  function scheduleUpload(): void {
    if (!eventLog.isEmpty()) uploadTimer.startTimer(UPLOAD_DELAY_MS);
  }

  uploadBatches();

  return {
    scheduleUpload,

    acceptAcknowledgement(acknowledgement) {
      const range = verifyDocument(
        EVENT_ACKNOWLEDGEMENT_FORMAT,
        acknowledgement,
        serverVerifier
      );
      if (range?.controllerId !== controllerId) return;
      eventLog.deleteRange(range);
      const hasMore = batchesInFlight.get(range.gateId)?.hasMore;
      batchesInFlight.delete(range.gateId);
      if (batchesInFlight.size === 0) retryTimer.cancelTimer();
      if (hasMore) uploadBatch(range.gateId);
      else scheduleUpload();
    },
  };
}
