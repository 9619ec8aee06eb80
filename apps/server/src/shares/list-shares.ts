import {
  gatePolicies,
  revocations,
  shares,
  users,
  type Executor,
} from '@gatepost/db';
import { DAY_MS } from '@gatepost/protocol';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { getOwnedGate } from '../access/gate-access.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import {
  serializeShare,
  type ShareDetails,
} from '../share-state/serialize-share.ts';
import { SHARE_EXPIRES_AT } from '../share-state/share-status.ts';

export const EXPIRED_SHARE_LISTING_MS = 90 * DAY_MS;
const REVOKED_SHARE_LISTING_MS = DAY_MS;

function findShareDetails(
  executor: Executor,
  condition: SQL | undefined
): Promise<ShareDetails[]> {
  return executor
    .select({
      share: shares,
      recipientName: users.displayName,
      grantsExpireAt: revocations.expiresAt,
      isAcknowledged: sql<
        boolean | null
      >`${revocations.seq} <= ${gatePolicies.acknowledgedSeq}`,
    })
    .from(shares)
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, shares.gateId))
    .leftJoin(
      users,
      and(eq(users.id, shares.recipientId), isNull(users.deletedAt))
    )
    .leftJoin(
      revocations,
      and(
        eq(revocations.gateId, shares.gateId),
        eq(revocations.subjectId, shares.id)
      )
    )
    .where(condition)
    .orderBy(desc(shares.createdAt), shares.id);
}

/** A gate never changes owner, so a share's creator is its gate's owner. */
export async function getOwnedShare(
  executor: Executor,
  ownerId: string,
  shareId: string
): Promise<ShareDetails> {
  const [details] = await findShareDetails(
    executor,
    and(eq(shares.id, shareId), eq(shares.createdBy, ownerId))
  );
  if (details === undefined) throw createApiError('forbidden');
  return details;
}

/** A revoked share stays listed while any of its grants is unexpired. */
export async function listShares(
  context: ServerContext,
  { session, params }: HandlerRequest<'listShares'>
): HandlerResult<'listShares'> {
  const { database } = context;
  const gate = await getOwnedGate(database, session.userId, params.id);
  const now = getCurrentDate(context);
  const expiredSince = new Date(now.getTime() - EXPIRED_SHARE_LISTING_MS);
  const revokedSince = new Date(now.getTime() - REVOKED_SHARE_LISTING_MS);
  const isListed = sql`case when ${shares.status} = 'revoked'
    then ${shares.revokedAt} > ${revokedSince} or ${revocations.expiresAt} > ${now}
    else (${SHARE_EXPIRES_AT} > ${expiredSince}) is not false end`;
  const rows = await findShareDetails(
    database,
    and(eq(shares.gateId, gate.id), isListed)
  );
  return { shares: rows.map((details) => serializeShare(details, now)) };
}
