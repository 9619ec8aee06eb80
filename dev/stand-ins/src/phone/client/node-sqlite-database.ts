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
