import { rmSync } from 'node:fs';
import type { DatabaseSync } from 'node:sqlite';
import type { SqlDatabase, SqlValue } from '@gatepost/client';

/** Stand-in for an expo-sqlite database, on the same SQLite engine. */
export function wrapNodeDatabase(database: DatabaseSync): SqlDatabase {
  return {
    execAsync: (source) => Promise.try(() => database.exec(source)),
    runAsync: (source, parameters) =>
      Promise.try(() => database.prepare(source).run(...parameters)),
    getAllAsync: <Row>(source: string, parameters: SqlValue[]) =>
      Promise.try(() => database.prepare(source).all(...parameters) as Row[]),
  };
}

/** Deletes the files of `database`, and opens it again empty. */
export function deleteNodeDatabase(database: DatabaseSync): void {
  const path = database.location();
  database.close();
  for (const suffix of path ? ['', '-wal', '-shm'] : []) {
    rmSync(`${path}${suffix}`, { force: true });
  }
  database.open();
}
