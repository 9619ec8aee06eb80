import { MAX_MESSAGE_BYTES } from '@gatepost/protocol';
import { WebSocket, type ClientOptions } from 'ws';
import type { Logger } from '../ports/logger.ts';
import type { OpenServerSocket } from '../ports/server-socket.ts';

export function createWebSocketOpener(
  logger: Logger,
  createSocket = (url: string, options: ClientOptions): WebSocket =>
    new WebSocket(url, options)
): OpenServerSocket {
  // A controller without Wi-Fi fails in the same way for years.
  let loggedCause: string | null = null;

  return (url, handlers) => {
    const socket = createSocket(url, {
      maxPayload: MAX_MESSAGE_BYTES,
      perMessageDeflate: false,
    });
    // With the default `binaryType`, each message is one Buffer.
    socket.on('message', (data: Buffer) => handlers.handleMessage(data));
    socket.on('ping', () => handlers.handleHeartbeat());
    socket.on('pong', () => handlers.handleHeartbeat());
    socket.on('close', () => handlers.handleClose());
    socket.on('open', () => (loggedCause = null));
    socket.on('error', ({ message: cause }) => {
      if (cause !== loggedCause) logger.warn({ cause }, 'server socket failed');
      loggedCause = cause;
    });

    return {
      sendMessage(message) {
        if (socket.readyState === WebSocket.OPEN) socket.send(message);
      },
      sendPing() {
        if (socket.readyState === WebSocket.OPEN) socket.ping();
      },
      closeSocket: () => socket.terminate(),
    };
  };
}
