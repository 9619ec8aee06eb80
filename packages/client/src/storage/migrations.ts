import type { SqlDatabase } from '../ports/client-dependencies.ts';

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
  `DELETE FROM documents WHERE key = 'heldShareToken' AND json = 'null';
   UPDATE documents SET key = 'heldShareTokens', json = '[' || json || ']'
   WHERE key = 'heldShareToken';`,
];

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** @throws `NewerFormatError`, before any write, for a later release's data. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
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
  if (version === MIGRATIONS.length) return;
  try {
    await database.execAsync(
      `BEGIN;
       ${MIGRATIONS.slice(version).join('\n')}
       PRAGMA user_version = ${MIGRATIONS.length};
       COMMIT;`
    );
  } catch (error) {
    // SQLite rolls back by itself after some errors, and then refuses ROLLBACK.
    await Promise.allSettled([database.execAsync('ROLLBACK')]);
    throw error;
  }
}
