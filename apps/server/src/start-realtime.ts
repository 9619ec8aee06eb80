import { randomUUID } from 'node:crypto';
import { PUSH_PATH } from '@gatepost/api-schema';
import { serverInstances } from '@gatepost/db';
import { CONTROLLER_SOCKET_PATH } from '@gatepost/protocol';
import { eq, sql } from 'drizzle-orm';
import { createConnectionRegistry } from './controllers/connection-registry.ts';
import { createControllerProtocol } from './controllers/controller-socket.ts';
import { removeInstances } from './controllers/presence.ts';
import { createApiError } from './core/errors.ts';
import type { RouteHandlers } from './http/route-handler.ts';
import { createCommandRelay } from './opens/command-relay.ts';
import { createOpenHandler } from './opens/open-gate.ts';
import { createPushHub } from './push/push-hub.ts';
import type { CountRequest } from './core/request-limit.ts';
import type { ServerContext } from './core/server-context.ts';
import {
  EXPIRED_INSTANCE_CONDITION,
  joinCluster,
} from './cluster/join-cluster.ts';
import type { ClusterMessage } from './cluster/notifications.ts';
import {
  createSocketEndpoint,
  refuseUpgrade,
  type SocketEndpoint,
} from './cluster/socket-endpoint.ts';
import { createTaskGroup } from './cluster/task-group.ts';

/** One instance's sockets, and its links to the other instances. */
export interface Realtime {
  handlers: Pick<RouteHandlers, 'openGate'>;
  handleUpgrade: SocketEndpoint['handleUpgrade'];
  isReady: () => boolean;
  /** Refuses new opens and sockets, and resolves when those in flight finish. */
  drainOpens: () => Promise<void>;
  /** Closes every socket, and marks this instance's controllers offline. */
  close: () => Promise<void>;
}

export async function startRealtime(
  context: Omit<ServerContext, 'mailer'>,
  countRequest: CountRequest
): Promise<Realtime> {
  const instanceId = randomUUID();
  const opens = createTaskGroup(context.logger);
  const writes = createTaskGroup(context.logger);
  const registry = createConnectionRegistry(context, instanceId, writes);
  const relay = createCommandRelay(context, instanceId, registry);
  const openGate = createOpenHandler(context, relay);
  const pushHub = createPushHub(context, countRequest);
  const controllerProtocol = createControllerProtocol(
    context,
    registry,
    writes,
    countRequest
  );
  const endpointByPath = new Map([
    [CONTROLLER_SOCKET_PATH, createSocketEndpoint(context, controllerProtocol)],
    [PUSH_PATH, createSocketEndpoint(context, pushHub)],
  ]);
  let isDraining = false;

  function handleMessage(message: ClusterMessage): void {
    switch (message.type) {
      case 'open_command':
      case 'open_outcome':
        return relay.handleMessage(message);
      case 'policy_issued':
        return registry.deliverPolicy(message.controllerId);
      case 'connection_replaced':
        return registry.closeReplacedConnection(
          message.controllerId,
          message.connectionSeq
        );
      case 'push':
        return pushHub.deliverMessage(message.userId, message.message);
      case 'session_ended':
        return pushHub.endSession(message.userId, message.deviceId);
    }
  }

  const membership = await joinCluster(context, instanceId, {
    handleMessage,
    recoverState() {
      registry.invalidateConnections();
      return pushHub.recoverConnections();
    },
    removeExpiredInstances: () =>
      removeInstances(context, sql.raw(EXPIRED_INSTANCE_CONDITION)),
    runMaintenance: () => registry.retryFailedUpdates(),
  });

  return {
    handlers: {
      openGate(_context, request) {
        if (isDraining) throw createApiError('service_unavailable');
        return opens.trackTask(openGate(request));
      },
    },

    handleUpgrade(request, stream, head) {
      const endpoint = endpointByPath.get(request.url ?? '');
      if (!endpoint) refuseUpgrade(stream, 'not_found');
      else if (isDraining) refuseUpgrade(stream, 'service_unavailable');
      else endpoint.handleUpgrade(request, stream, head);
    },

    isReady: () => membership.isListening() && !isDraining,

    async drainOpens() {
      isDraining = true;
      await opens.waitUntilIdle();
      await relay.drainCommands();
    },

    async close() {
      await Promise.all(
        endpointByPath.values().map((endpoint) => endpoint.close())
      );
      await membership.close();
      await writes.waitUntilIdle();
      // Without the database, the other instances remove this one when it expires.
      await removeInstances(context, eq(serverInstances.id, instanceId)).catch(
        (err: unknown) => {
          context.logger.warn({ err }, 'instance could not be deregistered');
        }
      );
    },
  };
}
