import type { BluetoothCentral, ScanResult } from '@gatepost/client';
import {
  decodeAdvertisement,
  decodeBase64,
  MANUFACTURER_ID,
  SERVICE_UUID,
  type Clock,
} from '@gatepost/protocol';
import { createStore } from 'zustand/vanilla';
import { isBleError, type BleDevice } from './bluetooth-library.ts';
import type { StateMonitor } from './state-monitor.ts';

export type SharedScan = Pick<
  BluetoothCentral,
  'subscribeToScan' | 'subscribeToLocationOff' | 'getScanDurationMs'
>;

const LOW_LATENCY_SCAN_MODE = 2;
const LOCATION_OFF_ERROR_CODE = 601;
/** Android rejects the sixth scan start within 30 s. */
const MAX_SCAN_STARTS = 5;
const SCAN_START_WINDOW_MS = 30_500;
const SCAN_RETRY_DELAY_MS = 7000;
/** Scan errors reach the listener after the start call has resolved. */
const SCAN_ERROR_WINDOW_MS = 1000;
/** Android silently downgrades a long scan, whose results then become too rare. */
const SCAN_RESTART_INTERVAL_MS = 240_000;

function parseScanResult({
  id,
  rssi,
  manufacturerData,
}: BleDevice): ScanResult | null {
  // iOS reports 127 when it has no RSSI reading.
  if (manufacturerData === null || rssi === null || rssi > 0) return null;
  const data = decodeBase64(manufacturerData);
  const [lowByte = 0, highByte = 0] = data;
  if (((highByte << 8) | lowByte) !== MANUFACTURER_ID) return null;
  const advertisement = decodeAdvertisement(data.subarray(2));
  return advertisement && { ...advertisement, peripheralId: id, rssiDbm: rssi };
}

/** Runs one scan while Bluetooth is on and there is at least one subscriber. */
export function createSharedScan(
  monitor: StateMonitor,
  clock: Clock,
  isAndroid: boolean
): SharedScan {
  const listeners = new Set<(result: ScanResult) => void>();
  const locationOffStore = createStore(() => false);
  let recentStartsMs: number[] = [];
  let activeScan: { startedAtMs: number } | null = null;
  let cancelTimer: (() => void) | undefined;
  let unsubscribeFromState: (() => void) | undefined;

  function stopScan(): void {
    cancelTimer?.();
    if (activeScan === null) return;
    activeScan = null;
    // A rejection means that the system has already stopped the scan.
    monitor
      .getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  function getStartDelayMs(): number {
    const oldestStartMs = recentStartsMs.at(-MAX_SCAN_STARTS);
    if (!isAndroid || oldestStartMs === undefined) return 0;
    return oldestStartMs + SCAN_START_WINDOW_MS - clock.getMonotonicMs();
  }

  function restartScan(): void {
    stopScan();
    startScan();
  }

  function startScan(): void {
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      cancelTimer = clock.setTimer(startScan, delayMs);
      return;
    }
    const scan = { startedAtMs: clock.getMonotonicMs() };
    activeScan = scan;
    recentStartsMs = [...recentStartsMs, scan.startedAtMs].slice(
      -MAX_SCAN_STARTS
    );
    cancelTimer = clock.setTimer(() => {
      locationOffStore.setState(false);
      if (isAndroid) {
        cancelTimer = clock.setTimer(restartScan, SCAN_RESTART_INTERVAL_MS);
      }
    }, SCAN_ERROR_WINDOW_MS);

    function handleError(error: unknown): void {
      if (activeScan !== scan) return;
      stopScan();
      cancelTimer = clock.setTimer(startScan, SCAN_RETRY_DELAY_MS);
      locationOffStore.setState(
        isBleError(error) && error.errorCode === LOCATION_OFF_ERROR_CODE
      );
    }

    monitor
      .getManager()
      .startDeviceScan(
        [SERVICE_UUID],
        { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE },
        (error, device) => {
          if (error !== null) return handleError(error);
          const result = device && parseScanResult(device);
          if (!result) return;
          for (const listener of [...listeners]) listener(result);
        }
      )
      .catch(handleError);
  }

  return {
    subscribeToScan(listener) {
      listeners.add(listener);
      unsubscribeFromState ??= monitor.subscribeToState((state) => {
        stopScan();
        if (state === 'on') startScan();
      });
      // The scan stops at once: Android suspends timers in the background, so
      // a delayed stop would leave the radio scanning.
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        unsubscribeFromState?.();
        unsubscribeFromState = undefined;
        stopScan();
      };
    },
    subscribeToLocationOff: (listener) =>
      locationOffStore.subscribe((isLocationOff) => listener(isLocationOff)),
    getScanDurationMs: () =>
      activeScan && clock.getMonotonicMs() - activeScan.startedAtMs,
  };
}
