import type { Logger } from 'pino';

/** Keeps track of asynchronous work, so that shutdown can wait for it. */
export interface TaskGroup {
  trackTask<T>(task: Promise<T>): Promise<T>;
  /** For work that no caller awaits: logs a rejection as `failureMessage`. */
  trackBackgroundTask(task: Promise<unknown>, failureMessage: string): void;
  waitUntilIdle(): Promise<void>;
}

export function createTaskGroup(logger: Logger): TaskGroup {
  const tasks = new Set<Promise<unknown>>();

  function trackTask<T>(task: Promise<T>): Promise<T> {
    tasks.add(task);
    return task.finally(() => tasks.delete(task));
  }

  return {
    trackTask,
    trackBackgroundTask(task, failureMessage) {
      trackTask(task).catch((err: unknown) => {
        logger.warn({ err }, failureMessage);
      });
    },
    async waitUntilIdle() {
      while (tasks.size > 0) await Promise.allSettled(tasks);
    },
  };
}
