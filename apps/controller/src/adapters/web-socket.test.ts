import { once } from 'node:events';
import { SILENT_LOGGER } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { MAX_MESSAGE_BYTES } from '@gatepost/protocol';
import { afterEach, expect, jest, test } from '@jest/globals';
import { WebSocketServer } from 'ws';
import { createWebSocketOpener } from './web-socket.ts';

let server;

afterEach(() => new Promise((resolve) => server.close(resolve)));

async function startServer(options) {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0, ...options });
  await once(server, 'listening');
  return `ws://127.0.0.1:${server.address().port}`;
}

function createHandlers() {
  return {
    handleMessage: jest.fn(),
    handleHeartbeat: jest.fn(),
    handleClose: jest.fn(),
  };
}

test('reports pings and pongs, and closes at a frame above the size limit', async () => {
  const handlers = createHandlers();
  const socket = createWebSocketOpener(SILENT_LOGGER)(
    await startServer(),
    handlers
  );
  const [peer] = await once(server, 'connection');

  peer.ping();
  await waitUntil(() => handlers.handleHeartbeat.mock.calls.length === 1);
  socket.sendPing();
  await waitUntil(() => handlers.handleHeartbeat.mock.calls.length === 2);
  peer.send(Buffer.alloc(MAX_MESSAGE_BYTES));
  peer.send(Buffer.alloc(MAX_MESSAGE_BYTES + 1));
  await waitUntil(() => handlers.handleClose.mock.lastCall);

  expect(handlers.handleMessage).toHaveBeenCalledTimes(1);
});

test('reports each refused connection as a close, and logs its cause once', async () => {
  const url = await startServer({ verifyClient: () => false });
  const warn = jest.fn();
  const openSocket = createWebSocketOpener({ ...SILENT_LOGGER, warn });

  for (let index = 0; index < 3; index++) {
    const handlers = createHandlers();
    openSocket(url, handlers).sendMessage(Uint8Array.of(1));
    await waitUntil(() => handlers.handleClose.mock.lastCall);
  }

  expect(warn).toHaveBeenCalledTimes(1);
});
