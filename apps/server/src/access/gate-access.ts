import {
  controllers,
  gatePolicies,
  gates,
  getOnlyRow,
  isAnyOf,
  places,
  shares,
  users,
  type ControllerRow,
  type Executor,
  type GateRow,
  type ShareRow,
  type Transaction,
} from '@gatepost/db';
import { SHARE_ROLES, type Role } from '@gatepost/protocol';
import { and, eq, isNull, or } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { lockControllers } from '../policies/issue-policies.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';
import { resolveGateRole } from './gate-role.ts';

/** A gate that a user owns or holds an active share for. */
export interface GateAccess {
  role: Role;
  gate: GateRow;
  controller: ControllerRow;
  policy: { seq: number; acknowledgedSeq: number; restoredAt: Date | null };
  ownerName: string;
  placeName: string;
  /** The user's active shares, in the order of `sortShares`. */
  shares: ShareRow[];
}

/** Started shares come first, and among them a guest share comes last. */
function sortShares(activeShares: ShareRow[], now: Date): ShareRow[] {
  const getStartMs = ({ startsAt }: ShareRow): number =>
    Math.max(startsAt?.getTime() ?? 0, now.getTime());
  return activeShares.toSorted(
    (a, b) =>
      getStartMs(a) - getStartMs(b) ||
      SHARE_ROLES.indexOf(a.role) - SHARE_ROLES.indexOf(b.role)
  );
}

/** Oldest gate first. `gateIds` narrows the result. */
export async function findGateAccess(
  executor: Executor,
  userId: string,
  now: Date,
  gateIds?: string[]
): Promise<GateAccess[]> {
  const activeShares = await executor
    .select()
    .from(shares)
    .where(and(eq(shares.recipientId, userId), isShareActiveAt(now)))
    .orderBy(shares.createdAt, shares.id);
  const sharesByGateId = Map.groupBy(
    sortShares(activeShares, now),
    ({ gateId }) => gateId
  );
  const { seq, acknowledgedSeq, restoredAt } = gatePolicies;
  const rows = await executor
    .select({
      gate: gates,
      controller: controllers,
      policy: { seq, acknowledgedSeq, restoredAt },
      ownerName: users.displayName,
      placeName: places.name,
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, gates.id))
    .innerJoin(users, eq(users.id, gates.ownerId))
    .innerJoin(places, eq(places.id, gates.placeId))
    .where(
      and(
        isNull(gates.removedAt),
        or(
          eq(gates.ownerId, userId),
          isAnyOf(gates.id, [...sharesByGateId.keys()])
        ),
        gateIds && isAnyOf(gates.id, gateIds)
      )
    )
    .orderBy(gates.createdAt, gates.id);
  return rows.flatMap((row) => {
    const heldShares = sharesByGateId.get(row.gate.id) ?? [];
    const role = resolveGateRole(row.gate, userId, heldShares);
    return role === null ? [] : { ...row, role, shares: heldShares };
  });
}

/**
 * Returns the gates in the order of `gateIds`, removed ones included. An
 * unknown id is refused like another account's, so it reveals nothing.
 */
export async function requireOwnership(
  executor: Executor,
  userId: string,
  gateIds: string[]
): Promise<GateRow[]> {
  const rows = await executor
    .select()
    .from(gates)
    .where(isAnyOf(gates.id, gateIds));
  return gateIds.map((gateId) => {
    const gate = rows.find(({ id }) => id === gateId);
    if (gate && resolveGateRole(gate, userId, []) === 'owner') return gate;
    throw createApiError('forbidden');
  });
}

async function getOwnedGates(
  executor: Executor,
  userId: string,
  gateIds: string[]
): Promise<GateRow[]> {
  const ownedGates = await requireOwnership(executor, userId, gateIds);
  if (ownedGates.some(({ removedAt }) => removedAt !== null)) {
    throw createApiError('forbidden', { message: 'This gate was removed.' });
  }
  return ownedGates;
}

export function getOwnedGate(
  executor: Executor,
  userId: string,
  gateId: string
): Promise<GateRow> {
  return getOwnedGates(executor, userId, [gateId]).then(getOnlyRow);
}

/**
 * The controller's row lock serialises all changes to a gate and its shares. It
 * is taken after authorisation, so that no other account can contend for it.
 */
export async function lockOwnedGates(
  transaction: Transaction,
  userId: string,
  gateIds: string[]
): Promise<GateRow[]> {
  await requireOwnership(transaction, userId, gateIds);
  await lockControllers(transaction, gateIds);
  return getOwnedGates(transaction, userId, gateIds);
}

export function lockOwnedGate(
  transaction: Transaction,
  userId: string,
  gateId: string
): Promise<GateRow> {
  return lockOwnedGates(transaction, userId, [gateId]).then(getOnlyRow);
}
