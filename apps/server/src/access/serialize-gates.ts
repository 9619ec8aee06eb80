import type { Gate, UndeliveredChange } from '@gatepost/api-schema';
import {
  gatePolicies,
  isAnyOf,
  revocations,
  type Executor,
} from '@gatepost/db';
import { encodeBase64Url } from '@gatepost/protocol';
import { and, eq, gt, isNull, not, or, sql } from 'drizzle-orm';
import { serializeShareLimits } from '../share-state/serialize-share.ts';
import {
  hasConnectedSinceClaim,
  serializePosition,
} from './controller-state.ts';
import { isWithinShareLimits } from './create-credential.ts';
import type { GateAccess } from './gate-access.ts';

/** What a member gets for the fields that are private to the owner. */
const REDACTED_FIELDS = {
  placeId: null,
  placeName: null,
  leftOpenAlertMs: null,
  hasOfflineAlert: false,
  firmware: null,
  faults: [],
  wifi: null,
  // Without Wi-Fi this is the time of the last visit.
  lastSeenAt: null,
  undeliveredChanges: [],
} satisfies Partial<Gate>;

function serializeOwnerFields(
  { gate, controller, policy, placeName }: GateAccess,
  undeliveredRevocations: UndeliveredChange[],
  now: Date
): Pick<Gate, keyof typeof REDACTED_FIELDS> {
  const lastSeenAt = controller.online ? now : controller.lastSeenAt;
  const undeliveredChanges = [...undeliveredRevocations];
  if (gate.openSettingsSeq > policy.acknowledgedSeq) {
    undeliveredChanges.push({ kind: 'setting', seq: gate.openSettingsSeq });
  }
  return {
    placeId: gate.placeId,
    placeName,
    leftOpenAlertMs: gate.leftOpenAlertMs,
    hasOfflineAlert: gate.hasOfflineAlert,
    firmware: controller.firmware,
    faults: controller.faults,
    wifi: controller.wifi,
    lastSeenAt: lastSeenAt?.toISOString() ?? null,
    undeliveredChanges,
  };
}

function serializeGate(
  access: GateAccess,
  now: Date,
  undeliveredRevocations: UndeliveredChange[] = []
): Gate {
  const { role, gate, controller, policy, shares } = access;
  const isOwner = role === 'owner';
  const canOpenNow =
    isOwner ||
    shares.some((share) =>
      isWithinShareLimits(gate.timeZone, share, now.getTime())
    );
  return {
    id: gate.id,
    name: gate.name,
    type: gate.type,
    timeZone: gate.timeZone,
    relayMs: gate.relayMs,
    motorInput: gate.motorInput,
    travelTimeMs: gate.travelTimeMs,
    guestBiometric: gate.guestBiometric,
    isGuestBiometricDelivered: gate.guestBiometricSeq <= policy.acknowledgedSeq,
    createdAt: gate.createdAt.toISOString(),
    role,
    ownerName: access.ownerName,
    shares: shares.map((share) => ({
      id: share.id,
      ...serializeShareLimits(share),
    })),
    controllerId: controller.id,
    encryptionPublicKey: encodeBase64Url(controller.encryptionPublicKey),
    online: controller.online,
    hasConnected: hasConnectedSinceClaim(controller),
    capabilities: controller.capabilities,
    hasSensor: controller.capabilities.includes('position_sensor'),
    position: canOpenNow ? serializePosition(controller, now) : null,
    seq: policy.seq,
    openSettingsSeq: gate.openSettingsSeq,
    isPolicyDelivered: policy.seq <= policy.acknowledgedSeq,
    restoredAt: policy.restoredAt?.toISOString() ?? null,
    ...(isOwner
      ? serializeOwnerFields(access, undeliveredRevocations, now)
      : REDACTED_FIELDS),
  };
}

export async function serializeGates(
  executor: Executor,
  accessList: GateAccess[],
  now: Date
): Promise<Gate[]> {
  const ownedGateIds = accessList
    .filter(({ role }) => role === 'owner')
    .map(({ gate }) => gate.id);
  const { gateId, kind, seq } = revocations;
  const rows = await executor
    .select({
      gateId,
      change: {
        kind,
        seq: sql<
          number | null
        >`case when every(${seq} is not null) then max(${seq}) end`,
      },
    })
    .from(revocations)
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, gateId))
    .where(
      and(
        isAnyOf(gateId, ownedGateIds),
        gt(revocations.expiresAt, now),
        not(revocations.isVoluntary),
        or(isNull(seq), gt(seq, gatePolicies.acknowledgedSeq))
      )
    )
    .groupBy(gateId, kind)
    .orderBy(kind);
  const rowsByGateId = Map.groupBy(rows, (row) => row.gateId);
  return accessList.map((access) =>
    serializeGate(
      access,
      now,
      rowsByGateId.get(access.gate.id)?.map(({ change }) => change)
    )
  );
}
