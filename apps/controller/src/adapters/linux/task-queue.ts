/** Resolves when the task has finished. It never rejects. */
export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. */
export function createTaskQueue(
  handleError: (error: unknown) => void
): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => (lastTask = lastTask.then(task).catch(handleError));
}
