import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFakeBluez } from '@gatepost/dev-stand-ins/controller/linux/fake-bluez';
import { startFakeNetworkManager } from '@gatepost/dev-stand-ins/controller/linux/fake-network-manager';
import { startPrivateBus } from '@gatepost/dev-stand-ins/controller/linux/private-bus';
import { SILENT_LOGGER as logger } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { HOME_WIFI } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import {
  CHARACTERISTIC_UUIDS,
  MANUFACTURER_ID,
  SERVICE_UUID,
} from '@gatepost/protocol';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { createClient } from 'dbus-native';
import { createBluezPeripheral } from './bluez-peripheral.ts';
import {
  createNetworkManagerWifi,
  WIFI_CHECK_INTERVAL_MS,
} from './network-manager-wifi.ts';

let directory, privateBus, bus, clock, daemon;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'gatepost-bus-'));
  privateBus = await startPrivateBus(directory);
  bus = createClient({ busAddress: privateBus.address });
  clock = createVirtualClock(0);
});

afterEach(async () => {
  await Promise.all([bus.close(), daemon.stopDaemon()]);
  await privateBus.stopBus();
  rmSync(directory, { recursive: true });
});

function advanceUntil(stepMs, checkCondition) {
  return waitUntil(() => checkCondition() || clock.advanceTime(stepMs));
}

describe('BlueZ peripheral', () => {
  let peripheral, handlers;

  async function startPeripheral() {
    handlers = {
      handleConnect: jest.fn(),
      handleDisconnect: jest.fn(),
      handleRead: jest.fn(() => Uint8Array.of(7)),
      handleWrite: jest.fn(async () => {}),
    };
    peripheral = createBluezPeripheral({
      bus,
      adapterName: 'hci0',
      clock,
      logger,
    });
    await peripheral.startService(handlers);
    await peripheral.setAdvertisement(Uint8Array.of(1, 2, 3, 4, 5, 6));
  }

  function connectDevice(mtu = 185) {
    return waitUntil(
      () => daemon.getAdvertisement() && daemon.connectDevice(mtu)
    );
  }

  beforeEach(async () => {
    daemon = await startFakeBluez(privateBus.connectClient());
  });

  afterEach(() => peripheral.stopService());

  test('advertises the service every 100 ms and refuses pairing', async () => {
    await startPeripheral();

    expect(daemon.getAdvertisement()).toEqual({
      type: 'peripheral',
      serviceUuids: [SERVICE_UUID],
      manufacturerId: MANUFACTURER_ID,
      manufacturerData: Buffer.of(1, 2, 3, 4, 5, 6),
      maxIntervalMs: 100,
    });
    expect(daemon.isPairable()).toBe(false);
  });

  test('keeps advertising while connected, and separates the phones', async () => {
    await startPeripheral();
    for (const mtu of [23, 185, 517]) {
      const device = await connectDevice(mtu);
      await device.readValue(CHARACTERISTIC_UUIDS.challenge);
    }

    const connectionIds = handlers.handleConnect.mock.calls.flat();
    expect(new Set(connectionIds).size).toBe(3);
    expect(handlers.handleRead.mock.calls).toEqual(
      [23, 185, 517].map((mtu, index) => [
        connectionIds[index],
        'challenge',
        mtu,
      ])
    );
  });

  test('delivers unacknowledged writes in order', async () => {
    await startPeripheral();
    const device = await connectDevice();
    const values = Array.from({ length: 100 }, (_, index) => index);

    for (const value of values) {
      device.writeValue(CHARACTERISTIC_UUIDS.request, Uint8Array.of(value));
    }
    await device.readValue(CHARACTERISTIC_UUIDS.response);

    const { calls } = handlers.handleWrite.mock;
    expect(calls.map(([, fragment]) => fragment[0])).toEqual(values);
  });

  test('reports a phone that only connects, and can disconnect it', async () => {
    await startPeripheral();
    const device = await connectDevice();
    const [connectionId] = await waitUntil(
      () => handlers.handleConnect.mock.lastCall
    );

    peripheral.closeConnection(connectionId);

    await waitUntil(() => handlers.handleDisconnect.mock.lastCall);
    expect(device.isConnected()).toBe(false);
  });

  test('closes a connection whose last access followed its disconnection', async () => {
    await startPeripheral();
    const device = await connectDevice();
    const [connectionId] = await waitUntil(
      () => handlers.handleConnect.mock.lastCall
    );
    device.disconnectDevice();
    await waitUntil(() => handlers.handleDisconnect.mock.lastCall);
    handlers.handleDisconnect.mockClear();
    await device.readValue(CHARACTERISTIC_UUIDS.challenge);

    peripheral.closeConnection(connectionId);

    expect(
      await waitUntil(() => handlers.handleDisconnect.mock.lastCall)
    ).toEqual([connectionId]);
  });

  test('registers again after bluetoothd restarts', async () => {
    await startPeripheral();
    await connectDevice();
    await daemon.stopDaemon();
    await waitUntil(() => handlers.handleDisconnect.mock.lastCall);

    daemon = await startFakeBluez(privateBus.connectClient());
    await advanceUntil(1000, daemon.getAdvertisement);

    const device = await connectDevice();
    expect(await device.readValue(CHARACTERISTIC_UUIDS.response)).toEqual(
      Buffer.of(7)
    );
  });

  test('starts before bluetoothd does', async () => {
    await daemon.stopDaemon();
    await startPeripheral();

    daemon = await startFakeBluez(privateBus.connectClient());

    expect(await advanceUntil(1000, daemon.getAdvertisement)).toMatchObject({
      serviceUuids: [SERVICE_UUID],
    });
  });
});

