import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exchangeThroughBluez } from '@gatepost/dev-stand-ins/controller/linux/bluez-phone';
import { startFakeBluez } from '@gatepost/dev-stand-ins/controller/linux/fake-bluez';
import { createFakeDeviceFiles } from '@gatepost/dev-stand-ins/controller/linux/fake-device-files';
import { startFakeNetworkManager } from '@gatepost/dev-stand-ins/controller/linux/fake-network-manager';
import { startPrivateBus } from '@gatepost/dev-stand-ins/controller/linux/private-bus';
import { createOpenCommand } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  DEFAULT_GATE_SETTINGS,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import {
  decodeAdvertisement,
  decodeBase64Url,
  encodeBase64Url,
  getShortId,
  OPEN_RATE_LIMIT_MS,
  signInternetRequest,
} from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';

const CONTROLLER_ID = 'GP-BOARD-1';
const WIFI = { ssid: "O'Brien's café ", password: 'a+b="c"; $(id)' };

let directory, bus, bluez, networkManager, files, server, service;

function getEnvironment(overrides) {
  return {
    ...files.variables,
    CONTROLLER_ID,
    DBUS_SYSTEM_BUS_ADDRESS: bus.address,
    ...overrides,
  };
}

function getScriptPath(name) {
  return fileURLToPath(new URL(name, import.meta.url));
}

function startService(overrides) {
  const child = spawn(process.execPath, [getScriptPath('main.ts')], {
    env: getEnvironment(overrides),
  });
  const started = { child, output: '', exit: once(child, 'close') };
  child.stdout.on('data', (data) => (started.output += data));
  child.stderr.on('data', (data) => (started.output += data));
  service = started;
}

function waitForOutput(text) {
  return waitUntil(() => {
    if (service.child.exitCode !== null) throw new Error(service.output);
    return service.output.includes(text);
  });
}

function readRegistration() {
  const output = execFileSync(
    process.execPath,
    [getScriptPath('print-registration.ts')],
    { env: getEnvironment(), encoding: 'utf8', stdio: 'pipe' }
  );
  const [id, ...keys] = output.trim().split(' ');
  const [publicKey, encryptionPublicKey] = keys.map(decodeBase64Url);
  return { id, publicKey, encryptionPublicKey };
}

function readAdvertisement() {
  const advertisement = bluez.getAdvertisement();
  return advertisement && decodeAdvertisement(advertisement.manufacturerData);
}

async function sendCommand(registration, command, credentials) {
  const device = await waitUntil(
    () => bluez.getAdvertisement() && bluez.connectDevice(23)
  );
  return exchangeThroughBluez(
    device,
    registration.encryptionPublicKey,
    command,
    credentials
  ).finally(() => device.disconnectDevice());
}

async function claimGate() {
  startService();
  await waitForOutput('controller started');
  const registration = readRegistration();
  await server.registerController(registration);
  const owner = await signInAccount(server);
  const params = { id: CONTROLLER_ID };
  const { ticket, policy } = await owner.sendRequest('createClaimTicket', {
    params,
    body: { ...DEFAULT_GATE_SETTINGS, type: 'door', relayMs: 2000 },
  });
  const { receipt } = await sendCommand(registration, {
    type: 'claim',
    setupCode: files.readFile('display/message'),
    ticket: decodeBase64Url(ticket),
    policy: decodeBase64Url(policy),
    wifi: WIFI,
  });
  const { gate } = await owner.sendRequest('completeClaim', {
    params,
    body: { receipt: encodeBase64Url(receipt) },
  });
  const { gates } = await owner.sendRequest('refreshGrants', { body: {} });
  const credentials = {
    grant: decodeBase64Url(gates[0].grants[0]),
    deviceSigner: owner.deviceSigner,
  };
  return {
    owner,
    gate,
    sendOwnerCommand: (command) =>
      sendCommand(registration, command, credentials),
  };
}

