import { setTimeout as waitForDelay } from 'node:timers/promises';

interface BatcherOptions<Item> {
  /** A batch takes no more items once their sizes add up to this. */
  maxBatchSize: number;
  getItemSize?: (item: Item) => number;
  /** The pause after a batch that was not full, in which the next one grows. */
  intervalMs?: number;
}

interface Batch<Item, Result> extends PromiseWithResolvers<Result> {
  items: Item[];
  size: number;
}

/**
 * Group commit: one batch runs at a time, and items that arrive meanwhile form
 * the next one. An idle batcher starts at once, so batching adds no latency at
 * low load. The returned function resolves with the result of its item's batch.
 */
export function createBatcher<Item, Result>(
  { maxBatchSize, getItemSize = () => 1, intervalMs }: BatcherOptions<Item>,
  processBatch: (items: Item[]) => Promise<Result>
): (item: Item) => Promise<Result> {
  const queue: Batch<Item, Result>[] = [];
  let isRunning = false;

  async function processQueue(): Promise<void> {
    isRunning = true;
    for (let batch = queue.shift(); batch; batch = queue.shift()) {
      const { items, size, resolve, reject } = batch;
      await Promise.try(processBatch, items).then(resolve, reject);
      if (intervalMs && size < maxBatchSize) await waitForDelay(intervalMs);
    }
    isRunning = false;
  }

  return (item) => {
    let batch = queue.at(-1);
    if (!batch || batch.size >= maxBatchSize) {
      batch = { ...Promise.withResolvers<Result>(), items: [], size: 0 };
      queue.push(batch);
    }
    batch.items.push(item);
    batch.size += getItemSize(item);
    if (!isRunning) void processQueue();
    return batch.promise;
  };
}
