import { createHash } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  hasDatabase,
} from '@gatepost/dev-server/database';
import { generateSigningKey } from '@gatepost/dev-server/start-dev-server';
import { lock } from 'proper-lockfile';

import { readJsonFile, writeJsonFile } from './json-file.ts';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data');
const STATE_PATH = path.join(DATA_DIRECTORY, 'state.json');
const LOCK_DIRECTORY = path.join(import.meta.dirname, '../.cache');

// Each checkout has its own controllers and keys, and so its own database.
const DATABASE_NAME = `gatepost_dev_${createHash('sha256').update(DATA_DIRECTORY).digest('hex').slice(0, 8)}`;

/** Written only once seeding is complete. */
export interface DevState {
  signingKey: string;
  clockOffsetMs: number;
}

export interface DevData extends DevState {
  databaseUrl: string;
  /** Zero if the data has yet to be seeded. */
  controllerCount: number;
}

/** Holds the lock until the process exits. Returns false if another holds it. */
export async function lockDevData(): Promise<boolean> {
  await mkdir(LOCK_DIRECTORY, { recursive: true });
  return lock(path.join(LOCK_DIRECTORY, 'data'), {
    realpath: false,
    // The retries outlast the lock of a killed process.
    stale: 5000,
    retries: { retries: 7, factor: 1 },
    // A computer that sleeps misses its updates of the lock.
    onCompromised: () => undefined,
  }).then(
    () => true,
    () => false
  );
}

/** The database and the data directory only work together, so both are reset if either is incomplete. */
export async function openDevData(): Promise<DevData> {
  const state = readJsonFile<DevState>(STATE_PATH);
  if (state && (await hasDatabase(DATABASE_NAME))) {
    return {
      ...state,
      databaseUrl: await createDatabaseIfMissing(DATABASE_NAME),
      controllerCount: (await readdir(path.join(DATA_DIRECTORY, 'controllers')))
        .length,
    };
  }

  await dropDatabase(DATABASE_NAME);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  return {
    signingKey: generateSigningKey(),
    clockOffsetMs: 0,
    databaseUrl: await createDatabaseIfMissing(DATABASE_NAME),
    controllerCount: 0,
  };
}

export function saveDevState(state: DevState): void {
  writeJsonFile(STATE_PATH, state);
}
