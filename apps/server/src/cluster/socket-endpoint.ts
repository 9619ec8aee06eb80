import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { API_ERRORS, type ApiErrorCode } from '@gatepost/api-schema';
import { SECOND_MS } from '@gatepost/protocol';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../core/server-context.ts';
import { CLOSE_CODES, monitorSocket } from './socket-monitor.ts';

export const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_UNAUTHENTICATED_SOCKETS = 2048;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_CLIENT = 256;
/** How long a peer may take to answer a close frame. */
const CLOSE_TIMEOUT_MS = SECOND_MS;

export interface SocketProtocol {
  maxFrameBytes: number;
  /** Closes the socket and resolves with false if the peer fails to authenticate. */
  acceptSocket: (socket: WebSocket) => Promise<boolean>;
}

export interface SocketEndpoint {
  handleUpgrade: (
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer
  ) => void;
  /** Refuses new sockets, and resolves when every existing one has closed. */
  close: () => Promise<void>;
}

export function refuseUpgrade(stream: Duplex, code: ApiErrorCode): void {
  const { status, message } = API_ERRORS[code];
  const body = JSON.stringify({ error: { code, message } });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  stream.on('error', () => stream.destroy());
  stream.end(lines.join('\r\n'), () => stream.destroy());
}

/** Accepts WebSockets for `protocol`, within the limits on unauthenticated ones. */
export function createSocketEndpoint(
  {
    clock,
    logger,
    getClientAddress,
  }: Pick<ServerContext, 'clock' | 'logger' | 'getClientAddress'>,
  protocol: SocketProtocol
): SocketEndpoint {
  const serverOptions = {
    noServer: true,
    maxPayload: protocol.maxFrameBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
  };
  const server = new WebSocketServer(serverOptions);
  /** In order of arrival, each with the function that stops counting it. */
  const unauthenticatedSockets = new Map<WebSocket, () => void>();
  const socketCountByClient = new Map<string, number>();

  function adjustSocketCount(clientAddress: string, delta: number): void {
    const socketCount = (socketCountByClient.get(clientAddress) ?? 0) + delta;
    if (socketCount === 0) socketCountByClient.delete(clientAddress);
    else socketCountByClient.set(clientAddress, socketCount);
  }

  // A real peer authenticates in one round trip, so evicting the oldest socket
  // keeps idle ones from locking it out.
  function evictOldestSocket(): void {
    const [socket, releaseSocket] =
      unauthenticatedSockets.entries().next().value ?? [];
    socket?.close(
      CLOSE_CODES.tryAgainLater,
      'too many unauthenticated sockets'
    );
    releaseSocket?.();
  }

  function trackUnauthenticatedSocket(
    socket: WebSocket,
    clientAddress: string
  ): void {
    const cancelTimer = clock.setTimer(
      () => socket.close(CLOSE_CODES.policyViolation, 'authentication timeout'),
      AUTHENTICATION_TIMEOUT_MS
    );
    function releaseSocket(): void {
      cancelTimer();
      socket.off('close', releaseSocket);
      unauthenticatedSockets.delete(socket);
      adjustSocketCount(clientAddress, -1);
    }
    socket.on('close', releaseSocket);
    unauthenticatedSockets.set(socket, releaseSocket);
    adjustSocketCount(clientAddress, 1);
    if (unauthenticatedSockets.size > MAX_UNAUTHENTICATED_SOCKETS) {
      evictOldestSocket();
    }
  }

  function logSocketError(err: Error): void {
    logger.debug({ err }, 'socket received an invalid frame');
  }

  async function authenticateSocket(socket: WebSocket): Promise<void> {
    try {
      const isAuthenticated = await protocol.acceptSocket(socket);
      if (isAuthenticated) unauthenticatedSockets.get(socket)?.();
    } catch (err) {
      logger.warn({ err }, 'socket authentication could not complete');
      socket.close(CLOSE_CODES.tryAgainLater, 'service unavailable');
    }
  }

  return {
    handleUpgrade(request, stream, head) {
      const clientAddress = getClientAddress(request);
      const socketCount = socketCountByClient.get(clientAddress) ?? 0;
      if (socketCount >= MAX_UNAUTHENTICATED_SOCKETS_PER_CLIENT) {
        return refuseUpgrade(stream, 'too_many_requests');
      }
      server.handleUpgrade(request, stream, head, (socket) => {
        socket.on('error', logSocketError);
        monitorSocket(clock, socket);
        trackUnauthenticatedSocket(socket, clientAddress);
        void authenticateSocket(socket);
      });
    },

    close() {
      for (const socket of server.clients) {
        socket.close(CLOSE_CODES.serviceRestart, 'server shutdown');
      }
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
