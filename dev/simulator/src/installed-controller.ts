import { createDiskStorage } from '@gatepost/controller/adapters/disk-storage';
import { createWebSocketOpener } from '@gatepost/controller/adapters/web-socket';
import {
  createSimulatedController,
  SILENT_LOGGER,
  type SimulatedController,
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

interface InstallOptions {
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
  const openWebSocket = createWebSocketOpener(SILENT_LOGGER);
  const board = createSimulatedController({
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

  return {
    id,
    board,
    controls: {
      setPower: (isPowered) =>
        isPowered ? board.restorePower() : board.cutPower(),
      setWifiAvailable: (isAvailable) =>
        board.network.setAvailable(isAvailable),
      pressResetButton: () => board.pressResetButton(),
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
        isServerConnected: status.isServerConnected,
        isRelayEnergized: status.isRelayEnergised,
        displayText: status.displayText,
        pulseCount: status.pulseCount,
      };
    },
  };
}
