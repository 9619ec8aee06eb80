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
  type WifiState,
} from '@gatepost/protocol';

export const WIFI_JOIN_DURATION_MS = 200;

export interface NetworkControls {
  /** False takes the site's network down: every access point, and Ethernet. */
  setAvailable(isAvailable: boolean): void;
  isAvailable(): boolean;
  setVisibleNetworks(networks: WifiCredentials[]): void;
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
  let credentials = file.readRecords()?.[0] ?? null;
  let isAvailable = true;
  let state = computeState();
  let socket: ServerSocket | null = null;

  function computeState(): WifiState {
    if (credentials === null) return 'unconfigured';
    if (joinTimer.isPending()) return 'connecting';
    const { ssid, password } = credentials;
    const network = visibleNetworks.find((visible) => visible.ssid === ssid);
    if (!isAvailable || !network) return 'network_not_found';
    return network.password === password ? 'connected' : 'wrong_password';
  }

  function isOnline(): boolean {
    return isAvailable && (hasEthernet || state === 'connected');
  }

  function updateState(): void {
    const previousState = state;
    state = computeState();
    if (!isOnline()) socket?.closeSocket();
    if (state !== previousState) {
      for (const listener of listeners) listener(state);
    }
    handleChange();
  }

  function storeCredentials(nextCredentials: WifiCredentials | null): void {
    if (nextCredentials === credentials) return;
    credentials = nextCredentials;
    file.replaceRecords([credentials]);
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
      getState: () => state,
      subscribeToState(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      joinNetwork(nextCredentials) {
        joinTimer.restartTimer(WIFI_JOIN_DURATION_MS);
        storeCredentials({ ...nextCredentials });
      },
      forgetNetwork() {
        joinTimer.cancelTimer();
        storeCredentials(null);
      },
    },
  };
}
