import type { Gate } from '@gatepost/api-schema';
import type { Executor, ShareRow } from '@gatepost/db';
import { SHARE_ROLES, encodeBase64Url } from '@gatepost/protocol';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { findPlaces } from '../places/place-queries.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { serializeShareLimits } from '../share-state/serialize-share.ts';
import { findGateAccess, type GateAccess } from './gate-access.ts';

/** Started shares come first, and among them a guest share comes last. */
function sortShares(shares: ShareRow[], now: Date): ShareRow[] {
  const getStartMs = ({ startsAt }: ShareRow): number =>
    Math.max(startsAt?.getTime() ?? 0, now.getTime());
  return shares.toSorted(
    (a, b) =>
      getStartMs(a) - getStartMs(b) ||
      SHARE_ROLES.indexOf(a.role) - SHARE_ROLES.indexOf(b.role)
  );
}

export function serializeGate(access: GateAccess, now: Date): Gate {
  const { gate, controller, policy } = access;
  const shares = sortShares(access.shares, now);
  const role = shares[0]?.role ?? 'owner';
  const isOwner = role === 'owner';
  const lastSeenAt = controller.online ? now : controller.lastSeenAt;
  return {
    id: gate.id,
    name: gate.name,
    type: gate.type,
    timeZone: gate.timeZone,
    relayMs: gate.relayMs,
    guestBiometric: gate.guestBiometric,
    isGuestBiometricDelivered: gate.guestBiometricSeq <= policy.acknowledgedSeq,
    createdAt: gate.createdAt.toISOString(),
    role,
    ownerName: access.ownerName,
    placeId: isOwner ? gate.placeId : null,
    placeName: isOwner ? access.placeName : null,
    shares: shares.map((share) => ({
      id: share.id,
      ...serializeShareLimits(share),
    })),
    controllerId: controller.id,
    encryptionPublicKey: encodeBase64Url(controller.encryptionPublicKey),
    online: controller.online,
    firmware: isOwner ? controller.firmware : null,
    // Without Wi-Fi this is the time of the last visit, which is private.
    lastSeenAt: isOwner ? (lastSeenAt?.toISOString() ?? null) : null,
    seq: policy.seq,
    isPolicyDelivered: policy.seq <= policy.acknowledgedSeq,
  };
}

export async function getGateResponse(
  executor: Executor,
  userId: string,
  gateId: string,
  now: Date
): Promise<{ gate: Gate }> {
  const [access] = await findGateAccess(executor, userId, now, [gateId]);
  if (access === undefined) throw createApiError('forbidden');
  return { gate: serializeGate(access, now) };
}

export function listGates(
  context: ServerContext,
  { session: { userId } }: HandlerRequest<'listGates'>
): HandlerResult<'listGates'> {
  const now = getCurrentDate(context);
  // One snapshot, so that every gate's place is among `places`.
  return context.database.transaction(
    async (transaction) => {
      const accessList = await findGateAccess(transaction, userId, now);
      return {
        gates: accessList.map((access) => serializeGate(access, now)),
        places: await findPlaces(transaction, userId),
        serverTime: getCurrentDate(context).toISOString(),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
