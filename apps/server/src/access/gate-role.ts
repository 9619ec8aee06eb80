import type { GateRow, ShareRow } from '@gatepost/db';
import type { Role } from '@gatepost/protocol';

/**
 * The server's only role rule. Returns null for a user who neither owns `gate`
 * nor holds a share of it.
 *
 * @param heldShares The user's shares of `gate`; the first gives the role.
 */
export function resolveGateRole(
  gate: Pick<GateRow, 'ownerId'>,
  userId: string,
  heldShares: readonly Pick<ShareRow, 'role'>[]
): Role | null {
  if (gate.ownerId === userId) return 'owner';
  return heldShares[0]?.role ?? null;
}
