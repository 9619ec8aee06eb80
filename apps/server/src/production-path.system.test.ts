import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { createDatabase } from '@gatepost/db';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import { listenOnLoopback } from '@gatepost/dev-server/listen-on-loopback';
import { startSmtpInbox } from '@gatepost/dev-server/smtp-inbox';
import { generateSigningKey } from '@gatepost/dev-server/start-dev-server';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { createSimulatedController } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { createSimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import { createTestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import {
  claimController,
  signInPhone,
} from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { systemClock as clock } from '@gatepost/protocol/system-clock';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import pg from 'pg';
import { registerController } from './operator/register-controller.ts';

const SMTP_LOGIN = { username: 'gates@example.com', password: 'p@ss/w#rd' };
const WIFI = { ssid: 'Home', password: 'correct horse' };

const cleanups = [];
let publicUrl, database, inbox, serverProcess;
let caddyLog = '';

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

function startProcess(command, parameters, variables) {
  const child = spawn(command, parameters, {
    env: { ...process.env, ...variables },
  });
  const exit = once(child, 'exit');
  const stopProcess = () => (child.kill(), exit);
  cleanups.push(stopProcess);
  return { child, stopProcess };
}

/** The manual's first Caddyfile, on loopback and with Caddy's private authority. */
async function createCaddyfile(proxyPort, serverPort) {
  const manual = await readFile(
    new URL('../../../docs/deployment.md', import.meta.url),
    'utf8'
  );
  const options = [
    'admin off',
    'auto_https disable_redirects',
    'default_bind 127.0.0.1',
    'local_certs',
    'skip_install_trust',
  ];
  return /```caddyfile\n(.*?)```/s
    .exec(manual)[1]
    .replace('{', `{\n${options.join('\n')}`)
    .replace('gates.example.com', `localhost:${proxyPort}`)
    .replace(':3000', `:${serverPort}`);
}

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'gatepost-caddy-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const [proxyPort, serverPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
  ]);
  publicUrl = `https://localhost:${proxyPort}`;

  const configPath = path.join(directory, 'Caddyfile');
  await writeFile(configPath, await createCaddyfile(proxyPort, serverPort));
  startProcess('caddy', ['run', '--config', configPath], {
    XDG_CONFIG_HOME: directory,
    XDG_DATA_HOME: directory,
  }).child.stderr.on('data', (chunk) => (caddyLog += chunk));
  const authorityPath = path.join(
    directory,
    'caddy/pki/authorities/local/root.crt'
  );
  const leafPath = path.join(
    directory,
    'caddy/certificates/local/localhost/localhost'
  );
  await waitUntil(() => existsSync(`${leafPath}.json`));
  const defaultCertificates = getCACertificates();
  setDefaultCACertificates([await readFile(authorityPath, 'utf8')]);
  cleanups.push(() => setDefaultCACertificates(defaultCertificates));

  inbox = await startSmtpInbox(0, {
    secure: true,
    key: await readFile(`${leafPath}.key`),
    cert: await readFile(`${leafPath}.crt`),
    disabledCommands: [],
    onAuth({ username, password }, _session, callback) {
      const isValid =
        username === SMTP_LOGIN.username && password === SMTP_LOGIN.password;
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
  });
  database = await createTemporaryDatabase();
  cleanups.push(inbox.stopInbox, database.dropDatabase);

  const credentials = Object.values(SMTP_LOGIN)
    .map(encodeURIComponent)
    .join(':');
  serverProcess = startProcess(
    process.execPath,
    [path.join(import.meta.dirname, 'main.ts')],
    {
      NODE_EXTRA_CA_CERTS: authorityPath,
      DATABASE_URL: database.url,
      SMTP_URL: `smtps://${credentials}@localhost:${new URL(inbox.url).port}`,
      MAIL_FROM: 'gates@example.com',
      PUBLIC_URL: publicUrl,
      SIGNING_KEY: generateSigningKey(),
      TRUSTED_PROXIES: 'loopback',
      HOST: '127.0.0.1',
      PORT: String(serverPort),
      LOG_LEVEL: 'info',
    }
  );
  await once(createInterface(serverProcess.child.stdout), 'line');
});

afterAll(async () => {
  for (const runCleanup of cleanups.toReversed()) await runCleanup();
});

test('sign-in, a claim, push and an internet open work over TLS', async () => {
  const radio = createSimulatedRadio({ clock });
  const controller = createSimulatedController({
    controllerId: 'GP-0001',
    clock,
    bluetooth: radio.createPeripheral('GP-0001'),
    visibleNetworks: [WIFI],
  });
  const pool = new pg.Pool({ connectionString: database.url });
  await registerController(createDatabase(pool), controller.registration);
  await pool.end();
  const phone = createTestPhone({
    serverUrl: publicUrl,
    central: radio.createCentral(),
    clock,
  });
  cleanups.push(controller.cutPower, phone.stopApp);

  await signInPhone(phone, {
    email: 'ada@example.com',
    readCode: inbox.waitForCode,
  });
  const gate = await claimController(phone, {
    peripheralId: 'GP-0001',
    readSetupCode: () => controller.getSnapshot().displayText,
    wifi: WIFI,
  });
  await waitUntil(() => phone.getState().gates[0].online);
  phone.changeSettings({ isBluetoothOn: false });

  expect(await phone.client.openGate(gate.id)).toMatchObject({
    status: 'opened',
    transport: 'internet',
  });
  expect(controller.pulses).toHaveLength(1);

  // Only a push message tells the phone that the controller has disconnected.
  controller.pressResetButton();
  await waitUntil(() => !phone.getState().gates[0].online);
});

test('the proxy logs no share token when the server is down', async () => {
  const token = 'T'.repeat(43);
  await serverProcess.stopProcess();

  const response = await fetch(`${publicUrl}/s%23${token}`, {
    headers: { 'User-Agent': 'messenger' },
  });

  expect(response.status).toBe(502);
  await waitUntil(() => caddyLog.includes('messenger'));
  expect(caddyLog).not.toContain(token);
});
