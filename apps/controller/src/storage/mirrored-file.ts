import { isDeepStrictEqual } from 'node:util';
import type { FileStorage } from '../ports/file-storage.ts';
import {
  openRecordFile,
  StorageError,
  type FileContent,
  type RecordFile,
} from './record-file.ts';

/** One record, stored in `fileName` and in `fileName.copy`. */
export interface MirroredFile<T> {
  /** The record at the time of opening; null if neither file is intact. */
  readonly initialRecord: T | null;
  /** Whether either file was corrupt or unreadable, or only the copy existed. */
  readonly wasDamaged: boolean;
  /** Writes each file that does not hold `record` yet. A failed write throws. */
  writeRecord(record: T): void;
}

interface Replica<T> {
  file: RecordFile<T>;
  status: FileContent<T>['status'];
  record: T | null;
}

/** The primary is written first, so it is never older than the copy. */
function getReplicaNames(fileName: string): string[] {
  return [fileName, `${fileName}.copy`];
}

function readReplicas<T>(storage: FileStorage, fileName: string): Replica<T>[] {
  return getReplicaNames(fileName).map((replicaName) => {
    const file = openRecordFile<T>(storage, replicaName);
    const {
      status,
      records: [record = null],
    } = file.readContent();
    return { file, status, record: status === 'intact' ? record : null };
  });
}

function areReplicasUnreadable<T>(replicas: Replica<T>[]): boolean {
  const statuses = replicas.map(({ status }) => status);
  return statuses.includes('unreadable') && !statuses.includes('intact');
}

/** Whether a read error may hide the only intact replica. */
export function isMirroredFileUnreadable(
  storage: FileStorage,
  fileName: string
): boolean {
  return areReplicasUnreadable(readReplicas(storage, fileName));
}

/** Empties both replicas, which then open as damaged. */
export function eraseMirroredFile(
  storage: FileStorage,
  fileName: string
): void {
  for (const replicaName of getReplicaNames(fileName)) {
    storage.replaceFile(replicaName, new Uint8Array());
  }
}

/** @throws StorageError For another format version, or if no file can be read. */
export function openMirroredFile<T>(
  storage: FileStorage,
  fileName: string
): MirroredFile<T> {
  const replicas = readReplicas<T>(storage, fileName);
  if (areReplicasUnreadable(replicas)) {
    throw new StorageError(`file "${fileName}" has no readable copy`);
  }
  const statuses = replicas.map(({ status }) => status);
  const intactIndex = statuses.indexOf('intact');

  return {
    initialRecord: replicas[intactIndex]?.record ?? null,
    wasDamaged:
      intactIndex > 0 ||
      statuses.includes('unreadable') ||
      statuses.includes('damaged'),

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
