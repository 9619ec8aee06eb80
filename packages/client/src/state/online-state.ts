import { applyTimeout } from '@gatepost/protocol';
import type { ClientDependencies } from '../ports/client-dependencies.ts';
import type { StateContainer } from './state-container.ts';

/** A Bluetooth open needs no network state, so start-up waits only briefly. */
const FIRST_READING_TIMEOUT_MS = 500;

/**
 * Keeps `isOnline` current. `firstReading` resolves when it is valid, or after
 * a timeout that leaves it true until the system answers.
 */
export function trackOnlineState(
  { clock, network }: Pick<ClientDependencies, 'clock' | 'network'>,
  state: StateContainer
): { firstReading: Promise<unknown>; stopTracking: () => void } {
  let hasEvent = false;
  const reading = network.checkOnline().then((isOnline) => {
    // An event that arrived during the check is newer than its result.
    if (!hasEvent) state.setState({ isOnline });
  });
  return {
    firstReading: Promise.allSettled([
      applyTimeout(clock, reading, FIRST_READING_TIMEOUT_MS, 'checkOnline'),
    ]),
    stopTracking: network.subscribeToOnline((isOnline) => {
      hasEvent = true;
      state.setState({ isOnline });
    }),
  };
}
