import type { WifiCredentials, WifiState } from '@gatepost/protocol';

/** The Wi-Fi client. It stores the credentials; the controller keeps no copy. */
export interface WifiInterface {
  getState(): WifiState;
  /** Returns the unsubscribe function. */
  subscribeToState(listener: (state: WifiState) => void): () => void;
  /**
   * Replaces the stored network, and sets the state to `connecting` at once.
   * After a failure the interface keeps the credentials and keeps trying, so a
   * controller can be set up away from its network.
   */
  joinNetwork(credentials: WifiCredentials): void;
  forgetNetwork(): void;
}
