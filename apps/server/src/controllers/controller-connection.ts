import {
  encodeServerMessage,
  OPEN_COMMAND_FORMAT,
  restrictOpen,
  signDocument,
  type PolicyAcknowledgement,
  type PositionReport,
  type ServerMessage,
} from '@gatepost/protocol';
import type { WebSocket } from 'ws';
import type {
  CommandOutcome,
  UnboundCommand,
} from '../cluster/open-commands.ts';
import {
  CLOSE_CODES,
  isSocketOpen,
  sendFrame,
} from '../cluster/socket-monitor.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { ControllerIdentity } from './controller-documents.ts';

/** Commands that await their outcome, by id. */
export interface PendingCommands {
  lastId: number;
  resolvers: Map<number, (outcome: CommandOutcome) => void>;
}

/** An authenticated controller's socket on this instance. */
export interface ControllerConnection extends Readonly<ControllerIdentity> {
  readonly socket: WebSocket;
  readonly connectionNonce: Uint8Array;
  /** Of two connections on any instances, the newer has the higher value. */
  readonly connectionSeq: number;
  readonly pendingCommands: PendingCommands;
  /** Event batches that are received and not yet stored. */
  pendingBatchCount: number;
  /** The controller's latest statement of the policy that it enforces. */
  acknowledgement: PolicyAcknowledgement;
  /** Renewals and notices that are received and not yet handled. */
  pendingRequestCount: number;
  positionReport: PositionReport | null;
  /** The latest request for the controller's policy, by its acknowledged `seq`. */
  policyReturn: {
    seq: number;
    status: 'requested' | 'received' | 'applied';
  } | null;
}

export function createPendingCommands(): PendingCommands {
  return { lastId: 0, resolvers: new Map() };
}

/** Allocates a command id, whose outcome is `unanswered` at `expiresAtMs`. */
export function addPendingCommand(
  { clock }: Pick<ServerContext, 'clock'>,
  pendingCommands: PendingCommands,
  expiresAtMs: number
): { id: number; outcome: Promise<CommandOutcome> } {
  const id = ++pendingCommands.lastId;
  const { promise, resolve } = Promise.withResolvers<CommandOutcome>();
  const cancelTimer = clock.setTimer(
    () => resolvePendingCommand(pendingCommands, id, { type: 'unanswered' }),
    expiresAtMs - clock.getTimeMs()
  );
  pendingCommands.resolvers.set(id, (outcome) => {
    cancelTimer();
    resolve(outcome);
  });
  return { id, outcome: promise };
}

/** Ignores an `id` that is unknown or already resolved. */
export function resolvePendingCommand(
  { resolvers }: PendingCommands,
  id: number,
  outcome: CommandOutcome
): void {
  resolvers.get(id)?.(outcome);
  resolvers.delete(id);
}

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  sendFrame(socket, encodeServerMessage(message));
}

export function closeAsInvalid(
  { logger }: Pick<ServerContext, 'logger'>,
  { controllerId, socket }: ControllerConnection
): void {
  logger.warn({ controllerId }, 'controller sent an invalid message');
  socket.close(CLOSE_CODES.invalidFrame, 'invalid message');
}

/** Sends `command` now or never: nothing waits for a later connection. */
export async function sendCommand(
  context: Pick<ServerContext, 'clock' | 'signer'>,
  connection: ControllerConnection | undefined,
  command: UnboundCommand
): Promise<CommandOutcome> {
  const isExpired = context.clock.getTimeMs() >= command.expiresAtMs;
  if (!connection || !isSocketOpen(connection.socket) || isExpired) {
    return { type: 'not_sent' };
  }
  const { socket, pendingCommands, connectionNonce } = connection;
  const { capabilities = [] } = connection.acknowledgement;
  const { id, outcome } = addPendingCommand(
    context,
    pendingCommands,
    command.expiresAtMs
  );
  sendMessage(socket, {
    type: 'open',
    commandId: id,
    command: signDocument(
      OPEN_COMMAND_FORMAT,
      restrictOpen({ ...command, connectionNonce }, capabilities),
      context.signer
    ),
  });
  return outcome;
}
