import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { wrapNodeDatabase } from '@gatepost/dev-stand-ins/phone/client/node-sqlite-database';
import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

const OPENED = { status: 'opened' };
const PAGE_BYTES = 4096;
const VOICE_SETTING = {
  isAllowedWhileLocked: true,
  ownName: 'Drive',
  names: [],
};

let system;
let directory;
beforeEach(async () => {
  system = await startTestSystem();
  directory = mkdtempSync(join(tmpdir(), 'gatepost-phone-'));
});
afterEach(async () => {
  await system.stopSystem();
  rmSync(directory, { recursive: true });
});

function createPendingPromise() {
  return new Promise(() => {});
}

test('a throwing subscriber stops neither an open nor another subscriber', async () => {
  const { owner, gate, openGate } = await system.installGate();
  const error = new Error('subscriber failed');
  const stages = new Set();
  const unsubscribe = owner.client.store.subscribe(() => {
    throw error;
  });
  owner.client.store.subscribe(({ openAttempts }) =>
    stages.add(openAttempts[gate.id]?.stage)
  );

  expect(await openGate(owner)).toMatchObject(OPENED);

  unsubscribe();
  expect(stages).toContain('opened');
  expect(new Set(owner.reportedErrors.splice(0))).toEqual(new Set([error]));
});

test('hung SQLite calls stop no open, and later writes succeed', async () => {
  const database = new DatabaseSync(':memory:');
  const connection = wrapNodeDatabase(database);
  const owner = await system.addPhone({
    database,
    overrides: { openDatabase: async () => connection },
  });
  const { controller, openGate } = await system.installGate({ owner });
  connection.runAsync = createPendingPromise;

  for (const pulseCount of [1, 2]) {
    const startedAtMs = system.clock.getTimeMs();
    expect(await openGate(owner)).toMatchObject(OPENED);
    expect(system.clock.getTimeMs() - startedAtMs).toBeLessThan(6000);
    expect(controller.pulses).toHaveLength(pulseCount);
    await system.clock.advanceTime(3000);
  }

  Object.assign(connection, wrapNodeDatabase(database));
  void owner.client.setPreferences({ confirmsRemoteOpen: true });
  await system.clock.advanceTime(8000);
  await owner.restartApp();
  expect(owner.getState().preferences.confirmsRemoteOpen).toBe(true);
  expect(owner.reportedErrors.splice(0)[0].name).toBe('TimeoutError');
});

test('a hung keychain ends an open by its deadline, and the next open works', async () => {
  const { owner, openGate } = await system.installGate();
  owner.secureItems.get = createPendingPromise;
  const restart = owner.restartApp({ isAppInForeground: false });
  await system.clock.advanceUntil(
    () => owner.getState().session.status === 'loading'
  );
  const deadlineMs = system.clock.getTimeMs() + 2000;

  expect(await openGate(owner, { isVoice: true, deadlineMs })).toMatchObject({
    reason: 'deadline_exceeded',
  });
  expect(system.clock.getTimeMs()).toBeLessThan(deadlineMs + 100);

  delete owner.secureItems.get;
  expect(await openGate(owner, { isVoice: true })).toMatchObject(OPENED);
  await restart;
  expect(owner.reportedErrors.splice(0)).toMatchObject([
    { name: 'TimeoutError' },
  ]);
});

describe('a corrupt database', () => {
  async function installGate() {
    const path = join(directory, 'gatepost.db');
    const owner = await system.addPhone({ database: new DatabaseSync(path) });
    const installation = await system.installGate({ owner });
    const { gate, openGate } = installation;
    await owner.client.setVoiceSettings({ [gate.id]: VOICE_SETTING });
    await owner.restartApp({ isAirplaneMode: true });
    await openGate(owner);
    const expectedState = {
      session: owner.getState().session,
      gates: [{ id: gate.id }],
      places: [{ name: 'Home' }],
      credentials: { [gate.id]: { grants: [expect.any(String)] } },
    };
    await owner.stopApp();
    owner.database.close();
    const intactBytes = readFileSync(path);

    async function replaceFile(damageBytes) {
      await owner.stopApp();
      await system.clock.advanceTime(10);
      if (owner.database.isOpen) owner.database.close();
      writeFileSync(path, damageBytes(Buffer.from(intactBytes)));
      owner.database.open();
    }

    async function expectRecovery() {
      await owner.restartApp({ isAirplaneMode: false });
      expect(await owner.client.synchronizeState()).toBe(true);
      await owner.waitForState(({ session }) => session.user.email);
      await owner.client.synchronizeState();
      await owner.restartApp({ isAirplaneMode: true });
      expect(owner.getState()).toMatchObject(expectedState);
    }

    const pageCount = intactBytes.length / PAGE_BYTES;
    return { ...installation, pageCount, replaceFile, expectRecovery };
  }

  test('is rebuilt after each page is zero-filled or truncated', async () => {
    const { owner, pageCount, replaceFile, expectRecovery, openGate } =
      await installGate();

    await replaceFile((bytes) => bytes.fill(0));
    await expectRecovery();
    for (let index = 0; index < pageCount; index += 1) {
      const offset = index * PAGE_BYTES;
      await replaceFile((bytes) => bytes.fill(0, offset, offset + PAGE_BYTES));
      await expectRecovery();
      await replaceFile((bytes) => bytes.subarray(0, offset + 100));
      await expectRecovery();
    }

    await system.clock.advanceTime(3000);
    expect(await openGate(owner)).toMatchObject(OPENED);
  });

  test('keeps its readable rows, so that the gate opens offline', async () => {
    const { owner, gate, replaceFile, openGate } = await installGate();
    await replaceFile((bytes) => bytes);
    const { rootpage } = owner.database
      .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'outbox'")
      .get();
    await replaceFile((bytes) =>
      bytes.fill(0, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES)
    );

    for (let startCount = 0; startCount < 2; startCount += 1) {
      await owner.restartApp();
      await system.clock.advanceTime(3000);
      expect(await openGate(owner)).toMatchObject(OPENED);
    }

    expect(owner.getState().voiceSettings).toEqual({
      [gate.id]: VOICE_SETTING,
    });
    expect(
      owner.database.prepare('PRAGMA integrity_check').get().integrity_check
    ).toBe('ok');
  });

  test('loses only the value that is damaged', async () => {
    const { owner, gate, replaceFile, expectRecovery } = await installGate();
    await replaceFile((bytes) => bytes);
    const rows = owner.database.prepare('SELECT key FROM documents').all();
    expect(rows.length).toBeGreaterThan(5);

    for (const { key } of rows) {
      for (const json of ['{"a":', '[[7]]']) {
        await replaceFile((bytes) => bytes);
        owner.database
          .prepare('UPDATE documents SET json = ? WHERE key = ?')
          .run(json, key);
        owner.database.prepare('UPDATE outbox SET json = ?').run(json);

        await expectRecovery();

        expect(gate.id in owner.getState().voiceSettings).toBe(
          key !== 'voiceSettings'
        );
      }
    }
  });
});

test.each([
  ['"token"', ['token']],
  ['null', []],
])(
  'the held link %s of format version 1 is migrated',
  async (json, expectedTokens) => {
    const phone = await system.addPhone();
    await phone.stopApp();
    phone.database.exec(
      `PRAGMA user_version = 1; INSERT INTO documents VALUES ('heldShareToken', '${json}')`
    );

    await phone.restartApp();

    expect(phone.getState().heldShareTokens).toEqual(expectedTokens);
  }
);
