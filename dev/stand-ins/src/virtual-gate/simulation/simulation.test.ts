import { createSimulatedRadio } from '../../environment/radio/simulated-radio.ts';
import { createSeededRandom } from '../../environment/seeded-random.ts';
import { createVirtualClock } from '../../environment/virtual-clock.ts';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { expect, test } from '@jest/globals';
import { createVirtualGate } from '../create-virtual-gate.ts';
import { runFaultEpisode } from './fault-episode.ts';
import { setConnectionFailureRate } from './visits.ts';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const EPISODE_COUNT = 20;
const TEST_TIMEOUT_MS = 600_000;

function describeOutcome({ status, transport, effect, reason, mayHaveOpened }) {
  return mayHaveOpened
    ? 'may_have_opened'
    : (effect ?? transport ?? reason ?? status);
}

test(
  'the invariants hold through 5,000 opens with faults',
  async () => {
    const results = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + EPISODE_COUNT; seed++) {
      const result = await runFaultEpisode(seed).catch((cause) => {
        throw new Error(`SIMULATION_SEED=${seed} failed`, { cause });
      });
      expect(
        result.violations.map((text) => `SIMULATION_SEED=${seed}: ${text}`)
      ).toEqual([]);
      results.push(result);
    }
    // Other seeds need not produce every outcome.
    if (process.env.SIMULATION_SEED) return;

    const outcomes = results.flatMap((result) => result.outcomes);
    expect([...new Set(outcomes.map(describeOutcome))]).toEqual(
      expect.arrayContaining([
        'bluetooth',
        'internet',
        'may_have_opened',
        'access_revoked',
        'outside_window',
        'grant_expired',
        'controller_clock_unset',
        'rate_limited',
        'biometric_cancelled',
        'deadline_exceeded',
        'already_open',
        'already_moving',
        'toggled',
        'stopped',
        'closing',
      ])
    );
    expect(results.some((result) => result.renewalCount > 0)).toBe(true);
    expect(results.some((result) => result.offlineRevocationCount > 0)).toBe(
      true
    );
  },
  TEST_TIMEOUT_MS
);

test('a seed reproduces its episode', async () => {
  expect(await runFaultEpisode(FIRST_SEED, 50)).toEqual(
    await runFaultEpisode(FIRST_SEED, 50)
  );
});

test.each(['ios', 'android'])(
  `%s: with 10%% of connections failing, 99%% of offline opens succeed on the first tap (seed ${FIRST_SEED})`,
  async (platform) => {
    const tapCount = 500;
    const clock = createVirtualClock(Date.parse('2027-01-04T09:00:00Z'));
    const random = createSeededRandom(`${FIRST_SEED} ${platform}`);
    const radio = createSimulatedRadio({ clock, connectionIntervalMs: 30 });
    const gate = createVirtualGate({ clock, random, radio });
    const user = await gate.addUser({
      role: 'guest',
      platform,
      primitives: nodePrimitives,
    });
    setConnectionFailureRate(user, random, 0.1);

    let openedCount = 0;
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      user.phone.changeSettings({ isAppInForeground: true });
      await clock.advanceTime(random.getInteger(0, 1000));
      const { status } = await clock.runUntilSettled(
        user.phone.client.openGate(gate.model.issuer.gateId)
      );
      if (status === 'opened') openedCount++;
      user.phone.changeSettings({ isAppInForeground: false });
      await clock.advanceTime(60_000);
    }
    expect(user.phone.central.counters.connectionCount).toBeGreaterThan(
      1.05 * tapCount
    );
    expect(openedCount / tapCount).toBeGreaterThanOrEqual(0.99);
    expect(gate.controller.pulses.length).toBeLessThanOrEqual(tapCount);
  },
  TEST_TIMEOUT_MS
);
