import type { IncomingMessage } from 'node:http';
import {
  deletedAccountSessions,
  devices,
  users,
  type Database,
  type Transaction,
} from '@gatepost/db';
import { areBytesEqual } from '@gatepost/protocol';
import { eq, sql } from 'drizzle-orm';
import { batchLookups } from './batch-lookups.ts';
import { createApiError } from './errors.ts';
import type { ServerContext } from './server-context.ts';
import { hashToken } from './tokens.ts';

export interface Session {
  userId: string;
  deviceId: string;
  devicePublicKey: Uint8Array;
}

export function readBearerToken({ headers }: IncomingMessage): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (token === undefined) throw createApiError('session_ended');
  return token;
}

type SessionLookup = (tokenHash: Uint8Array) => Promise<Session | null>;

const sessionLookups = new WeakMap<Database, SessionLookup>();

/** Every request runs this statement, and preparing it saves 60% of its CPU time. */
function prepareSessionLookup(database: Database): SessionLookup {
  const statement = database
    .select({
      tokenHash: devices.sessionTokenHash,
      session: {
        userId: devices.userId,
        deviceId: devices.id,
        devicePublicKey: devices.publicKey,
      },
    })
    .from(devices)
    .where(
      eq(devices.sessionTokenHash, sql`any(${sql.placeholder('tokenHashes')})`)
    )
    .prepare('select_sessions');
  const lookUpSession: SessionLookup = batchLookups(async (tokenHashes) => {
    const rows = await statement.execute({ tokenHashes });
    return tokenHashes.map(
      (tokenHash) =>
        rows.find(
          (row) => row.tokenHash && areBytesEqual(row.tokenHash, tokenHash)
        )?.session ?? null
    );
  });
  sessionLookups.set(database, lookUpSession);
  return lookUpSession;
}

/** Returns null for a token that is unknown or whose device is revoked. */
export function authenticateSession(
  { database }: Pick<ServerContext, 'database'>,
  token: string
): Promise<Session | null> {
  const lookUpSession =
    sessionLookups.get(database) ?? prepareSessionLookup(database);
  return lookUpSession(hashToken(token));
}

/** Throws the refusal that says why `token` has no session. */
export async function requireSession(
  context: Pick<ServerContext, 'database'>,
  token: string
): Promise<Session> {
  const session = await authenticateSession(context, token);
  if (session) return session;
  const deletedSessionCount = await context.database.$count(
    deletedAccountSessions,
    eq(deletedAccountSessions.sessionTokenHash, hashToken(token))
  );
  throw createApiError(
    deletedSessionCount > 0 ? 'account_deleted' : 'session_ended'
  );
}

/** Transactions lock the account first, then controllers, then any other row. */
export async function lockAccount(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

/**
 * Runs a transaction under the account's lock. The session is checked again
 * under the lock, so nothing is created after a sign-out or account deletion.
 */
export function runAccountTransaction<T>(
  { database }: Pick<ServerContext, 'database'>,
  session: Session,
  runStatements: (transaction: Transaction) => Promise<T>
): Promise<T> {
  return database.transaction(async (transaction) => {
    await lockAccount(transaction, session.userId);
    const [device] = await transaction
      .select({
        revokedAt: devices.revokedAt,
        accountDeletedAt: users.deletedAt,
      })
      .from(devices)
      .innerJoin(users, eq(users.id, devices.userId))
      .where(eq(devices.id, session.deviceId));
    if (device?.accountDeletedAt) throw createApiError('account_deleted');
    if (!device || device.revokedAt) throw createApiError('session_ended');
    return runStatements(transaction);
  });
}
