import { isAnyOf, rateLimits, type Executor } from '@gatepost/db';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { ServerContext } from '../core/server-context.ts';

export interface RateLimit {
  key: string;
  maxCount: number;
  windowMs: number;
}

export type RateCounter = typeof rateLimits.$inferSelect;

/**
 * Adds each `requestCount` to its key's window and returns the totals.
 * `expiresAt` applies only if the previous window has ended.
 */
export function incrementCounters(
  executor: Executor,
  increments: RateCounter[],
  timeMs: number
): Promise<RateCounter[]> {
  const { expiresAt, requestCount } = rateLimits;
  // A window that outlasts a new one by this much predates a clock correction.
  const hasEnded = sql`${expiresAt} <= ${new Date(timeMs)} or ${expiresAt} > excluded.expires_at + interval '1 minute'`;
  // A common order keeps concurrent statements from deadlocking.
  const rows = increments.toSorted((a, b) => (a.key < b.key ? -1 : 1));
  return executor
    .insert(rateLimits)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}) as increment (key text, "requestCount" integer, "expiresAt" timestamptz)`
    )
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        requestCount: sql`excluded.request_count + case when ${hasEnded} then 0 else ${requestCount} end`,
        expiresAt: sql`case when ${hasEnded} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning();
}

/** Subtracts one request that `consumeRateLimits` counted. */
export async function refundRateLimits(
  executor: Executor,
  limits: RateLimit[]
): Promise<void> {
  const keys = limits.map(({ key }) => key);
  const lockedKeys = executor
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(isAnyOf(rateLimits.key, keys))
    .orderBy(sql`${rateLimits.key} collate "C"`)
    .for('update');
  await executor
    .update(rateLimits)
    .set({ requestCount: sql`greatest(${rateLimits.requestCount} - 1, 0)` })
    .where(sql`${rateLimits.key} in ${lockedKeys}`);
}

/**
 * Counts `cost` against every limit and returns 0. If a limit is
 * exhausted, stores nothing and returns the milliseconds until it resets.
 */
export async function consumeRateLimits(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  limits: RateLimit[],
  cost = 1
): Promise<number> {
  const timeMs = clock.getTimeMs();
  const increments = limits.map(({ key, windowMs }) => ({
    key,
    requestCount: cost,
    expiresAt: new Date(timeMs + windowMs),
  }));
  const isExceeded = ({ key, requestCount }: RateCounter): boolean =>
    limits.some((limit) => limit.key === key && requestCount > limit.maxCount);

  let delaysMs: number[] = [];
  try {
    await database.transaction(async (transaction) => {
      const counters = await incrementCounters(transaction, increments, timeMs);
      delaysMs = counters
        .filter(isExceeded)
        .map(({ expiresAt }) => expiresAt.getTime() - timeMs);
      if (delaysMs.length > 0) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return Math.max(0, ...delaysMs);
}
