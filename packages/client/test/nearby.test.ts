import { getLinkStatus } from '@gatepost/client';
import { createGate, signInAccount } from '@gatepost/dev-server/fixtures';
import { encodeAdvertisement, getShortId } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

test('the badge follows the −90 dBm and 3 s rules, presence and the network', async () => {
  const { owner, gate, controller } = await system.installGate({
    hasWifi: true,
  });
  const getStatusAfter = async (rssiDbm, delayMs) => {
    owner.central.setRssi(rssiDbm);
    await system.clock.advanceTime(delayMs);
    return getLinkStatus(owner.getState(), gate.id);
  };

  expect(await getStatusAfter(-89, 4000)).toBe('nearby');
  expect(await getStatusAfter(-90, 2800)).toBe('nearby');
  expect(await getStatusAfter(-90, 300)).toBe('online');
  owner.changeSettings({ isAirplaneMode: true });
  expect(await getStatusAfter(-90, 0)).toBe('unreachable');
  owner.changeSettings({ isAirplaneMode: false });
  controller.network.setAvailable(false);
  await owner.waitForState(
    (state) => getLinkStatus(state, gate.id) === 'unreachable'
  );
  expect(await getStatusAfter(-89, 100)).toBe('nearby');
});

test('changing screens ten times in 30 s starts no further scan on Android', async () => {
  const { owner, gate } = await system.installGate({
    owner: await system.addPhone({ platform: 'android' }),
  });

  for (let screenIndex = 0; screenIndex < 10; screenIndex += 1) {
    const stopDiscovery = owner.client.startDiscovery();
    await system.clock.advanceTime(2500);
    stopDiscovery();
    expect(owner.getState().nearbyGateIds).toEqual([gate.id]);
  }
  expect(owner.central.counters.scanStartCount).toBe(1);
});

test('an Android phone whose scans are throttled opens by the cached peripheral id', async () => {
  const { owner, openGate } = await system.installGate({
    owner: await system.addPhone({ platform: 'android' }),
  });
  owner.changeSettings({ isAirplaneMode: true });
  for (let switchIndex = 0; switchIndex < 20; switchIndex += 1) {
    owner.changeSettings({ isAppInForeground: switchIndex % 2 === 1 });
    await system.clock.advanceTime(300);
  }
  expect(owner.getState().nearbyGateIds).toEqual([]);

  expect(await openGate(owner)).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
});

test('50 gates that advertise ten times a second cause no notification', async () => {
  const account = await signInAccount(system.server);
  for (let gateIndex = 0; gateIndex < 50; gateIndex += 1) {
    const { controllerId } = await createGate(system.server, account);
    const peripheral = system.radio.createPeripheral(controllerId);
    await peripheral.startService({
      handleConnect() {},
      handleDisconnect() {},
      handleRead: () => Uint8Array.of(0),
    });
    await peripheral.setAdvertisement(
      encodeAdvertisement({
        shortId: getShortId(controllerId),
        isClaimed: true,
      })
    );
  }
  const phone = await system.addPhone({ email: account.user.email });
  await system.clock.advanceUntil(
    () => phone.getState().nearbyGateIds.length === 50
  );
  const handleChange = jest.fn();
  phone.client.store.subscribe(handleChange);

  for (const rssiDbm of [-55, -80, -95, -62, -88, -70]) {
    phone.central.setRssi(rssiDbm);
    await system.clock.advanceTime(1500);
  }
  await phone.client.synchronizeState();

  expect(handleChange).not.toHaveBeenCalled();
});

test("discovery lists unclaimed controllers first, without the user's own gates", async () => {
  const { owner } = await system.installGate();
  const { controller: claimedController } = await system.installGate();
  const newController = await system.addController();
  owner.central.setRssi(-88, newController.controllerId);

  const stopDiscovery = owner.client.startDiscovery();
  await system.clock.advanceTime(3000);
  expect(owner.getState().discoveredControllers).toEqual([
    {
      peripheralId: newController.controllerId,
      isClaimed: false,
      signalLevel: 1,
    },
    {
      peripheralId: claimedController.controllerId,
      isClaimed: true,
      signalLevel: 4,
    },
  ]);

  stopDiscovery();
  await owner.waitForState(
    ({ discoveredControllers }) => discoveredControllers.length === 0
  );
});
