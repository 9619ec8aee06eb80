// A stand-in for bluetoothd, written from org.bluez.Adapter(5), Device(5),
// GattManager(5), GattCharacteristic(5) and LEAdvertisingManager(5).
import {
  createDbusError,
  type RemoteInterface,
} from '@gatepost/controller/adapters/linux/dbus';
import { SERVICE_UUID } from '@gatepost/protocol';
import {
  defineInterface,
  Variant,
  type DefinedInterface,
  type MessageBus,
} from 'dbus-native';
import {
  readAdvertisement,
  readApplication,
  type RegisteredAdvertisement,
  type RegisteredCharacteristic,
} from './bluez-registrations.ts';

const ADAPTER_PATH = '/org/bluez/hci0';

/** A phone's connection, as the GATT server of bluetoothd sees it. */
export interface FakeBluezDevice {
  readonly mtu: number;
  isConnected(): boolean;
  readValue(uuid: string): Promise<Uint8Array>;
  /** Returns before the application has handled the value, as BlueZ does. */
  writeValue(uuid: string, value: Uint8Array): void;
  disconnectDevice(): void;
}

export interface FakeBluez {
  /** Null while nothing is on the air. */
  getAdvertisement(): RegisteredAdvertisement | null;
  isPairable(): boolean;
  connectDevice(mtu: number): Promise<FakeBluezDevice>;
  stopDaemon(): Promise<void>;
}

interface Registry<Registration> {
  definition: DefinedInterface;
  getRegistration(): Registration | null;
}

/** Defines `Register<objectName>` and `Unregister<objectName>` for one client. */
function defineRegistry<Registration>(
  name: string,
  objectName: string,
  readObject: (address: {
    destination: string;
    path: string;
  }) => Promise<Registration>
): Registry<Registration> {
  let entry: { sender: string; registration: Registration } | null = null;
  const definition = defineInterface({
    name,
    methods: {
      [`Register${objectName}`]: {
        in: { path: 'o', options: 'a{sv}' },
        async handler({ path }: { path: string }, { sender = '' }) {
          if (entry?.sender === sender) {
            throw createDbusError('org.bluez.Error.AlreadyExists');
          }
          const registration = await readObject({ destination: sender, path });
          entry = { sender, registration };
        },
      },
      [`Unregister${objectName}`]: {
        in: { path: 'o' },
        handler(_parameters, { sender }) {
          if (entry?.sender !== sender) {
            throw createDbusError('org.bluez.Error.DoesNotExist');
          }
          entry = null;
        },
      },
    },
  });
  return { definition, getRegistration: () => entry?.registration ?? null };
}

async function exportDevice(
  bus: MessageBus,
  { path, mtu }: { path: string; mtu: number },
  characteristics: RegisteredCharacteristic[]
): Promise<FakeBluezDevice> {
  const options = {
    device: new Variant('o', path),
    link: new Variant('s', 'LE'),
    mtu: new Variant('q', mtu),
  };
  let isConnected = true;

  function disconnectDevice(): void {
    // bluetoothd reports success here, though Device(5) lists NotConnected.
    if (!isConnected) return;
    isConnected = false;
    bus.emitPropertiesChanged(path, 'org.bluez.Device1', { Connected: false });
  }

  function findCharacteristic(uuid: string, flag: string): RemoteInterface {
    const characteristic = characteristics.find(
      (item) => item.serviceUuid === SERVICE_UUID && item.uuid === uuid
    );
    if (characteristic?.flags.includes(flag)) return characteristic.remote;
    throw new Error(`no characteristic ${uuid} with flag ${flag}`);
  }

  await bus.export(
    path,
    defineInterface({
      name: 'org.bluez.Device1',
      methods: { Disconnect: disconnectDevice },
      properties: {
        Connected: { type: 'b', access: 'read', get: () => isConnected },
      },
    })
  );

  return {
    mtu,
    disconnectDevice,
    isConnected: () => isConnected,
    readValue: (uuid) =>
      findCharacteristic(uuid, 'read').callMethod(
        'ReadValue',
        'a{sv}',
        options
      ),
    writeValue(uuid, value) {
      findCharacteristic(uuid, 'write-without-response')
        .callMethod('WriteValue', 'aya{sv}', Buffer.from(value), options)
        // BlueZ requests no reply to such a write.
        .catch(() => {});
    },
  };
}

export async function startFakeBluez(bus: MessageBus): Promise<FakeBluez> {
  let isRadioAdvertising = false;
  let deviceCount = 0;
  const adapter = defineInterface({
    name: 'org.bluez.Adapter1',
    properties: {
      Powered: { type: 'b', value: false },
      Pairable: { type: 'b', value: true },
    },
  });
  const applications = defineRegistry(
    'org.bluez.GattManager1',
    'Application',
    (address) => readApplication(bus, address)
  );
  const advertisements = defineRegistry(
    'org.bluez.LEAdvertisingManager1',
    'Advertisement',
    async (address) => {
      const advertisement = await readAdvertisement(bus, address);
      isRadioAdvertising = adapter.impl.Powered === true;
      return advertisement;
    }
  );

  function getAdvertisement(): RegisteredAdvertisement | null {
    return isRadioAdvertising ? advertisements.getRegistration() : null;
  }

  bus.exportObjectManager('/');
  await bus.export(ADAPTER_PATH, adapter);
  await bus.export(ADAPTER_PATH, applications.definition);
  await bus.export(ADAPTER_PATH, advertisements.definition);
  await bus.ownName('org.bluez');

  return {
    getAdvertisement,
    isPairable: () => adapter.impl.Pairable === true,
    stopDaemon: () => bus.close(),

    connectDevice(mtu) {
      if (getAdvertisement()?.type !== 'peripheral') {
        throw new Error('adapter sends no connectable advertisement');
      }
      // A radio stops advertising when a central connects.
      isRadioAdvertising = false;
      const suffix = String(++deviceCount).padStart(2, '0');
      const path = `${ADAPTER_PATH}/dev_40_00_00_00_00_${suffix}`;
      const characteristics = applications.getRegistration() ?? [];
      return exportDevice(bus, { path, mtu }, characteristics);
    },
  };
}
