import type {
  AndroidPermission,
  BluetoothLibrary,
} from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';
import { requestPermission } from '../devices/fake-device.ts';
import type { BluetoothQuirks, FakeBleContext } from './fake-ble-context.ts';
import {
  createFakeBleManager,
  type FakeBleManager,
} from './fake-ble-manager.ts';

/** The argument of `createBluetoothAdapter` for one run of the app's process. */
export interface FakeBluetoothLibrary extends BluetoothLibrary {
  readonly quirks: BluetoothQuirks;
  /** Releases the radio, as the system does when the process ends. */
  destroyManager(): Promise<void>;
}

export interface FakeBluetoothOptions extends Pick<
  FakeBleContext,
  'device' | 'central' | 'clock'
> {
  androidApiLevel?: number;
}

export function createFakeBluetoothLibrary(
  options: FakeBluetoothOptions
): FakeBluetoothLibrary {
  const { device, androidApiLevel = 35 } = options;
  const quirks = {
    isLocationOff: false,
    isPeripheralCacheCleared: false,
    iosMtu: 185,
  };
  let manager: FakeBleManager | undefined;
  let isPromptRecorded = false;

  /** Android 12 replaced the location permission with two Bluetooth permissions. */
  function isPermissionDeclared(permission: AndroidPermission): boolean {
    return permission.includes(
      androidApiLevel >= 31 ? 'BLUETOOTH' : 'LOCATION'
    );
  }

  return {
    quirks,
    androidApiLevel: device.platform === 'android' ? androidApiLevel : null,
    createManager: () =>
      (manager ??= createFakeBleManager({ ...options, quirks })),
    destroyManager: async () => manager?.destroy(),
    androidPermissions: {
      check: (permission) =>
        Promise.resolve(
          isPermissionDeclared(permission) &&
            device.settings.getState().bluetoothPermission === 'granted'
        ),
      requestMultiple: (permissions) =>
        Promise.resolve(
          permissions.every(isPermissionDeclared) &&
            requestPermission(device, 'bluetoothPermission')
        ),
    },
    // A decided permission implies that an earlier run showed the prompt.
    keyValueStore: {
      getItemAsync() {
        const isDecided =
          device.settings.getState().bluetoothPermission !== 'undetermined';
        return Promise.resolve(isPromptRecorded || isDecided ? 'true' : null);
      },
      setItemAsync() {
        isPromptRecorded = true;
        return Promise.resolve();
      },
    },
  };
}
