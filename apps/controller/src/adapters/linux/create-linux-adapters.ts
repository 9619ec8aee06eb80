import {
  getNodeRandomBytes,
  nodePrimitives,
} from '@gatepost/protocol/node-primitives';
import { systemClock as clock } from '@gatepost/protocol/system-clock';
import type { MessageBus } from 'dbus-native';
import packageJson from '../../../package.json' with { type: 'json' };
import type { Configuration } from '../../configuration.ts';
import type { ControllerAdapters } from '../../ports/controller-adapters.ts';
import type { Logger } from '../../ports/logger.ts';
import { createDiskStorage } from '../disk-storage.ts';
import { createWebSocketOpener } from '../web-socket.ts';
import { createBluezPeripheral } from './bluez-peripheral.ts';
import { createHardwareClock } from './hardware-clock.ts';
import { createInputButton } from './input-button.ts';
import { createLedRelay } from './led-relay.ts';
import { createLineDisplay } from './line-display.ts';
import { createNetworkManagerWifi } from './network-manager-wifi.ts';
import { createReedSwitch } from './reed-switch.ts';

export function createLinuxAdapters(
  configuration: Configuration,
  bus: MessageBus,
  logger: Logger
): ControllerAdapters {
  const { DISPLAY_DIRECTORY, SENSOR_DEVICE } = configuration;
  return {
    controllerId: configuration.CONTROLLER_ID,
    firmware: packageJson.version,
    clock,
    logger,
    primitives: nodePrimitives,
    getRandomBytes: getNodeRandomBytes,
    storage: createDiskStorage(configuration.STATE_DIRECTORY),
    openServerSocket: createWebSocketOpener(logger),
    relay: createLedRelay(configuration.RELAY_DIRECTORY, logger),
    display: DISPLAY_DIRECTORY
      ? createLineDisplay(DISPLAY_DIRECTORY, clock, logger)
      : null,
    positionSensor: SENSOR_DEVICE
      ? createReedSwitch(SENSOR_DEVICE, clock, logger)
      : null,
    resetButton: createInputButton(configuration.BUTTON_DEVICE, clock, logger),
    rtc: createHardwareClock({
      rtcDirectory: configuration.RTC_DIRECTORY,
      rtcDevicePath: configuration.RTC_DEVICE,
      hwclockPath: configuration.HWCLOCK_PATH,
      clock,
      logger,
    }),
    bluetooth: createBluezPeripheral({
      bus,
      adapterName: configuration.BLUETOOTH_ADAPTER,
      clock,
      logger,
    }),
    wifi: createNetworkManagerWifi({
      bus,
      interfaceName: configuration.WIFI_INTERFACE,
      clock,
      logger,
    }),
  };
}
