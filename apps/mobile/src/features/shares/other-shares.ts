import type { Share } from '@gatepost/api-schema';
import { getShareState, hasAccess } from './share-state.ts';

export type RevocableShare = Pick<Share, 'id' | 'gateId' | 'grantsExpireAt'>;

/**
 * Returns the shares, of any gate, that the same person keeps once `share` is revoked.
 *
 * @param gateShares Every share of `share`'s gate.
 */
export function findOtherShares(
  share: Share,
  gateShares: readonly Share[],
  timeMs: number
): RevocableShare[] {
  const sameGateShares = gateShares.filter(
    (other) =>
      other.id !== share.id &&
      other.recipientId === share.recipientId &&
      hasAccess(getShareState(other, timeMs))
  );
  const otherGateShares = share.relatedShares.filter(
    ({ endsAt }) => endsAt === null || Date.parse(endsAt) > timeMs
  );
  return [...sameGateShares, ...otherGateShares];
}

/** Returns the latest `grantsExpireAt` of those `shares` that belong to `gates`. */
export function getLastGrantExpiry(
  shares: RevocableShare[],
  gates: { id: string }[]
): string | undefined {
  return shares
    .filter(({ gateId }) => gates.some(({ id }) => id === gateId))
    .flatMap(({ grantsExpireAt }) => grantsExpireAt ?? [])
    .sort()
    .at(-1);
}
