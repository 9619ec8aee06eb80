// A record file is UTF-8 text with one record per line: the CRC-32 of the JSON
// in 8 hexadecimal digits, a space, and the JSON. The first record is a header.
import { crc32 } from 'node:zlib';
import type { FileStorage } from '../ports/file-storage.ts';

/** Increment it when older firmware would misread a record, and migrate in `readContent`. */
const STORAGE_FORMAT_VERSION = 1;

const CHECKSUM_LENGTH = 8;
const READ_ATTEMPT_COUNT = 3;

interface Header {
  formatVersion: number;
  /** The records that were written atomically with this header. */
  recordCount: number;
}

export class StorageError extends Error {
  override name = 'StorageError';
}

export interface FileContent<T> {
  /** A torn append does not count as damage. */
  status: 'intact' | 'missing' | 'damaged' | 'unreadable';
  /** Every record with a valid checksum. */
  records: T[];
}

export interface RecordFile<T> {
  /** @throws StorageError If the file has another format version. */
  readContent(): FileContent<T>;
  /** First appends `.damaged` to the name of a damaged or unreadable file. */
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

/** A line with an invalid checksum decodes to undefined. */
function decodeLines(content: Uint8Array): unknown[] {
  return textDecoder
    .decode(content)
    .split('\n')
    .filter((line) => line !== '')
    .map((line): unknown => {
      const json = line.slice(CHECKSUM_LENGTH + 1);
      const isIntact = json !== '' && line.startsWith(computeChecksum(json));
      return isIntact ? JSON.parse(json) : undefined;
    });
}

function decodeFile<T>(fileName: string, content: Uint8Array): FileContent<T> {
  const [header = {}, ...lines] = decodeLines(content);
  const { formatVersion, recordCount = 1 } = header as Partial<Header>;
  if (formatVersion !== undefined && formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new StorageError(
      `file "${fileName}" has formatVersion ${formatVersion}, expected ${STORAGE_FORMAT_VERSION}`
    );
  }
  const isDamaged =
    formatVersion === undefined ||
    lines.length < recordCount ||
    lines.slice(0, recordCount).includes(undefined);
  return {
    status: isDamaged ? 'damaged' : 'intact',
    records: lines.filter((line) => line !== undefined) as T[],
  };
}

export function openRecordFile<T>(
  storage: FileStorage,
  fileName: string
): RecordFile<T> {
  let isDamaged = false;

  function readFile(attemptCount: number): FileContent<T> {
    let content: Uint8Array | null;
    try {
      content = storage.readFile(fileName);
    } catch {
      return attemptCount > 1
        ? readFile(attemptCount - 1)
        : { status: 'unreadable', records: [] };
    }
    return content
      ? decodeFile(fileName, content)
      : { status: 'missing', records: [] };
  }

  return {
    readContent() {
      const content = readFile(READ_ATTEMPT_COUNT);
      isDamaged =
        content.status === 'damaged' || content.status === 'unreadable';
      return content;
    },

    replaceRecords(records) {
      if (isDamaged) storage.renameFile(fileName, `${fileName}.damaged`);
      isDamaged = false;
      const header: Header = {
        formatVersion: STORAGE_FORMAT_VERSION,
        recordCount: records.length,
      };
      storage.replaceFile(fileName, encodeRecords([header, ...records]));
    },

    appendRecords(records, options) {
      storage.appendToFile(fileName, encodeRecords(records), options);
    },
  };
}
