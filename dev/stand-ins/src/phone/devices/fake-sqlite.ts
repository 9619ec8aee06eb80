import type { SqlDatabase } from '@gatepost/client';
import type { SqliteLibrary } from '@gatepost/mobile/adapters/database-adapter';

/** Stand-in for expo-sqlite, which deletes a database only after its last close. */
export function createFakeSqlite(
  database: SqlDatabase,
  deleteFiles: () => Promise<void>
): SqliteLibrary {
  let referenceCount = 0;
  return {
    openDatabaseAsync() {
      referenceCount += 1;
      return Promise.resolve({
        execAsync: (source) => database.execAsync(source),
        runAsync: (source, values) => database.runAsync(source, values),
        getAllAsync: (source, values) => database.getAllAsync(source, values),
        closeAsync() {
          referenceCount -= 1;
          return Promise.resolve();
        },
      });
    },
    async deleteDatabaseAsync(databaseName) {
      if (referenceCount > 0) {
        throw new Error(
          `Unable to delete the database '${databaseName}' that is currently open. Close it prior to deletion.`
        );
      }
      await deleteFiles();
    },
  };
}
