import { createHash } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../..'
);

/** Every directory from which the app's web bundle imports our own files. */
export const APP_SOURCE_DIRECTORIES = [
  'apps/mobile/assets',
  'apps/mobile/src',
  'dev/mobile/src',
  'dev/stand-ins/src/environment',
  'dev/stand-ins/src/phone',
  'packages/api-schema/src',
  'packages/client/src',
  'packages/protocol/src',
  'packages/ui/src',
];

const SOURCE_PATTERNS = [
  ...APP_SOURCE_DIRECTORIES.map((directory) => `${directory}/**/*.*`),
  'dev/mobile/*.*',
  'dev/mobile/public/*.*',
  'package-lock.json',
];

/** Changes whenever the web bundle would. */
export async function hashAppSources(): Promise<string> {
  const filePaths = await Array.fromAsync(
    glob(SOURCE_PATTERNS, {
      cwd: REPOSITORY_DIRECTORY,
      exclude: ['**/*.test.ts'],
    })
  );
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(`${filePath}\0`);
    hash.update(await readFile(path.join(REPOSITORY_DIRECTORY, filePath)));
  }
  return hash.digest('hex').slice(0, 16);
}
