import { ROUTES } from '@gatepost/api-schema';
import type { NetworkMonitor } from '@gatepost/client';

interface NetworkState {
  type: string;
  isConnected: boolean | null;
}

/** The part of @react-native-community/netinfo that the app uses. */
export interface NetInfoLibrary {
  configure(configuration: {
    reachabilityUrl: string;
    reachabilityShouldRun: () => boolean;
  }): void;
  fetch(): Promise<NetworkState>;
  addEventListener(listener: (state: NetworkState) => void): () => void;
}

// `isInternetReachable` is ignored: it stays false for seconds after one lost
// probe, and would refuse an open that can still succeed on a weak signal.
function isOnline({ type, isConnected }: NetworkState): boolean {
  // Android reports `unknown` as disconnected until its first reading, which can
  // follow a voice request that started the process.
  return type === 'unknown' || isConnected !== false;
}

export function createNetworkAdapter(
  library: NetInfoLibrary,
  serverUrl: string
): NetworkMonitor {
  // iOS would probe a Google URL every minute, for a result that is ignored.
  // `configure` drops listeners, so it runs first.
  library.configure({
    reachabilityUrl: serverUrl + ROUTES.checkHealth.path,
    reachabilityShouldRun: () => false,
  });
  return {
    checkOnline: () => library.fetch().then(isOnline, () => true),
    subscribeToOnline: (listener) =>
      library.addEventListener((state) => listener(isOnline(state))),
  };
}
