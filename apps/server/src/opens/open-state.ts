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
import { batchLookups } from '../core/batch-lookups.ts';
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

/**
 * The returned function resolves with null for an unknown gate.
 *
 * Each lateral subquery is one index look-up per key. Its limit or ordering
 * keeps the planner, which assumes 100 keys, from scanning the table instead.
 */
export function createOpenStateLoader(
  database: Database
): (key: OpenStateKey) => Promise<OpenState | null> {
  const gateId = sql`key."gateId"`;
  const userId = sql`key."userId"`;
  const gate = database
    .select({
      keyIndex: sql<number>`key."keyIndex"`.as('key_index'),
      ownerId: gates.ownerId,
      controllerId: gates.controllerId,
      timeZone: gates.timeZone,
      guestBiometric: gates.guestBiometric,
      removedAt: gates.removedAt,
    })
    .from(gates)
    .where(eq(gates.id, gateId))
    .limit(1)
    .as('gate');
  const controller = database
    .select({
      revocationSeq: controllers.revocationSeq,
      instanceId: controllers.instanceId,
      connectionSeq: controllers.connectionSeq,
      disconnectedAt: controllers.disconnectedAt,
      claimEpoch: controllers.claimEpoch,
      connectedClaimEpoch: controllers.connectedClaimEpoch,
    })
    .from(controllers)
    .where(eq(controllers.id, gate.controllerId))
    .limit(1)
    .as('controller');
  const share = database
    .select({
      id: shares.id,
      role: shares.role,
      status: shares.status,
      createdAt: shares.createdAt,
      startsAt: shares.startsAt,
      endsAt: shares.endsAt,
      weekdays: shares.weekdays,
      dayStart: shares.dayStart,
      dayEnd: shares.dayEnd,
      isBluetoothOnly: shares.isBluetoothOnly,
    })
    .from(shares)
    .where(and(eq(shares.gateId, gateId), eq(shares.recipientId, userId)))
    .orderBy(shares.createdAt)
    .as('share');
  const openedReport = database
    .select({
      occurredAt: eventReports.occurredAt,
      action: eventReports.action,
    })
    .from(eventReports)
    .where(
      and(
        eq(eventReports.gateId, gateId),
        eq(eventReports.userId, userId),
        eq(eventReports.id, sql`key."requestId"`),
        eq(eventReports.source, 'controller'),
        eq(eventReports.result, 'opened')
      )
    )
    .limit(1)
    .as('openedReport');
  const statement = database
    .select()
    .from(
      sql`json_to_recordset(${sql.placeholder('keys')})
        as key ("keyIndex" integer, "gateId" uuid, "userId" uuid, "requestId" uuid)`
    )
    .crossJoinLateral(gate)
    .crossJoinLateral(controller)
    .leftJoinLateral(share, sql`true`)
    .leftJoinLateral(openedReport, sql`true`)
    .orderBy(share.createdAt)
    .prepare('select_open_states');

  return batchLookups(async (keys) => {
    const rows = await statement.execute({
      keys: JSON.stringify(keys.map((key, keyIndex) => ({ ...key, keyIndex }))),
    });
    // A key has one row per share, or a single row whose `share` is null.
    const rowsByKeyIndex = Map.groupBy(rows, (row) => row.gate.keyIndex);
    return keys.map((_key, keyIndex) => {
      const keyRows = rowsByKeyIndex.get(keyIndex);
      if (!keyRows?.[0]) return null;
      return {
        ...keyRows[0],
        seq: keyRows[0].controller.revocationSeq,
        shares: keyRows.flatMap((row) => row.share ?? []),
      };
    });
  });
}
