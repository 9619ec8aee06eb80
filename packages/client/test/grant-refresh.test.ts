import { getOfflineAccessWarning } from '@gatepost/client';
import { createFakePushChannel } from '@gatepost/dev-stand-ins/phone/client/fake-push-channel';
import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function getWarning(phone) {
  const { gates, credentials } = phone.getState();
  const timeMs = phone.client.getServerTimeMs();
  return getOfflineAccessWarning(gates[0], credentials[gates[0].id], timeMs);
}

test('a grant issued three weeks before its share starts opens offline', async () => {
  const startsAtMs = START_TIME_MS + 21 * DAY_MS;
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember({
    startsAt: new Date(startsAtMs).toISOString(),
  });
  member.changeSettings({ isAirplaneMode: true });
  expect(await openGate(member)).toMatchObject({
    reason: 'not_started',
    startsAtMs,
  });

  system.clock.setTimeMs(startsAtMs + HOUR_MS);
  await member.restartApp();

  expect(await openGate(member)).toMatchObject({ status: 'opened' });
});

test('a failed refresh keeps the grant; its expiry is announced, explained and repaired', async () => {
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  member.network.interceptRequest = (name) =>
    Promise.reject(createConnectionError(name));
  system.clock.setTimeMs(START_TIME_MS + 6 * DAY_MS);
  expect(await member.client.synchronizeState()).toBe(false);
  expect(getWarning(member)).toMatchObject({ type: 'expiring' });
  expect(await openGate(member)).toMatchObject({ status: 'opened' });

  system.clock.setTimeMs(START_TIME_MS + 8 * DAY_MS);
  await member.restartApp({ isAirplaneMode: true });
  expect(getWarning(member)).toEqual({ type: 'expired' });
  expect(await openGate(member)).toMatchObject({ reason: 'grant_expired' });

  member.network.interceptRequest = undefined;
  await member.restartApp({ isAirplaneMode: false, isAppInForeground: false });
  expect(await openGate(member)).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
  expect(getWarning(member)).toBeNull();
});

test.each(['owner', 'member'])(
  "the %s's new phone that received the gate list but no grant reports grant_missing until it is online",
  async (role) => {
    const { owner, addMember, openGate } = await system.installGate();
    const oldPhone = role === 'owner' ? owner : (await addMember()).member;
    const { email } = oldPhone.getState().session.user;
    const phone = await system.addPhone();
    await phone.client.signOut();
    phone.network.interceptRequest = (name, forwardRequest) =>
      name === 'refreshGrants'
        ? Promise.reject(createConnectionError(name))
        : forwardRequest();
    // A second sign-in code for one address needs an interval.
    system.clock.setTimeMs(START_TIME_MS + HOUR_MS);
    await system.signIn(phone, email);
    await phone.waitForState(({ gates }) => gates.length === 1);
    phone.changeSettings({ isAirplaneMode: true });

    expect(getWarning(phone)).toEqual({ type: 'missing' });
    expect(await openGate(phone)).toMatchObject({ reason: 'grant_missing' });

    phone.network.interceptRequest = undefined;
    phone.changeSettings({ isAirplaneMode: false });
    expect(await openGate(phone)).toMatchObject({ status: 'opened' });
    expect(getWarning(phone)).toBeNull();
  }
);

test('grants are refreshed after 24 h, and not before', async () => {
  const { gate, addMember } = await system.installGate();
  const { member } = await addMember(
    {},
    { settings: { isAppInForeground: false } }
  );
  const { grants } = member.getState().credentials[gate.id];

  system.clock.setTimeMs(START_TIME_MS + 23 * HOUR_MS);
  await member.client.synchronizeState();
  expect(member.getState().credentials[gate.id].grants).toBe(grants);

  system.clock.setTimeMs(START_TIME_MS + 25 * HOUR_MS);
  await member.client.synchronizeState();
  expect(member.getState().credentials[gate.id].grants).not.toEqual(grants);
});

test('a withheld grant leaves the cached one, and after its expiry the internet opens', async () => {
  const { controller, addMember, openGate } = await system.installGate({
    hasWifi: true,
  });
  const { member } = await addMember();
  member.network.interceptRequest = async (name, forwardRequest) => {
    const response = await forwardRequest();
    if (name !== 'refreshGrants') return response;
    return {
      ...response,
      gates: response.gates.map((gate) => ({
        ...gate,
        grants: [],
        isLimitReached: true,
      })),
    };
  };
  system.clock.setTimeMs(START_TIME_MS + 2 * DAY_MS);
  await member.client.synchronizeState();
  expect(await openGate(member)).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });

  controller.cutPower();
  await member.waitForState(({ gates }) => !gates[0].online);
  system.clock.setTimeMs(START_TIME_MS + 8 * DAY_MS);
  controller.restorePower();
  await member.waitForState(({ gates }) => gates[0].online);
  await system.clock.waitUntil(
    () => controller.getSnapshot().isServerConnected
  );
  expect(await openGate(member)).toEqual({
    status: 'opened',
    transport: 'internet',
  });
});

test('a burst of policy messages causes few refreshes, and one after the last', async () => {
  const pushChannel = createFakePushChannel();
  const { gate, addMember } = await system.installGate();
  const { member } = await addMember({}, { overrides: { pushChannel } });
  const { sentRouteNames } = member.network;
  const message = { type: 'policy_changed', gateId: gate.id, seq: gate.seq };
  await member.client.synchronizeState();
  sentRouteNames.length = 0;

  pushChannel.emitMessage(message);
  await system.clock.advanceTime(10);
  expect(sentRouteNames).toEqual([]);

  for (let index = 1; index <= 30; index += 1) {
    pushChannel.emitMessage({ ...message, seq: gate.seq + index });
    await system.clock.advanceTime(1500);
  }
  expect(sentRouteNames).toHaveLength(8);
  await system.clock.advanceTime(20_000);
  expect(sentRouteNames).toHaveLength(9);
});
