import type { WifiCredentials, WifiNetwork } from '@gatepost/protocol';
import type { MessageBus } from 'dbus-native';
import {
  createDbusError,
  getRemoteInterface,
  ignoreError,
  type RemoteInterface,
} from './dbus.ts';
import {
  createProfileSettings,
  PROFILE_UUID_PREFIX,
} from './network-manager-profile.ts';
import { listScannedNetworks } from './network-manager-scan.ts';
import { createServiceWatcher } from './service-watcher.ts';

const SERVICE = 'org.freedesktop.NetworkManager';
const ROOT_PATH = '/org/freedesktop/NetworkManager';
const NULL_PATH = '/';

// Values of NMDeviceState.
const DEVICE_PREPARE = 40;
const DEVICE_ACTIVATED = 100;
const DEVICE_FAILED = 120;

interface DeviceProperties {
  Interface: string;
  StateReason: [state: number, reason: number];
  ActiveConnection: string;
}

interface ProfileSettings {
  connection: { uuid: string };
  '802-11-wireless': { ssid: Buffer };
}

export interface Profile {
  path: string;
  uuid: string;
  ssid: string;
}

/** The synchronous methods read a cache, which `listProfiles` loads. */
export interface NetworkManagerClient {
  /** The controller's own profiles, oldest first. */
  listProfiles(): Promise<Profile[]>;
  /** Also activates the profile. Resolves to false if the password is invalid. */
  addProfile(uuid: string, credentials: WifiCredentials): Promise<boolean>;
  activateProfile(profile: Profile): Promise<void>;
  deleteProfile(profile: Profile): Promise<void>;
  requestScan(): Promise<void>;
  listNetworks(): WifiNetwork[];
  isDeviceIdle(): boolean;
  getConnectedUuid(): string | undefined;
}

interface NetworkManagerClientOptions {
  bus: MessageBus;
  interfaceName: string;
  /** Called when the device's state changes, and when NetworkManager starts. */
  handleStateChange: () => void;
  /** Precedes `handleStateChange`. `reason` is an NMDeviceStateReason. */
  handleFailure: (uuid: string | undefined, reason: number) => void;
}

export function createNetworkManagerClient({
  bus,
  interfaceName,
  handleStateChange,
  handleFailure,
}: NetworkManagerClientOptions): NetworkManagerClient {
  const manager = getInterface(ROOT_PATH, '');
  const settings = getInterface(`${ROOT_PATH}/Settings`, '.Settings');
  const watcher = createServiceWatcher({
    bus,
    serviceName: SERVICE,
    managerPath: '/org/freedesktop',
    handleServiceStart: handleStateChange,
    handleObjectChange(path, changedNames) {
      if (!changedNames?.includes('StateReason')) return;
      if (path !== findDevicePath()) return;
      const { state, reason, activeUuid } = readDevice();
      if (state === DEVICE_FAILED) handleFailure(activeUuid, reason);
      handleStateChange();
    },
  });

  function getInterface(path: string, suffix: string): RemoteInterface {
    const address = { destination: SERVICE, path, interface: SERVICE + suffix };
    return getRemoteInterface(bus, address);
  }

  function findDevicePath(): string | undefined {
    return watcher
      .listPaths('Device')
      .find(
        (path) =>
          watcher.getProperties(path, 'Device').Interface === interfaceName
      );
  }

  function getDevicePath(): string {
    const devicePath = findDevicePath();
    if (devicePath) return devicePath;
    throw createDbusError(`${SERVICE}.UnknownDevice`);
  }

  function readDevice(): {
    state: number;
    reason: number;
    activeUuid?: string;
  } {
    const {
      StateReason: [state, reason] = [0, 0],
      ActiveConnection = NULL_PATH,
    } = watcher.getProperties<DeviceProperties>(
      findDevicePath() ?? NULL_PATH,
      'Device'
    );
    const { Uuid: activeUuid } = watcher.getProperties<{ Uuid: string }>(
      ActiveConnection,
      'Connection.Active'
    );
    return { state, reason, activeUuid };
  }

  async function readProfile(path: string): Promise<Profile | null> {
    const connection = getInterface(path, '.Settings.Connection');
    const values = await connection.callMethod<ProfileSettings>('GetSettings');
    const { uuid } = values.connection;
    return uuid.startsWith(PROFILE_UUID_PREFIX)
      ? { path, uuid, ssid: values['802-11-wireless'].ssid.toString() }
      : null;
  }

  return {
    listNetworks: () =>
      listScannedNetworks(watcher, findDevicePath() ?? NULL_PATH),
    isDeviceIdle: () => readDevice().state < DEVICE_PREPARE,

    getConnectedUuid() {
      const { state, activeUuid } = readDevice();
      return state === DEVICE_ACTIVATED ? activeUuid : undefined;
    },

    async listProfiles() {
      if (!watcher.isLoaded()) await watcher.loadObjects();
      const paths = await settings.callMethod<string[]>('ListConnections');
      // Another user's private profile is listed, but not readable.
      const profiles = await Promise.all(
        paths.map((path) =>
          ignoreError(`${SERVICE}.Settings.PermissionDenied`, readProfile(path))
        )
      );
      return profiles
        .filter((profile) => profile !== null)
        .sort((first, second) => (first.uuid < second.uuid ? -1 : 1));
    },

    async addProfile(uuid, credentials) {
      const call = manager.callMethod<string[]>(
        'AddAndActivateConnection',
        'a{sa{sv}}oo',
        createProfileSettings(uuid, credentials),
        getDevicePath(),
        NULL_PATH
      );
      // NetworkManager refuses a password whose length WPA does not allow.
      const errorName = `${SERVICE}.Settings.Connection.InvalidProperty`;
      return (await ignoreError(errorName, call)) !== null;
    },

    async activateProfile({ path }) {
      await manager.callMethod(
        'ActivateConnection',
        'ooo',
        path,
        getDevicePath(),
        NULL_PATH
      );
    },

    deleteProfile: ({ path }) =>
      getInterface(path, '.Settings.Connection').callMethod('Delete'),

    async requestScan() {
      const device = getInterface(getDevicePath(), '.Device.Wireless');
      // A device refuses to scan while it connects.
      await ignoreError(
        `${SERVICE}.Device.NotAllowed`,
        device.callMethod('RequestScan', 'a{sv}', {})
      );
    },
  };
}
