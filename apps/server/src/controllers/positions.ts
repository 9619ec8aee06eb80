import {
  controllers,
  gates,
  isAnyOf,
  shares,
  type Transaction,
} from '@gatepost/db';
import { MAX_CLOCK_DRIFT_MS } from '@gatepost/protocol';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { serializePosition } from '../access/controller-state.ts';
import { isWithinShareLimits } from '../access/create-credential.ts';
import { findGateAccess } from '../access/gate-access.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import {
  publishPushMessages,
  type AddressedPushMessage,
} from '../push/publish-push-message.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';
import type { ControllerConnection } from './controller-connection.ts';

type PositionDependencies = Pick<ServerContext, 'clock' | 'database'>;

/** To each gate's owner, and to the members whose share allows an open now. */
async function publishPositions(
  transaction: Transaction,
  controllerIds: string[],
  now: Date
): Promise<void> {
  const rows = await transaction
    .select({ gate: gates, controller: controllers })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .where(
      and(isAnyOf(controllers.id, controllerIds), isNull(gates.removedAt))
    );
  const gateIds = rows.map(({ gate }) => gate.id);
  const activeShares = await transaction
    .select()
    .from(shares)
    .where(and(isAnyOf(shares.gateId, gateIds), isShareActiveAt(now)));
  const sharesByGateId = Map.groupBy(activeShares, ({ gateId }) => gateId);

  const messages = rows.flatMap(({ gate, controller }) => {
    const position = serializePosition(controller, now);
    if (position === null) return [];
    const memberIds = (sharesByGateId.get(gate.id) ?? [])
      .filter((share) =>
        isWithinShareLimits(gate.timeZone, share, now.getTime())
      )
      .flatMap(({ recipientId }) => recipientId ?? []);
    return [...new Set([gate.ownerId, ...memberIds])].map(
      (userId): AddressedPushMessage => ({
        userId,
        message: { type: 'gate_position', gateId: gate.id, position },
      })
    );
  });
  await publishPushMessages(transaction, messages);
}

/**
 * Stores and publishes the latest position of each connection, unless its
 * controller has a newer connection. It is idempotent.
 */
export async function storePositions(
  context: PositionDependencies,
  connections: ControllerConnection[]
): Promise<void> {
  const now = getCurrentDate(context);
  const reports = connections.flatMap((connection) => {
    if (connection.positionReport === null) return [];
    const { position, changedAtMs } = connection.positionReport;
    return {
      id: connection.controllerId,
      seq: connection.connectionSeq,
      state: position,
      changed_at:
        changedAtMs === null
          ? null
          : new Date(Math.min(changedAtMs, now.getTime())),
    };
  });
  if (reports.length === 0) return;
  const controllerIds = reports.map(({ id }) => id);
  const clockTolerance = sql.raw(`interval '${MAX_CLOCK_DRIFT_MS} ms'`);

  await context.database.transaction(async (transaction) => {
    // An unchanged position keeps its time, unless the gate moved and returned
    // while the controller was offline.
    const { rows } = await transaction.execute<{ id: string }>(sql`
      with report as (
        select distinct on (id) *
        from json_to_recordset(${JSON.stringify(reports)})
          as (id text, seq bigint, state text, changed_at timestamptz)
        order by id, seq desc
      ), locked as (
        select id from controllers
        where ${isAnyOf(controllers.id, controllerIds)}
        order by id for no key update
      )
      update controllers set
        position = report.state,
        position_connection_seq = report.seq,
        position_changed_at = case
          when position is distinct from report.state
            then coalesce(report.changed_at, ${now})
          when report.changed_at > position_changed_at + ${clockTolerance}
            then report.changed_at
          else position_changed_at end
      from report join locked using (id)
      where controllers.id = report.id and connection_seq <= report.seq
      returning controllers.id`);
    const updatedIds = rows.map(({ id }) => id);
    await publishPositions(transaction, updatedIds, now);
  });
}

/** A controller chooses `userId`, so only a user of its gate is notified. */
export async function publishNotMoved(
  context: PositionDependencies,
  { controllerId, acknowledgement: { gateId } }: ControllerConnection,
  { userId, requestId }: { userId: string; requestId: string }
): Promise<void> {
  const { database } = context;
  const now = getCurrentDate(context);
  const [access] = await findGateAccess(database, userId, now, [gateId]);
  if (access?.controller.id !== controllerId) return;
  await publishPushMessages(database, [
    { userId, message: { type: 'gate_not_moved', gateId, requestId } },
  ]);
}
