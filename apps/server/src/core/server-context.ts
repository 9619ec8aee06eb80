import type { IncomingMessage } from 'node:http';
import type { Database } from '@gatepost/db';
import type { Clock, CryptoPrimitives, Signer } from '@gatepost/protocol';
import type { Logger } from 'pino';
import type { Configuration } from './configuration.ts';
import type { Mailer } from './mailer.ts';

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

export function getCurrentDate({ clock }: { clock: Clock }): Date {
  return new Date(clock.getTimeMs());
}
