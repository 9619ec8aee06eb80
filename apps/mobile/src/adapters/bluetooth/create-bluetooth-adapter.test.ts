import { createSimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { createFakeBluetoothLibrary } from '@gatepost/dev-stand-ins/phone/bluetooth/fake-bluetooth-library';
import { createFakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import {
  createReassembler,
  encodeAdvertisement,
  splitMessage,
} from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { createBluetoothAdapter } from './create-bluetooth-adapter.ts';

const ADVERTISEMENT = { shortId: '0102030405', isClaimed: true };
const CHALLENGE = new Uint8Array(40).fill(7);
const REQUEST = Uint8Array.from({ length: 700 }, (_, index) => index);

/** A phone, and a peripheral that echoes each request. */
async function createFixture(platform, { settings, androidApiLevel } = {}) {
  const clock = createVirtualClock(0);
  const radio = createSimulatedRadio({ clock });
  const peripheral = radio.createPeripheral('gate');
  const reassembler = createReassembler();
  let request = null;
  let fragments = [];
  await peripheral.startService({
    handleConnect: () => (fragments = []),
    handleDisconnect: () => (request = null),
    handleRead(_connectionId, characteristic, mtu) {
      const message = characteristic === 'challenge' ? CHALLENGE : request;
      if (fragments.length === 0 && message)
        fragments = splitMessage(message, mtu);
      return fragments.shift() ?? new Uint8Array();
    },
    handleWrite: async (_connectionId, fragment) =>
      (request = reassembler.addFragment(fragment).message),
  });
  await peripheral.setAdvertisement(encodeAdvertisement(ADVERTISEMENT));
  const central = radio.createCentral();
  const device = createFakeDevice({ platform, settings });
  const library = createFakeBluetoothLibrary({
    device,
    central,
    clock,
    androidApiLevel,
  });
  const adapter = createBluetoothAdapter(library, clock);

  async function exchangeMessages() {
    const connection = await adapter.openConnection('gate', {
      timeoutMs: 3000,
    });
    const challenge = await connection.readChallenge();
    await connection.writeRequest(REQUEST);
    const response = await connection.readResponse();
    await connection.disconnect();
    return [challenge, response];
  }

  const initialState = await adapter.getState();
  const runExchange = () => clock.runUntilSettled(exchangeMessages());
  return {
    clock,
    central,
    device,
    library,
    adapter,
    initialState,
    runExchange,
  };
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test.each([23, 24, 100, 185, 515, 517])(
    'exchanges messages at MTU %i',
    async (mtu) => {
      const { central, runExchange } = await createFixture(platform);
      central.conditions.maxMtu = mtu;
      expect(await runExchange()).toEqual([CHALLENGE, REQUEST]);
      expect(central.getOpenLinkCount()).toBe(0);
    }
  );

  describe.each([
    'connect',
    'discover',
    'read_challenge',
    'write_request',
    'read_response',
  ])('%s', (faultyOperation) => {
    test.each(['stall', 'lose_request', 'lose_response'])(
      'rejects and disconnects after %s',
      async (fault) => {
        const { central, runExchange } = await createFixture(platform);
        central.conditions.injectFault = (operation) =>
          operation === faultyOperation ? fault : null;
        await expect(runExchange()).rejects.toThrow();
        expect(central.getOpenLinkCount()).toBe(0);
        central.conditions.injectFault = undefined;
        expect(await runExchange()).toEqual([CHALLENGE, REQUEST]);
      }
    );
  });

  test('disconnects when no response becomes available', async () => {
    const { adapter, clock, central } = await createFixture(platform);
    const connection = await adapter.openConnection('gate', {
      timeoutMs: 3000,
    });
    await expect(
      clock.runUntilSettled(connection.readResponse())
    ).rejects.toThrow('stayed empty');
    expect(central.getOpenLinkCount()).toBe(0);
  });

  test('a dropped connection cannot affect its successor', async () => {
    const { adapter, central } = await createFixture(platform);
    const droppedConnection = await adapter.openConnection('gate', {
      timeoutMs: 3000,
    });
    central.setRssi(null);
    central.setRssi(-60);
    const connection = await adapter.openConnection('gate', {
      timeoutMs: 3000,
    });
    await expect(droppedConnection.writeRequest(REQUEST)).rejects.toThrow(
      'disconnected'
    );
    expect(await connection.readChallenge()).toEqual(CHALLENGE);
  });

  test('subscribers share one scan, which resumes after Bluetooth was off', async () => {
    const { adapter, clock, central, device } = await createFixture(platform);
    const results = [];
    adapter.subscribeToScan((result) => results.push(result));
    for (let index = 0; index < 10; index++)
      adapter.subscribeToScan(() => {})();
    await clock.advanceTime(100);
    expect(results).toEqual([
      { ...ADVERTISEMENT, peripheralId: 'gate', rssiDbm: -60 },
    ]);
    expect(central.counters.scanStartCount).toBe(1);

    device.settings.setState({ isBluetoothOn: false });
    await clock.advanceTime(1000);
    expect(adapter.getScanDurationMs()).toBeNull();
    device.settings.setState({ isBluetoothOn: true });
    await clock.advanceTime(100);
    expect(results).toHaveLength(2);
    expect(adapter.getScanDurationMs()).toBe(100);
  });

  test('finds a gate that comes into range after an hour of scanning', async () => {
    const { adapter, clock, central } = await createFixture(platform);
    const peripheralIds = new Set();
    central.setRssi(null);
    adapter.subscribeToScan(({ peripheralId }) =>
      peripheralIds.add(peripheralId)
    );
    await clock.advanceTime(3_600_000);
    expect([...peripheralIds]).toEqual([]);

    central.setRssi(-60);
    await clock.advanceTime(500);
    expect([...peripheralIds]).toEqual(['gate']);
  });

  test('reports a denied permission, and a later grant in Settings', async () => {
    const { adapter, device, initialState } = await createFixture(platform, {
      settings: { bluetoothPermission: 'denied' },
    });
    expect([initialState, await adapter.requestPermission()]).toEqual([
      'denied',
      'denied',
    ]);
    device.settings.setState({ bluetoothPermission: 'granted' });
    expect(await adapter.getState()).toBe('on');
  });
});

test.each([
  ['ios', undefined],
  ['android', 30],
  ['android', 31],
])(
  '%s (API level %s) prompts only in requestPermission',
  async (platform, androidApiLevel) => {
    const settings = { bluetoothPermission: 'undetermined' };
    const { adapter, clock } = await createFixture(platform, {
      settings,
      androidApiLevel,
    });
    adapter.subscribeToScan(() => {});
    await clock.advanceTime(1000);
    expect(await adapter.getState()).toBe('undetermined');
    expect(await adapter.requestPermission()).toBe('on');
    await clock.advanceTime(100);
    expect(adapter.getScanDurationMs()).toBe(100);
  }
);

test('retries once after GATT error 133', async () => {
  const { central, runExchange } = await createFixture('android');
  central.conditions.injectFault = () =>
    central.counters.connectionCount === 1 ? 'lose_request' : null;
  expect(await runExchange()).toEqual([CHALLENGE, REQUEST]);
  expect(central.counters.connectionCount).toBe(2);
});

test('postpones a scan start that Android would reject', async () => {
  const { adapter, clock, central } = await createFixture('android');
  for (let index = 0; index < 10; index++) {
    const unsubscribeFromScan = adapter.subscribeToScan(() => {});
    await clock.advanceTime(1000);
    unsubscribeFromScan();
  }
  adapter.subscribeToScan(() => {});
  await clock.advanceTime(20_000);
  expect(adapter.getScanDurationMs()).toBeNull();
  await clock.advanceTime(1000);
  expect(adapter.getScanDurationMs()).toBe(500);
  expect(central.counters.scanStartCount).toBe(6);
});

test('reports the location switch on Android 11', async () => {
  const { adapter, clock, library } = await createFixture('android', {
    androidApiLevel: 30,
  });
  const reports = [];
  library.quirks.isLocationOff = true;
  adapter.subscribeToLocationOff((isLocationOff) =>
    reports.push(isLocationOff)
  );
  adapter.subscribeToScan(() => {});
  await clock.advanceTime(20_000);
  library.quirks.isLocationOff = false;
  await clock.advanceTime(10_000);
  expect(reports).toEqual([true, false]);
});
