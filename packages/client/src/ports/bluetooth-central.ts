import type { Advertisement } from '@gatepost/protocol';

/**
 * `undetermined`: the permission has not been requested yet.
 * `unknown`: the system has not reported a state yet; it does not mean `off`.
 */
export type BluetoothState =
  'unknown' | 'undetermined' | 'denied' | 'unsupported' | 'off' | 'on';

export interface ScanResult extends Advertisement {
  /** Platform identifier of the peripheral; it differs per phone on iOS. */
  peripheralId: string;
  rssiDbm: number;
}

/**
 * One GATT connection, exchanging whole messages. Every method has its own
 * timeout, and any rejection leaves the connection closed. The caller runs one
 * method at a time.
 */
export interface BluetoothConnection {
  /** Reads a challenge with a new nonce, which replaces the previous nonce. */
  readChallenge(): Promise<Uint8Array>;
  /** A rejection does not prove that the controller missed the request. */
  writeRequest(message: Uint8Array): Promise<void>;
  /** Reads the response to the last request, polling until it is available. */
  readResponse(): Promise<Uint8Array>;
  isConnected(): boolean;
  /** Idempotent; never rejects. A pending GATT operation may settle first. */
  disconnect(): Promise<void>;
}

export interface ConnectionOptions {
  timeoutMs: number;
  /** Cancels a connection that is not yet established. */
  signal?: AbortSignal;
  /** Runs once the peripheral has answered, before service discovery. */
  onConnected?: () => void;
}

/** The phone's Bluetooth radio. */
export interface BluetoothCentral {
  /** Waits briefly for the system's first report. Never prompts or rejects. */
  getState(): Promise<BluetoothState>;
  /** Shows the system permission prompt if the system still allows one. */
  requestPermission(): Promise<BluetoothState>;
  /** Reports the current state asynchronously, then each change. */
  subscribeToState(listener: (state: BluetoothState) => void): () => void;
  /**
   * All subscribers share one scan. It starts when Bluetooth becomes usable,
   * restarts after an error and respects Android's limit on scan starts.
   */
  subscribeToScan(listener: (result: ScanResult) => void): () => void;
  /**
   * Android 11 and older cannot scan while the location switch is off, though
   * they can still connect. Reports each change that a scan attempt reveals.
   */
  subscribeToLocationOff(
    listener: (isLocationOff: boolean) => void
  ): () => void;
  /** How long the current scan has run, or null while no scan is running. */
  getScanDurationMs(): number | null;
  /**
   * Connects within `timeoutMs`, then negotiates the MTU and discovers the
   * service. The platforms allow one connection per peripheral, so the caller
   * serialises its use of each `peripheralId`.
   */
  openConnection(
    peripheralId: string,
    options: ConnectionOptions
  ): Promise<BluetoothConnection>;
}
