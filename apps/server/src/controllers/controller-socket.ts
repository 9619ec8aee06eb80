import { isDatabaseUnavailable } from '@gatepost/db';
import {
  decodeControllerMessage,
  MAX_MESSAGE_BYTES,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  type ControllerMessage,
  type EventBatch,
} from '@gatepost/protocol';
import { createBatcher } from '../cluster/batcher.ts';
import type { SocketProtocol } from '../cluster/socket-endpoint.ts';
import { CLOSE_CODES, isSocketOpen } from '../cluster/socket-monitor.ts';
import type { TaskGroup } from '../cluster/task-group.ts';
import { storeControllerReports } from '../events/store-controller-reports.ts';
import type { ServerContext } from '../server-context.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import {
  resolvePendingCommand,
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import {
  signEventAcknowledgement,
  signTimeToken,
  verifyControllerDocument,
  verifyEventBatch,
} from './controller-documents.ts';
import { createHandshake } from './handshake.ts';

const MAX_EVENT_BATCHES_PER_COMMIT = 100;

/** The server's side of the controller's WebSocket. */
export function createControllerProtocol(
  context: ServerContext,
  registry: ConnectionRegistry,
  tasks: TaskGroup
): SocketProtocol {
  const runHandshake = createHandshake(context);
  const eventCommits = createBatcher(
    MAX_EVENT_BATCHES_PER_COMMIT,
    (batches: EventBatch[]) => storeControllerReports(context, batches)
  );

  /** The controller sends a batch again until it is acknowledged. */
  async function storeEventBatch(
    { socket }: ControllerConnection,
    batch: EventBatch
  ): Promise<void> {
    await eventCommits.submitItem(batch).catch((error: unknown) => {
      if (isDatabaseUnavailable(error)) throw error;
      // One controller's invalid data must not fail the rest of its commit.
      return storeControllerReports(context, [batch]);
    });
    sendMessage(socket, {
      type: 'events_acknowledged',
      acknowledgement: signEventAcknowledgement(context, batch),
    });
  }

  /** Returns false if the message is invalid. */
  function handleMessage(
    connection: ControllerConnection,
    message: ControllerMessage | null
  ): boolean {
    const { socket, controllerId, pendingCommands } = connection;
    switch (message?.type) {
      case 'open_result':
        resolvePendingCommand(
          pendingCommands,
          message.commandId,
          message.response
        );
        return true;

      case 'time_request':
        sendMessage(socket, {
          type: 'time',
          timeToken: signTimeToken(context, controllerId, message.nonce),
        });
        return true;

      case 'policy_acknowledged': {
        const acknowledgement = verifyControllerDocument(
          POLICY_ACKNOWLEDGEMENT_FORMAT,
          message.acknowledgement,
          connection
        );
        if (!acknowledgement) return false;
        registry.recordAcknowledgement(connection, acknowledgement);
        return true;
      }

      case 'events': {
        const batch = verifyEventBatch(message.batch, connection);
        if (!batch) return false;
        tasks.trackBackgroundTask(
          storeEventBatch(connection, batch),
          'event batch could not be stored'
        );
        return true;
      }

      default:
        return false;
    }
  }

  function receiveMessages(connection: ControllerConnection): void {
    const { socket, controllerId } = connection;
    socket.on('message', (frame: Buffer) => {
      if (!isSocketOpen(socket)) return;
      if (handleMessage(connection, decodeControllerMessage(frame))) return;
      context.logger.warn(
        { controllerId },
        'controller sent an invalid message'
      );
      socket.close(CLOSE_CODES.invalidFrame, 'invalid message');
    });
  }

  return {
    maxFrameBytes: MAX_MESSAGE_BYTES,
    async acceptSocket(socket) {
      const connection = await runHandshake(socket);
      if (!connection) {
        socket.close(CLOSE_CODES.policyViolation, 'authentication failed');
        return false;
      }
      receiveMessages(connection);
      registry.addConnection(connection);
      return true;
    },
  };
}
