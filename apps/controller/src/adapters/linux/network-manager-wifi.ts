import {
  MINUTE_MS,
  type Clock,
  type WifiCredentials,
  type WifiState,
} from '@gatepost/protocol';
import type { MessageBus } from 'dbus-native';
import type { Logger } from '../../ports/logger.ts';
import type { WifiInterface } from '../../ports/wifi-interface.ts';
import {
  getRemoteInterface,
  ignoreError,
  type RemoteInterface,
} from './dbus.ts';
import {
  createProfileSettings,
  PROFILE_UUID,
} from './network-manager-profile.ts';
import { createTaskQueue } from './task-queue.ts';

const SERVICE = 'org.freedesktop.NetworkManager';
const ROOT_PATH = '/org/freedesktop/NetworkManager';
const NULL_PATH = '/';

// Values of NMDeviceState.
const DEVICE_PREPARE = 40;
const DEVICE_ACTIVATED = 100;
const DEVICE_FAILED = 120;

/** By NMDeviceStateReason. */
const FAILURE_STATES: Partial<Record<number, WifiState>> = {
  7: 'wrong_password', // NO_SECRETS
  53: 'network_not_found', // SSID_NOT_FOUND
};

export const WIFI_CHECK_INTERVAL_MS = MINUTE_MS;

interface NetworkManagerWifiOptions {
  bus: MessageBus;
  /** For example wlan0. */
  interfaceName: string;
  clock: Clock;
  logger: Logger;
}

/** The password travels only in a D-Bus message, and NetworkManager stores it. */
export function createNetworkManagerWifi({
  bus,
  interfaceName,
  clock,
  logger,
}: NetworkManagerWifiOptions): WifiInterface {
  const manager = getInterface(ROOT_PATH, '');
  const settings = getInterface(`${ROOT_PATH}/Settings`, '.Settings');
  const listeners = new Set<(state: WifiState) => void>();
  const enqueueTask = createTaskQueue((error) => {
    // The message of a marshalling error can quote the password.
    const { name, dbusName = name } = error as Error & { dbusName?: string };
    logger.error({ cause: dbusName }, 'NetworkManager call failed');
    setState('failed');
  });
  let state: WifiState = 'connecting';
  let devicePath: string | null = null;
  /** A requested change that has not reached NetworkManager yet. */
  let pendingChange: { credentials: WifiCredentials | null } | null = null;

  function getInterface(path: string, suffix: string): RemoteInterface {
    const address = { destination: SERVICE, path, interface: SERVICE + suffix };
    return getRemoteInterface(bus, address);
  }

  function setState(nextState: WifiState): void {
    if (nextState === state) return;
    state = nextState;
    logger.info({ state }, 'Wi-Fi state changed');
    for (const listener of listeners) listener(state);
  }

  /** While a change is pending, an observation is about the previous network. */
  function observeState(observedState: WifiState): void {
    if (pendingChange === null) setState(observedState);
  }

  function findProfilePath(): Promise<string | null> {
    return ignoreError(
      `${SERVICE}.Settings.InvalidConnection`,
      settings.callMethod<string>('GetConnectionByUuid', 's', PROFILE_UUID)
    );
  }

  async function findDevicePath(): Promise<string> {
    return (devicePath = await manager.callMethod<string>(
      'GetDeviceByIpIface',
      's',
      interfaceName
    ));
  }

  /** Another profile, such as an installer's, says nothing about this one. */
  async function observeActiveProfile(path: string): Promise<void> {
    const device = getInterface(path, '.Device');
    const activePath = await device.getProperty<string>('ActiveConnection');
    if (activePath === NULL_PATH) return;
    const activeConnection = getInterface(activePath, '.Connection.Active');
    if ((await activeConnection.getProperty('Uuid')) === PROFILE_UUID) {
      observeState('connected');
    }
  }

  function handleDeviceState(path: string, body: unknown[]): void {
    const [deviceState, , reason] = body as [number, number, number];
    if (deviceState === DEVICE_ACTIVATED) {
      if (pendingChange === null) {
        void enqueueTask(() => observeActiveProfile(path));
      }
    } else if (deviceState === DEVICE_FAILED && state !== 'unconfigured') {
      observeState(FAILURE_STATES[reason] ?? 'failed');
    } else if (state === 'connected') {
      observeState('connecting');
    }
  }

  async function addProfile(credentials: WifiCredentials): Promise<void> {
    const call = manager.callMethod<string[]>(
      'AddAndActivateConnection',
      'a{sa{sv}}oo',
      createProfileSettings(credentials),
      await findDevicePath(),
      NULL_PATH
    );
    // NetworkManager refuses a password whose length WPA does not allow.
    const errorName = `${SERVICE}.Settings.Connection.InvalidProperty`;
    if (!(await ignoreError(errorName, call))) observeState('wrong_password');
  }

  async function applyPendingChange(): Promise<void> {
    const change = pendingChange;
    if (change === null) return;
    const profilePath = await findProfilePath();
    if (profilePath !== null) {
      const profile = getInterface(profilePath, '.Settings.Connection');
      await profile.callMethod('Delete');
    }
    if (pendingChange !== change) return;
    // The new profile's signals can arrive together with the reply.
    pendingChange = null;
    try {
      if (change.credentials !== null) await addProfile(change.credentials);
    } catch (error) {
      pendingChange ??= change;
      throw error;
    }
  }

  // NetworkManager stops reconnecting after an authentication failure, which a
  // weak signal can also cause.
  async function activateProfile(): Promise<void> {
    const profilePath = await findProfilePath();
    if (profilePath === null) return observeState('unconfigured');
    const path = await findDevicePath();
    const device = getInterface(path, '.Device');
    const deviceState = await device.getProperty<number>('State');
    if (deviceState === DEVICE_ACTIVATED) return observeActiveProfile(path);
    if (deviceState >= DEVICE_PREPARE) return;
    await manager.callMethod(
      'ActivateConnection',
      'ooo',
      profilePath,
      path,
      NULL_PATH
    );
  }

  function checkConnection(): void {
    void enqueueTask(() =>
      pendingChange ? applyPendingChange() : activateProfile()
    );
    clock.setTimer(checkConnection, WIFI_CHECK_INTERVAL_MS);
  }

  function requestChange(credentials: WifiCredentials | null): void {
    pendingChange = { credentials };
    setState(credentials ? 'connecting' : 'unconfigured');
    void enqueueTask(applyPendingChange);
  }

  bus.connection.on('message', ({ path, member, body = [], ...message }) => {
    const isDeviceSignal = message.interface === `${SERVICE}.Device`;
    if (isDeviceSignal && member === 'StateChanged' && path === devicePath) {
      handleDeviceState(path, body);
    }
  });
  void enqueueTask(async () =>
    bus.addMatch(
      `type='signal',sender='${SERVICE}',interface='${SERVICE}.Device',member='StateChanged'`
    )
  );
  checkConnection();

  return {
    getState: () => state,
    joinNetwork: requestChange,
    forgetNetwork: () => requestChange(null),
    subscribeToState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
