import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createClaimedFixture,
  createUnclaimedFixture,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createDiskStorage } from './disk-storage.ts';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'gatepost-storage-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the keys, the claim and the requests persist across a restart', () => {
  const first = createClaimedFixture({
    storage: createDiskStorage(directory),
    getRandomBytes: undefined,
  });
  const requestId = createRandomId();
  const response = first.sendOpen(first.owner, { requestId });
  first.controller.cutPower();

  const second = createUnclaimedFixture({
    storage: createDiskStorage(directory),
  });

  expect(second.controller.registration).toEqual(first.controller.registration);
  expect(second.sendOpen(first.owner, { requestId })).toEqual(response);
  expect(second.controller.pulses).toHaveLength(0);
});

test('the temporary file of an interrupted replacement is ignored and reused', () => {
  const storage = createDiskStorage(directory);
  storage.replaceFile('file', Uint8Array.of(1));
  writeFileSync(join(directory, 'file.tmp'), 'torn content');
  expect(storage.readFile('file')).toEqual(Uint8Array.of(1));

  storage.replaceFile('file', Uint8Array.of(2));

  expect(storage.readFile('file')).toEqual(Uint8Array.of(2));
  expect(readdirSync(directory)).toEqual(['file']);
});

test('an unreadable file is an error, not a missing file', () => {
  const storage = createDiskStorage(directory);

  expect(storage.readFile('missing')).toBeNull();
  expect(() => storage.readFile('.')).toThrow('EISDIR');
});
