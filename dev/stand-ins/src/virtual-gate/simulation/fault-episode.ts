import type { OpenOutcome } from '@gatepost/client';
import { createSimulatedRadio } from '../../environment/radio/simulated-radio.ts';
import { createSeededRandom } from '../../environment/seeded-random.ts';
import { createVirtualClock } from '../../environment/virtual-clock.ts';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Role } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { createVirtualGate, type VirtualUser } from '../create-virtual-gate.ts';
import { createInvariantMonitor } from './invariant-monitor.ts';
import {
  injectControllerFaults,
  injectPhoneFaults,
  selectSiteProfile,
} from './random-faults.ts';
import { runOnlineVisit } from './visits.ts';

export interface EpisodeResult {
  outcomes: OpenOutcome[];
  violations: readonly string[];
  reportedErrors: unknown[];
}

/** Four days before daylight saving starts at the gate. */
const START_TIME_MS = Date.parse('2027-03-24T09:00:00Z');
const STAFF_SCHEDULE = { weekdays: null, dayStart: 8 * 60, dayEnd: 18 * 60 };
const POLICY_ROUTES = ['server', 'owner', 'member'] as const;
type PolicyRoute = (typeof POLICY_ROUTES)[number];

/** Runs at least `tapCount` taps by five users on one gate, under random faults. */
export async function runFaultEpisode(
  seed: number,
  tapCount: number
): Promise<EpisodeResult> {
  const clock = createVirtualClock(START_TIME_MS);
  const random = createSeededRandom(seed);
  const site = selectSiteProfile(seed);
  const radio = createSimulatedRadio({
    clock,
    advertisingIntervalMs: 500,
    connectionIntervalMs: 30,
  });
  let isNetworkFaulty = false;
  const gate = createVirtualGate({
    clock,
    random,
    radio,
    getPacketDelayMs: () =>
      random.getInteger(
        10,
        isNetworkFaulty && random.getBoolean(0.05) ? 40 * SECOND_MS : 100
      ),
  });
  const monitor = createInvariantMonitor(gate);
  const outcomes: OpenOutcome[] = [];
  const users: VirtualUser[] = [];

  async function addUser(role: Role): Promise<VirtualUser> {
    const user = await gate.addUser({
      role,
      platform: random.pickItem(['ios', 'android'] as const),
      primitives: nodePrimitives,
      schedule: role === 'staff' ? STAFF_SCHEDULE : undefined,
    });
    users.push(user);
    return user;
  }

  async function runTaps(visitors: VirtualUser[]): Promise<void> {
    for (const user of visitors) await injectPhoneFaults(gate, user, site);
    await clock.advanceTime(random.getInteger(0, SECOND_MS));
    injectControllerFaults(gate, site);
    const results = await clock.runUntilSettled(
      Promise.all(visitors.map((user) => monitor.tapOpen(user)))
    );
    outcomes.push(...results);
    await clock.advanceTime(random.getInteger(0, 2 * SECOND_MS));
    const retryingUsers = visitors.filter((_user, index) => {
      const result = results[index];
      return (
        result?.status === 'failed' &&
        random.getBoolean(result.mayHaveOpened ? 0.7 : 0.3)
      );
    });
    if (retryingUsers.length > 0) await runTaps(retryingUsers);
    for (const { phone } of visitors)
      phone.changeSettings({ isAirplaneMode: true, isAppInForeground: false });
  }

  /** Connects the controller to the server by one route, without faults. */
  async function synchronizeController(route: PolicyRoute): Promise<void> {
    isNetworkFaulty = false;
    gate.controller.network.setAvailable(route === 'server');
    await runOnlineVisit(gate, route === 'owner' ? owner : familyMember);
    if (route === 'member') {
      await clock.runUntilSettled(monitor.tapOpen(familyMember));
    }
    await clock.advanceTime(MINUTE_MS);
    for (const { account } of users)
      if (account.isRevoked) monitor.expectRevocation(account);
    isNetworkFaulty = true;
  }

  const owner = await addUser('owner');
  const guests = [await addUser('guest'), await addUser('guest')];
  const familyMember = await addUser('family');
  await addUser('staff');
  isNetworkFaulty = true;

  while (outcomes.length < tapCount) {
    const visitorCount = random.getBoolean(0.15) ? 3 : 1;
    await runTaps([
      ...new Set(
        Array.from({ length: visitorCount }, () => random.pickItem(users))
      ),
    ]);
    if (random.getBoolean(0.01)) {
      const guest = random.pickItem(guests);
      guest.account.isRevoked = true;
      gate.endpoint.pushPolicy();
      if (random.getBoolean(0.8))
        await synchronizeController(random.pickItem(POLICY_ROUTES));
      await runTaps([guest]);
    }
    if (random.getBoolean(0.02)) await synchronizeController('owner');
    const isLongPause = random.getBoolean(0.04);
    if (isLongPause) gate.controller.cutPower();
    await clock.advanceTime(
      random.getInteger(0, isLongPause ? 5 * DAY_MS : 20 * SECOND_MS)
    );
  }
  await synchronizeController('owner');
  monitor.checkActivity();

  return {
    outcomes,
    violations: monitor.violations,
    reportedErrors: users.flatMap(({ phone }) => phone.reportedErrors),
  };
}
