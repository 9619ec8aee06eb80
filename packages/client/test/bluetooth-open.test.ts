import { noblePrimitives } from '@gatepost/protocol/noble-primitives';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { injectFaults } from './link-faults.ts';
import { PROXY_ADDRESS, startProxyPeripheral } from './proxy-peripheral.ts';
import { startTestSystem } from './test-system.ts';

const OPENED_OVER_BLUETOOTH = { status: 'opened', transport: 'bluetooth' };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

async function installGateForOfflineMember(phoneOptions = {}) {
  const installation = await system.installGate();
  await system.clock.advanceUntil(
    () => installation.owner.getState().gates[0].isPolicyDelivered
  );
  const { member } = await installation.addMember({}, phoneOptions);
  member.changeSettings({ isAirplaneMode: true });
  return { ...installation, member };
}

test('a pre-connection sends nothing, and leaves the tap no connection or key agreement to make', async () => {
  const createSigner = jest.fn(noblePrimitives.createSigner);
  const createKeyAgreement = jest.fn(noblePrimitives.createKeyAgreement);
  const { member, gate, openGate } = await installGateForOfflineMember({
    overrides: {
      primitives: { ...noblePrimitives, createSigner, createKeyAgreement },
    },
  });
  await system.clock.advanceTime(5000);
  expect(member.central.counters).toMatchObject({
    connectionCount: 1,
    writeCount: 0,
  });
  jest.clearAllMocks();
  const stages = new Set();
  member.client.store.subscribe(({ openAttempts }) =>
    stages.add(openAttempts[gate.id]?.stage)
  );
  const operations = new Set();
  member.central.conditions.injectFault = (operation) =>
    void operations.add(operation);

  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);

  expect([...stages]).toEqual(['checking', 'connecting', 'sent', 'opened']);
  expect([...operations]).toEqual(['write_request', 'read_response']);
  expect(createSigner).not.toHaveBeenCalled();
  expect(createKeyAgreement).not.toHaveBeenCalled();
  expect(member.central.getOpenLinkCount()).toBe(0);
});

test('a pre-connection ends in the background, and at its timeout', async () => {
  const { member } = await installGateForOfflineMember();
  const countLinksAfter = async (isAppInForeground, delayMs) => {
    member.changeSettings({ isAppInForeground });
    await system.clock.advanceTime(delayMs);
    return member.central.getOpenLinkCount();
  };

  expect(await countLinksAfter(true, 1000)).toBe(1);
  expect(await countLinksAfter(false, 10)).toBe(0);
  expect(await countLinksAfter(true, 1000)).toBe(1);
  expect(await countLinksAfter(true, 8000)).toBe(0);
});

test('a phone opens while others hold every connection', async () => {
  const { member, controller, openGate } = await installGateForOfflineMember();
  for (let index = 0; index < 5; index += 1) {
    controller.bluetooth.acceptConnection(() => {});
  }

  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);
});

test.each(['ios', 'android'])(
  'claim and open work at MTU 23 on %s',
  async (platform) => {
    const owner = await system.addPhone({ platform });
    owner.central.conditions.maxMtu = 23;
    const { openGate } = await system.installGate({ owner });

    expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  }
);

test('an offline phone overcomes two failures of any operation, with one pulse each time', async () => {
  const { member, controller, openGate } = await installGateForOfflineMember();
  let expectedPulseCount = 0;
  for (const operation of [
    'connect',
    'discover',
    'read_challenge',
    'write_request',
    'read_response',
  ]) {
    for (const fault of ['lose_request', 'lose_response', 'stall']) {
      await system.clock.advanceTime(9000);
      injectFaults(member, operation, fault, 2);

      expect({ operation, fault, ...(await openGate(member)) }).toEqual({
        operation,
        fault,
        ...OPENED_OVER_BLUETOOTH,
      });
      expect(controller.pulses).toHaveLength(++expectedPulseCount);
      expect(member.central.getOpenLinkCount()).toBe(0);
    }
  }
});

test('a tap replaces the link of a stalled event collection', async () => {
  const { owner, controller, openGate } = await system.installGate();
  await owner.restartApp({ isAirplaneMode: true });
  injectFaults(owner, 'read_response', 'stall');
  const { writeCount } = owner.central.counters;
  await system.clock.advanceTime(1200);
  expect(owner.central.counters.writeCount).toBeGreaterThan(writeCount);
  const tapTimeMs = system.clock.getTimeMs();

  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);

  // The settlement timeout and one cold connection, in virtual time.
  expect(controller.pulses[0].startedAtMs - tapTimeMs).toBeLessThan(1600);
});

test('a tap takes over the link of an event collection in progress', async () => {
  const { owner, openGate } = await system.installGate();
  await owner.restartApp({ isAirplaneMode: true });
  const { counters } = owner.central;
  const { writeCount } = counters;
  await system.clock.advanceUntil(() => counters.writeCount > writeCount);
  const { connectionCount } = counters;

  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  expect(counters.connectionCount).toBe(connectionCount);
});

test('a background transition disconnects only after the pending challenge read', async () => {
  const { member } = await installGateForOfflineMember();
  let isChallengeDelivered = false;
  member.central.conditions.injectFault = (operation) => {
    if (operation === 'read_challenge') {
      member.changeSettings({ isAppInForeground: false });
    }
  };
  member.central.conditions.transformValue = (_operation, value) => {
    isChallengeDelivered = true;
    return value;
  };

  await system.clock.advanceTime(1000);

  expect(isChallengeDelivered).toBe(true);
  expect(member.central.getOpenLinkCount()).toBe(0);
});

test('a forged result is never "opened", and an impersonator does not block the real gate', async () => {
  const { member, controller, openGate } = await installGateForOfflineMember();
  await startProxyPeripheral(system.radio, controller);
  member.central.setRssi(-40, PROXY_ADDRESS);
  member.central.setRssi(null, controller.controllerId);
  expect(await openGate(member)).toMatchObject({
    status: 'failed',
    reason: 'bluetooth_failed',
  });

  member.central.setRssi(-70, controller.controllerId);
  await system.clock.advanceTime(200);
  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);
  expect(controller.pulses).toHaveLength(1);
});

test('an earlier "opened" result that replaces a denial is rejected', async () => {
  const { owner, member, controller, openGate } =
    await installGateForOfflineMember();
  let recordedResult;
  member.central.conditions.transformValue = (operation, value) =>
    operation === 'read_response' ? (recordedResult ??= value) : value;
  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);
  await owner.client.sendRequest('revokeShare', {
    params: { id: member.getState().gates[0].shares[0].id },
  });
  await system.clock.advanceTime(4000);

  expect(await openGate(member)).toMatchObject({
    status: 'failed',
    reason: 'bluetooth_failed',
  });
  expect(controller.pulses).toHaveLength(1);
});
