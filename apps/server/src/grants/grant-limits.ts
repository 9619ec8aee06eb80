import type { GrantRefusal } from '@gatepost/api-schema';
import { devices, grants, type Transaction } from '@gatepost/db';
import { and, desc, eq, gt, isNotNull, max } from 'drizzle-orm';
import type { Session } from '../core/sessions.ts';

/** Counts the devices with an unexpired member's grant, signed-out ones included. */
export const MAX_GRANTED_DEVICES_PER_ACCOUNT = 30;

/**
 * Returns why this device gets no grants for other owners' gates, or null. Each
 * granted device can become a revocation, so the limit bounds what one member
 * can make a controller store. The caller holds the account's lock.
 */
export async function findMemberGrantRefusal(
  transaction: Transaction,
  { userId, deviceId }: Session,
  now: Date
): Promise<GrantRefusal | null> {
  const expiresAt = max(grants.notAfter);
  const grantedDevices = await transaction
    .select({ id: grants.deviceId, expiresAt })
    .from(grants)
    .innerJoin(devices, eq(devices.id, grants.deviceId))
    .where(
      and(
        eq(devices.userId, userId),
        isNotNull(grants.shareId),
        gt(grants.notAfter, now)
      )
    )
    .groupBy(grants.deviceId)
    .orderBy(desc(expiresAt));
  if (grantedDevices.some(({ id }) => id === deviceId)) return null;
  const until = grantedDevices[MAX_GRANTED_DEVICES_PER_ACCOUNT - 1]?.expiresAt;
  return until ? { reason: 'device_limit', until: until.toISOString() } : null;
}
