import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import type { OpenOutcome } from '@gatepost/client';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Role } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { createSimulatedRadio } from '../../environment/radio/simulated-radio.ts';
import { createSeededRandom } from '../../environment/seeded-random.ts';
import { createVirtualClock } from '../../environment/virtual-clock.ts';
import { createVirtualGate, type VirtualUser } from '../create-virtual-gate.ts';
import { createInvariantMonitor } from './invariant-monitor.ts';
import {
  injectControllerFaults,
  injectPhoneFaults,
  MAX_POWER_CUT_DELAY_MS,
} from './random-faults.ts';
import { selectSiteProfile } from './site-profile.ts';
import {
  addVoiceDeadline,
  answerFacePrompts,
  selectFollowUp,
  selectIntent,
  type Intent,
} from './user-behavior.ts';
import { endVisit, runIdleVisit } from './visits.ts';

export interface EpisodeResult {
  outcomes: OpenOutcome[];
  pulseCount: number;
  renewalCount: number;
  offlineRevocationCount: number;
  /** Broken invariants, and the errors that a client reported. */
  violations: string[];
}

export const TAPS_PER_EPISODE = 250;

/** Four days before daylight saving starts at the gate. */
const START_TIME_MS = Date.parse('2027-03-24T09:00:00Z');
const STAFF_SCHEDULE = { weekdays: null, dayStart: 8 * 60, dayEnd: 18 * 60 };
const POLICY_ROUTES = ['server', 'owner', 'member'] as const;
type PolicyRoute = (typeof POLICY_ROUTES)[number];

