import type { ReadableCharacteristic } from '@gatepost/controller/ports/bluetooth-peripheral';
import {
  getMaxValueBytes,
  MIN_MTU,
  waitForDelay,
  type Clock,
} from '@gatepost/protocol';
import type { SimulatedPeripheral } from './simulated-peripheral.ts';

export type LinkOperation =
  | 'connect'
  | 'discover'
  | 'exchange_mtu'
  | 'read_challenge'
  | 'write_request'
  | 'read_response';

/**
 * `lose_request` and `lose_response` drop the link before or after the
 * controller handles the operation. `stall` blocks it until the link closes.
 */
export type LinkFault = 'lose_request' | 'lose_response' | 'stall';

/** Mutable conditions of one phone's radio. */
export interface LinkConditions {
  maxMtu: number;
  /** Passes before each connection is established. */
  connectionDelayMs: number;
  injectFault?: (operation: LinkOperation) => LinkFault | null;
  /** Replaces a characteristic value in transit. */
  transformValue?: (operation: LinkOperation, value: Uint8Array) => Uint8Array;
}

export interface SimulatedLink {
  discoverServices(initialMtu: number): Promise<number>;
  exchangeMtu(requestedMtu: number): Promise<number>;
  readValue(characteristic: ReadableCharacteristic): Promise<Uint8Array>;
  writeValue(value: Uint8Array, withResponse: boolean): Promise<void>;
  closeLink(): void;
}

const DISCOVERY_ROUND_TRIP_COUNT = 6;

/** An ATT bearer on which each packet takes one connection interval. */
export function createSimulatedLink(options: {
  clock: Clock;
  connectionIntervalMs: number;
  peripheral: SimulatedPeripheral;
  conditions: LinkConditions;
  onClose: () => void;
}): SimulatedLink {
  const { clock, connectionIntervalMs, peripheral, conditions, onClose } =
    options;
  const closure = Promise.withResolvers<void>();
  let isOpen = true;
  let mtu = MIN_MTU;
  const { connectionId, handlers } = peripheral.acceptConnection(() => {
    isOpen = false;
    closure.resolve();
    onClose();
  });

  function closeLink(): void {
    peripheral.closeConnection(connectionId);
  }

  async function transmitPackets(packetCount: number): Promise<void> {
    const delayMs = packetCount * connectionIntervalMs;
    if (delayMs > 0) await waitForDelay(clock, delayMs);
  }

  function assertOpen(): void {
    if (!isOpen) throw new Error(`link to ${peripheral.address} is closed`);
  }

  async function runOperation<T>(
    operation: LinkOperation,
    responsePacketCount: number,
    handleOperation: () => T | Promise<T>
  ): Promise<T> {
    const fault = conditions.injectFault?.(operation);
    if (fault === 'stall') await closure.promise;
    if (fault === 'lose_request') closeLink();
    await transmitPackets(1);
    assertOpen();
    const result = handleOperation();
    await Promise.race([result, closure.promise]);
    if (fault === 'lose_response') closeLink();
    await transmitPackets(responsePacketCount);
    assertOpen();
    return result;
  }

  function negotiateMtu(requestedMtu: number): number {
    return (mtu = Math.min(requestedMtu, conditions.maxMtu));
  }

  /** A value longer than the MTU allows is silently truncated, as on a phone. */
  function transferValue(
    operation: LinkOperation,
    value: Uint8Array
  ): Uint8Array {
    const packet = value.slice(0, getMaxValueBytes(mtu));
    return conditions.transformValue?.(operation, packet) ?? packet;
  }

  return {
    closeLink,
    discoverServices: (initialMtu) =>
      runOperation('discover', 2 * DISCOVERY_ROUND_TRIP_COUNT - 1, () =>
        negotiateMtu(initialMtu)
      ),
    exchangeMtu: (requestedMtu) =>
      runOperation('exchange_mtu', 1, () => negotiateMtu(requestedMtu)),
    readValue(characteristic) {
      const operation = `read_${characteristic}` as const;
      return runOperation(operation, 1, () =>
        transferValue(
          operation,
          handlers.handleRead(connectionId, characteristic, mtu)
        )
      );
    },
    writeValue: (value, withResponse) =>
      runOperation('write_request', withResponse ? 1 : 0, async () => {
        const write = handlers.handleWrite(
          connectionId,
          transferValue('write_request', value)
        );
        if (withResponse) await write;
      }),
  };
}
