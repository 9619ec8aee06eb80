import {
  decodeControllerMessage,
  MAX_MESSAGE_BYTES,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import type { SocketProtocol } from '../cluster/socket-endpoint.ts';
import { CLOSE_CODES, isSocketOpen } from '../cluster/socket-monitor.ts';
import type { TaskGroup } from '../cluster/task-group.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import {
  closeAsInvalid,
  resolvePendingCommand,
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import {
  signTimeToken,
  verifyControllerDocument,
} from './controller-documents.ts';
import { createEventReceiver } from './event-batches.ts';
import { createHandshake } from './handshake.ts';

/** The server's side of the controller's WebSocket. */
export function createControllerProtocol(
  context: ServerContext,
  registry: ConnectionRegistry,
  tasks: TaskGroup
): SocketProtocol {
  const runHandshake = createHandshake(context);
  const receiveEvents = createEventReceiver(context);

  function receiveAcknowledgement(
    connection: ControllerConnection,
    document: Uint8Array
  ): void {
    const acknowledgement = verifyControllerDocument(
      POLICY_ACKNOWLEDGEMENT_FORMAT,
      document,
      connection
    );
    if (!acknowledgement) closeAsInvalid(context, connection);
    else registry.recordAcknowledgement(connection, acknowledgement);
  }

  function handleFrame(connection: ControllerConnection, frame: Buffer): void {
    const { socket, controllerId, pendingCommands } = connection;
    if (!isSocketOpen(socket)) return;
    const message = decodeControllerMessage(frame);
    switch (message?.type) {
      case 'open_result':
        return resolvePendingCommand(
          pendingCommands,
          message.commandId,
          message.response
        );
      case 'time_request':
        return sendMessage(socket, {
          type: 'time',
          timeToken: signTimeToken(context, controllerId, message.nonce),
        });
      case 'policy_acknowledged':
        return receiveAcknowledgement(connection, message.acknowledgement);
      case 'events':
        return tasks.trackBackgroundTask(
          receiveEvents(connection, message.batch),
          'event batch could not be handled'
        );
      default:
        return closeAsInvalid(context, connection);
    }
  }

  return {
    maxFrameBytes: MAX_MESSAGE_BYTES,
    async acceptSocket(socket) {
      const result = await runHandshake(socket);
      if (typeof result === 'string') {
        context.logger.info(
          { reason: result },
          'controller authentication failed'
        );
        socket.close(CLOSE_CODES.policyViolation, 'authentication failed');
        return false;
      }
      socket.on('message', (frame: Buffer) => handleFrame(result, frame));
      registry.addConnection(result);
      return true;
    },
  };
}
