import { cpSync, existsSync, realpathSync, rmSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { PROJECT_DIRECTORY, readManualBlock } from './manual.ts';
import { runProgram } from './run-program.ts';

/** Copies this Node.js, with the shared libraries that are installed beside it. */
async function copyNode(prefix: string): Promise<void> {
  const binDirectory = dirname(process.execPath);
  const libraryPaths = (await runProgram('ldd', [process.execPath]))
    .split(/\s/)
    .filter((word) => word.startsWith(binDirectory));
  for (const path of [process.execPath, ...libraryPaths]) {
    const targetPath = join(prefix, 'bin', relative(binDirectory, path));
    cpSync(realpathSync(path), targetPath);
  }
}

/** The guest has no network, so the manual's `npm ci` runs on the host. */
async function copyProject(targetDirectory: string): Promise<void> {
  const fileList = await runProgram(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
    PROJECT_DIRECTORY
  );
  for (const name of fileList.split('\0').filter(Boolean)) {
    const path = join(PROJECT_DIRECTORY, name);
    if (existsSync(path)) cpSync(path, join(targetDirectory, name));
  }
  await runProgram('sh', ['-ec', readManualBlock('npm ci')], targetDirectory);
}

/** Writes the disk that the guest mounts at /opt. */
export async function createOptDisk(
  diskPath: string,
  publicKeyPath: string
): Promise<void> {
  const directory = `${diskPath}.files`;
  await copyNode(join(directory, 'node'));
  await copyProject(join(directory, 'gatepost'));
  cpSync(publicKeyPath, join(directory, 'board/authorized_keys'));
  await runProgram('chmod', ['-R', 'a+rX', directory]);
  await runProgram('/usr/sbin/mke2fs', [
    '-q',
    '-t',
    'ext4',
    '-d',
    directory,
    diskPath,
    '1G',
  ]);
  rmSync(directory, { recursive: true });
}
