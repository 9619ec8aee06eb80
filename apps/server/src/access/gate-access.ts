import {
  controllers,
  gatePolicies,
  gates,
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
import { and, eq, isNull, or } from 'drizzle-orm';
import { lockControllers } from '../policies/issue-policies.ts';
import { createApiError } from '../core/errors.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';

/** A gate that a user owns or holds an active share for. */
export interface GateAccess {
  gate: GateRow;
  controller: ControllerRow;
  policy: { seq: number; acknowledgedSeq: number };
  ownerName: string;
  placeName: string;
  /** The user's active shares. Empty for the owner. */
  shares: ShareRow[];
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
  const sharesByGateId = Map.groupBy(activeShares, ({ gateId }) => gateId);
  const { seq, acknowledgedSeq } = gatePolicies;
  const rows = await executor
    .select({
      gate: gates,
      controller: controllers,
      policy: { seq, acknowledgedSeq },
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
  return rows.map((row) => ({
    ...row,
    shares: sharesByGateId.get(row.gate.id) ?? [],
  }));
}

/** An unknown id is refused like another account's, so it reveals nothing. */
export async function getOwnedGate(
  executor: Executor,
  ownerId: string,
  gateId: string
): Promise<GateRow> {
  const [gate] = await executor
    .select()
    .from(gates)
    .where(and(eq(gates.id, gateId), eq(gates.ownerId, ownerId)));
  if (gate === undefined) throw createApiError('forbidden');
  if (gate.removedAt !== null) {
    throw createApiError('forbidden', { message: 'This gate was removed.' });
  }
  return gate;
}

/** The controller's row lock serialises all changes to a gate and its shares. */
export async function lockOwnedGate(
  transaction: Transaction,
  ownerId: string,
  gateId: string
): Promise<GateRow> {
  await lockControllers(transaction, [gateId]);
  return getOwnedGate(transaction, ownerId, gateId);
}
