import { expect, jest, test } from '@jest/globals';
import { coalesceRuns } from './coalesce-runs.ts';

test('calls during a run share one further run', async () => {
  let runCount = 0;
  const runTask = coalesceRuns(async () => ++runCount);

  expect(await Promise.all([runTask(), runTask(), runTask()])).toEqual([
    1, 2, 2,
  ]);
  expect(await runTask()).toBe(3);
});

test('a rejected run does not cancel the next', async () => {
  const runTask = coalesceRuns(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('first run'))
      .mockResolvedValue('second run')
  );

  expect(await Promise.allSettled([runTask(), runTask()])).toMatchObject([
    { status: 'rejected' },
    { value: 'second run' },
  ]);
});
