import { SECOND_MS, waitForDelay } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { CLAIM_FILE_NAME } from './claim-store.ts';
import { IDENTITY_FILE_NAME } from './identity.ts';
import {
  eraseMirroredFile,
  isMirroredFileUnreadable,
} from './mirrored-file.ts';

export const READ_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Waits while read errors hide the keys or the claim. It writes nothing, since
 * such errors can be transient, unless a long press of the reset button erases
 * the claim and the unreadable files.
 *
 * @throws StorageError If a file has a newer format version.
 */
export async function waitUntilStateIsReadable({
  storage,
  clock,
  resetButton,
  logger,
}: Pick<
  ControllerAdapters,
  'storage' | 'clock' | 'resetButton' | 'logger'
>): Promise<void> {
  const findUnreadableFiles = (): string[] =>
    [IDENTITY_FILE_NAME, CLAIM_FILE_NAME].filter((fileName) =>
      isMirroredFileUnreadable(storage, fileName)
    );
  const fileNames = findUnreadableFiles();
  if (fileNames.length === 0) return;
  logger.error({ fileNames }, 'state file is unreadable');

  const unsubscribe = resetButton.subscribeToLongPress(() => {
    for (const name of new Set([CLAIM_FILE_NAME, ...findUnreadableFiles()])) {
      eraseMirroredFile(storage, name);
    }
  });
  try {
    while (findUnreadableFiles().length > 0) {
      await waitForDelay(clock, READ_RETRY_INTERVAL_MS);
    }
  } finally {
    unsubscribe();
  }
}
