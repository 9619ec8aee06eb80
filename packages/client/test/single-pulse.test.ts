import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { injectFaults } from './link-faults.ts';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

test('a lost Bluetooth result falls back to the internet with one pulse and one event', async () => {
  const { owner, controller, openGate, listEvents } = await system.installGate({
    hasWifi: true,
  });
  await system.clock.advanceTime(2000);
  injectFaults(owner, 'read_response', 'lose_request');

  expect(await openGate(owner)).toEqual({
    status: 'opened',
    transport: 'internet',
  });

  await system.clock.advanceTime(1000);
  await owner.client.synchronizeState();
  await system.clock.waitUntil(
    async () => (await listEvents())[0]?.source === 'controller'
  );
  expect(controller.pulses).toHaveLength(1);
  expect(await listEvents()).toMatchObject([
    { id: controller.pulses[0].requestId, result: 'opened', method: 'ble' },
  ]);
});

test('a request that the HTTP stack sends twice gives one pulse', async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
    gate: { type: 'door' },
  });
  owner.changeSettings({ isBluetoothOn: false });
  const responses = [];
  owner.network.interceptRequest = async (name, forwardRequest) => {
    if (name !== 'openGate') return forwardRequest();
    responses.push(await forwardRequest(), await forwardRequest());
    return responses[1];
  };

  expect(await openGate(owner)).toEqual({
    status: 'opened',
    transport: 'internet',
  });
  expect(responses).toMatchObject([{ result: 'opened' }, { result: 'opened' }]);
  expect(controller.pulses).toMatchObject([{ restartRequestIds: [] }]);
});

test('a lost HTTP response is recovered by a resend, with one pulse', async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
  });
  owner.changeSettings({ isBluetoothOn: false });
  let sendCount = 0;
  owner.network.interceptRequest = async (name, forwardRequest) => {
    const response = await forwardRequest();
    if (name === 'openGate' && ++sendCount <= 4) {
      throw createConnectionError(name);
    }
    return response;
  };

  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
  expect(sendCount).toBe(5);
  expect(controller.pulses).toHaveLength(1);
});

test('five taps and a phrase while connecting join one attempt', async () => {
  const { owner, gate, controller } = await system.installGate({
    gate: { type: 'door' },
  });
  await system.clock.advanceTime(10_000);
  const outcomes = [];
  for (let tapIndex = 0; tapIndex < 6; tapIndex += 1) {
    outcomes.push(owner.client.openGate(gate.id, { isVoice: tapIndex === 5 }));
    await system.clock.advanceTime(50);
  }

  expect(await system.clock.runUntilSettled(Promise.all(outcomes))).toEqual(
    Array(6).fill({ status: 'opened', transport: 'bluetooth' })
  );
  expect(controller.pulses).toMatchObject([{ restartRequestIds: [] }]);
});

test('two people who open within a second cause one pulse and two events', async () => {
  const { owner, gate, controller, addMember, listEvents } =
    await system.installGate();
  const { member } = await addMember();
  const phones = [owner, member];

  const outcomes = await system.clock.runUntilSettled(
    Promise.all(phones.map(({ client }) => client.openGate(gate.id)))
  );
  await system.clock.runUntilSettled(
    Promise.all(phones.map(({ client }) => client.synchronizeState()))
  );

  expect(outcomes).toMatchObject([{ status: 'opened' }, { status: 'opened' }]);
  expect(controller.pulses).toHaveLength(1);
  expect(await listEvents()).toMatchObject([
    { result: 'opened' },
    { result: 'opened' },
  ]);
});

test('an open within 3 s of the last sends nothing and shows no overlay', async () => {
  const { gate, controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  await openGate(member);
  member.client.dismissOpenAttempt(gate.id);
  const { writeCount } = member.central.counters;

  expect(await openGate(member)).toEqual({ status: 'rate_limited' });
  expect(member.central.counters.writeCount).toBe(writeCount);
  expect(member.getState().openAttempts).toEqual({});

  await system.clock.advanceTime(3000);
  expect(await openGate(member)).toMatchObject({ status: 'opened' });
  expect(controller.pulses).toHaveLength(2);
});

test.each([true, false])(
  'the rate limit holds across a restart (isBluetoothOn: %s)',
  async (isBluetoothOn) => {
    const { owner, controller, openGate } = await system.installGate({
      hasWifi: true,
    });
    owner.changeSettings({ isBluetoothOn });
    await openGate(owner);
    await owner.restartApp();

    expect(await openGate(owner)).toEqual({ status: 'rate_limited' });
    expect(controller.pulses).toHaveLength(1);
  }
);

test('an app that is killed between the pulse and the result reuses its requestId', async () => {
  const { gate, controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  void member.client.openGate(gate.id);
  await system.clock.advanceUntil(() => controller.pulses.length === 1);
  await member.restartApp();
  await system.clock.advanceTime(10_000);

  expect(await openGate(member)).toMatchObject({ status: 'opened' });
  expect(controller.pulses).toHaveLength(1);

  await system.clock.advanceTime(3000);
  await openGate(member);
  expect(controller.pulses).toHaveLength(2);
});

test('a power cut during the pulse is reported as unknown and is never repeated', async () => {
  const { controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  controller.subscribeToPulses(() =>
    queueMicrotask(() => {
      controller.cutPower('lost');
      controller.restorePower();
    })
  );

  const expectedOutcome = {
    status: 'failed',
    reason: 'outcome_unknown',
    mayHaveOpened: true,
  };
  expect(await openGate(member)).toEqual(expectedOutcome);
  await system.clock.advanceTime(20_000);
  expect(await openGate(member)).toEqual(expectedOutcome);
  expect(controller.pulses).toHaveLength(1);

  // Repeated retries must not keep the user out for ever.
  await system.clock.advanceTime(11_000);
  await openGate(member);
  expect(controller.pulses).toHaveLength(2);
});

test('an access denial proves that an earlier lost request did not open the gate', async () => {
  const { owner, addMember, openGate } = await system.installGate();
  const { member, shareId } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  await owner.client.sendRequest('revokeShare', { params: { id: shareId } });
  await system.clock.advanceTime(4000);
  const endFaults = injectFaults(
    member,
    'read_response',
    'lose_request',
    Infinity
  );

  expect(await openGate(member)).toMatchObject({
    reason: 'bluetooth_failed',
    mayHaveOpened: true,
  });
  endFaults();
  expect(await openGate(member)).toMatchObject({
    reason: 'access_revoked',
    mayHaveOpened: false,
  });
});
