import { createTimer, type Clock } from '@gatepost/protocol';

export interface DebouncedTask {
  requestRun: () => void;
  isPending: () => boolean;
}

/**
 * A token bucket: the first `burstSize` requests run `task` at once, and further
 * ones share one run per `intervalMs`. The last request always causes a run.
 */
export function debounceBursts(
  clock: Clock,
  { burstSize, intervalMs }: { burstSize: number; intervalMs: number },
  task: () => void
): DebouncedTask {
  const timer = createTimer(clock, runTask);
  let bucketFullAtMs = -Infinity;

  function runTask(): void {
    bucketFullAtMs =
      Math.max(bucketFullAtMs, clock.getMonotonicMs()) + intervalMs;
    task();
  }

  return {
    requestRun() {
      if (timer.isPending()) return;
      const tokenAtMs = bucketFullAtMs - (burstSize - 1) * intervalMs;
      const delayMs = Math.ceil(tokenAtMs - clock.getMonotonicMs());
      if (delayMs > 0) timer.startTimer(delayMs);
      else runTask();
    },
    isPending: () => timer.isPending(),
  };
}
