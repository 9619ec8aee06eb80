import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeDeviceFiles } from '@gatepost/dev-stand-ins/controller/linux/fake-device-files';
import { SILENT_LOGGER as logger } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { START_TIME_MS } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { createHardwareClock } from './hardware-clock.ts';
import { createInputButton, LONG_PRESS_MS } from './input-button.ts';
import { createLedRelay } from './led-relay.ts';
import { createLineDisplay } from './line-display.ts';

let directory, files, clock;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'gatepost-devices-'));
  files = createFakeDeviceFiles(directory);
  clock = createVirtualClock(0);
});

afterEach(() => rmSync(directory, { recursive: true }));

test("the relay stays off at start-up, and leaves a pulse's timing to the kernel", () => {
  const relay = createLedRelay(files.variables.RELAY_DIRECTORY, logger);
  expect(relay.isEnergised()).toBe(false);

  relay.startPulse(1500, 'request');

  expect(relay.isEnergised()).toBe(true);
  expect(files.readFile('relay/state')).toBe('1');
  expect(files.readFile('relay/duration')).toBe('1500');
  expect(() => files.readFile('relay/brightness')).toThrow('ENOENT');
});

test('a missing display is logged and throws nothing', () => {
  const error = jest.fn();

  createLineDisplay(join(directory, 'missing'), { ...logger, error }).showText(
    '123456'
  );

  expect(error).toHaveBeenCalledTimes(1);
});

test('the button reports a long press once, and no short press', async () => {
  const listener = jest.fn();
  const unsubscribe = createInputButton(
    files.variables.BUTTON_DEVICE,
    clock,
    logger
  ).subscribeToLongPress(listener);

  for (const [durationMs, expectedCount] of [
    [LONG_PRESS_MS - 200, 0],
    [LONG_PRESS_MS - 200, 0],
    [3 * LONG_PRESS_MS, 1],
  ]) {
    files.setButtonPressed(true);
    await clock.advanceTime(durationMs);
    files.setButtonPressed(false);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  }
  unsubscribe();
});

test.each([
  ['missing', () => {}],
  ['unreadable', mkdirSync],
])(
  'a button device that is %s is logged once, and works when it returns',
  async (_name, createFaultyDevice) => {
    const { BUTTON_DEVICE } = files.variables;
    const backupPath = `${BUTTON_DEVICE}.backup`;
    const error = jest.fn();
    const listener = jest.fn();
    renameSync(BUTTON_DEVICE, backupPath);
    createFaultyDevice(BUTTON_DEVICE);

    const unsubscribe = createInputButton(BUTTON_DEVICE, clock, {
      ...logger,
      error,
    }).subscribeToLongPress(listener);
    await clock.advanceTime(LONG_PRESS_MS);
    rmSync(BUTTON_DEVICE, { recursive: true, force: true });
    renameSync(backupPath, BUTTON_DEVICE);
    files.setButtonPressed(true);
    await clock.advanceTime(2 * LONG_PRESS_MS);
    unsubscribe();

    expect(error).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledTimes(1);
  }
);

describe('RTC', () => {
  function createRtc() {
    return createHardwareClock({
      rtcDirectory: files.variables.RTC_DIRECTORY,
      rtcDevicePath: files.variables.RTC_DEVICE,
      hwclockPath: files.variables.HWCLOCK_PATH,
      clock,
      logger,
    });
  }

  test.each([
    ['follows drift', 10_000, 10_000],
    ['ignores a step', -HOUR_MS, 0],
  ])('%s', async (_name, deviceOffsetMs, expectedOffsetMs) => {
    files.setRtcTime(START_TIME_MS);
    const rtc = createRtc();
    await clock.advanceTime(DAY_MS);

    files.setRtcTime(START_TIME_MS + DAY_MS + deviceOffsetMs);

    expect(rtc.readTimeMs()).toBe(START_TIME_MS + DAY_MS + expectedOffsetMs);
  });

  test('is invalid while unreadable, and is set through hwclock', async () => {
    const rtc = createRtc();
    expect(rtc.readTimeMs()).toBeNull();

    rtc.writeTimeMs(START_TIME_MS);

    expect(rtc.readTimeMs()).toBe(START_TIME_MS);
    expect(await waitUntil(() => files.readFile('hwclock.log'))).toBe(
      `TZ=UTC --set --date=2027-01-04 12:00:00 --rtc=${files.variables.RTC_DEVICE} --utc --noadjfile`
    );
  });
});
