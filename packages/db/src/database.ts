import { DrizzleQueryError, sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** Runs statements: a `Database` or a `Transaction`. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Executor['transaction']>[0]>[0];

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// Connection failure, read-only standby, deadlock, missing database, lack of
// resources, and shutdown or statement timeout.
const TEMPORARY_SQL_STATE = /^(08|25006|40|3D|53|57)/;

export function createDatabase(pool: pg.Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  const executorByClient = new WeakMap<pg.PoolClient, Executor>();

  // Given a pool, Drizzle never releases a client whose BEGIN fails, so each
  // database outage would shrink the pool. Given a client, it leaves that to us.
  database.transaction = async (runStatements, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    const executor =
      executorByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    executorByClient.set(client, executor);
    try {
      const result = await executor.transaction(runStatements, config);
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction may still be open: discard the client.
      client.release(isDatabaseUnavailable(error));
      throw error;
    }
  };
  return database;
}

/** Whether `error` is a failed statement that may succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    (!(error.cause instanceof pg.DatabaseError) ||
      TEMPORARY_SQL_STATE.test(error.cause.code ?? ''))
  );
}

/** Like `inArray`, with one parameter for any number of values. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a statement that always returns exactly one row. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  if (rows.length !== 1) {
    throw new RangeError(`rows must have 1 item, received ${rows.length}`);
  }
  return rows[0] as Row;
}
