import type { SqlDatabase } from '../ports/client-dependencies.ts';
import type { StoredState } from '../state/stored-state.ts';

export async function readDocuments(
  database: SqlDatabase
): Promise<Partial<StoredState>> {
  const rows = await database.getAllAsync<{ key: string; json: string }>(
    'SELECT key, json FROM documents',
    []
  );
  return Object.fromEntries(
    rows.map(({ key, json }) => [key, JSON.parse(json) as unknown])
  );
}

/** One statement writes all of `documents`, so the write is atomic. */
export async function writeDocuments(
  database: SqlDatabase,
  documents: Partial<StoredState>
): Promise<void> {
  const entries = Object.entries(documents);
  if (entries.length === 0) return;
  await database.runAsync(
    `INSERT OR REPLACE INTO documents (key, json)
     VALUES ${entries.map(() => '(?, ?)').join(', ')}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)])
  );
}
