// The entry point on a Linux board. systemd restarts it after any exit.
import { systemBus } from 'dbus-native';
import { pino } from 'pino';
import { createLinuxAdapters } from './adapters/linux/create-linux-adapters.ts';
import { startSystemdNotifications } from './adapters/linux/systemd-notifications.ts';
import { readConfiguration } from './configuration.ts';
import { createController } from './create-controller.ts';
import { waitUntilStateIsReadable } from './storage/wait-until-readable.ts';

const logger = pino({ base: null });

function exitWithError(error: unknown): never {
  logger.fatal(error);
  process.exit(1);
}

async function runController(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const bus = systemBus();
  bus.connection.on('error', exitWithError);
  bus.connection.on('close', () => {
    exitWithError(new Error('system bus connection closed'));
  });

  const adapters = createLinuxAdapters(configuration, bus, logger);
  await waitUntilStateIsReadable(adapters);
  const controller = createController(adapters);
  controller.subscribeToStatus((status) => {
    logger.info(status, 'status changed');
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      controller.stopServices().then(() => process.exit(0), exitWithError);
    });
  }
  await controller.startServices();
  logger.info(controller.getStatus(), 'controller started');
  if (configuration.WATCHDOG_USEC) {
    startSystemdNotifications(configuration.WATCHDOG_USEC / 1000, logger);
  }
}

await runController().catch(exitWithError);
