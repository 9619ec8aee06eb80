import {
  createHttpApiClient,
  createWebSocketPushChannel,
} from '@gatepost/client';
import { noblePrimitives } from '@gatepost/protocol/noble-primitives';
import type { Adapters } from '../ports/app-adapters.ts';
import {
  createAppStateAdapter,
  type AppStateLibrary,
} from './app-state-adapter.ts';
import {
  createBackgroundTaskAdapter,
  type BackgroundTaskLibrary,
  type TaskManagerLibrary,
} from './background-task-adapter.ts';
import {
  createBiometricAdapter,
  type LocalAuthenticationLibrary,
} from './biometric-adapter.ts';
import {
  createClipboardAdapter,
  type ClipboardLibrary,
} from './clipboard-adapter.ts';
import {
  createDatabaseAdapter,
  type SqliteLibrary,
} from './database-adapter.ts';
import {
  createDateTimePickerAdapter,
  type DateTimePickerLibrary,
} from './date-time-picker-adapter.ts';
import {
  createHapticsAdapter,
  type HapticsLibrary,
} from './haptics-adapter.ts';
import {
  createLinkingAdapter,
  type LinkingLibrary,
} from './linking-adapter.ts';
import {
  createNetworkAdapter,
  type NetInfoLibrary,
} from './network-adapter.ts';
import {
  createQrScannerAdapter,
  type CameraLibrary,
} from './qr-scanner-adapter.ts';
import {
  createSecureStorageAdapter,
  type SecureStoreLibrary,
} from './secure-storage-adapter.ts';
import {
  createShareSheetAdapter,
  type ShareSheetLibrary,
} from './share-sheet-adapter.ts';

/** The libraries with native code, each narrowed to the part in use. */
export interface DeviceLibraries {
  appState: AppStateLibrary;
  backgroundTask: BackgroundTaskLibrary;
  /** Null on Android, whose build excludes expo-camera. */
  camera: CameraLibrary | null;
  clipboard: ClipboardLibrary;
  crypto: { getRandomValues(array: Uint8Array<ArrayBuffer>): Uint8Array };
  dateTimePicker: DateTimePickerLibrary;
  haptics: HapticsLibrary;
  linking: LinkingLibrary;
  localAuthentication: LocalAuthenticationLibrary;
  netInfo: NetInfoLibrary;
  secureStore: SecureStoreLibrary;
  share: ShareSheetLibrary;
  sqlite: SqliteLibrary;
  taskManager: TaskManagerLibrary;
}

export interface AdapterOptions extends Pick<
  Adapters,
  | 'platform'
  | 'clock'
  | 'deviceName'
  | 'bluetooth'
  | 'voiceModule'
  | 'headlessTaskRegistry'
> {
  /** The server's base URL, with no trailing slash. */
  serverUrl: string;
  appVersion: string;
  libraries: DeviceLibraries;
}

export function createAdapters({
  serverUrl,
  appVersion,
  libraries,
  ...adapters
}: AdapterOptions): Adapters {
  const { platform, clock } = adapters;
  const api = createHttpApiClient({ serverUrl, clock });

  function getRandomBytes(byteCount: number): Uint8Array {
    return libraries.crypto.getRandomValues(new Uint8Array(byteCount));
  }

  return {
    ...adapters,
    api,
    pushChannel: createWebSocketPushChannel({
      serverUrl,
      getSessionToken: api.getSessionToken,
      openSocket: (url) => new WebSocket(url),
      clock,
      getRandomBytes,
    }),
    getRandomBytes,
    primitives: noblePrimitives,
    reportError: (error) => console.error(error),
    ...createDatabaseAdapter(libraries.sqlite),
    secureStorage: createSecureStorageAdapter(libraries.secureStore, clock),
    network: createNetworkAdapter(libraries.netInfo, serverUrl),
    appState: createAppStateAdapter(libraries.appState),
    biometrics: createBiometricAdapter(libraries.localAuthentication, platform),
    haptics: createHapticsAdapter(libraries.haptics),
    clipboard: createClipboardAdapter(libraries.clipboard),
    shareSheet: createShareSheetAdapter(libraries.share),
    qrScanner: libraries.camera && createQrScannerAdapter(libraries.camera),
    dateTimePicker: createDateTimePickerAdapter(
      libraries.dateTimePicker,
      platform
    ),
    linking: createLinkingAdapter(libraries.linking, platform, serverUrl),
    deviceInfo: {
      appVersion,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    backgroundTask: createBackgroundTaskAdapter(
      libraries.backgroundTask,
      libraries.taskManager
    ),
  };
}
