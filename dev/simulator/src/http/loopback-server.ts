import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import type { Socket } from 'node:net';

import { listenOnLoopback } from '@gatepost/dev-server/listen-on-loopback';
import { WebSocketServer, type WebSocket } from 'ws';

export type UpgradeHandler = (
  request: IncomingMessage,
  socket: Socket,
  head: Buffer
) => void;

export interface LoopbackServerOptions {
  /** Default: an ephemeral port. */
  port?: number;
  handleRequest: RequestListener;
  /** WebSocket endpoints by path. */
  socketHandlers: Record<string, (socket: WebSocket) => void>;
  handleOtherUpgrade?: UpgradeHandler;
}

export interface LoopbackServer {
  url: string;
  stopServer: () => Promise<void>;
}

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;

/** The controls have no login, so no other site in the browser may reach them. */
function isSameOriginRequest({ headers }: IncomingMessage): boolean {
  const { host = '', origin } = headers;
  return LOOPBACK_HOST.test(host) && (!origin || origin === `http://${host}`);
}

export async function startLoopbackServer(
  options: LoopbackServerOptions
): Promise<LoopbackServer> {
  const webSocketServer = new WebSocketServer({ noServer: true });
  const sockets = new Set<Socket>();
  const server = createServer((request, response) => {
    if (isSameOriginRequest(request)) options.handleRequest(request, response);
    else response.writeHead(403).end();
  });

  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  });
  server.on('upgrade', (request, _stream, head) => {
    const { socket } = request;
    const handleSocket = options.socketHandlers[request.url ?? ''];
    if (!isSameOriginRequest(request)) {
      socket.destroy();
    } else if (handleSocket) {
      webSocketServer.handleUpgrade(request, socket, head, handleSocket);
    } else if (options.handleOtherUpgrade) {
      options.handleOtherUpgrade(request, socket, head);
    } else {
      socket.destroy();
    }
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server, options.port)}`,
    async stopServer() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
