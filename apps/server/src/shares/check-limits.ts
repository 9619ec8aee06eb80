import {
  FIELD_MESSAGES,
  hasAllowedTime,
  MAX_SHARES_PER_GATE,
  SCHEDULE_HORIZON_MS,
  type ShareLimits,
} from '@gatepost/api-schema';
import { isAnyOf, shares, type ShareRow, type Transaction } from '@gatepost/db';
import { createAccessWindow } from '@gatepost/protocol';
import { and, count, gte, ne, not, sql } from 'drizzle-orm';
import { createApiError, createFieldError } from '../core/errors.ts';
import { SHARE_EXPIRES_AT } from '../share-state/share-status.ts';

export type StoredLimits = Pick<ShareRow, keyof ShareLimits>;

export function parseShareLimits(limits: ShareLimits): StoredLimits {
  const { role, startsAt, endsAt, weekdays, dayStart, dayEnd } = limits;
  return {
    role,
    startsAt: startsAt === null ? null : new Date(startsAt),
    endsAt: endsAt === null ? null : new Date(endsAt),
    weekdays,
    dayStart,
    dayEnd,
    isBluetoothOnly: limits.isBluetoothOnly,
  };
}

export function checkEndInFuture({ endsAt }: StoredLimits, now: Date): void {
  if (endsAt !== null && endsAt <= now) {
    throw createFieldError('endsAt', FIELD_MESSAGES.endInPast);
  }
}

/** Refuses a weekly schedule that allows no time between the start and the end. */
export function checkAllowsOpening(
  share: StoredLimits & Pick<ShareRow, 'createdAt'>,
  timeZone: string
): void {
  if (share.endsAt === null) return;
  const notBeforeMs = Math.max(
    share.startsAt?.getTime() ?? 0,
    share.createdAt.getTime()
  );
  const notAfterMs = share.endsAt.getTime();
  if (notAfterMs - notBeforeMs >= SCHEDULE_HORIZON_MS) return;
  const window = createAccessWindow({
    ...share,
    timeZone,
    notBeforeMs,
    notAfterMs,
  });
  if (!hasAllowedTime(window)) {
    throw createFieldError(
      share.weekdays === null ? 'dayEnd' : 'weekdays',
      FIELD_MESSAGES.neverOpens
    );
  }
}

/**
 * Refuses to make `newShares`, at most one per gate, pending or active at a gate
 * that has its limit of those. The caller holds the owner's account lock.
 */
export async function checkShareCount(
  transaction: Transaction,
  newShares: Pick<ShareRow, 'id' | 'gateId'>[],
  now: Date
): Promise<void> {
  if (newShares.length === 0) return;
  const fullGates = await transaction
    .select({ gateId: shares.gateId })
    .from(shares)
    .where(
      and(
        isAnyOf(
          shares.gateId,
          newShares.map(({ gateId }) => gateId)
        ),
        not(
          isAnyOf(
            shares.id,
            newShares.map(({ id }) => id)
          )
        ),
        ne(shares.status, 'revoked'),
        sql`(${SHARE_EXPIRES_AT} > ${now}) is not false`
      )
    )
    .groupBy(shares.gateId)
    .having(gte(count(), MAX_SHARES_PER_GATE));
  if (fullGates.length > 0) {
    throw createApiError('limit_reached', {
      message: `A gate can have up to ${MAX_SHARES_PER_GATE} shares. Revoke one first.`,
    });
  }
}
