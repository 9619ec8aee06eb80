import {
  devices,
  isAnyOf,
  revocations,
  settledRevocations,
  shares,
  type Transaction,
} from '@gatepost/db';
import {
  GRANT_MAX_VALIDITY_MS,
  MAX_OWNER_REVOCATION_COUNT,
  type OwnerRevocation,
} from '@gatepost/protocol';
import { and, eq, gt } from 'drizzle-orm';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { revokeShares } from '../shares/revoke-shares.ts';
import type { StoredPolicy } from './stored-policies.ts';

/** Omits the commands of phones that had been signed out before they gave them. */
async function filterAuthorized(
  transaction: Transaction,
  commands: OwnerRevocation[]
): Promise<OwnerRevocation[]> {
  const deviceIds = commands.map(({ deviceId }) => deviceId);
  const rows = await transaction
    .select({ id: devices.id, revokedAt: devices.revokedAt })
    .from(devices)
    .where(isAnyOf(devices.id, deviceIds));
  const revokedAtById = new Map(rows.map((row) => [row.id, row.revokedAt]));
  return commands.filter(
    ({ deviceId, receivedAtMs }) =>
      receivedAtMs < (revokedAtById.get(deviceId)?.getTime() ?? Infinity)
  );
}

/** Marks the shares' revocations as delivered, and returns the ids that have one. */
async function markRevocationsDelivered(
  transaction: Transaction,
  { gateId, ownerId }: StoredPolicy,
  shareIds: string[],
  now: Date
): Promise<string[]> {
  const isListed = and(
    eq(revocations.gateId, gateId),
    isAnyOf(revocations.subjectId, shareIds),
    gt(revocations.expiresAt, now)
  );
  const rows = await transaction.select().from(revocations).where(isListed);
  if (rows.some(({ seq }) => seq !== 0)) {
    await transaction.update(revocations).set({ seq: 0 }).where(isListed);
    await publishPushMessages(transaction, [
      { userId: ownerId, message: { type: 'shares_changed', gateId } },
    ]);
  }
  return rows.map(({ subjectId }) => subjectId);
}

/** Resolves with whether any of `commands` was not settled before. */
async function settleCommands(
  transaction: Transaction,
  { gateId, controller }: StoredPolicy,
  commands: OwnerRevocation[]
): Promise<boolean> {
  const storedRows = await transaction
    .select()
    .from(settledRevocations)
    .where(eq(settledRevocations.gateId, gateId));
  const seq = controller.revocationSeq + 1;
  const newRows = commands
    .map(({ shareId, deviceId }) => ({ gateId, shareId, deviceId, seq }))
    .filter(
      ({ shareId, deviceId }) =>
        !storedRows.some(
          (row) => row.shareId === shareId && row.deviceId === deviceId
        )
    )
    // Bounds the policy. The controller reports the remaining ones again.
    .slice(0, MAX_OWNER_REVOCATION_COUNT - storedRows.length);
  if (newRows.length === 0) return false;
  await transaction
    .insert(settledRevocations)
    .values(newRows)
    .onConflictDoNothing();
  return true;
}

/**
 * Revokes the shares that an owner's phone revoked at the controller. The
 * controller holds each command until a policy lists its share or settles it.
 * Resolves with whether the gate needs a new policy, which the caller issues.
 */
export async function applyOwnerRevocations(
  transaction: Transaction,
  policy: StoredPolicy,
  commands: OwnerRevocation[],
  now: Date
): Promise<boolean> {
  if (commands.length === 0 || policy.removedAt !== null) return false;
  const authorizedCommands = await filterAuthorized(transaction, commands);
  const reportedIds = authorizedCommands.map(({ shareId }) => shareId);
  const shareRows = await transaction
    .select({ id: shares.id })
    .from(shares)
    .where(
      and(eq(shares.gateId, policy.gateId), isAnyOf(shares.id, reportedIds))
    );
  const shareIds = shareRows.map(({ id }) => id);
  const changedGateIds = await revokeShares(transaction, shareIds, now);
  const listedIds = await markRevocationsDelivered(
    transaction,
    policy,
    shareIds,
    now
  );

  function needsSettlement(command: OwnerRevocation): boolean {
    const { shareId, receivedAtMs } = command;
    if (!authorizedCommands.includes(command)) return true;
    if (shareIds.includes(shareId)) return !listedIds.includes(shareId);
    // A restore lost the share, so only the controller can refuse its grants.
    return receivedAtMs + GRANT_MAX_VALIDITY_MS <= now.getTime();
  }

  const hasNewSettlements = await settleCommands(
    transaction,
    policy,
    commands.filter(needsSettlement)
  );
  return hasNewSettlements || changedGateIds.length > 0;
}
