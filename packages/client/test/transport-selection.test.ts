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
  { isPeripheralCacheCleared: false, rssiDbm: -60, connectionDelayMs: 1000 },
  { isPeripheralCacheCleared: false, rssiDbm: -95, connectionDelayMs: 0 },
  { isPeripheralCacheCleared: true, rssiDbm: -60, connectionDelayMs: 0 },
])(
  'a background launch beside the gate posts no open: %j',
  async ({ isPeripheralCacheCleared, rssiDbm, connectionDelayMs }) => {
    const { owner, openGate } = await system.installGate({ hasWifi: true });
    await owner.restartApp({ isAppInForeground: false });
    owner.bluetoothLibrary.quirks.isPeripheralCacheCleared =
      isPeripheralCacheCleared;
    owner.central.setRssi(rssiDbm);
    owner.central.conditions.connectionDelayMs = connectionDelayMs;

    expect(await openGate(owner, { isVoice: true })).toEqual(
      OPENED_OVER_BLUETOOTH
    );

    await system.clock.runUntilSettled(owner.client.synchronizeState());
    expect(owner.network.sentRouteNames).not.toContain('openGate');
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
  const phraseTimeMs = system.clock.getTimeMs();
  expect(await openGate(owner, { isVoice: true })).toEqual({
    status: 'opened',
    transport: 'internet',
  });
  expect(system.clock.getTimeMs() - phraseTimeMs).toBeLessThan(500);

  // The connection to the cached peripheral id was cancelled.
  owner.central.setRssi(-60);
  await system.clock.advanceTime(200);
  expect(owner.central.getOpenLinkCount()).toBe(0);
});

test('Bluetooth retries while internet requests fail, with one pulse', async () => {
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

test.each([
  { hasWifi: false, isAirplaneMode: false, isVoice: false, arrivalMs: 2500 },
  { hasWifi: false, isAirplaneMode: true, isVoice: false, arrivalMs: 2500 },
  { hasWifi: false, isAirplaneMode: true, isVoice: true, arrivalMs: 9500 },
  { hasWifi: true, isAirplaneMode: false, isVoice: false, arrivalMs: 6000 },
])(
  'a gate that comes into range during the attempt opens at once: %j',
  async ({ hasWifi, isAirplaneMode, isVoice, arrivalMs }) => {
    const { owner, controller, openGate } = await system.installGate({
      hasWifi,
    });
    controller.network.setAvailable(false);
    await owner.waitForState(({ gates }) => !gates[0].online);
    owner.central.setRssi(null);
    owner.changeSettings({ isAirplaneMode, isAppInForeground: !isVoice });
    await system.clock.advanceTime(3100);
    const arrivalTimeMs = system.clock.getTimeMs() + arrivalMs;
    system.clock.setTimer(() => owner.central.setRssi(-60), arrivalMs);

    expect(await openGate(owner, { isVoice })).toEqual(OPENED_OVER_BLUETOOTH);
    expect(controller.pulses).toHaveLength(1);
    expect(controller.pulses[0].startedAtMs - arrivalTimeMs).toBeLessThan(750);
    expect(owner.network.sentRouteNames.includes('openGate')).toBe(hasWifi);
  }
);

test.each([
  { hasWifi: false, isBluetoothOnly: false, restriction: 'no_wifi' },
  { hasWifi: true, isBluetoothOnly: true, restriction: 'share' },
])(
  'restriction $restriction names what Bluetooth lacks, and posts and logs nothing',
  async ({ hasWifi, isBluetoothOnly, restriction }) => {
    const { addMember, openGate, listEvents } = await system.installGate({
      hasWifi,
    });
    const { member } = await addMember({ isBluetoothOnly });
    member.central.setRssi(null);

    for (const [settings, reason, maxDurationMs] of [
      [{}, 'out_of_range', 3100],
      [{ isBluetoothOn: false }, 'bluetooth_off', 100],
      [{ bluetoothPermission: 'denied' }, 'bluetooth_denied', 100],
    ]) {
      await member.restartApp(settings);
      const tapTimeMs = system.clock.getTimeMs();
      expect(await openGate(member)).toMatchObject({ reason, restriction });
      expect(system.clock.getTimeMs() - tapTimeMs).toBeLessThan(maxDurationMs);
    }
    expect(member.network.sentRouteNames).not.toContain('openGate');
    expect(await listEvents()).toEqual([]);
  }
);

test('confirmsRemoteOpen stops a tap at a distant gate, but no nearby tap and no phrase', async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
  });
  await owner.client.setPreferences({ confirmsRemoteOpen: true });
  await owner.restartApp();
  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);

  owner.central.setRssi(null);
  await system.clock.advanceTime(3100);
  expect(await openGate(owner)).toEqual({
    status: 'requires_confirmation',
    reason: 'not_nearby',
  });
  expect(owner.network.sentRouteNames).not.toContain('openGate');

  for (const options of [{ isConfirmed: true }, { isVoice: true }]) {
    await system.clock.advanceTime(3100);
    expect(await openGate(owner, options)).toMatchObject({
      transport: 'internet',
    });
  }
  expect(controller.pulses).toHaveLength(3);
});

test('a minimized attempt blocks no other gate, and its failure stays minimized', async () => {
  const first = await system.installGate();
  const { owner } = first;
  const second = await system.installGate({
    owner,
    gate: { name: 'Side gate' },
  });
  owner.central.setRssi(null, first.controller.controllerId);
  await system.clock.advanceTime(3100);

  const firstOutcome = owner.client.openGate(first.gate.id);
  await system.clock.advanceTime(100);
  owner.client.dismissOpenAttempt();
  expect(await second.openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  await system.clock.runUntilSettled(firstOutcome);
  expect(owner.getState().openAttempts).toMatchObject({
    [first.gate.id]: { stage: 'failed', isMinimized: true },
    [second.gate.id]: { stage: 'opened', isMinimized: false },
  });

  await first.openGate(owner);
  await second.openGate(owner);
  expect(Object.keys(owner.getState().openAttempts)).toEqual([second.gate.id]);
});
