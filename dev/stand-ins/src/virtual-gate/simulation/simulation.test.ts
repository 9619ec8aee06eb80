import { createSimulatedRadio } from '../../environment/radio/simulated-radio.ts';
import { createSeededRandom } from '../../environment/seeded-random.ts';
import { createVirtualClock } from '../../environment/virtual-clock.ts';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { expect, test } from '@jest/globals';
import { createVirtualGate } from '../create-virtual-gate.ts';
import { runFaultEpisode } from './fault-episode.ts';
import { setConnectionFailureRate } from './visits.ts';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const EPISODE_COUNT = 40;
const TAPS_PER_EPISODE = 250;
const TEST_TIMEOUT_MS = 600_000;

function describeOutcome({ status, transport, reason, mayHaveOpened }) {
  return mayHaveOpened ? 'may_have_opened' : (transport ?? reason ?? status);
}

test(
  'the six invariants hold through 10,000 opens with faults',
  async () => {
    const outcomeNames = new Set();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + EPISODE_COUNT; seed++) {
      const { outcomes, violations, reportedErrors } = await runFaultEpisode(
        seed,
        TAPS_PER_EPISODE
      ).catch((cause) => {
        throw new Error(`SIMULATION_SEED=${seed} failed`, { cause });
      });
      const failures = [...violations, ...reportedErrors].map(
        (failure) => `SIMULATION_SEED=${seed}: ${failure}`
      );
      expect(failures).toEqual([]);
      for (const outcome of outcomes)
        outcomeNames.add(describeOutcome(outcome));
    }
    expect([...outcomeNames]).toEqual(
      expect.arrayContaining([
        'bluetooth',
        'internet',
        'may_have_opened',
        'access_revoked',
        'outside_window',
        'grant_expired',
        'controller_clock_unset',
        'rate_limited',
      ])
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
