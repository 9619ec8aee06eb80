import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { createHttpApiClient, type ApiClient } from '@gatepost/client';
import { createDiskStorage } from '@gatepost/controller/adapters/disk-storage';
import { createWebSocketOpener } from '@gatepost/controller/adapters/web-socket';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import {
  createSimulatedController,
  SILENT_LOGGER,
  type SimulatedController,
} from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { createSimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import {
  createTestPhone,
  type TestPhone,
} from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import type { DeviceSettings } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import { ACCESSIBILITY_CLASSES } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { HOUR_MS } from '@gatepost/protocol';
import pg from 'pg';
import { createTestClock, type TestClock } from './test-clock.ts';

/** An upgrade happens in place, so the server must not detect a restore. */
const MARK_AS_ORIGINAL_SQL = `update public.restore_marker
  set origin = concat(tableoid, ':', pg_current_xact_id()::xid)`;

interface Recording {
  recordedAt: string;
  publicUrl: string;
  signingKey: string;
  controllerId: string;
  gateId: string;
  /** The link of a share that nobody has accepted. */
  pendingLink: string;
}

/** The current programs, an hour after an earlier release stored their data. */
export interface RecordedSystem extends Recording {
  clock: TestClock;
  selectRows: (tableName: string) => Promise<unknown[]>;
  /** Migrates the database. Call it before starting a phone or the controller. */
  startServer: () => Promise<void>;
  startController: (options: { hasEthernet: boolean }) => SimulatedController;
  openPhoneDatabase: (phoneName: string) => DatabaseSync;
  startPhone: (
    phoneName: string,
    settings?: Partial<DeviceSettings>
  ) => Promise<TestPhone>;
  /** @throws The first error that a client reported. */
  stopSystem: () => Promise<void>;
}

/**
 * Loads a copy of `releases/<version>`, which that release's own code wrote: a
 * database dump, a controller's state directory, and each phone's SQLite file
 * and keychain. Never edit a recording.
 */
export async function loadRecordedSystem(
  version: string
): Promise<RecordedSystem> {
  const directory = mkdtempSync(join(tmpdir(), 'gatepost-release-'));
  cpSync(new URL(`releases/${version}`, import.meta.url), directory, {
    recursive: true,
  });
  const readText = (path: string): string =>
    readFileSync(join(directory, path), 'utf8');
  const recording = JSON.parse(readText('recording.json')) as Recording;
  const clock = createTestClock(Date.parse(recording.recordedAt) + HOUR_MS);
  const radio = createSimulatedRadio({ clock, connectionIntervalMs: 30 });
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const connection = new pg.Client(databaseUrl);
  const phones: TestPhone[] = [];
  const cleanupSteps: (() => unknown)[] = [
    () => rmSync(directory, { recursive: true }),
    dropDatabase,
    () => connection.end(),
  ];
  let serverUrl = '';
  await connection.connect();
  await connection.query(readText('database.sql') + MARK_AS_ORIGINAL_SQL);

  function openPhoneDatabase(phoneName: string): DatabaseSync {
    const database = new DatabaseSync(
      join(directory, `phones/${phoneName}.db`)
    );
    cleanupSteps.push(() => database.close());
    return database;
  }

  function readKeychain(phoneName: string): TestPhone['secureItems'] {
    const values = JSON.parse(
      readText(`phones/${phoneName}.keychain.json`)
    ) as Record<string, string>;
    const accessibilityClass =
      ACCESSIBILITY_CLASSES.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    return new Map(
      Object.entries(values).map(([key, value]) => [
        key,
        { value, accessibilityClass, isUnreadable: false },
      ])
    );
  }

  function createTrackedApiClient(): ApiClient {
    const api = createHttpApiClient({ serverUrl, clock });
    return {
      ...api,
      sendRequest: (name, input, options) =>
        clock.trackRequest(api.sendRequest(name, input, options)),
    };
  }

  return {
    ...recording,
    clock,
    openPhoneDatabase,
    async selectRows(tableName) {
      const { rows } = await connection.query<{ json: unknown }>(
        `select to_json(item) as json from public.${pg.escapeIdentifier(tableName)} item`
      );
      return rows.map(({ json }) => json);
    },
    async startServer() {
      const server = await startDevServer({
        databaseUrl,
        clock,
        signingKey: recording.signingKey,
        variables: { PUBLIC_URL: recording.publicUrl },
      });
      serverUrl = server.url;
      cleanupSteps.push(() => clock.runUntilSettled(server.stopServer()));
    },
    startController({ hasEthernet }) {
      const openSocket = createWebSocketOpener(SILENT_LOGGER);
      const controller = createSimulatedController({
        controllerId: recording.controllerId,
        clock,
        hasEthernet,
        bluetooth: radio.createPeripheral(recording.controllerId),
        storage: createDiskStorage(join(directory, 'controller')),
        // The stored claim names `publicUrl`, which resolves to nothing.
        openServerSocket: (url, handlers) =>
          openSocket(new URL(new URL(url).pathname, serverUrl).href, handlers),
      });
      cleanupSteps.push(() => controller.cutPower());
      return controller;
    },
    async startPhone(phoneName, settings) {
      const phone = createTestPhone({
        serverUrl,
        clock,
        settings,
        central: radio.createCentral(),
        database: openPhoneDatabase(phoneName),
        secureItems: readKeychain(phoneName),
        overrides: { api: createTrackedApiClient() },
      });
      phones.push(phone);
      cleanupSteps.push(phone.stopApp);
      await phone.client.waitUntilLoaded();
      return phone;
    },
    async stopSystem() {
      for (const runStep of cleanupSteps.toReversed()) await runStep();
      const errors = phones.flatMap(({ reportedErrors }) => reportedErrors);
      if (errors.length > 0) throw errors[0];
    },
  };
}
