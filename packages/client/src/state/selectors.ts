import type { Gate } from '@gatepost/api-schema';
import type { ClientState } from './client-state.ts';

export type LinkStatus = 'nearby' | 'online' | 'unreachable';

export function findGate(
  state: Pick<ClientState, 'gates'>,
  gateId: string
): Gate | undefined {
  return state.gates.find(({ id }) => id === gateId);
}

export function isReachableOverInternet(
  state: ClientState,
  gateId: string
): boolean {
  return (
    state.isOnline &&
    state.isServerReachable &&
    findGate(state, gateId)?.online === true
  );
}

/** The transport that an open would use now. */
export function getLinkStatus(state: ClientState, gateId: string): LinkStatus {
  if (state.nearbyGateIds.includes(gateId)) return 'nearby';
  return isReachableOverInternet(state, gateId) ? 'online' : 'unreachable';
}
