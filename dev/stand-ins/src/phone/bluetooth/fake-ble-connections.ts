import type { RadioListener } from '../../environment/radio/radio-central.ts';
import type {
  BleDevice,
  BleManager,
} from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';
import {
  applyTimeout,
  CHARACTERISTIC_UUIDS,
  MIN_MTU,
  SERVICE_UUID,
  TimeoutError,
} from '@gatepost/protocol';
import { createBleError } from './ble-errors.ts';
import type { FakeBleContext } from './fake-ble-context.ts';

export interface FakeBleConnections extends Omit<
  BleManager,
  'onStateChange' | 'startDeviceScan' | 'stopDeviceScan'
> {
  handleRadioEvent: RadioListener;
}

interface Connection {
  mtu: number;
  isDiscovered: boolean;
}

const GATT_ERROR_CODE = 133;

function describeDevice(id: string, mtu: number): BleDevice {
  return { id, mtu, rssi: null, manufacturerData: null };
}

export function createFakeBleConnections(
  context: FakeBleContext
): FakeBleConnections {
  const { central, clock, quirks } = context;
  const isAndroid = context.device.platform === 'android';
  const connections = new Map<string, Connection>();
  const subscriptions = new Set<{ id: string; listener: () => void }>();

  function assertPoweredOn(): void {
    const error = context.findStateError();
    if (error !== null) throw error;
  }

  async function runConnected<T>(
    id: string,
    runOperation: (connection: Connection) => Promise<T>
  ): Promise<T> {
    assertPoweredOn();
    const connection = connections.get(id);
    if (connection === undefined) throw createBleError('DeviceNotConnected');
    return runOperation(connection).catch(() => {
      throw createBleError('DeviceDisconnected');
    });
  }

  function findCharacteristic<Name extends keyof typeof CHARACTERISTIC_UUIDS>(
    { isDiscovered }: Connection,
    serviceUuid: string,
    characteristicUuid: string,
    allowedNames: Name[]
  ): Name {
    if (!isDiscovered || serviceUuid !== SERVICE_UUID)
      throw createBleError('ServiceNotFound');
    const name = allowedNames.find(
      (candidate) => CHARACTERISTIC_UUIDS[candidate] === characteristicUuid
    );
    if (name === undefined) throw createBleError('CharacteristicNotFound');
    return name;
  }

  function createWriter(
    withResponse: boolean
  ): BleManager['writeCharacteristicWithResponseForDevice'] {
    return (id, serviceUuid, characteristicUuid, base64Value) =>
      runConnected(id, (connection) => {
        findCharacteristic(connection, serviceUuid, characteristicUuid, [
          'request',
        ]);
        return central.writeValue(id, base64Value, withResponse);
      });
  }

  return {
    async connectToDevice(id, { timeout }) {
      assertPoweredOn();
      if (!isAndroid && quirks.isPeripheralCacheCleared)
        throw createBleError('DeviceNotFound');
      // iOS reuses an existing connection; on Android `openLink` drops it.
      const connection = connections.get(id);
      if (!isAndroid && connection) return describeDevice(id, connection.mtu);
      try {
        await applyTimeout(clock, central.openLink(id), timeout, 'openLink');
      } catch (error) {
        if (error instanceof TimeoutError) {
          await central.closeLink(id);
          throw createBleError(
            isAndroid ? 'OperationCancelled' : 'OperationTimedOut'
          );
        }
        throw isAndroid
          ? createBleError('DeviceDisconnected', GATT_ERROR_CODE)
          : createBleError('DeviceConnectionFailed');
      }
      connections.set(id, { mtu: MIN_MTU, isDiscovered: false });
      return describeDevice(id, MIN_MTU);
    },
    async cancelDeviceConnection(id) {
      const wasConnected = connections.has(id);
      await central.closeLink(id);
      if (isAndroid && !wasConnected)
        throw createBleError('DeviceNotConnected');
    },
    onDeviceDisconnected(id, listener) {
      const subscription = { id, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    discoverAllServicesAndCharacteristicsForDevice: (id) =>
      runConnected(id, async (connection) => {
        connection.mtu = await central.discoverServices(
          id,
          isAndroid ? connection.mtu : quirks.iosMtu
        );
        connection.isDiscovered = true;
        return describeDevice(id, connection.mtu);
      }),
    requestMTUForDevice: (id, mtu) =>
      runConnected(id, async (connection) => {
        if (isAndroid) connection.mtu = await central.exchangeMtu(id, mtu);
        return describeDevice(id, connection.mtu);
      }),
    readCharacteristicForDevice: (id, serviceUuid, characteristicUuid) =>
      runConnected(id, (connection) => {
        const name = findCharacteristic(
          connection,
          serviceUuid,
          characteristicUuid,
          ['challenge', 'response']
        );
        return central.readValue(id, name).then((value) => ({ value }));
      }),
    writeCharacteristicWithResponseForDevice: createWriter(true),
    writeCharacteristicWithoutResponseForDevice: createWriter(false),
    handleRadioEvent({ type, address }) {
      if (type !== 'disconnect' || !connections.delete(address)) return;
      for (const { id, listener } of [...subscriptions]) {
        if (id === address) listener();
      }
    },
  };
}
