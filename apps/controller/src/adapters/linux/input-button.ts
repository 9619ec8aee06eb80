import type { Clock } from '@gatepost/protocol';
import type { ResetButton } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';
import { pollInputDevice } from './input-device.ts';

export const LONG_PRESS_MS = 5000;

/** The device is read only during a subscription. */
export function createInputButton(
  devicePath: string,
  clock: Clock,
  logger: Logger
): ResetButton {
  let lastPressedAtMs: number | null = null;

  return {
    getLastPressedAtMs: () => lastPressedAtMs,

    subscribeToLongPress(listener) {
      let longPressAtMs = Infinity;
      return pollInputDevice({
        devicePath,
        clock,
        logger,
        handleKeyState(keyState) {
          longPressAtMs = Infinity;
          if (keyState !== 'pressed') return;
          lastPressedAtMs = clock.getMonotonicMs();
          longPressAtMs = lastPressedAtMs + LONG_PRESS_MS;
        },
        handlePoll() {
          if (clock.getMonotonicMs() < longPressAtMs) return;
          longPressAtMs = Infinity;
          listener();
        },
      });
    },
  };
}
