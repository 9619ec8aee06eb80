import { MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
import { startPeriodicTask, type PeriodicTask } from '../core/periodic-task.ts';
import type { CountRequest } from '../core/request-limit.ts';
import type { ServerContext } from '../core/server-context.ts';
import { incrementCounters, type RateCounter } from './rate-limits.ts';

const SYNC_INTERVAL_MS = SECOND_MS;

interface LocalCounter extends RateCounter {
  /** The part of `requestCount` that is not in the database yet. */
  unsyncedCount: number;
}

export interface RequestLimiter {
  countRequest: CountRequest;
  startCounterSync: () => PeriodicTask;
}

/**
 * Limits requests per caller. It counts in memory, so a request costs
 * no SQL statement, and exchanges totals with other instances once a second.
 */
export function createRequestLimiter(
  context: Pick<
    ServerContext,
    'clock' | 'configuration' | 'database' | 'logger'
  >
): RequestLimiter {
  const { clock, configuration, database } = context;
  const counterByKey = new Map<string, LocalCounter>();

  function getRemainingMs({ expiresAt }: RateCounter): number {
    const remainingMs = expiresAt.getTime() - clock.getTimeMs();
    // After the clock is set back, a window would otherwise last too long.
    return remainingMs > 2 * MINUTE_MS ? 0 : remainingMs;
  }

  async function syncCounters(): Promise<void> {
    const increments: RateCounter[] = [];
    for (const [key, counter] of counterByKey) {
      if (getRemainingMs(counter) <= 0) counterByKey.delete(key);
      else if (counter.unsyncedCount > 0) {
        increments.push({ ...counter, requestCount: counter.unsyncedCount });
        counter.unsyncedCount = 0;
      }
    }
    if (increments.length === 0) return;
    const timeMs = clock.getTimeMs();
    for (const total of await incrementCounters(database, increments, timeMs)) {
      const counter = counterByKey.get(total.key);
      if (counter === undefined) continue;
      counter.requestCount = total.requestCount + counter.unsyncedCount;
      counter.expiresAt = total.expiresAt;
    }
  }

  const countRequest: CountRequest = (callerType, callerId) => {
    const key = `request:${callerType}:${callerId}`;
    let counter = counterByKey.get(key);
    if (counter === undefined || getRemainingMs(counter) <= 0) {
      const expiresAt = new Date(clock.getTimeMs() + MINUTE_MS);
      counter = { key, expiresAt, requestCount: 0, unsyncedCount: 0 };
      counterByKey.set(key, counter);
    }
    if (counter.requestCount >= configuration.requestsPerClientPerMinute) {
      return getRemainingMs(counter);
    }
    counter.requestCount += 1;
    counter.unsyncedCount += 1;
    return 0;
  };

  return {
    countRequest,
    startCounterSync: () =>
      startPeriodicTask(context, {
        name: 'request counter sync',
        intervalMs: SYNC_INTERVAL_MS,
        runTask: syncCounters,
      }),
  };
}
