import { getShortId } from '@gatepost/protocol';
import type { DiscoveredController } from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import {
  createScanResultCache,
  type RecentScanResult,
} from './scan-results.ts';

export interface NearbyTracker {
  /**
   * The Nearby peripherals that advertise the controller's short id, strongest
   * first. Any device can advertise it, so there can be several.
   */
  listPeripherals: (controllerId: string) => RecentScanResult[];
  /** Scans, also in the background, until the returned function is called. */
  retainScan: () => () => void;
  /** Scans, also in the background. Resolves with null after `timeoutMs`. */
  waitForPeripheralId: (
    controllerId: string,
    timeoutMs: number
  ) => Promise<string | null>;
  /** Reports that a result of `listPeripherals` may have changed. */
  subscribeToPeripherals: (listener: () => void) => () => void;
  startDiscovery: () => () => void;
}

type NearbyTrackerDependencies = Pick<
  SessionContext,
  | 'addCleanup'
  | 'appState'
  | 'bluetooth'
  | 'clock'
  | 'createSessionTimer'
  | 'getState'
  | 'isActive'
  | 'saveState'
  | 'setState'
  | 'subscribeToState'
>;

/** Scans while the app is in the foreground and publishes what is in range. */
export function startNearbyTracker(
  context: NearbyTrackerDependencies
): NearbyTracker {
  const { appState, bluetooth, clock, getState, setState } = context;
  const scanResults = createScanResultCache(context, publishResults);
  const listeners = new Set<() => void>();
  const shortIdByControllerId = new Map<string, string>();
  let stopScan: (() => void) | undefined;
  let retainCount = 0;
  let discoveryCount = 0;

  function getCachedShortId(controllerId: string): string {
    const shortId =
      shortIdByControllerId.get(controllerId) ?? getShortId(controllerId);
    shortIdByControllerId.set(controllerId, shortId);
    return shortId;
  }

  function listPeripherals(controllerId: string): RecentScanResult[] {
    const expectedShortId = getCachedShortId(controllerId);
    return scanResults
      .listResults()
      .filter(
        ({ shortId, lastNearbyAtMs }) =>
          shortId === expectedShortId && lastNearbyAtMs !== null
      )
      .sort((a, b) => b.rssiDbm - a.rssiDbm);
  }

  function listDiscoveredControllers(): DiscoveredController[] {
    if (discoveryCount === 0) return [];
    const ownedShortIds = getState()
      .gates.filter(({ role }) => role === 'owner')
      .map(({ controllerId }) => getCachedShortId(controllerId));
    return scanResults
      .listResults()
      .filter(
        ({ isClaimed, shortId }) =>
          !isClaimed || !ownedShortIds.includes(shortId)
      )
      .map(({ peripheralId, isClaimed, signalLevel }) => ({
        peripheralId,
        isClaimed,
        signalLevel,
      }))
      .sort(
        (a, b) =>
          Number(a.isClaimed) - Number(b.isClaimed) ||
          b.signalLevel - a.signalLevel
      );
  }

  function publishResults(): void {
    const nearbyGateIds: string[] = [];
    const peripheralIds = { ...getState().peripheralIds };
    for (const gate of getState().gates) {
      const peripherals = listPeripherals(gate.controllerId);
      const peripheral =
        peripherals.find(
          ({ peripheralId }) => peripheralId === peripheralIds[gate.id]
        ) ?? peripherals[0];
      if (!peripheral) continue;
      nearbyGateIds.push(gate.id);
      peripheralIds[gate.id] = peripheral.peripheralId;
    }
    setState({
      nearbyGateIds,
      discoveredControllers: listDiscoveredControllers(),
    });
    void context.saveState({ peripheralIds });
    for (const notifyListener of listeners) notifyListener();
  }

  function updateScan(): void {
    if (context.isActive() && (appState.isInForeground() || retainCount > 0)) {
      stopScan ??= bluetooth.subscribeToScan(scanResults.recordScanResult);
    } else if (stopScan) {
      stopScan();
      stopScan = undefined;
      scanResults.clearResults();
    }
  }

  function subscribeToPeripherals(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function retainScan(): () => void {
    retainCount += 1;
    updateScan();
    return () => {
      retainCount -= 1;
      updateScan();
    };
  }

  function waitForPeripheralId(
    controllerId: string,
    timeoutMs: number
  ): Promise<string | null> {
    const findPeripheralId = (): string | null =>
      listPeripherals(controllerId)[0]?.peripheralId ?? null;
    if (timeoutMs <= 0 || findPeripheralId()) {
      return Promise.resolve(findPeripheralId());
    }

    return new Promise((resolve) => {
      const cancelTimer = clock.setTimer(finishWait, timeoutMs);
      const unsubscribe = subscribeToPeripherals(() => {
        if (findPeripheralId()) finishWait();
      });
      function finishWait(): void {
        resolve(findPeripheralId());
        cancelTimer();
        unsubscribe();
        releaseScan();
      }
      const releaseScan = retainScan();
    });
  }

  context.subscribeToState((state, previousState) => {
    if (state.gates !== previousState.gates) publishResults();
  });
  context.addCleanup(
    bluetooth.subscribeToState((bluetoothState) => {
      setState({ bluetoothState });
      if (bluetoothState !== 'on') scanResults.clearResults();
    })
  );
  context.addCleanup(
    bluetooth.subscribeToLocationOff((isLocationOff) =>
      setState({ isLocationOff })
    )
  );
  context.addCleanup(
    appState.subscribeToForeground((isInForeground) => {
      // Android sends no event for a permission that was granted in Settings.
      if (isInForeground) void bluetooth.getState();
      updateScan();
    })
  );
  context.addCleanup(updateScan);
  updateScan();

  return {
    listPeripherals,
    retainScan,
    waitForPeripheralId,
    subscribeToPeripherals,
    startDiscovery() {
      discoveryCount += 1;
      publishResults();
      return () => {
        discoveryCount -= 1;
        publishResults();
      };
    },
  };
}
