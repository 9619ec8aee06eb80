import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export function readJsonFile<Value>(filePath: string): Value | undefined {
  if (!existsSync(filePath)) return undefined;
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** Atomic, so that Ctrl-C never leaves a partial file. */
export function writeJsonFile(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value), { mode: 0o600 });
  renameSync(`${filePath}.tmp`, filePath);
}
