import type { PolicyAcknowledgement, PositionReport } from '@gatepost/protocol';
import { createBatcher } from '../cluster/batcher.ts';
import { CLOSE_CODES, isSocketOpen } from '../cluster/socket-monitor.ts';
import type { TaskGroup } from '../cluster/task-group.ts';
import {
  applyAcknowledgement,
  type AcknowledgementDependencies,
} from './acknowledgements.ts';
import {
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import { requestLostPolicy } from './policy-return.ts';
import { storePositions } from './positions.ts';
import { storePresence } from './presence.ts';
import { matchAcknowledgements } from './stored-policies.ts';

const MAX_CONNECTIONS_PER_BATCH = 200;

/** This instance's controller connections, kept consistent with the database. */
export interface ConnectionRegistry {
  findConnection(controllerId: string): ControllerConnection | undefined;
  addConnection(connection: ControllerConnection): void;
  /** Closes the controller's connection unless it is newer than `connectionSeq`. */
  closeReplacedConnection(controllerId: string, connectionSeq: number): void;
  /** Sends the stored policy, if it is newer than the controller's. */
  deliverPolicy(controllerId: string): void;
  recordAcknowledgement(
    connection: ControllerConnection,
    acknowledgement: PolicyAcknowledgement
  ): void;
  recordPosition(
    connection: ControllerConnection,
    report: PositionReport
  ): void;
  /** Stores all that the connection has reported, and sends a newer policy. */
  updateConnection(connection: ControllerConnection): Promise<void>;
  /** Marks every connection for `retryFailedUpdates`. */
  invalidateConnections(): void;
  retryFailedUpdates(): Promise<void>;
}

export function createConnectionRegistry(
  context: AcknowledgementDependencies,
  instanceId: string,
  tasks: TaskGroup
): ConnectionRegistry {
  const connections = new Map<string, ControllerConnection>();
  /** Their presence or policy may be out of date. It includes closed ones. */
  const staleConnections = new Set<ControllerConnection>();
  /** Their position waits for the presence and capabilities that qualify it. */
  const updatingConnections = new Set<ControllerConnection>();

  /** Returns a batched `updateBatch` that never rejects. */
  function createUpdater(
    updateBatch: (batch: ControllerConnection[]) => Promise<void>,
    failureMessage: string
  ): (connection: ControllerConnection) => Promise<void> {
    const submitUpdate = createBatcher(
      { maxBatchSize: MAX_CONNECTIONS_PER_BATCH },
      (batch: ControllerConnection[]) =>
        updateBatch([...new Set(batch)]).catch((err: unknown) => {
          for (const connection of batch) staleConnections.add(connection);
          context.logger.warn({ err }, failureMessage);
        })
    );
    return (connection) => tasks.trackTask(submitUpdate(connection));
  }

  function closeReplacedConnection(
    controllerId: string,
    connectionSeq: number
  ): void {
    const connection = connections.get(controllerId);
    if (connection && connection.connectionSeq <= connectionSeq) {
      closeAsReplaced(connection);
    }
  }

  function closeAsReplaced({ socket }: ControllerConnection): void {
    socket.close(CLOSE_CODES.replaced, 'replaced by a newer connection');
  }

  const updatePresence = createUpdater(async (batch) => {
    const updatedIds = await storePresence(context, instanceId, batch);
    for (const connection of batch) {
      if (!updatedIds.has(connection.controllerId)) closeAsReplaced(connection);
    }
  }, 'presence could not be stored');

  const sendPolicy = createUpdater(async (batch) => {
    for (const match of await matchAcknowledgements(context.database, batch)) {
      const { source: connection, policy, acknowledgement } = match;
      if (requestLostPolicy(connection, match)) continue;
      if (policy.seq <= acknowledgement.seq) continue;
      sendMessage(connection.socket, {
        type: 'policy',
        policy: policy.signedPolicy,
      });
    }
  }, 'policies could not be sent');

  // Its own queue, so that its commits do not delay a revocation.
  const storeAcknowledgement = createUpdater(async (batch) => {
    for (const match of await matchAcknowledgements(context.database, batch)) {
      if (requestLostPolicy(match.source, match)) continue;
      await applyAcknowledgement(context, match, 'socket');
    }
  }, 'acknowledgements could not be stored');

  const storePosition = createUpdater(
    (batch) => storePositions(context, batch),
    'positions could not be stored'
  );

  async function updateConnection(
    connection: ControllerConnection
  ): Promise<void> {
    updatingConnections.add(connection);
    await Promise.all([
      updatePresence(connection),
      sendPolicy(connection),
      storeAcknowledgement(connection),
    ]);
    updatingConnections.delete(connection);
    await storePosition(connection);
  }

  return {
    findConnection: (controllerId) => connections.get(controllerId),
    closeReplacedConnection,
    updateConnection,

    addConnection(connection) {
      const { controllerId, connectionSeq, socket } = connection;
      if (!isSocketOpen(socket)) return;
      if ((connections.get(controllerId)?.connectionSeq ?? 0) > connectionSeq) {
        return closeAsReplaced(connection);
      }
      closeReplacedConnection(controllerId, connectionSeq);
      // Registered before its policy is read, so no notification is missed.
      connections.set(controllerId, connection);
      socket.on('close', () => {
        if (connections.get(controllerId) !== connection) return;
        connections.delete(controllerId);
        void updatePresence(connection);
      });
      void updateConnection(connection);
    },

    deliverPolicy(controllerId) {
      const connection = connections.get(controllerId);
      if (connection) void sendPolicy(connection);
    },

    recordAcknowledgement(connection, acknowledgement) {
      connection.acknowledgement = acknowledgement;
      void storeAcknowledgement(connection);
    },

    recordPosition(connection, report) {
      connection.positionReport = report;
      if (!updatingConnections.has(connection)) void storePosition(connection);
    },

    invalidateConnections() {
      connections.forEach((connection) => staleConnections.add(connection));
    },

    async retryFailedUpdates() {
      // A closed connection that a local one replaced has nothing to report.
      const retriedConnections = [...staleConnections].filter(
        (connection) =>
          (connections.get(connection.controllerId) ?? connection) ===
          connection
      );
      staleConnections.clear();
      await Promise.all(retriedConnections.map(updateConnection));
    },
  };
}
