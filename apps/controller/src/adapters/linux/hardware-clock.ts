import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Clock } from '@gatepost/protocol';
import type { RealTimeClock } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';
import { createTaskQueue } from './task-queue.ts';

/** Between samples, monotonic time supplies the milliseconds. */
const SAMPLE_INTERVAL_MS = 10 * 60_000;
const READ_RETRY_INTERVAL_MS = 1000;
/** `since_epoch` has a resolution of one second. */
const READ_TOLERANCE_MS = 2000;
/** Well above the combined error of two crystal oscillators. */
const MAX_DRIFT_RATIO = 0.001;
const HWCLOCK_TIMEOUT_MS = 10_000;

interface HardwareClockOptions {
  /** For example /sys/class/rtc/rtc0. */
  rtcDirectory: string;
  /** For example /dev/rtc0. */
  rtcDevicePath: string;
  hwclockPath: string;
  clock: Clock;
  logger: Logger;
}

/** Reads the RTC through sysfs and sets it with hwclock(8). */
export function createHardwareClock({
  rtcDirectory,
  rtcDevicePath,
  hwclockPath,
  clock,
  logger,
}: HardwareClockOptions): RealTimeClock {
  let readErrorCode: string | undefined;
  let sampleTimeMs = readDeviceTimeMs();
  let sampledAtMs = clock.getMonotonicMs();
  let checkedAtMs = sampledAtMs;
  // The RTC device allows one open descriptor at a time.
  const enqueueTask = createTaskQueue((error) => {
    logger.error({ err: error }, 'RTC write failed');
  });

  function readDeviceTimeMs(): number | null {
    try {
      const text = readFileSync(join(rtcDirectory, 'since_epoch'), 'utf8');
      readErrorCode = undefined;
      return Number(text) * 1000;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== readErrorCode)
        logger.warn({ err: error }, 'RTC read failed');
      readErrorCode = code;
      return null;
    }
  }

  function extrapolateTimeMs(): number | null {
    if (sampleTimeMs === null) return null;
    return Math.round(sampleTimeMs + clock.getMonotonicMs() - sampledAtMs);
  }

  function setSample(timeMs: number): void {
    sampleTimeMs = timeMs;
    sampledAtMs = checkedAtMs = clock.getMonotonicMs();
  }

  // A driver can load late, and a bus error can pass. EINVAL means that the
  // oscillator stopped, so a later valid time could come from unauthenticated NTP.
  function retryFirstSample(): void {
    checkedAtMs = clock.getMonotonicMs();
    const deviceMs = readErrorCode === 'EINVAL' ? null : readDeviceTimeMs();
    if (deviceMs !== null) setSample(deviceMs);
  }

  // A difference that drift cannot explain comes from a bus error or another
  // writer, such as unauthenticated NTP, and is ignored.
  function correctDrift(): void {
    checkedAtMs = clock.getMonotonicMs();
    const expectedMs = extrapolateTimeMs();
    const deviceMs = readDeviceTimeMs();
    if (expectedMs === null || deviceMs === null) return;
    const toleranceMs =
      READ_TOLERANCE_MS + (checkedAtMs - sampledAtMs) * MAX_DRIFT_RATIO;
    if (Math.abs(deviceMs - expectedMs) <= toleranceMs) setSample(deviceMs);
    else logger.warn({ deviceMs, expectedMs }, 'RTC step ignored');
  }

  async function writeDevice(): Promise<void> {
    const timeMs = extrapolateTimeMs() ?? 0;
    const deviceMs = readDeviceTimeMs() ?? -Infinity;
    if (Math.abs(deviceMs - timeMs) < READ_TOLERANCE_MS) return;
    // hwclock takes whole seconds in the zone that TZ names.
    const date = new Date(timeMs).toISOString().slice(0, 19).replace('T', ' ');
    await promisify(execFile)(
      hwclockPath,
      [
        '--set',
        `--date=${date}`,
        `--rtc=${rtcDevicePath}`,
        '--utc',
        '--noadjfile',
      ],
      { timeout: HWCLOCK_TIMEOUT_MS, env: { TZ: 'UTC' } }
    );
  }

  return {
    readTimeMs() {
      const elapsedMs = clock.getMonotonicMs() - checkedAtMs;
      if (sampleTimeMs === null) {
        if (elapsedMs >= READ_RETRY_INTERVAL_MS) retryFirstSample();
      } else if (elapsedMs >= SAMPLE_INTERVAL_MS) {
        correctDrift();
      }
      return extrapolateTimeMs();
    },

    writeTimeMs(timeMs) {
      setSample(timeMs);
      void enqueueTask(writeDevice);
    },
  };
}
