import { randomUUID } from 'node:crypto';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { shareGate, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOnlineGate,
  listActivity,
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { createRefusal } from '@gatepost/protocol';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';

const TIMEOUT = { result: 'timeout', reason: 'controller_not_responding' };
const clock = createVirtualClock(Date.now());
const setTimer = jest.spyOn(clock, 'setTimer');
let server, gateId, owner, controller, connection, requestId;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  ({ gateId, owner, controller, connection } = await createOnlineGate(server));
  requestId = randomUUID();
});

function signRequest(fields, account = owner) {
  setTimer.mockClear();
  return signOpenRequest(account, gateId, clock.getTimeMs(), fields);
}

async function openGate(input, controllerResponse, account = owner) {
  const [response] = await Promise.all([
    account.sendRequest('openGate', input),
    connection.answerCommand(controllerResponse),
  ]);
  return response;
}

async function reportOpened(userId = owner.user.id) {
  const batch = controller.signEventBatch({
    userId,
    requestId,
    occurredAtMs: clock.getTimeMs(),
  });
  connection.sendMessage({ type: 'events', batch });
  await connection.takeMessage('events_acknowledged');
}

async function disconnectController() {
  connection.socket.terminate();
  await waitForGate(owner, { online: false });
}

/** Advances the clock only after the server has authorised `requestId`. */
async function advanceUntilAnswered(response) {
  let isSettled = false;
  void Promise.allSettled([response]).then(() => (isSettled = true));
  await waitForAuthorization();
  await waitUntil(() => isSettled || clock.advanceTime(100));
  return response;
}

/** The server schedules `pollReports` once it has authorised the request. */
function waitForAuthorization() {
  return waitUntil(() =>
    setTimer.mock.calls.some(([callback]) => callback.name === 'pollReports')
  );
}

describe('rate limit', () => {
  test('allows one open per user per 3 s', async () => {
    const member = await signInAccount(server);
    await shareGate(owner, gateId, member);
    await openGate(signRequest());

    await clock.advanceTime(2999);
    expect(await owner.tryRequest('openGate', signRequest())).toMatchObject({
      status: 429,
      code: 'rate_limited',
    });
    expect(await openGate(signRequest({}, member), undefined, member)).toEqual({
      result: 'opened',
    });
    await clock.advanceTime(1);
    expect(await openGate(signRequest())).toEqual({ result: 'opened' });
    expect(await connection.countMessages('open')).toBe(3);
  });

  test('applies while an offline gate is awaited, and ends with the timeout', async () => {
    await disconnectController();
    const response = owner.sendRequest(
      'openGate',
      signRequest({ expiresAtMs: clock.getTimeMs() + 500 })
    );
    await waitForAuthorization();
    expect(await owner.tryRequest('openGate', signRequest())).toMatchObject({
      status: 429,
    });

    await clock.advanceTime(500);
    expect(await response).toMatchObject(TIMEOUT);
    connection = await controller.connect(server.url);
    expect(await openGate(signRequest())).toEqual({ result: 'opened' });
  });

  test('allows one of 20 concurrent requests', async () => {
    const requests = Array.from({ length: 20 }, () =>
      owner.tryRequest('openGate', signRequest())
    );
    await connection.answerCommand();

    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, ...Array(19).fill(429)]);
    expect(await connection.countMessages('open')).toBe(1);
  });
});

