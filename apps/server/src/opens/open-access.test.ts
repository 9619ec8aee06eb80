import { randomUUID } from 'node:crypto';
import { createAdjustableClock } from '@gatepost/dev-server/adjustable-clock';
import { shareGate, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  listActivity,
  signOpenRequest,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from '@jest/globals';

const MONDAY_NOON = '2027-03-22T12:00:00Z';
const clock = createAdjustableClock();
let server, gateId, owner, member, controller, connection;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  clock.setTimeMs(Date.parse(MONDAY_NOON));
  ({ gateId, owner, controller, connection } = await createOnlineGate(server, {
    timeZone: 'Europe/London',
  }));
  member = await signInAccount(server);
});

function signRequest(account, fields) {
  return signOpenRequest(account, gateId, clock.getTimeMs(), fields);
}

async function expectOpened(account, fields) {
  const [response, command] = await Promise.all([
    account.sendRequest('openGate', signRequest(account, fields)),
    connection.answerCommand(),
  ]);
  expect(response).toEqual({ result: 'opened' });
  return command;
}

async function expectRefusal(
  account,
  expectedOutcome,
  input = signRequest(account)
) {
  const commandCount = await connection.countMessages('open');
  expect(await account.tryRequest('openGate', input)).toMatchObject(
    expectedOutcome
  );
  expect(await connection.countMessages('open')).toBe(commandCount);
}

test('the command is signed, bound to the connection, and names the share and the device', async () => {
  const shareId = await shareGate(owner, gateId, member, { role: 'staff' });
  const requestId = randomUUID();

  expect(await expectOpened(member, { requestId, method: 'voice' })).toEqual({
    controllerId: controller.id,
    gateId,
    userId: member.user.id,
    deviceId: member.device.id,
    shareId,
    role: 'staff',
    requireBiometric: false,
    seq: 1,
    requestId,
    method: 'voice',
    userVerified: false,
    expiresAtMs: clock.getTimeMs() + 8000,
    connectionNonce: connection.controllerNonce,
  });
});

test('a session token without its device key opens nothing', async () => {
  const otherDevice = await signInAccount(server, { email: owner.user.email });
  await expectRefusal(
    owner,
    { status: 400, code: 'invalid_signature' },
    signRequest(otherDevice)
  );
});

test.each([
  { userVerified: true },
  { method: 'voice' },
  { requestId: '00000000-0000-4000-8000-000000000001' },
  { expiresAt: '2027-03-22T12:00:07Z' },
])('changing %j after signing invalidates the request', async (change) => {
  const { params, body } = signRequest(owner);
  await expectRefusal(
    owner,
    { code: 'invalid_signature' },
    { params, body: { ...body, ...change } }
  );
});

test('a signature for another gate is invalid', async () => {
  await expectRefusal(
    owner,
    { code: 'invalid_signature' },
    signRequest(owner, { gateId: randomUUID() })
  );
});

test('a signed-out device is refused', async () => {
  await owner.sendRequest('endSession');
  await expectRefusal(owner, { status: 401, code: 'session_ended' });
});

test("another account's gate and an unknown gate get the same refusal and no event", async () => {
  const expectedOutcome = { status: 403, code: 'forbidden' };
  await expectRefusal(member, expectedOutcome);
  await expectRefusal(
    member,
    expectedOutcome,
    signOpenRequest(member, randomUUID(), clock.getTimeMs())
  );
  expect(await listActivity(owner, gateId)).toEqual([]);
});

test.each([-30_000, 0, 8001])(
  'a deadline %i ms ahead is refused with the server time',
  async (offsetMs) => {
    const serverTime = '2027-03-22T12:00:00.000Z';
    await expectRefusal(
      owner,
      { status: 400, code: 'invalid_deadline', serverTime },
      signRequest(owner, { expiresAtMs: clock.getTimeMs() + offsetMs })
    );
  }
);

