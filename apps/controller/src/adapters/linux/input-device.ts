import { closeSync, constants, openSync, readSync } from 'node:fs';
import { createTimer, type Clock } from '@gatepost/protocol';
import type { Logger } from '../../ports/logger.ts';

const POLL_INTERVAL_MS = 100;

// Layout of `struct input_event` on a 64-bit little-endian kernel.
const INPUT_EVENT_BYTES = 24;
const TYPE_OFFSET = 16;
const CODE_OFFSET = 18;
const VALUE_OFFSET = 20;
const EV_SYN = 0;
const EV_KEY = 1;
const SYN_DROPPED = 3;
const KEY_RELEASED = 0;

/** `unknown`: the kernel's queue overflowed, or the device became unreadable. */
export type KeyState = 'pressed' | 'released' | 'unknown';

interface InputDeviceOptions {
  devicePath: string;
  clock: Clock;
  logger: Logger;
  handleKeyState: (keyState: KeyState) => void;
  /** Called after each poll that could read the device. */
  handlePoll: () => void;
}

function readKeyStates(descriptor: number): KeyState[] {
  const event = Buffer.alloc(INPUT_EVENT_BYTES);
  const keyStates: KeyState[] = [];
  try {
    while (readSync(descriptor, event) === INPUT_EVENT_BYTES) {
      const type = event.readUInt16LE(TYPE_OFFSET);
      if (type === EV_KEY) {
        const isReleased = event.readInt32LE(VALUE_OFFSET) === KEY_RELEASED;
        keyStates.push(isReleased ? 'released' : 'pressed');
      } else if (
        type === EV_SYN &&
        event.readUInt16LE(CODE_OFFSET) === SYN_DROPPED
      ) {
        keyStates.push('unknown');
      }
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EAGAIN') throw error;
  }
  return keyStates;
}

/**
 * Polls a `gpio-keys` input device that has a single key, and reopens it after
 * a failure. Returns the function that stops polling.
 */
export function pollInputDevice({
  devicePath,
  clock,
  logger,
  handleKeyState,
  handlePoll,
}: InputDeviceOptions): () => void {
  const pollTimer = createTimer(clock, pollDevice);
  let descriptor: number | null = null;
  let isFailing = false;

  function closeDevice(): void {
    if (descriptor !== null) closeSync(descriptor);
    descriptor = null;
  }

  function readDevice(): KeyState[] {
    try {
      // A blocking read would occupy a libuv thread and prevent process exit.
      descriptor ??= openSync(
        devicePath,
        constants.O_RDONLY | constants.O_NONBLOCK
      );
      const keyStates = readKeyStates(descriptor);
      isFailing = false;
      return keyStates;
    } catch (error) {
      closeDevice();
      if (isFailing) return [];
      isFailing = true;
      logger.error({ err: error, devicePath }, 'input read failed');
      return ['unknown'];
    }
  }

  function pollDevice(): void {
    pollTimer.startTimer(POLL_INTERVAL_MS);
    for (const keyState of readDevice()) handleKeyState(keyState);
    if (!isFailing) handlePoll();
  }

  pollDevice();
  return () => {
    pollTimer.cancelTimer();
    closeDevice();
  };
}
