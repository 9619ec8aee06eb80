import { randomUUID } from 'node:crypto';
import { PUSH_CLOSE_SESSION_ENDED } from '@gatepost/api-schema';
import { serverInstances } from '@gatepost/db';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import { createAdjustableClock } from '@gatepost/dev-server/adjustable-clock';
import { signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { startDatabaseProxy } from '@gatepost/dev-server/tcp-proxy';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from '@jest/globals';
import { sql } from 'drizzle-orm';
import { createLogger } from './core/logger.ts';
import { publishPushMessages } from './push/publish-push-message.ts';
import { CLOSE_CODES } from './cluster/socket-monitor.ts';

// The owner calls `firstInstance`. The controller connects to `secondInstance`,
// which reaches the same database through `databaseProxy`.
const clock = createAdjustableClock();
let firstInstance, secondInstance, databaseProxy;
let gateId, owner, ownerOnSecondInstance, controller, connection;

beforeAll(async () => {
  firstInstance = await startTestServer({ clock });
});
afterAll(() => firstInstance.stopServer());

beforeEach(async () => {
  databaseProxy = await startDatabaseProxy(firstInstance.databaseUrl);
  secondInstance = await startDevServer({
    databaseUrl: databaseProxy.url,
    signingKey: firstInstance.signingKey,
    logger: createLogger('silent'),
    clock,
  });
  ({ gateId, owner, controller } = await createOfflineGate(firstInstance));
  ownerOnSecondInstance = createApiCaller(
    secondInstance.url,
    owner.sessionToken
  );
  connection = await controller.connect(secondInstance.url);
  await connection.acceptPolicy();
  await waitForGate(owner, { online: true, isPolicyDelivered: true });
});
afterEach(async () => {
  await secondInstance.stopServer();
  await databaseProxy.stopProxy();
});

function signRequest() {
  return signOpenRequest(owner, gateId, clock.getTimeMs());
}

async function expectOpened(caller) {
  const [response] = await Promise.all([
    caller.sendRequest('openGate', signRequest()),
    connection.answerCommand(),
  ]);
  expect(response).toEqual({ result: 'opened' });
}

function waitForReadiness(expectedStatus) {
  return waitUntil(async () => {
    const { status } = await ownerOnSecondInstance.tryRequest('checkReadiness');
    return status === expectedStatus;
  });
}

describe('two instances', () => {
  test('relay an open to the socket of the other, and share its rate limit', async () => {
    await expectOpened(owner);

    expect(
      await ownerOnSecondInstance.tryRequest('openGate', signRequest())
    ).toMatchObject({ status: 429 });
    expect(await connection.countMessages('open')).toBe(1);
  });

  test('relay a policy and a push message', async () => {
    const push = await subscribeToPush(secondInstance.url, owner);
    await owner.sendRequest('updateGate', {
      params: { id: gateId },
      body: { relayMs: 2000 },
    });

    expect(await connection.acceptPolicy()).toMatchObject({
      seq: 2,
      relayMs: 2000,
    });
    expect(await push.takeMessage('policy_changed')).toMatchObject({ seq: 2 });
  });

  test('relay more push messages than one notification holds, in order', async () => {
    const push = await subscribeToPush(secondInstance.url, owner);
    const messages = Array.from({ length: 500 }, () => ({
      type: 'access_revoked',
      gateId: randomUUID(),
    }));
    await publishPushMessages(
      firstInstance.context.database,
      messages.map((message) => ({ userId: owner.user.id, message }))
    );

    expect(
      await Promise.all(messages.map(({ type }) => push.takeMessage(type)))
    ).toEqual(messages);
  });

  test("replace a controller's older connection on the other instance", async () => {
    const oldConnection = connection;
    connection = await controller.connect(firstInstance.url);

    expect(await oldConnection.closeCode).toBe(CLOSE_CODES.replaced);
    await expectOpened(ownerOnSecondInstance);
    await secondInstance.stopServer();
    expect((await owner.sendRequest('listGates')).gates).toMatchObject([
      { online: true },
    ]);
  });
});

describe('graceful shutdown', () => {
  test.each([
    ['its own', () => ownerOnSecondInstance],
    ["the other instance's", () => owner],
  ])(
    'finishes %s open in flight, then marks its controllers offline',
    async (_name, getCaller) => {
      const response = getCaller().sendRequest('openGate', signRequest());
      const { commandId } = await connection.takeMessage('open');
      const shutdown = secondInstance.stopServer();
      await connection.flushFrames();
      connection.sendMessage({
        type: 'open_result',
        commandId,
        response: { type: 'opened', occurredAtMs: 0 },
      });

      expect(await response).toEqual({ result: 'opened' });
      expect(await connection.closeCode).toBe(CLOSE_CODES.serviceRestart);
      await shutdown;
      expect((await owner.sendRequest('listGates')).gates).toMatchObject([
        { online: false },
      ]);
      expect(await firstInstance.context.database.$count(serverInstances)).toBe(
        1
      );
    }
  );
});

describe('a database outage', () => {
  test('answers an open with 503, and does not send it after recovery', async () => {
    databaseProxy.setMode('refuse');
    expect(
      await ownerOnSecondInstance.tryRequest('openGate', signRequest())
    ).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });

    databaseProxy.setMode('forward');
    await waitForReadiness(204);
    await expectOpened(owner);
    expect(await connection.countMessages('open')).toBe(1);
  });

  test('is followed by delivery of the missed policy, sign-out and refresh', async () => {
    const lostPhone = await signInAccount(firstInstance);
    const lostPush = await subscribeToPush(secondInstance.url, lostPhone);
    const ownerPush = await subscribeToPush(secondInstance.url, owner);
    databaseProxy.setMode('refuse');
    await owner.sendRequest('updateGate', {
      params: { id: gateId },
      body: { guestBiometric: true },
    });
    await lostPhone.sendRequest('endSession');

    databaseProxy.setMode('forward');
    expect(await connection.acceptPolicy()).toMatchObject({
      guestBiometric: true,
    });
    expect(await lostPush.closeCode).toBe(PUSH_CLOSE_SESSION_ENDED);
    expect(await ownerPush.takeMessage('ready')).toBeDefined();
  });

  test('loses neither an acknowledgement nor a disconnection', async () => {
    await owner.sendRequest('updateGate', {
      params: { id: gateId },
      body: { guestBiometric: true },
    });
    await waitUntil(
      async () => (await connection.countMessages('policy')) === 2
    );
    databaseProxy.setMode('refuse');
    await connection.acceptPolicy();
    connection.socket.close();
    await connection.closeCode;
    await waitForReadiness(503);

    databaseProxy.setMode('forward');
    expect(
      await waitForGate(owner, { online: false, isPolicyDelivered: true })
    ).toMatchObject({ seq: 2 });
  });

  test('that leaves LISTEN half-open is detected by the heartbeat', async () => {
    const push = await subscribeToPush(secondInstance.url, owner);
    databaseProxy.freezeConnections();

    await push.takeMessage('ready');
    await owner.sendRequest('updateGate', {
      params: { id: gateId },
      body: { relayMs: 2000 },
    });
    expect(await push.takeMessage('policy_changed')).toMatchObject({ seq: 2 });
  });
});

test('the controllers of an instance without heartbeats go offline, and online when it registers again', async () => {
  const push = await subscribeToPush(firstInstance.url, owner);
  databaseProxy.setMode('refuse');
  await firstInstance.context.database.execute(sql`
    update server_instances set heartbeat_at = now() - interval '1 minute'
    where id = (select instance_id from controllers where id = ${controller.id})`);
  expect(await push.takeMessage('gate_presence')).toMatchObject({
    gateId,
    online: false,
  });

  databaseProxy.setMode('forward');
  expect(await push.takeMessage('gate_presence')).toMatchObject({
    gateId,
    online: true,
  });
  await expectOpened(owner);
});
