import {
  CONTROLLER_SOCKET_PATH,
  createScopedClock,
  decodeServerMessage,
  encodeControllerMessage,
  getSocketUrl,
  SECOND_MS,
  type ServerMessage,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { Claim } from '../storage/claim-store.ts';
import {
  answerChallenge,
  verifyServerProof,
  type Handshake,
} from './handshake.ts';
import {
  startServerSession,
  type CommandHandlers,
  type ServerSession,
} from './server-session.ts';
import type { SessionContext } from './session-context.ts';

export const HANDSHAKE_TIMEOUT_MS = 20 * SECOND_MS;
/** One silent interval causes a ping; a second one closes the socket. */
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export interface ConnectionHandlers extends CommandHandlers {
  handleSessionStart(): void;
  /** Called once, also as a result of `closeConnection`. */
  handleClose(): void;
}

export interface ServerConnection {
  /** Null until the handshake is complete. */
  getSession(): ServerSession | null;
  closeConnection(): void;
}

/** Runs one socket: the handshake, the heartbeat and then the session. */
export function openServerConnection(
  context: ControllerContext,
  claim: Claim,
  handlers: ConnectionHandlers
): ServerConnection {
  const clock = createScopedClock(context.clock);
  const url = getSocketUrl(claim.ticket.serverUrl, CONTROLLER_SOCKET_PATH);
  const socket = context.openServerSocket(url, {
    handleMessage: handleFrame,
    handleHeartbeat: () => (silentIntervalCount = 0),
    handleClose: closeConnection,
  });
  const sessionContext: SessionContext = {
    ...context,
    clock,
    serverVerifier: claim.serverVerifier,
    sendMessage: (message) =>
      socket.sendMessage(encodeControllerMessage(message)),
  };
  const cancelHandshakeTimeout = clock.setTimer(
    closeConnection,
    HANDSHAKE_TIMEOUT_MS
  );
  let handshake: Handshake | null = null;
  let session: ServerSession | null = null;
  let silentIntervalCount = 0;
  let isClosed = false;

  function closeConnection(): void {
    if (isClosed) return;
    isClosed = true;
    clock.closeScope();
    socket.closeSocket();
    handlers.handleClose();
  }

  function checkHeartbeat(): void {
    if (silentIntervalCount >= 2) return closeConnection();
    if (silentIntervalCount === 1) socket.sendPing();
    silentIntervalCount += 1;
    clock.setTimer(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function continueHandshake(message: ServerMessage): void {
    if (handshake === null && message.type === 'challenge') {
      // Bluetooth may have delivered a policy since the socket was opened.
      const currentClaim = context.claimStore.getClaim() ?? claim;
      handshake = answerChallenge(
        sessionContext,
        currentClaim,
        message.serverNonce
      );
      return;
    }
    if (handshake === null || message.type !== 'authenticated') {
      throw new Error(`received "${message.type}" during the handshake`);
    }
    const proof = verifyServerProof(sessionContext, handshake, message.proof);
    if (proof === null) {
      throw new Error(
        `server proof (${message.proof.length} bytes) must be signed by the claimed server key for this connection's nonces`
      );
    }
    cancelHandshakeTimeout();
    checkHeartbeat();
    session = startServerSession(
      sessionContext,
      handlers,
      handshake,
      proof.timeMs
    );
    handlers.handleSessionStart();
  }

  function handleFrame(frame: Uint8Array): void {
    if (isClosed) return;
    silentIntervalCount = 0;
    try {
      const message = decodeServerMessage(frame);
      if (message === null) {
        throw new Error(`received an undecodable ${frame.length}-byte frame`);
      }
      if (message.type === 'unknown') {
        sessionContext.sendMessage({ ...message, type: 'unsupported' });
      } else if (session) {
        session.handleMessage(message);
      } else {
        continueHandshake(message);
      }
    } catch (error) {
      // The next connection starts from the stored state on both sides.
      context.logger.error({ err: error }, 'server message failed');
      closeConnection();
    }
  }

  return { getSession: () => session, closeConnection };
}
