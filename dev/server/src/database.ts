import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { describeFailure } from '@gatepost/server/core/describe-failure';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Any failure of this module. Print its message without a stack trace. */
export class DatabaseSetupError extends Error {
  override name = 'DatabaseSetupError';
}

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

/** `DATABASE_URL`, or the local PostgreSQL server as the current OS user. */
function getBaseDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Packaged servers accept the OS user without a password only on their socket.
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`)
  );
  const userName = encodeURIComponent(userInfo().username);
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgres://${userName}@127.0.0.1:5432/postgres${query}`;
}

async function runAdminStatement(
  text: string,
  values?: unknown[]
): Promise<pg.QueryResult> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: getBaseDatabaseUrl(),
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new DatabaseSetupError(
      `Cannot use PostgreSQL (${describeFailure(error)}). Start it, or set DATABASE_URL to a server and a role that may create databases, such as postgres://user:password@localhost:5432/postgres`
    );
  } finally {
    await client?.end();
  }
}

function getDatabaseUrl(databaseName: string): string {
  // `URL` cannot parse the valid form postgres://user@/name?host=directory.
  return getBaseDatabaseUrl().replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${databaseName}`
  );
}

export async function checkDatabaseServer(): Promise<void> {
  await runAdminStatement('select 1');
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runAdminStatement(
    'select from pg_database where datname = $1',
    [name]
  );
  return rowCount === 1;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminStatement(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`
  );
}

/** Returns the URL of the database. */
export async function createDatabaseIfMissing(
  name: string,
  optionsSql = "encoding 'UTF8'"
): Promise<string> {
  if (!(await hasDatabase(name))) {
    await runAdminStatement(
      `create database ${pg.escapeIdentifier(name)} template template0 ${optionsSql}`
    );
  }
  return getDatabaseUrl(name);
}

/** The database is empty; the server migrates it. */
export async function createTemporaryDatabase(
  optionsSql?: string
): Promise<TemporaryDatabase> {
  const name = `gatepost_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await createDatabaseIfMissing(name, optionsSql),
    dropDatabase: () => dropDatabase(name),
  };
}
