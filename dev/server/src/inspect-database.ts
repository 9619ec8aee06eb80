import type { Database } from '@gatepost/db';
import { waitUntil } from './wait-until.ts';

/** Every row of every table as JSON text, in which bytes are hexadecimal. */
export async function dumpTables(
  { $client: pool }: Database,
  excludedTables: string[] = []
): Promise<string> {
  const { rows: tables } = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [excludedTables]
  );
  const { rows } = await pool.query<{ json: string }>(
    tables
      .map(
        ({ tablename }) => `select to_json(t)::text as json from ${tablename} t`
      )
      .join(' union all ')
  );
  return rows.map(({ json }) => json).join('\n');
}

async function countBlockedStatements(database: Database): Promise<number> {
  const { rows } = await database.$client.query(`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rows.length;
}

/**
 * Makes a race deterministic: while the controller's row is locked, starts each
 * request and waits until it blocks, then lets all of them continue.
 */
export async function raceAtControllerLock<T>(
  database: Database,
  controllerId: string,
  requests: (() => Promise<T>)[]
): Promise<T[]> {
  const client = await database.$client.connect();
  const responses: Promise<T>[] = [];
  try {
    await client.query('begin');
    await client.query(
      'select from controllers where id = $1 for no key update',
      [controllerId]
    );
    for (const startRequest of requests) {
      responses.push(startRequest());
      await waitUntil(
        async () => (await countBlockedStatements(database)) >= responses.length
      );
    }
  } finally {
    await client.query('rollback');
    client.release();
  }
  return Promise.all(responses);
}
