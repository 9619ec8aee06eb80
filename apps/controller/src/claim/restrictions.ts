// The revocations and narrowings that a claim holds besides those of its policy.
import type { Narrowing } from '@gatepost/protocol';
import type { Claim } from '../storage/claim-store.ts';

/** These stay even when expired, in case the clock is wrongly ahead. */
const MIN_RETAINED_COUNT = 200;

function dropExpiredItems<Item extends { expiresAtMs: number }>(
  items: Item[],
  timeMs: number
): Item[] {
  return items
    .toSorted((first, second) => second.expiresAtMs - first.expiresAtMs)
    .filter(
      ({ expiresAtMs }, index) =>
        expiresAtMs > timeMs || index < MIN_RETAINED_COUNT
    );
}

/** Returns one narrowing per share, which refuses every grant that any of them does. */
function mergeNarrowings(narrowings: Narrowing[]): Narrowing[] {
  return Array.from(
    Map.groupBy(narrowings, ({ shareId }) => shareId),
    ([shareId, group]) => ({
      shareId,
      minSeq: Math.max(...group.map(({ minSeq }) => minSeq)),
      expiresAtMs: Math.max(...group.map(({ expiresAtMs }) => expiresAtMs)),
    })
  );
}

/**
 * Keeps the restrictions that the new policy omits or shortens, as one does
 * after a database restore or when they exceed one message, and deletes the
 * owner revocations that it covers.
 */
export function replacePolicy(
  claim: Claim,
  { policy, signedPolicy }: Pick<Claim, 'policy' | 'signedPolicy'>,
  timeMs: number
): Claim {
  const expiryById = new Map(
    policy.revocations.map(({ id, expiresAtMs }) => [id, expiresAtMs])
  );
  const omittedRevocations = claim.retainedRevocations
    .concat(claim.policy.revocations)
    .filter(({ id, expiresAtMs }) => expiresAtMs > (expiryById.get(id) ?? 0));
  const narrowings = mergeNarrowings(
    claim.retainedNarrowings.concat(claim.policy.narrowings ?? [])
  );
  const ownerRevocations = claim.ownerRevocations.filter(
    ({ shareId, deviceId }) =>
      !expiryById.has(shareId) &&
      !policy.settledRevocations?.some(
        (key) => key.shareId === shareId && key.deviceId === deviceId
      )
  );
  return {
    ...claim,
    policy,
    signedPolicy,
    retainedRevocations: dropExpiredItems(omittedRevocations, timeMs),
    retainedNarrowings: dropExpiredItems(narrowings, timeMs),
    ownerRevocations,
  };
}

/** Skips each share that the policy, or the same phone, has already revoked. */
export function addOwnerRevocations(
  claim: Claim,
  { shareIds, deviceId }: { shareIds: string[]; deviceId: string },
  receivedAtMs: number
): Claim {
  const revokedIds = new Set([
    ...claim.policy.revocations.map(({ id }) => id),
    ...claim.ownerRevocations
      .filter((revocation) => revocation.deviceId === deviceId)
      .map(({ shareId }) => shareId),
  ]);
  const additions = Array.from(
    new Set(shareIds).difference(revokedIds),
    (shareId) => ({ shareId, deviceId, receivedAtMs })
  );
  return {
    ...claim,
    ownerRevocations: claim.ownerRevocations.concat(additions),
  };
}
