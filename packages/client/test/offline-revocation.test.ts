import {
  getCachedActivityPage,
  getExpectedAccess,
  listCachedShares,
  listUndeliveredChanges,
} from '@gatepost/client';
import { HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

/** The owner is out of range, and has the list of shares. */
async function installSharedGate(options) {
  const installation = await system.installGate(options);
  const { owner, gate, addMember } = installation;
  const { member, shareId } = await addMember();
  const params = { id: gate.id };
  member.changeSettings({ isAirplaneMode: true });
  owner.changeSettings({ isBluetoothOn: false });
  await owner.client.sendRequest('listShares', { params });
  return {
    ...installation,
    member,
    params,
    revokeShare: () =>
      owner.client.revokeShares([{ id: shareId, gateId: gate.id }]),
    getDeliveryState() {
      const [share] = listCachedShares(owner.getState(), gate.id);
      return {
        isAwaitingServer: share.isAwaitingServer,
        isDelivered: share.revocation?.isDelivered,
        changes: listUndeliveredChanges(owner.getState(), gate.id),
      };
    },
  };
}

function getMemberAccess(member) {
  const state = member.getState();
  return getExpectedAccess(state, state.gates[0], system.clock.getTimeMs());
}

test('an offline Revoke reaches the gate, then the server, and its state says which', async () => {
  const { owner, member, controller, openGate, revokeShare, getDeliveryState } =
    await installSharedGate();
  await owner.restartApp({ isAirplaneMode: true });

  expect(await revokeShare()).toBe('queued');
  await owner.restartApp();
  expect(getDeliveryState()).toEqual({
    isAwaitingServer: true,
    isDelivered: false,
    changes: ['revocation'],
  });

  owner.changeSettings({ isBluetoothOn: true });
  await system.clock.advanceTime(3000);
  await owner.restartApp({ isBluetoothOn: false });
  expect(getDeliveryState()).toEqual({
    isAwaitingServer: true,
    isDelivered: true,
    changes: [],
  });
  await member.restartApp({ isAirplaneMode: false });
  await member.client.sendRequest('refreshGrants', { body: {} });
  expect(await openGate(member)).toMatchObject({ reason: 'access_revoked' });

  await owner.restartApp({ isAirplaneMode: false });
  await owner.client.synchronizeState();
  expect(getDeliveryState()).toEqual({
    isAwaitingServer: false,
    isDelivered: true,
    changes: [],
  });
  await member.waitForState(({ gates }) => gates.length === 0);

  owner.changeSettings({ isBluetoothOn: true });
  await system.clock.advanceUntil(
    () => owner.getState().offlineRevocations.length === 0
  );
  expect(getDeliveryState()).toMatchObject({ isDelivered: true, changes: [] });
  expect(controller.pulses).toEqual([]);
});

test.each([
  ['a revocation', 'access_revoked', ({ revokeShare }) => revokeShare()],
  [
    'a reset',
    'controller_reset',
    ({ controller }) => controller.pressResetButton(),
  ],
  [
    "the gate's removal",
    'controller_reset',
    async ({ owner, params }) => {
      owner.changeSettings({ isAirplaneMode: false });
      await owner.client.sendRequest('removeGate', { params });
    },
  ],
  [
    'a remote sign-out',
    'device_revoked',
    async ({ member, openGate }) => {
      const { user, deviceId: id } = member.getState().session;
      // A second sign-in code for one address needs an interval.
      system.clock.setTimeMs(system.clock.getTimeMs() + HOUR_MS);
      const newPhone = await system.addPhone({ email: user.email });
      await newPhone.client.sendRequest('revokeDevice', { params: { id } });
      // The open delivers the policy.
      expect(await openGate(newPhone)).toMatchObject({ status: 'opened' });
    },
  ],
])(
  'after %s, an offline member expects %s once the gate has answered with it, also after a restart',
  async (_cause, reason, endAccess) => {
    const installation = await installSharedGate();
    const { owner, member, openGate } = installation;
    await owner.restartApp({ isAirplaneMode: true, isBluetoothOn: true });
    await endAccess(installation);
    await system.clock.advanceTime(3000);
    expect(getMemberAccess(member)).toMatchObject({ status: 'allowed' });

    expect(await openGate(member)).toMatchObject({ reason });
    await member.restartApp({ isBluetoothOn: false });
    expect(await openGate(member)).toMatchObject({ reason: 'bluetooth_off' });

    expect(getMemberAccess(member)).toEqual({
      status: 'denied',
      denial: { reason },
    });
  }
);

test('a stored refusal prevents no open, and the open deletes it', async () => {
  const { member, gate, openGate } = await installSharedGate();
  member.database.exec(
    `UPDATE documents SET json = json_set(json, '$."${gate.id}".finalRefusal', 'access_revoked') WHERE key = 'credentials'`
  );
  await member.restartApp();
  expect(getMemberAccess(member)).toMatchObject({ status: 'denied' });

  expect(await openGate(member)).toMatchObject({ status: 'opened' });

  expect(getMemberAccess(member)).toMatchObject({ status: 'allowed' });
});

test('an online controller reports an offline Revoke for a phone that stays offline', async () => {
  const { owner, member, revokeShare } = await installSharedGate({
    hasWifi: true,
  });
  await owner.restartApp({ isAirplaneMode: true, isBluetoothOn: true });
  await member.restartApp({ isAirplaneMode: false });

  await revokeShare();
  await system.clock.advanceUntil(() => member.getState().gates.length === 0);

  expect(Object.values(member.getState().endedAccess)).toMatchObject([
    { reason: 'revoked' },
  ]);
});

test('a sign-out uploads a queued Revoke', async () => {
  const { owner, member, revokeShare } = await installSharedGate();
  await owner.restartApp({ isAirplaneMode: true });
  await revokeShare();
  await owner.restartApp({ isAirplaneMode: false, isAppInForeground: false });

  await owner.client.signOut();

  await member.restartApp({ isAirplaneMode: false });
  await member.client.synchronizeState();
  expect(member.getState().gates).toEqual([]);
});

test("the controller's acknowledgement clears every mark with no server", async () => {
  const { owner, params, revokeShare, getDeliveryState } =
    await installSharedGate();
  const lostPhone = await system.addPhone({
    email: owner.getState().session.user.email,
    settings: { isBluetoothOn: false },
  });
  expect(await revokeShare()).toBe('sent');
  await owner.client.sendRequest('updateGate', {
    params,
    body: { guestBiometric: true },
  });
  await owner.client.sendRequest('revokeDevice', {
    params: { id: lostPhone.getState().session.deviceId },
  });
  await owner.restartApp({ isAirplaneMode: true });
  expect(getDeliveryState().isDelivered).toBe(false);
  expect(getDeliveryState().changes.sort()).toEqual([
    'revocation',
    'setting',
    'sign_out',
  ]);

  owner.changeSettings({ isBluetoothOn: true });
  await system.clock.advanceTime(3000);
  await owner.restartApp({ isBluetoothOn: false });

  expect(getDeliveryState()).toMatchObject({ isDelivered: true, changes: [] });
  expect(owner.getState().gates[0].isGuestBiometricDelivered).toBe(true);
});

test('only the unfiltered first page of Activity is readable after an offline restart', async () => {
  const { owner, member, gate, params, openGate, listEvents } =
    await installSharedGate();
  await member.restartApp({ isAirplaneMode: false });
  await openGate(member);
  await system.clock.runUntilSettled(member.client.synchronizeState());
  await listEvents();
  await owner.client.sendRequest('listEvents', {
    params,
    query: { userId: owner.getState().session.user.id },
  });

  await owner.restartApp({ isAirplaneMode: true });

  expect(getCachedActivityPage(owner.getState(), gate.id).events).toMatchObject(
    [{ label: 'Guest', result: 'opened' }]
  );
});
