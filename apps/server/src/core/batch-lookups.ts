import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Combines the look-ups of one event loop turn into one statement, whose round
 * trip costs more than its rows. Nothing is cached, so a look-up sees every
 * earlier commit, and no batch waits for another.
 *
 * @param loadValues Returns one value per key, in the order of `keys`.
 */
export function batchLookups<Key, Value>(
  loadValues: (keys: readonly Key[]) => Promise<Value[]>
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadValues, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