describe('a repeated requestId', () => {
  test('reaches the controller, which deduplicates it, while no report is stored', async () => {
    const input = signRequest({ requestId });
    const responses = [1, 2].map(() => owner.sendRequest('openGate', input));

    expect(await connection.answerCommand()).toMatchObject({ requestId });
    expect(await connection.answerCommand()).toMatchObject({ requestId });
    expect(await Promise.all(responses)).toEqual([
      { result: 'opened' },
      { result: 'opened' },
    ]);
  });

  test('gets the stored result before the deadline and access are checked', async () => {
    const member = await signInAccount(server);
    const shareId = await shareGate(owner, gateId, member);
    const input = signRequest({ requestId }, member);
    await openGate(input, undefined, member);
    await reportOpened(member.user.id);
    await owner.sendRequest('revokeShare', { params: { id: shareId } });
    await clock.advanceTime(10_000);

    expect(await member.sendRequest('openGate', input)).toEqual({
      result: 'opened',
      ageMs: 10_000,
    });
    expect(await connection.countMessages('open')).toBe(1);
  });

  test('does not restart the rate limit when it arrives late', async () => {
    const input = signRequest({ requestId });
    await openGate(input);
    await clock.advanceTime(4000);
    await openGate(input);

    expect(await openGate(signRequest())).toEqual({ result: 'opened' });
  });

  test("is not answered from another user's report", async () => {
    await reportOpened(randomUUID());

    const response = await openGate(
      signRequest({ requestId }),
      createRefusal('storage_failure')
    );
    expect(response).toMatchObject({ result: 'error' });
  });

  test('may have opened if its first delivery was sent and the controller is now offline', async () => {
    const input = signRequest({ requestId });
    const firstResponse = owner.sendRequest('openGate', input);
    await connection.takeMessage('open');
    await clock.advanceTime(100);
    await disconnectController();

    setTimer.mockClear();
    const responses = Promise.all([
      firstResponse,
      owner.sendRequest('openGate', input),
    ]);
    const expectedResponse = { ...TIMEOUT, mayHaveOpened: true };
    expect(await advanceUntilAnswered(responses)).toEqual([
      expectedResponse,
      expectedResponse,
    ]);
  });
});

describe("the controller's refusal", () => {
  test.each([
    ['revoked', 403],
    ['biometric_required', 403],
    ['rate_limited', 429],
  ])(
    '%s becomes status %i and does not block the next open',
    async (code, status) => {
      const outcome = owner.tryRequest('openGate', signRequest());
      await connection.answerCommand(createRefusal(code));

      expect(await outcome).toMatchObject({ status, code });
      expect(await openGate(signRequest())).toEqual({ result: 'opened' });
    }
  );

  test.each([
    [
      'storage_failure',
      { result: 'error', reason: 'storage_failure', mayHaveOpened: false },
    ],
    [
      'outcome_unknown',
      { result: 'error', reason: 'outcome_unknown', mayHaveOpened: true },
    ],
    ['deadline_exceeded', { ...TIMEOUT, mayHaveOpened: false }],
  ])(
    '%s says whether the gate may have opened',
    async (reason, expectedResponse) => {
      expect(await openGate(signRequest(), createRefusal(reason))).toEqual(
        expectedResponse
      );
    }
  );
});

describe('without a result', () => {
  test('a silent controller times out at the deadline, and may have opened', async () => {
    const tapTimeMs = clock.getTimeMs();
    const response = owner.sendRequest('openGate', signRequest({ requestId }));
    await connection.takeMessage('open');

    expect(await advanceUntilAnswered(response)).toEqual({
      ...TIMEOUT,
      mayHaveOpened: true,
    });
    expect(clock.getTimeMs()).toBeGreaterThanOrEqual(tapTimeMs + 8000);
    expect(await listActivity(owner, gateId)).toMatchObject([
      { id: requestId, ...TIMEOUT },
    ]);
  });

  test('a controller that reconnects during the wait gets no command', async () => {
    await disconnectController();
    const response = owner.sendRequest('openGate', signRequest({ requestId }));
    await waitForAuthorization();
    connection = await controller.connect(server.url);
    await waitForGate(owner, { online: true });

    expect(await advanceUntilAnswered(response)).toEqual({
      ...TIMEOUT,
      mayHaveOpened: false,
    });
    expect(await connection.countMessages('open')).toBe(0);
    expect(await listActivity(owner, gateId)).toMatchObject([
      { id: requestId, ...TIMEOUT },
    ]);
  });

  test('the retry of a timeout opens, and Activity lists both', async () => {
    const response = owner.sendRequest('openGate', signRequest({ requestId }));
    await connection.takeMessage('open');
    await advanceUntilAnswered(response);

    expect(await openGate(signRequest({ requestId }))).toEqual({
      result: 'opened',
    });
    await reportOpened();
    expect(await listActivity(owner, gateId)).toMatchObject([
      { id: requestId, result: 'opened' },
      { id: requestId, result: 'timeout' },
    ]);
  });

  test("a result lost with its socket is recovered from the controller's log", async () => {
    const response = owner.sendRequest('openGate', signRequest({ requestId }));
    await connection.takeMessage('open');
    await disconnectController();
    connection = await controller.connect(server.url);
    await reportOpened();
    await clock.advanceTime(1000);

    expect(await response).toEqual({ result: 'opened', ageMs: 1000 });
    expect(await connection.countMessages('open')).toBe(0);
  });
});
