import {
  PUSH_CLOSE_SESSION_ENDED,
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_PATH,
  pushServerFrameSchema,
  type PushClientFrame,
  type PushServerFrame,
} from '@gatepost/api-schema';
import {
  createTimer,
  getSocketUrl,
  SECOND_MS,
  type Clock,
  type RandomSource,
} from '@gatepost/protocol';
import type {
  PushChannel,
  PushChannelMessage,
} from '../ports/client-dependencies.ts';
import { computeBackoffMs } from '../scheduling/backoff.ts';

const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 2 * PUSH_HEARTBEAT_INTERVAL_MS + 10 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** The part of the standard `WebSocket` that the channel uses. */
export interface PushSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data?: unknown }) => void
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code?: number }) => void
  ): void;
}

export interface WebSocketPushOptions {
  serverUrl: string;
  getSessionToken: () => string | null;
  openSocket: (url: string) => PushSocket;
  clock: Clock;
  getRandomBytes: RandomSource;
}

/** Returns undefined for a malformed frame, or one that a newer server added. */
function parseFrame(data: unknown): PushServerFrame | undefined {
  try {
    return pushServerFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps one socket connected until the returned function is called. */
function maintainSocket(
  options: WebSocketPushOptions,
  emitMessage: (message: PushChannelMessage) => void
): () => void {
  const { serverUrl, getSessionToken, openSocket, clock, getRandomBytes } =
    options;
  const reconnectTimer = createTimer(clock, connectSocket);
  const silenceTimer = createTimer(clock, scheduleReconnect);
  let currentSocket: PushSocket | null = null;
  let failureCount = 0;

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    reconnectTimer.cancelTimer();
    silenceTimer.cancelTimer();
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    emitMessage({ type: 'interrupted' });
    failureCount += 1;
    reconnectTimer.restartTimer(
      computeBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS, getRandomBytes)
    );
  }

  function connectSocket(): void {
    const sessionToken = getSessionToken();
    if (sessionToken === null) return;
    const socket = openSocket(getSocketUrl(serverUrl, PUSH_PATH));
    currentSocket = socket;
    silenceTimer.restartTimer(HANDSHAKE_TIMEOUT_MS);

    socket.addEventListener('open', () => {
      const frame: PushClientFrame = { type: 'authenticate', sessionToken };
      if (socket === currentSocket) socket.send(JSON.stringify(frame));
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket !== currentSocket) return;
      silenceTimer.restartTimer(SILENCE_TIMEOUT_MS);
      failureCount = 0;
      const frame = parseFrame(data);
      if (frame && frame.type !== 'heartbeat') emitMessage(frame);
    });
    socket.addEventListener('error', () => {
      if (socket === currentSocket) scheduleReconnect();
    });
    socket.addEventListener('close', ({ code }) => {
      if (socket !== currentSocket) return;
      if (code !== PUSH_CLOSE_SESSION_ENDED) return scheduleReconnect();
      closeSocket();
      // The account request that follows is refused, which signs the phone out.
      emitMessage({ type: 'account_changed' });
    });
  }

  connectSocket();
  return closeSocket;
}

/** The session token identifies the device, so `register` sends no `deviceId`. */
export function createWebSocketPushChannel(
  options: WebSocketPushOptions
): PushChannel {
  const handlers = new Set<(message: PushChannelMessage) => void>();
  return {
    register: () =>
      maintainSocket(options, (message) => {
        for (const handleMessage of [...handlers]) handleMessage(message);
      }),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
