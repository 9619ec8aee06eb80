import type { CachedShare } from '@gatepost/client';
import type { Capability } from '@gatepost/protocol';
import { getWithdrawal } from './share-state.ts';

export type DeliveryState =
  | 'link_still_valid'
  | 'phone_only'
  | 'relay_unsupported'
  | 'gate_only'
  | 'server_only'
  | 'revocation_received'
  | 'no_grant'
  | 'narrowing_unsupported'
  | 'narrowing_undelivered'
  | 'narrowing_received';

/** Returns null if the owner has withdrawn no access that needs delivery. */
export function getDeliveryState(
  share: CachedShare,
  capabilities: readonly Capability[],
  timeMs: number
): DeliveryState | null {
  const withdrawal = getWithdrawal(share);
  if (withdrawal === null) return null;
  const { isDelivered, grantsExpireAt } = withdrawal;
  if (share.recipientId === null)
    return share.isAwaitingServer ? 'link_still_valid' : null;
  if (share.isAwaitingServer) {
    if (isDelivered) return 'gate_only';
    return capabilities.includes('owner_revocation')
      ? 'phone_only'
      : 'relay_unsupported';
  }

  const hasUnexpiredGrant =
    grantsExpireAt !== null && Date.parse(grantsExpireAt) > timeMs;
  if (share.revocation) {
    if (!hasUnexpiredGrant) return 'no_grant';
    return isDelivered ? 'revocation_received' : 'server_only';
  }
  if (!hasUnexpiredGrant) return null;
  if (isDelivered) return 'narrowing_received';
  return capabilities.includes('narrowing')
    ? 'narrowing_undelivered'
    : 'narrowing_unsupported';
}
