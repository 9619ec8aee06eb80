import {
  evaluateAccess,
  type AccessCredential,
  type AccessDecision,
} from '@gatepost/protocol';
import type { Claim } from '../storage/claim-store.ts';
import type { WallTime } from '../time/wall-clock.ts';

/** Applies the claim's policy and its unexpired retained revocations. */
export function checkAccess(
  { policy, retainedRevocations }: Claim,
  request: { credential: AccessCredential; userVerified: boolean },
  time: WallTime
): AccessDecision {
  const revocations = policy.revocations.concat(
    retainedRevocations.filter(({ expiresAtMs }) => expiresAtMs > time.timeMs)
  );
  return evaluateAccess({
    ...time,
    credential: request.credential,
    userVerified: request.userVerified,
    policy: { ...policy, revocations },
  });
}
