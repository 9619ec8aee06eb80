import {
  devices,
  isAnyOf,
  shares,
  users,
  type Transaction,
} from '@gatepost/db';
import { and, gte, inArray, sql } from 'drizzle-orm';
import { findGrantedGateIds, signOutDevices } from '../account/devices.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { revokeShares } from '../shares/revoke-shares.ts';

/** The devices that a lost policy lists, and what signing them out affects. */
export interface LostSignOuts {
  signedInDevices: { id: string; userId: string }[];
  /** The shares whose links those devices issued after the restore. */
  shareIds: string[];
  gateIds: string[];
}

/** Locks the accounts of the devices among `subjectIds`, in id order. */
export async function lockLostSignOuts(
  transaction: Transaction,
  subjectIds: string[],
  { ownerId, restoredAt }: { ownerId: string; restoredAt: Date | null }
): Promise<LostSignOuts> {
  const isListed = isAnyOf(devices.id, subjectIds);
  const userIds = transaction
    .select({ id: devices.userId })
    .from(devices)
    .where(isListed);
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');

  const listedDevices = await transaction
    .select()
    .from(devices)
    .where(isListed);
  const signedInDevices = listedDevices.filter((row) => row.revokedAt === null);
  // A claim ticket's policy also has no recorded hash. It lists only signed-out
  // devices, so its owner cannot use it against another account's shares.
  const issuerIds = listedDevices
    .filter(({ userId, revokedAt }) => revokedAt === null || userId === ownerId)
    .map(({ id }) => id);
  const linkIssuedAt = sql`coalesce(${shares.linkReplacedAt}, ${shares.createdAt})`;
  const issuedShares =
    restoredAt === null
      ? []
      : await transaction
          .select({ id: shares.id, gateId: shares.gateId })
          .from(shares)
          .where(
            and(
              isAnyOf(shares.createdByDeviceId, issuerIds),
              gte(linkIssuedAt, restoredAt)
            )
          );
  const deviceIds = signedInDevices.map(({ id }) => id);
  return {
    signedInDevices,
    shareIds: issuedShares.map(({ id }) => id),
    gateIds: [
      ...(await findGrantedGateIds(transaction, deviceIds)),
      ...issuedShares.map(({ gateId }) => gateId),
    ],
  };
}

/**
 * Returns the ids of the gates that need a new policy. The caller has locked the
 * controllers of `gateIds`.
 */
export async function reapplySignOuts(
  transaction: Transaction,
  { signedInDevices, shareIds }: LostSignOuts,
  now: Date
): Promise<string[]> {
  const changedGateIds = await revokeShares(transaction, shareIds, now);
  const devicesByUserId = Map.groupBy(signedInDevices, ({ userId }) => userId);
  for (const [userId, userDevices] of devicesByUserId) {
    const deviceIds = userDevices.map(({ id }) => id);
    changedGateIds.push(
      ...(await signOutDevices(transaction, userId, deviceIds, now))
    );
  }
  await publishPushMessages(
    transaction,
    [...devicesByUserId.keys()].map((userId) => ({
      userId,
      message: { type: 'account_changed' },
    }))
  );
  return changedGateIds;
}
