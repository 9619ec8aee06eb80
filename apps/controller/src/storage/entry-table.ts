import type {
  AttemptLogEntry,
  GapLogEntry,
  LogEntry,
} from '@gatepost/protocol';

export type StoredEntry = LogEntry & { gateId: string };
export type StoredAttempt = AttemptLogEntry & { gateId: string };
export type StoredGap = GapLogEntry & { gateId: string };

type DenialGroup = Pick<
  StoredAttempt,
  'gateId' | 'userId' | 'shareId' | 'reason'
>;

/** The event log in memory, indexed so that adding an entry needs no scan. */
export interface EntryTable {
  /** In ascending `sequence`. */
  listEntries(): IteratorObject<StoredEntry>;
  countAttempts(): number;
  findOldestDenial(): StoredAttempt | undefined;
  findOldestOpen(): StoredAttempt | undefined;
  findLatestDenial(group: DenialGroup): StoredAttempt | undefined;
  findGap(gateId: string): StoredGap | undefined;
  /** `entry.sequence` must not be below that of any stored entry. */
  putEntry(entry: StoredEntry): void;
  deleteEntry(sequence: number): void;
}

function getGroupKey({ gateId, userId, shareId, reason }: DenialGroup): string {
  return `${gateId}/${userId}/${shareId}/${reason}`;
}

/** An attempt that may have moved the gate counts as an open. */
function isDenial({ result, reason }: StoredAttempt): boolean {
  return result !== 'opened' && reason !== 'outcome_unknown';
}

export function createEntryTable(): EntryTable {
  const entries = new Map<number, StoredEntry>();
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
    } else if (denials.delete(entry)) {
      const groupKey = getGroupKey(entry);
      if (latestDenials.get(groupKey) === entry) latestDenials.delete(groupKey);
    } else {
      opens.delete(entry);
    }
  }

  return {
    listEntries: () => entries.values(),
    countAttempts: () => opens.size + denials.size,
    findOldestDenial: () => denials.values().next().value,
    findOldestOpen: () => opens.values().next().value,
    findLatestDenial: (group) => latestDenials.get(getGroupKey(group)),
    findGap: (gateId) => gaps.get(gateId),
    deleteEntry,

    putEntry(entry) {
      deleteEntry(entry.sequence);
      entries.set(entry.sequence, entry);
      if (entry.type === 'gap') {
        gaps.set(entry.gateId, entry);
      } else if (isDenial(entry)) {
        denials.add(entry);
        latestDenials.set(getGroupKey(entry), entry);
      } else {
        opens.add(entry);
      }
    },
  };
}
