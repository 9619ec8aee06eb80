import { createDiskStorage } from '@gatepost/controller/adapters/disk-storage';
import { createSilenceableOpener } from '@gatepost/dev-stand-ins/controller/hardware/simulated-socket';
import {
  createSimulatedController,
  SILENT_LOGGER,
  type SimulatedController,
  type SimulatedControllerOptions,
} from '@gatepost/dev-stand-ins/controller/simulated-controller';
import type { SimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import type { Clock } from '@gatepost/protocol';

import type {
  ControllerControls,
  ControllerSnapshot,
} from './controls/control-types.ts';
import { WIFI_NETWORK } from './seed-data.ts';

/** A simulated controller, attached to the simulator's radio and network. */
export interface InstalledController {
  id: string;
  board: SimulatedController;
  controls: ControllerControls;
  getSnapshot: (gateNames: ReadonlyMap<string, string>) => ControllerSnapshot;
}

export type ControllerHardware = Pick<
  SimulatedControllerOptions,
  'hasDisplay' | 'hasEthernet' | 'motor'
>;

const WIFI_JOIN_MS = 200;
const SLOW_WIFI_JOIN_MS = 12_000;

interface InstallOptions {
  hardware?: ControllerHardware;
  clock: Clock;
  radio: SimulatedRadio;
  serverUrl: string;
  storageDirectory?: string;
  onChange: () => void;
}

export function installController(
  id: string,
  options: InstallOptions
): InstalledController {
  const openWebSocket = createSilenceableOpener(SILENT_LOGGER);
  const board = createSimulatedController({
    ...options.hardware,
    controllerId: id,
    clock: options.clock,
    bluetooth: options.radio.createPeripheral(id),
    storage: options.storageDirectory
      ? createDiskStorage(options.storageDirectory)
      : undefined,
    visibleNetworks: [WIFI_NETWORK],
    // A claim stores the server's URL, whose port differs at each start.
    openServerSocket(claimedUrl, handlers) {
      const url = new URL(claimedUrl);
      url.host = new URL(options.serverUrl).host;
      return openWebSocket(url.href, handlers);
    },
  });
  board.subscribeToChanges(options.onChange);
  let isWifiJoinSlow = false;

  return {
    id,
    board,
    controls: {
      setPower: (isPowered) =>
        isPowered ? board.restorePower() : board.cutPower(),
      setWifiAvailable: (isAvailable) =>
        board.network.setAvailable(isAvailable),
      cutPowerSilently: () => board.cutPowerSilently(),
      setWifiJoinSlow(isSlow) {
        isWifiJoinSlow = isSlow;
        board.network.setJoinDuration(
          isSlow ? SLOW_WIFI_JOIN_MS : WIFI_JOIN_MS
        );
        options.onChange();
      },
      setStorageFailing(isFailing) {
        board.injectStorageFault = isFailing ? () => 'io_error' : null;
        options.onChange();
      },
      pressResetButton: () => board.pressResetButton(),
      pressWallButton: () => board.motor.pressWallButton(),
      setSensorStuck: (isStuck) => board.motor.setSensorStuck(isStuck),
    },
    getSnapshot(gateNames) {
      const { claim, ...status } = board.getSnapshot();
      return {
        id,
        gate: claim && {
          name: gateNames.get(claim.gateId) ?? null,
          type: claim.gateType,
        },
        isPowered: status.isPowered,
        isWifiAvailable: status.isNetworkAvailable,
        isWifiJoinSlow,
        isStorageFailing: board.injectStorageFault !== null,
        motor: board.motor.getSnapshot(),
        isServerConnected: status.isServerConnected,
        isRelayEnergized: status.isRelayEnergized,
        displayText: status.displayText,
        pulseCount: status.pulseCount,
      };
    },
  };
}
