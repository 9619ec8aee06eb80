import { bigint, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';

export const serverInstances = pgTable('server_instances', {
  id: uuid().primaryKey(),
  heartbeatAt: createTimestampColumn().notNull(),
});

/** Each user's latest internet open of each gate. */
export const openRateLimits = pgTable(
  'open_rate_limits',
  {
    gateId: uuid().notNull(),
    userId: uuid().notNull(),
    requestId: uuid().notNull(),
    startedAtMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.gateId, table.userId] })]
);
