import { HOUR_MS, SECOND_MS, type Clock } from '@gatepost/protocol';
import type { StateContainer } from '../state/state-container.ts';

/** Bounds the oscillator drift that a sample can accumulate. */
const MAX_SAMPLE_AGE_MS = HOUR_MS;
/** A larger difference between the clocks means a sleep or a clock change. */
const CLOCK_TOLERANCE_MS = SECOND_MS / 2;

export interface ServerClock {
  /** The phone's time plus the stored offset. Available offline. */
  estimateTimeMs: () => number;
  /**
   * A time that the server's clock has reached, whatever the phone's wall clock
   * says, or null without a recent sample. A deadline computed from it cannot
   * outlast the phone's own timeout.
   */
  getLowerBoundMs: () => number | null;
  recordSample: (serverTimeMs: number, roundTripMs: number) => void;
}

export function estimateServerTimeMs(
  clock: Clock,
  state: { serverTimeOffsetMs: number }
): number {
  return clock.getTimeMs() + state.serverTimeOffsetMs;
}

export function createServerClock(
  clock: Clock,
  state: Pick<StateContainer, 'getState' | 'saveState'>
): ServerClock {
  let sample: { serverMs: number; monotonicMs: number; wallMs: number } | null =
    null;

  const estimateTimeMs = (): number =>
    estimateServerTimeMs(clock, state.getState());

  function getLowerBoundMs(): number | null {
    if (!sample) return null;
    const ageMs = clock.getMonotonicMs() - sample.monotonicMs;
    const wallAgeMs = clock.getTimeMs() - sample.wallMs;
    const isUsable =
      ageMs < MAX_SAMPLE_AGE_MS &&
      Math.abs(wallAgeMs - ageMs) < CLOCK_TOLERANCE_MS;
    return isUsable ? sample.serverMs + Math.floor(ageMs) : null;
  }

  function recordSample(serverMs: number, roundTripMs: number): void {
    // A slow response gives a looser bound than a sample that it agrees with.
    const leadMs = (getLowerBoundMs() ?? serverMs) - serverMs;
    if (leadMs > 0 && leadMs <= roundTripMs) return;

    const wallMs = clock.getTimeMs();
    sample = { serverMs, monotonicMs: clock.getMonotonicMs(), wallMs };
    const errorMs = estimateTimeMs() - serverMs;
    if (
      errorMs < -CLOCK_TOLERANCE_MS ||
      errorMs > roundTripMs + CLOCK_TOLERANCE_MS
    ) {
      void state.saveState({ serverTimeOffsetMs: serverMs - wallMs });
    }
  }

  return { estimateTimeMs, getLowerBoundMs, recordSample };
}
