import { gates, shares, users, type ShareRow } from '@gatepost/db';
import { eq } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { hashToken } from '../core/tokens.ts';
import { getGateResponse } from '../access/list-gates.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { serializeSharePreview } from '../share-state/serialize-share.ts';
import { getShareStatus } from '../share-state/share-status.ts';

/** A link that is expired, revoked or another account's is refused like an unknown one. */
export function checkAcceptable(
  share: ShareRow,
  userId: string,
  now: Date
): void {
  if (isRepeatedAcceptance(share, userId, now)) {
    throw createApiError('already_accepted');
  }
  if (getShareStatus(share, now) !== 'pending') {
    throw createApiError('link_invalid');
  }
  if (share.createdBy === userId) throw createApiError('own_share');
}

/** The same account repeats an acceptance whose response it did not receive. */
export function isRepeatedAcceptance(
  share: ShareRow,
  userId: string,
  now: Date
): boolean {
  return (
    share.recipientId === userId && getShareStatus(share, now) === 'active'
  );
}

export async function previewShare(
  context: ServerContext,
  { session, body }: HandlerRequest<'previewShare'>
): HandlerResult<'previewShare'> {
  const [offer] = await context.database
    .select({ share: shares, gate: gates, ownerName: users.displayName })
    .from(shares)
    .innerJoin(gates, eq(gates.id, shares.gateId))
    .innerJoin(users, eq(users.id, gates.ownerId))
    .where(eq(shares.tokenHash, hashToken(body.token)));
  if (offer === undefined) throw createApiError('link_invalid');
  checkAcceptable(offer.share, session.userId, getCurrentDate(context));
  const preview = serializeSharePreview(offer);
  return { preview, previews: [preview] };
}

export function acceptShare(
  context: ServerContext,
  { session, body }: HandlerRequest<'acceptShare'>
): HandlerResult<'acceptShare'> {
  const { userId } = session;
  return runAccountTransaction(context, session, async (transaction) => {
    // Accounts that race for one link wait here, and all but one find it used.
    const [share] = await transaction
      .select()
      .from(shares)
      .where(eq(shares.tokenHash, hashToken(body.token)))
      .for('no key update');
    if (share === undefined) throw createApiError('link_invalid');

    const { gateId, createdBy: ownerId } = share;
    const now = getCurrentDate(context);
    if (!isRepeatedAcceptance(share, userId, now)) {
      checkAcceptable(share, userId, now);
      await transaction
        .update(shares)
        .set({ status: 'active', recipientId: userId })
        .where(eq(shares.id, share.id));
      await publishPushMessages(transaction, [
        { userId, message: { type: 'gates_changed' } },
        { userId: ownerId, message: { type: 'shares_changed', gateId } },
      ]);
    }
    return getGateResponse(transaction, userId, gateId, now);
  });
}
