import {
  createShareLink,
  FIELD_MESSAGES,
  type NewShare,
} from '@gatepost/api-schema';
import {
  getOnlyRow,
  shares,
  type GateRow,
  type ShareRow,
  type Transaction,
} from '@gatepost/db';
import { and, eq, ne, sql } from 'drizzle-orm';
import { createToken, hashToken } from '../core/tokens.ts';
import { deriveUuid } from '../core/derive-uuid.ts';
import { lockOwnedGate } from '../access/gate-access.ts';
import { createApiError, createFieldError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { serializeShare } from '../share-state/serialize-share.ts';
import {
  canReplaceLink,
  computeLinkDeadline,
  SHARE_EXPIRES_AT,
} from '../share-state/share-status.ts';

/** Counts pending and active shares. */
export const MAX_SHARES_PER_GATE = 1000;

async function checkShareLimit(
  transaction: Transaction,
  { id, gateId }: ShareRow,
  now: Date
): Promise<void> {
  const otherShareCount = await transaction.$count(
    shares,
    and(
      eq(shares.gateId, gateId),
      ne(shares.id, id),
      ne(shares.status, 'revoked'),
      sql`(${SHARE_EXPIRES_AT} > ${now}) is not false`
    )
  );
  if (otherShareCount >= MAX_SHARES_PER_GATE) {
    throw createApiError('limit_reached', {
      message: `A gate can have up to ${MAX_SHARES_PER_GATE} shares. Revoke one first.`,
    });
  }
}

async function publishLink(
  context: ServerContext,
  transaction: Transaction,
  share: ShareRow,
  token: string
): HandlerResult<'createShare'> {
  const { createdBy: userId, gateId } = share;
  await publishPushMessages(transaction, [
    { userId, message: { type: 'shares_changed', gateId } },
  ]);
  return {
    share: serializeShare({ share }, getCurrentDate(context)),
    link: createShareLink(context.configuration.publicUrl, token),
  };
}

export function createShareRow(
  gate: GateRow,
  { idempotencyKey = crypto.randomUUID(), ...newShare }: NewShare,
  token: string,
  now: Date
): ShareRow {
  const endsAt = newShare.endsAt === null ? null : new Date(newShare.endsAt);
  if (endsAt !== null && endsAt <= now) {
    throw createFieldError('endsAt', FIELD_MESSAGES.endInPast);
  }
  return {
    ...newShare,
    id: deriveUuid(gate.id, idempotencyKey),
    gateId: gate.id,
    createdBy: gate.ownerId,
    recipientId: null,
    tokenHash: hashToken(token),
    status: 'pending',
    linkExpiresAt: computeLinkDeadline(endsAt, now),
    startsAt: newShare.startsAt === null ? null : new Date(newShare.startsAt),
    endsAt,
    lastUsedAt: null,
    createdAt: now,
    revokedAt: null,
  };
}

export function createShare(
  context: ServerContext,
  { session: { userId }, params, body }: HandlerRequest<'createShare'>
): HandlerResult<'createShare'> {
  return context.database.transaction(async (transaction) => {
    const gate = await lockOwnedGate(transaction, userId, params.id);
    const now = getCurrentDate(context);
    const token = createToken();
    const share = createShareRow(gate, body, token, now);
    await checkShareLimit(transaction, share, now);
    const { rowCount } = await transaction
      .insert(shares)
      .values(share)
      .onConflictDoUpdate({
        target: shares.id,
        set: share,
        setWhere: eq(shares.status, 'pending'),
      });
    if (rowCount === 0) throw createApiError('link_not_replaceable');
    return publishLink(context, transaction, share, token);
  });
}

export function replaceShareLink(
  context: ServerContext,
  { session, params }: HandlerRequest<'replaceShareLink'>
): HandlerResult<'replaceShareLink'> {
  const isOwnedShare = and(
    eq(shares.id, params.id),
    eq(shares.createdBy, session.userId)
  );
  return context.database.transaction(async (transaction) => {
    // The row lock orders this against an acceptance of the previous link.
    const [previous] = await transaction
      .select()
      .from(shares)
      .where(isOwnedShare)
      .for('update');
    if (previous === undefined) throw createApiError('forbidden');
    const now = getCurrentDate(context);
    if (!canReplaceLink(previous, now)) {
      throw createApiError('link_not_replaceable');
    }
    await checkShareLimit(transaction, previous, now);

    const token = createToken();
    const share = await transaction
      .update(shares)
      .set({
        tokenHash: hashToken(token),
        status: 'pending',
        linkExpiresAt: computeLinkDeadline(previous.endsAt, now),
      })
      .where(isOwnedShare)
      .returning()
      .then(getOnlyRow);
    return publishLink(context, transaction, share, token);
  });
}
