import {
  appendFileSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

const EV_SYN = 0;
const EV_KEY = 1;
const BTN_0 = 0x100;

/** Regular files in place of sysfs attributes, an input device and hwclock. */
export interface FakeDeviceFiles {
  /** The controller's variables that name a path. */
  variables: Record<
    | 'STATE_DIRECTORY'
    | 'RELAY_DIRECTORY'
    | 'BUTTON_DEVICE'
    | 'DISPLAY_DIRECTORY'
    | 'RTC_DIRECTORY'
    | 'RTC_DEVICE'
    | 'HWCLOCK_PATH',
    string
  >;
  readFile(relativePath: string): string;
  writeFile(relativePath: string, content: string): void;
  setRtcTime(timeMs: number): void;
  setButtonPressed(isPressed: boolean): void;
}

/** A 64-bit `struct input_event` with a zero timestamp. */
function encodeInputEvent(type: number, code: number, value: number): Buffer {
  const event = Buffer.alloc(24);
  event.writeUInt16LE(type, 16);
  event.writeUInt16LE(code, 18);
  event.writeInt32LE(value, 20);
  return event;
}

export function createFakeDeviceFiles(directory: string): FakeDeviceFiles {
  function writeFile(relativePath: string, content: string): void {
    const path = join(directory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content, { mode: 0o700 });
  }

  writeFile('relay/activate', '0\n');
  writeFile('display/message', 'Linux\n');
  writeFile('button', '');
  writeFile('hwclock.log', '');
  writeFile('hwclock', '#!/bin/sh\necho "TZ=$TZ $*" >> "$0.log"\n');

  return {
    variables: {
      STATE_DIRECTORY: join(directory, 'state'),
      RELAY_DIRECTORY: join(directory, 'relay'),
      BUTTON_DEVICE: join(directory, 'button'),
      DISPLAY_DIRECTORY: join(directory, 'display'),
      RTC_DIRECTORY: join(directory, 'rtc'),
      RTC_DEVICE: join(directory, 'rtc0'),
      HWCLOCK_PATH: join(directory, 'hwclock'),
    },
    writeFile,
    readFile: (relativePath) =>
      readFileSync(join(directory, relativePath), 'utf8').trim(),
    setRtcTime: (timeMs) =>
      writeFile('rtc/since_epoch', `${Math.floor(timeMs / 1000)}\n`),
    setButtonPressed(isPressed) {
      const events = [
        encodeInputEvent(EV_KEY, BTN_0, Number(isPressed)),
        encodeInputEvent(EV_SYN, 0, 0),
      ];
      appendFileSync(join(directory, 'button'), Buffer.concat(events));
    },
  };
}
