import type {
  BackgroundTaskLibrary,
  TaskManagerLibrary,
} from '@gatepost/mobile/adapters/background-task-adapter';

export interface FakeBackgroundTask
  extends BackgroundTaskLibrary, TaskManagerLibrary {
  /** Runs each registered task once; resolves whether all of them succeeded. */
  runRegisteredTasks: () => Promise<boolean>;
}

type TaskExecutor = () => Promise<number>;

const BACKGROUND_TASK_RESULT = { Success: 1, Failed: 2 };

/** Stand-in for expo-background-task and expo-task-manager. */
export function createFakeBackgroundTask(): FakeBackgroundTask {
  const definedTasks = new Map<string, TaskExecutor>();
  const registeredTasks = new Map<string, TaskExecutor>();

  return {
    BackgroundTaskResult: BACKGROUND_TASK_RESULT,
    defineTask(taskName, executor) {
      definedTasks.set(taskName, executor);
    },
    registerTaskAsync(taskName) {
      const executor = definedTasks.get(taskName);
      if (!executor) {
        return Promise.reject(new Error(`Task '${taskName}' is not defined.`));
      }
      registeredTasks.set(taskName, executor);
      return Promise.resolve();
    },
    async runRegisteredTasks() {
      const results = await Promise.all(
        [...registeredTasks.values()].map((executeTask) => executeTask())
      );
      return results.every(
        (result) => result === BACKGROUND_TASK_RESULT.Success
      );
    },
  };
}
