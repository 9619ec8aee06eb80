import {
  controllers,
  eventReports,
  gates,
  shares,
  type ControllerRow,
  type Database,
  type EventReportRow,
} from '@gatepost/db';
import { and, eq, sql } from 'drizzle-orm';
import type { AccessState } from './authorize-open.ts';

export type OpenStateKey = {
  gateId: string;
  userId: string;
  requestId: string;
};

/** Everything that decides one open, read in one snapshot. */
export interface OpenState extends Omit<AccessState, 'session'> {
  controller: Pick<
    ControllerRow,
    | 'instanceId'
    | 'connectionSeq'
    | 'disconnectedAt'
    | 'claimEpoch'
    | 'connectedClaimEpoch'
  >;
  /** The controller's report that this request has already caused a pulse. */
  openedReport: Pick<EventReportRow, 'occurredAt' | 'action'> | null;
}

/** The returned function resolves with null for an unknown gate. */
export function createOpenStateLoader(
  database: Database
): (key: OpenStateKey) => Promise<OpenState | null> {
  const userId = sql.placeholder('userId');
  const statement = database
    .select({
      gate: {
        ownerId: gates.ownerId,
        controllerId: gates.controllerId,
        timeZone: gates.timeZone,
        guestBiometric: gates.guestBiometric,
        removedAt: gates.removedAt,
      },
      seq: controllers.revocationSeq,
      controller: {
        instanceId: controllers.instanceId,
        connectionSeq: controllers.connectionSeq,
        disconnectedAt: controllers.disconnectedAt,
        claimEpoch: controllers.claimEpoch,
        connectedClaimEpoch: controllers.connectedClaimEpoch,
      },
      share: {
        id: shares.id,
        role: shares.role,
        status: shares.status,
        startsAt: shares.startsAt,
        endsAt: shares.endsAt,
        weekdays: shares.weekdays,
        dayStart: shares.dayStart,
        dayEnd: shares.dayEnd,
        isBluetoothOnly: shares.isBluetoothOnly,
      },
      openedReport: {
        occurredAt: eventReports.occurredAt,
        action: eventReports.action,
      },
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .leftJoin(
      shares,
      and(eq(shares.gateId, gates.id), eq(shares.recipientId, userId))
    )
    .leftJoin(
      eventReports,
      and(
        eq(eventReports.gateId, gates.id),
        eq(eventReports.userId, userId),
        eq(eventReports.id, sql.placeholder('requestId')),
        eq(eventReports.source, 'controller'),
        eq(eventReports.result, 'opened')
      )
    )
    .where(eq(gates.id, sql.placeholder('gateId')))
    .orderBy(shares.createdAt)
    .prepare('select_open_state');

  return async (key) => {
    // One row per share, or a single row whose `share` is null.
    const rows = await statement.execute(key);
    const heldShares = rows.flatMap(({ share }) => share ?? []);
    return rows[0] ? { ...rows[0], shares: heldShares } : null;
  };
}
