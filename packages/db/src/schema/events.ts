import { OPEN_METHODS, OPEN_RESULTS } from '@gatepost/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';
import { gates } from './gates.ts';

/**
 * True of every report. Only a query that states it can use the index by user
 * and time. The planner would otherwise choose that index for lookups by id,
 * each of which would then read the user's whole history.
 */
export const USER_TIME_INDEX_PREDICATE = sql`occurred_at > '-infinity'`;

export const eventMethod = pgEnum('event_method', OPEN_METHODS);
export const eventSource = pgEnum('event_source', ['phone', 'controller']);
export const eventResult = pgEnum('event_result', OPEN_RESULTS);

/**
 * What a phone or a controller reported about an attempt. Activity shows one
 * report per attempt: the one whose visibility interval contains the gate's
 * `eventRevision`. Only that interval and `pairedId` ever change.
 *
 * `userId` and `shareId` have no foreign key, because a controller can report
 * ids that a restored database does not contain.
 */
export const eventReports = pgTable(
  'event_reports',
  {
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    /** The nil UUID for a gap: opens that a controller's full log overwrote. */
    userId: uuid().notNull(),
    /** The attempt's requestId. */
    id: uuid().notNull(),
    source: eventSource().notNull(),
    /** Part of the key, because a retry reuses the id of a failed attempt. */
    result: eventResult().notNull(),
    occurredAt: createTimestampColumn().notNull(),
    /** Orders reports with the same `occurredAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Inclusive. */
    visibleFrom: bigint({ mode: 'number' }).notNull().default(0),
    /** Exclusive. Null while Activity shows this report. */
    visibleUntil: bigint({ mode: 'number' }),
    /** The other source's attempt that is taken for the same one by its time. */
    pairedId: uuid(),
    shareId: uuid(),
    /** Null for a gap. */
    method: eventMethod(),
    /** Part of the key, because a controller reports an entry again as it grows. */
    count: integer().notNull().default(1),
    userVerified: boolean().notNull().default(false),
    reason: text(),
  },
  (table) => [
    primaryKey({
      name: 'event_reports_pk',
      columns: [
        table.gateId,
        table.userId,
        table.id,
        table.source,
        table.result,
        table.count,
      ],
    }),
    index('event_reports_time_index').on(
      table.gateId,
      table.occurredAt,
      table.sequence
    ),
    index('event_reports_user_time_index')
      .on(table.gateId, table.userId, table.occurredAt, table.sequence)
      .where(USER_TIME_INDEX_PREDICATE),
    check('event_reports_count_positive', sql`${table.count} > 0`),
  ]
);

export type EventReportRow = typeof eventReports.$inferSelect;
