import { isDeepStrictEqual } from 'node:util';
import type { FileStorage } from '../ports/file-storage.ts';
import { openRecordFile, StorageError } from './record-file.ts';

/** One record, stored in `fileName` and in `fileName.copy`. */
export interface MirroredFile<T> {
  /** The record at the time of opening; null if neither file is intact. */
  readonly initialRecord: T | null;
  /** Whether either file was corrupt or unreadable, or only the copy existed. */
  readonly wasDamaged: boolean;
  /** Writes each file that does not hold `record` yet. A failed write throws. */
  writeRecord(record: T): void;
}

/** @throws StorageError For another format version, or if no file can be read. */
export function openMirroredFile<T>(
  storage: FileStorage,
  fileName: string
): MirroredFile<T> {
  // The primary is written first, so it is never older than the copy.
  const replicas = [fileName, `${fileName}.copy`].map((replicaName) => {
    const file = openRecordFile<T>(storage, replicaName);
    const { status, records } = file.readContent();
    return { file, status, record: status === 'intact' ? records[0] : null };
  });
  const statuses = replicas.map(({ status }) => status);
  const intactIndex = statuses.indexOf('intact');
  const isUnreadable = statuses.includes('unreadable');
  // A read error can be transient, so the next start may find the record intact.
  if (intactIndex < 0 && isUnreadable) {
    throw new StorageError(`file "${fileName}" has no readable copy`);
  }

  return {
    initialRecord: replicas[intactIndex]?.record ?? null,
    wasDamaged: intactIndex > 0 || isUnreadable || statuses.includes('damaged'),

    writeRecord(record) {
      for (const replica of replicas) {
        if (isDeepStrictEqual(replica.record, record)) continue;
        // A replacement that throws may still have taken effect.
        replica.record = null;
        replica.file.replaceRecords([record]);
        replica.record = record;
      }
    },
  };
}
