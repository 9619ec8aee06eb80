import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Display } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';

/** Separates the end of a scrolling message from its start. */
const SCROLL_SEPARATOR = '  ';

/** Writes to a kernel line display (`linedisp`), which scrolls long text. */
export function createLineDisplay(
  displayDirectory: string,
  logger: Logger
): Display {
  return {
    showText(text) {
      const message = text === '' ? '' : text + SCROLL_SEPARATOR;
      try {
        writeFileSync(join(displayDirectory, 'message'), `${message}\n`);
      } catch (error) {
        // Only a claim needs the display, so its failure must not stop opens.
        logger.error({ err: error }, 'display write failed');
      }
    },
  };
}
