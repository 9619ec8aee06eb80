import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { createTimestampColumn } from './columns.ts';

/** Mail that any instance may send. The address is read from `users` at that time. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text().notNull(),
    text: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index('queued_mails_due_index').on(table.nextAttemptAt)]
);

/** The last episode for which each kind of alert was queued. */
export const alertEpisodes = pgTable(
  'alert_episodes',
  {
    kind: text({ enum: ['left_open', 'offline', 'grant_expiry'] }).notNull(),
    /** A gate id, or a user id for `grant_expiry`. */
    subjectId: uuid().notNull(),
    startedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.subjectId] })]
);

/** One row: since when controllers have been able to reach some instance. */
export const serviceUptime = pgTable('service_uptime', {
  id: integer().primaryKey(),
  startedAt: createTimestampColumn().notNull(),
  /** On the database's clock, which all instances share. */
  confirmedAt: createTimestampColumn().notNull(),
});
