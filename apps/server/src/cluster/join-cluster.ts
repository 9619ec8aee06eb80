import { SECOND_MS } from '@gatepost/protocol';
import pg from 'pg';
import type { ContextDependencies } from '../core/server-context.ts';
import {
  BROADCAST_CHANNEL,
  getInstanceChannel,
  type ClusterMessage,
} from './notifications.ts';

export const INSTANCE_HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;
const RECONNECT_DELAY_MS = 250;
const DATABASE_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Selects the rows of `server_instances` that have expired. It uses the
 * database's clock, which is the only one that all instances share.
 */
export const EXPIRED_INSTANCE_CONDITION =
  "heartbeat_at < now() - interval '10 seconds'";

const HEARTBEAT_STATEMENT = `
  insert into server_instances (id, heartbeat_at) values ($1, now())
  on conflict (id) do update set heartbeat_at = now()
  returning
    exists (select from server_instances where id = $1) as "wasRegistered",
    exists (
      select from server_instances
      where id <> $1 and ${EXPIRED_INSTANCE_CONDITION}
    ) as "hasExpiredInstances"`;

interface HeartbeatResult {
  /** The subqueries read the table as it was before the insert. */
  wasRegistered: boolean;
  hasExpiredInstances: boolean;
}

export interface ClusterHandlers {
  handleMessage: (message: ClusterMessage) => void;
  /** Notifications were missed, or another instance removed this one as expired. */
  recoverState: () => Promise<void>;
  removeExpiredInstances: () => Promise<void>;
  /** Runs after each heartbeat. */
  runMaintenance: () => Promise<void>;
}

export interface ClusterMembership {
  isListening: () => boolean;
  close: () => Promise<void>;
}

/**
 * Holds the instance's LISTEN connection. Heartbeats use the same connection,
 * so they detect a half-open one, and an instance that cannot receive commands
 * expires. Rejects if the first connection fails.
 */
export async function joinCluster(
  { configuration, clock, logger }: ContextDependencies,
  instanceId: string,
  handlers: ClusterHandlers
): Promise<ClusterMembership> {
  let listener: pg.Client | undefined;
  let isClosed = false;
  let needsRecovery = false;
  let maintenance: Promise<void> | undefined;
  let interruptDelay: (() => void) | undefined;

  function dropListener(client: pg.Client | undefined, err: unknown): void {
    void client?.end();
    if (client === undefined || client !== listener) return;
    logger.warn({ err }, 'LISTEN connection lost');
    listener = undefined;
    interruptDelay?.();
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    try {
      (JSON.parse(payload) as ClusterMessage[]).forEach(handlers.handleMessage);
    } catch (err) {
      logger.error({ err }, 'notification could not be handled');
    }
  }

  async function connectListener(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: configuration.databaseUrl,
      application_name: 'gatepost-listener',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', (err) => dropListener(client, err));
    client.on('notification', handleNotification);
    try {
      await client.connect();
      for (const name of [BROADCAST_CHANNEL, getInstanceChannel(instanceId)]) {
        await client.query(`listen ${pg.escapeIdentifier(name)}`);
      }
      await client.query(HEARTBEAT_STATEMENT, [instanceId]);
      return client;
    } catch (err) {
      dropListener(client, err);
      throw err;
    }
  }

  async function maintainState(hasExpiredInstances: boolean): Promise<void> {
    while (needsRecovery) {
      needsRecovery = false;
      await handlers.recoverState().catch((error: unknown) => {
        needsRecovery = true;
        throw error;
      });
    }
    if (hasExpiredInstances) await handlers.removeExpiredInstances();
    await handlers.runMaintenance();
  }

  async function renewMembership(): Promise<HeartbeatResult | undefined> {
    if (listener) {
      const { rows } = await listener.query<HeartbeatResult>(
        HEARTBEAT_STATEMENT,
        [instanceId]
      );
      return rows[0];
    }
    // After a database outage every heartbeat is old. Reporting no expired
    // instance here gives the others one interval in which to reconnect.
    listener = await connectListener();
    logger.info('LISTEN connection restored');
    return { wasRegistered: false, hasExpiredInstances: false };
  }

  async function runHeartbeats(): Promise<void> {
    while (!isClosed) {
      const delay = Promise.withResolvers<void>();
      interruptDelay = delay.resolve;
      const cancelTimer = clock.setTimer(
        delay.resolve,
        listener ? INSTANCE_HEARTBEAT_INTERVAL_MS : RECONNECT_DELAY_MS
      );
      await delay.promise.finally(cancelTimer);
      if (isClosed) return;

      const result = await renewMembership().catch((err: unknown) =>
        dropListener(listener, err)
      );
      if (!result) continue;
      needsRecovery ||= !result.wasRegistered;
      // Not awaited: slow maintenance must not delay the next heartbeat.
      maintenance ??= maintainState(result.hasExpiredInstances)
        .catch((err: unknown) => logger.warn({ err }, 'maintenance failed'))
        .finally(() => (maintenance = undefined));
    }
  }

  listener = await connectListener();
  const heartbeats = runHeartbeats();

  return {
    isListening: () => listener !== undefined,
    async close() {
      isClosed = true;
      interruptDelay?.();
      await heartbeats;
      await maintenance;
      await listener?.end();
    },
  };
}