describe('NetworkManager Wi-Fi', () => {
  const OPEN_NETWORK = { ssid: 'Barn', password: '' };
  let wifi;

  function createWifi() {
    return createNetworkManagerWifi({
      bus,
      interfaceName: 'wlan0',
      clock,
      logger,
    });
  }

  function waitForResult() {
    return waitUntil(() => wifi.getState() !== 'connecting' && wifi.getState());
  }

  function joinNetwork(credentials) {
    wifi.joinNetwork(credentials);
    expect(wifi.getState()).toBe('connecting');
    return waitForResult();
  }

  beforeEach(async () => {
    const networks = [HOME_WIFI, OPEN_NETWORK];
    daemon = await startFakeNetworkManager(
      privateBus.connectClient(),
      networks
    );
    wifi = createWifi();
    expect(await waitForResult()).toBe('unconfigured');
  });

  test.each([
    [HOME_WIFI, 'connected'],
    [OPEN_NETWORK, 'connected'],
    [{ ...HOME_WIFI, password: 'incorrect' }, 'wrong_password'],
    [{ ...HOME_WIFI, password: 'short' }, 'wrong_password'],
    [{ ...HOME_WIFI, ssid: 'Home ' }, 'network_not_found'],
  ])('joining %j gives %s', async (credentials, expectedState) => {
    expect(await joinNetwork(credentials)).toBe(expectedState);
  });

  test('keeps one profile, for the latest credentials', async () => {
    await joinNetwork(HOME_WIFI);
    wifi.joinNetwork({ ...HOME_WIFI, password: 'short' });

    expect(await joinNetwork(OPEN_NETWORK)).toBe('connected');
    expect(daemon.listCredentials()).toEqual([OPEN_NETWORK]);
  });

  test('finds the active profile after a restart', async () => {
    await joinNetwork(HOME_WIFI);
    wifi = createWifi();

    expect(await waitForResult()).toBe('connected');
  });

  test('reconnects after an authentication failure', async () => {
    await joinNetwork(HOME_WIFI);
    daemon.failAuthentication();
    await waitUntil(() => wifi.getState() === 'wrong_password');

    await clock.advanceTime(WIFI_CHECK_INTERVAL_MS);

    expect(await waitUntil(() => wifi.getState() === 'connected')).toBe(true);
  });

  test('applies credentials given while NetworkManager was down', async () => {
    await daemon.stopDaemon();
    expect(await joinNetwork(HOME_WIFI)).toBe('failed');

    daemon = await startFakeNetworkManager(privateBus.connectClient(), [
      HOME_WIFI,
    ]);
    await clock.advanceTime(WIFI_CHECK_INTERVAL_MS);

    await waitUntil(() => wifi.getState() === 'connected');
    expect(daemon.listCredentials()).toEqual([HOME_WIFI]);
  });
});
