import type { Gate } from '@gatepost/api-schema';
import { findGate } from '@gatepost/client';
import { useClientState } from './use-client-state.ts';

/** Undefined if the user has no access to `gateId`, as after a revocation. */
export function useGate(gateId: string): Gate | undefined {
  return useClientState((state) => findGate(state, gateId));
}
