import { createTimer, NEARBY_WINDOW_MS, SECOND_MS } from '@gatepost/protocol';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import type { OpenDependencies } from './open-dependencies.ts';

/** Four advertising intervals without a sign of the gate start the internet route. */
const ABSENCE_TIMEOUT_MS = 400;
/** Longer than a phone needs to connect, or to discover the service. */
const STALL_TIMEOUT_MS = 1500;
/** A driver who speaks while approaching cannot tap Retry. */
const VOICE_SEARCH_DURATION_MS = 10 * SECOND_MS;
/** Connections to a gate in range that follow each other without a delay or a time limit. */
const MIN_CONNECTION_COUNT = 3;
const RETRY_INTERVAL_MS = 250;

/** Finds the gate's peripheral, and keeps `bluetoothStatus` current. */
export interface BluetoothSearch {
  /** Resolves with the next peripheral to try, or with null when time is up. */
  acquireNextLease: () => Promise<LinkLease | null>;
  /** Restarts the stall timeout. */
  reportProgress: () => void;
  /** Suspends the stall timeout while the link waits for the user or the server. */
  reportIdle: () => void;
  reportFailure: (lease: LinkLease) => void;
  endSearch: () => void;
}

export function startBluetoothSearch(
  dependencies: Pick<
    OpenDependencies,
    'bluetooth' | 'clock' | 'getState' | 'links' | 'nearby'
  >,
  attempt: AttemptMachine
): BluetoothSearch {
  const { bluetooth, clock, getState, links, nearby } = dependencies;
  const { state } = attempt;
  const { id: gateId, controllerId } = attempt.getGate();
  const failedIds: string[] = [];
  const statusTimer = createTimer(clock, reportDelay);
  const scanDurationMs = bluetooth.getScanDurationMs();
  const releaseScan = nearby.retainScan();
  let cachedLinkStatus: 'closed' | 'connecting' | 'connected' = 'closed';

  function reportDelay(): void {
    if (state.bluetoothStatus === 'searching') {
      attempt.updateState({ bluetoothStatus: 'absent' });
    } else if (state.bluetoothStatus === 'exchanging') {
      attempt.updateState({ bluetoothStatus: 'stalled' });
    }
  }

  function reportProgress(): void {
    statusTimer.restartTimer(STALL_TIMEOUT_MS);
    attempt.updateState({ bluetoothStatus: 'exchanging', wasInRange: true });
  }

  /** Any device can copy the advertisement, so one that has not failed is preferred. */
  function findAdvertisedId(): string | undefined {
    const ids = nearby
      .listPeripherals(controllerId)
      .map(({ peripheralId }) => peripheralId);
    return ids.find((id) => !failedIds.includes(id)) ?? ids[0];
  }

  function replaceLease(peripheralId: string): LinkLease {
    state.lease?.releaseLease();
    const lease = links.acquireLease(peripheralId, 'open');
    attempt.updateState({ lease });
    return lease;
  }

  /** A scan can find nothing in the background, or while Android throttles it. */
  function connectToCachedId(): void {
    const peripheralId = getState().peripheralIds[gateId];
    if (!peripheralId || cachedLinkStatus !== 'closed') return;
    cachedLinkStatus = 'connecting';
    const lease = replaceLease(peripheralId);
    void lease
      .getLink()
      .waitForConnection()
      .then((isConnected) => {
        const isUsable = isConnected && state.lease === lease;
        cachedLinkStatus = isUsable ? 'connected' : 'closed';
        attempt.updateState({});
      });
  }

  function takeAvailableLease(): LinkLease | null {
    const isCachedLinkConnected = cachedLinkStatus === 'connected';
    if (isCachedLinkConnected) cachedLinkStatus = 'closed';
    const advertisedId = findAdvertisedId();
    if (advertisedId) return replaceLease(advertisedId);
    return isCachedLinkConnected ? state.lease : null;
  }

  function hasTimeLeft(): boolean {
    const durationMs = attempt.options.isVoice
      ? VOICE_SEARCH_DURATION_MS
      : NEARBY_WINDOW_MS;
    return (
      state.phase === 'prompting' ||
      state.activeRoutes.includes('internet') ||
      state.deadline.getElapsedMs() < durationMs ||
      (failedIds.length < MIN_CONNECTION_COUNT &&
        findAdvertisedId() !== undefined)
    );
  }

  async function isRadioOn(): Promise<boolean> {
    return (
      getState().bluetoothState === 'on' ||
      (await bluetooth.getState()) === 'on'
    );
  }

  async function acquireNextLease(): Promise<LinkLease | null> {
    if (failedIds.length >= MIN_CONNECTION_COUNT) {
      await attempt.waitWhileRunning(() => false, RETRY_INTERVAL_MS);
    }
    while ((await isRadioOn()) && attempt.isRunning() && hasTimeLeft()) {
      const lease = takeAvailableLease();
      if (lease) {
        if (state.bluetoothStatus !== 'stalled') reportProgress();
        return lease;
      }
      if (!statusTimer.isPending()) {
        attempt.updateState({ bluetoothStatus: 'absent' });
      }
      if (scanDurationMs === null) connectToCachedId();
      await attempt.waitWhileRunning(
        () =>
          cachedLinkStatus === 'connected' ||
          findAdvertisedId() !== undefined ||
          !hasTimeLeft(),
        RETRY_INTERVAL_MS
      );
    }
    if (!findAdvertisedId()) attempt.updateState({ bluetoothStatus: 'absent' });
    return null;
  }

  const absenceDelayMs = ABSENCE_TIMEOUT_MS - (scanDurationMs ?? 0);
  if (absenceDelayMs > 0) statusTimer.startTimer(absenceDelayMs);

  return {
    acquireNextLease,
    reportProgress,
    reportIdle() {
      reportProgress();
      statusTimer.cancelTimer();
    },
    reportFailure(lease) {
      lease.releaseLease();
      failedIds.push(lease.peripheralId);
      statusTimer.cancelTimer();
      reportDelay();
    },
    endSearch() {
      releaseScan();
      statusTimer.cancelTimer();
      reportDelay();
    },
  };
}
