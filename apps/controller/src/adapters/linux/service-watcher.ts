import type { ManagedObjects, MessageBus } from 'dbus-native';

const BUS_NAME = 'org.freedesktop.DBus';

interface ServiceWatcherOptions {
  bus: MessageBus;
  serviceName: string;
  /** The path of the service's org.freedesktop.DBus.ObjectManager. */
  managerPath: string;
  /** `changedNames` is absent when an interface is added or removed. */
  handleObjectChange: (path: string, changedNames?: string[]) => void;
  handleServiceStart: () => void;
  /** The objects are already unloaded. */
  handleServiceStop?: () => void;
}

/**
 * A cache of another D-Bus service's objects, which its signals keep current.
 * An `interfaceName` omits the prefix `serviceName`.
 */
export interface ServiceWatcher {
  isLoaded(): boolean;
  /** Rejects while the service is not running. */
  loadObjects(): Promise<void>;
  unloadObjects(): void;
  listPaths(interfaceName: string): string[];
  /** Returns an empty object for an unknown path or interface. */
  getProperties<T = Record<string, unknown>>(
    path: string,
    interfaceName: string
  ): Partial<T>;
}

export function createServiceWatcher({
  bus,
  serviceName,
  managerPath,
  handleObjectChange,
  handleServiceStart,
  handleServiceStop,
}: ServiceWatcherOptions): ServiceWatcher {
  let objects: ManagedObjects | null = null;
  let isSubscribed = false;

  function unloadObjects(): void {
    void objects?.close();
    objects = null;
  }

  async function subscribeToNameOwner(): Promise<void> {
    await bus.addMatch(
      `type='signal',sender='${BUS_NAME}',member='NameOwnerChanged',arg0='${serviceName}'`
    );
    isSubscribed = true;
    bus.connection.on('message', ({ sender, member, body = [] }) => {
      if (sender !== BUS_NAME || member !== 'NameOwnerChanged') return;
      const [name, oldOwner, newOwner] = body as string[];
      if (name !== serviceName) return;
      if (oldOwner) {
        unloadObjects();
        handleServiceStop?.();
      }
      if (newOwner) handleServiceStart();
    });
  }

  return {
    unloadObjects,
    isLoaded: () => objects !== null,
    listPaths: (interfaceName) =>
      Object.keys(objects?.filter(`${serviceName}.${interfaceName}`) ?? {}),
    getProperties: <T>(path: string, interfaceName: string) =>
      (objects?.get(path)?.[`${serviceName}.${interfaceName}`] ??
        {}) as Partial<T>,

    async loadObjects() {
      if (!isSubscribed) await subscribeToNameOwner();
      objects = await bus.objects(serviceName, managerPath);
      objects.on('added', (path) => handleObjectChange(path));
      objects.on('removed', (path) => handleObjectChange(path));
      objects.on('changed', (path, _interfaceName, changes) =>
        handleObjectChange(path, Object.keys(changes))
      );
    },
  };
}
