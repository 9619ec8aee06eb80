import {
  DBusError,
  type MessageBus,
  type PropertyDefinition,
  type Variant,
} from 'dbus-native';

const PROPERTIES_INTERFACE = 'org.freedesktop.DBus.Properties';
const CALL_TIMEOUT_MS = 25_000;

/** One interface of one object of another D-Bus service. */
export interface RemoteInterface {
  callMethod<Result = void>(
    member: string,
    signature?: string,
    ...body: unknown[]
  ): Promise<Result>;
  getProperty<Value>(name: string): Promise<Value>;
  setProperty(name: string, value: Variant): Promise<void>;
}

/** Needs no introspection, so the service may be absent at this point. */
export function getRemoteInterface(
  bus: MessageBus,
  address: { destination: string; path: string; interface: string }
): RemoteInterface {
  const getProperties = (): RemoteInterface =>
    getRemoteInterface(bus, { ...address, interface: PROPERTIES_INTERFACE });

  return {
    callMethod: async (member, signature, ...body) =>
      bus.invoke<never>(
        { ...address, member, signature, body },
        { timeout: CALL_TIMEOUT_MS }
      ),
    getProperty: (name) =>
      getProperties().callMethod('Get', 'ss', address.interface, name),
    setProperty: (name, value) =>
      getProperties().callMethod('Set', 'ssv', address.interface, name, value),
  };
}

/** Resolves to null if `call` fails with the D-Bus error `errorName`. */
export async function ignoreError<Result>(
  errorName: string,
  call: Promise<Result>
): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof DBusError && error.dbusName === errorName) return null;
    throw error;
  }
}

/** Thrown by an exported method, it becomes the error reply `dbusName`. */
export function createDbusError(dbusName: string, message = dbusName): Error {
  return Object.assign(new Error(message), { dbusName });
}

export function defineConstant(
  type: string,
  value: unknown
): PropertyDefinition {
  return { type, access: 'read', value };
}
