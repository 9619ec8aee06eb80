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

export type AttemptFields = Omit<StoredAttempt, 'type' | 'sequence' | 'count'>;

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
  prepareInsertion(attempt: AttemptFields): EntryInsertion;
  recordDenial(attempt: AttemptFields): void;
  /** Logs `attempt` again under a new sequence, also if it was already deleted. */
  updateAttempt(attempt: StoredAttempt, changes: Partial<StoredAttempt>): void;
  isEmpty(): boolean;
  listGateIds(): Set<string>;
  readPage(
    gateId: string,
    afterSequence: number,
    maxEntryCount?: number
  ): LogPage;
  deleteRange(range: LogRange): void;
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
    const gap = entryTable.findEvictionGap(open.gateId);
    return {
      deletedSequences: gap ? [open.sequence, gap.sequence] : [open.sequence],
      gap: {
        type: 'gap',
        gateId: open.gateId,
        gapId: gap?.gapId ?? createUuid(getRandomBytes),
        sequence: counters.lastSequence + 1,
        occurredAtMs: gap?.occurredAtMs ?? open.occurredAtMs,
        count: (gap?.count ?? 0) + 1,
        isUnreported: true,
      },
    };
  }

  function prepareInsertion(attempt: AttemptFields): EntryInsertion {
    const { deletedSequences, gap } = prepareEviction();
    const sequence = (gap?.sequence ?? counters.lastSequence) + 1;
    const entry: StoredAttempt = {
      ...attempt,
      type: 'attempt',
      sequence,
      count: 1,
      isUnreported: true,
    };
    return {
      entry,
      change: { deletedSequences, entries: gap ? [gap, entry] : [entry] },
    };
  }

  // The server merges reports by `requestId`, so a denial whose request later
  // opened would hide every denial counted in it.
  function findGroupEntry(attempt: AttemptFields): StoredAttempt | undefined {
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

  function updateAttempt(
    attempt: StoredAttempt,
    changes: Partial<StoredAttempt>
  ): void {
    const entry = entryTable.findAttempt(attempt) ?? attempt;
    const sequence = counters.lastSequence + 1;
    journal.commitChange({
      deletedSequences: [entry.sequence],
      entries: [{ ...entry, ...changes, sequence, isUnreported: true }],
    });
  }

  return {
    prepareInsertion,
    updateAttempt,

    recordDenial(attempt) {
      const entry = findGroupEntry(attempt);
      if (entry === undefined) {
        // A denial never overwrites an open.
        if (isLogFull() && !entryTable.findOldestDenial()) return;
        journal.commitChange(prepareInsertion(attempt).change);
      } else if (entry.requestId !== attempt.requestId) {
        updateAttempt(entry, { count: entry.count + 1 });
      }
    },

    isEmpty: () => entryTable.listEntries().next().done === true,

    listGateIds: () =>
      new Set(entryTable.listEntries().map(({ gateId }) => gateId)),

    readPage(gateId, afterSequence, maxEntryCount = MAX_EVENTS_PER_BATCH) {
      // A power cut must not undo an entry once it has been reported.
      journal.flushChanges();
      const entries = listEntriesAfter(gateId, afterSequence)
        .take(maxEntryCount + 1)
        .toArray();
      const [nextEntry] = entries.splice(maxEntryCount);
      const reportedSequences = entries
        .filter(({ isUnreported }) => isUnreported)
        .map(({ sequence }) => sequence);
      if (reportedSequences.length > 0) {
        journal.appendChange({ reportedSequences });
      }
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
      // After lost writes, an older acknowledgement can name reused sequences.
      const deletedSequences = listEntriesAfter(gateId, afterSequence)
        .filter(
          (entry) => entry.sequence <= lastSequence && !entry.isUnreported
        )
        .map(({ sequence }) => sequence)
        .toArray();
      if (deletedSequences.length > 0) {
        journal.appendChange({ deletedSequences });
      }
    },

    deleteAllEntries() {
      const deletedSequences = entryTable
        .listEntries()
        .map(({ sequence }) => sequence)
        .toArray();
      if (deletedSequences.length > 0) {
        journal.commitChange({ deletedSequences });
      }
    },
  };
}
