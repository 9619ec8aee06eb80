import { setTimeout as waitForDelay } from 'node:timers/promises';
import { shareGate } from '@gatepost/dev-server/fixtures';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import {
  guest,
  readServiceLog,
  readUnitProperty,
  takePulseDurationsMs,
} from '../src/board.ts';
import { claimGate, createFirstOpenCommand } from '../src/claimed-gate.ts';
import { pollUntil, retryOperation } from '../src/guest.ts';
import { setUpSite } from '../src/set-up-site.ts';

/** bluetoothd crashes when the 5 s timer of an abandoned read expires. */
const CRASH_DELAY_MS = 7000;
/** Half of the interval at which the adapter retries a refused advertisement. */
const MAX_RECONNECT_MS = 2500;

const site = setUpSite();
let gate;

beforeAll(async () => {
  gate = await claimGate(site);
});

async function expectOnePulse(mtu) {
  const response = await site.sendCommand(
    createFirstOpenCommand(),
    gate.owner,
    mtu
  );
  expect(response.type).toBe('opened');
  expect(await takePulseDurationsMs()).toHaveLength(1);
}

function isConnected({ central }) {
  return central.getAttClient() !== undefined;
}

test.each([23, 517])('opens at MTU %d', expectOnePulse);

test('advertises every 100 ms, and is not pairable', async () => {
  await guest.runScript(
    'systemd-run -q --unit=btmon -p StandardOutput=truncate:/run/btmon.log stdbuf -oL btmon'
  );
  // Each connection registers the advertisement again.
  const intervalLine = await pollUntil(async () => {
    await gate.readStatus();
    return guest.runScript(
      `grep -m1 'Max advertising interval' /run/btmon.log || true`
    );
  });
  await guest.runScript('systemctl stop btmon');

  expect(intervalLine).toContain(': 100.000 msec');
  expect(
    await guest.runScript(
      'busctl get-property org.bluez /org/bluez/hci0 org.bluez.Adapter1 Pairable'
    )
  ).toBe('b false');
});

test('a fifth phone opens while four are connected, and idle links close', async () => {
  const command = createFirstOpenCommand();
  const links = await retryOperation(async () => {
    await site.removePhones();
    const links = [];
    while (links.length < 5) links.push(await site.openLink());
    expect(await links[4].sendCommand(command, gate.owner)).toMatchObject({
      type: 'opened',
    });
    expect(links.slice(1).every(isConnected)).toBe(true);
    return links;
  });

  expect(await takePulseDurationsMs()).toHaveLength(1);
  await pollUntil(() => !links.some(isConnected));
});

test('bluetoothd keeps running when the app enters the background during a read', async () => {
  const processId = await readUnitProperty('bluetooth', 'MainPID');
  const phone = await site.addPhone();
  const { readValue } = phone.central;
  const readSpy = jest
    .spyOn(phone.central, 'readValue')
    .mockImplementation((...args) => {
      setImmediate(() => phone.changeSettings({ isAppInForeground: false }));
      return readValue(...args);
    });
  await shareGate(gate.owner, gate.id, phone.client);

  for (let index = 0; index < 3; index++) {
    await pollUntil(() => readSpy.mock.lastCall && !isConnected(phone));
    readSpy.mockClear();
    phone.changeSettings({ isAppInForeground: true });
  }
  await waitForDelay(CRASH_DELAY_MS);

  expect(await readUnitProperty('bluetooth', 'MainPID')).toBe(processId);
});

test('a crash of bluetoothd is logged, and opens resume', async () => {
  await guest.runScript('systemctl kill -s SEGV bluetooth');

  await pollUntil(async () =>
    (await readServiceLog()).includes('bluetoothd stopped')
  );
  await expectOnePulse();
});

describe('a radio that cannot advertise while connected', () => {
  const restartRadio = (variables) =>
    guest.runScript(
      `echo ${variables} >/run/btvirt.env; systemctl restart btvirt`
    );

  beforeAll(() => restartRadio('BTVIRT_SINGLE_CONNECTION=1'));
  afterAll(async () => {
    await restartRadio('');
    await gate.readStatus();
  });

  test('advertises after a disconnection without waiting for the retry', async () => {
    await gate.readStatus();

    await retryOperation(async () => {
      await site.removePhones();
      await site.openLink();
      await waitForDelay(1000);
      await site.removePhones();
      const disconnectedAtMs = performance.now();
      await site.openLink();
      expect(performance.now() - disconnectedAtMs).toBeLessThan(
        MAX_RECONNECT_MS
      );
    });

    expect(await readServiceLog()).toContain(
      'Failed to register advertisement'
    );
  });
});
