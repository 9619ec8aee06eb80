import { ApiError } from '@gatepost/client';
import { waitForDelay } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createShiftedClock } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { injectFaults } from './link-faults.ts';
import { startProxyPeripheral } from './proxy-peripheral.ts';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

/** Returns the functions that deliver the phone's open requests late. */
function withholdOpenRequests(phone) {
  const withheldRequests = [];
  phone.network.interceptRequest = (name, forwardRequest) => {
    if (name !== 'openGate') return forwardRequest();
    withheldRequests.push(forwardRequest);
    return Promise.reject(createConnectionError(name));
  };
  return withheldRequests;
}

test.each([
  { phoneSkewMs: 0, delayMs: 0 },
  { phoneSkewMs: 0, delayMs: 30_000 },
  { phoneSkewMs: 34_000, delayMs: 30_000 },
])(
  'a request that arrives after the reported failure causes no pulse: %j',
  async ({ phoneSkewMs, delayMs }) => {
    const shift = { wallMs: 0, monotonicMs: 0 };
    const owner = await system.addPhone({
      clock: createShiftedClock(system.clock, () => shift),
    });
    const { controller, openGate } = await system.installGate({
      owner,
      hasWifi: true,
    });
    shift.wallMs = phoneSkewMs;
    await owner.restartApp({ isBluetoothOn: false, isAppInForeground: false });
    const withheldRequests = withholdOpenRequests(owner);

    expect(await openGate(owner)).toEqual({
      status: 'failed',
      reason: 'server_unreachable',
      mayHaveOpened: true,
    });

    await system.clock.advanceTime(delayMs);
    expect(withheldRequests).not.toHaveLength(0);
    for (const forwardRequest of withheldRequests) {
      await expect(forwardRequest()).rejects.toMatchObject({
        code: 'invalid_deadline',
      });
    }
    expect(controller.pulses).toEqual([]);
  }
);

test('an open that fails offline is not sent when the network returns', async () => {
  const { owner, controller, openGate, listEvents } = await system.installGate({
    hasWifi: true,
  });
  owner.central.setRssi(null);
  owner.changeSettings({ isAirplaneMode: true });
  await system.clock.advanceTime(3100);

  expect(await openGate(owner)).toEqual({
    status: 'failed',
    reason: 'out_of_range_and_offline',
    mayHaveOpened: false,
  });

  owner.central.setRssi(-60);
  owner.changeSettings({ isAirplaneMode: false });
  await system.clock.advanceTime(10_000);
  expect(owner.network.sentRouteNames).not.toContain('openGate');
  expect(controller.pulses).toEqual([]);
  expect(await listEvents()).toEqual([]);
});

test('an unplugged controller times out, and does not pulse when it regains power', async () => {
  const { owner, controller, openGate, listEvents } = await system.installGate({
    hasWifi: true,
  });
  controller.cutPower();
  await owner.waitForState(({ gates }) => !gates[0].online);
  await system.clock.advanceTime(3100);

  expect(await openGate(owner)).toMatchObject({
    reason: 'controller_not_responding',
  });

  controller.restorePower();
  await owner.waitForState(({ gates }) => gates[0].online);
  await system.clock.runUntilSettled(owner.client.synchronizeState());
  expect(controller.pulses).toEqual([]);
  expect(await listEvents()).toMatchObject([
    { result: 'timeout', method: 'internet' },
  ]);
});

