import { createTimer, SECOND_MS } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import {
  createEntryTable,
  type EntryTable,
  type StoredEntry,
} from './entry-table.ts';
import { openRecordFile } from './record-file.ts';
import {
  createRequestTable,
  type RequestKey,
  type RequestTable,
  type StoredRequest,
} from './request-table.ts';

export interface JournalCounters {
  /** The highest log sequence number ever assigned. */
  lastSequence: number;
  /** The real time is not before this. */
  timeBoundMs: number;
  /** Wall time of the latest confirmed pulse; zero before the first. */
  lastPulseAtMs: number;
}

/** One record of the journal. It is applied completely or not at all. */
export interface JournalChange {
  deletedSequences?: number[];
  entries?: StoredEntry[];
  deletedRequest?: RequestKey;
  request?: StoredRequest;
  counters?: Partial<JournalCounters>;
}

/** The state that an open changes, held in memory and in an append-only file. */
export interface Journal {
  readonly entryTable: Omit<EntryTable, 'putEntry' | 'deleteEntry'>;
  readonly requestTable: Omit<RequestTable, 'putRequest' | 'deleteRequest'>;
  readonly counters: Readonly<JournalCounters>;
  /** One durable append. On `StorageError` the change is not applied. */
  commitChange(change: JournalChange): void;
  /** Never throws. A power cut before the next flush may undo the change. */
  appendChange(change: JournalChange): void;
  /** Makes every applied change durable, or throws `StorageError`. */
  flushChanges(): void;
  scheduleFlush(): void;
}

/** Long enough for a phone to read its result before the fsync starts. */
const FLUSH_DELAY_MS = 200;
// Compaction rewrites the whole file, so it waits for a period without changes.
export const COMPACTION_IDLE_MS = 10 * SECOND_MS;
const MIN_OBSOLETE_RECORD_COUNT = 1000;
const MAX_OBSOLETE_RECORD_COUNT = 50_000;

export function openJournal({
  storage,
  clock,
  logger,
}: Pick<ControllerAdapters, 'storage' | 'clock' | 'logger'>): Journal {
  const file = openRecordFile<JournalChange>(storage, 'journal');
  const entryTable = createEntryTable();
  const requestTable = createRequestTable();
  const counters = { lastSequence: 0, timeBoundMs: 0, lastPulseAtMs: 0 };
  const flushTimer = createTimer(clock, () => attemptWrite(flushChanges));
  const compactionTimer = createTimer(clock, () => attemptWrite(rewriteFile));
  let recordCount = 0;
  /** After a failed append the file's content is unknown until a rewrite. */
  let fileState: 'flushed' | 'unflushed' | 'unknown' = 'flushed';

  function applyChange(change: JournalChange): void {
    Object.assign(counters, change.counters);
    for (const sequence of change.deletedSequences ?? []) {
      entryTable.deleteEntry(sequence);
    }
    for (const entry of change.entries ?? []) {
      entryTable.putEntry(entry);
      counters.lastSequence = Math.max(counters.lastSequence, entry.sequence);
    }
    if (change.deletedRequest)
      requestTable.deleteRequest(change.deletedRequest);
    if (change.request) requestTable.putRequest(change.request);
    recordCount += 1;
  }

  function rewriteFile(): void {
    const snapshot: JournalChange[] = [
      { counters },
      ...entryTable.listEntries().map((entry) => ({ entries: [entry] })),
      ...requestTable.listRequests().map((request) => ({ request })),
    ];
    file.replaceRecords(snapshot);
    recordCount = snapshot.length;
    fileState = 'flushed';
  }

  function appendToFile(changes: JournalChange[], isDurable: boolean): void {
    const wasUnknown = fileState === 'unknown';
    fileState = 'unknown';
    file.appendRecords(changes, { isDurable });
    if (!wasUnknown) fileState = isDurable ? 'flushed' : 'unflushed';
  }

  function flushChanges(): void {
    if (fileState === 'unknown') rewriteFile();
    else if (fileState === 'unflushed') appendToFile([], true);
  }

  function attemptWrite(runWrite: () => void): void {
    try {
      runWrite();
    } catch (error) {
      logger.error({ err: error }, 'journal write failed');
    }
  }

  function scheduleCompaction(): void {
    const liveCount = entryTable.countAttempts() + requestTable.countRequests();
    const obsoleteCount = recordCount - liveCount;
    if (obsoleteCount < Math.max(MIN_OBSOLETE_RECORD_COUNT, liveCount)) return;
    const isOverdue = obsoleteCount >= MAX_OBSOLETE_RECORD_COUNT;
    compactionTimer.restartTimer(isOverdue ? 0 : COMPACTION_IDLE_MS);
  }

  const storedChanges = file.readRecords();
  if (storedChanges === null) rewriteFile();
  else storedChanges.forEach(applyChange);

  return {
    entryTable,
    requestTable,
    counters,
    flushChanges,
    scheduleFlush: () => flushTimer.startTimer(FLUSH_DELAY_MS),

    commitChange(change) {
      appendToFile([change], true);
      applyChange(change);
      scheduleCompaction();
    },

    appendChange(change) {
      attemptWrite(() => appendToFile([change], false));
      applyChange(change);
      scheduleCompaction();
    },
  };
}
