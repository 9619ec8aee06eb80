export type ReadableCharacteristic = 'challenge' | 'response';

/** The controller's side of the GATT service. Each value is one fragment. */
export interface GattHandlers {
  /** `connectionId` is unique among open connections; it may be reused later. */
  handleConnect(connectionId: string): void;
  handleDisconnect(connectionId: string): void;
  /**
   * Returns the next fragment, at most `mtu` - 3 bytes long. With no fragment
   * pending, `challenge` starts a new challenge and `response` is empty.
   */
  handleRead(
    connectionId: string,
    characteristic: ReadableCharacteristic,
    mtu: number
  ): Uint8Array;
  /**
   * Takes the fragment synchronously. For a message's last fragment it
   * resolves once the response is readable. It never rejects.
   */
  handleWrite(connectionId: string, fragment: Uint8Array): Promise<void>;
}

/** The controller's Bluetooth radio. */
export interface BluetoothPeripheral {
  startService(handlers: GattHandlers): Promise<void>;
  /** `manufacturerData` comes from `encodeAdvertisement`. */
  setAdvertisement(manufacturerData: Uint8Array): Promise<void>;
  closeConnection(connectionId: string): void;
  stopService(): Promise<void>;
}
