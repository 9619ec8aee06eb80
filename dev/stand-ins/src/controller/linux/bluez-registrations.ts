// Reads an application's objects as bluetoothd does, with the signatures of
// org.bluez.GattService(5), GattCharacteristic(5) and LEAdvertisement(5).
import {
  createDbusError,
  getRemoteInterface,
  type RemoteInterface,
} from '@gatepost/controller/adapters/linux/dbus';
import type { MessageBus, Variant } from 'dbus-native';
import { readVariant, type VariantDictionary } from './dbus-values.ts';

export interface RegisteredCharacteristic {
  serviceUuid: string;
  uuid: string;
  flags: string[];
  remote: RemoteInterface;
}

export interface RegisteredAdvertisement {
  type: string;
  serviceUuids: string[];
  manufacturerId: number;
  manufacturerData: Uint8Array;
  maxIntervalMs: number;
}

interface ObjectAddress {
  destination: string;
  path: string;
}

type ObjectTree = Record<string, Partial<Record<string, VariantDictionary>>>;

const CHARACTERISTIC_INTERFACE = 'org.bluez.GattCharacteristic1';
const MAX_ADVERTISEMENT_BYTES = 31;
/** The flags, and the headers of the UUID list and the manufacturer data. */
const ADVERTISEMENT_OVERHEAD_BYTES = 3 + 2 + 4;

export async function readApplication(
  bus: MessageBus,
  address: ObjectAddress
): Promise<RegisteredCharacteristic[]> {
  const objects = await getRemoteInterface(bus, {
    ...address,
    interface: 'org.freedesktop.DBus.ObjectManager',
  }).callMethod<ObjectTree>('GetManagedObjects');

  return Object.entries(objects).flatMap(([path, interfaces]) => {
    const properties = interfaces[CHARACTERISTIC_INTERFACE];
    if (!properties) return [];
    const servicePath = readVariant<string>(properties, 'Service', 'o');
    const service = objects[servicePath]?.['org.bluez.GattService1'];
    if (!readVariant(service, 'Primary', 'b')) return [];
    return {
      serviceUuid: readVariant<string>(service, 'UUID', 's'),
      uuid: readVariant<string>(properties, 'UUID', 's'),
      flags: readVariant<string[]>(properties, 'Flags', 'as'),
      remote: getRemoteInterface(bus, {
        ...address,
        path,
        interface: CHARACTERISTIC_INTERFACE,
      }),
    };
  });
}

export async function readAdvertisement(
  bus: MessageBus,
  address: ObjectAddress
): Promise<RegisteredAdvertisement> {
  const properties = await getRemoteInterface(bus, {
    ...address,
    interface: 'org.freedesktop.DBus.Properties',
  }).callMethod<VariantDictionary>('GetAll', 's', 'org.bluez.LEAdvertisement1');
  const serviceUuids = readVariant<string[]>(properties, 'ServiceUUIDs', 'as');
  const [[manufacturerId, data]] = readVariant<[[number, Variant]]>(
    properties,
    'ManufacturerData',
    'a{qv}'
  );
  const manufacturerData = readVariant<Buffer>({ data }, 'data', 'ay');
  const byteCount =
    ADVERTISEMENT_OVERHEAD_BYTES +
    16 * serviceUuids.length +
    manufacturerData.length;
  if (byteCount > MAX_ADVERTISEMENT_BYTES) {
    throw createDbusError('org.bluez.Error.InvalidLength');
  }
  return {
    type: readVariant(properties, 'Type', 's'),
    serviceUuids,
    manufacturerId,
    manufacturerData,
    maxIntervalMs: readVariant(properties, 'MaxInterval', 'u'),
  };
}
