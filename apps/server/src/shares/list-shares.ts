import { revocations, shares } from '@gatepost/db';
import { DAY_MS } from '@gatepost/protocol';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { getOwnedGate } from '../access/gate-access.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { SHARE_EXPIRES_AT } from '../share-state/share-status.ts';
import { findShares } from './share-queries.ts';

export const EXPIRED_SHARE_LISTING_MS = 90 * DAY_MS;

/** An ended share also stays listed while any of its grants is unexpired. */
export async function listShares(
  context: Pick<ServerContext, 'clock' | 'database'>,
  { session: { userId }, params }: HandlerRequest<'listShares'>
): HandlerResult<'listShares'> {
  const { database } = context;
  const gate = await getOwnedGate(database, userId, params.id);
  const now = getCurrentDate(context);
  const endedSince = new Date(now.getTime() - EXPIRED_SHARE_LISTING_MS);
  const isListed = and(
    eq(shares.gateId, gate.id),
    or(
      sql`(coalesce(${shares.revokedAt}, ${SHARE_EXPIRES_AT}) > ${endedSince}) is not false`,
      isNotNull(revocations.expiresAt)
    )
  );
  return { shares: await findShares(database, userId, isListed, now) };
}
