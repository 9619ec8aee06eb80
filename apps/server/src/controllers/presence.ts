import {
  controllers,
  gates,
  isAnyOf,
  serverInstances,
  type Transaction,
} from '@gatepost/db';
import {
  and,
  eq,
  inArray,
  isNull,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { publishNotifications } from '../cluster/notifications.ts';
import { isSocketOpen } from '../cluster/socket-monitor.ts';
import { publishGateMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import type { ControllerConnection } from './controller-connection.ts';
import { sanitizeFirmware } from './controller-documents.ts';

type PresenceDependencies = Pick<ServerContext, 'clock' | 'database'>;

type PresenceUpdate = {
  id: string;
  online: boolean;
  connectionSeq: number;
  previousInstanceId: string | null;
};

async function publishPresence(
  context: PresenceDependencies,
  transaction: Transaction,
  changes: { id: string; online: boolean }[]
): Promise<void> {
  if (changes.length === 0) return;
  const onlineById = new Map(changes.map(({ id, online }) => [id, online]));
  const rows = await transaction
    .select({ gateId: gates.id, controllerId: gates.controllerId })
    .from(gates)
    .where(
      and(
        isAnyOf(gates.controllerId, [...onlineById.keys()]),
        isNull(gates.removedAt)
      )
    );
  await publishGateMessages(
    transaction,
    rows.map(({ gateId, controllerId }) => ({
      type: 'gate_presence',
      gateId,
      online: onlineById.get(controllerId) === true,
    })),
    getCurrentDate(context)
  );
}

async function updateControllers(
  context: PresenceDependencies,
  transaction: Transaction,
  instanceId: string,
  connections: ControllerConnection[]
): Promise<PresenceUpdate[]> {
  const reports = connections.map((connection) => ({
    id: connection.controllerId,
    seq: connection.connectionSeq,
    is_open: isSocketOpen(connection.socket),
    claim_epoch: connection.acknowledgement.claimEpoch,
    firmware: sanitizeFirmware(connection.acknowledgement.firmware),
  }));
  const now = getCurrentDate(context);
  const controllerIds = reports.map(({ id }) => id);
  // The subquery on server_instances writes no owner while this instance is
  // unregistered, since nothing would clear it if the instance then crashed.
  const { rows } = await transaction.execute<PresenceUpdate>(sql`
    with report as (
      select distinct on (id) *
      from json_to_recordset(${JSON.stringify(reports)})
        as (id text, seq bigint, is_open boolean, claim_epoch bigint,
          firmware text)
      order by id, seq desc, is_open desc
    ), previous as (
      select id, instance_id from controllers
      where ${isAnyOf(controllers.id, controllerIds)}
      order by id for no key update
    )
    update controllers set
      instance_id = case when report.is_open then
        (select id from server_instances where id = ${instanceId}) end,
      connection_seq = report.seq,
      firmware = report.firmware,
      connected_claim_epoch = report.claim_epoch,
      status_reported_at = ${now},
      last_seen_at = ${now},
      disconnected_at = case when report.is_open then disconnected_at else ${now} end
    from report join previous using (id)
    where controllers.id = report.id and controllers.connection_seq <= report.seq
    returning controllers.id, controllers.online,
      report.seq::float8 as "connectionSeq",
      previous.instance_id as "previousInstanceId"`);
  return rows;
}

/**
 * Stores whether each connection is open now, unless its controller has a newer
 * connection. It is idempotent, so a failed write is simply repeated. Returns
 * the ids of the controllers that it updated.
 */
export function storePresence(
  context: PresenceDependencies,
  instanceId: string,
  connections: ControllerConnection[]
): Promise<Set<string>> {
  return context.database.transaction(async (transaction) => {
    const updates = await updateControllers(
      context,
      transaction,
      instanceId,
      connections
    );
    await publishNotifications(
      transaction,
      updates.flatMap(({ id, connectionSeq, previousInstanceId }) =>
        previousInstanceId === null || previousInstanceId === instanceId
          ? []
          : {
              instanceId: previousInstanceId,
              message: {
                type: 'connection_replaced',
                controllerId: id,
                connectionSeq,
              },
            }
      )
    );
    await publishPresence(
      context,
      transaction,
      updates.filter(
        ({ online, previousInstanceId }) =>
          online !== (previousInstanceId !== null)
      )
    );
    return new Set(updates.map(({ id }) => id));
  });
}

/** Deletes the instances that match `condition`; their controllers go offline. */
export function removeInstances(
  context: PresenceDependencies,
  condition: SQL
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await transaction.delete(serverInstances).where(condition);
    const liveInstanceIds = transaction
      .select({ id: serverInstances.id })
      .from(serverInstances);
    const orphanedControllerIds = transaction
      .select({ id: controllers.id })
      .from(controllers)
      .where(
        and(
          eq(controllers.online, true),
          notInArray(controllers.instanceId, liveInstanceIds)
        )
      )
      .orderBy(controllers.id)
      .for('no key update');
    const now = getCurrentDate(context);
    const changes = await transaction
      .update(controllers)
      .set({ instanceId: null, lastSeenAt: now, disconnectedAt: now })
      .where(inArray(controllers.id, orphanedControllerIds))
      .returning({ id: controllers.id, online: controllers.online });
    await publishPresence(context, transaction, changes);
  });
}
