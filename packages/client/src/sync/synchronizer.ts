import { HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { needsGrantRefresh } from '../access/offline-access.ts';
import { ApiError } from '../api/api-error.ts';
import { startPushSubscription } from './push-subscription.ts';
import { computeBackoffMs } from '../scheduling/backoff.ts';
import { coalesceRuns } from '../scheduling/coalesce-runs.ts';
import type { SessionContext } from '../session/session-context.ts';
import { fetchUser } from './account-cache.ts';
import { fetchGateList, refreshGrants } from './gate-cache.ts';
import { uploadOutboxItems } from './outbox-upload.ts';

/** Renews the grants of an app that stays open for days. */
const SYNC_INTERVAL_MS = HOUR_MS;
const MAX_SYNC_RETRY_DELAY_MS = MINUTE_MS;
const MAX_UPLOAD_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Each method resolves with whether it succeeded, and never rejects. */
export interface Synchronizer {
  /** Fetches the gates and places, then the grants that are stale. */
  synchronizeGates: () => Promise<boolean>;
  synchronizeAccount: () => Promise<boolean>;
  uploadOutbox: () => Promise<boolean>;
}

/**
 * Synchronises in the foreground, on reconnection and on push messages, and
 * retries with backoff while the phone is online.
 */
export function startSynchronizer(context: SessionContext): Synchronizer {
  const { appState, getState, random } = context;
  const syncTimer = context.createSessionTimer(() => void synchronizeGates());
  const uploadTimer = context.createSessionTimer(() => void uploadOutbox());
  let syncFailureCount = 0;
  /** The owned gates at the last fetch of `removedGates`. */
  let checkedOwnedGateIds: string | undefined;

  function handleFailure(error: unknown): false {
    if (!(error instanceof ApiError)) context.reportError(error);
    return false;
  }

  function scheduleSyncRetry(): void {
    syncTimer.restartTimer(
      computeBackoffMs(syncFailureCount + 1, MAX_SYNC_RETRY_DELAY_MS, random)
    );
  }

  async function refreshStaleGrants(): Promise<void> {
    const { gates, credentials, removedGates } = getState();
    const timeMs = context.serverClock.estimateTimeMs();
    const staleGateIds = gates
      .filter((gate) => needsGrantRefresh(gate, credentials[gate.id], timeMs))
      .map(({ id }) => id);
    const ownedGateIds = gates
      .flatMap(({ id, role }) => (role === 'owner' ? [id] : []))
      .join();
    if (
      staleGateIds.length > 0 ||
      removedGates.length > 0 ||
      ownedGateIds !== checkedOwnedGateIds
    ) {
      await refreshGrants(context, staleGateIds);
      checkedOwnedGateIds = ownedGateIds;
    }
  }

  const synchronizeGates = coalesceRuns(async () => {
    try {
      await fetchGateList(context);
      await refreshStaleGrants();
      syncFailureCount = 0;
      syncTimer.restartTimer(SYNC_INTERVAL_MS);
      return true;
    } catch (error) {
      if (getState().isOnline) {
        scheduleSyncRetry();
        syncFailureCount += 1;
      }
      return handleFailure(error);
    }
  });

  async function scheduleUploadRetry(): Promise<void> {
    const attemptCount = await context.outbox.incrementAttempts();
    uploadTimer.restartTimer(
      computeBackoffMs(attemptCount, MAX_UPLOAD_RETRY_DELAY_MS, random)
    );
  }

  const uploadOutbox = coalesceRuns(async () => {
    if (!getState().isOnline) return false;
    try {
      await uploadOutboxItems(context, synchronizeGates);
      return true;
    } catch (error) {
      await scheduleUploadRetry().catch(handleFailure);
      return handleFailure(error);
    }
  });

  const synchronizeAccount = coalesceRuns(() =>
    fetchUser(context).then(() => true, handleFailure)
  );

  function synchronizeAll(): void {
    void synchronizeGates();
    void synchronizeAccount();
    void uploadOutbox();
  }

  context.subscribeToState((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      syncFailureCount = 0;
      synchronizeAll();
    }
    if (!state.isServerReachable && previousState.isServerReachable) {
      scheduleSyncRetry();
    }
  });
  context.addCleanup(
    appState.subscribeToForeground((isInForeground) => {
      if (isInForeground) synchronizeAll();
    })
  );
  // A background launch opens its gate first, and then asks to synchronise.
  if (appState.isInForeground()) synchronizeAll();

  const synchronizer = { synchronizeGates, synchronizeAccount, uploadOutbox };
  startPushSubscription(context, synchronizer);
  return synchronizer;
}
