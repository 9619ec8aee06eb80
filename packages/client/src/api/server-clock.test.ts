import { beforeEach, expect, test } from '@jest/globals';
import { createServerClock } from './server-clock.ts';

let time;
let state;
let serverClock;
beforeEach(() => {
  time = { wallMs: 5000, monotonicMs: 0 };
  state = { serverTimeOffsetMs: 0 };
  serverClock = createServerClock(
    { getTimeMs: () => time.wallMs, getMonotonicMs: () => time.monotonicMs },
    {
      getState: () => state,
      saveState: (changes) => Object.assign(state, changes),
    }
  );
  serverClock.recordSample(100_000, 50);
});

function advanceTime(durationMs) {
  time.wallMs += durationMs;
  time.monotonicMs += durationMs;
}

test('a sample gives a bound and an estimate that advance with time', () => {
  advanceTime(2000);

  expect(serverClock.getLowerBoundMs()).toBe(102_000);
  expect(serverClock.estimateTimeMs()).toBe(102_000);
});

test('a slow response does not loosen the bound', () => {
  advanceTime(7000);

  serverClock.recordSample(100_100, 7000);

  expect(serverClock.getLowerBoundMs()).toBe(107_000);
  expect(serverClock.estimateTimeMs()).toBe(107_000);
});

test('a sample that contradicts the bound replaces it', () => {
  serverClock.recordSample(40_000, 50);

  expect(serverClock.getLowerBoundMs()).toBe(40_000);
  expect(serverClock.estimateTimeMs()).toBe(40_000);
});

test.each([
  ['a sleep', () => (time.wallMs += 60_000)],
  ['a clock that is set back', () => (time.wallMs -= 1000)],
  ['an hour', () => advanceTime(3_600_000)],
])('%s ends the bound', (_name, changeTime) => {
  changeTime();

  expect(serverClock.getLowerBoundMs()).toBeNull();
});
