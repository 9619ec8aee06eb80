import { type NewShare } from '@gatepost/api-schema';
import {
  isAnyOf,
  shares,
  type GateRow,
  type ShareRow,
  type Transaction,
} from '@gatepost/db';
import { eq, inArray } from 'drizzle-orm';
import { lockOwnedGates } from '../access/gate-access.ts';
import { deriveUuid } from '../core/derive-uuid.ts';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import { hashToken, hashWithServerKey } from '../core/tokens.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  canReplaceLink,
  computeLinkDeadline,
} from '../share-state/share-status.ts';
import {
  checkAllowsOpening,
  checkEndInFuture,
  checkShareCount,
  parseShareLimits,
} from './check-limits.ts';
import { publishShareChanges } from './publish-share-changes.ts';
import { getOwnedShare, hasSameLink, writeShares } from './share-queries.ts';
import { createLinkResponse } from './share-responses.ts';

type LinkDependencies = Pick<
  ServerContext,
  'clock' | 'configuration' | 'database'
>;

/** A repeated request gets the same token, which only the server can compute. */
function deriveToken(
  { configuration }: LinkDependencies,
  shareId: string,
  idempotencyKey: string
): string {
  return hashWithServerKey(
    configuration,
    `share link ${shareId} ${idempotencyKey}`
  ).toString('base64url');
}

export function createShareRow(
  gate: Pick<GateRow, 'id' | 'ownerId' | 'timeZone'>,
  newShare: NewShare,
  columns: Pick<ShareRow, 'id' | 'tokenHash' | 'createdByDeviceId'>,
  now: Date
): ShareRow {
  const limits = parseShareLimits(newShare);
  const share: ShareRow = {
    ...columns,
    ...limits,
    gateId: gate.id,
    label: newShare.label,
    createdBy: gate.ownerId,
    recipientId: null,
    status: 'pending',
    linkReplacedAt: null,
    linkExpiresAt: computeLinkDeadline(limits.endsAt, now),
    limitsChangedAt: null,
    lastUsedAt: null,
    createdAt: now,
    revokedAt: null,
    revocationCause: 'revoked',
  };
  checkEndInFuture(share, now);
  checkAllowsOpening(share, gate.timeZone);
  return share;
}

/** The row locks order the caller against an acceptance of that link. */
function lockSharesOfLink(
  transaction: Transaction,
  shareId: string
): Promise<ShareRow[]> {
  const tokenHash = transaction
    .select({ tokenHash: shares.tokenHash })
    .from(shares)
    .where(eq(shares.id, shareId));
  return transaction
    .select()
    .from(shares)
    .where(inArray(shares.tokenHash, tokenHash))
    .orderBy(shares.id)
    .for('update');
}

export function createShare(
  context: LinkDependencies,
  { session, params, body, idempotencyKey }: HandlerRequest<'createShare'>
): HandlerResult<'createShare'> {
  const { userId, deviceId } = session;
  const gateIds = [...new Set([params.id, ...body.additionalGateIds])];
  const shareId = deriveUuid(params.id, body.idempotencyKey ?? idempotencyKey);
  const token = deriveToken(context, shareId, idempotencyKey);
  const columns = { tokenHash: hashToken(token), createdByDeviceId: deviceId };

  async function storeShares(
    transaction: Transaction,
    now: Date
  ): Promise<ShareRow[]> {
    const gates = await lockOwnedGates(transaction, userId, gateIds);
    const previousShares = await lockSharesOfLink(transaction, shareId);
    if (previousShares.some(({ status }) => status !== 'pending')) {
      const isAcceptedRepeat = previousShares.some(
        (share) => share.status === 'active' && hasSameLink(share, columns)
      );
      if (isAcceptedRepeat) return previousShares;
      throw createApiError('link_not_replaceable');
    }

    const newShares = gates.map((gate) => {
      const id = gate.id === params.id ? shareId : deriveUuid(shareId, gate.id);
      return createShareRow(gate, body, { id, ...columns }, now);
    });
    if (previousShares.length > 0) {
      const previousIds = previousShares.map(({ id }) => id);
      await transaction.delete(shares).where(isAnyOf(shares.id, previousIds));
    }
    await checkShareCount(transaction, newShares, now);
    await transaction.insert(shares).values(newShares).onConflictDoNothing();
    await publishShareChanges(transaction, userId, newShares);
    return newShares;
  }

  return runAccountTransaction(context, session, async (transaction) => {
    const now = getCurrentDate(context);
    const shareIds = (await storeShares(transaction, now)).map(({ id }) => id);
    const change = { session, shareId, shareIds };
    return createLinkResponse(context, transaction, change, token);
  });
}

/** The new link covers every gate of the old one whose share can still be accepted. */
export function replaceShareLink(
  context: LinkDependencies,
  {
    session,
    params: { id: shareId },
    idempotencyKey,
  }: HandlerRequest<'replaceShareLink'>
): HandlerResult<'replaceShareLink'> {
  const { userId, deviceId } = session;
  const token = deriveToken(context, shareId, idempotencyKey);
  const columns = { tokenHash: hashToken(token), createdByDeviceId: deviceId };

  return runAccountTransaction(context, session, async (transaction) => {
    await getOwnedShare(transaction, userId, shareId);
    const now = getCurrentDate(context);
    const linkShares = (await lockSharesOfLink(transaction, shareId)).filter(
      (share) => canReplaceLink(share, now)
    );
    const shareIds = linkShares.map(({ id }) => id);
    if (!shareIds.includes(shareId))
      throw createApiError('link_not_replaceable');

    const changedShares = linkShares.filter(
      (share) => !hasSameLink(share, columns)
    );
    await checkShareCount(transaction, changedShares, now);
    await writeShares(
      transaction,
      changedShares.map((share) => ({
        ...share,
        ...columns,
        status: 'pending',
        linkReplacedAt: now,
        linkExpiresAt: computeLinkDeadline(share.endsAt, now),
      }))
    );
    await publishShareChanges(transaction, userId, changedShares);
    const change = { session, shareId, shareIds };
    return createLinkResponse(context, transaction, change, token);
  });
}
