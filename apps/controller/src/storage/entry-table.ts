import type {
  AttemptLogEntry,
  GapLogEntry,
  LogEntry,
} from '@gatepost/protocol';

interface EntryMetadata {
  gateId: string;
  /** Set until a batch contains the entry. */
  isUnreported?: true;
}

export type StoredEntry = LogEntry & EntryMetadata;
export type StoredAttempt = AttemptLogEntry & EntryMetadata;
export type StoredGap = GapLogEntry & EntryMetadata;

/** The `count` of a gap whose entries were lost instead of evicted. */
export const UNKNOWN_GAP_COUNT = 0;

type DenialGroup = Pick<
  StoredAttempt,
  'gateId' | 'userId' | 'shareId' | 'reason' | 'action' | 'isTimeUncertain'
>;

/** The event log in memory, indexed so that adding an entry needs no scan. */
export interface EntryTable {
  /** In ascending `sequence`. */
  listEntries(): IteratorObject<StoredEntry>;
  countAttempts(): number;
  /** Returns the current version of `attempt`, whatever its sequence. */
  findAttempt(attempt: StoredAttempt): StoredAttempt | undefined;
  findOldestDenial(): StoredAttempt | undefined;
  findOldestOpen(): StoredAttempt | undefined;
  findLatestDenial(group: DenialGroup): StoredAttempt | undefined;
  findEvictionGap(gateId: string): StoredGap | undefined;
  /** `entry.sequence` must not be below that of any stored entry. */
  putEntry(entry: StoredEntry): void;
  markReported(sequence: number): void;
  deleteEntry(sequence: number): void;
}

function getGroupKey(group: DenialGroup): string {
  const { gateId, userId, shareId, reason, action } = group;
  const isTimeUncertain = group.isTimeUncertain ?? false;
  return [gateId, userId, shareId, reason, action, isTimeUncertain].join('/');
}

function getAttemptKey(attempt: StoredAttempt): string {
  const { gateId, userId, requestId, occurredAtMs } = attempt;
  const denialReason = isDenial(attempt) ? attempt.reason : null;
  return [gateId, userId, requestId, occurredAtMs, denialReason].join('/');
}

/** An attempt that may have moved the gate counts as an open. */
function isDenial({ result, reason }: StoredAttempt): boolean {
  return result !== 'opened' && reason !== 'outcome_unknown';
}

export function createEntryTable(): EntryTable {
  const entries = new Map<number, StoredEntry>();
  const attempts = new Map<string, StoredAttempt>();
  const opens = new Set<StoredAttempt>();
  const denials = new Set<StoredAttempt>();
  const latestDenials = new Map<string, StoredAttempt>();
  const gaps = new Map<string, StoredGap>();

  function deleteEntry(sequence: number): void {
    const entry = entries.get(sequence);
    if (entry === undefined) return;
    entries.delete(sequence);
    if (entry.type === 'gap') {
      if (gaps.get(entry.gateId) === entry) gaps.delete(entry.gateId);
      return;
    }
    attempts.delete(getAttemptKey(entry));
    if (denials.delete(entry)) {
      const groupKey = getGroupKey(entry);
      if (latestDenials.get(groupKey) === entry) latestDenials.delete(groupKey);
    } else {
      opens.delete(entry);
    }
  }

  return {
    listEntries: () => entries.values(),
    countAttempts: () => opens.size + denials.size,
    findAttempt: (attempt) => attempts.get(getAttemptKey(attempt)),
    findOldestDenial: () => denials.values().next().value,
    findOldestOpen: () => opens.values().next().value,
    findLatestDenial: (group) => latestDenials.get(getGroupKey(group)),
    findEvictionGap: (gateId) => gaps.get(gateId),
    deleteEntry,

    markReported(sequence) {
      delete entries.get(sequence)?.isUnreported;
    },

    putEntry(entry) {
      deleteEntry(entry.sequence);
      entries.set(entry.sequence, entry);
      if (entry.type === 'gap') {
        if (entry.count !== UNKNOWN_GAP_COUNT) gaps.set(entry.gateId, entry);
        return;
      }
      attempts.set(getAttemptKey(entry), entry);
      if (isDenial(entry)) {
        denials.add(entry);
        latestDenials.set(getGroupKey(entry), entry);
      } else {
        opens.add(entry);
      }
    },
  };
}
