import type { RadioListener } from '../../environment/radio/radio-central.ts';
import type {
  BleError,
  BleManager,
} from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';
import { MIN_MTU } from '@gatepost/protocol';
import { isAppActive } from '../devices/fake-device.ts';
import { createBleError } from './ble-errors.ts';
import type { FakeBleContext } from './fake-ble-context.ts';

export interface FakeBleScanning extends Pick<
  BleManager,
  'startDeviceScan' | 'stopDeviceScan'
> {
  handleRadioEvent: RadioListener;
}

type ScanListener = Parameters<BleManager['startDeviceScan']>[2];

const ANDROID_MAX_SCAN_STARTS = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;
/** The worst case: the limit and the effect of a downgrade vary by version. */
const ANDROID_SCAN_DOWNGRADE_MS = 300_000;

export function createFakeBleScanning(
  context: FakeBleContext
): FakeBleScanning {
  const { device, central, clock, quirks } = context;
  const reportedAddresses = new Set<string>();
  // As in the library, a second start without a stop leaks the first listener.
  const listeners: ScanListener[] = [];
  let recentStartsMs: number[] = [];
  let allowDuplicates = false;

  function registerAndroidStart(): BleError | null {
    if (quirks.isLocationOff) return createBleError('LocationServicesDisabled');
    const timeMs = clock.getMonotonicMs();
    recentStartsMs = recentStartsMs.filter(
      (startMs) => timeMs - startMs < ANDROID_SCAN_WINDOW_MS
    );
    if (recentStartsMs.length >= ANDROID_MAX_SCAN_STARTS)
      return createBleError('ScanStartFailed');
    recentStartsMs.push(timeMs);
    return null;
  }

  function isScanDowngraded(): boolean {
    const startMs = recentStartsMs.at(-1) ?? Infinity;
    return clock.getMonotonicMs() - startMs > ANDROID_SCAN_DOWNGRADE_MS;
  }

  return {
    async startDeviceScan(_serviceUuids, options, listener) {
      listeners.push(listener);
      reportedAddresses.clear();
      allowDuplicates = options.allowDuplicates;
      const error =
        context.findStateError() ??
        (device.platform === 'android' ? registerAndroidStart() : null);
      // A scan error reaches the listener; the promise still resolves.
      if (error === null) await central.setScanning(true);
      else clock.setTimer(() => listener(error, null), 0);
    },
    async stopDeviceScan() {
      listeners.pop();
      await central.setScanning(false);
    },
    handleRadioEvent(event) {
      if (event.type !== 'advertisement' || isScanDowngraded()) return;
      const { address, rssiDbm, manufacturerData } = event;
      // iOS ignores `allowDuplicates` in the background.
      const isDeduplicated =
        device.platform === 'ios' &&
        !(allowDuplicates && isAppActive(device.settings.getState()));
      if (isDeduplicated && reportedAddresses.has(address)) return;
      reportedAddresses.add(address);
      quirks.isPeripheralCacheCleared = false;
      for (const listener of [...listeners]) {
        listener(null, {
          id: address,
          rssi: rssiDbm,
          mtu: MIN_MTU,
          manufacturerData,
        });
      }
    },
  };
}
