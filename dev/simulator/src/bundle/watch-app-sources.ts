import { watch } from 'node:fs';
import path from 'node:path';

import { systemClock } from '@gatepost/protocol/system-clock';

import { APP_SOURCE_DIRECTORIES, REPOSITORY_DIRECTORY } from './app-sources.ts';

const DEBOUNCE_MS = 300;

/** Calls `onChange` once after each burst of edits, until the process exits. */
export function watchAppSources(onChange: () => void): void {
  let cancelTimer: (() => void) | undefined;
  for (const directory of APP_SOURCE_DIRECTORIES) {
    watch(
      path.join(REPOSITORY_DIRECTORY, directory),
      { recursive: true },
      () => {
        cancelTimer?.();
        cancelTimer = systemClock.setTimer(onChange, DEBOUNCE_MS);
      }
    )
      // A recursive watcher reports a file that is removed while it is scanned.
      .on('error', () => undefined);
  }
}
