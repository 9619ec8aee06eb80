import { execFile } from 'node:child_process';
import { SECOND_MS, type Clock } from '@gatepost/protocol';
import type { PositionSensor } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';
import { pollInputDevice, type KeyState } from './input-device.ts';

/** Key code 257, as the overlay declares it. */
const SENSOR_KEY_NAME = 'BTN_1';
const EVTEST_PRESSED_EXIT_CODE = 10;
const QUERY_INTERVAL_MS = 10 * SECOND_MS;

/** A `gpio-keys` input whose key is pressed while the gate is closed. */
export function createReedSwitch(
  devicePath: string,
  clock: Clock,
  logger: Logger
): PositionSensor {
  const listeners = new Set<() => void>();
  let keyState: KeyState = 'unknown';
  let updateCount = 0;
  let nextQueryAtMs = -Infinity;

  function setKeyState(nextState: KeyState): void {
    keyState = nextState;
    updateCount += 1;
    nextQueryAtMs = -Infinity;
    for (const listener of listeners) listener();
  }

  // Events carry only changes. The current state needs an ioctl, which Node.js
  // lacks, so evtest(1) makes it.
  function queryKeyState(): void {
    const expectedUpdateCount = updateCount;
    nextQueryAtMs = clock.getMonotonicMs() + QUERY_INTERVAL_MS;
    execFile(
      'evtest',
      ['--query', devicePath, 'EV_KEY', SENSOR_KEY_NAME],
      { timeout: QUERY_INTERVAL_MS },
      (error) => {
        if (error && error.code !== EVTEST_PRESSED_EXIT_CODE) {
          logger.error({ cause: error.message }, 'sensor query failed');
        } else if (updateCount === expectedUpdateCount) {
          setKeyState(error ? 'pressed' : 'released');
        }
      }
    );
  }

  pollInputDevice({
    devicePath,
    clock,
    logger,
    handleKeyState: setKeyState,
    handlePoll() {
      const isQueryDue = clock.getMonotonicMs() >= nextQueryAtMs;
      if (keyState === 'unknown' && isQueryDue) queryKeyState();
    },
  });

  return {
    readIsClosed: () =>
      keyState === 'unknown' ? null : keyState === 'pressed',
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
