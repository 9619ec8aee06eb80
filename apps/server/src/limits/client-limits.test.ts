import { rateLimits } from '@gatepost/db';
import { createApiCaller, fetchRoute } from '@gatepost/dev-server/api-caller';
import {
  createRandomEmail,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { createOfflineGate } from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { eq, like } from 'drizzle-orm';

const variables = {
  TRUSTED_PROXIES: 'loopback',
  REQUESTS_PER_CLIENT_PER_MINUTE: '5',
  SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '2',
};
const server = setUpTestServer({ variables });

function sendRequest(clientAddress, name = 'checkReadiness', url = server.url) {
  const body =
    name === 'requestSignInCode' ? { email: createRandomEmail() } : undefined;
  return fetchRoute(url, undefined, name, {
    body,
    headers: { 'X-Forwarded-For': clientAddress },
  });
}

function collectStatuses(length, ...args) {
  return Array.fromAsync(
    { length },
    async () => (await sendRequest(...args)).status
  );
}

function waitForSharedCount(clientAddress, expectedCount) {
  return waitUntil(async () => {
    const [counter] = await server.context.database
      .select()
      .from(rateLimits)
      .where(eq(rateLimits.key, `request:address:${clientAddress}`));
    return counter?.requestCount >= expectedCount;
  });
}

test('a client past the request limit waits, and others do not', async () => {
  expect(await collectStatuses(6, '192.0.2.1')).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
  expect((await sendRequest('192.0.2.1')).headers.get('Retry-After')).toBe(
    '60'
  );
  expect(await collectStatuses(1, '192.0.2.2')).toEqual([204]);

  server.clock.shiftTime(MINUTE_MS);
  expect(await collectStatuses(1, '192.0.2.1')).toEqual([204]);
});

test.each([
  ['an hour', '192.0.2.3', HOUR_MS],
  ['a clock correction', '192.0.2.4', -DAY_MS],
])(
  "a client's limit on codes covers all addresses, and resets after %s",
  async (_name, clientAddress, shiftMs) => {
    expect(
      await collectStatuses(3, clientAddress, 'requestSignInCode')
    ).toEqual([204, 204, 429]);
    server.clock.shiftTime(shiftMs);
    expect(
      await collectStatuses(1, clientAddress, 'requestSignInCode')
    ).toEqual([204]);
  }
);

test('a refused code request stores no counter', async () => {
  const { database } = server.context;
  const countCounters = () =>
    database.$count(rateLimits, like(rateLimits.key, 'code%'));
  await collectStatuses(2, '192.0.2.8', 'requestSignInCode');
  const expectedCount = await countCounters();

  expect(await collectStatuses(2, '192.0.2.8', 'requestSignInCode')).toEqual([
    429, 429,
  ]);
  expect(await countCounters()).toBe(expectedCount);
});

test('sessions and controllers behind one address have their own limits', async () => {
  const { owner, controller } = await createOfflineGate(server);
  const neighbor = await signInAccount(server);
  const unauthenticatedCaller = createApiCaller(server.url, 'unknown-token');
  server.clock.shiftTime(MINUTE_MS);
  const listStatuses = (caller) =>
    Array.fromAsync(
      { length: 6 },
      async () => (await caller.tryRequest('getAccount')).status
    );

  expect(await listStatuses(neighbor)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await listStatuses(unauthenticatedCaller)).toEqual([
    401, 401, 401, 401, 401, 429,
  ]);

  expect(await owner.tryRequest('getAccount')).toEqual({ status: 200 });
  expect(await owner.tryRequest('checkHealth')).toEqual({ status: 204 });
  await subscribeToPush(server.url, owner);
  await (await controller.connect(server.url)).acceptPolicy();
});

test('instances share both limits', async () => {
  const { databaseUrl, clock, signingKey } = server;
  const { url, stopServer } = await startDevServer({
    databaseUrl,
    clock,
    signingKey,
    variables,
  });
  try {
    await collectStatuses(2, '192.0.2.5', 'requestSignInCode');
    expect(
      await collectStatuses(1, '192.0.2.5', 'requestSignInCode', url)
    ).toEqual([429]);

    await collectStatuses(4, '192.0.2.6');
    await waitForSharedCount('192.0.2.6', 4);
    await sendRequest('192.0.2.6', 'checkReadiness', url);
    await waitForSharedCount('192.0.2.6', 5);
    // Once a later exchange has run, the instance has applied that total.
    await sendRequest('192.0.2.7', 'checkReadiness', url);
    await waitForSharedCount('192.0.2.7', 1);
    expect(
      await collectStatuses(1, '192.0.2.6', 'checkReadiness', url)
    ).toEqual([429]);
  } finally {
    await stopServer();
  }
});
