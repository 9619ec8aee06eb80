import { createStore, type StoreApi } from 'zustand/vanilla';

export type DevicePlatform = 'ios' | 'android';

/** `undetermined` becomes `granted` when the app requests the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The physical condition. Each platform maps it to its own error string. */
export type BiometricResult =
  | 'pass'
  | 'cancel'
  | 'not_recognized'
  | 'lockout'
  | 'not_enrolled'
  | 'no_screen_lock'
  | 'no_hardware'
  | 'permission_denied'
  | 'interrupted'
  | 'unknown_error';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  isBluetoothOn: boolean;
  bluetoothPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  /** `ask` keeps the prompt pending until a `biometric_answer` input. */
  biometricResult: BiometricResult | 'ask';
  isLocked: boolean;
  /** Restarted and not yet unlocked: the iOS keychain refuses every item. */
  isBeforeFirstUnlock: boolean;
  /** The number of following reads that the Android Keystore fails. */
  keystoreFailureCount: number;
  isAppInForeground: boolean;
  clipboardText: string;
}

/** An action of the user or the operating system. */
export type DeviceInput =
  | { type: 'biometric_answer'; result: BiometricResult }
  | { type: 'link'; url: string }
  | { type: 'qr_code'; text: string };

/** An observable effect of a library call. */
export type DeviceEvent =
  | { type: 'haptic'; pattern: string }
  | { type: 'biometric_prompt'; message: string }
  | { type: 'share_sheet'; message: string }
  | { type: 'shared_file'; name: string; mimeType?: string; text: string }
  | { type: 'url_opened'; url: string }
  | { type: 'settings_opened'; page: string };

/** The state that all library fakes of one phone share. */
export interface FakeDevice {
  readonly platform: DevicePlatform;
  readonly settings: StoreApi<DeviceSettings>;
  readonly events: readonly DeviceEvent[];
  recordEvent: (event: DeviceEvent) => void;
  sendInput: (input: DeviceInput) => void;
  subscribeToInput: (listener: (input: DeviceInput) => void) => () => void;
}

export interface FakeDeviceOptions {
  platform: DevicePlatform;
  settings?: Partial<DeviceSettings>;
  onEvent?: (event: DeviceEvent) => void;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  isBluetoothOn: true,
  bluetoothPermission: 'granted',
  cameraPermission: 'undetermined',
  biometricResult: 'pass',
  isLocked: false,
  isBeforeFirstUnlock: false,
  keystoreFailureCount: 0,
  isAppInForeground: true,
  clipboardText: '',
};

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const events: DeviceEvent[] = [];
  const inputListeners = new Set<(input: DeviceInput) => void>();

  return {
    platform: options.platform,
    settings: createStore(() => ({ ...DEFAULT_SETTINGS, ...options.settings })),
    events,
    recordEvent(event) {
      events.push(event);
      options.onEvent?.(event);
    },
    sendInput(input) {
      for (const listener of [...inputListeners]) listener(input);
    },
    subscribeToInput(listener) {
      inputListeners.add(listener);
      return () => inputListeners.delete(listener);
    },
  };
}

/** Answers a system permission dialog. A denied permission shows no dialog. */
export function requestPermission(
  device: FakeDevice,
  settingName: 'bluetoothPermission' | 'cameraPermission'
): PermissionStatus {
  if (device.settings.getState()[settingName] === 'undetermined') {
    device.settings.setState({ [settingName]: 'granted' });
  }
  return device.settings.getState()[settingName];
}

/** The lock screen puts the foreground app in the background. */
export function isAppActive(settings: DeviceSettings): boolean {
  return settings.isAppInForeground && !settings.isLocked;
}
