import type { EndedAccess } from '@gatepost/api-schema';
import { gates, shares, users, type Executor } from '@gatepost/db';
import { DAY_MS } from '@gatepost/protocol';
import { and, desc, eq, gt, notInArray, sql, type SQL } from 'drizzle-orm';
import { isShareActiveAt } from '../share-state/share-status.ts';

export const ENDED_ACCESS_LISTING_MS = 30 * DAY_MS;

const SHARE_ENDED_AT = sql`least(${shares.endsAt}, ${shares.revokedAt})`;

// Removing a gate also revokes the shares that had ended before.
const END_REASON = sql<EndedAccess['reason']>`case
  when ${shares.endsAt} = ${SHARE_ENDED_AT} then 'ended'
  when ${shares.revokedAt} = ${gates.removedAt} then 'gate_removed'
  when ${shares.revocationCause} = 'left' then 'left'
  else 'revoked' end`;

/** Describes the share that ended last, for each gate with no active share. */
export async function findEndedAccess(
  executor: Executor,
  userId: string,
  now: Date,
  shareCondition: SQL
): Promise<EndedAccess[]> {
  const isHeldShare = eq(shares.recipientId, userId);
  const accessibleGateIds = executor
    .select({ id: shares.gateId })
    .from(shares)
    .where(and(isHeldShare, isShareActiveAt(now)));
  const rows = await executor
    .selectDistinctOn([gates.id], {
      gateId: gates.id,
      gateName: gates.name,
      gateType: gates.type,
      ownerName: users.displayName,
      timeZone: gates.timeZone,
      reason: END_REASON,
      endedAt: sql`${SHARE_ENDED_AT}`.mapWith(shares.createdAt),
    })
    .from(shares)
    .innerJoin(gates, eq(gates.id, shares.gateId))
    .innerJoin(users, eq(users.id, gates.ownerId))
    .where(
      and(isHeldShare, shareCondition, notInArray(gates.id, accessibleGateIds))
    )
    .orderBy(gates.id, desc(SHARE_ENDED_AT), desc(shares.createdAt));
  return rows.map((row) => ({ ...row, endedAt: row.endedAt.toISOString() }));
}

export function findRecentlyEndedAccess(
  executor: Executor,
  userId: string,
  now: Date
): Promise<EndedAccess[]> {
  const listedSince = new Date(now.getTime() - ENDED_ACCESS_LISTING_MS);
  const isRecent = gt(SHARE_ENDED_AT, listedSince);
  return findEndedAccess(executor, userId, now, isRecent);
}
