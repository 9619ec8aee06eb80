// A stand-in for NetworkManager, written from its D-Bus introspection files and
// from the NMDeviceState and NMDeviceStateReason enumerations.
import {
  createDbusError,
  defineConstant,
} from '@gatepost/controller/adapters/linux/dbus';
import type { WifiCredentials } from '@gatepost/protocol';
import { defineInterface, type MessageBus } from 'dbus-native';
import { readVariant, type VariantDictionary } from './dbus-values.ts';

const SERVICE = 'org.freedesktop.NetworkManager';
const ROOT_PATH = '/org/freedesktop/NetworkManager';
const DEVICE_PATH = `${ROOT_PATH}/Devices/3`;
const MIN_PASSWORD_LENGTH = 8;

const STATES = {
  disconnected: 30,
  prepare: 40,
  config: 50,
  activated: 100,
  failed: 120,
};
const REASONS = { none: 0, noSecrets: 7, removed: 38, ssidNotFound: 53 };

type Settings = Partial<Record<string, VariantDictionary>>;

interface Profile extends WifiCredentials {
  uuid: string;
}

/** It never reconnects by itself, like a profile blocked from autoconnect. */
export interface FakeNetworkManager {
  listCredentials(): WifiCredentials[];
  failAuthentication(): void;
  stopDaemon(): Promise<void>;
}

function parseProfile(settings: Settings): Profile {
  const security = settings['802-11-wireless-security'];
  const password = security ? readVariant<string>(security, 'psk', 's') : '';
  if (
    security &&
    (readVariant(security, 'key-mgmt', 's') !== 'wpa-psk' ||
      password.length < MIN_PASSWORD_LENGTH)
  ) {
    throw createDbusError(`${SERVICE}.Settings.Connection.InvalidProperty`);
  }
  const type = readVariant<string>(settings.connection, 'type', 's');
  return {
    uuid: readVariant(settings.connection, 'uuid', 's'),
    ssid: readVariant<Buffer>(settings[type], 'ssid', 'ay').toString(),
    password,
  };
}

export async function startFakeNetworkManager(
  bus: MessageBus,
  visibleNetworks: WifiCredentials[]
): Promise<FakeNetworkManager> {
  const profilesByPath = new Map<string, Profile>();
  let deviceState = STATES.disconnected;
  let activePath = '/';
  let objectCount = 0;

  const device = defineInterface({
    name: `${SERVICE}.Device`,
    properties: {
      State: { type: 'u', access: 'read', get: () => deviceState },
      ActiveConnection: { type: 'o', access: 'read', get: () => activePath },
    },
    signals: {
      StateChanged: { args: { new_state: 'u', old_state: 'u', reason: 'u' } },
    },
  });

  function setDeviceState(state: number, reason = REASONS.none): void {
    device.emit.StateChanged?.(state, deviceState, reason);
    deviceState = state;
    if (state === STATES.disconnected) activePath = '/';
  }

  function failActivation(reason: number): void {
    setDeviceState(STATES.failed, reason);
    setDeviceState(STATES.disconnected);
  }

  function finishActivation({ ssid, password }: Profile): void {
    const network = visibleNetworks.find((visible) => visible.ssid === ssid);
    setDeviceState(STATES.config);
    if (!network) failActivation(REASONS.ssidNotFound);
    else if (network.password !== password) failActivation(REASONS.noSecrets);
    else setDeviceState(STATES.activated);
  }

  async function activateProfile(path: string): Promise<string> {
    const profile = profilesByPath.get(path);
    if (!profile) throw createDbusError(`${SERVICE}.UnknownConnection`);
    activePath = `${ROOT_PATH}/ActiveConnection/${++objectCount}`;
    await bus.export(
      activePath,
      defineInterface({
        name: `${SERVICE}.Connection.Active`,
        properties: { Uuid: defineConstant('s', profile.uuid) },
      })
    );
    setDeviceState(STATES.prepare);
    // The result follows the method's reply.
    setImmediate(finishActivation, profile);
    return activePath;
  }

  async function addProfile(settings: Settings): Promise<string> {
    const path = `${ROOT_PATH}/Settings/${++objectCount}`;
    const profile = parseProfile(settings);
    if (findProfilePath(profile.uuid)) {
      throw createDbusError(`${SERVICE}.Settings.UuidExists`);
    }
    profilesByPath.set(path, profile);
    const deleteProfile = (): void => {
      profilesByPath.delete(path);
      setDeviceState(STATES.disconnected, REASONS.removed);
    };
    await bus.export(
      path,
      defineInterface({
        name: `${SERVICE}.Settings.Connection`,
        methods: { Delete: deleteProfile },
      })
    );
    return path;
  }

  function findProfilePath(uuid: string): string | undefined {
    return profilesByPath.entries().find(([, item]) => item.uuid === uuid)?.[0];
  }

  const manager = defineInterface({
    name: SERVICE,
    methods: {
      GetDeviceByIpIface: {
        in: { iface: 's' },
        out: { device: 'o' },
        handler({ iface }: { iface: string }) {
          if (iface === 'wlan0') return DEVICE_PATH;
          throw createDbusError(`${SERVICE}.UnknownDevice`);
        },
      },
      ActivateConnection: {
        in: { connection: 'o', device: 'o', specific_object: 'o' },
        out: { active_connection: 'o' },
        handler: ({ connection }: { connection: string }) =>
          activateProfile(connection),
      },
      AddAndActivateConnection: {
        in: { connection: 'a{sa{sv}}', device: 'o', specific_object: 'o' },
        out: { path: 'o', active_connection: 'o' },
        async handler({ connection }: { connection: Settings }) {
          const path = await addProfile(connection);
          return { path, active_connection: await activateProfile(path) };
        },
      },
    },
  });
  const settings = defineInterface({
    name: `${SERVICE}.Settings`,
    methods: {
      GetConnectionByUuid: {
        in: { uuid: 's' },
        out: { connection: 'o' },
        handler({ uuid }: { uuid: string }) {
          const path = findProfilePath(uuid);
          if (path) return path;
          throw createDbusError(`${SERVICE}.Settings.InvalidConnection`);
        },
      },
    },
  });

  await bus.export(DEVICE_PATH, device);
  await bus.export(ROOT_PATH, manager);
  await bus.export(`${ROOT_PATH}/Settings`, settings);
  await bus.ownName(SERVICE);

  return {
    listCredentials: () =>
      Array.from(profilesByPath.values(), ({ ssid, password }) => ({
        ssid,
        password,
      })),
    failAuthentication: () => failActivation(REASONS.noSecrets),
    stopDaemon: () => bus.close(),
  };
}
