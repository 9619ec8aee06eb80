import {
  createTimer,
  REQUEST_ID_REUSE_MS,
  SECOND_MS,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import {
  createEntryTable,
  type EntryTable,
  type StoredEntry,
} from './entry-table.ts';
import { createLossGap } from './journal-loss.ts';
import { openRecordFile } from './record-file.ts';
import {
  createRequestTable,
  type RequestKey,
  type RequestTable,
  type StoredRequest,
} from './request-table.ts';
import type { StorageMonitor } from './storage-monitor.ts';

export interface JournalCounters {
  /** The highest log sequence number ever assigned. */
  lastSequence: number;
  /** The real time is not before this. */
  timeBoundMs: number;
  /** Wall time at which a toggle motor's travel ends. */
  travelEndsAtMs: number;
  /** Whether a pulse moved nothing, and the sensor has not changed since. */
  isSensorSuspect: boolean;
  /** Whether a phone may still repeat a request that the file does not hold. */
  hasLostRequests: boolean;
  /** Wall time until which a start reports an earlier start's storage fault. */
  storageFaultUntilMs: number;
}

/** One record of the journal. It is applied completely or not at all. */
export interface JournalChange {
  deletedSequences?: number[];
  entries?: StoredEntry[];
  reportedSequences?: number[];
  deletedRequest?: RequestKey;
  request?: StoredRequest;
  counters?: Partial<JournalCounters>;
}

/**
 * The state that an open changes, held in memory and in an append-only file.
 * No method throws: while writes fail, changes apply in memory only.
 */
export interface Journal {
  readonly entryTable: Omit<
    EntryTable,
    'putEntry' | 'markReported' | 'deleteEntry'
  >;
  readonly requestTable: Omit<RequestTable, 'putRequest' | 'deleteRequest'>;
  readonly counters: Readonly<JournalCounters>;
  /**
   * The period before now for which `requestTable` is known to be complete:
   * `Infinity`, or the uptime if the previous run's requests may be lost.
   */
  getRequestHistoryMs(): number;
  /** One durable append. */
  commitChange(change: JournalChange): void;
  /** A power cut before the next flush may undo the change. */
  appendChange(change: JournalChange): void;
  /** Makes every applied change durable. */
  flushChanges(): void;
  scheduleFlush(): void;
}

const FILE_NAME = 'journal';
/** Long enough for a phone to read its result before the fsync starts. */
const FLUSH_DELAY_MS = 200;
// Compaction rewrites the whole file, so it waits for a period without changes.
export const COMPACTION_IDLE_MS = 10 * SECOND_MS;
const MIN_OBSOLETE_RECORD_COUNT = 1000;
const MAX_OBSOLETE_RECORD_COUNT = 50_000;

/**
 * @param gateId The claimed gate, whose log receives a gap if records are lost.
 * @throws StorageError If the file has another format version.
 */
export function openJournal(
  adapters: Pick<
    ControllerAdapters,
    'storage' | 'clock' | 'rtc' | 'getRandomBytes'
  >,
  monitor: StorageMonitor,
  gateId: string | null
): Journal {
  const { storage, clock } = adapters;
  const file = openRecordFile<JournalChange>(storage, FILE_NAME);
  const entryTable = createEntryTable();
  const requestTable = createRequestTable();
  const counters: JournalCounters = {
    lastSequence: 0,
    timeBoundMs: 0,
    travelEndsAtMs: 0,
    isSensorSuspect: false,
    hasLostRequests: false,
    storageFaultUntilMs: 0,
  };
  const startedAtMs = clock.getMonotonicMs();
  const flushTimer = createTimer(clock, flushChanges);
  const compactionTimer = createTimer(clock, () =>
    monitor.attemptWrite('compaction', rewriteFile)
  );
  const lostRequestsTimer = createTimer(clock, () =>
    storeChange({ counters: { hasLostRequests: false } }, true)
  );
  let recordCount = 0;
  /** After a failed append the file's content is unknown until a rewrite. */
  let fileState: 'flushed' | 'unflushed' | 'unknown' = 'flushed';

  function getUptimeMs(): number {
    return clock.getMonotonicMs() - startedAtMs;
  }

  function applyChange(change: JournalChange): void {
    Object.assign(counters, change.counters);
    for (const sequence of change.deletedSequences ?? []) {
      entryTable.deleteEntry(sequence);
    }
    for (const entry of change.entries ?? []) {
      entryTable.putEntry(entry);
      counters.lastSequence = Math.max(counters.lastSequence, entry.sequence);
    }
    for (const sequence of change.reportedSequences ?? []) {
      entryTable.markReported(sequence);
    }
    if (change.deletedRequest)
      requestTable.deleteRequest(change.deletedRequest);
    if (change.request) requestTable.putRequest(change.request);
    recordCount += 1;
  }

  function markRequestsLost(): void {
    const remainingMs = REQUEST_ID_REUSE_MS - getUptimeMs();
    if (remainingMs <= 0) return;
    counters.hasLostRequests = true;
    lostRequestsTimer.startTimer(remainingMs);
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

  /** `changes` must already be applied, because a retry writes a snapshot. */
  function writeChanges(changes: JournalChange[], isDurable: boolean): boolean {
    const isWritten = monitor.attemptWrite(FILE_NAME, () => {
      if (fileState === 'unknown') return rewriteFile();
      fileState = 'unknown';
      file.appendRecords(changes, { isDurable });
      fileState = isDurable ? 'flushed' : 'unflushed';
    });
    // A medium that fails now may also have failed before the restart.
    if (!isWritten) markRequestsLost();
    return isWritten;
  }

  function flushChanges(): void {
    if (fileState !== 'flushed') writeChanges([], true);
  }

  function scheduleFlush(): void {
    flushTimer.startTimer(FLUSH_DELAY_MS);
  }

  function scheduleCompaction(): void {
    const liveCount = entryTable.countAttempts() + requestTable.countRequests();
    const obsoleteCount = recordCount - liveCount;
    if (obsoleteCount < Math.max(MIN_OBSOLETE_RECORD_COUNT, liveCount)) return;
    const isOverdue = obsoleteCount >= MAX_OBSOLETE_RECORD_COUNT;
    compactionTimer.restartTimer(isOverdue ? 0 : COMPACTION_IDLE_MS);
  }

  function storeChange(change: JournalChange, isDurable: boolean): void {
    applyChange(change);
    // An open must not wait for a medium that is known to fail.
    if (fileState === 'unknown') scheduleFlush();
    else if (writeChanges([change], isDurable)) scheduleCompaction();
  }

  /** Returns false if a skipped sequence shows that a durable record is lost. */
  function replayChanges(changes: JournalChange[]): boolean {
    let isContiguous = true;
    for (const change of changes) {
      const sequence = change.entries?.[0]?.sequence ?? 0;
      if (sequence > counters.lastSequence + 1) isContiguous = false;
      applyChange(change);
    }
    return isContiguous;
  }

  function loadFile(): void {
    const { status, records } = file.readContent();
    const isIntact = replayChanges(records) && status === 'intact';
    if (!isIntact && (status !== 'missing' || gateId !== null)) {
      monitor.reportDamage(FILE_NAME);
    }
    if (counters.hasLostRequests) markRequestsLost();
    // The empty record tests the medium: if it fails, the previous run's did too.
    if (isIntact && writeChanges([{}], true)) return;
    if (gateId !== null) {
      applyChange({ entries: [createLossGap(adapters, gateId, counters)] });
      markRequestsLost();
    }
    fileState = 'unknown';
    flushChanges();
  }

  loadFile();

  return {
    entryTable,
    requestTable,
    counters,
    flushChanges,
    scheduleFlush,
    commitChange: (change) => storeChange(change, true),
    appendChange: (change) => storeChange(change, false),
    getRequestHistoryMs: () =>
      counters.hasLostRequests ? getUptimeMs() : Infinity,
  };
}
