import { getFixedSetupCode } from '@gatepost/controller/claim/setup-code';
import {
  createController,
  type Controller,
  type ControllerStatus,
} from '@gatepost/controller/create-controller';
import type { FileStorage } from '@gatepost/controller/ports/file-storage';
import type { Logger } from '@gatepost/controller/ports/logger';
import {
  readIdentity,
  type ControllerRegistration,
} from '@gatepost/controller/storage/identity';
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
  createSimulatedMotor,
  type MotorControls,
  type MotorOptions,
} from './hardware/simulated-motor.ts';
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
  createSilenceableOpener,
  createSocketStack,
  type OpenSilenceableSocket,
} from './hardware/simulated-socket.ts';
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
  openServerSocket?: OpenSilenceableSocket;
  /** By default an open-only motor without a sensor. */
  motor?: MotorOptions;
  hasDisplay?: boolean;
  logger?: Logger;
  firmware?: string;
}

export interface ControllerSnapshot extends ControllerStatus {
  isPowered: boolean;
  displayText: string;
  isRelayEnergized: boolean;
  pulseCount: number;
  isNetworkAvailable: boolean;
  wifiState: WifiState;
}

export interface SimulatedController {
  readonly controllerId: string;
  readonly registration: ControllerRegistration;
  /** The fixed setup code of a board without a display; otherwise empty. */
  readonly labelCode: string;
  readonly bluetooth: SimulatedPeripheral;
  readonly rtc: SimulatedRtc;
  readonly network: NetworkControls;
  readonly motor: MotorControls;
  readonly pulses: readonly RelayPulse[];
  /** Called before each storage write. A `PowerCutOutcome` cuts the power. */
  injectStorageFault: ((write: StorageWrite) => StorageFault | null) | null;
  getSnapshot(): ControllerSnapshot;
  subscribeToChanges(listener: () => void): () => void;
  subscribeToPulses(listener: (pulse: RelayPulse) => void): () => void;
  /** `listener` runs before each write that starts a pulse or restarts its timer. */
  subscribeToRelayWrites(listener: (requestId: string) => void): () => void;
  /** A long press. */
  pressResetButton(): void;
  /** A short press. */
  tapButton(): void;
  /** Call it after the shared wall time jumps, to keep deadlines correct. */
  requestServerTime(): void;
  restorePower(): void;
  /** By default the unflushed writes happen to have reached the medium. */
  cutPower(outcome?: PowerCutOutcome): void;
  /**
   * As on a real board, the server's end of the socket stays open and receives
   * nothing, until the next `restorePower` or `cutPower`.
   */
  cutPowerSilently(outcome?: PowerCutOutcome): void;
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
  openServerSocket = createSilenceableOpener(logger),
  motor: motorOptions,
  hasDisplay = true,
  firmware = '1.0.0',
}: SimulatedControllerOptions): SimulatedController {
  const changeListeners = new Set<() => void>();
  const pulseListeners = new Set<(pulse: RelayPulse) => void>();
  const writeListeners = new Set<(requestId: string) => void>();
  const buttonListeners = new Set<() => void>();
  const rtc = createSimulatedRtc(clock);
  const motor = createSimulatedMotor(clock, reportChange, motorOptions);
  const socketStack = createSocketStack(openServerSocket);
  const relay = createSimulatedRelay(clock, {
    handleRelease: reportChange,
    handlePulse(pulse) {
      motor.pressWallButton();
      for (const listener of pulseListeners) listener(pulse);
      reportChange();
    },
  });
  const network = createSimulatedNetwork({
    clock,
    medium,
    visibleNetworks,
    hasEthernet,
    openServerSocket: socketStack.openServerSocket,
    handleChange: reportChange,
  });
  const faults: Pick<SimulatedController, 'injectStorageFault'> = {
    injectStorageFault: null,
  };
  let displayText = '';
  let lastPressedAtMs: number | null = null;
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
    // A handler keeps running after a power cut at one of its writes.
    const isPowered = (): boolean => storage === mountedStorage;
    const display = {
      showText(text: string): void {
        if (isPowered()) displayText = text;
        reportChange();
      },
    };
    storage = mountedStorage;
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
      rtc,
      logger,
      display: hasDisplay ? display : null,
      positionSensor: motor.sensor,
      relay: {
        isEnergized: () => relay.isEnergized(),
        startPulse(durationMs, requestId) {
          if (!isPowered()) throw new Error('simulated relay has no power');
          for (const listener of writeListeners) listener(requestId);
          relay.startPulse(durationMs, requestId);
        },
      },
      resetButton: {
        getLastPressedAtMs: () => lastPressedAtMs,
        subscribeToLongPress: (listener) =>
          addListener(buttonListeners, listener),
      },
    });
    bootedController.subscribeToStatus(reportChange);
    if (isPowered()) {
      socketStack.setPower('on');
      void bootedController.startServices();
    } else {
      void bootedController.stopServices();
    }
    return bootedController;
  }

  function cutPowerSilently(outcome: PowerCutOutcome = 'complete'): void {
    if (storage === null) return;
    storage.cutPower(outcome);
    storage = null;
    displayText = '';
    lastPressedAtMs = null;
    relay.releaseRelay();
    socketStack.setPower('silent');
    void controller.stopServices();
    reportChange();
  }

  function cutPower(outcome?: PowerCutOutcome): void {
    cutPowerSilently(outcome);
    socketStack.setPower('off');
  }

  function readLabelCode(): string {
    const identity = readIdentity({
      controllerId,
      storage: medium,
      primitives: nodePrimitives,
    });
    return identity ? getFixedSetupCode(identity) : '';
  }

  function tapButton(): void {
    lastPressedAtMs = clock.getMonotonicMs();
  }

  return Object.assign(faults, {
    controllerId,
    registration: controller.registration,
    labelCode: hasDisplay ? '' : readLabelCode(),
    bluetooth,
    rtc,
    network,
    motor,
    pulses: relay.pulses,
    cutPower,
    cutPowerSilently,
    tapButton,
    subscribeToChanges: (listener) => addListener(changeListeners, listener),
    subscribeToPulses: (listener) => addListener(pulseListeners, listener),
    subscribeToRelayWrites: (listener) => addListener(writeListeners, listener),
    pressResetButton() {
      tapButton();
      for (const listener of buttonListeners) listener();
    },
    requestServerTime: () => controller.requestServerTime(),
    restorePower() {
      if (storage === null) controller = bootController();
      reportChange();
    },
    getSnapshot: () => ({
      ...controller.getStatus(),
      isPowered: storage !== null,
      displayText,
      isRelayEnergized: relay.isEnergized(),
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
