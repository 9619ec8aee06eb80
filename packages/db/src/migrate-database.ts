import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, getOnlyRow, type Executor } from './database.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../migrations', import.meta.url)),
};
const CONNECT_TIMEOUT_MS = 10_000;

/** In another encoding, names in some scripts are refused or counted in bytes. */
async function checkEncoding(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ encoding: string }>(
    "select current_setting('server_encoding') as encoding"
  );
  const { encoding } = getOnlyRow(rows);
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database's encoding must be UTF8, received ${encoding}`
    );
  }
}

/**
 * Applies pending migrations. Concurrent callers wait for the first.
 * Throws if a newer release has migrated the database.
 *
 * @param repairData Runs afterwards, under the same lock and with no timeout.
 */
export async function migrateDatabase(
  databaseUrl: string,
  repairData?: (executor: Executor) => Promise<void>
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection also rejects the current or the next query.
  client.on('error', () => undefined);
  await client.connect();
  try {
    await checkEncoding(client);
    // Ending the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migration'))");
    const executor = drizzle(client, DRIZZLE_OPTIONS);
    await migrate(executor, MIGRATION_CONFIG);
    const knownCount = readMigrationFiles(MIGRATION_CONFIG).length;
    const { rows } = await client.query(
      'select id from drizzle.__drizzle_migrations'
    );
    if (rows.length > knownCount) {
      throw new Error(
        `The database has ${rows.length} migrations and this release has ${knownCount}: run a newer release`
      );
    }
    await repairData?.(executor);
  } finally {
    await client.end();
  }
}
