import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { runProgramWithOutput } from './run-program.ts';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../image');
const CACHE_DIRECTORY = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'gatepost-ci'
);

function hashImageSources(): string {
  const hash = createHash('sha256');
  const names = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const name of names.sort()) {
    const path = join(SOURCE_DIRECTORY, name);
    if (statSync(path).isFile()) hash.update(name).update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds the image unless it is cached, and returns its directory. */
export async function ensureGuestImage(): Promise<string> {
  const imageDirectory = join(CACHE_DIRECTORY, `board-${hashImageSources()}`);
  if (existsSync(imageDirectory)) return imageDirectory;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = mkdtempSync(`${imageDirectory}.`);
  try {
    await runProgramWithOutput(join(SOURCE_DIRECTORY, 'build-image.sh'), [
      buildDirectory,
    ]);
    renameSync(buildDirectory, imageDirectory);
  } finally {
    rmSync(buildDirectory, { recursive: true, force: true });
  }
  return imageDirectory;
}
