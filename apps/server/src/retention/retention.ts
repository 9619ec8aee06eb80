import {
  controllers,
  devices,
  eventReports,
  gatePolicies,
  gates,
  grants,
  openRateLimits,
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
} from 'drizzle-orm';
import { IS_AWAITING_RESET } from '../grants/gate-policies.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import { startPeriodicTask, type PeriodicTask } from '../periodic-task.ts';
import { getCurrentDate, type ServerContext } from '../server-context.ts';
import { EXPIRED_SHARE_LISTING_MS } from '../shares/list-shares.ts';
import { SHARE_EXPIRES_AT } from '../shares/share-status.ts';

const REMOVED_GATE_RETENTION_MS = 30 * DAY_MS;
/** Keeps each statement well under the statement timeout. */
const DELETE_BATCH_SIZE = 5000;
const POLL_INTERVAL_MS = MINUTE_MS;

async function deleteEvents(
  database: Database,
  gateId: string,
  signal?: AbortSignal
): Promise<void> {
  let deletedCount;
  do {
    signal?.throwIfAborted();
    ({ rowCount: deletedCount } = await database
      .delete(eventReports)
      .where(
        sql`ctid = any(array(select ctid from ${eventReports} where ${eventReports.gateId} = ${gateId} limit ${DELETE_BATCH_SIZE}))`
      ));
  } while (deletedCount === DELETE_BATCH_SIZE);
}

/** A deleted account's gates are purged without the 30 days' delay. */
async function purgeRemovedGates(
  database: Database,
  now: Date,
  signal?: AbortSignal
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
    await deleteEvents(database, id, signal);
    await database.delete(shares).where(eq(shares.gateId, id));
    // The gate's policy must stay, to reset the controller whenever it connects.
    if (!isAwaitingReset) await database.delete(gates).where(eq(gates.id, id));
  }
}

async function expireShares(database: Database, now: Date): Promise<void> {
  const listedSince = new Date(now.getTime() - EXPIRED_SHARE_LISTING_MS);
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
  // An accepted share stays, because it labels its events in Activity.
  await database
    .delete(shares)
    .where(
      and(isNull(shares.recipientId), lte(shares.linkExpiresAt, listedSince))
    );
}

async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, now));
  await database
    .delete(openRateLimits)
    .where(lte(openRateLimits.startedAtMs, now.getTime() - HOUR_MS));
  await database.delete(grants).where(lte(grants.notAfter, now));
  await database.delete(revocations).where(lte(revocations.expiresAt, now));
  const deviceGrants = database
    .select()
    .from(grants)
    .where(eq(grants.deviceId, devices.id));
  await database
    .delete(devices)
    .where(and(isNotNull(devices.revokedAt), notExists(deviceGrants)));
}

export async function runRetention(
  context: ServerContext,
  signal?: AbortSignal
): Promise<void> {
  const { database, logger } = context;
  const now = getCurrentDate(context);
  await expireShares(database, now);
  await deleteExpiredRows(database, now);
  await purgeRemovedGates(database, now, signal);
  logger.info('retention completed');
}

/** Returns true to one caller per hour, across all instances. */
async function claimRetentionRun(context: ServerContext): Promise<boolean> {
  const limit = { key: 'retention', maxCount: 1, windowMs: HOUR_MS };
  return (await consumeRateLimits(context, [limit])) === 0;
}

export function startRetention(context: ServerContext): PeriodicTask {
  return startPeriodicTask(context, {
    name: 'retention',
    intervalMs: POLL_INTERVAL_MS,
    async runTask(signal) {
      if (await claimRetentionRun(context)) await runRetention(context, signal);
    },
  });
}
