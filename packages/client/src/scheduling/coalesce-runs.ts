/**
 * Runs `task` one call at a time. Calls made during a run share one further
 * run, so each caller gets the result of a run that started after its call.
 */
export function coalesceRuns<Result>(
  task: () => Promise<Result>
): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null;
  let nextRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (currentRun) nextRun ??= currentRun.then(startRun, startRun);
    return nextRun ?? startRun();
  };
}
