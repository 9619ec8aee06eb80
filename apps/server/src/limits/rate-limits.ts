import { isAnyOf, rateLimits, type Executor } from '@gatepost/db';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../server-context.ts';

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

/** Takes back what `consumeRateLimits` counted. */
export async function refundRateLimits(
  executor: Executor,
  limits: RateLimit[],
  cost = 1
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
    .set({
      requestCount: sql`greatest(${rateLimits.requestCount} - ${cost}, 0)`,
    })
    .where(sql`${rateLimits.key} in ${lockedKeys}`);
}

/**
 * Counts `cost` against every limit and returns 0. If a limit is
 * exhausted, counts nothing and returns the milliseconds until it resets.
 */
export function consumeRateLimits(
  { database, clock }: ServerContext,
  limits: RateLimit[],
  cost = 1
): Promise<number> {
  const timeMs = clock.getTimeMs();
  const increments = limits.map(({ key, windowMs }) => ({
    key,
    requestCount: cost,
    expiresAt: new Date(timeMs + windowMs),
  }));
  return database.transaction(async (transaction) => {
    const counters = await incrementCounters(transaction, increments, timeMs);
    const delaysMs = counters
      .filter(({ key, requestCount }) =>
        limits.some(
          (limit) => limit.key === key && requestCount > limit.maxCount
        )
      )
      .map(({ expiresAt }) => expiresAt.getTime() - timeMs);
    if (delaysMs.length > 0) await refundRateLimits(transaction, limits, cost);
    return Math.max(0, ...delaysMs);
  });
}
