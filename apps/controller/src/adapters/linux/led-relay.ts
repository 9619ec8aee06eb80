import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Relay } from '../../ports/hardware.ts';
import type { Logger } from '../../ports/logger.ts';

/**
 * Drives a GPIO that the kernel exposes as an LED with the `transient` trigger.
 * A kernel timer ends the pulse, so the relay releases even if this process is
 * killed. The systemd unit selects the trigger.
 */
export function createLedRelay(ledDirectory: string, logger: Logger): Relay {
  function writeAttribute(name: string, value: number): void {
    writeFileSync(join(ledDirectory, name), `${value}\n`);
  }

  // `state` is the level during a pulse; writing it does not change the output.
  writeAttribute('state', 1);

  return {
    startPulse(durationMs, requestId) {
      writeAttribute('duration', durationMs);
      // The trigger ignores activation while its timer runs, so cancel first.
      writeAttribute('activate', 0);
      writeAttribute('activate', 1);
      logger.info({ requestId, durationMs }, 'relay pulse started');
    },

    isEnergized: () =>
      Number(readFileSync(join(ledDirectory, 'activate'), 'utf8')) === 1,
  };
}
