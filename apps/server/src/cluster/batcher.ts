export interface Batcher<Item, Result> {
  /** Resolves with the result of the batch that contained `item`. */
  submitItem(item: Item): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

interface Batch<Item, Result> extends PromiseWithResolvers<Result> {
  items: Item[];
}

/**
 * Group commit: one batch runs at a time, and items that arrive meanwhile form
 * the next one. An idle batcher starts at once, so batching adds no latency at
 * low load. A batch always starts after its items were submitted.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result>
): Batcher<Item, Result> {
  const queue: Batch<Item, Result>[] = [];
  let activeRun: Promise<void> | undefined;

  async function processQueue(): Promise<void> {
    for (let batch = queue.shift(); batch; batch = queue.shift()) {
      await Promise.try(processBatch, batch.items).then(
        batch.resolve,
        batch.reject
      );
    }
    activeRun = undefined;
  }

  return {
    submitItem(item) {
      let batch = queue.at(-1);
      if (!batch || batch.items.length >= maxBatchSize) {
        batch = { ...Promise.withResolvers<Result>(), items: [] };
        queue.push(batch);
      }
      batch.items.push(item);
      activeRun ??= processQueue();
      return batch.promise;
    },

    async waitUntilIdle() {
      await activeRun;
    },
  };
}
