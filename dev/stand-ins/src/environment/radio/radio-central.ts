export type RadioEvent =
  | {
      type: 'advertisement';
      address: string;
      rssiDbm: number;
      /** Base64, starting with the little-endian company identifier. */
      manufacturerData: string;
    }
  | { type: 'disconnect'; address: string };

export type RadioListener = (event: RadioEvent) => void;

/**
 * One phone's radio, below its Bluetooth library. Values are base64, so that
 * the calls can cross a WebSocket. An operation rejects when the link is lost.
 */
export interface RadioOperations {
  setScanning(isScanning: boolean): Promise<void>;
  /** Stays pending while the peripheral is out of range, until `closeLink`. */
  openLink(address: string): Promise<void>;
  closeLink(address: string): Promise<void>;
  /** Stops scanning and closes every link, as when the app's process ends. */
  resetRadio(): Promise<void>;
  /** `initialMtu` is what the system negotiates unasked during discovery. */
  discoverServices(address: string, initialMtu: number): Promise<number>;
  exchangeMtu(address: string, requestedMtu: number): Promise<number>;
  readValue(
    address: string,
    characteristic: 'challenge' | 'response'
  ): Promise<string>;
  writeValue(
    address: string,
    base64Value: string,
    withResponse: boolean
  ): Promise<void>;
}

export interface RadioCentral extends RadioOperations {
  subscribeToEvents(listener: RadioListener): () => void;
}
