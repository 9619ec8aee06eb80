import { once } from 'node:events';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import {
  createOfflineGate,
  createOnlineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { openTestSocket } from '@gatepost/dev-server/realtime/test-socket';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { getSocketUrl } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import {
  AUTHENTICATION_TIMEOUT_MS,
  MAX_UNAUTHENTICATED_SOCKETS,
  MAX_UNAUTHENTICATED_SOCKETS_PER_CLIENT,
} from './socket-endpoint.ts';
import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  MAX_FRAMES_PER_HEARTBEAT,
} from './socket-monitor.ts';

let clock, server;

beforeEach(async () => {
  clock = createVirtualClock(Date.now());
  server = await startTestServer({
    clock,
    variables: { TRUSTED_PROXIES: 'loopback' },
  });
});
afterEach(() => server.stopServer());

function createClientOptions(clientIndex) {
  return { headers: { 'X-Forwarded-For': `192.0.2.${clientIndex}` } };
}

async function openIdleSockets(controller, socketCount) {
  const connections = [];
  for (let index = 0; index < socketCount; index += 1) {
    const clientIndex = Math.floor(
      index / MAX_UNAUTHENTICATED_SOCKETS_PER_CLIENT
    );
    connections.push(
      await controller.openSocket(server.url, createClientOptions(clientIndex))
    );
  }
  return connections;
}

test('an upgrade of an unknown path gets 404', async () => {
  await expect(
    openTestSocket(getSocketUrl(server.url, '/gates'), () => null)
  ).rejects.toThrow('404');
});

test('only an unauthenticated socket is closed at the authentication timeout', async () => {
  const { controller, connection } = await createOnlineGate(server);
  const idleConnection = await controller.openSocket(server.url);

  await clock.advanceTime(AUTHENTICATION_TIMEOUT_MS);

  expect(await idleConnection.closeCode).toBe(CLOSE_CODES.policyViolation);
  expect(await connection.countMessages('authenticated')).toBe(1);
});

test('a client at its limit of unauthenticated sockets gets 429 until one authenticates', async () => {
  const { controller } = await createOfflineGate(server);
  const [connection] = await openIdleSockets(
    controller,
    MAX_UNAUTHENTICATED_SOCKETS_PER_CLIENT
  );

  await expect(
    controller.openSocket(server.url, createClientOptions(0))
  ).rejects.toThrow('429');
  await expect(
    controller.connect(server.url, createClientOptions(1))
  ).resolves.toBeDefined();
  await connection.sendProof();
  await connection.takeMessage('authenticated');
  await expect(
    controller.connect(server.url, createClientOptions(0))
  ).resolves.toBeDefined();
});

test('at the total limit the oldest unauthenticated socket is evicted, so a controller still connects', async () => {
  const { controller } = await createOfflineGate(server);
  const connections = await openIdleSockets(
    controller,
    MAX_UNAUTHENTICATED_SOCKETS
  );

  await controller.connect(server.url);

  expect(await connections[0].closeCode).toBe(CLOSE_CODES.tryAgainLater);
  expect(await connections[1].countMessages('challenge')).toBe(1);
});

test('a half-open socket is dropped and its gate goes offline', async () => {
  const { owner, controller } = await createOfflineGate(server);
  const connection = await controller.connect(server.url, { autoPong: false });
  await waitForGate(owner, { online: true });

  await clock.advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(await connection.closeCode).toBe(1006);
  await waitForGate(owner, { online: false });
});

test('an idle socket that answers pings stays open', async () => {
  const { connection } = await createOnlineGate(server);

  for (let pingCount = 0; pingCount < 3; pingCount += 1) {
    await Promise.all([
      once(connection.socket, 'ping'),
      clock.advanceTime(2 * HEARTBEAT_INTERVAL_MS),
    ]);
    await connection.flushFrames();
  }
  expect(connection.socket.readyState).toBe(connection.socket.OPEN);
});

test('a peer above the frame rate is closed', async () => {
  const { connection } = await createOnlineGate(server);

  for (let index = 0; index < MAX_FRAMES_PER_HEARTBEAT; index += 1) {
    connection.sendMessage({ type: 'time_request', nonce: new Uint8Array(16) });
  }
  expect(await connection.closeCode).toBe(CLOSE_CODES.policyViolation);
});
