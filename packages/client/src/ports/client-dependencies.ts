import type { PushMessage } from '@gatepost/api-schema';
import type { Clock, CryptoPrimitives, RandomSource } from '@gatepost/protocol';
import type { ApiClient } from './api-client.ts';
import type { BluetoothCentral } from './bluetooth-central.ts';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the client uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

/**
 * `missing` includes an item whose key is lost, as after a backup restore.
 * `locked`: the read can succeed later, as after the phone is unlocked. An
 * adapter reports an unrecognised error as `locked`, which keeps the session.
 */
export type SecureReadResult =
  { status: 'found'; value: string } | { status: 'missing' | 'locked' };

export interface SecureStorage {
  /** Never rejects. */
  readItem(key: string): Promise<SecureReadResult>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reads the system's state without waiting for a request. Never rejects. */
  checkOnline(): Promise<boolean>;
  subscribeToOnline(listener: (isOnline: boolean) => void): () => void;
}

export interface AppState {
  /** True also while a system prompt covers the app. */
  isInForeground(): boolean;
  subscribeToForeground(
    listener: (isInForeground: boolean) => void
  ): () => void;
}

export type BiometricFailure =
  | 'cancelled'
  | 'not_recognized'
  | 'locked_out'
  | 'not_enrolled'
  | 'no_hardware'
  | 'permission_denied'
  | 'interrupted'
  | 'unknown_error';

export type BiometricOutcome = 'passed' | BiometricFailure;

export interface BiometricPrompt {
  /** Shows one prompt that names the gate, with no passcode fallback. */
  verifyUser(gateName: string): Promise<BiometricOutcome>;
}

/**
 * `ready`: delivery has started or resumed, so messages may have been missed.
 * `interrupted`: no message arrives until the next `ready`.
 */
export type PushChannelMessage =
  PushMessage | { type: 'ready' } | { type: 'interrupted' };

export interface PushChannel {
  /** Starts delivery to the signed-in device. Returns a function that stops it. */
  register(deviceId: string): () => void;
  onMessage(handler: (message: PushChannelMessage) => void): () => void;
}

export interface ClientDependencies {
  api: ApiClient;
  pushChannel: PushChannel;
  bluetooth: BluetoothCentral;
  /** Called again after a rejection. */
  openDatabase: () => Promise<SqlDatabase>;
  /** Closes the database and deletes its file. */
  deleteDatabase: () => Promise<void>;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  appState: AppState;
  biometrics: BiometricPrompt;
  clock: Clock;
  getRandomBytes: RandomSource;
  primitives: CryptoPrimitives;
  /** Identifies this phone in the account's list of signed-in phones. */
  deviceName: string;
  /** Receives unexpected errors that no caller awaits, such as a full disk. */
  reportError: (error: unknown) => void;
}
