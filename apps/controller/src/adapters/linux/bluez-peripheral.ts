import { createTimer, SECOND_MS, type Clock } from '@gatepost/protocol';
import { Variant, type MessageBus } from 'dbus-native';
import type {
  BluetoothPeripheral,
  GattHandlers,
} from '../../ports/bluetooth-peripheral.ts';
import type { Logger } from '../../ports/logger.ts';
import {
  ADVERTISEMENT_PATH,
  APPLICATION_PATH,
  exportAdvertisement,
  exportGattApplication,
} from './bluez-objects.ts';
import {
  getRemoteInterface,
  ignoreError,
  type RemoteInterface,
} from './dbus.ts';
import { createServiceWatcher } from './service-watcher.ts';
import { createTaskQueue } from './task-queue.ts';

const BLUEZ = 'org.bluez';
const RETRY_DELAY_MS = 5 * SECOND_MS;

interface BluezPeripheralOptions {
  bus: MessageBus;
  /** For example hci0. */
  adapterName: string;
  clock: Clock;
  logger: Logger;
}

/**
 * Keeps the GATT service and the advertisement registered with BlueZ. While
 * bluetoothd or its adapter is missing it retries, so internet opens still work.
 */
export function createBluezPeripheral({
  bus,
  adapterName,
  clock,
  logger,
}: BluezPeripheralOptions): BluetoothPeripheral {
  const adapterPath = `/org/bluez/${adapterName}`;
  const adapter = getInterface(adapterPath, 'Adapter1');
  const gattManager = getInterface(adapterPath, 'GattManager1');
  const advertisingManager = getInterface(adapterPath, 'LEAdvertisingManager1');
  /** By device path. BlueZ takes two seconds to complete a disconnection. */
  const connections = new Map<string, 'open' | 'closing'>();
  const retryTimer = createTimer(clock, startRegistration);
  const bluez = createServiceWatcher({
    bus,
    serviceName: BLUEZ,
    managerPath: '/',
    handleObjectChange,
    handleServiceStart: startRegistration,
    handleServiceStop() {
      logger.error({}, 'bluetoothd stopped');
      for (const devicePath of connections.keys()) removeConnection(devicePath);
      scheduleRegistration();
    },
  });
  const enqueueTask = createTaskQueue((error) => {
    logger.error({ cause: String(error) }, 'BlueZ call failed');
    scheduleRegistration();
  });
  let handlers: GattHandlers | null = null;
  let manufacturerData: Uint8Array = new Uint8Array();
  let isAdvertisementRegistered = false;

  function getInterface(path: string, name: string): RemoteInterface {
    const address = { destination: BLUEZ, path, interface: `${BLUEZ}.${name}` };
    return getRemoteInterface(bus, address);
  }

  function startRegistration(): void {
    void enqueueTask(registerObjects);
  }

  function scheduleRegistration(): void {
    if (handlers) retryTimer.startTimer(RETRY_DELAY_MS);
  }

  function addConnection(devicePath: string): void {
    if (connections.has(devicePath)) return;
    connections.set(devicePath, 'open');
    handlers?.handleConnect(devicePath);
    // A radio stops advertising when a phone connects, and the kernel resumes
    // only at the disconnection. A new registration resumes at once.
    void enqueueTask(registerAdvertisement);
  }

  function removeConnection(devicePath: string): void {
    if (!connections.delete(devicePath)) return;
    handlers?.handleDisconnect(devicePath);
    // A radio at its connection limit has refused the latest registration.
    void enqueueTask(async () => {
      if (bluez.isLoaded() && !isAdvertisementRegistered)
        await registerObjects();
    });
  }

  function handleObjectChange(path: string, changedNames?: string[]): void {
    if (path.startsWith(`${adapterPath}/`)) {
      if (bluez.getProperties(path, 'Device1').Connected) addConnection(path);
      else removeConnection(path);
    } else if (
      path === adapterPath &&
      (changedNames?.includes('Powered') ?? true)
    ) {
      if (bluez.getProperties(path, 'Adapter1').Powered) startRegistration();
      else scheduleRegistration();
    }
  }

  async function unregisterAdvertisement(): Promise<void> {
    isAdvertisementRegistered = false;
    await ignoreError(
      'org.bluez.Error.DoesNotExist',
      advertisingManager.callMethod(
        'UnregisterAdvertisement',
        'o',
        ADVERTISEMENT_PATH
      )
    );
  }

  async function registerAdvertisement(): Promise<void> {
    if (handlers === null || manufacturerData.length === 0) return;
    await unregisterAdvertisement();
    await advertisingManager.callMethod(
      'RegisterAdvertisement',
      'oa{sv}',
      ADVERTISEMENT_PATH,
      {}
    );
    isAdvertisementRegistered = true;
  }

  async function registerObjects(): Promise<void> {
    if (handlers === null) return;
    if (!bluez.isLoaded()) {
      await bluez.loadObjects();
      for (const path of bluez.listPaths('Device1')) handleObjectChange(path);
    }
    retryTimer.cancelTimer();
    await adapter.setProperty('Powered', new Variant('b', true));
    await adapter.setProperty('Pairable', new Variant('b', false));
    await ignoreError(
      'org.bluez.Error.AlreadyExists',
      gattManager.callMethod(
        'RegisterApplication',
        'oa{sv}',
        APPLICATION_PATH,
        {}
      )
    );
    await registerAdvertisement();
  }

  async function unregisterObjects(): Promise<void> {
    bluez.unloadObjects();
    connections.clear();
    await unregisterAdvertisement();
    await gattManager.callMethod(
      'UnregisterApplication',
      'o',
      APPLICATION_PATH
    );
  }

  return {
    async startService(gattHandlers) {
      handlers = gattHandlers;
      await exportGattApplication(bus, (devicePath) => {
        // A phone's first access can precede the signal of its connection.
        addConnection(devicePath);
        return connections.get(devicePath) === 'open' ? handlers : null;
      });
      await exportAdvertisement(bus, {
        getManufacturerData: () => manufacturerData,
        handleRelease: scheduleRegistration,
      });
      await enqueueTask(registerObjects);
    },

    setAdvertisement(data) {
      manufacturerData = data;
      return enqueueTask(registerAdvertisement);
    },

    closeConnection(devicePath) {
      connections.set(devicePath, 'closing');
      void getInterface(devicePath, 'Device1')
        .callMethod('Disconnect')
        .catch((error: unknown) => {
          logger.warn({ cause: String(error) }, 'BlueZ disconnection failed');
        })
        .then(() => {
          // A device that was already disconnected causes no signal.
          if (connections.get(devicePath) === 'closing') {
            removeConnection(devicePath);
          }
        });
    },

    stopService() {
      handlers = null;
      retryTimer.cancelTimer();
      return enqueueTask(unregisterObjects);
    },
  };
}
