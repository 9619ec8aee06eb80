import type { PositionStatus } from '@gatepost/api-schema';
import { controllers, type ControllerRow, type Executor } from '@gatepost/db';
import { sql } from 'drizzle-orm';

export function hasConnectedSinceClaim({
  claimEpoch,
  connectedClaimEpoch,
}: Pick<ControllerRow, 'claimEpoch' | 'connectedClaimEpoch'>): boolean {
  return connectedClaimEpoch !== null && connectedClaimEpoch === claimEpoch;
}

/** Returns null unless the controller has a sensor and has reported its state. */
export function serializePosition(
  controller: ControllerRow,
  now: Date
): PositionStatus | null {
  const { position, positionChangedAt, online, disconnectedAt } = controller;
  const hasSensor = controller.capabilities.includes('position_sensor');
  if (!hasSensor || position === null || positionChangedAt === null) {
    return null;
  }
  // A controller reports each change, so a state holds while its connection does.
  const isFromLatestConnection =
    controller.positionConnectionSeq === controller.connectionSeq;
  const connectedUntil = online ? now : disconnectedAt;
  const reportedAt = isFromLatestConnection ? connectedUntil : null;
  return {
    state: position,
    changedAt: positionChangedAt.toISOString(),
    reportedAt: (reportedAt ?? positionChangedAt).toISOString(),
  };
}

/** Never moves `lastSeenAt` back. The caller has locked the controllers. */
export async function recordLastSeen(
  executor: Executor,
  contacts: { controllerId: string; seenAt: Date }[]
): Promise<void> {
  if (contacts.length === 0) return;
  await executor.execute(sql`
    update ${controllers} set last_seen_at = contact.seen_at
    from (
      select "controllerId" as id, max("seenAt") as seen_at
      from json_to_recordset(${JSON.stringify(contacts)})
        as ("controllerId" text, "seenAt" timestamptz)
      group by 1
    ) as contact
    where ${controllers.id} = contact.id and not ${controllers.online}
      and (${controllers.lastSeenAt} < contact.seen_at) is not false`);
}
