import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus } from '@gatepost/client';
import { useTimedClientState } from './use-timed-client-state.ts';

export function useIsOpenAllowed(gate: Gate): boolean {
  return useTimedClientState(
    ({ credentials }, timeMs) =>
      getAccessStatus(gate, credentials[gate.id], timeMs).status === 'allowed'
  );
}
