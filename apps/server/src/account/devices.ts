import type { Device } from '@gatepost/api-schema';
import {
  devices,
  grants,
  isAnyOf,
  type DeviceRow,
  type Transaction,
} from '@gatepost/db';
import { encodeBase64Url } from '@gatepost/protocol';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { runAccountTransaction, type Session } from '../core/sessions.ts';
import { issueAccess } from '../grants/issue-access.ts';
import {
  issuePolicies,
  lockControllers,
  type SigningDependencies,
} from '../policies/issue-policies.ts';
import { revokeGrants } from '../policies/revoke-grants.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  closePushConnections,
  publishPushMessages,
} from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';

export function serializeDevice(device: DeviceRow): Device {
  return {
    id: device.id,
    userId: device.userId,
    publicKey: encodeBase64Url(device.publicKey),
    name: device.name,
    createdAt: device.createdAt.toISOString(),
  };
}

export async function findGrantedGateIds(
  transaction: Transaction,
  deviceIds: string[]
): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ gateId: grants.gateId })
    .from(grants)
    .where(isAnyOf(grants.deviceId, deviceIds));
  return rows.map(({ gateId }) => gateId);
}

/**
 * Ends the devices' sessions and revokes their grants. Returns the ids of the
 * gates that need a new policy. The caller has locked `findGrantedGateIds`.
 */
export async function signOutDevices(
  transaction: Transaction,
  userId: string,
  deviceIds: string[],
  now: Date,
  options?: { isVoluntary: boolean }
): Promise<string[]> {
  await transaction
    .update(devices)
    .set({ revokedAt: now, sessionTokenHash: null })
    .where(and(isAnyOf(devices.id, deviceIds), isNull(devices.revokedAt)));
  await closePushConnections(transaction, userId, deviceIds);
  return revokeGrants(transaction, 'deviceId', deviceIds, now, options);
}

export async function listDevices(
  { database }: Pick<ServerContext, 'database'>,
  { session }: HandlerRequest<'listDevices'>
): HandlerResult<'listDevices'> {
  const rows = await database
    .select()
    .from(devices)
    .where(and(eq(devices.userId, session.userId), isNull(devices.revokedAt)))
    .orderBy(desc(devices.createdAt), devices.id);
  return { devices: rows.map(serializeDevice) };
}

/** Returns the ids of the gates for which the device had a grant. */
async function signOutDevice(
  context: SigningDependencies,
  transaction: Transaction,
  { userId, deviceId: callerDeviceId }: Session,
  deviceId: string
): Promise<string[]> {
  const grantedGateIds = await findGrantedGateIds(transaction, [deviceId]);
  await lockControllers(transaction, grantedGateIds);
  const changedGateIds = await signOutDevices(
    transaction,
    userId,
    [deviceId],
    getCurrentDate(context),
    {
      isVoluntary: deviceId === callerDeviceId,
    }
  );
  await publishPushMessages(transaction, [
    { userId, message: { type: 'account_changed' } },
  ]);
  await issuePolicies(context, transaction, changedGateIds);
  return grantedGateIds;
}

export function revokeDevice(
  context: SigningDependencies & Pick<ServerContext, 'database'>,
  { session, params }: HandlerRequest<'revokeDevice'>
): HandlerResult<'revokeDevice'> {
  return runAccountTransaction(context, session, async (transaction) => {
    const deviceCount = await transaction.$count(
      devices,
      and(eq(devices.id, params.id), eq(devices.userId, session.userId))
    );
    if (deviceCount === 0) throw createApiError('not_found');

    const gateIds = await signOutDevice(
      context,
      transaction,
      session,
      params.id
    );
    // A device that has just signed itself out must get no new grant.
    const issuedGateIds = params.id === session.deviceId ? [] : gateIds;
    return {
      access: await issueAccess(context, transaction, session, issuedGateIds),
    };
  });
}

export async function endSession(
  context: SigningDependencies & Pick<ServerContext, 'database'>,
  { session }: HandlerRequest<'endSession'>
): HandlerResult<'endSession'> {
  await runAccountTransaction(context, session, (transaction) =>
    signOutDevice(context, transaction, session, session.deviceId)
  );
}
