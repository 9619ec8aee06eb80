import type { ConnectionOptions } from '@gatepost/client';
import {
  applyTimeout,
  decodeBase64,
  encodeBase64,
  MAX_MTU,
  MIN_MTU,
  SERVICE_UUID,
  waitForDelay,
  type Clock,
} from '@gatepost/protocol';
import { isBleError, type BleManager } from './bluetooth-library.ts';

/** A connection with discovered services. A failed operation closes it. */
export interface GattLink {
  mtu: number;
  readValue(characteristicUuid: string): Promise<Uint8Array>;
  writeValue(
    characteristicUuid: string,
    value: Uint8Array,
    options: { withResponse: boolean }
  ): Promise<void>;
  isConnected: () => boolean;
  disconnect: () => Promise<void>;
}

export interface GattLinkOptions extends ConnectionOptions {
  manager: BleManager;
  clock: Clock;
  peripheralId: string;
}

const STAGE_TIMEOUTS_MS = {
  discovery: 5000,
  mtuRequest: 2000,
  read: 3000,
  write: 3000,
  disconnect: 1000,
};
/** An operation that has been pending for longer no longer delays a disconnect. */
const SETTLEMENT_TIMEOUT_MS = 1000;
const GATT_ERROR_CODE = 133;
const GATT_ERROR_RETRY_DELAY_MS = 200;

async function cancelConnection({
  manager,
  clock,
  peripheralId,
}: GattLinkOptions): Promise<void> {
  const cancellation = manager.cancelDeviceConnection(peripheralId);
  // A rejection means that the connection is already closed.
  await applyTimeout(
    clock,
    cancellation,
    STAGE_TIMEOUTS_MS.disconnect,
    'disconnect'
  ).catch(() => undefined);
}

async function connectPeripheral(options: GattLinkOptions): Promise<void> {
  const { manager, clock, peripheralId, signal } = options;
  if (signal?.aborted) {
    throw new Error(`connection to ${peripheralId} was cancelled`);
  }
  const timeout = Math.max(1, Math.ceil(options.timeoutMs));
  const handleAbort = (): void => void cancelConnection(options);
  signal?.addEventListener('abort', handleAbort);
  try {
    const connection = manager.connectToDevice(peripheralId, { timeout });
    await applyTimeout(clock, connection, timeout, 'connect');
  } catch (error) {
    // iOS keeps a connection attempt pending until it is cancelled.
    await cancelConnection(options);
    throw error;
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}

/** Android's generic GATT error is usually transient, so it gets one retry. */
async function connectWithRetry(options: GattLinkOptions): Promise<void> {
  const { clock } = options;
  const deadlineMs = clock.getMonotonicMs() + options.timeoutMs;
  try {
    await connectPeripheral(options);
  } catch (error) {
    const timeoutMs =
      deadlineMs - clock.getMonotonicMs() - GATT_ERROR_RETRY_DELAY_MS;
    const isGattError =
      isBleError(error) && error.androidErrorCode === GATT_ERROR_CODE;
    if (!isGattError || timeoutMs <= 0) throw error;
    await waitForDelay(clock, GATT_ERROR_RETRY_DELAY_MS);
    await connectPeripheral({ ...options, timeoutMs });
  }
}

export async function openGattLink(
  options: GattLinkOptions
): Promise<GattLink> {
  const { manager, clock, peripheralId } = options;
  await connectWithRetry(options);
  options.onConnected?.();

  let lastOperation: Promise<unknown> = Promise.resolve();
  let settlementDeadlineMs = 0;
  let disconnection: Promise<void> | null = null;
  const subscription = manager.onDeviceDisconnected(peripheralId, () => {
    subscription.remove();
    disconnection ??= Promise.resolve();
  });

  /** BlueZ 5.88 and older can crash if a link closes during a read or write. */
  async function settleAndDisconnect(): Promise<void> {
    const timeoutMs = settlementDeadlineMs - clock.getMonotonicMs();
    await Promise.allSettled([
      applyTimeout(clock, lastOperation, timeoutMs, 'lastOperation'),
    ]);
    await cancelConnection(options);
  }

  function disconnectLink(): Promise<void> {
    subscription.remove();
    return (disconnection ??= settleAndDisconnect());
  }

  async function runStage<T>(
    stage: keyof typeof STAGE_TIMEOUTS_MS,
    startOperation: () => Promise<T>
  ): Promise<T> {
    try {
      // The library addresses connections by peripheral, so an operation on a
      // closed link would run on a newer connection to that peripheral.
      if (disconnection !== null) {
        throw new Error(`${stage} failed: ${peripheralId} is disconnected`);
      }
      const operation = applyTimeout(
        clock,
        startOperation(),
        STAGE_TIMEOUTS_MS[stage],
        stage
      );
      lastOperation = operation;
      settlementDeadlineMs = clock.getMonotonicMs() + SETTLEMENT_TIMEOUT_MS;
      return await operation;
    } catch (error) {
      await disconnectLink();
      throw error;
    }
  }

  await runStage('discovery', () =>
    manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId)
  );
  // Android negotiates here. iOS only reports the MTU that it negotiated, which
  // is still 23 before discovery. Every peripheral supports the minimum.
  const { mtu } = await runStage('mtuRequest', () =>
    manager
      .requestMTUForDevice(peripheralId, MAX_MTU)
      .catch(() => ({ mtu: MIN_MTU }))
  );

  return {
    mtu,
    async readValue(characteristicUuid) {
      const { value } = await runStage('read', () =>
        manager.readCharacteristicForDevice(
          peripheralId,
          SERVICE_UUID,
          characteristicUuid
        )
      );
      return decodeBase64(value ?? '');
    },
    async writeValue(characteristicUuid, value, { withResponse }) {
      const methodName = withResponse
        ? 'writeCharacteristicWithResponseForDevice'
        : 'writeCharacteristicWithoutResponseForDevice';
      await runStage('write', () =>
        manager[methodName](
          peripheralId,
          SERVICE_UUID,
          characteristicUuid,
          encodeBase64(value)
        )
      );
    },
    isConnected: () => disconnection === null,
    disconnect: disconnectLink,
  };
}
