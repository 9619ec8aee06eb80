import type { BackgroundTask } from '../ports/app-adapters.ts';

/** The part of expo-background-task that the app uses. */
export interface BackgroundTaskLibrary {
  BackgroundTaskResult: { Success: number; Failed: number };
  registerTaskAsync(
    taskName: string,
    options: { minimumInterval: number }
  ): Promise<void>;
}

/** The part of expo-task-manager that the app uses. */
export interface TaskManagerLibrary {
  defineTask(taskName: string, executor: () => Promise<number>): void;
}

const TASK_NAME = 'gatepost-sync';
// Several chances a day, because the system skips runs and grants refresh daily.
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export function createBackgroundTaskAdapter(
  backgroundTask: BackgroundTaskLibrary,
  taskManager: TaskManagerLibrary
): BackgroundTask {
  const { Success, Failed } = backgroundTask.BackgroundTaskResult;
  return {
    registerTask(runTask) {
      taskManager.defineTask(TASK_NAME, async () =>
        (await runTask()) ? Success : Failed
      );
      return backgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    },
  };
}
