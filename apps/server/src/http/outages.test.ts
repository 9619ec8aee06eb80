import { createApiCaller } from '@gatepost/dev-server/api-caller';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import {
  createRandomEmail,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { startSmtpInbox } from '@gatepost/dev-server/smtp-inbox';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import {
  startDatabaseProxy,
  startTcpProxy,
} from '@gatepost/dev-server/tcp-proxy';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { createLogger } from '../core/logger.ts';

let database, databaseProxy, inbox, smtpProxy, server, caller;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  databaseProxy = await startDatabaseProxy(database.url);
  inbox = await startSmtpInbox();
  smtpProxy = await startTcpProxy({
    host: '127.0.0.1',
    port: Number(new URL(inbox.url).port),
  });
  server = await startDevServer({
    databaseUrl: databaseProxy.url,
    logger: createLogger('silent'),
    variables: { SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}` },
  });
  caller = createApiCaller(server.url);
});

afterAll(async () => {
  await server.stopServer();
  await Promise.all([
    databaseProxy.stopProxy(),
    smtpProxy.stopProxy(),
    inbox.stopInbox(),
  ]);
  await database.dropDatabase();
});

test('/health answers GET and HEAD with 204', async () => {
  for (const method of ['GET', 'HEAD']) {
    expect((await fetch(`${server.url}/health`, { method })).status).toBe(204);
  }
});

test.each(['refuse', 'freeze'])(
  'a database in mode %s gives 503, never a sign-out, and service resumes',
  async (mode) => {
    const account = await signInAccount(server);
    const email = createRandomEmail();
    // More transactions than the pool has connections, to show that none leaks.
    const sendRequests = () =>
      Promise.all([
        caller.tryRequest('checkReadiness'),
        ...Array.from({ length: 12 }, () =>
          caller.tryRequest('verifySignInCode', {
            body: {
              email,
              code: '123456',
              devicePublicKey: account.device.publicKey,
              deviceName: 'Phone',
            },
          })
        ),
        account.tryRequest('listGates'),
      ]);
    await sendRequests();

    databaseProxy.setMode(mode);
    const outcomes = await sendRequests();

    expect(new Set(outcomes.map(({ code }) => code))).toEqual(
      new Set(['service_unavailable'])
    );
    expect(await caller.tryRequest('checkHealth')).toEqual({ status: 204 });

    databaseProxy.setMode('forward');
    await waitUntil(
      async () => (await caller.tryRequest('checkReadiness')).status === 204
    );
    const pool = server.context.database.$client;
    await waitUntil(() => pool.idleCount === pool.totalCount);
    expect(await account.tryRequest('listGates')).toEqual({ status: 200 });
  }
);

test.each([
  ['refuse', 8],
  ['freeze', 1],
])(
  'an SMTP server in mode %s gives 503 and consumes no code quota',
  async (mode, requestCount) => {
    const input = { body: { email: createRandomEmail() } };
    smtpProxy.setMode(mode);
    for (let index = 0; index < requestCount; index += 1) {
      expect(await caller.tryRequest('requestSignInCode', input)).toMatchObject(
        { status: 503, code: 'mail_unavailable' }
      );
    }

    smtpProxy.setMode('forward');
    expect(await caller.tryRequest('requestSignInCode', input)).toEqual({
      status: 204,
    });
  }
);

test('a code that was delivered stays valid when the next one cannot be sent', async () => {
  const { user, device } = await signInAccount(server);
  const input = { body: { email: user.email } };
  await caller.sendRequest('requestSignInCode', input);
  const code = await inbox.waitForCode(user.email);

  smtpProxy.setMode('refuse');
  await caller.tryRequest('requestSignInCode', input);
  smtpProxy.setMode('forward');

  const body = {
    ...input.body,
    code,
    devicePublicKey: device.publicKey,
    deviceName: 'Phone',
  };
  expect(await caller.tryRequest('verifySignInCode', { body })).toEqual({
    status: 200,
  });
});
