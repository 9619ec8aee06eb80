import { devices, grants, isAnyOf, type Transaction } from '@gatepost/db';
import { MAX_REVOCABLE_IDS_PER_GATE, type Grant } from '@gatepost/protocol';
import { and, countDistinct, eq, gt } from 'drizzle-orm';
import type { Session } from '../core/sessions.ts';

/** Counts the devices with an unexpired grant, signed-out ones included. */
export const MAX_GRANTED_DEVICES_PER_ACCOUNT = 30;

/** Members cannot use up the ids that the owner's devices may need. */
export const MAX_MEMBER_IDS_PER_GATE =
  MAX_REVOCABLE_IDS_PER_GATE - MAX_GRANTED_DEVICES_PER_ACCOUNT;

async function countRevocableIds(
  transaction: Transaction,
  gateIds: string[],
  now: Date
): Promise<Map<string, number>> {
  const rows = await transaction
    .select({
      gateId: grants.gateId,
      deviceCount: countDistinct(grants.deviceId),
      shareCount: countDistinct(grants.shareId),
    })
    .from(grants)
    .where(and(isAnyOf(grants.gateId, gateIds), gt(grants.notAfter, now)))
    .groupBy(grants.gateId);
  return new Map(
    rows.map((row) => [row.gateId, row.deviceCount + row.shareCount])
  );
}

/**
 * Returns the candidates that may be issued. Any share id or device id with an
 * unexpired grant can become a revocation, so limiting them bounds the policy
 * without ever refusing a revocation. A renewal adds no id and always passes.
 * The caller holds the locks of the account and of the gates' controllers.
 */
export async function applyGrantLimits(
  transaction: Transaction,
  { userId, deviceId }: Session,
  candidates: Grant[],
  now: Date
): Promise<Grant[]> {
  const accountGrants = await transaction
    .select({
      deviceId: grants.deviceId,
      gateId: grants.gateId,
      shareId: grants.shareId,
    })
    .from(grants)
    .innerJoin(devices, eq(devices.id, grants.deviceId))
    .where(and(eq(devices.userId, userId), gt(grants.notAfter, now)));
  const grantsByDeviceId = Map.groupBy(accountGrants, (row) => row.deviceId);
  const deviceGrants = grantsByDeviceId.get(deviceId);
  if (
    !deviceGrants &&
    grantsByDeviceId.size >= MAX_GRANTED_DEVICES_PER_ACCOUNT
  ) {
    return [];
  }

  const grantedGateIds = new Set(deviceGrants?.map(({ gateId }) => gateId));
  const grantedShareIds = new Set(accountGrants.map(({ shareId }) => shareId));
  const countNewIds = ({ gateId, shareId }: Grant): number =>
    Number(!grantedGateIds.has(gateId)) +
    Number(shareId !== null && !grantedShareIds.has(shareId));
  const idCountByGateId = await countRevocableIds(
    transaction,
    candidates.filter(countNewIds).map(({ gateId }) => gateId),
    now
  );

  return candidates.filter((grant) => {
    const newIdCount = countNewIds(grant);
    const idCount = (idCountByGateId.get(grant.gateId) ?? 0) + newIdCount;
    const maxIdCount =
      grant.role === 'owner'
        ? MAX_REVOCABLE_IDS_PER_GATE
        : MAX_MEMBER_IDS_PER_GATE;
    if (newIdCount > 0 && idCount > maxIdCount) return false;
    idCountByGateId.set(grant.gateId, idCount);
    grantedGateIds.add(grant.gateId);
    return true;
  });
}
