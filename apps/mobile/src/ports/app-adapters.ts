import type {
  BiometricFailure,
  BiometricPrompt,
  AppState as ClientAppState,
  ClientDependencies,
} from '@gatepost/client';
import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import type { CameraViewProps } from 'expo-camera';
import type { ComponentType } from 'react';
import type { HeadlessTaskRegistry, VoiceModule } from './voice-module.ts';

export type Platform = 'ios' | 'android';

export interface AppState extends ClientAppState {
  /** In the foreground, and not covered by a system prompt or the assistant. */
  isActive(): boolean;
  subscribeToActive(listener: (isActive: boolean) => void): () => void;
}

export type BiometricAvailability =
  | 'available'
  | Extract<
      BiometricFailure,
      'not_enrolled' | 'no_hardware' | 'permission_denied'
    >;

export interface Biometrics extends BiometricPrompt {
  /** Shows no prompt. */
  checkAvailability(): Promise<BiometricAvailability>;
}

export interface Haptics {
  playSuccess(): void;
  playFailure(): void;
  playTick(): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: {
    name: string;
    mimeType: 'text/csv';
    text: string;
  }): Promise<void>;
}

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface QrScanner {
  CameraView: ComponentType<CameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

export type DateTimeDialogOptions = Pick<
  AndroidNativeProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName' | 'is24Hour'
>;

export type DateTimePicker =
  | { presentation: 'inline'; PickerView: ComponentType<IOSNativeProps> }
  | {
      presentation: 'dialog';
      /** Resolves null if the user dismisses the dialog. */
      openDialog(options: DateTimeDialogOptions): Promise<Date | null>;
    };

export type SettingsPage = 'app' | 'bluetooth' | 'location' | 'biometrics';

export interface Linking {
  /** Reports the URL that launched the app, if any, then each later one. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  openSettings(page: SettingsPage): Promise<void>;
  /** Opens `path` of the server's site in the browser. */
  openSitePage(path: string): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
  /** The phone's current IANA time zone. */
  getTimeZone(): string;
}

export interface BackgroundTask {
  /** Call it from the entry file: a background launch mounts no component. */
  registerTask(runTask: () => Promise<boolean>): Promise<void>;
}

/** Everything that the app needs from the phone and the network. */
export interface Adapters extends ClientDependencies {
  platform: Platform;
  appState: AppState;
  biometrics: Biometrics;
  haptics: Haptics;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  /** Null on Android, where the system camera scans the code. */
  qrScanner: QrScanner | null;
  dateTimePicker: DateTimePicker;
  linking: Linking;
  deviceInfo: DeviceInfo;
  backgroundTask: BackgroundTask;
  voiceModule: VoiceModule;
  headlessTaskRegistry: HeadlessTaskRegistry;
}
