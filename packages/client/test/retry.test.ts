import { createShiftedClock } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import { HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { injectFaults } from './link-faults.ts';
import { startTestSystem } from './test-system.ts';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

/** An offline member whose request fired the relay, and got no result. */
async function loseResult(gateOptions) {
  const shift = { wallMs: 0, monotonicMs: 0 };
  const { gate, controller, addMember, openGate } = await system.installGate({
    gate: gateOptions,
  });
  const { member } = await addMember(
    {},
    { clock: createShiftedClock(system.clock, () => shift) }
  );
  member.changeSettings({ isAirplaneMode: true });
  const endFaults = injectFaults(
    member,
    'read_response',
    'lose_request',
    Infinity
  );
  expect(await openGate(member)).toEqual({
    status: 'failed',
    reason: 'bluetooth_failed',
    mayHaveOpened: true,
  });
  endFaults();
  return {
    member,
    shift,
    pulses: controller.pulses,
    retryOpen: (options) => openGate(member, options),
    isRetrySafe: () => member.getState().openAttempts[gate.id].isRetrySafe,
  };
}

test.each([
  { delayMs: 32_000 },
  { delayMs: 32_000, isRestarted: true },
  { wallMs: 31_000 },
  { wallMs: -40_000 },
  { wallMs: -HOUR_MS, isRestarted: true },
  { wallMs: HOUR_MS },
])(
  'a retry after a lost result adds no pulse: %j',
  async ({ delayMs = 0, wallMs = 0, isRestarted }) => {
    const { member, shift, pulses, retryOpen } = await loseResult();
    await system.clock.advanceTime(delayMs);
    shift.wallMs = wallMs;
    if (isRestarted) await member.restartApp();

    const { status, ageMs } = await retryOpen();

    expect(status).toBe('opened');
    expect(pulses).toHaveLength(1);
    expect(ageMs).toBeCloseTo(
      system.clock.getTimeMs() - pulses[0].startedAtMs,
      -3
    );
  }
);

test('retries that send nothing keep the warning for 10 minutes, and no longer', async () => {
  const { member, shift, pulses, retryOpen, isRetrySafe } = await loseResult();
  member.changeSettings({ isBluetoothOn: false });
  for (const elapsedMs of [8000, 40_000, 10 * MINUTE_MS - 2000]) {
    Object.assign(shift, { wallMs: elapsedMs, monotonicMs: elapsedMs });
    expect(await retryOpen()).toMatchObject({
      reason: 'bluetooth_off',
      mayHaveOpened: true,
    });
    expect(isRetrySafe()).toBe(true);
  }

  await system.clock.advanceTime(2000);
  expect(isRetrySafe()).toBe(false);
  member.changeSettings({ isBluetoothOn: true });
  expect(await retryOpen()).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
  expect(pulses).toHaveLength(2);
});

test('a retry is not called safe once the elapsed time is unknown', async () => {
  const { member, shift, pulses, retryOpen, isRetrySafe } = await loseResult();
  member.changeSettings({ isAppInForeground: false });
  shift.wallMs = -MINUTE_MS;
  member.changeSettings({ isAppInForeground: true });

  expect(isRetrySafe()).toBe(false);
  await retryOpen({ isNewRequest: true });
  expect(pulses).toHaveLength(2);
});

test("a door's repeated result has its age, and the next tap releases the lock", async () => {
  const { pulses, retryOpen } = await loseResult({ type: 'door' });

  expect((await retryOpen()).ageMs).toBeGreaterThan(3000);
  expect(await retryOpen()).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
  expect(pulses).toHaveLength(2);
});

test('a retry whose first request never arrived is a plain open', async () => {
  const { addMember, openGate } = await system.installGate();
  const { member } = await addMember();
  const endFaults = injectFaults(
    member,
    'write_request',
    'lose_request',
    Infinity
  );
  expect(await openGate(member)).toMatchObject({ mayHaveOpened: true });
  endFaults();

  expect(await openGate(member)).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
});
