import type { Gate } from '@gatepost/api-schema';
import { getExpectedAccess } from '@gatepost/client';
import { canRenewGrants } from '../messages/gate-notice-messages.ts';
import { useTimedClientState } from './use-timed-client-state.ts';

/** Whether the user's access allows an open now, with a valid or renewable grant. */
export function useIsOpenAllowed(gate: Gate): boolean {
  return useTimedClientState((state, timeMs) => {
    const access = getExpectedAccess(state, gate, timeMs);
    return (
      access.status === 'allowed' &&
      (access.grant !== null || canRenewGrants(state, gate))
    );
  });
}
