import { createWebSocketOpener } from '@gatepost/controller/adapters/web-socket';
import {
  createController,
  type Controller,
  type ControllerStatus,
} from '@gatepost/controller/create-controller';
import type { FileStorage } from '@gatepost/controller/ports/file-storage';
import type { Logger } from '@gatepost/controller/ports/logger';
import type { OpenServerSocket } from '@gatepost/controller/ports/server-socket';
import type { ControllerRegistration } from '@gatepost/controller/storage/identity';
import {
  createSimulatedPeripheral,
  type SimulatedPeripheral,
} from '../environment/radio/simulated-peripheral.ts';
import type {
  Clock,
  RandomSource,
  WifiCredentials,
  WifiState,
} from '@gatepost/protocol';
import {
  getNodeRandomBytes,
  nodePrimitives,
} from '@gatepost/protocol/node-primitives';
import { systemClock } from '@gatepost/protocol/system-clock';
import { createMemoryStorage } from './hardware/memory-storage.ts';
import {
  createSimulatedNetwork,
  type NetworkControls,
} from './hardware/simulated-network.ts';
import {
  createSimulatedRelay,
  type RelayPulse,
} from './hardware/simulated-relay.ts';
import {
  createSimulatedRtc,
  type SimulatedRtc,
} from './hardware/simulated-rtc.ts';
import {
  mountStorage,
  type MountedStorage,
  type PowerCutOutcome,
  type StorageFault,
  type StorageWrite,
} from './hardware/simulated-storage.ts';

export const SILENT_LOGGER: Logger = { info() {}, warn() {}, error() {} };

export interface SimulatedControllerOptions {
  controllerId: string;
  clock?: Clock;
  getRandomBytes?: RandomSource;
  /** From `radio.createPeripheral`. By default no phone is in range. */
  bluetooth?: SimulatedPeripheral;
  /** In memory by default; `createDiskStorage` keeps the state across runs. */
  storage?: FileStorage;
  /** The access points in range, each with its correct password. */
  visibleNetworks?: WifiCredentials[];
  /** Reaches the server without Wi-Fi credentials. */
  hasEthernet?: boolean;
  /** A real WebSocket by default. It is called only while the network is up. */
  openServerSocket?: OpenServerSocket;
  logger?: Logger;
  firmware?: string;
}

export interface ControllerSnapshot extends ControllerStatus {
  isPowered: boolean;
  displayText: string;
  isRelayEnergised: boolean;
  pulseCount: number;
  isNetworkAvailable: boolean;
  wifiState: WifiState;
}

export interface SimulatedController {
  readonly controllerId: string;
  readonly registration: ControllerRegistration;
  readonly bluetooth: SimulatedPeripheral;
  readonly rtc: SimulatedRtc;
  readonly network: NetworkControls;
  readonly pulses: readonly RelayPulse[];
  /** Called before each storage write. A `PowerCutOutcome` cuts the power. */
  injectStorageFault: ((write: StorageWrite) => StorageFault | null) | null;
  getSnapshot(): ControllerSnapshot;
  subscribeToChanges(listener: () => void): () => void;
  subscribeToPulses(listener: (pulse: RelayPulse) => void): () => void;
  /** A long press. */
  pressResetButton(): void;
  /** Call it after the shared wall time jumps, to keep deadlines correct. */
  requestServerTime(): void;
  restorePower(): void;
  /** By default the unflushed writes happen to have reached the medium. */
  cutPower(outcome?: PowerCutOutcome): void;
}

/**
 * The real state machine on simulated hardware. It starts powered. After
 * `cutPower` it holds no socket and no repeating timer.
 */
export function createSimulatedController({
  controllerId,
  clock = systemClock,
  getRandomBytes = getNodeRandomBytes,
  bluetooth = createSimulatedPeripheral(controllerId),
  storage: medium = createMemoryStorage(),
  visibleNetworks = [],
  hasEthernet = false,
  logger = SILENT_LOGGER,
  openServerSocket = createWebSocketOpener(logger),
  firmware = '1.0.0',
}: SimulatedControllerOptions): SimulatedController {
  const changeListeners = new Set<() => void>();
  const pulseListeners = new Set<(pulse: RelayPulse) => void>();
  const buttonListeners = new Set<() => void>();
  const rtc = createSimulatedRtc(clock);
  const relay = createSimulatedRelay(clock, {
    handleRelease: reportChange,
    handlePulse(pulse) {
      for (const listener of pulseListeners) listener(pulse);
      reportChange();
    },
  });
  const network = createSimulatedNetwork({
    clock,
    medium,
    visibleNetworks,
    hasEthernet,
    openServerSocket,
    handleChange: reportChange,
  });
  const faults: Pick<SimulatedController, 'injectStorageFault'> = {
    injectStorageFault: null,
  };
  let displayText = '';
  /** Null while the power is off. */
  let storage: MountedStorage | null = null;
  let controller = bootController();

  function reportChange(): void {
    for (const listener of changeListeners) listener();
  }

  function bootController(): Controller {
    const mountedStorage = mountStorage(medium, {
      injectFault: (write) => faults.injectStorageFault?.(write) ?? null,
      handlePowerCut: cutPower,
    });
    const bootedController = createController({
      controllerId,
      firmware,
      clock,
      primitives: nodePrimitives,
      getRandomBytes,
      storage: mountedStorage,
      bluetooth,
      wifi: network.wifi,
      openServerSocket: network.openServerSocket,
      relay,
      rtc,
      logger,
      resetButton: {
        subscribeToLongPress: (listener) =>
          addListener(buttonListeners, listener),
      },
      display: {
        showText(text) {
          displayText = text;
          reportChange();
        },
      },
    });
    storage = mountedStorage;
    bootedController.subscribeToStatus(reportChange);
    void bootedController.startServices();
    return bootedController;
  }

  function cutPower(outcome: PowerCutOutcome = 'complete'): void {
    if (storage === null) return;
    storage.cutPower(outcome);
    storage = null;
    displayText = '';
    relay.releaseRelay();
    // The final flush fails, because the storage has already lost power.
    controller.stopServices().catch(() => {});
    reportChange();
  }

  return Object.assign(faults, {
    controllerId,
    registration: controller.registration,
    bluetooth,
    rtc,
    network,
    pulses: relay.pulses,
    cutPower,
    subscribeToChanges: (listener) => addListener(changeListeners, listener),
    subscribeToPulses: (listener) => addListener(pulseListeners, listener),
    pressResetButton: () => buttonListeners.forEach((listener) => listener()),
    requestServerTime: () => controller.requestServerTime(),
    restorePower() {
      if (storage === null) controller = bootController();
      reportChange();
    },
    getSnapshot: () => ({
      ...controller.getStatus(),
      isPowered: storage !== null,
      displayText,
      isRelayEnergised: relay.isEnergised(),
      pulseCount: relay.pulses.length,
      isNetworkAvailable: network.isAvailable(),
      wifiState: network.wifi.getState(),
    }),
  } satisfies Omit<SimulatedController, 'injectStorageFault'>);
}

function addListener<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
