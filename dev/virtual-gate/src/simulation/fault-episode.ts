import type { OpenOutcome } from '@gatepost/client';
import { POWER_CUT_OUTCOMES } from '@gatepost/dev-controller/hardware/simulated-storage';
import { createSimulatedRadio } from '@gatepost/dev-environment/radio/simulated-radio';
import { createSeededRandom } from '@gatepost/dev-environment/seeded-random';
import { createVirtualClock } from '@gatepost/dev-environment/virtual-clock';
import { DAY_MS, SECOND_MS, type Role } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import {
  createVirtualGate,
  type VirtualGate,
  type VirtualUser,
} from '../create-virtual-gate.ts';
import {
  createInvariantMonitor,
  MAX_CLOCK_SKEW_MS,
} from './invariant-monitor.ts';
import { runOwnerVisit, setConnectionFailureRate } from './visits.ts';

export interface EpisodeResult {
  outcomes: OpenOutcome[];
  violations: readonly string[];
  reportedErrors: unknown[];
}

/** Four days before daylight saving starts at the gate. */
const START_TIME_MS = Date.parse('2027-03-24T09:00:00Z');
const STAFF_SCHEDULE = { weekdays: null, dayStart: 8 * 60, dayEnd: 18 * 60 };

function disturbController({ clock, controller, random }: VirtualGate): void {
  controller.injectStorageFault = null;
  controller.restorePower();
  if (random.getBoolean(0.05))
    controller.network.setAvailable(random.getBoolean(0.4));
  if (random.getBoolean(0.02))
    controller.rtc.setSkew(
      random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS)
    );
  controller.injectStorageFault = () =>
    random.getBoolean(0.01)
      ? random.pickItem([...POWER_CUT_OUTCOMES, 'io_error'] as const)
      : null;
  if (!random.getBoolean(0.05)) return;

  clock.setTimer(
    () => {
      controller.injectStorageFault = null;
      controller.cutPower(random.pickItem(POWER_CUT_OUTCOMES));
      if (random.getBoolean(0.2)) controller.rtc.loseTime();
      controller.restorePower();
    },
    random.getInteger(0, 2 * SECOND_MS)
  );
}

async function preparePhone(
  { clock, random }: VirtualGate,
  user: VirtualUser
): Promise<void> {
  const { account, phone, phoneClock } = user;
  if (random.getBoolean(0.02))
    phoneClock.skewMs = random.getInteger(
      -MAX_CLOCK_SKEW_MS,
      MAX_CLOCK_SKEW_MS
    );
  if (random.getBoolean(0.05)) await clock.runUntilSettled(phone.restartApp());
  setConnectionFailureRate(user, random, 0.2);
  phone.central.conditions.maxMtu = random.getBoolean(0.1)
    ? random.getInteger(23, 517)
    : 185;
  phone.central.conditions.transformValue = (_operation, value) => {
    const corruptIndex = random.getBoolean(0.005)
      ? random.getInteger(0, value.length)
      : -1;
    return value.map((byte, index) => (index === corruptIndex ? ~byte : byte));
  };
  phone.central.setRssi(random.getBoolean(0.9) ? -60 : null);
  phone.changeSettings({
    // A revoked user stays offline in order to keep the grant.
    isAirplaneMode: account.isRevoked || random.getBoolean(0.7),
    // An open in the background is a voice open.
    isAppInForeground: random.getBoolean(0.8),
  });
}

/** Runs at least `tapCount` taps by five users on one gate, under random faults. */
export async function runFaultEpisode(
  seed: number,
  tapCount: number
): Promise<EpisodeResult> {
  const clock = createVirtualClock(START_TIME_MS);
  const random = createSeededRandom(seed);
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
    for (const user of visitors) await preparePhone(gate, user);
    await clock.advanceTime(random.getInteger(0, SECOND_MS));
    disturbController(gate);
    const results = await clock.runUntilSettled(
      Promise.all(visitors.map((user) => monitor.tapOpen(user)))
    );
    outcomes.push(...results);
    await clock.advanceTime(random.getInteger(0, 2 * SECOND_MS));
    const retryingUsers = visitors.filter(
      (_user, index) =>
        results[index]?.status === 'failed' && random.getBoolean(0.3)
    );
    if (retryingUsers.length > 0) await runTaps(retryingUsers);
    for (const { phone } of visitors)
      phone.changeSettings({ isAirplaneMode: true, isAppInForeground: false });
  }

  async function synchronizeThroughOwner(): Promise<void> {
    isNetworkFaulty = false;
    gate.controller.network.setAvailable(false);
    await runOwnerVisit(gate, owner);
    for (const { account } of users)
      if (account.isRevoked) monitor.expectRevocation(account);
    isNetworkFaulty = true;
  }

  const owner = await addUser('owner');
  const guests = [await addUser('guest'), await addUser('guest')];
  await addUser('family');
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
      random.pickItem(guests).account.isRevoked = true;
      gate.endpoint.pushPolicy();
    }
    if (random.getBoolean(0.02)) await synchronizeThroughOwner();
    const isLongPause = random.getBoolean(0.04);
    if (isLongPause) gate.controller.cutPower();
    await clock.advanceTime(
      random.getInteger(0, isLongPause ? 5 * DAY_MS : 20 * SECOND_MS)
    );
  }
  await synchronizeThroughOwner();
  monitor.checkActivity();

  return {
    outcomes,
    violations: monitor.violations,
    reportedErrors: users.flatMap(({ phone }) => phone.reportedErrors),
  };
}
