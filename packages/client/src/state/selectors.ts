import type { Gate } from '@gatepost/api-schema';
import type { ClientState } from './client-state.ts';

export type LinkStatus = 'nearby' | 'online' | 'unreachable';

export function findGate(
  state: Pick<ClientState, 'gates'>,
  gateId: string
): Gate | undefined {
  return state.gates.find(({ id }) => id === gateId);
}

/** The transport that an open would use now. */
export function getLinkStatus(state: ClientState, gateId: string): LinkStatus {
  if (state.nearbyGateIds.includes(gateId)) return 'nearby';
  const canUseInternet = state.isOnline && state.isServerReachable;
  return canUseInternet && findGate(state, gateId)?.online
    ? 'online'
    : 'unreachable';
}
