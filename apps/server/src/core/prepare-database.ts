import { migrateDatabase } from '@gatepost/db';
import { ConfigurationError } from './configuration.ts';
import { describeFailure } from './describe-failure.ts';

/** Migrates the database, and names the variable to check if that fails. */
export async function prepareDatabase(
  ...args: Parameters<typeof migrateDatabase>
): Promise<void> {
  await migrateDatabase(...args).catch((error: unknown) => {
    throw new ConfigurationError(
      `The database at DATABASE_URL cannot be used: ${describeFailure(error)}`
    );
  });
}
