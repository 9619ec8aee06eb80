import { getGateControl } from '@gatepost/client';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { injectFaults } from './link-faults.ts';
import { startTestSystem } from './test-system.ts';

const TRAVEL_TIME_MS = 10_000;
const PHRASE_RESTRICTED = {
  status: 'failed',
  restriction: 'unknown_direction',
};

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

async function installGarage({ hasSensor, hasWifi = true }) {
  const motor = { input: 'toggle', travelTimeMs: TRAVEL_TIME_MS, hasSensor };
  const installation = await system.installGate({
    controller: await system.addController({ motor }),
    gate: {
      type: 'garage',
      motorInput: 'toggle',
      travelTimeMs: TRAVEL_TIME_MS,
    },
    hasWifi,
  });
  const { owner } = installation;
  const getControl = () =>
    getGateControl(
      owner.getState(),
      owner.getState().gates[0],
      system.clock.getTimeMs()
    );
  const waitForControl = (expectedControl) =>
    system.clock.advanceUntil(() => getControl() === expectedControl);
  await system.clock.advanceUntil(
    () => owner.getState().gates[0].isPolicyDelivered
  );
  await waitForControl(hasSensor ? 'open' : 'toggle');
  return { ...installation, getControl, waitForControl };
}

async function leaveRange(phone) {
  phone.central.setRssi(null);
  await system.clock.advanceTime(3100);
}

test("another user's open causes no pulse during a travel, and the first user can stop it", async () => {
  const { owner, controller, addMember, openGate, getControl } =
    await installGarage({ hasSensor: false });
  const { member } = await addMember();

  expect(await openGate(owner)).toMatchObject({ effect: 'toggled' });
  expect(getControl()).toBe('stop');
  await system.clock.advanceTime(5000);
  expect(await openGate(member)).toEqual({
    status: 'unchanged',
    reason: 'already_moving',
  });
  expect(controller.pulses).toHaveLength(1);

  expect(await openGate(owner, { action: 'stop' })).toMatchObject({
    effect: 'stopped',
  });
  expect(getControl()).toBe('toggle');
  expect(controller.motor.getSnapshot().direction).toBeNull();
});

test('without a sensor, a distant tap needs confirmation and a phrase needs Bluetooth', async () => {
  const { owner, openGate } = await installGarage({ hasSensor: false });
  await leaveRange(owner);

  expect(await openGate(owner, { isVoice: true })).toMatchObject(
    PHRASE_RESTRICTED
  );
  expect(await openGate(owner)).toEqual({
    status: 'requires_confirmation',
    reason: 'unknown_direction',
  });
  expect(owner.network.sentRouteNames).not.toContain('openGate');

  expect(await openGate(owner, { isConfirmed: true })).toEqual({
    status: 'opened',
    transport: 'internet',
    effect: 'toggled',
  });
});

test('with a sensor, no open closes the door, and a close needs Bluetooth', async () => {
  const { owner, controller, openGate, waitForControl } = await installGarage({
    hasSensor: true,
  });
  await leaveRange(owner);
  await owner.restartApp({ isAppInForeground: false });
  expect(await openGate(owner, { isVoice: true })).toEqual({
    status: 'opened',
    transport: 'internet',
  });
  await system.clock.advanceTime(TRAVEL_TIME_MS + 1000);

  expect(await openGate(owner, { isVoice: true })).toEqual({
    status: 'unchanged',
    reason: 'already_open',
  });
  owner.changeSettings({ isAppInForeground: true });
  expect(await openGate(owner, { action: 'close' })).toMatchObject({
    reason: 'out_of_range',
    restriction: 'action',
  });
  expect(controller.pulses).toHaveLength(1);

  owner.central.setRssi(-60);
  await waitForControl('close');
  expect(await openGate(owner, { action: 'close' })).toMatchObject({
    effect: 'closing',
  });
  expect(controller.motor.getSnapshot().direction).toBe('closing');
});

test.each([true, false])(
  'a jammed door is reported after "opened", and a distant phrase is then refused (hasWifi: %s)',
  async (hasWifi) => {
    const { owner, gate, controller, openGate } = await installGarage({
      hasSensor: true,
      hasWifi,
    });
    const getAttempt = () => owner.getState().openAttempts[gate.id];
    controller.motor.setJammed(true);

    expect(await openGate(owner)).toEqual({
      status: 'opened',
      transport: 'bluetooth',
    });
    owner.client.dismissOpenAttempt();
    await system.clock.advanceUntil(getAttempt);
    expect(getAttempt()).toMatchObject({
      outcome: { reason: 'did_not_move' },
      isRetrySafe: false,
    });
    expect(owner.getState().movingGateIds).toEqual([]);

    await leaveRange(owner);
    await owner.restartApp({ isAppInForeground: false });
    expect(await openGate(owner, { isVoice: true })).toMatchObject({
      restriction: hasWifi ? 'unknown_direction' : 'no_wifi',
    });
    expect(controller.pulses).toHaveLength(1);
  }
);

test('already_moving is not reported while an internet request is unanswered', async () => {
  const { owner, addMember, openGate } = await installGarage({
    hasSensor: false,
  });
  const { member } = await addMember();
  await openGate(owner);
  injectFaults(member, 'write_request', 'lose_request');
  member.network.interceptRequest = (name, forwardRequest) =>
    name === 'openGate'
      ? Promise.reject(createConnectionError(name))
      : forwardRequest();

  expect(await openGate(member)).toMatchObject({
    status: 'failed',
    mayHaveOpened: true,
  });
});
