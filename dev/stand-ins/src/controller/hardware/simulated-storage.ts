import type { FileStorage } from '@gatepost/controller/ports/file-storage';

/**
 * What a power cut leaves of the data that was not yet durable: nothing, its
 * first half, its second half after a hole of zeros, or all of it.
 */
export const POWER_CUT_OUTCOMES = [
  'lost',
  'truncated',
  'zero_filled',
  'complete',
] as const;
export type PowerCutOutcome = (typeof POWER_CUT_OUTCOMES)[number];

export interface StorageWrite {
  operation: 'replace' | 'rename' | 'append';
  fileName: string;
  byteCount: number;
  isDurable: boolean;
}

/** `io_error` fails the write after half of its bytes, and the power stays on. */
export type StorageFault = PowerCutOutcome | 'io_error';

export interface MountedStorage extends FileStorage {
  /** Every later write throws. */
  cutPower(outcome: PowerCutOutcome): void;
}

function damageContent(content: Uint8Array, fault: StorageFault): Uint8Array {
  const middle = Math.floor(content.length / 2);
  switch (fault) {
    case 'lost':
      return new Uint8Array();
    case 'truncated':
    case 'io_error':
      return content.subarray(0, middle);
    case 'zero_filled':
      return Uint8Array.from(content).fill(0, 0, middle);
    case 'complete':
      return content;
  }
}

/** Puts a page cache in front of `medium`, for one power cycle. */
export function mountStorage(
  medium: FileStorage,
  handlers: {
    injectFault: (write: StorageWrite) => StorageFault | null;
    handlePowerCut: () => void;
  }
): MountedStorage {
  const cachedAppends = new Map<string, Uint8Array[]>();
  let isPowered = true;

  function cacheAppend(fileName: string, content: Uint8Array): void {
    const chunks = cachedAppends.get(fileName) ?? [];
    chunks.push(content);
    cachedAppends.set(fileName, chunks);
  }

  function writeBack(fileName: string, outcome: PowerCutOutcome): void {
    const content = Buffer.concat(cachedAppends.get(fileName) ?? []);
    cachedAppends.delete(fileName);
    medium.appendToFile(fileName, damageContent(content, outcome), {
      isDurable: true,
    });
  }

  function cutPower(outcome: PowerCutOutcome): void {
    isPowered = false;
    for (const fileName of cachedAppends.keys()) writeBack(fileName, outcome);
  }

  function selectFault(write: StorageWrite): StorageFault | null {
    if (!isPowered) throw new Error('simulated storage has no power');
    return handlers.injectFault(write);
  }

  function failWrite(fault: StorageFault): never {
    if (fault !== 'io_error') {
      cutPower(fault);
      handlers.handlePowerCut();
    }
    throw new Error(`simulated storage fault: ${fault}`);
  }

  return {
    cutPower,
    // The controller reads only at start-up, when nothing is cached.
    readFile: (fileName) => medium.readFile(fileName),

    replaceFile(fileName, content) {
      const fault = selectFault({
        operation: 'replace',
        fileName,
        byteCount: content.length,
        isDurable: true,
      });
      if (fault === null || fault === 'complete') {
        cachedAppends.delete(fileName);
        medium.replaceFile(fileName, content);
      }
      if (fault !== null) failWrite(fault);
    },

    renameFile(fileName, newFileName) {
      const fault = selectFault({
        operation: 'rename',
        fileName,
        byteCount: 0,
        isDurable: false,
      });
      if (fault === null || fault === 'complete')
        medium.renameFile(fileName, newFileName);
      if (fault !== null) failWrite(fault);
    },

    appendToFile(fileName, content, { isDurable }) {
      const fault = selectFault({
        operation: 'append',
        fileName,
        byteCount: content.length,
        isDurable,
      });
      const isPartial = fault === 'io_error';
      cacheAppend(
        fileName,
        isPartial ? damageContent(content, fault) : content
      );
      if (fault !== null) failWrite(fault);
      if (isDurable) writeBack(fileName, 'complete');
    },
  };
}
