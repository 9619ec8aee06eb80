import { createSeededRandom } from '@gatepost/dev-stand-ins/environment/seeded-random';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { createWebSocketPushChannel } from './websocket-push-channel.ts';

let clock;
let sockets;
let messages;
let unregisterDevice;

function openSocket(url) {
  const listeners = {};
  const socket = {
    url,
    send: jest.fn(),
    close: jest.fn(),
    addEventListener: (type, listener) => (listeners[type] = listener),
    emitEvent: (type, event) => listeners[type](event),
  };
  sockets.push(socket);
  return socket;
}

beforeEach(() => {
  clock = createVirtualClock(0);
  sockets = [];
  messages = [];
  const channel = createWebSocketPushChannel({
    serverUrl: 'https://gatepost.test',
    getSessionToken: () => 'token',
    openSocket,
    clock,
    getRandomBytes: createSeededRandom(1).getBytes,
  });
  channel.onMessage((message) => messages.push(message));
  unregisterDevice = channel.register('device');
});

test('authenticates in the first frame, and delivers only known messages', () => {
  sockets[0].emitEvent('open');
  for (const data of [
    '{"type":"ready"}',
    '{"type":"heartbeat"}',
    '{"type":"newer"}',
    '{',
    '{"type":"gates_changed"}',
  ]) {
    sockets[0].emitEvent('message', { data });
  }

  expect(sockets[0].url).toBe('wss://gatepost.test/push');
  expect(sockets[0].send.mock.calls).toEqual([
    ['{"type":"authenticate","sessionToken":"token"}'],
  ]);
  expect(messages).toEqual([{ type: 'ready' }, { type: 'gates_changed' }]);
});

test('an error and its close event cause one reconnection', async () => {
  sockets[0].emitEvent('error');
  sockets[0].emitEvent('close', { code: 1006 });

  await clock.advanceTime(10_000);

  expect(sockets).toHaveLength(2);
});

test('heartbeats keep the socket, and silence replaces it', async () => {
  for (let heartbeatIndex = 0; heartbeatIndex < 4; heartbeatIndex += 1) {
    sockets[0].emitEvent('message', { data: '{"type":"heartbeat"}' });
    await clock.advanceTime(25_000);
  }
  expect(sockets).toHaveLength(1);

  await clock.advanceTime(40_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('an ended session is reported, with no reconnection', async () => {
  sockets[0].emitEvent('close', { code: 4401 });

  await clock.advanceTime(120_000);

  expect(messages).toEqual([{ type: 'account_changed' }]);
  expect(sockets).toHaveLength(1);
});

test('unregistering cancels a pending reconnection', async () => {
  sockets[0].emitEvent('close', { code: 1001 });

  unregisterDevice();
  await clock.advanceTime(120_000);

  expect(sockets).toHaveLength(1);
});
