import {
  PUSH_CLOSE_SESSION_ENDED,
  PUSH_HEARTBEAT_INTERVAL_MS,
  pushClientFrameSchema,
  type PushMessage,
  type PushServerFrame,
} from '@gatepost/api-schema';
import { devices, isAnyOf } from '@gatepost/db';
import { and, isNull } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { authenticateSession } from '../core/sessions.ts';
import type { SocketProtocol } from '../cluster/socket-endpoint.ts';
import {
  CLOSE_CODES,
  closeAsRateLimited,
  isSocketOpen,
  receiveFrame,
  sendFrame,
} from '../cluster/socket-monitor.ts';
import type { CountRequest } from '../core/request-limit.ts';
import type { ServerContext } from '../core/server-context.ts';

export const MAX_PUSH_FRAME_BYTES = 1024;
/** Above one, because a phone that changes network leaves a half-open socket. */
export const MAX_PUSH_SOCKETS_PER_DEVICE = 4;

interface PushConnection {
  socket: WebSocket;
  userId: string;
  deviceId: string;
}

/** This instance's push sockets. */
export interface PushHub extends SocketProtocol {
  deliverMessage(userId: string, message: PushMessage): void;
  endSession(userId: string, deviceId: string): void;
  /** Checks every session again, and tells each phone to refresh. */
  recoverConnections(): Promise<void>;
}

function sendPushFrame(socket: WebSocket, frame: PushServerFrame): void {
  sendFrame(socket, JSON.stringify(frame));
}

function closeAsSessionEnded(socket: WebSocket): void {
  socket.close(PUSH_CLOSE_SESSION_ENDED, 'session ended');
}

function parseSessionToken(frame: Buffer | null): string | null {
  try {
    return pushClientFrameSchema.parse(JSON.parse(String(frame))).sessionToken;
  } catch {
    return null;
  }
}

export function createPushHub(
  context: Pick<ServerContext, 'clock' | 'database'>,
  countRequest: CountRequest
): PushHub {
  const { clock, database } = context;
  const connectionsByUser = new Map<string, Set<PushConnection>>();

  function listDeviceSockets(userId: string, deviceId: string): WebSocket[] {
    return [...(connectionsByUser.get(userId) ?? [])]
      .filter((connection) => connection.deviceId === deviceId)
      .map(({ socket }) => socket);
  }

  function addConnection(connection: PushConnection): void {
    const { socket, userId, deviceId } = connection;
    const userConnections = connectionsByUser.get(userId) ?? new Set();
    connectionsByUser.set(userId, userConnections.add(connection));
    const deviceSockets = listDeviceSockets(userId, deviceId);
    for (const oldSocket of deviceSockets.slice(
      0,
      -MAX_PUSH_SOCKETS_PER_DEVICE
    )) {
      oldSocket.close(CLOSE_CODES.replaced, 'replaced by a newer connection');
    }

    let cancelTimer = clock.setTimer(sendHeartbeat, PUSH_HEARTBEAT_INTERVAL_MS);
    function sendHeartbeat(): void {
      sendPushFrame(socket, { type: 'heartbeat' });
      cancelTimer = clock.setTimer(sendHeartbeat, PUSH_HEARTBEAT_INTERVAL_MS);
    }
    socket.on('close', () => {
      cancelTimer();
      userConnections.delete(connection);
      if (userConnections.size === 0) connectionsByUser.delete(userId);
    });
  }

  /**
   * Runs after the connections are registered and the instance is listening, so
   * each sign-out is either seen here or notified later.
   */
  async function confirmSessions(connections: PushConnection[]): Promise<void> {
    const deviceIds = connections.map(({ deviceId }) => deviceId);
    const rows = await database
      .select({ id: devices.id })
      .from(devices)
      .where(and(isAnyOf(devices.id, deviceIds), isNull(devices.revokedAt)));
    const activeDeviceIds = new Set(rows.map(({ id }) => id));
    for (const { socket, deviceId } of connections) {
      if (!activeDeviceIds.has(deviceId)) closeAsSessionEnded(socket);
      else sendPushFrame(socket, { type: 'ready' });
    }
  }

  return {
    maxFrameBytes: MAX_PUSH_FRAME_BYTES,

    // The token is in a frame: a browser cannot set a header on a WebSocket,
    // and proxies log URLs.
    async acceptSocket(socket) {
      const sessionToken = parseSessionToken(await receiveFrame(socket));
      if (sessionToken === null) {
        socket.close(
          CLOSE_CODES.invalidFrame,
          'expected an authenticate frame'
        );
        return false;
      }
      const session = await authenticateSession(context, sessionToken);
      if (!session || !isSocketOpen(socket)) {
        closeAsSessionEnded(socket);
        return false;
      }
      const { userId, deviceId } = session;
      if (countRequest('device', deviceId) > 0) {
        closeAsRateLimited(socket);
        return false;
      }
      const connection = { socket, userId, deviceId };
      addConnection(connection);
      await confirmSessions([connection]);
      return true;
    },

    deliverMessage(userId, message) {
      for (const { socket } of connectionsByUser.get(userId) ?? []) {
        sendPushFrame(socket, message);
      }
    },

    endSession(userId, deviceId) {
      listDeviceSockets(userId, deviceId).forEach(closeAsSessionEnded);
    },

    recoverConnections() {
      return confirmSessions(
        [...connectionsByUser.values()].flatMap((connections) => [
          ...connections,
        ])
      );
    },
  };
}
