import type {
  RelatedShare,
  Share,
  ShareDelivery,
  ShareLimits,
} from '@gatepost/api-schema';
import type { ShareRow } from '@gatepost/db';
import {
  canReplaceLink,
  getEditDeadline,
  getShareStatus,
} from './share-status.ts';

export interface ShareDetails {
  share: ShareRow;
  timeZone: string;
  recipient: { displayName: string; deletedAt: Date | null } | null;
  /** The end of the share's last unexpired grant. */
  grantsExpireAt: Date | null;
  /** The share's unexpired revocation or narrowing. */
  withdrawal: { expiresAt: Date; seq: number | null } | null;
  acknowledgedSeq: number;
}

export function serializeShareLimits(
  share: Pick<ShareRow, keyof ShareLimits>
): ShareLimits {
  return {
    role: share.role,
    startsAt: share.startsAt?.toISOString() ?? null,
    endsAt: share.endsAt?.toISOString() ?? null,
    weekdays: share.weekdays,
    dayStart: share.dayStart,
    dayEnd: share.dayEnd,
    isBluetoothOnly: share.isBluetoothOnly,
  };
}

function serializeDelivery({
  withdrawal,
  acknowledgedSeq,
}: ShareDetails): ShareDelivery {
  if (withdrawal === null)
    return { isDelivered: true, grantsExpireAt: null, seq: null };
  const { seq, expiresAt } = withdrawal;
  return {
    isDelivered: seq !== null && seq <= acknowledgedSeq,
    grantsExpireAt: expiresAt.toISOString(),
    seq,
  };
}

export function serializeShare(
  details: ShareDetails,
  relatedShares: RelatedShare[],
  now: Date
): Share {
  const { share, recipient, withdrawal } = details;
  const delivery = serializeDelivery(details);
  return {
    id: share.id,
    gateId: share.gateId,
    label: share.label,
    ...serializeShareLimits(share),
    status: getShareStatus(share, now),
    recipientId: share.recipientId,
    recipientName: recipient?.deletedAt === null ? recipient.displayName : null,
    linkExpiresAt: share.linkExpiresAt.toISOString(),
    canReplaceLink: canReplaceLink(share, now),
    lastUsedAt: share.lastUsedAt?.toISOString() ?? null,
    createdAt: share.createdAt.toISOString(),
    grantsExpireAt: details.grantsExpireAt?.toISOString() ?? null,
    editableUntil: getEditDeadline(details)?.toISOString() ?? null,
    revocation: share.revokedAt && {
      ...delivery,
      revokedAt: share.revokedAt.toISOString(),
      cause: share.revocationCause,
    },
    narrowing:
      withdrawal !== null && share.revokedAt === null ? delivery : null,
    relatedShares,
  };
}
