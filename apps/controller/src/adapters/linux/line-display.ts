import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTimer, SECOND_MS, type Clock } from '@gatepost/protocol';
import type { Display } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';

/** Separates the end of a scrolling message from its start. */
const SCROLL_SEPARATOR = '  ';
const RETRY_INTERVAL_MS = SECOND_MS;

/** Writes to a kernel line display (`linedisp`), which scrolls long text. */
export function createLineDisplay(
  displayDirectory: string,
  clock: Clock,
  logger: Logger
): Display {
  const retryTimer = createTimer(clock, writeMessage);
  let message = '';
  let isFailing = false;

  // The driver can load after the service, and a failure must not stop opens.
  function writeMessage(): void {
    try {
      writeFileSync(join(displayDirectory, 'message'), `${message}\n`);
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.error({ err: error }, 'display write failed');
      isFailing = true;
      retryTimer.startTimer(RETRY_INTERVAL_MS);
    }
  }

  return {
    showText(text) {
      message = text === '' ? '' : text + SCROLL_SEPARATOR;
      writeMessage();
    },
  };
}
