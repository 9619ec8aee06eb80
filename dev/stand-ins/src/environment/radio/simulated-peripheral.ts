import type {
  BluetoothPeripheral,
  GattHandlers,
} from '@gatepost/controller/ports/bluetooth-peripheral';

/** A controller's radio. Its address survives a restart of the controller. */
export interface SimulatedPeripheral extends BluetoothPeripheral {
  readonly address: string;
  /** Null while the service is stopped. */
  getAdvertisement(): Uint8Array | null;
  /** `onClose` runs once, when either side closes the connection. */
  acceptConnection(onClose: () => void): PeripheralConnection;
}

export interface PeripheralConnection {
  connectionId: string;
  handlers: GattHandlers;
}

export function createSimulatedPeripheral(
  address: string
): SimulatedPeripheral {
  const closeCallbacks = new Map<string, () => void>();
  let handlers: GattHandlers | null = null;
  let advertisement: Uint8Array | null = null;
  let connectionCount = 0;

  function closeConnection(connectionId: string): void {
    const onClose = closeCallbacks.get(connectionId);
    if (onClose === undefined) return;
    closeCallbacks.delete(connectionId);
    handlers?.handleDisconnect(connectionId);
    onClose();
  }

  return {
    address,
    closeConnection,
    getAdvertisement: () => handlers && advertisement,
    acceptConnection(onClose) {
      if (handlers === null)
        throw new Error(`peripheral ${address} is stopped`);
      const connectionId = String(++connectionCount);
      closeCallbacks.set(connectionId, onClose);
      handlers.handleConnect(connectionId);
      return { connectionId, handlers };
    },
    startService(nextHandlers) {
      handlers = nextHandlers;
      return Promise.resolve();
    },
    setAdvertisement(manufacturerData) {
      advertisement = manufacturerData;
      return Promise.resolve();
    },
    stopService() {
      handlers = null;
      advertisement = null;
      [...closeCallbacks.keys()].forEach(closeConnection);
      return Promise.resolve();
    },
  };
}
