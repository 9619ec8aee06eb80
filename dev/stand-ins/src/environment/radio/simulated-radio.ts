import type { Clock } from '@gatepost/protocol';
import {
  createSimulatedCentral,
  type SimulatedCentral,
} from './simulated-central.ts';
import {
  createSimulatedPeripheral,
  type SimulatedPeripheral,
} from './simulated-peripheral.ts';

/** The medium between simulated phones and simulated controllers. */
export interface SimulatedRadio {
  /** `address` is any unique text, such as the controller's serial. */
  createPeripheral(address: string): SimulatedPeripheral;
  /** A new central is in range of every peripheral. */
  createCentral(): SimulatedCentral;
}

export function createSimulatedRadio({
  clock,
  advertisingIntervalMs = 100,
  connectionIntervalMs = 0,
}: {
  clock: Clock;
  advertisingIntervalMs?: number;
  connectionIntervalMs?: number;
}): SimulatedRadio {
  const peripherals = new Map<string, SimulatedPeripheral>();

  return {
    createPeripheral(address) {
      const peripheral = createSimulatedPeripheral(address);
      peripherals.set(address, peripheral);
      return peripheral;
    },
    createCentral: () =>
      createSimulatedCentral({
        clock,
        advertisingIntervalMs,
        connectionIntervalMs,
        peripherals,
      }),
  };
}
