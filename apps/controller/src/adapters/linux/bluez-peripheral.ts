import { createTimer, SECOND_MS, type Clock } from '@gatepost/protocol';
import { Variant, type ManagedObjects, type MessageBus } from 'dbus-native';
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
  const retryTimer = createTimer(
    clock,
    () => void enqueueTask(registerObjects)
  );
  const enqueueTask = createTaskQueue((error) => {
    logger.error({ cause: String(error) }, 'BlueZ call failed');
    scheduleRegistration();
  });
  let handlers: GattHandlers | null = null;
  let manufacturerData: Uint8Array = new Uint8Array();
  let bluezObjects: ManagedObjects | null = null;

  function getInterface(path: string, name: string): RemoteInterface {
    const address = { destination: BLUEZ, path, interface: `${BLUEZ}.${name}` };
    return getRemoteInterface(bus, address);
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
    if (connections.delete(devicePath)) handlers?.handleDisconnect(devicePath);
  }

  function handleObjectChange(path: string): void {
    const interfaces = bluezObjects?.get(path);
    if (path === adapterPath) {
      if (!interfaces?.[`${BLUEZ}.Adapter1`]?.Powered) scheduleRegistration();
    } else if (path.startsWith(`${adapterPath}/`)) {
      if (interfaces?.[`${BLUEZ}.Device1`]?.Connected) addConnection(path);
      else removeConnection(path);
    }
  }

  function stopWatchingBluez(): void {
    void bluezObjects?.close();
    bluezObjects = null;
    for (const devicePath of connections.keys()) removeConnection(devicePath);
  }

  async function watchBluez(): Promise<void> {
    bluezObjects = await bus.objects(BLUEZ, '/');
    for (const eventName of ['added', 'changed', 'removed']) {
      bluezObjects.on(eventName, handleObjectChange);
    }
    bluezObjects.on('stale', () => {
      stopWatchingBluez();
      scheduleRegistration();
    });
    bluezObjects.paths().forEach(handleObjectChange);
  }

  async function unregisterAdvertisement(): Promise<void> {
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
  }

  async function registerObjects(): Promise<void> {
    if (handlers === null) return;
    if (bluezObjects === null) await watchBluez();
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
    stopWatchingBluez();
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
