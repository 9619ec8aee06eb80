import { isDeepStrictEqual } from 'node:util';
import type { FileStorage } from '@gatepost/controller/ports/file-storage';
import type {
  OpenServerSocket,
  ServerSocket,
} from '@gatepost/controller/ports/server-socket';
import type { WifiInterface } from '@gatepost/controller/ports/wifi-interface';
import { openRecordFile } from '@gatepost/controller/storage/record-file';
import {
  createTimer,
  type Clock,
  type WifiCredentials,
  type WifiReport,
  type WifiState,
} from '@gatepost/protocol';

export const WIFI_JOIN_DURATION_MS = 200;
const STRONGEST_SIGNAL_PERCENT = 90;

export interface NetworkControls {
  /** False takes the site's network down: every access point, and Ethernet. */
  setAvailable(isAvailable: boolean): void;
  isAvailable(): boolean;
  setVisibleNetworks(networks: WifiCredentials[]): void;
  /** Applies to later joins. The default is `WIFI_JOIN_DURATION_MS`. */
  setJoinDuration(durationMs: number): void;
  /** The current network's, not those of an update that has not connected. */
  getStoredCredentials(): WifiCredentials | null;
  /** Cuts the server socket. The controller reconnects with its own backoff. */
  dropServerSocket(): void;
}

export interface SimulatedNetwork extends NetworkControls {
  wifi: WifiInterface;
  openServerSocket: OpenServerSocket;
}

const UNREACHABLE_SOCKET: ServerSocket = {
  sendMessage() {},
  sendPing() {},
  closeSocket() {},
};

export function createSimulatedNetwork(options: {
  clock: Clock;
  medium: FileStorage;
  visibleNetworks: WifiCredentials[];
  hasEthernet: boolean;
  openServerSocket: OpenServerSocket;
  handleChange: () => void;
}): SimulatedNetwork {
  const { clock, hasEthernet, handleChange } = options;
  const file = openRecordFile<WifiCredentials | null>(options.medium, 'wifi');
  const listeners = new Set<(state: WifiState) => void>();
  const joinTimer = createTimer(clock, updateState);
  let { visibleNetworks } = options;
  let [credentials = null, update = null] = file.readContent().records;
  let joinDurationMs = WIFI_JOIN_DURATION_MS;
  let isAvailable = true;
  let report = computeReport();
  let socket: ServerSocket | null = null;

  function computeState({ ssid, password }: WifiCredentials): WifiState {
    // The one radio leaves the current network while it tries an update.
    if (joinTimer.isPending()) return 'connecting';
    const network = visibleNetworks.find((visible) => visible.ssid === ssid);
    if (!isAvailable || !network) return 'network_not_found';
    return network.password === password ? 'connected' : 'wrong_password';
  }

  function computeReport(): WifiReport {
    return {
      network: credentials && {
        ssid: credentials.ssid,
        state: computeState(credentials),
      },
      update: update && { ssid: update.ssid, state: computeState(update) },
    };
  }

  function getState(): WifiState {
    return (report.update ?? report.network)?.state ?? 'unconfigured';
  }

  function isOnline(): boolean {
    return (
      isAvailable && (hasEthernet || report.network?.state === 'connected')
    );
  }

  function updateState(): void {
    if (update && computeState(update) === 'connected') {
      return storeCredentials(update, null);
    }
    const previousReport = report;
    report = computeReport();
    if (!isOnline()) socket?.closeSocket();
    if (!isDeepStrictEqual(report, previousReport)) {
      for (const listener of listeners) listener(getState());
    }
    handleChange();
  }

  function storeCredentials(
    nextCredentials: WifiCredentials | null,
    nextUpdate: WifiCredentials | null
  ): void {
    if (nextCredentials === credentials && nextUpdate === update) return;
    credentials = nextCredentials;
    update = nextUpdate;
    file.replaceRecords([credentials, update]);
    updateState();
  }

  return {
    isAvailable: () => isAvailable,
    getStoredCredentials: () => credentials,
    dropServerSocket: () => socket?.closeSocket(),
    setAvailable(isNowAvailable) {
      isAvailable = isNowAvailable;
      updateState();
    },
    setJoinDuration(durationMs) {
      joinDurationMs = durationMs;
    },
    setVisibleNetworks(networks) {
      visibleNetworks = networks;
      updateState();
    },

    openServerSocket(url, handlers) {
      if (isOnline()) return (socket = options.openServerSocket(url, handlers));
      queueMicrotask(() => handlers.handleClose());
      return UNREACHABLE_SOCKET;
    },

    wifi: {
      getState,
      getReport: () => report,
      scanNetworks: () =>
        (isAvailable ? visibleNetworks : []).map(
          ({ ssid, password }, index) => ({
            ssid,
            signalPercent: Math.round(
              STRONGEST_SIGNAL_PERCENT / (1 + index / 2)
            ),
            isSecured: password !== '',
          })
        ),
      subscribeToState(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      joinNetwork(nextCredentials) {
        joinTimer.restartTimer(joinDurationMs);
        if (credentials) storeCredentials(credentials, { ...nextCredentials });
        else storeCredentials({ ...nextCredentials }, null);
      },
      forgetNetwork() {
        joinTimer.cancelTimer();
        storeCredentials(null, null);
      },
    },
  };
}
