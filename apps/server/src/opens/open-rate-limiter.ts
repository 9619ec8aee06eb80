import { openRateLimits } from '@gatepost/db';
import { isOpenRateLimited, OPEN_RATE_LIMIT_MS } from '@gatepost/protocol';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../server-context.ts';
import type { OpenState } from './open-state.ts';
import { batchStatement } from './statement-batching.ts';

type Reservation = typeof openRateLimits.$inferSelect;
type AttemptKey = Omit<Reservation, 'startedAtMs'>;

/** One open per gate per user in `OPEN_RATE_LIMIT_MS`, across all instances. */
export interface OpenRateLimiter {
  /** Returns false if another `requestId` holds a recent reservation. */
  reserveOpen(
    key: AttemptKey,
    previous: OpenState['reservation'],
    timeMs: number
  ): Promise<boolean>;
  /** Never rejects: a reservation that stays blocks the user for 3 s at most. */
  releaseOpen(key: AttemptKey): Promise<void>;
}

function formatKey({ gateId, userId, requestId }: AttemptKey): string {
  return gateId + userId + requestId;
}

export function createOpenRateLimiter({
  database,
  logger,
}: ServerContext): OpenRateLimiter {
  // The order rules out a deadlock between concurrent batches.
  const upsertReservations = database
    .insert(openRateLimits)
    .select(
      sql`select distinct on (1, 2) *
        from json_to_recordset(${sql.placeholder('reservations')})
          as ("gateId" uuid, "userId" uuid, "requestId" uuid, "startedAtMs" bigint)
        order by 1, 2`
    )
    .onConflictDoUpdate({
      target: [openRateLimits.gateId, openRateLimits.userId],
      set: {
        requestId: sql`excluded.request_id`,
        startedAtMs: sql`excluded.started_at_ms`,
      },
      setWhere: sql`${openRateLimits.requestId} = excluded.request_id
        or abs(excluded.started_at_ms - ${openRateLimits.startedAtMs}) >= ${OPEN_RATE_LIMIT_MS}`,
    })
    .returning({
      gateId: openRateLimits.gateId,
      userId: openRateLimits.userId,
      requestId: openRateLimits.requestId,
      // A row matters for 3 s, which a database crash outlasts, so this commit
      // does not wait for the disk.
      commitMode: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .prepare('upsert_open_reservations');

  const storeReservation = batchStatement(
    async (reservations: readonly Reservation[]) => {
      const rows = await upsertReservations.execute({
        reservations: JSON.stringify(reservations),
      });
      const storedKeys = new Set(rows.map(formatKey));
      return reservations.map((key) => storedKeys.has(formatKey(key)));
    }
  );

  return {
    async reserveOpen({ gateId, userId, requestId }, previous, timeMs) {
      return previous && isOpenRateLimited(previous.startedAtMs, timeMs)
        ? previous.requestId === requestId
        : storeReservation({ gateId, userId, requestId, startedAtMs: timeMs });
    },

    async releaseOpen({ gateId, userId, requestId }) {
      await database
        .delete(openRateLimits)
        .where(
          and(
            eq(openRateLimits.gateId, gateId),
            eq(openRateLimits.userId, userId),
            eq(openRateLimits.requestId, requestId)
          )
        )
        .catch((err: unknown) => {
          logger.warn({ err }, 'open reservation could not be released');
        });
    },
  };
}
