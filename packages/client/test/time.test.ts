import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createShiftedClock } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const OFFICE_HOURS = { weekdays: 0b0011111, dayStart: 8 * 60, dayEnd: 18 * 60 };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function loseControllerClock(controller) {
  controller.cutPower();
  controller.rtc.loseTime();
  controller.restorePower();
}

test('08:00 stays 08:00 at the gate when daylight saving starts under a cached grant', async () => {
  const { controller, addMember, openGate } = await system.installGate({
    gate: { timeZone: 'America/New_York' },
  });
  system.clock.setTimeMs(Date.parse('2027-03-11T12:00:00Z'));
  const { member } = await addMember(OFFICE_HOURS);
  member.changeSettings({ isAirplaneMode: true });

  system.clock.setTimeMs(Date.parse('2027-03-15T07:59:00-04:00'));
  expect(await openGate(member)).toEqual({
    status: 'failed',
    reason: 'outside_window',
    schedules: [OFFICE_HOURS],
    timeZone: 'America/New_York',
    utcOffsetMinutes: -240,
    mayHaveOpened: false,
  });

  system.clock.setTimeMs(Date.parse('2027-03-15T08:00:00-04:00'));
  expect(await openGate(member)).toMatchObject({ status: 'opened' });
  expect(controller.pulses).toHaveLength(1);
});

