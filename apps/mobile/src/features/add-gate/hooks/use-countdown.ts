import { SECOND_MS } from '@gatepost/protocol';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../../hooks/use-adapters.ts';

export interface Countdown {
  /** Updated every second, down to zero. */
  remainingMs: number;
  startCountdown: (durationMs: number) => void;
}

export function useCountdown(initialDurationMs: number): Countdown {
  const { clock } = useAdapters();

  // The wall clock is used because a phone's monotonic clock stops during sleep.
  function createState(remainingMs: number): {
    remainingMs: number;
    deadlineMs: number;
  } {
    return { remainingMs, deadlineMs: clock.getTimeMs() + remainingMs };
  }

  const [state, setState] = useState(() => createState(initialDurationMs));

  useEffect(() => {
    const { remainingMs, deadlineMs } = state;
    if (remainingMs === 0) return undefined;
    return clock.setTimer(
      () =>
        setState({
          deadlineMs,
          remainingMs: Math.max(deadlineMs - clock.getTimeMs(), 0),
        }),
      remainingMs % SECOND_MS || SECOND_MS
    );
  }, [clock, state]);

  return {
    remainingMs: state.remainingMs,
    startCountdown: (durationMs) => setState(createState(durationMs)),
  };
}
