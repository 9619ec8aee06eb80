import { HOUR_MS, SECOND_MS } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import type { Journal } from '../storage/journal.ts';

export interface WallTime {
  /** While `isClockSet` is false, the stored bound plus the uptime. */
  timeMs: number;
  isClockSet: boolean;
}

/** The RTC, checked against a stored lower bound of the time. */
export interface WallClock {
  readTime(): WallTime;
  /**
   * Sets the clock to `timeMs` + `elapsedMs`, and the bound to `timeMs`. Both
   * may move backwards.
   */
  setTime(timeMs: number, elapsedMs: number): void;
  /** `listener` runs after each `setTime`. */
  subscribeToChanges(listener: () => void): void;
}

const BOUND_INTERVAL_MS = HOUR_MS;
/** An RTC counts whole seconds, so a correct one can read below the bound. */
const RTC_TOLERANCE_MS = 2 * SECOND_MS;
/** Some RTCs report no fault after losing power, and restart at 1970 or 2000. */
const MIN_PLAUSIBLE_TIME_MS = Date.UTC(2020, 0);

export function createWallClock(
  journal: Journal,
  { rtc, clock }: Pick<ControllerAdapters, 'rtc' | 'clock'>
): WallClock {
  const listeners: (() => void)[] = [];
  let knownTimeMs = journal.counters.timeBoundMs;
  let knownAtMs = clock.getMonotonicMs();
  let isClockSet = false;

  // An unset clock is checked at each read, because its driver can load late.
  function readTime(): WallTime {
    const monotonicMs = clock.getMonotonicMs();
    const boundMs = Math.floor(knownTimeMs + (monotonicMs - knownAtMs));
    const rtcTimeMs = rtc.readTimeMs();
    const minTimeMs = isClockSet
      ? 0
      : Math.max(MIN_PLAUSIBLE_TIME_MS, boundMs - RTC_TOLERANCE_MS);
    if (rtcTimeMs === null || rtcTimeMs < minTimeMs) {
      isClockSet = false;
      return { timeMs: boundMs, isClockSet };
    }
    isClockSet = true;
    knownTimeMs = rtcTimeMs;
    knownAtMs = monotonicMs;
    return { timeMs: Math.floor(rtcTimeMs), isClockSet };
  }

  function storeBound(timeBoundMs: number): void {
    journal.appendChange({ counters: { timeBoundMs } });
    journal.scheduleFlush();
  }

  function advanceBound(): void {
    storeBound(Math.max(journal.counters.timeBoundMs, readTime().timeMs));
    clock.setTimer(advanceBound, BOUND_INTERVAL_MS);
  }

  readTime();
  clock.setTimer(advanceBound, BOUND_INTERVAL_MS);

  return {
    readTime,
    subscribeToChanges: (listener) => void listeners.push(listener),

    setTime(timeMs, elapsedMs) {
      rtc.writeTimeMs(timeMs + Math.floor(elapsedMs));
      isClockSet = true;
      knownTimeMs = timeMs;
      knownAtMs = clock.getMonotonicMs();
      const previousBoundMs = journal.counters.timeBoundMs;
      storeBound(timeMs);
      // After a power cut, the previous bound would reject the corrected RTC.
      if (timeMs < previousBoundMs - RTC_TOLERANCE_MS) journal.flushChanges();
      for (const listener of listeners) listener();
    },
  };
}
