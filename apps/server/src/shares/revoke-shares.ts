import type { RevocationCause } from '@gatepost/api-schema';
import { gates, isAnyOf, shares, type Transaction } from '@gatepost/db';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';
import { revokeGrants } from '../policies/revoke-grants.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getShareStatus } from '../share-state/share-status.ts';
import { getOwnedShare } from './share-queries.ts';
import { issueShareResponse } from './share-responses.ts';

type RevocationDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'signer'
>;

/** Ends internet opening for the matching shares, and notifies owners and members. */
export async function markSharesRevoked(
  transaction: Transaction,
  condition: SQL,
  now: Date,
  revocationCause: RevocationCause = 'revoked'
): Promise<void> {
  const rows = await transaction
    .update(shares)
    .set({ status: 'revoked', revokedAt: now, revocationCause })
    .from(gates)
    .where(
      and(condition, eq(gates.id, shares.gateId), ne(shares.status, 'revoked'))
    )
    .returning({
      gateId: shares.gateId,
      ownerId: gates.ownerId,
      recipientId: shares.recipientId,
    });
  const ownerIdByGateId = new Map(rows.map((row) => [row.gateId, row.ownerId]));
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
  return revokeGrants(transaction, 'shareId', shareIds, now, {
    isVoluntary: cause !== 'revoked',
  });
}

export function revokeShare(
  context: RevocationDependencies,
  { session, params: { id: shareId } }: HandlerRequest<'revokeShare'>
): HandlerResult<'revokeShare'> {
  const { userId } = session;
  const shareIds = [shareId];
  return runAccountTransaction(context, session, async (transaction) => {
    const { gateId } = await getOwnedShare(transaction, userId, shareId);
    await lockControllers(transaction, [gateId]);
    const now = getCurrentDate(context);
    await issuePolicies(
      context,
      transaction,
      await revokeShares(transaction, shareIds, now)
    );
    const change = { session, shareId, shareIds };
    return issueShareResponse(context, transaction, change);
  });
}

export function leaveGate(
  context: RevocationDependencies,
  { session, params: { id: gateId } }: HandlerRequest<'leaveGate'>
): HandlerResult<'leaveGate'> {
  const isHeldShare = and(
    eq(shares.recipientId, session.userId),
    eq(shares.gateId, gateId)
  );
  return runAccountTransaction(context, session, async (transaction) => {
    if ((await transaction.$count(shares, isHeldShare)) === 0)
      throw createApiError('forbidden');
    await lockControllers(transaction, [gateId]);
    const now = getCurrentDate(context);
    const shareIds = (
      await transaction.select().from(shares).where(isHeldShare)
    )
      .filter((share) => getShareStatus(share, now) === 'active')
      .map(({ id }) => id);
    await issuePolicies(
      context,
      transaction,
      await revokeShares(transaction, shareIds, now, 'left')
    );
  });
}
