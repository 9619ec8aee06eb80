import {
  deletedAccountSessions,
  devices,
  gates,
  isAnyOf,
  pendingClaims,
  places,
  queuedMails,
  shares,
  users,
  type Transaction,
} from '@gatepost/db';
import { DAY_MS, KEY_BYTES } from '@gatepost/protocol';
import { and, eq } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import {
  issuePolicies,
  lockControllers,
  type SigningDependencies,
} from '../policies/issue-policies.ts';
import { retireGates } from '../gates/remove-gate.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { revokeShares } from '../shares/revoke-shares.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';
import { findGrantedGateIds, signOutDevices } from './devices.ts';

const ERASED_NAME = 'Deleted';
const DELETED_SESSION_RETENTION_MS = 365 * DAY_MS;

/**
 * Leaves only the ids that revocations, unreset controllers and other owners'
 * Activity refer to. The next retention run deletes the gates' events, which
 * can be too many for one request.
 */
async function erasePersonalData(
  transaction: Transaction,
  userId: string,
  ownedGateIds: string[],
  now: Date
): Promise<void> {
  await transaction.delete(shares).where(isAnyOf(shares.gateId, ownedGateIds));
  await transaction
    .delete(pendingClaims)
    .where(eq(pendingClaims.ownerId, userId));
  await transaction.delete(queuedMails).where(eq(queuedMails.userId, userId));
  await transaction.delete(places).where(eq(places.ownerId, userId));
  await transaction
    .update(gates)
    .set({ name: ERASED_NAME, timeZone: 'UTC' })
    .where(eq(gates.ownerId, userId));
  await transaction
    .update(devices)
    .set({ name: ERASED_NAME, publicKey: new Uint8Array(KEY_BYTES) })
    .where(eq(devices.userId, userId));
  await transaction
    .update(users)
    .set({ email: null, displayName: ERASED_NAME, deletedAt: now })
    .where(eq(users.id, userId));
}

async function recordDeletedSessions(
  transaction: Transaction,
  deviceRows: { sessionTokenHash: Uint8Array | null }[],
  now: Date
): Promise<void> {
  const expiresAt = new Date(now.getTime() + DELETED_SESSION_RETENTION_MS);
  const rows = deviceRows.flatMap(({ sessionTokenHash }) =>
    sessionTokenHash ? { sessionTokenHash, expiresAt } : []
  );
  if (rows.length > 0)
    await transaction.insert(deletedAccountSessions).values(rows);
}

/**
 * The caller holds the account's lock. Only the phone `callerDeviceId` is known
 * to erase its grants; any other may be lost or stolen.
 */
export async function eraseAccount(
  context: SigningDependencies,
  transaction: Transaction,
  userId: string,
  callerDeviceId?: string
): Promise<void> {
  const now = getCurrentDate(context);
  const isHeldShare = and(eq(shares.recipientId, userId), isShareActiveAt(now));
  const deviceRows = await transaction
    .select({ id: devices.id, sessionTokenHash: devices.sessionTokenHash })
    .from(devices)
    .where(eq(devices.userId, userId));
  const ownedGates = await transaction
    .select({ id: gates.id })
    .from(gates)
    .where(eq(gates.ownerId, userId));
  const heldShares = await transaction
    .select({ id: shares.id, gateId: shares.gateId })
    .from(shares)
    .where(isHeldShare);
  const deviceIds = deviceRows.map(({ id }) => id);
  const ownedGateIds = ownedGates.map(({ id }) => id);
  const shareIds = heldShares.map(({ id }) => id);

  await lockControllers(transaction, [
    ...ownedGateIds,
    ...heldShares.map(({ gateId }) => gateId),
    ...(await findGrantedGateIds(transaction, deviceIds)),
  ]);
  const changedGateIds = new Set([
    ...(await retireGates(transaction, ownedGateIds, now)),
    ...(await revokeShares(transaction, shareIds, now, 'account_deleted')),
    ...(await signOutDevices(transaction, userId, deviceIds, now, {
      isVoluntary: deviceRows.every(
        ({ id, sessionTokenHash }) => id === callerDeviceId || !sessionTokenHash
      ),
    })),
  ]);
  await recordDeletedSessions(transaction, deviceRows, now);
  await erasePersonalData(transaction, userId, ownedGateIds, now);
  await issuePolicies(context, transaction, [...changedGateIds]);
}

export function deleteAccount(
  context: SigningDependencies & Pick<ServerContext, 'database'>,
  { session }: HandlerRequest<'deleteAccount'>
): HandlerResult<'deleteAccount'> {
  return runAccountTransaction(context, session, (transaction) =>
    eraseAccount(context, transaction, session.userId, session.deviceId)
  );
}
