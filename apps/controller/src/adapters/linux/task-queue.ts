import pLimit from 'p-limit';

/** Resolves when the task has finished. It never rejects. */
export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. */
export function createTaskQueue(
  handleError: (error: unknown) => void
): EnqueueTask {
  const runSerially = pLimit(1);
  return (task) => runSerially(() => task().catch(handleError));
}
