import { createEventLog, type EventLog } from '../events/event-log.ts';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openStoredState, type StoredState } from '../storage/stored-state.ts';
import { createWallClock, type WallClock } from '../time/wall-clock.ts';

/** The adapters and the stored state. A module picks the parts that it uses. */
export interface ControllerContext extends ControllerAdapters, StoredState {
  eventLog: EventLog;
  wallClock: WallClock;
}

/** @throws StorageError If a stored file has a newer format version. */
export function loadControllerContext(
  adapters: ControllerAdapters
): ControllerContext {
  const storedState = openStoredState(adapters);
  const { journal } = storedState;
  return {
    ...adapters,
    ...storedState,
    eventLog: createEventLog(journal, adapters.getRandomBytes),
    wallClock: createWallClock(journal, adapters),
  };
}
