// Behaviour that takes hours. `npm run test:board` covers the real driver.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SILENT_LOGGER as logger } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { START_TIME_MS } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { afterAll, expect, test } from '@jest/globals';
import { createHardwareClock } from './hardware-clock.ts';

const rtcDirectory = mkdtempSync(join(tmpdir(), 'gatepost-rtc-'));

afterAll(() => rmSync(rtcDirectory, { recursive: true }));

function setDeviceTime(timeMs) {
  writeFileSync(join(rtcDirectory, 'since_epoch'), `${timeMs / 1000}\n`);
}

test.each([
  ['follows drift', 10_000, 10_000],
  ['ignores a step', -HOUR_MS, 0],
])('%s of the device', async (_name, deviceOffsetMs, expectedOffsetMs) => {
  const clock = createVirtualClock(0);
  setDeviceTime(START_TIME_MS);
  const rtc = createHardwareClock({ rtcDirectory, clock, logger });
  await clock.advanceTime(DAY_MS);

  setDeviceTime(START_TIME_MS + DAY_MS + deviceOffsetMs);

  expect(rtc.readTimeMs()).toBe(START_TIME_MS + DAY_MS + expectedOffsetMs);
});
