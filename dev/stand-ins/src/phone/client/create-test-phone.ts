import { DatabaseSync } from 'node:sqlite';
import {
  createClient,
  createHttpApiClient,
  createWebSocketPushChannel,
  type Client,
  type ClientDependencies,
  type ClientState,
} from '@gatepost/client';
import type { RadioCentral } from '../../environment/radio/radio-central.ts';
import type { SimulatedCentral } from '../../environment/radio/simulated-central.ts';
import { createAppStateAdapter } from '@gatepost/mobile/adapters/app-state-adapter';
import { createBiometricAdapter } from '@gatepost/mobile/adapters/biometric-adapter';
import { createBluetoothAdapter } from '@gatepost/mobile/adapters/bluetooth/create-bluetooth-adapter';
import { createNetworkAdapter } from '@gatepost/mobile/adapters/network-adapter';
import { createSecureStorageAdapter } from '@gatepost/mobile/adapters/secure-storage-adapter';
import type { Clock } from '@gatepost/protocol';
import { noblePrimitives } from '@gatepost/protocol/noble-primitives';
import {
  createFakeBluetoothLibrary,
  type FakeBluetoothLibrary,
} from '../bluetooth/fake-bluetooth-library.ts';
import { createFakeAppState } from '../devices/fake-app-state.ts';
import {
  createFakeDevice,
  type DevicePlatform,
  type DeviceSettings,
  type FakeDevice,
} from '../devices/fake-device.ts';
import { createFakeLocalAuthentication } from '../devices/fake-local-authentication.ts';
import { createFakeNetInfo } from '../devices/fake-net-info.ts';
import {
  createFakeSecureStore,
  type SecureItem,
} from '../devices/fake-secure-store.ts';
import {
  deleteNodeDatabase,
  wrapNodeDatabase,
} from './node-sqlite-database.ts';
import {
  routeThroughNetwork,
  type SimulatedNetwork,
} from './simulated-network.ts';

export interface TestPhoneOptions<
  Central extends RadioCentral = SimulatedCentral,
> {
  serverUrl: string;
  central: Central;
  clock: Clock;
  platform?: DevicePlatform;
  settings?: Partial<DeviceSettings>;
  /** Storage that outlives the app. The default is empty and in memory. */
  database?: DatabaseSync;
  secureItems?: Map<string, SecureItem>;
  /** Replaces dependencies, such as `api`, `pushChannel` or `getRandomBytes`. */
  overrides?: Partial<ClientDependencies>;
}

/** The real client and device adapters, on fake libraries. */
export interface TestPhone<Central extends RadioCentral = SimulatedCentral> {
  /** The client of the current run of the app. */
  readonly client: Client;
  readonly bluetoothLibrary: FakeBluetoothLibrary;
  readonly device: FakeDevice;
  readonly central: Central;
  readonly network: SimulatedNetwork;
  readonly database: DatabaseSync;
  readonly secureItems: Map<string, SecureItem>;
  /** Everything that the client passed to `reportError`. */
  readonly reportedErrors: unknown[];
  getState: () => ClientState;
  /** Sets airplane mode, Bluetooth, the biometric result, the foreground or the lock. */
  changeSettings: (settings: Partial<DeviceSettings>) => void;
  waitForState: (isExpected: (state: ClientState) => unknown) => Promise<void>;
  /** Ends the app's process at once, leaving its storage intact. */
  stopApp: () => Promise<void>;
  /** Stops the app, applies `settings`, and starts and loads it again. */
  restartApp: (settings?: Partial<DeviceSettings>) => Promise<void>;
}

export function createTestPhone<Central extends RadioCentral>(
  options: TestPhoneOptions<Central>
): TestPhone<Central> {
  const { serverUrl, central, clock, platform = 'ios', overrides } = options;
  const database = options.database ?? new DatabaseSync(':memory:');
  const secureItems = options.secureItems ?? new Map<string, SecureItem>();
  const device = createFakeDevice({ platform, settings: options.settings });
  const network: SimulatedNetwork = { sentRouteNames: [] };
  const reportedErrors: unknown[] = [];
  let app = startApp();

  function getRandomBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  function startApp(): Pick<TestPhone, 'client' | 'bluetoothLibrary'> {
    const bluetoothLibrary = createFakeBluetoothLibrary({
      device,
      central,
      clock,
    });
    const api = overrides?.api ?? createHttpApiClient({ serverUrl, clock });
    const client = createClient({
      pushChannel: createWebSocketPushChannel({
        serverUrl,
        getSessionToken: api.getSessionToken,
        openSocket: (url) => new WebSocket(url),
        clock,
        getRandomBytes,
      }),
      bluetooth: createBluetoothAdapter(bluetoothLibrary, clock),
      openDatabase: () => Promise.resolve(wrapNodeDatabase(database)),
      deleteDatabase: () => Promise.try(() => deleteNodeDatabase(database)),
      secureStorage: createSecureStorageAdapter(
        createFakeSecureStore(device, secureItems),
        clock
      ),
      network: createNetworkAdapter(createFakeNetInfo(device), serverUrl),
      appState: createAppStateAdapter(createFakeAppState(device)),
      biometrics: createBiometricAdapter(
        createFakeLocalAuthentication(device),
        platform
      ),
      clock,
      getRandomBytes,
      primitives: noblePrimitives,
      deviceName: platform === 'ios' ? 'iPhone' : 'Android phone',
      reportError: (error) => reportedErrors.push(error),
      ...overrides,
      api: routeThroughNetwork(api, network, device),
    });
    return { client, bluetoothLibrary };
  }

  function stopApp(): Promise<void> {
    app.client.stopClient();
    return app.bluetoothLibrary.destroyManager();
  }

  return {
    get client() {
      return app.client;
    },
    get bluetoothLibrary() {
      return app.bluetoothLibrary;
    },
    device,
    central,
    network,
    database,
    secureItems,
    reportedErrors,
    getState: () => app.client.store.getState(),
    changeSettings: (settings) => device.settings.setState(settings),
    waitForState: (isExpected) =>
      new Promise((resolve) => {
        const { store } = app.client;
        if (isExpected(store.getState())) return resolve();
        const unsubscribe = store.subscribe((state) => {
          if (!isExpected(state)) return;
          unsubscribe();
          resolve();
        });
      }),
    stopApp,
    async restartApp(settings = {}) {
      await stopApp();
      device.settings.setState(settings);
      app = startApp();
      await app.client.waitUntilLoaded();
    },
  };
}
