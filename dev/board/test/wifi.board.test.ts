import { beforeAll, describe, expect, test } from '@jest/globals';
import {
  countWifiProfiles,
  guest,
  restartService,
  startAccessPoint,
} from '../src/board.ts';
import { claimGate } from '../src/claimed-gate.ts';
import { pollUntil } from '../src/guest.ts';
import { setUpSite } from '../src/set-up-site.ts';

const HOME = { ssid: 'Home', password: 'correct horse' };
const BARN = { ssid: 'Barn', password: 'battery staple', keyManagement: 'SAE' };
const site = setUpSite();
let gate;

beforeAll(async () => {
  gate = await claimGate(site);
  await startAccessPoint('wlan1', HOME);
});

function sendUpdate(wifi) {
  return site.sendCommand({ type: 'update_wifi', wifi }, gate.owner);
}

/** Resolves with the failed update, or null, once `ssid` is connected. */
async function waitForConnection({ ssid }) {
  const report = await pollUntil(async () => {
    const { wifi } = await gate.readStatus();
    const isSettled =
      wifi.network?.state === 'connected' &&
      wifi.update?.state !== 'connecting';
    return isSettled && wifi.network.ssid === ssid && wifi;
  });
  expect(await guest.runScript('iw wlan0 link')).toContain(`SSID: ${ssid}`);
  return report.update;
}

async function joinNetwork(wifi) {
  await sendUpdate(wifi);
  expect(await waitForConnection(wifi)).toBeNull();
  expect(await countWifiProfiles()).toBe(1);
}

test.each([
  ['an open', { ssid: 'Yard', password: '' }],
  ['a hidden', { ssid: 'Shed', password: 'hidden network', isHidden: true }],
  ['a WPA3', BARN],
])('joins %s network', async (_name, accessPoint) => {
  await startAccessPoint('wlan2', accessPoint);

  await joinNetwork(accessPoint);
});

test('lists the networks in range', async () => {
  await startAccessPoint('wlan2', { ssid: 'Café', password: '' });

  const networks = await pollUntil(async () => {
    const command = { type: 'scan_wifi', setupCode: null };
    const { networks } = await site.sendCommand(command, gate.owner);
    return networks.some(({ ssid }) => ssid === 'Café') && networks;
  });

  expect(networks).toEqual(
    expect.arrayContaining([
      { ssid: 'Café', isSecured: false, signalPercent: 100 },
      { ssid: 'Home', isSecured: true, signalPercent: 100 },
    ])
  );
});

describe('with a working WPA2 network', () => {
  beforeAll(async () => {
    await startAccessPoint('wlan2', BARN);
    await joinNetwork(HOME);
  });

  test.each([
    [
      'a wrong WPA2 password',
      'wrong_password',
      { ...HOME, password: 'incorrect' },
    ],
    ['a missing WPA2 password', 'wrong_password', { ...HOME, password: '' }],
    [
      'a wrong WPA3 password',
      'wrong_password',
      { ...BARN, password: 'incorrect' },
    ],
    [
      'a 5-character password',
      'wrong_password',
      { ...HOME, password: 'short' },
    ],
  ])('%s gives %s, and the network is kept', async (_name, state, wifi) => {
    await sendUpdate(wifi);

    expect(await waitForConnection(HOME)).toEqual({ ssid: wifi.ssid, state });
  });

  test('an update is applied when NetworkManager starts', async () => {
    await guest.runScript('systemctl stop NetworkManager');
    await sendUpdate(BARN);

    await guest.runScript('systemctl start NetworkManager');

    expect(await waitForConnection(BARN)).toBeNull();
    await joinNetwork(HOME);
  });

  test('an absent network is reported, persists across a restart, and is joined once it replaces the working one', async () => {
    const replacement = { ssid: 'New router', password: 'another password' };
    await sendUpdate(replacement);
    expect(await waitForConnection(HOME)).toMatchObject({
      state: 'network_not_found',
    });

    await startAccessPoint('wlan1', replacement);
    await restartService();

    expect(await waitForConnection(replacement)).toBeNull();
    expect(await countWifiProfiles()).toBe(1);
  });
});
