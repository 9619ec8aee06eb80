import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import {
  generateSigningKey,
  startDevServer,
} from '@gatepost/dev-server/start-dev-server';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { WebSocket } from 'ws';

import { seedSimulator } from './populate-simulator.ts';
import { OWNER_ACCOUNT } from './seed-data.ts';
import { signInWithoutMail } from './setup-flows.ts';
import { createSharedClock } from './shared-clock.ts';
import { startSimulator } from './start-simulator.ts';

const signingKey = generateSigningKey();
let database;
let dataDirectory;
let simulator;

async function startRun() {
  const clock = createSharedClock(0);
  simulator = await startSimulator({
    server: await startDevServer({
      databaseUrl: database.url,
      signingKey,
      clock,
    }),
    clock,
    dataDirectory,
    getBundleDirectory: () => dataDirectory,
  });
}

async function stopRun() {
  await simulator.stopSimulator();
  await simulator.server.stopServer();
}

function waitForServerConnection({ board }) {
  return new Promise((resolve) => {
    function checkConnection() {
      if (board.getSnapshot().isServerConnected) resolve();
    }
    board.subscribeToChanges(checkConnection);
    checkConnection();
  });
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'gatepost-simulator-'));
  await startRun();
});

afterEach(async () => {
  await stopRun();
  await database.dropDatabase();
  await rm(dataDirectory, { recursive: true });
});

test('a second run reuses the phones and controllers of the first', async () => {
  await seedSimulator(simulator);
  const firstPhone = await simulator.addPhone({ platform: 'ios' });
  await firstPhone.runClient((phone) =>
    signInWithoutMail(phone, simulator.server, OWNER_ACCOUNT)
  );
  await stopRun();

  await startRun();
  const controller = await simulator.addController();
  await waitForServerConnection(controller);
  const secondPhone = await simulator.addPhone({ platform: 'ios' });
  const { gateId } = controller.board.getSnapshot().claim;
  const outcome = await secondPhone.runClient(({ client }) =>
    client.openGate(gateId)
  );

  expect(outcome).toMatchObject({ status: 'opened' });
  expect(controller.board.pulses).toHaveLength(1);
});

test.each([
  ['reinstallApp', 'ios'],
  ['reinstallApp', 'android'],
  ['restoreFromBackup', 'ios'],
  ['restoreFromBackup', 'android'],
])('%s signs the %s phone out', async (controlName, platform) => {
  const { runClient, controls } = await simulator.addPhone({ platform });
  await runClient((phone) =>
    signInWithoutMail(phone, simulator.server, OWNER_ACCOUNT)
  );

  await controls[controlName]();

  const { session } = await runClient(async (phone) => phone.getState());
  expect(session.status).toBe('signed_out');
});

test('the control socket accepts only its own origin', async () => {
  const url = `${simulator.url}/control`;
  await once(new WebSocket(url, { origin: simulator.url }), 'message');

  const foreignSocket = new WebSocket(url, { origin: 'https://example.com' });
  await expect(once(foreignSocket, 'open')).rejects.toThrow('socket hang up');
});