test('a revocation applies before the controller acknowledges it, and the denial is logged', async () => {
  const shareId = await shareGate(owner, gateId, member);
  await owner.sendRequest('revokeShare', { params: { id: shareId } });

  await expectRefusal(member, { status: 403, code: 'revoked' });
  expect(await listActivity(owner, gateId)).toMatchObject([
    { shareId, result: 'denied', reason: 'revoked', method: 'internet' },
  ]);
});

test('concurrent requests each get their own decision', async () => {
  const [revokedMember, otherAccount, signedOutMember] = await Promise.all(
    [1, 2, 3].map(() => signInAccount(server))
  );
  await shareGate(owner, gateId, member);
  await shareGate(owner, gateId, signedOutMember);
  await signedOutMember.sendRequest('endSession');
  await owner.sendRequest('revokeShare', {
    params: { id: await shareGate(owner, gateId, revokedMember) },
  });
  const accounts = [signedOutMember, otherAccount, member, revokedMember];
  // Warm connections let the requests arrive together.
  await Promise.all(
    accounts.map((account) => account.sendRequest('checkHealth'))
  );

  const outcomes = accounts.map((account) =>
    account.tryRequest('openGate', signRequest(account))
  );
  expect(await connection.answerCommand()).toMatchObject({
    userId: member.user.id,
  });
  expect(await Promise.all(outcomes)).toMatchObject([
    { code: 'session_ended' },
    { code: 'forbidden' },
    { status: 200 },
    { code: 'revoked' },
  ]);
});

test('a removed gate opens for nobody', async () => {
  await shareGate(owner, gateId, member);
  await owner.sendRequest('removeGate', { params: { id: gateId } });

  await expectRefusal(owner, { status: 403, code: 'gate_removed' });
  await expectRefusal(member, { status: 403, code: 'gate_removed' });
});

const STAY = {
  startsAt: '2027-03-23T14:00:00Z',
  endsAt: '2027-03-25T10:00:00Z',
};
const OFFICE_HOURS = { dayStart: 8 * 60, dayEnd: 18 * 60 };
const FRIDAY_NIGHT = {
  weekdays: 0b001_0000,
  dayStart: 22 * 60,
  dayEnd: 6 * 60,
};

test.each([
  [
    'the start of a stay',
    STAY,
    '2027-03-23T14:00:00Z',
    '2027-03-23T13:59:59.999Z',
    'not_started',
  ],
  [
    'the end of a stay',
    STAY,
    '2027-03-25T09:59:59.999Z',
    '2027-03-25T10:00:00Z',
    'expired',
  ],
  [
    'the end of the day',
    OFFICE_HOURS,
    '2027-03-22T17:59:59Z',
    '2027-03-22T18:00:00Z',
    'outside_window',
  ],
  [
    '08:00 in summer time',
    OFFICE_HOURS,
    '2027-03-29T07:00:00Z',
    '2027-03-29T06:59:59Z',
    'outside_window',
  ],
  [
    'hours without weekdays in summer time',
    { dayStart: 480, dayEnd: 1080 },
    '2027-03-29T07:00:00Z',
    '2027-03-29T06:59:59Z',
    'outside_window',
  ],
  [
    'a weekday without hours in summer time',
    { weekdays: 0b1 },
    '2027-03-28T23:00:00Z',
    '2027-03-28T22:59:59Z',
    'outside_window',
  ],
  [
    'an overnight window',
    FRIDAY_NIGHT,
    '2027-03-27T02:00:00Z',
    '2027-03-26T02:00:00Z',
    'outside_window',
  ],
])(
  'the server enforces %s',
  async (_name, limits, allowedAt, deniedAt, code) => {
    await shareGate(owner, gateId, member, limits);

    clock.setTimeMs(Date.parse(deniedAt));
    await expectRefusal(member, { status: 403, code });
    clock.setTimeMs(Date.parse(allowedAt));
    await expectOpened(member);
  }
);

