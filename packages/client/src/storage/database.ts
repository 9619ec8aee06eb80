import type { SqlDatabase } from '../ports/client-dependencies.ts';
import { createSerialQueue } from '../scheduling/serial-queue.ts';

/** The script at index `n` migrates format version `n` to `n + 1`. Append only. */
const MIGRATIONS = [
  `CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE outbox (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     kind TEXT NOT NULL,
     key TEXT NOT NULL,
     json TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     UNIQUE (kind, key)
   );`,
];

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** expo-sqlite interleaves concurrent calls, which could reorder two writes. */
function serializeCalls(database: SqlDatabase): SqlDatabase {
  const enqueueCall = createSerialQueue();
  return {
    execAsync: (source) => enqueueCall(() => database.execAsync(source)),
    runAsync: (source, parameters) =>
      enqueueCall(() => database.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      enqueueCall(() => database.getAllAsync(source, parameters)),
  };
}

/** @throws `NewerFormatError`, before any write, for a later release's data. */
export async function migrateDatabase(
  database: SqlDatabase
): Promise<SqlDatabase> {
  const [row] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerFormatError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`
    );
  }
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;'
  );
  if (version < MIGRATIONS.length) {
    await database.execAsync(
      `BEGIN;
       ${MIGRATIONS.slice(version).join('\n')}
       PRAGMA user_version = ${MIGRATIONS.length};
       COMMIT;`
    );
  }
  return serializeCalls(database);
}

/** `secure_delete` zeroes the rows; the checkpoint removes their copies in the log. */
export function eraseDatabase(database: SqlDatabase): Promise<void> {
  return database.execAsync(
    `DELETE FROM documents;
     DELETE FROM outbox;
     PRAGMA wal_checkpoint(TRUNCATE);`
  );
}
