import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openClaimStore, type ClaimStore } from './claim-store.ts';
import { openIdentity, type Identity } from './identity.ts';
import { openJournal, type Journal } from './journal.ts';
import {
  createStorageMonitor,
  type StorageMonitor,
} from './storage-monitor.ts';

export interface StoredState {
  identity: Identity;
  claimStore: ClaimStore;
  journal: Journal;
  storageMonitor: Pick<StorageMonitor, 'getFault' | 'subscribeToFault'>;
}

/**
 * Loads the state files, and creates or repairs those that need it.
 *
 * @throws StorageError If a file has a newer format.
 */
export function openStoredState(
  adapters: Pick<
    ControllerAdapters,
    | 'controllerId'
    | 'storage'
    | 'primitives'
    | 'getRandomBytes'
    | 'clock'
    | 'rtc'
    | 'logger'
  >
): StoredState {
  const storageMonitor = createStorageMonitor(adapters);
  const { identity, isFirstStart } = openIdentity(adapters, storageMonitor);
  const claimStore = openClaimStore(adapters, storageMonitor, isFirstStart);
  const gateId = claimStore.getClaim()?.ticket.gateId ?? null;
  const journal = openJournal(adapters, storageMonitor, gateId);
  return { identity, claimStore, journal, storageMonitor };
}
