import type {
  WifiCredentials,
  WifiNetwork,
  WifiReport,
  WifiState,
} from '@gatepost/protocol';

/** The Wi-Fi client. It stores the credentials; the controller keeps no copy. */
export interface WifiInterface {
  /** The state of the latest credentials. */
  getState(): WifiState;
  getReport(): WifiReport;
  /** Calls `listener` when the report changes. Returns the unsubscribe function. */
  subscribeToState(listener: (state: WifiState) => void): () => void;
  /** Returns the latest scan, strongest first, and starts the next one. */
  scanNetworks(): WifiNetwork[];
  /**
   * Sets the state to `connecting` at once. The credentials replace the current
   * ones only when they connect. After a failure the interface returns to the
   * current network, and tries both while neither is connected, so a controller
   * can be set up away from its network.
   */
  joinNetwork(credentials: WifiCredentials): void;
  forgetNetwork(): void;
}
