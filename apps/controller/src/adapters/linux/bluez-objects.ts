// The objects that the controller exports to BlueZ. See org.bluez.GattService(5),
// org.bluez.GattCharacteristic(5) and org.bluez.LEAdvertisement(5).
import {
  CHARACTERISTIC_UUIDS,
  MANUFACTURER_ID,
  MIN_MTU,
  SERVICE_UUID,
} from '@gatepost/protocol';
import {
  defineInterface,
  Variant,
  type DefinedInterface,
  type MessageBus,
  type MethodDefinition,
} from 'dbus-native';
import type {
  GattHandlers,
  ReadableCharacteristic,
} from '../../ports/bluetooth-peripheral.ts';
import { createDbusError, defineConstant } from './dbus.ts';

export const APPLICATION_PATH = '/app/gatepost/gatt';
export const ADVERTISEMENT_PATH = '/app/gatepost/advertisement';
const SERVICE_PATH = `${APPLICATION_PATH}/service`;

/** The kernel's default of 1.28 s would delay every connection. */
const ADVERTISING_INTERVAL_MS = 100;
/** Phones cache handles, and BlueZ otherwise assigns new ones at each registration. */
const SERVICE_HANDLE = 0x0100;

interface AccessOptions {
  /** The object path of the phone's org.bluez.Device1. */
  device: string;
  mtu?: number;
  offset?: number;
}

/** Returns null while the connection of `devicePath` is being closed. */
type GetHandlers = (devicePath: string) => GattHandlers | null;

function acceptAccess(
  getHandlers: GetHandlers,
  { device, offset = 0 }: AccessOptions
): GattHandlers {
  // A fragment fits one ATT packet, so no phone needs a long read or write.
  const handlers = offset === 0 ? getHandlers(device) : null;
  if (handlers) return handlers;
  throw createDbusError(
    'org.bluez.Error.NotPermitted',
    `access at offset ${offset} from ${device} is refused`
  );
}

function defineCharacteristic(
  uuid: string,
  flags: string[],
  methods: Record<string, MethodDefinition>
): DefinedInterface {
  return defineInterface({
    name: 'org.bluez.GattCharacteristic1',
    methods,
    properties: {
      UUID: defineConstant('s', uuid),
      Service: defineConstant('o', SERVICE_PATH),
      Flags: defineConstant('as', flags),
    },
  });
}

function defineReadableCharacteristic(
  name: ReadableCharacteristic,
  getHandlers: GetHandlers
): DefinedInterface {
  return defineCharacteristic(CHARACTERISTIC_UUIDS[name], ['read'], {
    ReadValue: {
      in: { options: 'a{sv}' },
      out: { value: 'ay' },
      handler({ options }: { options: AccessOptions }) {
        const { device, mtu = MIN_MTU } = options;
        const handlers = acceptAccess(getHandlers, options);
        return Buffer.from(handlers.handleRead(device, name, mtu));
      },
    },
  });
}

// With `write-without-response` among the flags, BlueZ acknowledges every write
// before calling WriteValue. The phone therefore polls for the response.
function defineRequestCharacteristic(
  getHandlers: GetHandlers
): DefinedInterface {
  const flags = ['write', 'write-without-response'];
  return defineCharacteristic(CHARACTERISTIC_UUIDS.request, flags, {
    WriteValue: {
      in: { value: 'ay', options: 'a{sv}' },
      handler: ({
        value,
        options,
      }: {
        value: Buffer;
        options: AccessOptions;
      }) =>
        acceptAccess(getHandlers, options).handleWrite(options.device, value),
    },
  });
}

export async function exportGattApplication(
  bus: MessageBus,
  getHandlers: GetHandlers
): Promise<void> {
  const service = defineInterface({
    name: 'org.bluez.GattService1',
    properties: {
      UUID: defineConstant('s', SERVICE_UUID),
      Primary: defineConstant('b', true),
      Handle: defineConstant('q', SERVICE_HANDLE),
    },
  });
  const characteristics = {
    challenge: defineReadableCharacteristic('challenge', getHandlers),
    request: defineRequestCharacteristic(getHandlers),
    response: defineReadableCharacteristic('response', getHandlers),
  };
  await bus.export(SERVICE_PATH, service);
  for (const [name, characteristic] of Object.entries(characteristics)) {
    await bus.export(`${SERVICE_PATH}/${name}`, characteristic);
  }
  bus.exportObjectManager(APPLICATION_PATH);
}

/** The flags, the service UUID and the manufacturer data fill all 31 bytes. */
export async function exportAdvertisement(
  bus: MessageBus,
  handlers: { getManufacturerData: () => Uint8Array; handleRelease: () => void }
): Promise<void> {
  const advertisement = defineInterface({
    name: 'org.bluez.LEAdvertisement1',
    methods: { Release: handlers.handleRelease },
    properties: {
      Type: defineConstant('s', 'peripheral'),
      Discoverable: defineConstant('b', true),
      ServiceUUIDs: defineConstant('as', [SERVICE_UUID]),
      MinInterval: defineConstant('u', ADVERTISING_INTERVAL_MS),
      MaxInterval: defineConstant('u', ADVERTISING_INTERVAL_MS),
      ManufacturerData: {
        type: 'a{qv}',
        access: 'read',
        get() {
          const data = Buffer.from(handlers.getManufacturerData());
          return [[MANUFACTURER_ID, new Variant('ay', data)]];
        },
      },
    },
  });
  await bus.export(ADVERTISEMENT_PATH, advertisement);
}
