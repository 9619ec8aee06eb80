import { applyTimeout } from '@gatepost/protocol';
import pLimit from 'p-limit';
import type {
  ClientDependencies,
  SqlDatabase,
} from '../ports/client-dependencies.ts';
import { STORAGE_TIMEOUT_MS } from '../scheduling/storage-timeouts.ts';
import { migrateDatabase } from './migrations.ts';
import { isCorruptionError, rebuildDatabase } from './rebuild-database.ts';

type DatabaseCall<Result> = (database: SqlDatabase) => Promise<Result>;

/**
 * Opens and migrates the database at its first call, and rebuilds it if a call
 * finds it corrupt. Calls run one at a time, because expo-sqlite interleaves
 * concurrent calls, which could reorder two writes.
 */
export function createPhoneDatabase(
  dependencies: Pick<
    ClientDependencies,
    'openDatabase' | 'deleteDatabase' | 'clock'
  >
): SqlDatabase {
  const runSerially = pLimit(1);
  let connection: SqlDatabase | undefined;
  let isMigrated = false;

  async function runCall<Result>(call: DatabaseCall<Result>): Promise<Result> {
    try {
      connection ??= await dependencies.openDatabase();
      if (!isMigrated) await migrateDatabase(connection);
      isMigrated = true;
      return await call(connection);
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      const corruptConnection = connection;
      connection = undefined;
      isMigrated = false;
      connection = await rebuildDatabase(dependencies, corruptConnection);
      return call(connection);
    }
  }

  function enqueueCall<Result>(call: DatabaseCall<Result>): Promise<Result> {
    return runSerially(() =>
      applyTimeout(
        dependencies.clock,
        runCall(call),
        STORAGE_TIMEOUT_MS,
        'SQLite call'
      )
    );
  }

  return {
    execAsync: (source) =>
      enqueueCall((database) => database.execAsync(source)),
    runAsync: (source, parameters) =>
      enqueueCall((database) => database.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      enqueueCall((database) => database.getAllAsync(source, parameters)),
  };
}
