import { createEventLog, type EventLog } from '../events/event-log.ts';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openClaimStore, type ClaimStore } from '../storage/claim-store.ts';
import {
  createIdentity,
  readIdentity,
  type Identity,
} from '../storage/identity.ts';
import { openJournal, type Journal } from '../storage/journal.ts';
import { createWallClock, type WallClock } from '../time/wall-clock.ts';

/** The adapters and the stored state, which every handler shares. */
export interface ControllerContext extends ControllerAdapters {
  identity: Identity;
  claimStore: ClaimStore;
  journal: Journal;
  eventLog: EventLog;
  wallClock: WallClock;
}

/** @throws If a stored file is corrupt or has a newer format version. */
export function loadControllerContext(
  adapters: ControllerAdapters
): ControllerContext {
  const identity =
    readIdentity(adapters) ?? createIdentity(adapters, adapters.getRandomBytes);
  const claimStore = openClaimStore(adapters);
  const journal = openJournal(adapters);
  return {
    ...adapters,
    identity,
    claimStore,
    journal,
    eventLog: createEventLog(journal, adapters.getRandomBytes),
    wallClock: createWallClock(journal, adapters),
  };
}
