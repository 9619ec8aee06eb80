import type { SqlDatabase } from '../ports/client-dependencies.ts';
import { storedStateSchema, type StoredState } from '../state/stored-state.ts';
import { parseStoredJson } from './parse-stored-json.ts';

type DocumentKey = keyof StoredState;

function isDocumentKey(key: string): key is DocumentKey {
  return Object.hasOwn(storedStateSchema.shape, key);
}

/** A damaged document is absent from `documents`, and listed in `damagedKeys`. */
export async function readDocuments(
  database: SqlDatabase
): Promise<{ documents: Partial<StoredState>; damagedKeys: DocumentKey[] }> {
  const rows = await database.getAllAsync<{ key: string; json: string }>(
    'SELECT key, json FROM documents',
    []
  );
  const documents: Record<string, unknown> = {};
  const damagedKeys: DocumentKey[] = [];
  for (const { key, json } of rows) {
    if (!isDocumentKey(key)) continue;
    const value = parseStoredJson<unknown>(storedStateSchema.shape[key], json);
    if (value === undefined) damagedKeys.push(key);
    else documents[key] = value;
  }
  return { documents, damagedKeys };
}

/** One statement writes all of `documents`, so the write is one transaction. */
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

/** `secure_delete` zeroes the rows; the checkpoint removes their copies in the log. */
export function eraseRows(
  database: SqlDatabase,
  retainedKeys: readonly DocumentKey[]
): Promise<void> {
  return database.execAsync(
    `DELETE FROM documents
     WHERE key NOT IN (${retainedKeys.map((key) => `'${key}'`).join()});
     DELETE FROM outbox;
     PRAGMA wal_checkpoint(TRUNCATE);`
  );
}
