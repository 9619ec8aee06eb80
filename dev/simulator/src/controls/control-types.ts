import type { PushMessage, RouteName } from '@gatepost/api-schema';
import type {
  AppStatus,
  AssistantFunctions,
} from '@gatepost/dev-mobile/rpc/phone-contract';
import type {
  BiometricResult,
  DeviceEvent,
  DevicePlatform,
  DeviceSettings,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type {
  AssistantReply,
  VoiceStorage,
} from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';
import type { MotorSnapshot } from '@gatepost/dev-stand-ins/controller/hardware/simulated-motor';
import type { GateType } from '@gatepost/protocol';

export const CONTROL_SOCKET_PATH = '/control';

/** With a fault, NetInfo still reports a connection. */
export type NetworkFault =
  | 'none'
  | 'server_unreachable'
  | 'push_unreachable'
  /** Requests neither arrive nor fail. */
  | 'connection_hangs';

/** Applies to requests other than GET, which the server still executes. */
export interface ResponseFault {
  /** Default: any route. */
  routeName?: RouteName;
  /** Whether the app receives the response. Default: false. */
  isDelivered?: boolean;
  /** The fault that starts straight afterwards. Default: none. */
  nextFault?: NetworkFault;
}

/** What the operating system shows above the app. */
export type SystemDialog =
  | Exclude<DeviceEvent, { type: 'haptic' }>
  | { type: 'assistant'; phrase: string | null; reply: AssistantReply | null };

export interface PhoneSnapshot {
  id: string;
  deviceName: string;
  platform: DevicePlatform;
  url: string;
  settings: DeviceSettings;
  /** Null is out of range. */
  rssiDbm: number | null;
  connectionDelayMs: number;
  networkFault: NetworkFault;
  hasResponseFault: boolean;
  appStatus: AppStatus;
  isAppLaunching: boolean;
  isSignedIn: boolean;
  voiceStorage: VoiceStorage;
  dialog: SystemDialog | null;
}

export interface ControllerSnapshot {
  id: string;
  /** Null while the controller is unclaimed. */
  gate: { name: string | null; type: GateType } | null;
  isPowered: boolean;
  isWifiAvailable: boolean;
  isWifiJoinSlow: boolean;
  isStorageFailing: boolean;
  motor: MotorSnapshot;
  isServerConnected: boolean;
  isRelayEnergized: boolean;
  displayText: string;
  pulseCount: number;
}

export interface MailSnapshot {
  index: number;
  recipient: string;
  subject: string;
  text: string;
  code: string | null;
}

export interface SimulatorSnapshot {
  phones: PhoneSnapshot[];
  controllers: ControllerSnapshot[];
  /** The last controller that pulsed, or that a phone contacted to set up. */
  activity: { controllerId: string; sequenceNumber: number } | null;
  /** Newest first. */
  mail: MailSnapshot[];
  /** Simulated wall time minus real time. */
  clockOffsetMs: number;
}

export interface PhoneControls extends AssistantFunctions {
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
  /** Without `controllerId`, it applies to every controller, later ones too. */
  setRssi: (rssiDbm: number | null, controllerId?: string) => void;
  /** Delays each Bluetooth connection. */
  setConnectionDelay: (delayMs: number) => void;
  setNetworkFault: (fault: NetworkFault) => void;
  /** Loses the response to the next matching request. Null cancels that. */
  setResponseFault: (fault: ResponseFault | null) => void;
  /** Starts the app, or brings its running process to the foreground. */
  launchApp: () => Promise<void>;
  /** Kills the app's process. */
  closeApp: () => Promise<void>;
  /** Erases what an uninstall erases. The iOS keychain survives. */
  reinstallApp: () => Promise<void>;
  /** Closes the app and makes secure storage unreadable. */
  restoreFromBackup: () => Promise<void>;
  openLink: (url: string) => Promise<void>;
  showQrCode: (text: string) => Promise<void>;
  answerBiometricPrompt: (result: BiometricResult) => Promise<void>;
  dismissDialog: () => void;
  /** Resolves with whether the task succeeded. */
  runBackgroundTask: () => Promise<boolean>;
  /** Requires a phone that was created with `hasFakePush`. */
  emitPushMessage: (message: PushMessage) => Promise<void>;
}

export interface ControllerControls {
  /** Off also closes the socket, so the server notices at once. */
  setPower: (isPowered: boolean) => void;
  /** As a real power cut does, it leaves the socket open and silent. */
  cutPowerSilently: () => void;
  setWifiAvailable: (isAvailable: boolean) => void;
  setWifiJoinSlow: (isSlow: boolean) => void;
  /** Makes every write to the SD card fail. */
  setStorageFailing: (isFailing: boolean) => void;
  pressResetButton: () => void;
  pressWallButton: () => void;
  setSensorStuck: (isStuck: boolean) => void;
}

export interface SharedControls {
  /** Adds a registered, factory-fresh controller and resolves with its id. */
  addController: () => Promise<string>;
  /** Lets `durationMs` elapse on every device. Pending timers do not fire. */
  advanceClock: (durationMs: number) => Promise<void>;
  /** Null returns to real time. */
  setClock: (timeMs: number | null) => Promise<void>;
}
