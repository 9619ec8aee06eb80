import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus } from '@gatepost/client';
import { canRenewGrants } from '../messages/gate-notice-messages.ts';
import { useTimedClientState } from './use-timed-client-state.ts';

/** Whether the user's access allows an open now, with a valid or renewable grant. */
export function useIsOpenAllowed(gate: Gate): boolean {
  return useTimedClientState((state, timeMs) => {
    const access = getAccessStatus(gate, state.credentials[gate.id], timeMs);
    return (
      access.status === 'allowed' &&
      (access.grant !== null || canRenewGrants(state, gate))
    );
  });
}
