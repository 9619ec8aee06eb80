import { createDatabase } from '@gatepost/db';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import pg from 'pg';
import { createMailer } from './core/mailer.ts';
import type {
  ContextDependencies,
  ServerContext,
} from './core/server-context.ts';
import { createClientAddressReader } from './http/client-address.ts';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 5000;
/** Releases the row locks of an instance that lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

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
