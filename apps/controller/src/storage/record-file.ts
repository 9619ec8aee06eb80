// A record file is UTF-8 text with one record per line: the CRC-32 of the JSON
// in 8 hexadecimal digits, a space, and the JSON. The first record is a header.
import { crc32 } from 'node:zlib';
import type { FileStorage } from '../ports/file-storage.ts';

/** Raise it with any change to a record, and migrate in `readRecords`. */
const STORAGE_FORMAT_VERSION = 1;

const CHECKSUM_LENGTH = 8;

interface Header {
  formatVersion: number;
}

export class StorageError extends Error {
  override name = 'StorageError';
}

/** Every method throws `StorageError` on failure. */
export interface RecordFile<T> {
  /** Returns null for a missing file. Skips the lines of a torn append. */
  readRecords(): T[] | null;
  replaceRecords(records: T[]): void;
  appendRecords(records: T[], options: { isDurable: boolean }): void;
}

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

function computeChecksum(json: string): string {
  return crc32(json).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

// The leading line feed ends any torn line that an earlier append left.
function encodeRecords(records: unknown[]): Uint8Array {
  const lines = records.map((record) => {
    const json = JSON.stringify(record);
    return `\n${computeChecksum(json)} ${json}\n`;
  });
  return textEncoder.encode(lines.join(''));
}

function decodeRecords(content: Uint8Array): unknown[] {
  return textDecoder
    .decode(content)
    .split('\n')
    .flatMap((line): unknown[] => {
      const json = line.slice(CHECKSUM_LENGTH + 1);
      const isIntact = json !== '' && line.startsWith(computeChecksum(json));
      return isIntact ? [JSON.parse(json)] : [];
    });
}

export function openRecordFile<T>(
  storage: FileStorage,
  fileName: string
): RecordFile<T> {
  function runOperation<Result>(operation: () => Result): Result {
    try {
      return operation();
    } catch (cause) {
      const message = `access to file "${fileName}" failed: ${String(cause)}`;
      throw new StorageError(message);
    }
  }

  return {
    readRecords() {
      const content = runOperation(() => storage.readFile(fileName));
      if (content === null) return null;
      const [header, ...records] = decodeRecords(content);
      const version = (header as Partial<Header> | undefined)?.formatVersion;
      if (version !== undefined && version !== STORAGE_FORMAT_VERSION) {
        throw new StorageError(
          `file "${fileName}" has formatVersion ${version}, expected ${STORAGE_FORMAT_VERSION}`
        );
      }
      // Every file is created atomically with a header and a record.
      if (version === undefined || records.length === 0) {
        throw new StorageError(`file "${fileName}" is corrupt`);
      }
      return records as T[];
    },

    replaceRecords(records) {
      const header: Header = { formatVersion: STORAGE_FORMAT_VERSION };
      const content = encodeRecords([header, ...records]);
      runOperation(() => storage.replaceFile(fileName, content));
    },

    appendRecords(records, options) {
      const content = encodeRecords(records);
      runOperation(() => storage.appendToFile(fileName, content, options));
    },
  };
}
