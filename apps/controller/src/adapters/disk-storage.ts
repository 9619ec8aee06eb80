import {
  closeSync,
  constants,
  fdatasyncSync,
  fsyncSync,
  mkdirSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { FileStorage } from '../ports/file-storage.ts';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

function runWithDescriptor(
  path: string,
  flags: string | number,
  runOperation: (descriptor: number) => void
): void {
  const descriptor = openSync(path, flags, OWNER_ONLY_FILE_MODE);
  try {
    runOperation(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Stores files in `directory`, readable only by the current user. */
export function createDiskStorage(directory: string): FileStorage {
  mkdirSync(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });

  return {
    readFile(fileName) {
      try {
        return new Uint8Array(readFileSync(join(directory, fileName)));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    replaceFile(fileName, content) {
      const path = join(directory, fileName);
      const temporaryPath = `${path}.tmp`;
      writeFileSync(temporaryPath, content, {
        mode: OWNER_ONLY_FILE_MODE,
        flush: true,
      });
      renameSync(temporaryPath, path);
      // A rename is durable only once its directory is. Windows, where only
      // simulated controllers run, cannot flush a directory.
      if (process.platform !== 'win32')
        runWithDescriptor(directory, 'r', fsyncSync);
    },

    renameFile(fileName, newFileName) {
      renameSync(join(directory, fileName), join(directory, newFileName));
    },

    appendToFile(fileName, content, { isDurable }) {
      // Without O_CREAT, so that a deleted file is not recreated without a header.
      const flags = constants.O_WRONLY | constants.O_APPEND;
      runWithDescriptor(join(directory, fileName), flags, (descriptor) => {
        writeFileSync(descriptor, content);
        if (isDurable) fdatasyncSync(descriptor);
      });
    },
  };
}
