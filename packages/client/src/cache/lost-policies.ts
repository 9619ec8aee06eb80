import type { Gate } from '@gatepost/api-schema';
import type { ByGateId } from '../state/by-gate-id.ts';
import type { ClientState, GateCredentials } from '../state/client-state.ts';

/**
 * Lists the policies in `state` that the server's `next` data does not follow
 * from, as after a database restore. The server ignores one that is merely old.
 */
export function listLostPolicies(
  state: ClientState,
  next: {
    gates: readonly Gate[];
    credentials: ByGateId<GateCredentials>;
    endedAccess: readonly { gateId: string }[];
  }
): string[] {
  const nextGateById = new Map(next.gates.map((gate) => [gate.id, gate]));
  const lostRemovals = state.removedGates.filter(({ gateId }) =>
    nextGateById.has(gateId)
  );
  const lostCredentials = state.gates.flatMap(
    ({ id, role, seq, restoredAt }) => {
      const held = state.credentials[id];
      if (!held) return [];
      const nextGate = nextGateById.get(id);
      const issued = next.credentials[id] ?? held;
      const isLost = nextGate
        ? nextGate.restoredAt !== restoredAt ||
          nextGate.seq < seq ||
          (issued.seq <= held.seq && issued.policy !== held.policy)
        : role !== 'owner' &&
          !next.endedAccess.some(({ gateId }) => gateId === id);
      return isLost ? [held] : [];
    }
  );
  return [...lostRemovals, ...lostCredentials].map(({ policy }) => policy);
}

export function listHeldPolicies(state: ClientState): string[] {
  const held = [...state.removedGates, ...Object.values(state.credentials)];
  return [
    ...new Set([
      ...state.policiesToReturn,
      ...held.map(({ policy }) => policy),
    ]),
  ];
}
