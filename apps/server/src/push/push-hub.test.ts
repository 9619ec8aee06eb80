import {
  PUSH_CLOSE_SESSION_ENDED,
  PUSH_HEARTBEAT_INTERVAL_MS,
} from '@gatepost/api-schema';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { shareGate, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import {
  openPushSocket,
  subscribeToPush,
} from '@gatepost/dev-server/realtime/test-socket';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { CLOSE_CODES } from '../cluster/socket-monitor.ts';
import { publishPushMessages } from './publish-push-message.ts';
import {
  MAX_PUSH_FRAME_BYTES,
  MAX_PUSH_SOCKETS_PER_DEVICE,
} from './push-hub.ts';

const clock = createVirtualClock(Date.now());
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());

test.each([
  [
    'an unknown token',
    '{"type":"authenticate","sessionToken":"x"}',
    PUSH_CLOSE_SESSION_ENDED,
  ],
  ['malformed JSON', '{"type":', CLOSE_CODES.invalidFrame],
  [
    'a token of the wrong type',
    '{"type":"authenticate","sessionToken":1}',
    CLOSE_CODES.invalidFrame,
  ],
  ['an oversized frame', 'x'.repeat(MAX_PUSH_FRAME_BYTES + 1), 1009],
])('%s closes the socket', async (_name, frame, expectedCode) => {
  const push = await openPushSocket(server.url);
  push.socket.send(frame);

  expect(await push.closeCode).toBe(expectedCode);
  expect(push.messages).toEqual([]);
});

test('presence reaches the owner and active members, and nobody else', async () => {
  const { gateId, owner, controller } = await createOfflineGate(server);
  const [member, revokedMember, expiredMember, otherAccount] =
    await Promise.all([1, 2, 3, 4].map(() => signInAccount(server)));
  await shareGate(owner, gateId, member);
  await shareGate(owner, gateId, member);
  await owner.sendRequest('revokeShare', {
    params: { id: await shareGate(owner, gateId, revokedMember) },
  });
  const endsAt = new Date(clock.getTimeMs() + 1000).toISOString();
  await shareGate(owner, gateId, expiredMember, { endsAt });
  await clock.advanceTime(1000);
  const sockets = await Promise.all(
    [owner, member, revokedMember, expiredMember, otherAccount].map((account) =>
      subscribeToPush(server.url, account)
    )
  );

  const connection = await controller.connect(server.url);
  expect(await sockets[1].takeMessage('gate_presence')).toMatchObject({
    gateId,
    online: true,
  });
  connection.socket.terminate();
  expect(await sockets[1].takeMessage('gate_presence')).toMatchObject({
    gateId,
    online: false,
  });
  expect(
    await Promise.all(
      sockets.map((push) => push.countMessages('gate_presence'))
    )
  ).toEqual([2, 2, 0, 0, 0]);
});

test('members are notified of a new setting, and only the owner of events and acknowledgements', async () => {
  const { gateId, owner, controller, connection } =
    await createOnlineGate(server);
  const member = await signInAccount(server);
  await shareGate(owner, gateId, member);
  const ownerPush = await subscribeToPush(server.url, owner);
  const memberPush = await subscribeToPush(server.url, member);

  await owner.sendRequest('updateGate', {
    params: { id: gateId },
    body: { guestBiometric: true },
  });
  expect(await connection.acceptPolicy()).toMatchObject({
    guestBiometric: true,
  });
  connection.sendMessage({
    type: 'events',
    batch: controller.signEventBatch({ userId: member.user.id }),
  });
  await ownerPush.takeMessage('shares_changed');
  await ownerPush.takeMessage('events_changed');

  await memberPush.takeMessage('gates_changed');
  expect(await memberPush.countMessages('events_changed')).toBe(0);
  expect(await memberPush.countMessages('shares_changed')).toBe(0);
});

test('a message of a transaction that rolls back is not delivered', async () => {
  const account = await signInAccount(server);
  const push = await subscribeToPush(server.url, account);
  const { database } = server.context;
  const userId = account.user.id;

  await expect(
    database.transaction(async (transaction) => {
      await publishPushMessages(transaction, [
        { userId, message: { type: 'gates_changed' } },
      ]);
      transaction.rollback();
    })
  ).rejects.toThrow();
  await publishPushMessages(database, [
    { userId, message: { type: 'shares_changed', gateId: userId } },
  ]);

  await push.takeMessage('shares_changed');
  expect(await push.countMessages('gates_changed')).toBe(0);
});

test("signing a device out closes its socket and no other of the account's", async () => {
  const account = await signInAccount(server);
  const lostPhone = await signInAccount(server, { email: account.user.email });
  const push = await subscribeToPush(server.url, account);
  const lostPush = await subscribeToPush(server.url, lostPhone);

  await account.sendRequest('revokeDevice', {
    params: { id: lostPhone.device.id },
  });

  expect(await lostPush.closeCode).toBe(PUSH_CLOSE_SESSION_ENDED);
  expect(await push.countMessages('ready')).toBe(1);
});

test("a device's oldest socket is closed above the limit", async () => {
  const account = await signInAccount(server);
  const sockets = [];
  while (sockets.length <= MAX_PUSH_SOCKETS_PER_DEVICE) {
    sockets.push(await subscribeToPush(server.url, account));
  }

  expect(await sockets[0].closeCode).toBe(CLOSE_CODES.replaced);
  expect(await sockets[1].countMessages('ready')).toBe(1);
});

test('the server sends a heartbeat frame in each interval', async () => {
  const push = await subscribeToPush(server.url, await signInAccount(server));

  for (const expectedCount of [1, 2]) {
    await clock.advanceTime(PUSH_HEARTBEAT_INTERVAL_MS);
    expect(await push.countMessages('heartbeat')).toBe(expectedCount);
  }
});
