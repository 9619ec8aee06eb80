import { closeSync, constants, openSync, readSync } from 'node:fs';
import { createTimer, type Clock } from '@gatepost/protocol';
import type { ResetButton } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';

export const LONG_PRESS_MS = 5000;
const POLL_INTERVAL_MS = 100;

// Layout of `struct input_event` on a 64-bit little-endian kernel.
const INPUT_EVENT_BYTES = 24;
const TYPE_OFFSET = 16;
const VALUE_OFFSET = 20;
const EV_KEY = 1;
const KEY_RELEASED = 0;
const KEY_PRESSED = 1;

function* readKeyValues(descriptor: number): Generator<number> {
  const event = Buffer.alloc(INPUT_EVENT_BYTES);
  try {
    while (readSync(descriptor, event) === INPUT_EVENT_BYTES) {
      if (event.readUInt16LE(TYPE_OFFSET) === EV_KEY) {
        yield event.readInt32LE(VALUE_OFFSET);
      }
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EAGAIN') throw error;
  }
}

/** Reads a `gpio-keys` input device that has a single key. */
export function createInputButton(
  devicePath: string,
  clock: Clock,
  logger: Logger
): ResetButton {
  return {
    subscribeToLongPress(listener) {
      const pollTimer = createTimer(clock, pollDevice);
      let descriptor: number | null = null;
      let pressedAtMs: number | null = null;
      let isFailureLogged = false;

      function closeDevice(): void {
        if (descriptor !== null) closeSync(descriptor);
        descriptor = null;
        pressedAtMs = null;
      }

      function readDevice(nowMs: number): void {
        try {
          // A blocking read would occupy a libuv thread and prevent process exit.
          descriptor ??= openSync(
            devicePath,
            constants.O_RDONLY | constants.O_NONBLOCK
          );
          for (const keyValue of readKeyValues(descriptor)) {
            if (keyValue === KEY_PRESSED) pressedAtMs = nowMs;
            if (keyValue === KEY_RELEASED) pressedAtMs = null;
          }
          isFailureLogged = false;
        } catch (error) {
          // Only a reset needs the button, so its failure must not stop opens.
          if (!isFailureLogged)
            logger.error({ err: error }, 'button read failed');
          isFailureLogged = true;
          closeDevice();
        }
      }

      function pollDevice(): void {
        pollTimer.startTimer(POLL_INTERVAL_MS);
        const nowMs = clock.getMonotonicMs();
        readDevice(nowMs);
        if (pressedAtMs !== null && nowMs - pressedAtMs >= LONG_PRESS_MS) {
          pressedAtMs = null;
          listener();
        }
      }

      pollDevice();
      return () => {
        pollTimer.cancelTimer();
        closeDevice();
      };
    },
  };
}
