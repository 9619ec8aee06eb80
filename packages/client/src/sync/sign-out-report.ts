import { applyTimeout, SECOND_MS } from '@gatepost/protocol';
import type { SendRequest } from '../ports/api-client.ts';
import { waitForStorage } from '../scheduling/storage-timeouts.ts';
import type { SessionContext } from '../session/session-context.ts';
import {
  listOutboxUploads,
  listStateUploads,
  sendUploads,
  type UploadDependencies,
} from './outbox-upload.ts';

const STEP_TIMEOUT_MS = 4 * SECOND_MS;

/** Uploads what was queued and revokes the device. It never rejects. */
export type ReportSignOut = (sendRequest: SendRequest) => Promise<void>;

/** Reads the queued uploads into memory, so that storage can be erased first. */
export async function prepareSignOutReport(
  context: UploadDependencies & Pick<SessionContext, 'clock' | 'reportError'>
): Promise<ReportSignOut> {
  const { clock, reportError } = context;
  const outboxQueues = await waitForStorage(
    clock,
    listOutboxUploads(context).catch(reportError)
  );
  const queues = [...listStateUploads(context), ...(outboxQueues ?? [])];

  // The controller's log also holds each pulse, and the grants are useless once
  // the device key is erased, so a failure of either step is ignored.
  return async (sendRequest) => {
    const upload = sendUploads(queues, sendRequest);
    await Promise.allSettled([
      applyTimeout(clock, upload, STEP_TIMEOUT_MS, 'sendUploads'),
    ]);
    await Promise.allSettled([
      sendRequest('endSession', {}, { timeoutMs: STEP_TIMEOUT_MS }),
    ]);
  };
}
