import type { SharePreview } from '@gatepost/api-schema';
import type { ControllerRow, GateRow, ShareRow } from '@gatepost/db';
import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { hasConnectedSinceClaim } from '../access/controller-state.ts';
import { serializeShareLimits } from '../share-state/serialize-share.ts';

export interface ShareOffer {
  share: ShareRow;
  gate: GateRow;
  controller: ControllerRow;
  ownerName: string;
}

export function serializeSharePreview({
  share,
  gate,
  controller,
  ownerName,
}: ShareOffer): SharePreview {
  return {
    ...serializeShareLimits(share),
    gateName: gate.name,
    gateType: gate.type,
    ownerName,
    timeZone: gate.timeZone,
    requireBiometric: isBiometricRequiredForRole(
      share.role,
      gate.guestBiometric
    ),
    hasConnected: hasConnectedSinceClaim(controller),
    linkExpiresAt: share.linkExpiresAt.toISOString(),
  };
}
