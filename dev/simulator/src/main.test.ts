import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@jest/globals';

test('an unreachable database gives one line that names DATABASE_URL', () => {
  const socketDirectory = mkdtempSync(path.join(tmpdir(), 'gatepost-empty-'));
  const DATABASE_URL = `postgres://localhost/postgres?host=${socketDirectory}`;

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(import.meta.dirname, 'main.ts')],
    { env: { ...process.env, DATABASE_URL }, encoding: 'utf8' }
  );
  rmdirSync(socketDirectory);

  expect(status).toBe(1);
  expect((stdout + stderr).trim().split('\n')).toEqual([
    expect.stringContaining('DATABASE_URL'),
  ]);
});
