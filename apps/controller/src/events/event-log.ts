import {
  createUuid,
  HOUR_MS,
  MAX_EVENTS_PER_BATCH,
  type LogRange,
  type RandomSource,
} from '@gatepost/protocol';
import type {
  StoredAttempt,
  StoredEntry,
  StoredGap,
} from '../storage/entry-table.ts';
import type { Journal } from '../storage/journal.ts';

export const EVENT_LOG_CAPACITY = 10_000;
/** Denials of one person for one reason share an entry for this long. */
export const DENIAL_GROUPING_MS = HOUR_MS;

export type Attempt = Omit<StoredAttempt, 'type' | 'sequence' | 'count'>;

export interface EntryInsertion {
  entry: StoredAttempt;
  /** Adds `entry`, with any eviction that a full log needs. */
  change: { deletedSequences?: number[]; entries: StoredEntry[] };
}

export interface LogPage {
  entries: StoredEntry[];
  lastSequence: number;
  hasMore: boolean;
}

export interface EventLog {
  /** The caller commits the change, together with the request's record. */
  prepareInsertion(attempt: Attempt): EntryInsertion;
  /** @throws StorageError */
  recordDenial(attempt: Attempt): void;
  isEmpty(): boolean;
  listGateIds(): Set<string>;
  /** @throws StorageError */
  readPage(gateId: string, afterSequence: number): LogPage;
  deleteRange(range: LogRange): void;
  /** @throws StorageError */
  deleteAllEntries(): void;
}

export function createEventLog(
  journal: Journal,
  getRandomBytes: RandomSource
): EventLog {
  const { entryTable, requestTable, counters } = journal;

  function isLogFull(): boolean {
    return entryTable.countAttempts() >= EVENT_LOG_CAPACITY;
  }

  function prepareEviction(): { deletedSequences?: number[]; gap?: StoredGap } {
    if (!isLogFull()) return {};
    const denial = entryTable.findOldestDenial();
    if (denial) return { deletedSequences: [denial.sequence] };
    const open = entryTable.findOldestOpen();
    if (!open) return {};
    const gap = entryTable.findGap(open.gateId);
    return {
      deletedSequences: gap ? [open.sequence, gap.sequence] : [open.sequence],
      gap: {
        type: 'gap',
        gateId: open.gateId,
        gapId: gap?.gapId ?? createUuid(getRandomBytes),
        sequence: counters.lastSequence + 1,
        occurredAtMs: gap?.occurredAtMs ?? open.occurredAtMs,
        count: (gap?.count ?? 0) + 1,
      },
    };
  }

  function prepareInsertion(attempt: Attempt): EntryInsertion {
    const { deletedSequences, gap } = prepareEviction();
    const sequence = (gap?.sequence ?? counters.lastSequence) + 1;
    const entry = { ...attempt, type: 'attempt' as const, sequence, count: 1 };
    return {
      entry,
      change: { deletedSequences, entries: gap ? [gap, entry] : [entry] },
    };
  }

  // The server merges reports by `requestId`, so a denial whose request later
  // opened would hide every denial counted in it.
  function findGroupEntry(attempt: Attempt): StoredAttempt | undefined {
    const entry = entryTable.findLatestDenial(attempt);
    return entry &&
      Math.abs(attempt.occurredAtMs - entry.occurredAtMs) <
        DENIAL_GROUPING_MS &&
      !requestTable.findRequest(entry)
      ? entry
      : undefined;
  }

  function listEntriesAfter(
    gateId: string,
    afterSequence: number
  ): IteratorObject<StoredEntry> {
    return entryTable
      .listEntries()
      .filter(
        (entry) => entry.sequence > afterSequence && entry.gateId === gateId
      );
  }

  return {
    prepareInsertion,

    recordDenial(attempt) {
      const entry = findGroupEntry(attempt);
      if (entry === undefined) {
        // A denial never overwrites an open.
        if (isLogFull() && !entryTable.findOldestDenial()) return;
        journal.commitChange(prepareInsertion(attempt).change);
      } else if (entry.requestId !== attempt.requestId) {
        const sequence = counters.lastSequence + 1;
        journal.commitChange({
          deletedSequences: [entry.sequence],
          entries: [{ ...entry, sequence, count: entry.count + 1 }],
        });
      }
    },

    isEmpty: () => entryTable.listEntries().next().done === true,

    listGateIds: () =>
      new Set(entryTable.listEntries().map(({ gateId }) => gateId)),

    readPage(gateId, afterSequence) {
      // A power cut must not undo an entry once it has been reported.
      journal.flushChanges();
      const entries = listEntriesAfter(gateId, afterSequence)
        .take(MAX_EVENTS_PER_BATCH + 1)
        .toArray();
      const [nextEntry] = entries.splice(MAX_EVENTS_PER_BATCH);
      return {
        entries,
        lastSequence: nextEntry
          ? nextEntry.sequence - 1
          : Math.max(afterSequence, counters.lastSequence),
        hasMore: nextEntry !== undefined,
      };
    },

    // Not flushed: after a power cut the entries are reported a second time.
    deleteRange({ gateId, afterSequence, lastSequence }) {
      const deletedSequences = listEntriesAfter(gateId, afterSequence)
        .map(({ sequence }) => sequence)
        .filter((sequence) => sequence <= lastSequence)
        .toArray();
      if (deletedSequences.length > 0) {
        journal.appendChange({ deletedSequences });
      }
    },

    deleteAllEntries() {
      const entries = entryTable.listEntries();
      journal.commitChange({
        deletedSequences: entries.map(({ sequence }) => sequence).toArray(),
      });
    },
  };
}