test('a Friday night shift opens on Saturday at 02:00, not on Friday at 02:00', async () => {
  const { controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember({
    role: 'staff',
    weekdays: 1 << 4,
    dayStart: 22 * 60,
    dayEnd: 6 * 60,
  });
  member.changeSettings({ isAirplaneMode: true });

  system.clock.setTimeMs(Date.parse('2027-03-05T02:00:00Z'));
  expect(await openGate(member)).toMatchObject({ reason: 'outside_window' });
  system.clock.setTimeMs(Date.parse('2027-03-06T02:00:00Z'));
  expect(await openGate(member)).toMatchObject({ status: 'opened' });
  expect(controller.pulses).toHaveLength(1);
});

test('outside the window, an online phone neither connects nor sends a request', async () => {
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember({ dayStart: 8 * 60, dayEnd: 11 * 60 });
  await system.clock.advanceTime(1000);

  expect(await openGate(member)).toMatchObject({ reason: 'outside_window' });

  await system.clock.advanceTime(1000);
  expect(member.central.counters.connectionCount).toBe(0);
  expect(member.network.sentRouteNames).not.toContain('openGate');
  expect(member.network.sentRouteNames).not.toContain('uploadEvents');
});

test("the controller enforces the window against a guest who sets the phone's clock", async () => {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const { controller, addMember, openGate } = await system.installGate();
  const { member } = await addMember(OFFICE_HOURS, {
    clock: createShiftedClock(system.clock, () => shift),
  });
  member.changeSettings({ isAirplaneMode: true });
  system.clock.setTimeMs(START_TIME_MS + 7 * HOUR_MS);
  shift.wallMs = -5 * HOUR_MS;

  expect(await openGate(member)).toMatchObject({
    reason: 'controller_clock_wrong',
  });
  expect(member.central.counters.writeCount).toBeGreaterThan(0);
  expect(controller.pulses).toEqual([]);
});

test.each([-9 * HOUR_MS, 9 * DAY_MS])(
  'a phone whose clock is off by %i ms opens on both transports, also once corrected',
  async (wallMs) => {
    const shift = { wallMs, monotonicMs: 0 };
    const { controller, addMember, openGate } = await system.installGate({
      hasWifi: true,
    });
    const { member } = await addMember(OFFICE_HOURS, {
      clock: createShiftedClock(system.clock, () => shift),
      settings: { isBluetoothOn: false },
    });
    expect(await openGate(member)).toEqual({
      status: 'opened',
      transport: 'internet',
    });

    await member.restartApp({ isBluetoothOn: true, isAirplaneMode: true });
    await system.clock.advanceTime(3000);
    expect(await openGate(member)).toEqual({
      status: 'opened',
      transport: 'bluetooth',
    });

    shift.wallMs = 0;
    await system.clock.advanceTime(3000);
    expect(await openGate(member)).toMatchObject({ status: 'opened' });
    expect(controller.pulses).toHaveLength(3);
  }
);

test('an offline phone whose clock was reset to the year 2000 still opens', async () => {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const owner = await system.addPhone({
    clock: createShiftedClock(system.clock, () => shift),
  });
  const { openGate } = await system.installGate({ owner });
  shift.wallMs = Date.UTC(2000) - START_TIME_MS;
  await owner.restartApp({ isAirplaneMode: true });

  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
});

test("after the controller's clock resets, the owner opens and an expired guest is refused", async () => {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const { owner, controller, addMember, openGate } = await system.installGate();
  const endsAt = new Date(START_TIME_MS + DAY_MS).toISOString();
  const { member: expiredGuest } = await addMember(
    { endsAt },
    { clock: createShiftedClock(system.clock, () => shift) }
  );
  const { member: currentGuest } = await addMember();
  for (const phone of [owner, expiredGuest, currentGuest]) {
    phone.changeSettings({ isAirplaneMode: true });
  }
  owner.central.setRssi(null);
  system.clock.setTimeMs(START_TIME_MS + 2 * DAY_MS);
  shift.wallMs = -1.5 * DAY_MS;
  loseControllerClock(controller);

  expect(await openGate(expiredGuest)).toMatchObject({
    reason: 'controller_clock_unset',
  });
  expect(await openGate(currentGuest)).toMatchObject({
    reason: 'controller_clock_unset',
  });

  owner.central.setRssi(-60);
  await system.clock.advanceTime(100);
  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
  await system.clock.advanceTime(3000);
  expect(await openGate(expiredGuest)).toMatchObject({
    reason: 'controller_clock_wrong',
  });
  expect(await openGate(currentGuest)).toMatchObject({ status: 'opened' });
  expect(controller.pulses).toHaveLength(2);
});

test("the owner's offline phone restores the clock when Nearby, without a tap", async () => {
  const { owner, controller } = await system.installGate();
  loseControllerClock(controller);
  await owner.restartApp({ isAirplaneMode: true });

  await system.clock.advanceTime(3000);

  expect(
    Math.abs(controller.rtc.readTimeMs() - system.clock.getTimeMs())
  ).toBeLessThan(2000);
  expect(controller.pulses).toEqual([]);
});

test.each([
  ['unset', loseControllerClock],
  ['an hour behind', ({ rtc }) => rtc.setSkew(-HOUR_MS)],
  ['a month ahead', ({ rtc }) => rtc.setSkew(30 * DAY_MS)],
])(
  'an online guest opens with one tap when the clock is %s',
  async (_name, changeClock) => {
    const { owner, controller, addMember, openGate } =
      await system.installGate();
    const { member } = await addMember();
    await owner.stopApp();
    changeClock(controller);

    expect(await openGate(member)).toEqual({
      status: 'opened',
      transport: 'bluetooth',
    });
    expect(member.network.sentRouteNames).toContain('createTimeToken');
    expect(controller.pulses).toHaveLength(1);
  }
);

test("an offline owner's failure names a controller's clock that is a year ahead", async () => {
  const { owner, controller, openGate } = await system.installGate();
  owner.changeSettings({ isAirplaneMode: true });
  controller.rtc.setSkew(365 * DAY_MS);
  expect(await openGate(owner)).toMatchObject({
    reason: 'controller_clock_wrong',
  });

  owner.changeSettings({ isAirplaneMode: false });
  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
});

test.each([{}, { endsAt: new Date(START_TIME_MS + 3 * DAY_MS).toISOString() }])(
  'an offline phone whose clock is past its grant still asks the controller: %j',
  async (share) => {
    const shift = { wallMs: 0, monotonicMs: 0 };
    const { addMember, openGate } = await system.installGate();
    const { member } = await addMember(share, {
      clock: createShiftedClock(system.clock, () => shift),
    });
    member.changeSettings({ isAirplaneMode: true });
    shift.wallMs = 30 * DAY_MS;
    expect(await openGate(member)).toMatchObject({ status: 'opened' });

    shift.wallMs = 0;
    system.clock.setTimeMs(START_TIME_MS + 20 * DAY_MS);
    expect(await openGate(member)).toMatchObject({
      reason: share.endsAt ? 'share_ended' : 'grant_expired',
    });
  }
);
