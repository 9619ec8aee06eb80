import { OPEN_METHODS, OPEN_RESULTS, PULSE_ACTIONS } from '@gatepost/protocol';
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
export const eventAction = pgEnum('event_action', PULSE_ACTIONS);

/**
 * What a phone or a controller reported about an attempt. Activity shows the
 * reports whose visibility interval contains the gate's `eventRevision`.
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
    /** The nil UUID for a gap: events that a controller's log lost. */
    userId: uuid().notNull(),
    /** The attempt's requestId. */
    id: uuid().notNull(),
    source: eventSource().notNull(),
    /** Part of the key, because a retry reuses the id of a failed attempt. */
    result: eventResult().notNull(),
    occurredAt: createTimestampColumn().notNull(),
    /** The time that the controller signed, if `occurredAt` differs from it. */
    loggedAt: createTimestampColumn(),
    isTimeUncertain: boolean().notNull().default(false),
    /** The request's `expiresAt`, if the server itself recorded its failure. */
    serverDeadline: createTimestampColumn(),
    /** Orders reports with the same `occurredAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Inclusive. */
    visibleFrom: bigint({ mode: 'number' }).notNull().default(0),
    /** Exclusive. Null while Activity shows this report. */
    visibleUntil: bigint({ mode: 'number' }),
    /** The other source's request that matches by time, or that counts this one. */
    pairedId: uuid(),
    shareId: uuid(),
    /** Null for a gap. */
    method: eventMethod(),
    /** Null for an open. */
    action: eventAction(),
    didNotMove: boolean().notNull().default(false),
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
    // A gap of unknown size has the count 0.
    check('event_reports_count_not_negative', sql`${table.count} >= 0`),
  ]
);

export type EventReportRow = typeof eventReports.$inferSelect;
