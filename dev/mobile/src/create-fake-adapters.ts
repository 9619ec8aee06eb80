import type { SqlDatabase } from '@gatepost/client';
import { connectRadioBridge } from '@gatepost/dev-stand-ins/environment/radio/radio-bridge';
import { createFakeBluetoothLibrary } from '@gatepost/dev-stand-ins/phone/bluetooth/fake-bluetooth-library';
import { createFakeAppState } from '@gatepost/dev-stand-ins/phone/devices/fake-app-state';
import type { FakeBackgroundTask } from '@gatepost/dev-stand-ins/phone/devices/fake-background-task';
import { createFakeClipboard } from '@gatepost/dev-stand-ins/phone/devices/fake-clipboard';
import type { FakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import { createFakeHaptics } from '@gatepost/dev-stand-ins/phone/devices/fake-haptics';
import { createFakeLinking } from '@gatepost/dev-stand-ins/phone/devices/fake-linking';
import { createFakeLocalAuthentication } from '@gatepost/dev-stand-ins/phone/devices/fake-local-authentication';
import { createFakeNetInfo } from '@gatepost/dev-stand-ins/phone/devices/fake-net-info';
import { createFakeSecureStore } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { createFakeShareSheet } from '@gatepost/dev-stand-ins/phone/devices/fake-share-sheet';
import { createFakeSqlite } from '@gatepost/dev-stand-ins/phone/devices/fake-sqlite';
import type { FakeVoiceAssistant } from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';
import { createBluetoothAdapter } from '@gatepost/mobile/adapters/bluetooth/create-bluetooth-adapter';
import { createAdapters } from '@gatepost/mobile/adapters/create-adapters';
import type { Adapters } from '@gatepost/mobile/ports/app-adapters';
import type { Clock } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';

import { version as appVersion } from '../package.json';
import { createFakeCamera } from './devices/fake-camera.tsx';
import { fakeDateTimePicker } from './devices/fake-date-time-picker.tsx';
import {
  API_PATH_PREFIX,
  RADIO_SOCKET_PATH,
  type HostFunctions,
} from './rpc/phone-contract.ts';
import type { Remote } from './rpc/socket-rpc.ts';

interface FakeAdapterOptions {
  device: FakeDevice;
  deviceName: string;
  clock: Clock;
  host: Remote<HostFunctions>;
  assistant: FakeVoiceAssistant;
  backgroundTask: FakeBackgroundTask;
}

/** Builds the app's real adapters on a fake of each native library. */
export function createFakeAdapters(options: FakeAdapterOptions): Adapters {
  const { device, clock, host, assistant, backgroundTask } = options;
  const central = connectRadioBridge(new WebSocket(RADIO_SOCKET_PATH));

  return createAdapters({
    platform: device.platform,
    deviceName: options.deviceName,
    serverUrl: location.origin + API_PATH_PREFIX,
    appVersion,
    clock,
    bluetooth: createBluetoothAdapter(
      // A clock shift fires no timer, so on `clock` it would exceed Android's
      // scan duration limit before the adapter could restart the scan.
      createFakeBluetoothLibrary({ device, central, clock: systemClock }),
      clock
    ),
    voiceModule: assistant.voiceModule,
    headlessTaskRegistry: assistant.headlessTaskRegistry,
    libraries: {
      appState: createFakeAppState(device),
      backgroundTask,
      camera: device.platform === 'ios' ? createFakeCamera(device) : null,
      clipboard: createFakeClipboard(device),
      crypto,
      dateTimePicker: fakeDateTimePicker,
      haptics: createFakeHaptics(device),
      linking: createFakeLinking(device),
      localAuthentication: createFakeLocalAuthentication(device),
      netInfo: createFakeNetInfo(device),
      secureStore: createFakeSecureStore(device, {
        get: host.readSecureItem,
        set: host.writeSecureItem,
        delete: host.deleteSecureItem,
      }),
      share: createFakeShareSheet(device),
      // RPC erases the row type parameter of getAllAsync.
      sqlite: createFakeSqlite(host as SqlDatabase, host.deleteDatabase),
      taskManager: backgroundTask,
    },
  });
}