test('a Bluetooth request that arrives after the reported failure causes no pulse', async () => {
  const { controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  member.central.setRssi(null, controller.controllerId);
  const proxy = await startProxyPeripheral(system.radio, controller);

  expect(await openGate(member)).toEqual({
    status: 'failed',
    reason: 'bluetooth_failed',
    mayHaveOpened: true,
  });

  expect(await proxy.forwardRequests()).toBeGreaterThanOrEqual(3);
  expect(controller.pulses).toEqual([]);
});

test.each([true, false])(
  "nothing is sent after the caller's deadline (isBluetoothOn: %s)",
  async (isBluetoothOn) => {
    const { controller, addMember, openGate } = await system.installGate({
      hasWifi: true,
    });
    const { member } = await addMember(
      {},
      { settings: { isAppInForeground: false, isBluetoothOn } }
    );
    injectFaults(member, 'read_challenge', 'stall');
    const deadlineMs = system.clock.getTimeMs() + (isBluetoothOn ? 1500 : 0);

    expect(await openGate(member, { isVoice: true, deadlineMs })).toEqual({
      status: 'failed',
      reason: 'deadline_exceeded',
      mayHaveOpened: false,
    });

    await system.clock.advanceTime(5000);
    expect(member.central.counters.writeCount).toBe(0);
    expect(member.central.getOpenLinkCount()).toBe(0);
    expect(member.network.sentRouteNames).not.toContain('openGate');
    expect(controller.pulses).toEqual([]);
  }
);

test("an internet request expires at the caller's deadline", async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
  });
  owner.changeSettings({ isBluetoothOn: false });
  const withheldRequests = withholdOpenRequests(owner);
  const deadlineMs = system.clock.getTimeMs() + 2000;

  await openGate(owner, { deadlineMs });

  expect(system.clock.getTimeMs()).toBeLessThan(deadlineMs + 100);
  await expect(withheldRequests[0]()).rejects.toMatchObject({
    code: 'invalid_deadline',
  });
  expect(controller.pulses).toEqual([]);
});

test('an attempt that the system suspends for a minute sends nothing when it resumes', async () => {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const { gate, controller, addMember } = await system.installGate({
    hasWifi: true,
  });
  const { member } = await addMember(
    {},
    { clock: createShiftedClock(system.clock, () => shift) }
  );
  const outcome = member.client.openGate(gate.id);
  await system.clock.advanceUntil(
    () => member.central.getOpenLinkCount() === 1
  );

  // The monotonic clock stops while a phone sleeps.
  shift.wallMs = 60_000;

  expect(await system.clock.runUntilSettled(outcome)).toMatchObject({
    reason: 'deadline_exceeded',
  });
  expect(controller.pulses).toEqual([]);
});

test('an unavailable server is tried twice, and the gate is known to be closed', async () => {
  const { owner, openGate } = await system.installGate({ hasWifi: true });
  owner.changeSettings({ isBluetoothOn: false });
  const error = new ApiError({
    kind: 'refused',
    status: 503,
    code: 'service_unavailable',
    message: '',
  });
  owner.network.interceptRequest = (name, forwardRequest) =>
    name === 'openGate' ? Promise.reject(error) : forwardRequest();

  expect(await openGate(owner)).toEqual({
    status: 'failed',
    reason: 'server_unreachable',
    mayHaveOpened: false,
  });
  expect(
    owner.network.sentRouteNames.filter((name) => name === 'openGate')
  ).toHaveLength(2);
});

test("a connection that hangs is not reported as the controller's fault", async () => {
  const { owner, openGate } = await system.installGate({ hasWifi: true });
  owner.central.setRssi(null);
  await system.clock.advanceTime(3100);
  owner.network.interceptRequest = async (name, forwardRequest) => {
    if (name !== 'openGate') return forwardRequest();
    await waitForDelay(system.clock, 9000);
    throw new ApiError({ kind: 'timeout', message: '' });
  };

  expect(await openGate(owner)).toEqual({
    status: 'failed',
    reason: 'server_unreachable',
    mayHaveOpened: true,
  });
});

test('an attempt whose request never settles ends by its deadline, and the next one opens', async () => {
  const { owner, openGate } = await system.installGate({ hasWifi: true });
  owner.central.setRssi(null);
  await system.clock.advanceTime(3100);
  owner.network.interceptRequest = () => new Promise(() => {});
  const tapTimeMs = system.clock.getTimeMs();

  expect(await openGate(owner)).toMatchObject({ mayHaveOpened: true });
  expect(system.clock.getTimeMs() - tapTimeMs).toBeLessThan(20_100);

  owner.network.interceptRequest = undefined;
  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
});
