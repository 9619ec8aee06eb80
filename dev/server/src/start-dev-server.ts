import { randomBytes, randomUUID } from 'node:crypto';
import { createServer as createHttpServer } from 'node:http';
import { KEY_BYTES, type Clock } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';
import {
  generateShortCode,
  storeCodes,
} from '@gatepost/server/auth/mailed-codes';
import { readConfiguration } from '@gatepost/server/core/configuration';
import { createServer, type Server } from '@gatepost/server/create-server';
import { createLogger } from '@gatepost/server/core/logger';
import {
  registerController,
  type ControllerRegistration,
} from '@gatepost/server/operator/register-controller';
import type { Logger } from 'pino';
import { listenOnLoopback } from './listen-on-loopback.ts';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox.ts';

/** What the fixtures need from the real server or from the in-memory one. */
export interface ApiServer {
  url: string;
  /** Returns a valid code without sending mail or counting against a limit. */
  createSignInCode: (email: string) => Promise<string>;
  registerController: (registration: ControllerRegistration) => Promise<void>;
  stopServer: () => Promise<void>;
}

export interface DevServer
  extends ApiServer, Pick<Server, 'context' | 'stopJobs'> {
  port: number;
  /** In base64url. */
  signingKey: string;
  inbox: SmtpInbox;
}

export interface DevServerOptions {
  databaseUrl: string;
  clock?: Clock;
  /** In base64url. Defaults to a new key. */
  signingKey?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to errors only, on standard error. */
  logger?: Logger;
  /** Overrides variables of `.env.example`. */
  variables?: Record<string, string>;
}

export function generateSigningKey(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

/** Starts the real server on loopback, sending its mail to a local inbox. */
export async function startDevServer({
  databaseUrl,
  clock = systemClock,
  signingKey = generateSigningKey(),
  port: fixedPort,
  logger = createLogger('error', process.stderr),
  variables,
}: DevServerOptions): Promise<DevServer> {
  const inbox = await startSmtpInbox();
  const httpServer = createHttpServer();
  let closeServer = (): unknown => httpServer.close();
  async function stopServer(): Promise<void> {
    await closeServer();
    await inbox.stopInbox();
  }

  try {
    // PUBLIC_URL needs the port first. A fixed port is bound last instead,
    // because its clients may connect before the server can answer.
    const port = fixedPort || (await listenOnLoopback(httpServer));
    const url = `http://127.0.0.1:${port}`;
    const configuration = readConfiguration({
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Gatepost <sign-in@gatepost.test>',
      PUBLIC_URL: url,
      SIGNING_KEY: signingKey,
      // Every simulated phone shares the loopback address.
      REQUESTS_PER_CLIENT_PER_MINUTE: '1000000',
      SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '1000000',
      ...variables,
    });
    const server = await createServer({
      configuration,
      clock,
      logger,
      httpServer,
    });
    closeServer = server.closeServer;
    if (fixedPort) await listenOnLoopback(httpServer, fixedPort);

    const { context, stopJobs } = server;
    return {
      url,
      port,
      signingKey,
      context,
      stopJobs,
      inbox,
      async createSignInCode(email) {
        const code = generateShortCode();
        await storeCodes(
          context,
          { purpose: 'sign_in', email },
          { mailId: randomUUID(), codes: [code] }
        );
        return code;
      },
      registerController: (registration) =>
        registerController(context.database, registration),
      stopServer,
    };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
