import type {
  BleManager,
  BleManagerState,
} from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';
import { requestPermission } from '../devices/fake-device.ts';
import { createBleError } from './ble-errors.ts';
import { createFakeBleConnections } from './fake-ble-connections.ts';
import type { FakeBleContext } from './fake-ble-context.ts';
import { createFakeBleScanning } from './fake-ble-scanning.ts';

export interface FakeBleManager extends BleManager {
  destroy(): Promise<void>;
}

/** react-native-ble-plx's `BleManager` on the simulated radio. */
export function createFakeBleManager(
  options: Omit<FakeBleContext, 'findStateError'>
): FakeBleManager {
  const { device, central } = options;
  const stateListeners = new Set<(state: BleManagerState) => void>();
  let state: BleManagerState = 'Unknown';

  function computeState(): BleManagerState {
    const { isBluetoothOn, bluetoothPermission } = device.settings.getState();
    // Only iOS reflects the permission in the state.
    if (device.platform === 'ios' && bluetoothPermission !== 'granted')
      return 'Unauthorized';
    return isBluetoothOn ? 'PoweredOn' : 'PoweredOff';
  }

  function updateState(): void {
    const previousState = state;
    state = computeState();
    if (context.findStateError() !== null) void central.resetRadio();
    if (state === previousState) return;
    for (const listener of [...stateListeners]) listener(state);
  }

  const context: FakeBleContext = {
    ...options,
    findStateError() {
      if (state === 'Unknown') return createBleError('BluetoothInUnknownState');
      if (device.settings.getState().bluetoothPermission !== 'granted') {
        return createBleError('BluetoothUnauthorized');
      }
      return state === 'PoweredOn'
        ? null
        : createBleError('BluetoothPoweredOff');
    },
  };
  const scanning = createFakeBleScanning(context);
  const connections = createFakeBleConnections(context);
  const unsubscribeCallbacks = [
    central.subscribeToEvents(scanning.handleRadioEvent),
    central.subscribeToEvents(connections.handleRadioEvent),
    device.settings.subscribe(updateState),
  ];

  // iOS prompts on construction, and reports `Unknown` until it has an answer.
  if (device.platform === 'android') updateState();
  const firstReport = Promise.resolve().then(() => {
    if (device.platform === 'ios')
      requestPermission(device, 'bluetoothPermission');
    updateState();
  });

  return {
    ...scanning,
    ...connections,
    onStateChange(listener, emitCurrentState) {
      stateListeners.add(listener);
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    async destroy() {
      await firstReport;
      state = 'Unknown';
      stateListeners.clear();
      for (const unsubscribeListener of unsubscribeCallbacks)
        unsubscribeListener();
      await central.resetRadio();
    },
  };
}
