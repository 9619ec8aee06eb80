import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus, type AccessStatus } from '../access/access-status.ts';
import type { OpenOutcome } from '../outcomes/open-outcome.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { ClientState } from '../state/client-state.ts';
import type { StateContainer } from '../state/state-container.ts';
import { FINAL_REFUSALS, type FinalRefusal } from '../state/stored-state.ts';

export type ExpectedAccess =
  AccessStatus | { status: 'denied'; denial: { reason: FinalRefusal } };

/** Stores `outcome` if it is a final refusal, and deletes that after an allowed request. */
export async function updateFinalRefusal(
  { getState, saveState }: Pick<StateContainer, 'getState' | 'saveState'>,
  gateId: string,
  outcome: OpenOutcome
): Promise<void> {
  const isAllowed =
    outcome.status === 'opened' || outcome.status === 'unchanged';
  const finalRefusal = FINAL_REFUSALS.find(
    (reason) => outcome.status === 'failed' && outcome.reason === reason
  );
  if (!isAllowed && !finalRefusal) return;
  const { credentials } = getState();
  const held = credentials[gateId];
  if (!held || held.finalRefusal === finalRefusal) return;
  await saveState({
    credentials: replaceEntry(credentials, gateId, { ...held, finalRefusal }),
  });
}

/**
 * What the screens show. An open ignores `finalRefusal` and asks again, because
 * the server can cancel a revocation that a signed-out owner's phone made.
 */
export function getExpectedAccess(
  state: ClientState,
  gate: Gate,
  timeMs: number
): ExpectedAccess {
  const credentials = state.credentials[gate.id];
  return credentials?.finalRefusal
    ? { status: 'denied', denial: { reason: credentials.finalRefusal } }
    : getAccessStatus(gate, credentials, timeMs);
}
