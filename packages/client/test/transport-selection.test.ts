import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { injectFaults } from './link-faults.ts';
import { startTestSystem } from './test-system.ts';

const OPENED_OVER_BLUETOOTH = { status: 'opened', transport: 'bluetooth' };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

test('an online phone also retries Bluetooth when the controller has no Wi-Fi', async () => {
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  injectFaults(member, 'write_request', 'lose_request', 2);

  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);
  expect(member.network.sentRouteNames).not.toContain('openGate');
});

test('a gate that the scan has missed for 3 s uses the internet with no wait', async () => {
  const { owner, gate } = await system.installGate({ hasWifi: true });
  owner.central.setRssi(-95);
  await system.clock.advanceTime(3100);

  // Virtual time stands still, so any wait would never end.
  expect(await owner.client.openGate(gate.id)).toEqual({
    status: 'opened',
    transport: 'internet',
  });
});

test.each([
  [{ isBluetoothOn: false }, 'bluetooth_off'],
  [{ bluetoothPermission: 'denied' }, 'bluetooth_denied'],
])(
  'with %j, the internet opens and an offline phone names the cause',
  async (settings, expectedReason) => {
    const { owner, openGate } = await system.installGate({ hasWifi: true });
    await owner.restartApp({ ...settings, isAirplaneMode: true });
    expect(await openGate(owner)).toMatchObject({ reason: expectedReason });

    owner.changeSettings({ isAirplaneMode: false });
    expect(await openGate(owner)).toEqual({
      status: 'opened',
      transport: 'internet',
    });
  }
);

test.each([
  { isPeripheralCacheCleared: false, expectedScanCount: 0 },
  { isPeripheralCacheCleared: true, expectedScanCount: 1 },
])(
  'a background launch opens over Bluetooth: %j',
  async ({ isPeripheralCacheCleared, expectedScanCount }) => {
    const { owner, openGate } = await system.installGate({ hasWifi: true });
    await owner.restartApp({ isAppInForeground: false });
    owner.bluetoothLibrary.quirks.isPeripheralCacheCleared =
      isPeripheralCacheCleared;
    const { scanStartCount } = owner.central.counters;

    expect(await openGate(owner, { isVoice: true })).toEqual(
      OPENED_OVER_BLUETOOTH
    );

    await system.clock.runUntilSettled(owner.client.synchronizeState());
    expect(owner.central.counters.scanStartCount - scanStartCount).toBe(
      expectedScanCount
    );
    expect(owner.central.getOpenLinkCount()).toBe(0);
    expect(owner.getState().openAttempts).toEqual({});
  }
);

test('a background launch out of range uses the internet, or says that it is offline', async () => {
  const { owner, openGate } = await system.installGate({ hasWifi: true });
  owner.central.setRssi(null);
  await owner.restartApp({ isAppInForeground: false, isAirplaneMode: true });
  expect(await openGate(owner)).toMatchObject({
    reason: 'out_of_range_and_offline',
  });

  await owner.restartApp({ isAirplaneMode: false });
  expect(await openGate(owner)).toEqual({
    status: 'opened',
    transport: 'internet',
  });
});

test('a phone whose signal carries no data returns to Bluetooth, with one pulse', async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
  });
  await system.clock.advanceTime(2000);
  injectFaults(owner, 'read_response', 'lose_request', 2);
  owner.network.interceptRequest = (name) =>
    Promise.reject(createConnectionError(name));

  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  expect(owner.network.sentRouteNames).toContain('openGate');
  expect(controller.pulses).toHaveLength(1);
});
