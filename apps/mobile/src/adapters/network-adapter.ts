import { ROUTES } from '@gatepost/api-schema';
import type { NetworkMonitor } from '@gatepost/client';

interface NetworkState {
  isConnected: boolean | null;
}

/** The part of @react-native-community/netinfo that the app uses. */
export interface NetInfoLibrary {
  configure(configuration: { reachabilityUrl: string }): void;
  fetch(): Promise<NetworkState>;
  addEventListener(listener: (state: NetworkState) => void): () => void;
}

// `isInternetReachable` is ignored: it stays false for seconds after one lost
// probe, and would refuse an open that a weak signal can still carry.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export function createNetworkAdapter(
  library: NetInfoLibrary,
  serverUrl: string
): NetworkMonitor {
  // The default URL is Google's. `configure` drops listeners, so it runs first.
  library.configure({ reachabilityUrl: serverUrl + ROUTES.checkHealth.path });
  return {
    checkOnline: () => library.fetch().then(isOnline, () => true),
    subscribeToOnline: (listener) =>
      library.addEventListener((state) => listener(isOnline(state))),
  };
}
