import {
  controllers,
  gates,
  isAnyOf,
  shares,
  users,
  type Executor,
  type ShareRow,
} from '@gatepost/db';
import { eq } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import { hashToken } from '../core/tokens.ts';
import { resolveGateRole } from '../access/gate-role.ts';
import { issueGateResponse } from '../grants/issue-access.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { lockControllers } from '../policies/issue-policies.ts';
import { getShareStatus } from '../share-state/share-status.ts';
import { publishShareChanges } from './publish-share-changes.ts';
import { serializeSharePreview, type ShareOffer } from './share-offer.ts';

type ShareOffers = [first: ShareOffer, ...others: ShareOffer[]];

/**
 * Returns the link's shares that `userId` can accept or already holds, oldest
 * gate first. A link that is expired, revoked or used by another account is
 * refused like an unknown one.
 */
async function getOffers(
  executor: Executor,
  token: string,
  userId: string,
  now: Date
): Promise<ShareOffers> {
  const offers = await executor
    .select({
      share: shares,
      gate: gates,
      controller: controllers,
      ownerName: users.displayName,
    })
    .from(shares)
    .innerJoin(gates, eq(gates.id, shares.gateId))
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .innerJoin(users, eq(users.id, gates.ownerId))
    .where(eq(shares.tokenHash, hashToken(token)))
    .orderBy(gates.createdAt, gates.id);
  const isUsed = offers.some(
    ({ share }) => (share.recipientId ?? userId) !== userId
  );
  const [first, ...others] = offers.filter(({ share }) =>
    ['pending', 'active'].includes(getShareStatus(share, now))
  );
  if (first === undefined || isUsed) throw createApiError('link_invalid');
  if (resolveGateRole(first.gate, userId, []) === 'owner') {
    throw createApiError('own_share');
  }
  return [first, ...others];
}

function listPendingShares(offers: ShareOffers): ShareRow[] {
  return offers
    .map(({ share }) => share)
    .filter(({ status }) => status === 'pending');
}

export async function previewShare(
  context: Pick<ServerContext, 'clock' | 'database'>,
  { session, body }: HandlerRequest<'previewShare'>
): HandlerResult<'previewShare'> {
  const now = getCurrentDate(context);
  const offers = await getOffers(
    context.database,
    body.token,
    session.userId,
    now
  );
  if (listPendingShares(offers).length === 0)
    throw createApiError('already_accepted');
  return {
    preview: serializeSharePreview(offers[0]),
    previews: offers.map(serializeSharePreview),
  };
}

export function acceptShare(
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { session, body: { token } }: HandlerRequest<'acceptShare'>
): HandlerResult<'acceptShare'> {
  const { userId } = session;
  return runAccountTransaction(context, session, async (transaction) => {
    const now = getCurrentDate(context);
    const gateIds = (await getOffers(transaction, token, userId, now)).map(
      ({ gate }) => gate.id
    );
    // Accounts that race for one link wait here, and all but one find it used.
    await lockControllers(transaction, gateIds);
    await transaction
      .select({ id: shares.id })
      .from(shares)
      .where(eq(shares.tokenHash, hashToken(token)))
      .orderBy(shares.id)
      .for('no key update');
    const offers = await getOffers(transaction, token, userId, now);

    const pendingShares = listPendingShares(offers);
    await transaction
      .update(shares)
      .set({ status: 'active', recipientId: userId })
      .where(
        isAnyOf(
          shares.id,
          pendingShares.map(({ id }) => id)
        )
      );
    await publishShareChanges(
      transaction,
      offers[0].gate.ownerId,
      pendingShares.map(({ gateId }) => ({ gateId, recipientId: userId }))
    );
    return issueGateResponse(
      context,
      transaction,
      session,
      offers[0].gate.id,
      gateIds
    );
  });
}
