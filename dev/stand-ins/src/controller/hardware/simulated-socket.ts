import { createWebSocketOpener } from '@gatepost/controller/adapters/web-socket';
import type { Logger } from '@gatepost/controller/ports/logger';
import type {
  OpenServerSocket,
  ServerSocket,
} from '@gatepost/controller/ports/server-socket';
import { WebSocket } from 'ws';

export interface SilenceableSocket extends ServerSocket {
  /** Stops a library that answers pings by itself. */
  pauseSocket?: () => void;
}

export type OpenSilenceableSocket = (
  ...parameters: Parameters<OpenServerSocket>
) => SilenceableSocket;

/** The board's TCP stack. Without power it sends nothing, not even a FIN. */
export interface SocketStack {
  openServerSocket: OpenServerSocket;
  /** `off` and `on` reset the connection that `silent` left half-open. */
  setPower(state: 'on' | 'silent' | 'off'): void;
}

/** The real WebSocket adapter, on sockets that can stop reading. */
export function createSilenceableOpener(logger: Logger): OpenSilenceableSocket {
  let latestWebSocket: WebSocket;
  const openSocket = createWebSocketOpener(
    logger,
    (url, options) => (latestWebSocket = new WebSocket(url, options))
  );
  return (url, handlers) => {
    const socket = openSocket(url, handlers);
    const webSocket = latestWebSocket;
    return { ...socket, pauseSocket: () => webSocket.pause() };
  };
}

export function createSocketStack(
  openSocket: OpenSilenceableSocket
): SocketStack {
  let isPowered = false;
  let latestSocket: SilenceableSocket | null = null;

  return {
    openServerSocket(url, handlers) {
      const socket = isPowered ? openSocket(url, handlers) : null;
      const getSocket = (): ServerSocket | null => (isPowered ? socket : null);
      latestSocket = socket ?? latestSocket;
      return {
        sendMessage: (message) => getSocket()?.sendMessage(message),
        sendPing: () => getSocket()?.sendPing(),
        closeSocket: () => getSocket()?.closeSocket(),
      };
    },

    setPower(state) {
      isPowered = state === 'on';
      if (state === 'silent') latestSocket?.pauseSocket?.();
      else latestSocket?.closeSocket();
    },
  };
}
