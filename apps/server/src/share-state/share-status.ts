import type { ShareStatus } from '@gatepost/api-schema';
import { shares, type ShareRow } from '@gatepost/db';
import { DAY_MS } from '@gatepost/protocol';
import { sql, type SQL } from 'drizzle-orm';

const LINK_LIFETIME_MS = 7 * DAY_MS;
/** An accepted share can be extended for this long after its end. */
const EXTENSION_PERIOD_MS = 7 * DAY_MS;

/** When a share expires: at its link's deadline until accepted, then at `endsAt`. */
export const SHARE_EXPIRES_AT = sql`case when ${shares.recipientId} is null then ${shares.linkExpiresAt} else ${shares.endsAt} end`;

/** Accepted, not revoked and not ended. It may start in the future. */
export function isShareActiveAt(now: Date): SQL {
  return sql`(${shares.status} = 'active' and (${shares.endsAt} is null or ${shares.endsAt} > ${now}))`;
}

export function getShareStatus(share: ShareRow, now: Date): ShareStatus {
  if (share.status === 'revoked') return 'revoked';
  const expiresAt = share.recipientId ? share.endsAt : share.linkExpiresAt;
  return expiresAt !== null && expiresAt <= now ? 'expired' : share.status;
}

export function canReplaceLink(share: ShareRow, now: Date): boolean {
  const hasEnded = share.endsAt !== null && share.endsAt <= now;
  return share.recipientId === null && share.status !== 'revoked' && !hasEnded;
}

export function computeLinkDeadline(endsAt: Date | null, now: Date): Date {
  const deadline = new Date(now.getTime() + LINK_LIFETIME_MS);
  return endsAt !== null && endsAt < deadline ? endsAt : deadline;
}

interface ShareWithRecipient {
  share: ShareRow;
  recipient: { deletedAt: Date | null } | null;
}

/** Returns null for a share that has no end. */
export function getEditDeadline({
  share,
  recipient,
}: ShareWithRecipient): Date | null {
  const extensionMs = recipient === null ? 0 : EXTENSION_PERIOD_MS;
  return (
    share.revokedAt ??
    recipient?.deletedAt ??
    (share.endsAt && new Date(share.endsAt.getTime() + extensionMs))
  );
}

export function isShareEditable(
  details: ShareWithRecipient,
  now: Date
): boolean {
  const deadline = getEditDeadline(details);
  return (
    details.share.status !== 'revoked' && (deadline === null || now < deadline)
  );
}
