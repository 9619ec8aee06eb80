import { DAY_MS } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openClaimStore, type ClaimStore } from './claim-store.ts';
import { openIdentity, type Identity } from './identity.ts';
import { openJournal, type Journal } from './journal.ts';
import {
  createStorageMonitor,
  type StorageMonitor,
} from './storage-monitor.ts';

/** The owner of a gate without Wi-Fi learns of a fault only at their next visit. */
export const STORAGE_FAULT_RETENTION_MS = 30 * DAY_MS;

export interface StoredState {
  identity: Identity;
  claimStore: ClaimStore;
  journal: Journal;
  storageMonitor: Pick<StorageMonitor, 'getFault' | 'subscribeToFault'>;
}

/**
 * Loads the state files, and creates or repairs those that need it.
 *
 * @throws StorageError For a newer format, or unreadable keys or claim.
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
  const timeMs = adapters.rtc.readTimeMs() ?? journal.counters.timeBoundMs;
  if (storageMonitor.getFault() === 'damaged') {
    const storageFaultUntilMs = timeMs + STORAGE_FAULT_RETENTION_MS;
    journal.commitChange({ counters: { storageFaultUntilMs } });
  } else if (timeMs < journal.counters.storageFaultUntilMs) {
    storageMonitor.restoreDamageFault();
  }
  return { identity, claimStore, journal, storageMonitor };
}
