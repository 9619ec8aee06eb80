import { HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { needsGrantRefresh } from '../access/offline-access.ts';
import { ApiError } from '../api/api-error.ts';
import type { CacheKey } from '../cache/cache-rules.ts';
import { computeBackoffMs } from '../scheduling/backoff.ts';
import { coalesceRuns } from '../scheduling/coalesce-runs.ts';
import type { SessionContext } from '../session/session-context.ts';
import { refreshGrants } from './gate-cache.ts';
import {
  listOutboxUploads,
  listStateUploads,
  sendUploads,
  type UploadDependencies,
} from './outbox-upload.ts';

/** Renews the grants of an app that stays open for days. */
const SYNC_INTERVAL_MS = HOUR_MS;
const MAX_SYNC_RETRY_DELAY_MS = MINUTE_MS;
const MAX_UPLOAD_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Each promise resolves with whether the work succeeded, and never rejects. */
export interface Synchronizer {
  /** Fetches the gates and places, then the grants that are stale. */
  synchronizeGates: () => Promise<boolean>;
  synchronizeAccount: () => Promise<boolean>;
  uploadOutbox: () => Promise<boolean>;
  /** Whether the gates and grants include every change that the server has. */
  isCurrent: () => boolean;
}

type SynchronizerDependencies = UploadDependencies &
  Pick<
    SessionContext,
    | 'addCleanup'
    | 'appState'
    | 'createSessionTimer'
    | 'hasDebouncedKeys'
    | 'getRandomBytes'
    | 'reportError'
    | 'sendRequest'
    | 'serverClock'
    | 'subscribeToStaleKeys'
    | 'subscribeToState'
  >;

/**
 * Synchronises in the foreground, on reconnection and when a response becomes
 * stale, and retries with backoff while the phone is online.
 */
export function startSynchronizer(
  context: SynchronizerDependencies
): Synchronizer {
  const { appState, getState, getRandomBytes, sendRequest } = context;
  const syncTimer = context.createSessionTimer(() => void synchronizeGates());
  const uploadTimer = context.createSessionTimer(() => void uploadOutbox());
  let syncFailureCount = 0;
  let uploadFailureCount = 0;
  let isSynchronized = false;
  /** The owned gates at the last fetch of `removedGates`. */
  let checkedOwnedGateIds: string | undefined;

  function handleFailure(error: unknown): false {
    if (!(error instanceof ApiError)) context.reportError(error);
    return false;
  }

  function scheduleSyncRetry(): void {
    syncTimer.restartTimer(
      computeBackoffMs(
        syncFailureCount + 1,
        MAX_SYNC_RETRY_DELAY_MS,
        getRandomBytes
      )
    );
  }

  async function refreshStaleGrants(): Promise<void> {
    const { gates, credentials, removedGates } = getState();
    const timeMs = context.serverClock.estimateTimeMs();
    const staleGateIds = gates
      .filter(
        (gate) =>
          credentials[gate.id]?.isOutdated ||
          needsGrantRefresh(gate, credentials[gate.id], timeMs)
      )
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
    isSynchronized = false;
    try {
      await sendRequest('listGates', {});
      await refreshStaleGrants();
      isSynchronized = true;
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
    uploadFailureCount += 1;
    const storedCount = await context.outbox
      .incrementAttempts()
      .catch(handleFailure);
    // Until a revocation or a returned policy arrives, access is too wide.
    const maxDelayMs =
      listStateUploads(context).flat().length > 0
        ? MAX_SYNC_RETRY_DELAY_MS
        : MAX_UPLOAD_RETRY_DELAY_MS;
    const failureCount = Math.max(uploadFailureCount, storedCount || 0);
    uploadTimer.restartTimer(
      computeBackoffMs(failureCount, maxDelayMs, getRandomBytes)
    );
  }

  const uploadOutbox = coalesceRuns(async () => {
    if (!getState().isOnline) return false;
    try {
      const outboxQueues = await listOutboxUploads(context);
      await sendUploads(
        [...listStateUploads(context), ...outboxQueues],
        sendRequest
      );
      uploadFailureCount = 0;
      return true;
    } catch (error) {
      await scheduleUploadRetry();
      return handleFailure(error);
    }
  });

  const synchronizeAccount = coalesceRuns(() =>
    sendRequest('getAccount', {}).then(() => true, handleFailure)
  );

  function synchronizeAll(): void {
    void synchronizeGates();
    void synchronizeAccount();
    void uploadOutbox();
  }

  function synchronizeKey([routeName]: CacheKey): void {
    if (!routeName || routeName === 'listGates') void synchronizeGates();
    if (!routeName || routeName === 'getAccount') void synchronizeAccount();
  }

  context.subscribeToStaleKeys(synchronizeKey);
  context.subscribeToState((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      syncFailureCount = 0;
      synchronizeAll();
    }
    if (!state.isServerReachable && previousState.isServerReachable) {
      scheduleSyncRetry();
    }
    if (
      (state.isPushConnected && !previousState.isPushConnected) ||
      state.policiesToReturn.length > previousState.policiesToReturn.length
    ) {
      void uploadOutbox();
    }
  });
  context.addCleanup(
    appState.subscribeToForeground((isInForeground) => {
      if (isInForeground) synchronizeAll();
    })
  );
  // A background launch opens its gate first, and then asks to synchronise.
  if (appState.isInForeground()) synchronizeAll();

  return {
    synchronizeGates,
    synchronizeAccount,
    uploadOutbox,
    isCurrent: () =>
      isSynchronized &&
      getState().isPushConnected &&
      !context.hasDebouncedKeys(),
  };
}
