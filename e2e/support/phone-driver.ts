import type { RouteName } from '@gatepost/api-schema';
import type { ClientState } from '@gatepost/client';
import type { SimulatedCentral } from '@gatepost/dev-stand-ins/environment/radio/simulated-central';
import type {
  DeviceEvent,
  DeviceSettings,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { VoiceStorage } from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';
import {
  createApiCaller,
  type ApiCaller,
} from '@gatepost/dev-server/api-caller';
import type { ControlClient } from '@gatepost/dev-simulator/controls/control-client';
import { matchesRoute } from '@gatepost/dev-simulator/phone/phone-network';
import type { SimulatedPhone } from '@gatepost/dev-simulator/phone/simulated-phone';
import type { Page } from '@playwright/test';

type RemotePhone = ReturnType<ControlClient['getPhone']>;

interface PhoneProbes extends ApiCaller, Pick<SimulatedPhone, 'runClient'> {
  /** Blank until a control such as `launchApp` or `speakPhrase` needs it. */
  page: Page;
  email: string;
  displayName: string;
  /** The phone's radio, with its counters, MTU and fault injection. */
  central: SimulatedCentral;
  restartApp: () => Promise<void>;
  /** Refreshes the phone's gates and grants, whether or not the app is running. */
  synchronizeState: () => Promise<boolean>;
  /** Starts the app headless if it is closed. */
  getClientState: () => Promise<ClientState>;
  /** Storage lags the client's state, so poll this before `closeApp`. */
  readStoredDocument: (key: keyof ClientState) => unknown;
  getSettings: () => DeviceSettings;
  getVoiceCatalog: () => VoiceStorage['catalog'];
  listDeviceEvents: <Type extends DeviceEvent['type']>(
    type: Type
  ) => Extract<DeviceEvent, { type: Type }>[];
  /** `success`, `error` and `tick`, in order. */
  listHaptics: () => string[];
  /** Counts the app's attempts, also those that airplane mode stopped. */
  countRequests: (routeName?: RouteName) => number;
  countBluetoothConnections: () => number;
  /** Whether React has created a root in the current app process. */
  isAppMounted: () => Promise<boolean>;
}

/** `sendRequest` and `tryRequest` call the server as the phone's session, bypassing the app. */
export type PhoneDriver = RemotePhone & PhoneProbes;

export function readStoredDocument(
  phone: SimulatedPhone,
  key: keyof ClientState
): unknown {
  const row = phone.storage.database
    .prepare('SELECT json FROM documents WHERE key = ?')
    .get(key);
  return row && (JSON.parse(String(row.json)) as unknown);
}

export function createPhoneDriver(
  phone: SimulatedPhone,
  controls: RemotePhone,
  identity: Pick<PhoneProbes, 'page' | 'email' | 'displayName'>
): PhoneDriver {
  function createCaller(): ApiCaller {
    return createApiCaller(
      phone.serverUrl,
      phone.state.getState().sessionToken ?? undefined
    );
  }

  function listDeviceEvents<Type extends DeviceEvent['type']>(
    type: Type
  ): Extract<DeviceEvent, { type: Type }>[] {
    return phone.device.events.filter(
      (event): event is Extract<DeviceEvent, { type: Type }> =>
        event.type === type
    );
  }

  const probes: PhoneProbes = {
    ...identity,
    central: phone.central,
    runClient: phone.runClient,
    sendRequest: (name, input) => createCaller().sendRequest(name, input),
    tryRequest: (name, input) => createCaller().tryRequest(name, input),
    async restartApp() {
      await controls.closeApp();
      await controls.launchApp();
    },
    synchronizeState: () =>
      phone.state.getState().appStatus === 'closed'
        ? phone.runClient(({ client }) => client.synchronizeState())
        : controls.runBackgroundTask(),
    getClientState: () =>
      phone.pageConnection.callPage((page) => page.getClientState()),
    readStoredDocument: (key) => readStoredDocument(phone, key),
    getSettings: phone.device.settings.getState,
    getVoiceCatalog: () => phone.getSnapshot().voiceStorage.catalog,
    listDeviceEvents,
    listHaptics: () => listDeviceEvents('haptic').map(({ pattern }) => pattern),
    countRequests: (routeName) =>
      phone.network.requests.filter(
        (request) => !routeName || matchesRoute(request, routeName)
      ).length,
    countBluetoothConnections: () => phone.central.counters.connectionCount,
    isAppMounted: () =>
      identity.page
        .locator('#root')
        .evaluate((root) =>
          Object.keys(root).some((key) => key.startsWith('__reactContainer'))
        ),
  };
  // `controls` is a Proxy, which a spread cannot copy.
  return Object.setPrototypeOf(probes, controls) as PhoneDriver;
}
