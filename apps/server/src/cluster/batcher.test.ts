import { expect, test } from '@jest/globals';
import { createBatcher } from './batcher.ts';

async function joinItems(items) {
  return items.join('+');
}

test('the first item starts at once and later items share batches of maxBatchSize', async () => {
  const submitItem = createBatcher({ maxBatchSize: 2 }, joinItems);

  expect(await Promise.all([1, 2, 3, 4].map(submitItem))).toEqual([
    '1',
    '2+3',
    '2+3',
    '4',
  ]);
});

test('getItemSize weighs the items of a batch', async () => {
  const submitItem = createBatcher(
    { maxBatchSize: 5, getItemSize: (item) => item },
    joinItems
  );

  expect(await Promise.all([1, 5, 2, 3, 1].map(submitItem))).toEqual([
    '1',
    '5',
    '2+3',
    '2+3',
    '1',
  ]);
});

test('items that arrive within intervalMs of a batch share the next one', async () => {
  const submitItem = createBatcher(
    { maxBatchSize: 9, intervalMs: 1 },
    joinItems
  );
  await submitItem(1);
  await new Promise(process.nextTick);

  expect(await Promise.all([2, 3].map(submitItem))).toEqual(['2+3', '2+3']);
});

test('a failed batch rejects only its own items', async () => {
  const submitItem = createBatcher({ maxBatchSize: 1 }, ([item]) => {
    if (item === 'invalid') throw new Error('item is invalid');
    return Promise.resolve(item);
  });

  expect(
    await Promise.allSettled(['invalid', 'valid'].map(submitItem))
  ).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled', value: 'valid' },
  ]);
});
