import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns.ts';

export const serverInstances = pgTable('server_instances', {
  id: uuid().primaryKey(),
  heartbeatAt: createTimestampColumn().notNull(),
});
