import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';
import { ConfigurationError, readConfiguration } from './core/configuration.ts';
import { createServer } from './create-server.ts';
import { describeFailure } from './core/describe-failure.ts';
import { createLogger } from './core/logger.ts';

/** Above the time that an open in flight and the HTTP connections may take. */
const EXIT_TIMEOUT_MS = 15 * SECOND_MS;

async function runServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const logger = createLogger(configuration.logLevel);
  // Node's default report would print a failed statement's parameters.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'uncaught exception');
    process.exit(1);
  });

  const httpServer = createHttpServer();
  const server = await createServer({
    configuration,
    clock: systemClock,
    logger,
    httpServer,
  });
  // The listeners stay, because npm forwards a terminal's signal a second time.
  const stopSignal = new Promise<string>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  try {
    httpServer.listen(configuration.port, configuration.host);
    await once(httpServer, 'listening').catch((error: unknown) => {
      throw new ConfigurationError(
        `HOST and PORT cannot be used: ${describeFailure(error)}`
      );
    });
    const { address: host, port } = httpServer.address() as AddressInfo;
    logger.info({ host, port }, 'server listening');
    logger.info({ signal: await stopSignal }, 'server stopping');
  } finally {
    // A connection to an unresponsive database or SMTP server never closes.
    setTimeout(() => {
      logger.error({ timeoutMs: EXIT_TIMEOUT_MS }, 'shutdown timed out');
      process.exit(1);
    }, EXIT_TIMEOUT_MS).unref();
    await server.closeServer();
  }
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
