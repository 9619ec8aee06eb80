import {
  evaluateAccess,
  type AccessCredential,
  type AccessDecision,
  type AccessPolicy,
} from '@gatepost/protocol';
import type { Claim } from '../storage/claim-store.ts';
import type { WallTime } from '../time/wall-clock.ts';

/** The claim's policy, plus its owner revocations and unexpired retained items. */
export function getEffectivePolicy(claim: Claim, timeMs: number): AccessPolicy {
  const { policy, retainedRevocations, retainedNarrowings } = claim;
  const isUnexpired = ({ expiresAtMs }: { expiresAtMs: number }): boolean =>
    expiresAtMs > timeMs;
  return {
    ...policy,
    revocations: [
      ...policy.revocations,
      ...retainedRevocations.filter(isUnexpired),
      ...claim.ownerRevocations.map(({ shareId }) => ({ id: shareId })),
    ],
    narrowings: retainedNarrowings
      .filter(isUnexpired)
      .concat(policy.narrowings ?? []),
  };
}

export function checkAccess(
  claim: Claim,
  request: { credential: AccessCredential; userVerified: boolean },
  time: WallTime
): AccessDecision {
  return evaluateAccess({
    ...time,
    credential: request.credential,
    userVerified: request.userVerified,
    policy: getEffectivePolicy(claim, time.timeMs),
  });
}
