import {
  controllers,
  devices,
  eventReports,
  gates,
  selectAsJson,
  shares,
  type Database,
  type GateRow,
  type ShareRow,
} from '@gatepost/db';
import DataLoader from 'dataloader';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CredentialShare } from '../grants/create-credential.ts';
import type { ConnectionRoute } from './command-relay.ts';

/**
 * Any LIMIT keeps a lateral subquery an index lookup per request. Without one,
 * PostgreSQL may hash a whole table for a batch of a single request.
 */
const UNREACHABLE_LIMIT = Number.MAX_SAFE_INTEGER;

export interface OpenStateKey {
  sessionTokenHash: Uint8Array;
  gateId: string;
  requestId: string;
}

/** Everything that decides one open, read in one snapshot. */
export interface OpenState {
  device: { id: string; userId: string; publicKey: Uint8Array };
  gate: Pick<
    GateRow,
    'ownerId' | 'timeZone' | 'guestBiometric' | 'removedAt'
  > | null;
  controller:
    | (ConnectionRoute & {
        id: string;
        revocationSeq: number;
        lastSeenAt: Date | null;
      })
    | null;
  /** The user's shares of the gate, including revoked and expired ones. */
  shares: (CredentialShare & Pick<ShareRow, 'status'>)[];
  /** Whether the controller has reported that this request opened the gate. */
  isOpened: boolean;
}

/**
 * The subquery hides the array's length from the planner, which would otherwise
 * plan the prepared statement again at every execution.
 */
function createArrayParameter(name: string, elementType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(elementType)}[])`;
}

/**
 * The returned function resolves with null for an unknown session. Calls in one
 * iteration of the event loop share one statement; no result is cached.
 */
export function createOpenStateLoader(
  database: Database
): (key: OpenStateKey) => Promise<OpenState | null> {
  const requests = sql`unnest(
    ${createArrayParameter('sessionTokenHashes', 'bytea')},
    ${createArrayParameter('gateIds', 'uuid')},
    ${createArrayParameter('requestIds', 'uuid')}
  ) with ordinality as request (session_token_hash, gate_id, id, position)`;
  const gateId = sql`request.gate_id`;

  const device = database
    .select()
    .from(devices)
    .where(eq(devices.sessionTokenHash, sql`request.session_token_hash`))
    .limit(1)
    .as('device');
  const gate = database
    .select()
    .from(gates)
    .where(eq(gates.id, gateId))
    .limit(1)
    .as('gate');
  const controller = database
    .select()
    .from(controllers)
    .where(eq(controllers.id, gate.controllerId))
    .limit(1)
    .as('controller');
  const share = database
    .select()
    .from(shares)
    .where(
      and(eq(shares.gateId, gateId), eq(shares.recipientId, device.userId))
    )
    .limit(UNREACHABLE_LIMIT)
    .as('share');
  const openedReport = database
    .select({ id: eventReports.id })
    .from(eventReports)
    .where(
      and(
        eq(eventReports.gateId, gateId),
        eq(eventReports.userId, device.userId),
        eq(eventReports.id, sql`request.id`),
        eq(eventReports.source, 'controller'),
        eq(eventReports.result, 'opened')
      )
    )
    .limit(1)
    .as('opened_report');

  const statement = database
    .select({
      keyIndex: sql<number>`request.position::integer - 1`,
      device: {
        id: device.id,
        userId: device.userId,
        publicKey: device.publicKey,
      },
      gate: selectAsJson({
        ownerId: gate.ownerId,
        timeZone: gate.timeZone,
        guestBiometric: gate.guestBiometric,
        removedAt: gate.removedAt,
      }),
      controller: selectAsJson({
        id: controller.id,
        revocationSeq: controller.revocationSeq,
        instanceId: controller.instanceId,
        connectionSeq: controller.connectionSeq,
        lastSeenAt: controller.lastSeenAt,
      }),
      share: selectAsJson({
        id: share.id,
        role: share.role,
        status: share.status,
        startsAt: share.startsAt,
        endsAt: share.endsAt,
        weekdays: share.weekdays,
        dayStart: share.dayStart,
        dayEnd: share.dayEnd,
      }),
      isOpened: sql<boolean>`${openedReport.id} is not null`,
    })
    .from(requests)
    .crossJoinLateral(device)
    .leftJoinLateral(gate, sql`true`)
    .leftJoinLateral(controller, sql`true`)
    .leftJoinLateral(share, sql`true`)
    .leftJoinLateral(openedReport, sql`true`)
    .prepare('select_open_states');

  async function loadStates(
    keys: readonly OpenStateKey[]
  ): Promise<(OpenState | null)[]> {
    const rows = await statement.execute({
      sessionTokenHashes: keys.map((key) => key.sessionTokenHash),
      gateIds: keys.map((key) => key.gateId),
      requestIds: keys.map((key) => key.requestId),
    });
    const rowsByIndex = Map.groupBy(rows, ({ keyIndex }) => keyIndex);
    return keys.map((_key, index) => {
      const keyRows = rowsByIndex.get(index) ?? [];
      const userShares = keyRows.flatMap((row) => row.share ?? []);
      return keyRows[0] ? { ...keyRows[0], shares: userShares } : null;
    });
  }

  const loader = new DataLoader(loadStates, {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
  return (key) => loader.load(key);
}
