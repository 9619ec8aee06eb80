import { createRefusal, isOpenRateLimited } from '@gatepost/protocol';
import {
  publishNotifications,
  type ClusterMessage,
} from '../cluster/notifications.ts';
import { createTaskGroup } from '../cluster/task-group.ts';
import type { ConnectionRegistry } from '../controllers/connection-registry.ts';
import type {
  CommandOutcome,
  UnboundCommand,
} from '../cluster/open-commands.ts';
import {
  addPendingCommand,
  createPendingCommands,
  resolvePendingCommand,
  sendCommand,
  type ControllerConnection,
} from '../controllers/controller-connection.ts';
import type { ServerContext } from '../core/server-context.ts';
import { createOpenRateLimiter } from './open-rate-limiter.ts';

/** The controller's connection, as the database records it. */
export interface ConnectionRoute {
  instanceId: string | null;
  connectionSeq: number;
}

export interface CommandRelay {
  /** Resolves by the command's deadline, and never rejects. */
  relayCommand(
    command: UnboundCommand,
    route: ConnectionRoute
  ): Promise<CommandOutcome>;
  /** Stops counting a command that was not sent toward its user's rate limit. */
  releaseCommand(command: UnboundCommand): void;
  handleMessage(
    message: Extract<ClusterMessage, { type: 'open_command' | 'open_outcome' }>
  ): void;
  /** Finishes the commands of other instances, and refuses further ones. */
  drainCommands(): Promise<void>;
}

/** Forwards open commands to the instance that holds the controller's socket. */
export function createCommandRelay(
  context: Pick<ServerContext, 'clock' | 'database' | 'logger' | 'signer'>,
  instanceId: string,
  registry: ConnectionRegistry
): CommandRelay {
  const forwardedCommands = createPendingCommands();
  const tasks = createTaskGroup(context.logger);
  const rateLimiter = createOpenRateLimiter(context.clock);
  let isDraining = false;

  async function deliverCommand(
    connection: ControllerConnection | undefined,
    command: UnboundCommand
  ): Promise<CommandOutcome> {
    if (!rateLimiter.reserveOpen(command)) return createRefusal('rate_limited');
    const outcome = await sendCommand(context, connection, command);
    const isLateRepeat =
      outcome.type === 'opened' &&
      !isOpenRateLimited(outcome.occurredAtMs, context.clock.getTimeMs());
    if (isLateRepeat || outcome.type === 'refused') {
      rateLimiter.releaseOpen(command);
    }
    return outcome;
  }

  function notifyInstance(
    recipientId: string,
    message: ClusterMessage
  ): Promise<void> {
    return publishNotifications(context.database, [
      { instanceId: recipientId, message },
    ]);
  }

  function forwardCommand(
    command: UnboundCommand,
    recipientId: string
  ): Promise<CommandOutcome> {
    const { id, outcome } = addPendingCommand(
      context,
      forwardedCommands,
      command.expiresAtMs
    );
    // A statement that failed may still have committed, so the outcome stays
    // pending: it is `unanswered` unless a result arrives.
    tasks.trackBackgroundTask(
      notifyInstance(recipientId, {
        type: 'open_command',
        replyInstanceId: instanceId,
        correlationId: id,
        command,
      }),
      'open command could not be forwarded'
    );
    return outcome;
  }

  async function serveForwardedCommand({
    command,
    correlationId,
    replyInstanceId,
  }: Extract<ClusterMessage, { type: 'open_command' }>): Promise<void> {
    const connection = isDraining
      ? undefined
      : registry.findConnection(command.controllerId);
    const outcome = await deliverCommand(connection, command);
    await notifyInstance(replyInstanceId, {
      type: 'open_outcome',
      correlationId,
      outcome,
    });
  }

  return {
    relayCommand(command, route) {
      const connection = registry.findConnection(command.controllerId);
      const isLocalNewest =
        connection && connection.connectionSeq >= route.connectionSeq;
      return route.instanceId &&
        route.instanceId !== instanceId &&
        !isLocalNewest
        ? forwardCommand(command, route.instanceId)
        : deliverCommand(connection, command);
    },

    releaseCommand: (command) => rateLimiter.releaseOpen(command),

    handleMessage(message) {
      if (message.type === 'open_outcome') {
        const { correlationId, outcome } = message;
        resolvePendingCommand(forwardedCommands, correlationId, outcome);
      } else {
        tasks.trackBackgroundTask(
          serveForwardedCommand(message),
          'open outcome could not be forwarded'
        );
      }
    },

    drainCommands() {
      isDraining = true;
      return tasks.waitUntilIdle();
    },
  };
}
