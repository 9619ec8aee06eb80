import { isDeepStrictEqual } from 'node:util';
import {
  DAY_MS,
  MINUTE_MS,
  type Clock,
  type WifiNetworkStatus,
  type WifiReport,
  type WifiState,
} from '@gatepost/protocol';
import type { MessageBus } from 'dbus-native';
import type { Logger } from '../../ports/logger.ts';
import type { WifiInterface } from '../../ports/wifi-interface.ts';
import {
  createNetworkManagerClient,
  type Profile,
} from './network-manager-client.ts';
import { createProfileUuid } from './network-manager-profile.ts';
import { createTaskQueue } from './task-queue.ts';

// Values of NMDeviceStateReason.
const REASON_NO_SECRETS = 7;
const REASON_SSID_NOT_FOUND = 53;

const CHECK_INTERVAL_MS = MINUTE_MS;
/** A failed update is discarded after this, if the older network works. */
const UPDATE_LIFETIME_MS = DAY_MS;

interface Network extends WifiNetworkStatus {
  /** Null until NetworkManager has the profile. */
  uuid: string | null;
  /** Present until NetworkManager has accepted or refused the profile. */
  password?: string;
}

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
  const client = createNetworkManagerClient({
    bus,
    interfaceName,
    handleStateChange: startReconciliation,
    handleFailure,
  });
  const listeners = new Set<(state: WifiState) => void>();
  const enqueueTask = createTaskQueue((error) => {
    logError(error);
    for (const network of networks) {
      if (network.state === 'connecting') network.state = 'failed';
    }
    publishReport();
  });
  /** The current network, then any update. */
  let networks: Network[] = [];
  /** False until `networks` accounts for the profiles of earlier runs. */
  let isLoaded = false;
  let updatedAtMs = clock.getMonotonicMs();
  /** The networks to try next, in order. */
  let activationQueue: Network[] = [];
  let isActivationDue = false;
  let report: WifiReport = { network: null, update: null };

  function logError(error: unknown): void {
    // The message of a marshalling error can quote the password.
    const { name, dbusName = name } = error as Error & { dbusName?: string };
    logger.error({ cause: dbusName }, 'NetworkManager call failed');
  }

  function getState(): WifiState {
    return (report.update ?? report.network)?.state ?? 'unconfigured';
  }

  function publishReport(): void {
    const [network = null, update = null] = networks.map(({ ssid, state }) => ({
      ssid,
      state,
    }));
    if (isDeepStrictEqual(report, { network, update })) return;
    report = { network, update };
    logger.info(
      { state: network?.state, updateState: update?.state },
      'Wi-Fi state changed'
    );
    for (const listener of listeners) listener(getState());
  }

  // A wrong WPA3 password, or none for a secured network, also ends in
  // SSID_NOT_FOUND.
  function getFailureState({ ssid }: Network, reason: number): WifiState {
    if (reason === REASON_NO_SECRETS) return 'wrong_password';
    if (reason !== REASON_SSID_NOT_FOUND) return 'failed';
    const isVisible = client
      .listNetworks()
      .some((network) => network.ssid === ssid);
    return isVisible ? 'wrong_password' : 'network_not_found';
  }

  function handleFailure(uuid: string | undefined, reason: number): void {
    const network = networks.find((candidate) => candidate.uuid === uuid);
    if (!network) return;
    // The loss of an established link says nothing about the credentials.
    network.state =
      network.state === 'connected'
        ? 'connecting'
        : getFailureState(network, reason);
    isActivationDue = true;
  }

  function loadNetworks(profiles: Profile[]): void {
    const [current, update] = profiles.map(
      ({ ssid, uuid }, index): Network => ({
        ssid,
        uuid,
        state: index === 0 ? 'connecting' : 'failed',
      })
    );
    networks = [current, networks[0] ?? update].filter(
      (network) => network !== undefined
    );
    isLoaded = true;
    queueActivations();
  }

  // NetworkManager stops reconnecting after an authentication failure, which a
  // weak signal can also cause.
  function queueActivations(): void {
    if (!client.isDeviceIdle()) return;
    if (activationQueue.length === 0) activationQueue = [...networks];
    isActivationDue = true;
  }

  /** Another profile, such as an installer's, counts as no connection. */
  function observeConnection(): void {
    const connectedUuid = client.getConnectedUuid();
    for (const network of networks) {
      if (network.uuid === connectedUuid) network.state = 'connected';
      else if (network.state === 'connected') network.state = 'connecting';
    }
    if (networks[1]?.state === 'connected') networks.shift();
  }

  async function activateNetwork(
    network: Network,
    profiles: Profile[]
  ): Promise<void> {
    const profile = profiles.find(({ uuid }) => uuid === network.uuid);
    if (profile) return client.activateProfile(profile);
    const { ssid, password } = network;
    if (password === undefined) return;
    // The profile's signals can precede the reply.
    network.uuid = createProfileUuid(profiles.at(-1)?.uuid);
    let isAccepted = false;
    try {
      isAccepted = await client.addProfile(network.uuid, { ssid, password });
    } finally {
      if (!isAccepted) network.uuid = null;
    }
    delete network.password;
    if (!isAccepted) network.state = 'wrong_password';
  }

  async function reconcileProfiles(): Promise<void> {
    const profiles = await client.listProfiles();
    if (!isLoaded) loadNetworks(profiles);
    observeConnection();
    for (const profile of profiles) {
      if (networks.some(({ uuid }) => uuid === profile.uuid)) continue;
      await client.deleteProfile(profile);
    }
    activationQueue = activationQueue.filter((item) => networks.includes(item));
    const network = isActivationDue ? activationQueue.shift() : undefined;
    isActivationDue = false;
    if (network) await activateNetwork(network, profiles);
    publishReport();
  }

  function startReconciliation(): void {
    void enqueueTask(reconcileProfiles);
  }

  function checkConnection(): void {
    const isUpdateExpired =
      clock.getMonotonicMs() - updatedAtMs >= UPDATE_LIFETIME_MS;
    if (isUpdateExpired && networks[0]?.state === 'connected')
      networks.splice(1);
    queueActivations();
    startReconciliation();
    clock.setTimer(checkConnection, CHECK_INTERVAL_MS);
  }

  checkConnection();

  return {
    getState,
    getReport: () => report,

    scanNetworks() {
      client.requestScan().catch(logError);
      return client.listNetworks();
    },

    joinNetwork(credentials) {
      const update: Network = {
        ...credentials,
        uuid: null,
        state: 'connecting',
      };
      const current = networks.filter(({ uuid }) => uuid !== null).slice(0, 1);
      networks = [...current, update];
      activationQueue = [update, ...current];
      isActivationDue = true;
      updatedAtMs = clock.getMonotonicMs();
      publishReport();
      startReconciliation();
    },

    forgetNetwork() {
      networks = [];
      isLoaded = true;
      publishReport();
      startReconciliation();
    },

    subscribeToState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
