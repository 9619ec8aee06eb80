import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function listOutboxRows(phone, kind) {
  return phone.database
    .prepare('SELECT json, attempts FROM outbox WHERE kind = ?')
    .all(kind);
}

test('an offline event persists across a restart and uploads when the network returns', async () => {
  const { addMember, openGate, listEvents, owner } = await system.installGate();
  owner.central.setRssi(null);
  const { member, shareId } = await addMember();
  await member.restartApp({ isAirplaneMode: true });
  await openGate(member);
  await member.restartApp();
  expect(await listEvents()).toEqual([]);

  member.changeSettings({ isAirplaneMode: false });
  await system.clock.waitUntil(
    () => listOutboxRows(member, 'event').length === 0
  );

  expect(await listEvents()).toMatchObject([
    { result: 'opened', method: 'ble', source: 'phone', shareId },
  ]);
});

test('a failing upload counts its attempts and backs off', async () => {
  const { addMember, openGate, listEvents, owner } = await system.installGate();
  owner.central.setRssi(null);
  const { member } = await addMember(
    {},
    { settings: { isAppInForeground: false } }
  );
  const uploadTimesMs = [];
  member.network.interceptRequest = (name, forwardRequest) =>
    name === 'uploadEvents' && uploadTimesMs.push(system.clock.getTimeMs()) <= 5
      ? Promise.reject(createConnectionError(name))
      : forwardRequest();
  await openGate(member, { isVoice: true });

  await system.clock.advanceUntil(
    () => listOutboxRows(member, 'event')[0].attempts === 5
  );
  await system.clock.advanceUntil(
    () => listOutboxRows(member, 'event').length === 0
  );

  expect(uploadTimesMs[1] - uploadTimesMs[0]).toBeLessThanOrEqual(1000);
  expect(uploadTimesMs[5] - uploadTimesMs[4]).toBeGreaterThanOrEqual(8000);
  expect(await listEvents()).toMatchObject([
    { result: 'opened', method: 'voice' },
  ]);
});

test('an offline owner relays an event batch to the server and its acknowledgement to the controller', async () => {
  const { owner, addMember, openGate, listEvents } = await system.installGate();
  const countCollectedEntries = () =>
    listOutboxRows(owner, 'event_batch').reduce(
      (sum, { json }) => sum + JSON.parse(json).entryCount,
      0
    );
  const { member } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  await owner.stopApp();
  await openGate(member);
  await system.clock.advanceTime(4000);
  await openGate(member);

  // Several collections in one visit transfer each entry once.
  await owner.restartApp({ isAirplaneMode: true });
  await system.clock.advanceTime(70_000);
  expect(countCollectedEntries()).toBe(2);

  await owner.restartApp({ isAirplaneMode: false, isBluetoothOn: false });
  await owner.client.synchronizeState();
  expect(await listEvents()).toMatchObject(
    Array(2).fill({ result: 'opened', source: 'controller' })
  );

  await owner.restartApp({ isAirplaneMode: true, isBluetoothOn: true });
  await system.clock.advanceUntil(
    () => listOutboxRows(owner, 'event_batch').length > 0
  );
  expect(countCollectedEntries()).toBe(0);
});

test('a full disk stops no open', async () => {
  const { controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  member.database.exec('PRAGMA query_only = ON');

  expect(await openGate(member)).toMatchObject({ status: 'opened' });

  await member.stopApp();
  expect(controller.pulses).toHaveLength(1);
  expect(member.reportedErrors.splice(0)).not.toHaveLength(0);
});
