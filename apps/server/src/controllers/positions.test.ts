import { randomUUID } from 'node:crypto';
import { shareGate, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOnlineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { MINUTE_MS } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';

const server = setUpTestServer();
const formatCurrentTime = () =>
  new Date(server.clock.getTimeMs()).toISOString();
let gateId, owner, controller, connection, ownerPush;

beforeEach(async () => {
  ({ gateId, owner, controller, connection } = await createOnlineGate(server, {
    capabilities: ['position_sensor'],
  }));
  ownerPush = await subscribeToPush(server.url, owner);
});

async function reportPosition(
  position,
  changedAtMs = server.clock.getTimeMs()
) {
  connection.sendMessage({ type: 'position', position, changedAtMs });
  return (await ownerPush.takeMessage('gate_position')).position;
}

async function addMember(limits) {
  const account = await signInAccount(server);
  await shareGate(owner, gateId, account, limits);
  return { account, push: await subscribeToPush(server.url, account) };
}

test('a position reaches the owner, and only the members who may open now', async () => {
  const member = await addMember();
  const excludedMembers = [
    await addMember({ dayStart: 60, dayEnd: 120 }),
    await addMember({ startsAt: '2031-01-01T00:00:00Z' }),
  ];
  const position = {
    state: 'not_closed',
    changedAt: formatCurrentTime(),
    reportedAt: formatCurrentTime(),
  };

  expect(await reportPosition('not_closed')).toEqual(position);

  expect(await member.push.takeMessage('gate_position')).toMatchObject({
    gateId,
    position,
  });
  expect((await waitForGate(member.account, {})).position).toEqual(position);
  for (const { account, push } of excludedMembers) {
    expect(await push.countMessages('gate_position')).toBe(0);
    expect(await waitForGate(account, {})).toMatchObject({
      hasSensor: true,
      position: null,
    });
  }
});

test('a position ages while the controller is offline, and keeps its start across a restart', async () => {
  const { changedAt } = await reportPosition('not_closed');
  server.clock.shiftTime(MINUTE_MS);
  const disconnectedAt = formatCurrentTime();
  connection.socket.close();
  await waitForGate(owner, { online: false });
  server.clock.shiftTime(MINUTE_MS);
  expect((await waitForGate(owner, {})).position.reportedAt).toBe(
    disconnectedAt
  );

  connection = await controller.connect(server.url);
  expect((await waitForGate(owner, { online: true })).position.reportedAt).toBe(
    changedAt
  );
  expect(await reportPosition('not_closed', null)).toMatchObject({
    changedAt,
    reportedAt: formatCurrentTime(),
  });
  expect((await reportPosition('not_closed')).changedAt).toBe(
    formatCurrentTime()
  );
});

test('"did not move" reaches the user who opened, and no account without access', async () => {
  const otherAccount = await signInAccount(server);
  const otherAccountPush = await subscribeToPush(server.url, otherAccount);
  const { account, push } = await addMember();
  const requestId = randomUUID();

  for (const { user } of [otherAccount, account]) {
    connection.sendMessage({
      type: 'did_not_move',
      userId: user.id,
      requestId,
    });
  }

  expect(await push.takeMessage('gate_not_moved')).toMatchObject({
    gateId,
    requestId,
  });
  expect(await otherAccountPush.countMessages('gate_not_moved')).toBe(0);
  expect(await ownerPush.countMessages('gate_not_moved')).toBe(0);
});
