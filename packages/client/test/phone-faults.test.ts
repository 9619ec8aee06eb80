import { HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createShiftedClock } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { injectFaults } from './link-faults.ts';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const OPENED_OVER_BLUETOOTH = { status: 'opened', transport: 'bluetooth' };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function setDiskFull(phone, isFull) {
  phone.database.exec(`PRAGMA query_only = ${isFull}`);
}

function createPendingPromise() {
  return new Promise(() => {});
}

test('data that a sign-out could not erase does not reach the next account', async () => {
  const { owner: phone, openGate } = await system.installGate();
  phone.changeSettings({ isAirplaneMode: true });
  await openGate(phone);
  setDiskFull(phone, true);
  await system.clock.runUntilSettled(phone.client.signOut());
  setDiskFull(phone, false);
  expect(phone.reportedErrors.splice(0)).not.toHaveLength(0);

  phone.changeSettings({ isAirplaneMode: false });
  await phone.waitForState(({ isOnline }) => isOnline);
  await system.signIn(phone);
  await phone.restartApp({ isAirplaneMode: true });

  expect(phone.getState().gates).toEqual([]);
  expect(phone.network.sentRouteNames).not.toContain('uploadEvents');
});

test('a full disk stops no claim', async () => {
  const owner = await system.addPhone();
  setDiskFull(owner, true);

  const { openGate } = await system.installGate({ owner });

  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  await owner.stopApp();
  expect(owner.reportedErrors.splice(0)).not.toHaveLength(0);
});

test('a network check that never answers stops no open', async () => {
  const network = {
    checkOnline: () => Promise.resolve(true),
    subscribeToOnline: () => () => {},
  };
  const owner = await system.addPhone({ overrides: { network } });
  const { openGate } = await system.installGate({ owner });
  network.checkOnline = createPendingPromise;

  void owner.restartApp();
  await system.clock.advanceTime(2000);

  expect(owner.getState().session.status).toBe('signed_in');
  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
});

test('Bluetooth is retried before a network that has returned no response', async () => {
  const { owner, gate, openGate } = await system.installGate({ hasWifi: true });
  owner.network.interceptRequest = createPendingPromise;
  injectFaults(owner, 'write_request', 'lose_request');
  await owner.restartApp();

  void openGate(owner);
  await system.clock.advanceTime(7000);

  expect(owner.getState().openAttempts[gate.id]).toMatchObject({
    outcome: OPENED_OVER_BLUETOOTH,
  });
});

test('a gate that comes into range while the internet fails opens over Bluetooth', async () => {
  const { owner, controller, openGate } = await system.installGate({
    hasWifi: true,
  });
  owner.central.setRssi(null);
  await system.clock.advanceTime(4000);
  owner.network.interceptRequest = (name) => {
    owner.central.setRssi(-60);
    return Promise.reject(createConnectionError(name));
  };

  expect(await openGate(owner)).toEqual(OPENED_OVER_BLUETOOTH);
  expect(controller.pulses).toHaveLength(1);
});

test('a share that has started opens on an offline phone whose clock was reset', async () => {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember(
    { startsAt: new Date(START_TIME_MS - HOUR_MS).toISOString() },
    { clock: createShiftedClock(system.clock, () => shift) }
  );
  member.changeSettings({ isAirplaneMode: true });
  shift.wallMs = Date.UTC(2000) - START_TIME_MS;
  await member.restartApp();

  expect(await openGate(member)).toEqual(OPENED_OVER_BLUETOOTH);
});
