import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';

/**
 * Calls made in one iteration of the event loop share one statement. No call
 * waits for an earlier statement, and no result is cached.
 */
export function batchStatement<Key, Result>(
  runStatement: (keys: readonly Key[]) => Promise<Result[]>
): (key: Key) => Promise<Result> {
  const loader = new DataLoader(runStatement, {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
  return (key) => loader.load(key);
}

/**
 * The subquery hides the array's length from the planner, which would otherwise
 * plan a prepared statement again at every execution.
 */
export function createArrayParameter(name: string, elementType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(elementType)}[])`;
}
