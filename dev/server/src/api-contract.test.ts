import { randomUUID } from 'node:crypto';
import { DAY_MS, encodeBase64Url } from '@gatepost/protocol';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { createAdjustableClock } from './adjustable-clock.ts';
import { createApiCaller } from './api-caller.ts';
import {
  createPendingShare,
  createPhoneEvent,
  createRandomEmail,
  createRandomSigner,
  signInAccount,
} from './fixtures.ts';
import { signOpenRequest } from './realtime/gate-fixtures.ts';
import { startInMemoryApiServer } from './in-memory/start-in-memory-server.ts';
import { createSharedGate, fetchGrants, fetchPolicy } from './shared-gate.ts';
import { startTestServer } from './start-test-server.ts';

const START_TIME_MS = Date.UTC(2030, 0, 7, 19);
let clock;
let server;

function setUpServer(startServer) {
  beforeAll(async () => {
    clock = createAdjustableClock(START_TIME_MS);
    server = await startServer({ clock });
  });
  afterAll(() => server.stopServer());
}

function tryOpen(account, gateId, fields = {}) {
  return account.tryRequest(
    'openGate',
    signOpenRequest(account, gateId, clock.getTimeMs(), fields)
  );
}

describe.each([
  ['the real server', startTestServer],
  ['the in-memory server', startInMemoryApiServer],
])('%s', (_name, startServer) => {
  setUpServer(startServer);

  test('exchanges a code for a session once', async () => {
    const caller = createApiCaller(server.url);
    const email = createRandomEmail();
    const code = await server.createSignInCode(email);
    const devicePublicKey = encodeBase64Url(createRandomSigner().publicKey);
    const body = { email, code, devicePublicKey, deviceName: 'Pixel' };
    const wrongCode = code === '000000' ? '000001' : '000000';

    expect(
      await caller.tryRequest('verifySignInCode', {
        body: { ...body, code: wrongCode },
      })
    ).toMatchObject({ status: 400, code: 'code_incorrect' });
    expect(
      await caller.sendRequest('verifySignInCode', { body })
    ).toMatchObject({
      user: { email, needsDisplayName: true },
      device: { name: 'Pixel', publicKey: devicePublicKey },
    });
    const otherKey = encodeBase64Url(createRandomSigner().publicKey);
    expect(
      await caller.tryRequest('verifySignInCode', {
        body: { ...body, devicePublicKey: otherKey },
      })
    ).toMatchObject({ code: 'code_expired' });
  });

  test("shows a member the gate without the owner's details", async () => {
    const { owner, member, gate, shareId } = await createSharedGate(server);
    expect(await owner.sendRequest('listGates')).toMatchObject({
      gates: [
        { id: gate.id, role: 'owner', placeName: 'Home', firmware: '1.0.0' },
      ],
      places: [{ id: gate.placeId, name: 'Home', gateCount: 1 }],
    });
    expect(await member.sendRequest('listGates')).toMatchObject({
      gates: [
        {
          id: gate.id,
          role: 'guest',
          ownerName: 'Olive',
          shares: [{ id: shareId }],
          placeId: null,
          placeName: null,
          firmware: null,
          lastSeenAt: null,
        },
      ],
      places: [],
    });
  });

  test('pages Activity 50 at a time, for the owner only', async () => {
    const { owner, member, gate, params } = await createSharedGate(server);
    const events = Array.from({ length: 100 }, (_, index) =>
      createPhoneEvent(gate.id, clock.getTimeMs() - index * 1000)
    );
    await member.sendRequest('uploadEvents', { body: { events } });

    const first = await owner.sendRequest('listEvents', { params });
    const second = await owner.sendRequest('listEvents', {
      params,
      query: { cursor: first.nextCursor },
    });

    expect(first.events).toHaveLength(50);
    expect([...first.events, ...second.events]).toMatchObject(
      events.map(({ id }) => ({ id, label: 'Guest' }))
    );
    expect(second.nextCursor).toBeNull();
    expect(await member.tryRequest('listEvents', { params })).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  test('refuses a share outside its window and after its revocation', async () => {
    const sharedGate = await createSharedGate(server);
    const { owner, member, gate, shareId } = sharedGate;
    const limited = await createSharedGate(server, {
      dayStart: 480,
      dayEnd: 1080,
    });
    expect(await tryOpen(limited.member, limited.gate.id)).toMatchObject({
      status: 403,
      code: 'outside_window',
    });
    expect(await fetchGrants(member)).toMatchObject([{ shareId }]);

    await owner.sendRequest('revokeShare', { params: { id: shareId } });

    expect(await fetchPolicy(sharedGate)).toMatchObject({
      revocations: [{ id: shareId }],
    });
    expect(await fetchGrants(member)).toEqual([]);
    expect(await tryOpen(member, gate.id)).toMatchObject({ status: 403 });
  });
});

describe('only the real server', () => {
  setUpServer(startTestServer);

  test('starts an account empty, and ends its session at sign-out', async () => {
    const account = await signInAccount(server, { displayName: 'Ada' });
    expect(await account.sendRequest('getAccount')).toMatchObject({
      user: { displayName: 'Ada', needsDisplayName: false },
    });
    expect(await account.sendRequest('listDevices')).toEqual({
      devices: [account.device],
    });
    expect(await account.sendRequest('listGates')).toMatchObject({
      gates: [],
      places: [],
    });

    await account.sendRequest('endSession');
    expect(await account.tryRequest('listGates')).toMatchObject({
      status: 401,
      code: 'session_ended',
    });
  });

  test('lets one account accept a link, within 7 days', async () => {
    const { owner, member, gate } = await createSharedGate(server);
    const recipient = await signInAccount(server);
    const { token } = await createPendingShare(owner, gate.id, {
      weekdays: 31,
    });
    const unused = await createPendingShare(owner, gate.id);
    const input = { body: { token } };
    const expectedRefusal = {
      status: 410,
      message: 'This link is no longer valid',
    };

    expect(await owner.tryRequest('acceptShare', input)).toMatchObject({
      code: 'own_share',
    });
    expect(await recipient.sendRequest('previewShare', input)).toMatchObject({
      preview: { gateName: 'Front gate', ownerName: 'Olive', weekdays: 31 },
    });
    const response = await recipient.sendRequest('acceptShare', input);
    expect(await recipient.sendRequest('acceptShare', input)).toEqual(response);
    expect(await recipient.tryRequest('previewShare', input)).toMatchObject({
      code: 'already_accepted',
    });
    expect(await member.tryRequest('previewShare', input)).toMatchObject(
      expectedRefusal
    );
    expect(await member.tryRequest('acceptShare', input)).toMatchObject(
      expectedRefusal
    );

    clock.shiftTime(7 * DAY_MS);
    expect(
      await recipient.tryRequest('acceptShare', {
        body: { token: unused.token },
      })
    ).toMatchObject(expectedRefusal);
  });

  test.each([
    [
      'Revoke',
      ({ owner, shareId }) =>
        owner.sendRequest('revokeShare', { params: { id: shareId } }),
    ],
    [
      'Leave',
      ({ member, params }) => member.sendRequest('leaveGate', { params }),
    ],
  ])('%s ends every kind of access', async (_action, endShare) => {
    const sharedGate = await createSharedGate(server);
    const { owner, member, gate, params, shareId } = sharedGate;
    const [grant] = await fetchGrants(member);

    await endShare(sharedGate);

    expect(await fetchPolicy(sharedGate)).toMatchObject({
      seq: grant.seq + 1,
      revocations: [
        { id: shareId, expiresAtMs: grant.accessWindow.notAfterMs },
      ],
    });
    expect(await fetchGrants(member)).toEqual([]);
    expect((await member.sendRequest('listGates')).gates).toEqual([]);
    expect(await tryOpen(member, gate.id)).toMatchObject({
      status: 403,
      code: 'revoked',
    });
    expect(await owner.sendRequest('listShares', { params })).toMatchObject({
      shares: [{ id: shareId, status: 'revoked', recipientName: 'Marek' }],
    });
  });

  test('requires face confirmation of a guest once it is turned on', async () => {
    const { owner, member, gate, params } = await createSharedGate(server);
    await owner.sendRequest('updateGate', {
      params,
      body: { guestBiometric: true },
    });
    expect(await fetchGrants(member)).toMatchObject([
      { requireBiometric: true, seq: gate.seq + 1 },
    ]);
    expect(await tryOpen(member, gate.id)).toMatchObject({
      status: 403,
      code: 'biometric_required',
    });
  });

  test('names the reason for a refused open', async () => {
    const { owner, member, gate } = await createSharedGate(server, {
      dayStart: 8 * 60,
      dayEnd: 18 * 60,
    });
    const otherAccount = await signInAccount(server);
    const sessionWithoutKey = { ...owner, deviceSigner: createRandomSigner() };
    const timeMs = clock.getTimeMs();

    expect(await tryOpen(member, gate.id)).toMatchObject({
      status: 403,
      code: 'outside_window',
    });
    expect(await tryOpen(otherAccount, gate.id)).toMatchObject({
      status: 403,
      code: 'forbidden',
    });
    expect(await tryOpen(sessionWithoutKey, gate.id)).toMatchObject({
      code: 'invalid_signature',
    });
    expect(
      await tryOpen(owner, gate.id, { expiresAtMs: timeMs - 1 })
    ).toMatchObject({
      code: 'invalid_deadline',
      serverTime: new Date(timeMs).toISOString(),
    });
  });

  test('gives each uploaded event its own result', async () => {
    const { member, gate } = await createSharedGate(server);
    const event = createPhoneEvent(gate.id, clock.getTimeMs());
    const foreignEvent = createPhoneEvent(randomUUID(), clock.getTimeMs());
    const events = [
      { ...event, method: 'radio' },
      null,
      foreignEvent,
      event,
      event,
    ];

    const { results } = await member.sendRequest('uploadEvents', {
      body: { events },
    });

    expect(results).toMatchObject([
      {
        id: event.id,
        status: 'rejected',
        reason: expect.stringMatching(/^method: /),
      },
      { id: null, status: 'rejected' },
      { id: foreignEvent.id, status: 'rejected' },
      { id: event.id, status: 'accepted' },
      { id: event.id, status: 'duplicate' },
    ]);
  });
});
