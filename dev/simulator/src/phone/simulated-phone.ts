import { serveRadioBridge } from '@gatepost/dev-stand-ins/environment/radio/radio-bridge';
import type { SimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import {
  createFakeDevice,
  type DevicePlatform,
  type DeviceSettings,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';

import type {
  PhoneControls,
  PhoneSnapshot,
} from '../controls/control-types.ts';
import type { SharedClock } from '../shared-clock.ts';
import { createHostFunctions } from './host-functions.ts';
import {
  createPageConnection,
  type PageConnection,
} from './page-connection.ts';
import type { PhoneContext, PhoneState } from './phone-context.ts';
import { createPhoneControls } from './phone-controls.ts';
import { createPhoneNetwork, type PhoneNetwork } from './phone-network.ts';
import { startPhoneServer } from './phone-server.ts';
import { openPhoneStorage } from './phone-storage.ts';
import { runNodeClient, type ClientAction } from './run-node-client.ts';

export interface PhoneOptions {
  platform: DevicePlatform;
  deviceName?: string;
  settings?: Partial<DeviceSettings>;
  /** Default: the simulator's real server. */
  serverUrl?: string;
  hasFakePush?: boolean;
  shouldLaunchApp?: boolean;
  /** Called when a control needs a page and none is connected. */
  onPageRequired?: (url: string) => Promise<unknown>;
}

export interface PhoneEnvironment {
  clock: SharedClock;
  radio: SimulatedRadio;
  serverUrl: string;
  storageDirectory?: string;
  getBundleDirectory: () => string;
  onChange: () => void;
  onBluetoothConnect: (controllerId: string) => void;
}

export interface SimulatedPhone extends PhoneContext {
  id: string;
  serverUrl: string;
  controls: PhoneControls;
  network: PhoneNetwork;
  pageConnection: PageConnection;
  getSnapshot: () => PhoneSnapshot;
  /** Runs the real client in Node on the phone's storage. The app must be closed. */
  runClient: <Result>(action: ClientAction<Result>) => Promise<Result>;
  stopPhone: () => Promise<void>;
}

const DEVICE_NAMES = { ios: 'iPhone', android: 'Android phone' };
const INITIAL_RSSI_DBM = -60;

export async function startSimulatedPhone(
  id: string,
  options: PhoneOptions,
  environment: PhoneEnvironment
): Promise<SimulatedPhone> {
  const { clock, radio, onChange } = environment;
  const {
    platform,
    deviceName = DEVICE_NAMES[platform],
    serverUrl = environment.serverUrl,
  } = options;

  const device = createFakeDevice({
    platform,
    settings: { ...options.settings, isAppInForeground: false },
  });
  const state = createStore<PhoneState>(() => ({
    appStatus: 'closed',
    shouldLaunchApp: options.shouldLaunchApp ?? false,
    rssiDbm: INITIAL_RSSI_DBM,
    connectionDelayMs: 0,
    networkFault: 'none',
    responseFault: null,
    dialog: null,
    sessionToken: null,
  }));
  const storage = openPhoneStorage(environment.storageDirectory);
  const central = radio.createCentral();
  central.setRssi(INITIAL_RSSI_DBM);
  const context = { device, state, storage, central };
  for (const store of [device.settings, state, storage.nativeStores])
    store.subscribe(onChange);

  let radioSocket: WebSocket | undefined;

  /** Releases what the operating system releases when a process ends. */
  function releaseProcessResources(): void {
    radioSocket?.terminate();
    if (storage.database.isTransaction) storage.database.exec('ROLLBACK');
    device.settings.setState({ isAppInForeground: false });
    state.setState({ appStatus: 'closed', dialog: null });
  }

  const network = createPhoneNetwork(context, serverUrl);
  const pageConnection = createPageConnection({
    hostFunctions: createHostFunctions(context),
    getBootState: () => ({
      platform,
      deviceName,
      settings: device.settings.getState(),
      clockShift: clock.getShift(),
      voiceStorage: storage.nativeStores.getState().voiceStorage,
      hasFakePush: options.hasFakePush ?? false,
      shouldLaunchApp: state.getState().shouldLaunchApp,
    }),
    onPageRequired: async () => options.onPageRequired?.(server.url),
    onDisconnect: releaseProcessResources,
  });
  const server = await startPhoneServer({
    network,
    getBundleDirectory: environment.getBundleDirectory,
    handleDeviceSocket: pageConnection.acceptSocket,
    handleRadioSocket(socket) {
      radioSocket = socket;
      serveRadioBridge(socket, {
        ...central,
        openLink(address) {
          environment.onBluetoothConnect(address);
          return central.openLink(address);
        },
      });
    },
  });

  return {
    ...context,
    id,
    serverUrl,
    network,
    pageConnection,
    controls: createPhoneControls(context, pageConnection),
    getSnapshot() {
      const {
        appStatus,
        shouldLaunchApp,
        rssiDbm,
        connectionDelayMs,
        networkFault,
        responseFault,
        dialog,
        sessionToken,
      } = state.getState();
      return {
        id,
        deviceName,
        platform,
        url: server.url,
        settings: device.settings.getState(),
        rssiDbm,
        connectionDelayMs,
        networkFault,
        hasResponseFault: responseFault !== null,
        appStatus,
        isAppLaunching: shouldLaunchApp && appStatus !== 'mounted',
        isSignedIn: sessionToken !== null,
        voiceStorage: storage.nativeStores.getState().voiceStorage,
        dialog,
      };
    },
    runClient: (action) =>
      runNodeClient(
        { ...context, deviceName, serverUrl, clock, radio },
        action
      ),
    async stopPhone() {
      pageConnection.disconnectPage();
      await server.stopServer();
      storage.database.close();
    },
  };
}
