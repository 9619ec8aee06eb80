import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createFakePushChannel } from '@gatepost/dev-stand-ins/phone/client/fake-push-channel';
import { shareGate } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function revokeShare(owner, shareId) {
  return owner.client.sendRequest('revokeShare', { params: { id: shareId } });
}

async function isRevocationDelivered(owner, gate) {
  const { shares } = await owner.client.sendRequest('listShares', {
    params: { id: gate.id },
  });
  return shares.every(({ revocation }) => revocation?.isDelivered ?? true);
}

test("another member's offline open delivers a revocation to a controller without Wi-Fi", async () => {
  const { owner, gate, controller, addMember, openGate, listEvents } =
    await system.installGate();
  owner.central.setRssi(null);
  const { member: guest, shareId } = await addMember({ label: 'Guest' });
  const { member: cleaner } = await addMember({
    label: 'Cleaner',
    role: 'staff',
  });
  guest.changeSettings({ isAirplaneMode: true });
  await revokeShare(owner, shareId);
  expect(await openGate(guest)).toMatchObject({ status: 'opened' });

  await cleaner.client.synchronizeState();
  cleaner.changeSettings({ isAirplaneMode: true });
  await system.clock.advanceTime(6000);
  await openGate(cleaner);
  await system.clock.advanceTime(6000);

  expect(await openGate(guest)).toEqual({
    status: 'failed',
    reason: 'access_revoked',
    mayHaveOpened: false,
  });
  expect(controller.pulses).toHaveLength(2);
  expect(await isRevocationDelivered(owner, gate)).toBe(false);

  await cleaner.restartApp({ isAirplaneMode: false });
  await cleaner.client.synchronizeState();
  expect(await isRevocationDelivered(owner, gate)).toBe(true);

  owner.central.setRssi(-60);
  await system.clock.advanceTime(5000);
  expect(await listEvents()).toMatchObject([
    { label: 'Guest', result: 'denied', reason: 'revoked' },
    { label: 'Cleaner', result: 'opened' },
    { label: 'Guest', result: 'opened' },
  ]);
});

test.each([true, false])(
  'a revocation arrives without a tap (hasWifi: %s)',
  async (hasWifi) => {
    const { owner, gate, controller, addMember, openGate } =
      await system.installGate({ hasWifi });
    owner.changeSettings({ isBluetoothOn: !hasWifi });
    const { member, shareId } = await addMember();
    member.changeSettings({ isAirplaneMode: true });

    await revokeShare(owner, shareId);
    await system.clock.advanceTime(3000);
    await system.clock.waitUntil(() => isRevocationDelivered(owner, gate));

    expect(await openGate(member)).toMatchObject({ reason: 'access_revoked' });
    expect(controller.pulses).toEqual([]);
  }
);

test('a push message removes a revoked gate and its credentials', async () => {
  const { owner, gate, addMember, openGate } = await system.installGate();
  const { member, shareId } = await addMember();
  await system.clock.advanceUntil(
    () => member.getState().peripheralIds[gate.id]
  );

  await revokeShare(owner, shareId);
  await member.waitForState(({ gates }) => gates.length === 0);

  const { credentials, peripheralIds, nearbyGateIds } = member.getState();
  expect([credentials, peripheralIds, nearbyGateIds]).toEqual([{}, {}, []]);
  expect(await openGate(member)).toMatchObject({ reason: 'access_revoked' });
});

test.each([
  [
    'an emitted message',
    ({ pushChannel, gate }) =>
      pushChannel.emitMessage({ type: 'access_revoked', gateId: gate.id }),
  ],
  [
    'the next foreground',
    ({ member }) => {
      member.changeSettings({ isAppInForeground: false });
      member.changeSettings({ isAppInForeground: true });
    },
  ],
  [
    'a refused internet open',
    ({ member, gate }) => member.client.openGate(gate.id),
  ],
])(
  "without the server's push, %s removes a revoked gate",
  async (_name, triggerRefresh) => {
    const pushChannel = createFakePushChannel();
    const { owner, gate, controller, addMember } = await system.installGate({
      hasWifi: true,
    });
    const { member, shareId } = await addMember(
      {},
      { overrides: { pushChannel }, settings: { isBluetoothOn: false } }
    );
    await revokeShare(owner, shareId);
    expect(member.getState().gates).toHaveLength(1);

    await triggerRefresh({ pushChannel, member, gate });

    await member.waitForState(({ gates }) => gates.length === 0);
    expect(controller.pulses).toEqual([]);
  }
);

test('an offline guest with two shares keeps access until both are revoked', async () => {
  const { owner, gate, controller, addMember, openGate } =
    await system.installGate();
  const { member } = await addMember();
  await shareGate({ owner, member, gateId: gate.id });
  const [firstShare, secondShare] = member.getState().gates[0].shares;
  member.changeSettings({ isAirplaneMode: true });

  await revokeShare(owner, firstShare.id);
  await system.clock.advanceTime(4000);
  expect(await openGate(member)).toMatchObject({ status: 'opened' });

  await revokeShare(owner, secondShare.id);
  await system.clock.advanceTime(4000);
  expect(await openGate(member)).toMatchObject({ reason: 'access_revoked' });
  expect(controller.pulses).toHaveLength(1);
});

test("the owner's new phone resets a removed gate's controller, which another account then claims", async () => {
  const { owner, gate, controller, addMember, openGate } =
    await system.installGate();
  const { member } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  owner.central.setRssi(null);
  await owner.client.sendRequest('removeGate', { params: { id: gate.id } });
  expect(owner.getState()).toMatchObject({
    gates: [],
    removedGates: [{ gateId: gate.id }],
    places: [{ gateCount: 0 }],
  });

  await system.addPhone({ email: owner.getState().session.user.email });
  await system.clock.advanceTime(3000);
  expect(controller.getSnapshot().claim).toBeNull();
  await owner.client.synchronizeState();
  expect(owner.getState().removedGates).toEqual([]);

  const nextInstallation = await system.installGate({ controller });
  expect(await openGate(member)).toMatchObject({ reason: 'controller_reset' });
  expect(await nextInstallation.openGate(nextInstallation.owner)).toMatchObject(
    { status: 'opened' }
  );
  expect(controller.pulses).toHaveLength(1);
});
