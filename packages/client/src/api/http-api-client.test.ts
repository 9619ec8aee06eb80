import { once } from 'node:events';
import { createServer } from 'node:http';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { listenOnLoopback } from '@gatepost/dev-server/listen-on-loopback';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createHttpApiClient } from './http-api-client.ts';

let server;
let clock;
let api;
beforeEach(async () => {
  server = createServer();
  clock = createVirtualClock(0);
  api = createHttpApiClient({
    serverUrl: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    clock,
  });
});
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function answerRequests(status, body) {
  server.on('request', (_request, response) =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body))
  );
}

test('sends the bearer token, and encodes params and query', async () => {
  const expectedOutput = { events: [], nextCursor: null, collectedAt: null };
  answerRequests(200, expectedOutput);
  const arrival = once(server, 'request');
  api.setSessionToken('first');

  const output = api.sendRequest('listEvents', {
    params: { id: 'a/b' },
    query: { cursor: 'c+d&e', userId: undefined },
  });
  api.setSessionToken('second');

  const [{ url, headers }] = await arrival;
  expect(url).toBe('/gates/a%2Fb/events?cursor=c%2Bd%26e');
  expect(headers.authorization).toBe('Bearer first');
  expect(await output).toEqual(expectedOutput);
});

test("a refusal includes the server's code, message and time", async () => {
  answerRequests(400, {
    error: {
      code: 'invalid_deadline',
      message: 'Late',
      serverTime: '1970-01-01T00:00:05Z',
    },
  });

  await expect(api.sendRequest('listGates', {})).rejects.toMatchObject({
    kind: 'refused',
    status: 400,
    code: 'invalid_deadline',
    message: 'Late',
    serverTimeMs: 5000,
  });
});

test.each([
  ['listGates', 200],
  ['endSession', 200],
  ['listGates', 401],
  ['listGates', 502],
])(
  "a captive portal's or gateway's page for %s with status %i is unreachable",
  async (name, status) => {
    answerRequests(status, '<html>Hotel Wi-Fi</html>');

    await expect(api.sendRequest(name, {})).rejects.toMatchObject({
      kind: 'unreachable',
      code: undefined,
    });
  }
);

test('a dropped connection is unreachable, and a silent server times out', async () => {
  server.once('request', ({ socket }) => socket.destroy());
  await expect(api.sendRequest('listGates', {})).rejects.toMatchObject({
    kind: 'unreachable',
  });

  await expect(
    clock.runUntilSettled(api.sendRequest('listGates', {}, { timeoutMs: 8000 }))
  ).rejects.toMatchObject({
    kind: 'timeout',
  });
});
