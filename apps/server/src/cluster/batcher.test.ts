import { expect, test } from '@jest/globals';
import { createBatcher } from './batcher.ts';

test('the first item starts at once and later items share batches of maxBatchSize', async () => {
  const batcher = createBatcher(2, async (items) => items.join('+'));

  const results = await Promise.all([1, 2, 3, 4].map(batcher.submitItem));

  expect(results).toEqual(['1', '2+3', '2+3', '4']);
});

test('a failed batch rejects only its own items', async () => {
  const batcher = createBatcher(1, ([item]) => {
    if (item === 'invalid') throw new Error('item is invalid');
    return Promise.resolve(item);
  });

  const results = await Promise.allSettled(
    ['invalid', 'valid'].map(batcher.submitItem)
  );

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
  await expect(batcher.submitItem('later')).resolves.toBe('later');
});

test('waitUntilIdle waits for queued batches', async () => {
  const processedItems = [];
  const batcher = createBatcher(1, async (items) => {
    await Promise.resolve();
    processedItems.push(...items);
  });

  [1, 2, 3].forEach(batcher.submitItem);
  await batcher.waitUntilIdle();

  expect(processedItems).toEqual([1, 2, 3]);
});
