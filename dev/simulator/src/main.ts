import path from 'node:path';

import {
  checkDatabaseServer,
  DatabaseSetupError,
} from '@gatepost/dev-server/database';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import getPort from 'get-port';

import { buildAppBundle } from './bundle/build-app-bundle.ts';
import { watchAppSources } from './bundle/watch-app-sources.ts';
import {
  DATA_DIRECTORY,
  lockDevData,
  openDevData,
  saveDevState,
} from './dev-data.ts';
import { addPagePhones, seedSimulator } from './populate-simulator.ts';
import { EMPTY_ACCOUNT, OWNER_ACCOUNT, OWNER_GATES } from './seed-data.ts';
import { getGateHardware } from './setup-flows.ts';
import { createSharedClock } from './shared-clock.ts';
import { startSimulator, type Simulator } from './start-simulator.ts';

const PREFERRED_PORT = 4280;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startWithDevData(
  getBundleDirectory: () => string
): Promise<Simulator> {
  const { databaseUrl, signingKey, clockOffsetMs, controllerCount } =
    await openDevData();
  const clock = createSharedClock(clockOffsetMs, ({ wallMs }) =>
    saveDevState({ signingKey, clockOffsetMs: wallMs })
  );
  const simulator = await startSimulator({
    server: await startDevServer({ databaseUrl, signingKey, clock }),
    clock,
    getBundleDirectory,
    dataDirectory: DATA_DIRECTORY,
    port: await getPort({ port: PREFERRED_PORT, host: '127.0.0.1' }),
  });

  if (controllerCount === 0) {
    await seedSimulator(simulator);
    saveDevState({ signingKey, clockOffsetMs });
  }
  while (simulator.controllers.length < controllerCount) {
    const seedGate = OWNER_GATES[simulator.controllers.length];
    await simulator.addController(getGateHardware(seedGate));
  }
  await addPagePhones(simulator);
  return simulator;
}

function stopOnSignal(simulator: Simulator): void {
  let stopped: Promise<never> | undefined;
  // Under npm, Ctrl-C arrives twice: from the terminal and forwarded by npm.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopped ??= simulator
        .stopSimulator()
        .then(simulator.server.stopServer)
        .then(() => process.exit(0));
    });
  }
}

async function runSimulator(): Promise<void> {
  await checkDatabaseServer();
  if (!(await lockDevData()))
    exitWithMessage('The simulator is already running in another terminal.');

  console.log('Bundling the app. The first time takes about a minute.');
  let bundleDirectory = await buildAppBundle().catch((error: Error) =>
    exitWithMessage(error.message)
  );
  const simulator = await startWithDevData(() => bundleDirectory);
  stopOnSignal(simulator);

  async function reloadApp(): Promise<void> {
    const newDirectory = await buildAppBundle();
    if (newDirectory === bundleDirectory) return;
    bundleDirectory = newDirectory;
    console.log('Reloading the phones with your changes.');
    for (const phone of simulator.phones) void phone.pageConnection.killPage();
  }
  watchAppSources(() => {
    reloadApp().catch((error: Error) => console.error(error.message));
  });

  console.log(`
  Gatepost simulator: ${simulator.url}

  Sign in as ${OWNER_ACCOUNT.email} (owns gates) or ${EMPTY_ACCOUNT.email} (none yet).
  The API is at ${simulator.server.url}. Ctrl-C stops everything.
  To start afresh, stop and delete ${path.relative('.', DATA_DIRECTORY)}.
`);
}

try {
  await runSimulator();
} catch (error) {
  if (error instanceof DatabaseSetupError) exitWithMessage(error.message);
  throw error;
}
