import type { IncomingMessage } from 'node:http';
import { createDatabase, type Database } from '@gatepost/db';
import type { Clock, CryptoPrimitives, Signer } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import pg from 'pg';
import type { Logger } from 'pino';
import { createMailer, type Mailer } from './auth/mailer.ts';
import type { Configuration } from './configuration.ts';
import { createClientAddressReader } from './http/client-address.ts';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 5000;
/** Releases the row locks of an instance that lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

export interface ContextDependencies {
  configuration: Configuration;
  clock: Clock;
  logger: Logger;
}

/** What every feature of one server instance shares. */
export interface ServerContext extends ContextDependencies {
  database: Database;
  mailer: Mailer;
  primitives: CryptoPrimitives;
  signer: Signer;
  /** The IPv4 address, or the IPv6 /64 prefix, that per-client limits count. */
  getClientAddress: (request: IncomingMessage) => string;
}

function createPool({ configuration, logger }: ContextDependencies): pg.Pool {
  const pool = new pg.Pool({
    connectionString: configuration.databaseUrl,
    // An open after an idle period must not wait for a new connection.
    min: 1,
    max: POOL_SIZE,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client-side timeout covers a database that no longer answers at all.
    query_timeout: STATEMENT_TIMEOUT_MS + 500,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. A client emits one
  // when its connection is lost, and the pool repeats it for an idle client.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (err) => {
      logger.warn({ err }, 'database connection lost');
    });
  });
  return pool;
}

export function createServerContext(
  dependencies: ContextDependencies
): ServerContext {
  const { configuration } = dependencies;
  return {
    ...dependencies,
    database: createDatabase(createPool(dependencies)),
    mailer: createMailer(configuration),
    primitives: nodePrimitives,
    signer: nodePrimitives.createSigner(configuration.signingKey),
    getClientAddress: createClientAddressReader(configuration.trustedProxies),
  };
}

export function getCurrentDate({ clock }: { clock: Clock }): Date {
  return new Date(clock.getTimeMs());
}
