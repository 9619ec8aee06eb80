import {
  createRefusal,
  decodeControllerMessage,
  MAX_MESSAGE_BYTES,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import type { SocketProtocol } from '../cluster/socket-endpoint.ts';
import {
  CLOSE_CODES,
  closeAsRateLimited,
  isSocketOpen,
} from '../cluster/socket-monitor.ts';
import type { TaskGroup } from '../cluster/task-group.ts';
import type { CountRequest } from '../core/request-limit.ts';
import type { ServerContext } from '../core/server-context.ts';
import { renewGrants } from '../grants/renew-grants.ts';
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
import { receiveHeldPolicy } from './policy-return.ts';
import { publishNotMoved } from './positions.ts';

/** Above one per Bluetooth connection. It bounds a controller's database load. */
const MAX_PENDING_REQUESTS_PER_CONNECTION = 8;

/** The server's side of the controller's WebSocket. */
export function createControllerProtocol(
  context: Pick<
    ServerContext,
    'clock' | 'database' | 'logger' | 'primitives' | 'signer'
  >,
  registry: ConnectionRegistry,
  tasks: TaskGroup,
  countRequest: CountRequest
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

  /** Drops an excess request, which the controller then treats as timed out. */
  function startRequest(
    connection: ControllerConnection,
    handleRequest: () => Promise<void>
  ): void {
    if (connection.pendingRequestCount >= MAX_PENDING_REQUESTS_PER_CONNECTION) {
      return;
    }
    connection.pendingRequestCount += 1;
    tasks.trackBackgroundTask(
      handleRequest().finally(() => (connection.pendingRequestCount -= 1)),
      'controller request could not be handled'
    );
  }

  async function answerRenewal(
    { socket, controllerId }: ControllerConnection,
    { renewalId, request }: { renewalId: number; request: Uint8Array }
  ): Promise<void> {
    const response = await renewGrants(context, controllerId, request).catch(
      (err: unknown) => {
        context.logger.warn({ err, controllerId }, 'renewal failed');
        return createRefusal('server_unreachable');
      }
    );
    sendMessage(socket, { type: 'renewal_result', renewalId, response });
  }

  async function applyHeldPolicy(
    connection: ControllerConnection,
    document: Uint8Array
  ): Promise<void> {
    const isApplied = await receiveHeldPolicy(context, connection, document);
    if (isApplied) await registry.updateConnection(connection);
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
      case 'renewal_request':
        return startRequest(connection, () =>
          answerRenewal(connection, message)
        );
      case 'held_policy':
        return tasks.trackBackgroundTask(
          applyHeldPolicy(connection, message.policy),
          'returned policy could not be applied'
        );
      case 'position':
        return registry.recordPosition(connection, message);
      case 'did_not_move':
        return startRequest(connection, () =>
          publishNotMoved(context, connection, message)
        );
      case 'unknown':
        return sendMessage(socket, { ...message, type: 'unsupported' });
      case 'unsupported':
        return;
      case 'authenticate':
      case undefined:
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
      if (countRequest('controller', result.controllerId) > 0) {
        closeAsRateLimited(socket);
        return false;
      }
      socket.on('message', (frame: Buffer) => handleFrame(result, frame));
      registry.addConnection(result);
      return true;
    },
  };
}
