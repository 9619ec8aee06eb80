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
import { runAccountTransaction } from '../core/sessions.ts';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';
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
  now: Date
): Promise<string[]> {
  await transaction
    .update(devices)
    .set({ revokedAt: now, sessionTokenHash: null })
    .where(and(isAnyOf(devices.id, deviceIds), isNull(devices.revokedAt)));
  await closePushConnections(transaction, userId, deviceIds);
  return revokeGrants(transaction, 'deviceId', deviceIds, now);
}

export async function listDevices(
  { database }: ServerContext,
  { session }: HandlerRequest<'listDevices'>
): HandlerResult<'listDevices'> {
  const rows = await database
    .select()
    .from(devices)
    .where(and(eq(devices.userId, session.userId), isNull(devices.revokedAt)))
    .orderBy(desc(devices.createdAt), devices.id);
  return { devices: rows.map(serializeDevice) };
}

export function revokeDevice(
  context: ServerContext,
  { session, params }: HandlerRequest<'revokeDevice'>
): HandlerResult<'revokeDevice'> {
  const { userId } = session;
  const deviceIds = [params.id];
  return runAccountTransaction(context, session, async (transaction) => {
    const deviceCount = await transaction.$count(
      devices,
      and(eq(devices.id, params.id), eq(devices.userId, userId))
    );
    if (deviceCount === 0) throw createApiError('not_found');

    const grantedGateIds = await findGrantedGateIds(transaction, deviceIds);
    await lockControllers(transaction, grantedGateIds);
    const now = getCurrentDate(context);
    const gateIds = await signOutDevices(transaction, userId, deviceIds, now);
    await publishPushMessages(transaction, [
      { userId, message: { type: 'account_changed' } },
    ]);
    await issuePolicies(context, transaction, gateIds);
  });
}

export function endSession(
  context: ServerContext,
  { session }: HandlerRequest<'endSession'>
): HandlerResult<'endSession'> {
  return revokeDevice(context, { session, params: { id: session.deviceId } });
}
