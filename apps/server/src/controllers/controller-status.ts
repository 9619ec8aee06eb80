import { isDeepStrictEqual } from 'node:util';
import {
  controllers,
  type ControllerRow,
  type Transaction,
} from '@gatepost/db';
import {
  CAPABILITIES,
  MAX_CLOCK_DRIFT_MS,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import { eq } from 'drizzle-orm';
import { recordLastSeen } from '../access/controller-state.ts';
import { publishGateChange } from '../gates/update-gate.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { sanitizeFirmware } from './controller-documents.ts';
import type { StoredPolicy } from './stored-policies.ts';

type ControllerStatus = Pick<ControllerRow, 'capabilities' | 'faults' | 'wifi'>;

export function readStatus({
  capabilities = [],
  faults = [],
  wifi = null,
}: Partial<ControllerStatus>): ControllerStatus {
  return { capabilities, faults, wifi };
}

export function hasStatusChanged(
  { controller }: StoredPolicy,
  status: ControllerStatus
): boolean {
  return !isDeepStrictEqual(readStatus(controller), status);
}

/** Resolves with whether the capabilities changed. */
export async function storeStatus(
  transaction: Transaction,
  policy: StoredPolicy,
  status: ControllerStatus,
  now: Date
): Promise<boolean> {
  if (!hasStatusChanged(policy, status)) return false;
  const { gateId, ownerId, controller } = policy;
  const hasSensor = status.capabilities.includes('position_sensor');
  await transaction
    .update(controllers)
    .set(hasSensor ? status : { ...status, position: null })
    .where(eq(controllers.id, controller.id));

  if (isDeepStrictEqual(controller.capabilities, status.capabilities)) {
    await publishPushMessages(transaction, [
      { userId: ownerId, message: { type: 'gates_changed' } },
    ]);
    return false;
  }
  await publishGateChange(transaction, { id: gateId, ownerId }, now);
  return true;
}

/**
 * `storeStatus` for an acknowledgement that a phone relayed, which can be late
 * or a replay. Only its signed time orders it against the stored status.
 */
export async function storeRelayedStatus(
  transaction: Transaction,
  policy: StoredPolicy,
  acknowledgement: PolicyAcknowledgement,
  now: Date
): Promise<boolean> {
  const { controller } = policy;
  const { controllerId, issuedAtMs, firmware } = acknowledgement;
  const seenAt = new Date(Math.min(issuedAtMs, now.getTime()));
  await recordLastSeen(transaction, [{ controllerId, seenAt }]);
  if (controller.online || seenAt < (controller.statusReportedAt ?? seenAt)) {
    return false;
  }
  await transaction
    .update(controllers)
    .set({ statusReportedAt: seenAt, firmware: sanitizeFirmware(firmware) })
    .where(eq(controllers.id, controllerId));

  const status = readStatus(acknowledgement);
  // A time in the future does not rule out a replay from before an update.
  if (issuedAtMs > now.getTime() + MAX_CLOCK_DRIFT_MS) {
    const knownNames = [...status.capabilities, ...controller.capabilities];
    status.capabilities = CAPABILITIES.filter((name) =>
      knownNames.includes(name)
    );
  }
  return storeStatus(transaction, policy, status, now);
}
