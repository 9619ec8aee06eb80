import { createTimer, MINUTE_MS } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';

/** `damaged`: a file was corrupt or missing at a recent start. */
export type StorageFaultType = 'write_failed' | 'damaged';

/** Retries failed writes, and tracks the condition of the medium. */
export interface StorageMonitor {
  /**
   * Returns whether `runWrite` succeeded. If not, it is repeated periodically
   * until it, or a later write with the same `writeName`, does.
   */
  attemptWrite(writeName: string, runWrite: () => void): boolean;
  reportDamage(fileName: string): void;
  /** Sets the fault that an earlier start found. */
  restoreDamageFault(): void;
  getFault(): StorageFaultType | null;
  /**
   * `listener` runs from a timer after a write starts or stops failing, so it
   * never interrupts a state change.
   */
  subscribeToFault(listener: () => void): void;
}

/** A transient error must not leave a change in memory only. */
const WRITE_ATTEMPT_COUNT = 3;
export const WRITE_RETRY_INTERVAL_MS = MINUTE_MS;

export function createStorageMonitor({
  clock,
  logger,
}: Pick<ControllerAdapters, 'clock' | 'logger'>): StorageMonitor {
  const failedWrites = new Map<string, () => void>();
  const listeners: (() => void)[] = [];
  const notificationTimer = createTimer(clock, () => {
    for (const listener of listeners) listener();
  });
  const retryTimer = createTimer(clock, () => {
    for (const failedWrite of failedWrites) attemptWrite(...failedWrite);
  });
  let hasDamage = false;

  function attemptWrite(writeName: string, runWrite: () => void): boolean {
    const wasFailing = failedWrites.has(writeName);
    const attemptCount = wasFailing ? 1 : WRITE_ATTEMPT_COUNT;
    let isWritten = false;
    for (let index = 0; index < attemptCount && !isWritten; index++) {
      try {
        runWrite();
        isWritten = true;
      } catch (error) {
        if (!wasFailing) {
          logger.error({ err: error, writeName }, 'storage write failed');
        }
      }
    }
    if (isWritten) {
      failedWrites.delete(writeName);
    } else {
      failedWrites.set(writeName, runWrite);
      retryTimer.startTimer(WRITE_RETRY_INTERVAL_MS);
    }
    if (wasFailing === isWritten) notificationTimer.startTimer(0);
    return isWritten;
  }

  return {
    attemptWrite,
    subscribeToFault: (listener) => void listeners.push(listener),

    reportDamage(fileName) {
      hasDamage = true;
      logger.error({ fileName }, 'state file is damaged or missing');
    },

    restoreDamageFault() {
      hasDamage = true;
    },

    getFault() {
      if (failedWrites.size > 0) return 'write_failed';
      return hasDamage ? 'damaged' : null;
    },
  };
}