/** Runs at least `tapCount` taps by five or six users on one gate, under random faults. */
export async function runFaultEpisode(
  seed: number,
  tapCount: number = TAPS_PER_EPISODE
): Promise<EpisodeResult> {
  const clock = createVirtualClock(START_TIME_MS);
  const random = createSeededRandom(seed);
  const site = selectSiteProfile(random);
  const radio = createSimulatedRadio({
    clock,
    advertisingIntervalMs: 500,
    connectionIntervalMs: 30,
  });
  let isNetworkFaulty = false;
  const gate = createVirtualGate({
    ...site,
    clock,
    random,
    radio,
    getPacketDelayMs: () =>
      random.getInteger(
        10,
        isNetworkFaulty && random.getBoolean(0.05) ? 40 * SECOND_MS : 100
      ),
  });
  const { controller, model } = gate;
  const monitor = createInvariantMonitor(gate);
  const outcomes: OpenOutcome[] = [];
  const allUsers: VirtualUser[] = [];
  let offlineRevocationCount = 0;

  async function addUser(role: Role): Promise<VirtualUser> {
    isNetworkFaulty = false;
    const user = await gate.addUser({
      role,
      platform: random.pickItem(['ios', 'android'] as const),
      primitives: nodePrimitives,
      schedule: role === 'staff' ? STAFF_SCHEDULE : undefined,
    });
    isNetworkFaulty = true;
    answerFacePrompts(gate, user);
    allUsers.push(user);
    return user;
  }

  async function runTaps(intents: Intent[]): Promise<void> {
    for (const { user, isAppInForeground } of intents) {
      await injectPhoneFaults(gate, user, site);
      user.phone.changeSettings({ isAppInForeground });
    }
    await clock.advanceTime(random.getInteger(0, SECOND_MS));
    injectControllerFaults(gate, site);
    const taps = await clock.runUntilSettled(
      Promise.all(
        intents.map((intent) =>
          monitor.runTap(intent.user, addVoiceDeadline(gate, intent))
        )
      )
    );
    outcomes.push(...taps.map(({ outcome }) => outcome));
    const followUps = taps.flatMap((tap) => selectFollowUp(gate, tap) ?? []);
    const isSlow = followUps.length > 0 && random.getBoolean(0.1);
    await clock.advanceTime(
      random.getInteger(0, (isSlow ? 45 : 2) * SECOND_MS)
    );
    if (followUps.length > 0) await runTaps(followUps);
    for (const { user } of intents) endVisit(user);
  }

  /** Connects the controller to the server by one route, without faults. */
  async function synchronizeController(route: PolicyRoute): Promise<void> {
    await clock.advanceTime(MAX_POWER_CUT_DELAY_MS);
    const revokedAccounts = model.accounts.filter(
      ({ revokedAtMs }) => revokedAtMs !== null
    );
    const wasAvailable = controller.network.isAvailable();
    isNetworkFaulty = false;
    controller.network.setAvailable(route === 'server');
    await runIdleVisit(gate, route === 'owner' ? owner : familyMember, {
      isOnline: true,
    });
    if (route === 'member')
      await clock.runUntilSettled(monitor.runTap(familyMember));
    await clock.advanceTime(MINUTE_MS);
    for (const account of revokedAccounts)
      monitor.recordRevocation(account, true);
    controller.network.setAvailable(wasAvailable);
    isNetworkFaulty = true;
  }

  /** The owner stands at the gate without signal. */
  async function revokeOffline(shareId: string): Promise<boolean> {
    const { phone } = owner;
    await clock.advanceTime(MAX_POWER_CUT_DELAY_MS);
    await clock.runUntilSettled(
      phone.client.revokeShares([{ id: shareId, gateId: model.issuer.gateId }])
    );
    await runIdleVisit(gate, owner, { isOnline: false });
    return phone
      .getState()
      .offlineRevocations.some(
        (item) => item.shareId === shareId && item.isReceivedByGate
      );
  }

  async function revokeGuest({ account }: VirtualUser): Promise<void> {
    assert(account.shareId, 'a guest must have a shareId');
    monitor.recordRevocation(account, false);
    if (random.getBoolean(0.6)) {
      model.revokeShare(account.shareId);
      const routes = POLICY_ROUTES.filter(
        (route) => route !== 'server' || site.controllerOnlineRate > 0
      );
      if (random.getBoolean(0.7))
        await synchronizeController(random.pickItem(routes));
    } else if (await revokeOffline(account.shareId)) {
      monitor.recordRevocation(account, true);
      offlineRevocationCount += 1;
    }
  }

  const owner = await addUser('owner');
  const familyMember = await addUser('family');
  const permanentUsers = [
    owner,
    familyMember,
    await addUser('staff'),
    await addUser('guest'),
  ];
  /** The guest whose share is revoked next, then the one who was revoked last. */
  let guests: [VirtualUser, ...VirtualUser[]] = [await addUser('guest')];
  controller.network.setAvailable(random.getBoolean(site.controllerOnlineRate));

  while (outcomes.length < tapCount) {
    const users = [...permanentUsers, ...guests];
    const visitors = Array.from(
      { length: random.getBoolean(0.15) ? 3 : 1 },
      () => random.pickItem(users)
    );
    await runTaps(
      Array.from(new Set(visitors), (user) => selectIntent(gate, user))
    );
    if (random.getBoolean(0.01)) {
      const [guest] = guests;
      await revokeGuest(guest);
      await runTaps([selectIntent(gate, guest)]);
      guests = [await addUser('guest'), guest];
    }
    if (random.getBoolean(0.005)) {
      model.updateSettings({ guestBiometric: !model.settings.guestBiometric });
    }
    if (random.getBoolean(0.01)) await synchronizeController('owner');
    const isLongPause = random.getBoolean(0.04);
    if (isLongPause) {
      await clock.advanceTime(MAX_POWER_CUT_DELAY_MS);
      controller.cutPower();
    }
    await clock.advanceTime(
      random.getInteger(0, isLongPause ? 5 * DAY_MS : 20 * SECOND_MS)
    );
  }
  await synchronizeController('owner');
  monitor.checkActivity();

  const errors = allUsers.flatMap(({ phone }) => phone.reportedErrors);
  for (const { phone } of allUsers) phone.database.close();
  return {
    outcomes,
    pulseCount: monitor.getPulseCount(),
    renewalCount: gate.endpoint.getRenewalCount(),
    offlineRevocationCount,
    violations: [
      ...monitor.violations,
      ...errors.map((error) => inspect(error)),
    ],
  };
}
