import type { Server as HttpServer } from 'node:http';
import { SECOND_MS } from '@gatepost/protocol';
import { startAlerts } from './alerts/start-alerts.ts';
import { startRealtime } from './start-realtime.ts';
import { recoverAfterRestore } from './restore/recover-after-restore.ts';
import { createApp } from './http/create-app.ts';
import { createDispatcher } from './http/dispatch-request.ts';
import { createRequestLog } from './http/request-log.ts';
import { createRequestLimiter } from './limits/request-limiter.ts';
import { startMailSender } from './mail/mail-queue.ts';
import { prepareDatabase } from './core/prepare-database.ts';
import { startRetention } from './retention/retention.ts';
import { createRouteHandlers } from './route-handlers.ts';
import { createServerContext } from './create-server-context.ts';
import {
  type ContextDependencies,
  type ServerContext,
} from './core/server-context.ts';
import { checkSigningKey } from './core/signing-key.ts';

const HTTP_TIMEOUTS = {
  headersTimeout: 15 * SECOND_MS,
  requestTimeout: 60 * SECOND_MS,
  // Above the 60 s of common proxies, which must be the side that closes.
  keepAliveTimeout: 65 * SECOND_MS,
};
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

export interface ServerDependencies extends ContextDependencies {
  /** The caller makes it listen. `closeServer` closes it. */
  httpServer: HttpServer;
}

export interface Server {
  context: ServerContext;
  /** Ends this instance's retention, alerts and queued mail; it still serves. */
  stopJobs: () => Promise<void>;
  /** Finishes the requests in flight, then releases every resource. */
  closeServer: () => Promise<void>;
}

/** Migrates the database, and serves the API and the sockets on `httpServer`. */
export async function createServer({
  httpServer,
  ...dependencies
}: ServerDependencies): Promise<Server> {
  const { databaseUrl, signingKey } = dependencies.configuration;
  await prepareDatabase(databaseUrl, async (executor) => {
    await checkSigningKey(executor, signingKey);
    await recoverAfterRestore(executor, dependencies);
  });
  const context = createServerContext(dependencies);
  const { countRequest, startCounterSync } = createRequestLimiter(context);
  const realtime = await startRealtime(context, countRequest);
  const counterSync = startCounterSync();
  const jobs = [
    startRetention(context),
    startAlerts(context),
    startMailSender(context),
  ];
  const app = createApp({
    logger: context.logger,
    middleware: [createRequestLog(context)],
    dispatchRequest: createDispatcher(
      context,
      createRouteHandlers(realtime),
      countRequest
    ),
  });
  let shutdown: Promise<void> | undefined;

  // `httpServer.close` leaves a busy keep-alive connection open after its response.
  function releaseIdleConnections(): void {
    if (shutdown) httpServer.closeIdleConnections();
  }

  async function stopJobs(): Promise<void> {
    await Promise.all(jobs.map((job) => job.stopTask()));
  }

  async function shutDownServer(): Promise<void> {
    const httpClosure = new Promise((resolve) => httpServer.close(resolve));
    const cancelTimer = context.clock.setTimer(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS
    );
    await realtime.drainOpens();
    await Promise.all([
      realtime.close(),
      counterSync.stopTask(),
      stopJobs(),
      httpClosure,
    ]);
    cancelTimer();
    await context.database.$client.end();
  }

  Object.assign(httpServer, HTTP_TIMEOUTS);
  httpServer.on('upgrade', realtime.handleUpgrade);
  httpServer.on('request', (request, response) => {
    response.on('close', releaseIdleConnections);
    app(request, response);
  });
  return {
    context,
    stopJobs,
    closeServer: () => (shutdown ??= shutDownServer()),
  };
}
