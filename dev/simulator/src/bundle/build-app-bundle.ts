import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { lock } from 'proper-lockfile';

import { hashAppSources, REPOSITORY_DIRECTORY } from './app-sources.ts';

const PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/mobile');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/web');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Longer than a test run, which serves one bundle from start to end. */
const BUNDLE_RETENTION_MS = 60 * 60_000;

const LOCK_OPTIONS = {
  stale: 30_000,
  retries: { retries: 2400, factor: 1, minTimeout: 250 },
};

async function exportBundle(): Promise<string> {
  const outputDirectory = path.join(CACHE_DIRECTORY, `output-${Date.now()}`);
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform=web',
      '--no-minify',
      `--output-dir=${outputDirectory}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  return outputDirectory;
}

async function removeUnusedBundles(): Promise<void> {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const { mtimeMs } = await stat(directory);
    if (Date.now() - mtimeMs > BUNDLE_RETENTION_MS) {
      await rm(directory, { recursive: true });
    }
  }
}

async function resolveBundleDirectory(): Promise<string> {
  return path.join(CACHE_DIRECTORY, await hashAppSources());
}

/**
 * Returns the directory of the app's web bundle, exporting it only if a source
 * file changed. Concurrent processes share one export.
 */
export async function buildAppBundle(): Promise<string> {
  const cachedDirectory = await resolveBundleDirectory();
  if (existsSync(cachedDirectory)) {
    await utimes(cachedDirectory, new Date(), new Date());
    return cachedDirectory;
  }

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const releaseLock = await lock(CACHE_DIRECTORY, LOCK_OPTIONS);
  try {
    // The sources or the cache may have changed while the lock was held.
    const bundleDirectory = await resolveBundleDirectory();
    if (existsSync(bundleDirectory)) return bundleDirectory;

    const outputDirectory = await exportBundle();
    await removeUnusedBundles();
    // After an edit during the export, the output matches no hash.
    if (bundleDirectory !== (await resolveBundleDirectory())) {
      return outputDirectory;
    }
    await rename(outputDirectory, bundleDirectory);
    return bundleDirectory;
  } finally {
    await releaseLock();
  }
}
