import type { Clock } from './clock.ts';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  },
};
