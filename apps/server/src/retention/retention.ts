import {
  controllers,
  deletedAccountSessions,
  devices,
  eventReports,
  gatePolicies,
  gates,
  grants,
  queuedMails,
  rateLimits,
  revocations,
  shares,
  signInCodes,
  users,
  type Database,
} from '@gatepost/db';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { IS_AWAITING_RESET } from '../policies/gate-policies.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import { startPeriodicTask, type PeriodicTask } from '../core/periodic-task.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { EXPIRED_SHARE_LISTING_MS } from '../shares/list-shares.ts';
import { SHARE_EXPIRES_AT } from '../share-state/share-status.ts';

const REMOVED_GATE_RETENTION_MS = 30 * DAY_MS;
const SIGNED_OUT_DEVICE_RETENTION_MS = 30 * DAY_MS;
/** Keeps each statement well under the statement timeout. */
const DELETE_BATCH_SIZE = 5000;
const POLL_INTERVAL_MS = MINUTE_MS;

type RetentionDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'logger'
>;
type DeleteRows = (table: PgTable, condition: SQL | undefined) => Promise<void>;

/** A locked row waits for the next run, so that no request waits for this one. */
function createBatchDelete(
  database: Database,
  signal?: AbortSignal
): DeleteRows {
  return async (table, condition) => {
    const batch = sql`select ctid from ${table} where ${condition}
      limit ${DELETE_BATCH_SIZE} for update skip locked`;
    let rowCount;
    do {
      signal?.throwIfAborted();
      ({ rowCount } = await database
        .delete(table)
        .where(sql`ctid = any(array(${batch}))`));
    } while (rowCount === DELETE_BATCH_SIZE);
  };
}

/** A deleted account's gates are purged without the 30 days' delay. */
async function purgeRemovedGates(
  database: Database,
  deleteRows: DeleteRows,
  now: Date
): Promise<void> {
  const removedBefore = new Date(now.getTime() - REMOVED_GATE_RETENTION_MS);
  const rows = await database
    .select({
      id: gates.id,
      isAwaitingReset: sql<boolean>`${IS_AWAITING_RESET}`,
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, gates.id))
    .innerJoin(users, eq(users.id, gates.ownerId))
    .where(or(lte(gates.removedAt, removedBefore), isNotNull(users.deletedAt)));
  for (const { id, isAwaitingReset } of rows) {
    await deleteRows(eventReports, eq(eventReports.gateId, id));
    await deleteRows(shares, eq(shares.gateId, id));
    // The gate's policy must stay, to reset the controller whenever it connects.
    if (!isAwaitingReset) await deleteRows(gates, eq(gates.id, id));
  }
}

async function expireShares(database: Database, now: Date): Promise<void> {
  const expiredIds = database
    .select({ id: shares.id })
    .from(shares)
    .where(
      and(
        inArray(shares.status, ['pending', 'active']),
        lte(SHARE_EXPIRES_AT, now)
      )
    )
    .for('no key update', { skipLocked: true });
  await database
    .update(shares)
    .set({ status: 'expired' })
    .where(inArray(shares.id, expiredIds));
}

async function deleteExpiredRows(
  deleteRows: DeleteRows,
  now: Date
): Promise<void> {
  const timeMs = now.getTime();
  await deleteRows(signInCodes, lte(signInCodes.expiresAt, now));
  await deleteRows(queuedMails, lte(queuedMails.expiresAt, now));
  await deleteRows(
    deletedAccountSessions,
    lte(deletedAccountSessions.expiresAt, now)
  );
  await deleteRows(rateLimits, lte(rateLimits.expiresAt, now));
  await deleteRows(grants, lte(grants.notAfter, now));
  await deleteRows(revocations, lte(revocations.expiresAt, now));
  // An accepted share stays, because it labels its events in Activity.
  const listedSince = new Date(timeMs - EXPIRED_SHARE_LISTING_MS);
  await deleteRows(
    shares,
    and(isNull(shares.recipientId), lte(shares.linkExpiresAt, listedSince))
  );
  const deviceGrants = sql`(select from ${grants} where ${grants.deviceId} = ${devices.id})`;
  // A controller can report a revocation from an owner's phone at any later
  // time, and the phone's sign-out time decides whether it holds.
  const ownedGates = sql`(select from ${gates} where ${gates.ownerId} = ${devices.userId} and ${gates.removedAt} is null)`;
  const signedOutBefore = new Date(timeMs - SIGNED_OUT_DEVICE_RETENTION_MS);
  await deleteRows(
    devices,
    and(
      lte(devices.revokedAt, signedOutBefore),
      notExists(deviceGrants),
      notExists(ownedGates)
    )
  );
}

export async function runRetention(
  context: RetentionDependencies,
  signal?: AbortSignal
): Promise<void> {
  const { database, logger } = context;
  const now = getCurrentDate(context);
  const deleteRows = createBatchDelete(database, signal);
  logger.info('retention started');
  await expireShares(database, now);
  await deleteExpiredRows(deleteRows, now);
  await purgeRemovedGates(database, deleteRows, now);
}

/** Returns true to one caller per hour, across all instances. */
async function claimRetentionRun(
  context: RetentionDependencies
): Promise<boolean> {
  const limit = { key: 'retention', maxCount: 1, windowMs: HOUR_MS };
  return (await consumeRateLimits(context, [limit])) === 0;
}

export function startRetention(context: RetentionDependencies): PeriodicTask {
  return startPeriodicTask(context, {
    name: 'retention',
    intervalMs: POLL_INTERVAL_MS,
    async runTask(signal) {
      if (await claimRetentionRun(context)) await runRetention(context, signal);
    },
  });
}
