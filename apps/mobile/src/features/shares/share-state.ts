import type {
  RevocationCause,
  Share,
  ShareDelivery,
  ShareLimits,
} from '@gatepost/api-schema';
import { computeGrantValidity } from '@gatepost/protocol';

export type ShareState =
  | 'invited'
  | 'upcoming'
  | 'active'
  | 'link_expired'
  | 'expired'
  | RevocationCause;

function hasPassed(timestamp: string | null, timeMs: number): boolean {
  return timestamp !== null && Date.parse(timestamp) <= timeMs;
}

/** Derived from the times, because `status` dates from the last response. */
export function getShareState(share: Share, timeMs: number): ShareState {
  if (share.revocation) return share.revocation.cause;
  if (share.recipientId === null) {
    return hasPassed(share.linkExpiresAt, timeMs) ? 'link_expired' : 'invited';
  }
  if (hasPassed(share.endsAt, timeMs)) return 'expired';
  return share.startsAt === null || hasPassed(share.startsAt, timeMs)
    ? 'active'
    : 'upcoming';
}

export function hasAccess(state: ShareState): boolean {
  return state === 'active' || state === 'upcoming';
}

export function canEditShare(share: Share, timeMs: number): boolean {
  return share.revocation === null && !hasPassed(share.editableUntil, timeMs);
}

export function canRevokeShare(share: Share, timeMs: number): boolean {
  const mayOpen =
    !hasPassed(share.endsAt, timeMs) || share.narrowing?.isDelivered === false;
  return share.revocation === null && mayOpen;
}

/** Returns the delivery state of access that the owner withdrew, if any. */
export function getWithdrawal({
  revocation,
  narrowing,
}: Share): ShareDelivery | null {
  if (revocation === null) return narrowing;
  return revocation.cause === 'revoked' ? revocation : null;
}

/** Whether the stay needs a renewal after a grant that is issued at `timeMs`. */
export function outlastsOneGrant(
  { startsAt, endsAt }: Pick<ShareLimits, 'startsAt' | 'endsAt'>,
  timeMs: number
): boolean {
  if (endsAt === null) return true;
  const endsAtMs = Date.parse(endsAt);
  const validity = computeGrantValidity({
    issuedAtMs: timeMs,
    startsAtMs: startsAt === null ? null : Date.parse(startsAt),
    endsAtMs,
  });
  return validity !== null && validity.notAfterMs < endsAtMs;
}
