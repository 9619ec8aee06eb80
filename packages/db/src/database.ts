import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

/** Runs statements: a `Database` or a `Transaction`. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Executor['transaction']>[0]>[0];

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}
