import { getCachedActivityPage, getGatePosition } from '@gatepost/client';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const SENSOR_MOTOR = { input: 'toggle', travelTimeMs: 5000, hasSensor: true };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function getAgeMs(isoTime) {
  return system.clock.getTimeMs() - Date.parse(isoTime);
}

test('offline maintenance updates the last seen and last collected times', async () => {
  const { owner, gate, listEvents } = await system.installGate();
  await listEvents();
  await owner.stopApp();
  system.clock.setTimeMs(START_TIME_MS + 3 * DAY_MS);

  await owner.restartApp({ isAirplaneMode: true });
  await system.clock.advanceTime(3000);
  await owner.restartApp({ isBluetoothOn: false });

  const state = owner.getState();
  expect(getAgeMs(state.gates[0].lastSeenAt)).toBeLessThan(MINUTE_MS);
  expect(
    getAgeMs(getCachedActivityPage(state, gate.id).collectedAt)
  ).toBeLessThan(MINUTE_MS);
});

test('each short connection at MTU 23 collects more of the log, and no entry twice', async () => {
  const entryCount = 60;
  const { owner, addMember, openGate } = await system.installGate();
  const { member } = await addMember(
    {},
    { settings: { isAppInForeground: false } }
  );
  member.changeSettings({ isAirplaneMode: true });
  await owner.stopApp();
  for (let index = 0; index < entryCount; index += 1) {
    await openGate(member, { isVoice: true });
    await system.clock.advanceTime(3000);
  }
  owner.central.conditions.maxMtu = 23;
  const collectedCounts = [0];

  while (collectedCounts.at(-1) < entryCount) {
    await owner.restartApp({ isAirplaneMode: true });
    await system.clock.advanceTime(8000);
    const { collectedCount } = owner.database
      .prepare(
        "SELECT total(json ->> 'entryCount') AS collectedCount FROM outbox WHERE kind = 'event_batch'"
      )
      .get();
    expect(collectedCount).toBeGreaterThan(collectedCounts.at(-1));
    collectedCounts.push(collectedCount);
  }

  expect(collectedCounts.length).toBeGreaterThan(2);
  expect(collectedCounts.at(-1)).toBe(entryCount);
});

test.each([true, false])(
  'a member receives a position change (hasWifi: %s)',
  async (hasWifi) => {
    const controller = await system.addController({ motor: SENSOR_MOTOR });
    const { gate, addMember } = await system.installGate({
      controller,
      hasWifi,
    });
    const { member } = await addMember(
      { dayStart: 0, dayEnd: 13 * 60 },
      { settings: { isBluetoothOn: !hasWifi } }
    );
    const getPosition = (timeMs = system.clock.getTimeMs()) =>
      getGatePosition(member.getState(), gate.id, timeMs);
    await system.clock.advanceUntil(() => getPosition()?.position === 'closed');

    controller.motor.pressWallButton();
    await system.clock.advanceUntil(
      () => getPosition().position === 'not_closed'
    );
    expect(getPosition().isLive).toBe(true);

    member.changeSettings({ isAirplaneMode: true, isBluetoothOn: false });
    await system.clock.advanceTime(10_000);
    expect(getPosition()).toMatchObject({
      position: 'not_closed',
      isLive: false,
    });
    expect(getPosition(START_TIME_MS + 61 * MINUTE_MS)).toBeNull();
  }
);

test('deleting the account resets the gates in range, and its other phone gets the cause', async () => {
  const { owner, controller } = await system.installGate();
  const otherPhone = await system.addPhone({
    email: owner.getState().session.user.email,
    settings: { isBluetoothOn: false },
  });
  await system.clock.advanceUntil(() => owner.getState().nearbyGateIds.length);

  await system.clock.runUntilSettled(owner.client.deleteAccount());

  expect(controller.getSnapshot().claim).toBeNull();
  await otherPhone.waitForState(({ session }) => session.cause);
  await otherPhone.restartApp({ isAirplaneMode: true });
  expect(otherPhone.getState().session.cause).toBe('account_deleted');
});

test("an online guest's open corrects a slow clock, and Activity has the true time", async () => {
  const { owner, controller, addMember, openGate, listEvents } =
    await system.installGate();
  const { member } = await addMember();
  await owner.stopApp();
  system.clock.setTimeMs(START_TIME_MS + DAY_MS / 2);
  controller.cutPower();
  controller.rtc.setSkew(-10 * MINUTE_MS);
  controller.restorePower();

  expect(await openGate(member)).toMatchObject({ status: 'opened' });
  await system.clock.advanceTime(3000);
  expect(system.clock.getTimeMs() - controller.rtc.readTimeMs()).toBeLessThan(
    1000
  );

  await owner.restartApp();
  await system.clock.advanceTime(3000);
  const events = await listEvents();
  expect(events).toMatchObject([{ source: 'controller' }]);
  expect(Math.abs(getAgeMs(events[0].occurredAt))).toBeLessThan(MINUTE_MS);
});

test('an offline owner receives a storage fault over Bluetooth', async () => {
  const { owner, controller, openGate } = await system.installGate();
  await system.clock.advanceTime(3000);
  owner.changeSettings({ isAirplaneMode: true });
  controller.injectStorageFault = () => 'io_error';

  await openGate(owner);
  await system.clock.advanceTime(3000);
  await owner.restartApp({ isBluetoothOn: false });

  expect(owner.getState().gates[0].faults).toEqual(['storage']);
});
