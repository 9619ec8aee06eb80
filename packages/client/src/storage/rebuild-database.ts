import type {
  ClientDependencies,
  SqlDatabase,
  SqlValue,
} from '../ports/client-dependencies.ts';
import { migrateDatabase } from './migrations.ts';

const COLUMNS_BY_TABLE = {
  documents: ['key', 'json'],
  outbox: ['kind', 'key', 'json'],
};

interface SalvagedRow {
  table: string;
  columns: string[];
  values: SqlValue[];
}

/** Matches SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|file is not a database|unsupported file format/.test(
    String(error)
  );
}

/** Returns no rows if `source` reads a damaged page. */
function selectReadableRows(
  database: SqlDatabase,
  source: string
): Promise<Record<string, SqlValue>[]> {
  return database
    .getAllAsync<Record<string, SqlValue>>(source, [])
    .catch(() => []);
}

/** Reads each row separately, so that a damaged page loses only its own rows. */
async function salvageRows(database: SqlDatabase): Promise<SalvagedRow[]> {
  // Without this, SQLite refuses every read of a truncated file.
  await selectReadableRows(database, 'PRAGMA writable_schema = ON');
  const rows: SalvagedRow[] = [];
  for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    // Either the table or its unique index can list the rows.
    const idQuery = `SELECT rowid AS id FROM ${table}`;
    let ids = await selectReadableRows(database, `${idQuery} NOT INDEXED`);
    if (ids.length === 0) ids = await selectReadableRows(database, idQuery);
    for (const { id } of ids) {
      const [row] = await selectReadableRows(
        database,
        `SELECT * FROM ${table} WHERE rowid = ${Number(id)}`
      );
      if (!row) continue;
      const values = columns.map((column) => row[column] ?? null);
      rows.push({ table, columns, values });
    }
  }
  return rows;
}

/** Replaces the database file with one that holds the readable rows. */
export async function rebuildDatabase(
  dependencies: Pick<ClientDependencies, 'openDatabase' | 'deleteDatabase'>,
  corruptDatabase: SqlDatabase | undefined
): Promise<SqlDatabase> {
  const rows = corruptDatabase ? await salvageRows(corruptDatabase) : [];
  await dependencies.deleteDatabase();
  const database = await dependencies.openDatabase();
  await migrateDatabase(database);
  // Unless salvaged, these two must read as damaged: their absence would mean a
  // new installation, and an account without gates.
  await database.execAsync(
    "INSERT INTO documents VALUES ('session', ''), ('gates', '')"
  );
  for (const { table, columns, values } of rows) {
    if (values.includes(null)) continue;
    await database.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.join()})
       VALUES (${columns.map(() => '?').join()})`,
      values
    );
  }
  return database;
}
