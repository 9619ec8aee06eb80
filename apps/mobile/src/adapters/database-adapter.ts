import type { ClientDependencies, SqlDatabase } from '@gatepost/client';

const DATABASE_NAME = 'gatepost.db';

export interface SqliteConnection extends SqlDatabase {
  closeAsync(): Promise<void>;
}

/** The part of expo-sqlite that the app uses. */
export interface SqliteLibrary {
  openDatabaseAsync(databaseName: string): Promise<SqliteConnection>;
  deleteDatabaseAsync(databaseName: string): Promise<void>;
}

export function createDatabaseAdapter(
  library: SqliteLibrary
): Pick<ClientDependencies, 'openDatabase' | 'deleteDatabase'> {
  const connections: SqliteConnection[] = [];
  return {
    async openDatabase() {
      const connection = await library.openDatabaseAsync(DATABASE_NAME);
      connections.push(connection);
      return connection;
    },
    // The library counts references, and refuses to delete an open database.
    async deleteDatabase() {
      await Promise.allSettled(
        connections.splice(0).map((connection) => connection.closeAsync())
      );
      await library.deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
