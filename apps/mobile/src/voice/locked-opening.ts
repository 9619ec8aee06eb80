import type { Gate } from '@gatepost/api-schema';
import { findGate, getAccessStatus, type ClientState } from '@gatepost/client';

function omitGuestShares(gate: Gate): Gate {
  return {
    ...gate,
    shares: gate.shares.filter(({ role }) => role !== 'guest'),
  };
}

/** Whether the user may turn on Open while locked, which guests may not. */
export function canOpenWhileLocked(gate: Gate): boolean {
  return gate.role === 'owner' || omitGuestShares(gate).shares.length > 0;
}

/** Whether only a guest share allows an open at the server time `timeMs`. */
export function isGuestShareInUse(
  state: Pick<ClientState, 'gates' | 'credentials'>,
  gateId: string,
  timeMs: number
): boolean {
  const gate = findGate(state, gateId);
  const isAllowed = (candidate: Gate): boolean =>
    getAccessStatus(candidate, state.credentials[gateId], timeMs).status ===
    'allowed';
  return (
    gate !== undefined && isAllowed(gate) && !isAllowed(omitGuestShares(gate))
  );
}
