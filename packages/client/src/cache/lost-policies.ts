import type { Gate } from '@gatepost/api-schema';
import { decodeCredentials } from '../access/decode-credentials.ts';
import type { ByGateId } from '../state/by-gate-id.ts';
import type { ClientState, GateCredentials } from '../state/client-state.ts';

function omitsRevocation(
  next: GateCredentials,
  held: GateCredentials,
  timeMs: number
): boolean {
  const revokedIds = new Set(
    decodeCredentials(next).policy?.revocations.map(({ id }) => id)
  );
  return (decodeCredentials(held).policy?.revocations ?? []).some(
    ({ id, expiresAtMs }) => expiresAtMs > timeMs && !revokedIds.has(id)
  );
}

function isPolicyLost(
  held: GateCredentials,
  next: GateCredentials | undefined,
  timeMs: number
): boolean {
  if (!next || next.policy === held.policy) return false;
  return next.seq <= held.seq || omitsRevocation(next, held, timeMs);
}

/**
 * Lists the policies in `state` that the server's `next` data does not follow
 * from, as after a database restore. The server ignores one that is merely old.
 */
export function listLostPolicies(
  state: ClientState,
  next: {
    gates: readonly Gate[];
    credentials: ByGateId<GateCredentials>;
    timeMs: number;
  }
): string[] {
  const nextGateById = new Map(next.gates.map((gate) => [gate.id, gate]));
  const lostRemovals = state.removedGates.filter(({ gateId }) =>
    nextGateById.has(gateId)
  );
  const lostCredentials = state.gates.flatMap(({ id, seq, restoredAt }) => {
    const held = state.credentials[id];
    const nextGate = nextGateById.get(id);
    const isLost =
      held &&
      nextGate &&
      (nextGate.restoredAt !== restoredAt ||
        nextGate.seq < seq ||
        isPolicyLost(held, next.credentials[id], next.timeMs));
    return isLost ? [held] : [];
  });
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
