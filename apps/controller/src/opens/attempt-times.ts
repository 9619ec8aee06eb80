import { MAX_CLOCK_DRIFT_MS } from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { StoredAttempt } from '../storage/entry-table.ts';

type AttemptKey = Pick<StoredAttempt, 'userId' | 'requestId' | 'occurredAtMs'>;

/** The monotonic times of recent attempts, which no wrong clock affects. */
export interface AttemptTimes {
  recordAttempt(attempt: AttemptKey): void;
  /** Returns null for an attempt that is old, or from before the restart. */
  getAgeMs(attempt: AttemptKey): number | null;
}

/** Also bounds the durable writes that one clock correction causes. */
const MAX_TRACKED_ATTEMPT_COUNT = 100;

function formatKey({ userId, requestId, occurredAtMs }: AttemptKey): string {
  return `${userId}/${requestId}/${occurredAtMs}`;
}

/** Each time the clock is set, the logged attempts that it dated wrongly get `correctedAtMs`. */
export function trackAttemptTimes({
  clock,
  wallClock,
  journal,
  eventLog,
}: Pick<
  ControllerContext,
  'clock' | 'wallClock' | 'journal' | 'eventLog'
>): AttemptTimes {
  const monotonicMsByKey = new Map<string, number>();

  function getAgeMs(attempt: AttemptKey): number | null {
    const monotonicMs = monotonicMsByKey.get(formatKey(attempt));
    return monotonicMs === undefined
      ? null
      : Math.floor(clock.getMonotonicMs() - monotonicMs);
  }

  function correctEntryTime(entry: StoredAttempt, timeMs: number): void {
    const ageMs = getAgeMs(entry);
    if (ageMs === null) return;
    const correctedAtMs = timeMs - ageMs;
    const loggedAtMs =
      entry.correctedAtMs ?? (entry.isTimeUncertain ? 0 : entry.occurredAtMs);
    if (Math.abs(correctedAtMs - loggedAtMs) > MAX_CLOCK_DRIFT_MS) {
      eventLog.updateAttempt(entry, { correctedAtMs });
    }
  }

  wallClock.subscribeToChanges(() => {
    const { timeMs } = wallClock.readTime();
    // The array is a copy, because an update moves its entry to the end.
    for (const entry of journal.entryTable.listEntries().toArray()) {
      if (entry.type === 'attempt') correctEntryTime(entry, timeMs);
    }
  });

  return {
    getAgeMs,

    recordAttempt(attempt) {
      monotonicMsByKey.set(formatKey(attempt), clock.getMonotonicMs());
      const [oldestKey] = monotonicMsByKey.keys();
      if (oldestKey && monotonicMsByKey.size > MAX_TRACKED_ATTEMPT_COUNT) {
        monotonicMsByKey.delete(oldestKey);
      }
    },
  };
}