test('of several shares, the one that allows access is used, or else the closest denial', async () => {
  const revokedShareId = await shareGate(owner, gateId, member);
  await owner.sendRequest('revokeShare', { params: { id: revokedShareId } });
  await shareGate(owner, gateId, member, STAY);
  await expectRefusal(member, { code: 'not_started' });

  const shareId = await shareGate(owner, gateId, member, OFFICE_HOURS);
  expect(await expectOpened(member)).toMatchObject({ shareId });
});

test.each([
  ['a revoked', { endsAt: null }, true, 'revoked'],
  ['a future', { startsAt: '2027-04-01T00:00:00Z' }, false, 'not_started'],
])(
  'after an expired share, %s one gives the reason and labels the event',
  async (_name, limits, isRevoked, code) => {
    await shareGate(owner, gateId, member, STAY);
    clock.setTimeMs(Date.parse(STAY.endsAt));
    const shareId = await shareGate(owner, gateId, member, limits);
    if (isRevoked) {
      await owner.sendRequest('revokeShare', { params: { id: shareId } });
    }

    await expectRefusal(member, { status: 403, code });
    expect(await listActivity(owner, gateId)).toMatchObject([
      { shareId, reason: code },
    ]);
  }
);

test('a Bluetooth-only share is refused before any face prompt, unless another share allows the open', async () => {
  await shareGate(owner, gateId, member, { isBluetoothOnly: true });
  await owner.sendRequest('updateGate', {
    params: { id: gateId },
    body: { guestBiometric: true },
  });
  await expectRefusal(member, { status: 403, code: 'bluetooth_only' });

  const shareId = await shareGate(owner, gateId, member, { role: 'staff' });
  expect(await expectOpened(member)).toMatchObject({ shareId });
});

test("a toggle motor's confirmation and answers pass through, and a refusal logs no error", async () => {
  const acknowledgement = controller.signAcknowledgement({
    capabilities: ['open_details', 'toggle_motor'],
  });
  connection.sendMessage({ type: 'policy_acknowledged', acknowledgement });
  await connection.flushFrames();
  const sendOpen = (fields, response) =>
    Promise.all([
      owner.sendRequest('openGate', signRequest(owner, fields)),
      connection.answerCommand(response),
    ]);
  const reason = 'confirmation_required';
  const fields = { allowsToggle: true, requestAgeMs: 6000 };
  const details = { action: 'toggle', ageMs: 5900 };

  const [refusal] = await sendOpen(
    {},
    { type: 'refused', reason, retryAfterMs: 0 }
  );
  expect(refusal).toEqual({ result: 'error', reason, mayHaveOpened: false });
  expect(await listActivity(owner, gateId)).toEqual([]);
  expect(
    await sendOpen(fields, { type: 'opened', occurredAtMs: 0, ...details })
  ).toMatchObject([{ result: 'opened', ...details }, fields]);
});

test('a controller that has never connected gives an immediate answer and no event', async () => {
  ({ gateId, owner } = await createOfflineGate(server));

  expect(await owner.sendRequest('openGate', signRequest(owner))).toEqual({
    result: 'error',
    reason: 'controller_never_connected',
    mayHaveOpened: false,
  });
  expect(await listActivity(owner, gateId)).toEqual([]);
});

test('face confirmation applies to guests at once, and the denial does not block its retry', async () => {
  const relative = await signInAccount(server);
  await shareGate(owner, gateId, relative, { role: 'family' });
  await shareGate(owner, gateId, member, { role: 'guest' });
  await owner.sendRequest('updateGate', {
    params: { id: gateId },
    body: { guestBiometric: true },
  });
  const requestId = randomUUID();

  await expectRefusal(
    member,
    { status: 403, code: 'biometric_required' },
    signRequest(member, { requestId })
  );
  expect(
    await expectOpened(member, { requestId, userVerified: true })
  ).toMatchObject({ requireBiometric: true, userVerified: true, seq: 2 });
  await expectOpened(relative);
  await expectOpened(owner);
});
