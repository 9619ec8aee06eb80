import type { NetworkMonitor } from '../ports.ts';
import type { StateContainer } from './state-container.ts';

/** Keeps `isOnline` current. It is valid once `firstReading` resolves. */
export function trackOnlineState(
  network: NetworkMonitor,
  state: StateContainer
): { firstReading: Promise<void>; stopTracking: () => void } {
  let hasEvent = false;
  return {
    firstReading: network.checkOnline().then((isOnline) => {
      // An event that arrived during the check is newer than its result.
      if (!hasEvent) state.setState({ isOnline });
    }),
    stopTracking: network.subscribeToOnline((isOnline) => {
      hasEvent = true;
      state.setState({ isOnline });
    }),
  };
}
