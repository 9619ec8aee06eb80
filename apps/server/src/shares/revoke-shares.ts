import type { RevocationCause } from '@gatepost/api-schema';
import { isAnyOf, shares, type Transaction } from '@gatepost/db';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';
import { revokeGrants } from '../policies/revoke-grants.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { getOwnedShare } from './list-shares.ts';
import { serializeShare } from '../share-state/serialize-share.ts';
import { getShareStatus } from '../share-state/share-status.ts';

/** Ends internet opening for the matching shares and tells both sides. */
export async function markSharesRevoked(
  transaction: Transaction,
  condition: SQL,
  now: Date,
  revocationCause: RevocationCause = 'revoked'
): Promise<void> {
  const { gateId, createdBy, recipientId } = shares;
  const rows = await transaction
    .update(shares)
    .set({ status: 'revoked', revokedAt: now, revocationCause })
    .where(and(condition, ne(shares.status, 'revoked')))
    .returning({ gateId, createdBy, recipientId });
  const ownerIdByGateId = new Map(
    rows.map((row) => [row.gateId, row.createdBy])
  );
  await publishPushMessages(transaction, [
    ...[...ownerIdByGateId].map(([gateId, userId]) => ({
      userId,
      message: { type: 'shares_changed' as const, gateId },
    })),
    ...rows.flatMap(({ gateId, recipientId: userId }) =>
      userId === null
        ? []
        : { userId, message: { type: 'access_revoked' as const, gateId } }
    ),
  ]);
}

/**
 * Returns the ids of the gates that need a new policy. The caller has locked
 * the controllers of the shares' gates.
 */
export async function revokeShares(
  transaction: Transaction,
  shareIds: string[],
  now: Date,
  cause: RevocationCause = 'revoked'
): Promise<string[]> {
  await markSharesRevoked(
    transaction,
    isAnyOf(shares.id, shareIds),
    now,
    cause
  );
  return revokeGrants(transaction, 'shareId', shareIds, now);
}

export function revokeShare(
  context: ServerContext,
  { session: { userId }, params }: HandlerRequest<'revokeShare'>
): HandlerResult<'revokeShare'> {
  return context.database.transaction(async (transaction) => {
    const { share } = await getOwnedShare(transaction, userId, params.id);
    await lockControllers(transaction, [share.gateId]);
    const now = getCurrentDate(context);
    const gateIds = await revokeShares(transaction, [share.id], now);
    await issuePolicies(context, transaction, gateIds);
    const details = await getOwnedShare(transaction, userId, share.id);
    return { share: serializeShare(details, now) };
  });
}

export function leaveGate(
  context: ServerContext,
  { session: { userId }, params }: HandlerRequest<'leaveGate'>
): HandlerResult<'leaveGate'> {
  return context.database.transaction(async (transaction) => {
    const heldShares = await transaction
      .select()
      .from(shares)
      .where(and(eq(shares.recipientId, userId), eq(shares.gateId, params.id)));
    if (heldShares.length === 0) throw createApiError('forbidden');

    await lockControllers(transaction, [params.id]);
    const now = getCurrentDate(context);
    const shareIds = heldShares
      .filter((share) => getShareStatus(share, now) === 'active')
      .map(({ id }) => id);
    const gateIds = await revokeShares(transaction, shareIds, now);
    await issuePolicies(context, transaction, gateIds);
  });
}