function openOverInternet(owner, gateId) {
  const fields = {
    requestId: randomUUID(),
    method: 'internet',
    userVerified: false,
  };
  const expiresAtMs = Date.now() + 8000;
  const request = { ...fields, gateId, expiresAtMs };
  return owner.sendRequest('openGate', {
    params: { id: gateId },
    body: {
      ...fields,
      expiresAt: new Date(expiresAtMs).toISOString(),
      signature: encodeBase64Url(
        signInternetRequest(request, owner.deviceSigner)
      ),
    },
  });
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'gatepost-board-'));
  files = createFakeDeviceFiles(directory);
  files.setRtcTime(Date.now());
  bus = await startPrivateBus(directory);
  bluez = await startFakeBluez(bus.connectClient());
  networkManager = await startFakeNetworkManager(bus.connectClient(), [WIFI]);
  server = await startTestServer();
});

afterEach(async () => {
  service?.child.kill('SIGKILL');
  await service?.exit;
  await Promise.all([bluez.stopDaemon(), networkManager.stopDaemon()]);
  await Promise.all([bus.stopBus(), server.stopServer()]);
  rmSync(directory, { recursive: true });
});

test('completes a claim, then opens over Bluetooth and the internet', async () => {
  const { owner, gate, sendOwnerCommand } = await claimGate();
  await waitForOutput('"isServerConnected":true');
  expect(await waitUntil(readAdvertisement)).toEqual({
    shortId: getShortId(CONTROLLER_ID),
    isClaimed: true,
  });
  expect(networkManager.listCredentials()).toEqual([WIFI]);
  expect(files.readFile('display/message')).toBe('');
  expect(files.readFile('relay/activate')).toBe('0');

  const response = await sendOwnerCommand(createOpenCommand());
  expect(response.type).toBe('opened');
  expect(files.readFile('relay/activate')).toBe('1');
  expect(files.readFile('relay/duration')).toBe('2000');

  files.writeFile('relay/activate', '0');
  await waitUntil(
    () => Date.now() > response.occurredAtMs + OPEN_RATE_LIMIT_MS
  );
  expect(await openOverInternet(owner, gate.id)).toEqual({ result: 'opened' });
  expect(files.readFile('relay/activate')).toBe('1');

  const events = await waitUntil(async () => {
    const input = { params: { id: gate.id }, query: {} };
    const page = await owner.sendRequest('listEvents', input);
    return page.events.length >= 2 && page.events;
  });
  expect(events).toMatchObject([
    { method: 'internet', result: 'opened' },
    { method: 'ble', result: 'opened' },
  ]);

  const storedTexts = readdirSync(files.variables.STATE_DIRECTORY).map((name) =>
    files.readFile(`state/${name}`)
  );
  expect([service.output, ...storedTexts].join()).not.toContain('$(id)');
  service.child.kill('SIGTERM');
  expect(await service.exit).toEqual([0, null]);
  expect(bluez.getAdvertisement()).toBeNull();
});

test('stores its state for the service user only', async () => {
  await claimGate();

  const modes = ['.', 'identity', 'claim', 'journal'].map(
    (name) => statSync(join(files.variables.STATE_DIRECTORY, name)).mode & 0o777
  );

  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
});

test('repeats no pulse after the process is killed', async () => {
  const { sendOwnerCommand } = await claimGate();
  const command = createOpenCommand();
  const response = await sendOwnerCommand(command);
  service.child.kill('SIGKILL');
  await service.exit;
  files.writeFile('relay/activate', '0');
  files.setRtcTime(Date.now());

  startService();
  await waitForOutput('controller started');

  expect(response.type).toBe('opened');
  expect(await sendOwnerCommand(command)).toEqual(response);
  expect(files.readFile('relay/activate')).toBe('0');
});

test('a long press erases the claim and the Wi-Fi profile', async () => {
  const { sendOwnerCommand } = await claimGate();
  await waitUntil(() => networkManager.listCredentials().length === 1);

  files.setButtonPressed(true);

  await waitUntil(() => networkManager.listCredentials().length === 0);
  await waitUntil(() => readAdvertisement()?.isClaimed === false);
  expect(files.readFile('display/message')).toMatch(/^\d{6}$/);
  expect(await sendOwnerCommand(createOpenCommand())).toMatchObject({
    reason: 'not_claimed',
  });
});

test('exits with the name of each invalid variable', async () => {
  startService({ CONTROLLER_ID: 'a b', RELAY_DIRECTORY: '' });

  expect(await service.exit).toEqual([1, null]);
  expect(service.output).toContain('CONTROLLER_ID must be');
  expect(service.output).toContain('RELAY_DIRECTORY is empty');
  expect(readRegistration).toThrow('has no keys: start the service first');
});
