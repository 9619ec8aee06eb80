import type { Share, ShareLimits, SharePreview } from '@gatepost/api-schema';
import type { GateRow, ShareRow } from '@gatepost/db';
import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { canReplaceLink, getShareStatus } from './share-status.ts';

export interface ShareDetails {
  share: ShareRow;
  recipientName?: string | null;
  /** The `expiresAt` of the share's entry in the revocation list. */
  grantsExpireAt?: Date | null;
  isAcknowledged?: boolean | null;
}

export interface ShareOffer {
  share: ShareRow;
  gate: GateRow;
  ownerName: string;
}

export function serializeShareLimits(share: ShareRow): ShareLimits {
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

export function serializeShare(
  { share, recipientName, grantsExpireAt, isAcknowledged }: ShareDetails,
  now: Date
): Share {
  const hasUnexpiredGrant = !!grantsExpireAt && grantsExpireAt > now;
  return {
    id: share.id,
    gateId: share.gateId,
    label: share.label,
    ...serializeShareLimits(share),
    status: getShareStatus(share, now),
    recipientId: share.recipientId,
    recipientName: recipientName ?? null,
    linkExpiresAt: share.linkExpiresAt.toISOString(),
    canReplaceLink: canReplaceLink(share, now),
    lastUsedAt: share.lastUsedAt?.toISOString() ?? null,
    createdAt: share.createdAt.toISOString(),
    revocation: share.revokedAt && {
      revokedAt: share.revokedAt.toISOString(),
      isDelivered: isAcknowledged === true || !hasUnexpiredGrant,
      grantsExpireAt: hasUnexpiredGrant ? grantsExpireAt.toISOString() : null,
    },
  };
}

export function serializeSharePreview({
  share,
  gate,
  ownerName,
}: ShareOffer): SharePreview {
  const { role } = share;
  return {
    ...serializeShareLimits(share),
    gateName: gate.name,
    gateType: gate.type,
    ownerName,
    timeZone: gate.timeZone,
    requireBiometric: isBiometricRequiredForRole(role, gate.guestBiometric),
    linkExpiresAt: share.linkExpiresAt.toISOString(),
  };
}
