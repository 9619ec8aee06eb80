/**
 * A simulated phone has two halves. The simulator process holds what outlives
 * the app (settings, SQLite, keychain); a browser page is the app's process.
 */
import type { PushMessage } from '@gatepost/api-schema';
import type { ClientState, SqlDatabase } from '@gatepost/client';
import type {
  DeviceEvent,
  DeviceInput,
  DevicePlatform,
  DeviceSettings,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { SecureItem } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import type { ClockShift } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import type {
  FakeVoiceAssistant,
  VoiceStorage,
} from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';

export const API_PATH_PREFIX = '/api';
export const DEVICE_SOCKET_PATH = '/device';
export const RADIO_SOCKET_PATH = '/radio';
export const REPLACED_PAGE_PATH = '/replaced';

/** The app was killed: the page reloads. */
export const CLOSE_CODE_KILLED = 4000;
/** Another tab took over the phone: the page stops. */
export const CLOSE_CODE_REPLACED = 4001;

/** `headless`: the entry file has run, and no component is mounted. */
export type AppStatus = 'closed' | 'headless' | 'mounted';

/** The first message on the device socket, as JSON. RPC follows it. */
export interface BootState {
  platform: DevicePlatform;
  deviceName: string;
  settings: DeviceSettings;
  clockShift: ClockShift;
  voiceStorage: VoiceStorage;
  hasFakePush: boolean;
  /** True if the app was on screen before the page loaded. */
  shouldLaunchApp: boolean;
}

/** Served by the simulator process. */
export interface HostFunctions extends SqlDatabase {
  deleteDatabase: () => void;
  reportSettings: (changes: Partial<DeviceSettings>) => void;
  reportEvent: (event: DeviceEvent) => void;
  reportAppStatus: (status: AppStatus) => void;
  readSecureItem: (key: string) => SecureItem | undefined;
  writeSecureItem: (key: string, item: SecureItem) => void;
  deleteSecureItem: (key: string) => void;
  writeVoiceStorage: (storage: VoiceStorage) => void;
}

export type AssistantFunctions = Pick<
  FakeVoiceAssistant,
  'speakPhrase' | 'answerQuestion' | 'launchShortcut' | 'tapTile'
>;

/** Served by the browser page. */
export interface PageFunctions extends AssistantFunctions {
  applySettings: (changes: Partial<DeviceSettings>) => void;
  applyClockShift: (shift: ClockShift) => void;
  sendInput: (input: DeviceInput) => void;
  launchApp: () => Promise<void>;
  openLink: (url: string) => Promise<void>;
  getClientState: () => Promise<ClientState>;
  runBackgroundTask: () => Promise<boolean>;
  emitPushMessage: (message: PushMessage) => void;
}
