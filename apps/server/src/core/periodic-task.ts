import type { ServerContext } from './server-context.ts';

export interface PeriodicTask {
  /** Resolves when the run in progress, if any, has ended. */
  stopTask(): Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  /** Default: `intervalMs`. */
  initialDelayMs?: number;
  runTask: (signal: AbortSignal) => Promise<unknown>;
}

/** Runs never overlap. A failed run is logged, and the next one still starts. */
export function startPeriodicTask(
  { clock, logger }: Pick<ServerContext, 'clock' | 'logger'>,
  {
    name,
    intervalMs,
    initialDelayMs = intervalMs,
    runTask,
  }: PeriodicTaskOptions
): PeriodicTask {
  const abortController = new AbortController();
  const { signal } = abortController;
  let currentRun: Promise<unknown> = Promise.resolve();
  let cancelTimer = clock.setTimer(startRun, initialDelayMs);

  function startRun(): void {
    currentRun = runTask(signal)
      .catch((err: unknown) => {
        if (err !== signal.reason)
          logger.warn({ err, task: name }, 'task failed');
      })
      .finally(() => {
        if (!signal.aborted) cancelTimer = clock.setTimer(startRun, intervalMs);
      });
  }

  return {
    async stopTask() {
      abortController.abort();
      cancelTimer();
      await currentRun;
    },
  };
}
