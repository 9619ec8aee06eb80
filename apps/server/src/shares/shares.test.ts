import { randomBytes, randomUUID } from 'node:crypto';
import { shares } from '@gatepost/db';
import {
  createPendingShare,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  acknowledgePolicy,
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { MAX_SHARES_PER_GATE, newShareSchema } from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { createShareRow } from './create-share.ts';

const server = setUpTestServer();

function getFutureTime(dayCount) {
  return new Date(server.clock.getTimeMs() + dayCount * DAY_MS).toISOString();
}

async function findListedShare({ owner, params }, shareId) {
  const response = await owner.sendRequest('listShares', { params });
  return response.shares.find(({ id }) => id === shareId);
}

function tryAcceptance(account, token) {
  return account.tryRequest('acceptShare', { body: { token } });
}

test('a link holds 32 bytes in its fragment, and only their hash is stored', async () => {
  const { owner, gate } = await createSharedGate(server);
  const { link, token, share } = await createPendingShare(owner, gate.id);
  const tokenBytes = Buffer.from(token, 'base64url');

  expect(link).toBe(`${server.url}/s#${token}`);
  expect(tokenBytes).toHaveLength(32);
  expect(share).toMatchObject({
    status: 'pending',
    linkExpiresAt: getFutureTime(7),
  });
  const dump = await dumpTables(server.context.database);
  expect(dump).not.toContain(token);
  expect(dump).not.toContain(tokenBytes.toString('hex'));
});

test("a messenger's link preview leaves the link valid", async () => {
  const { owner, member, gate } = await createSharedGate(server);
  const { link, token } = await createPendingShare(owner, gate.id);

  const page = await (await fetch(link)).text();
  await member.sendRequest('previewShare', { body: { token } });

  expect(page).not.toContain(gate.name);
  expect(await tryAcceptance(member, token)).toEqual({ status: 200 });
});

test('of 20 accounts that race for a link, one gets the gate', async () => {
  const sharedGate = await createSharedGate(server);
  const { token, share } = await createPendingShare(
    sharedGate.owner,
    sharedGate.gate.id
  );
  const accounts = await Array.fromAsync({ length: 20 }, () =>
    signInAccount(server)
  );

  const outcomes = await Promise.all(
    accounts.map((account) => tryAcceptance(account, token))
  );

  const statuses = outcomes.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([200, ...Array(19).fill(410)]);
  expect(await findListedShare(sharedGate, share.id)).toMatchObject({
    status: 'active',
    recipientId: accounts[statuses.indexOf(200)].user.id,
  });
});

test('an expired link can be replaced, which invalidates the old one', async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, member, gate } = sharedGate;
  const { token, share } = await createPendingShare(owner, gate.id);
  const params = { id: share.id };
  server.clock.shiftTime(7 * DAY_MS);
  expect(await findListedShare(sharedGate, share.id)).toMatchObject({
    status: 'expired',
    canReplaceLink: true,
  });

  const replacement = await owner.sendRequest('replaceShareLink', { params });

  expect(replacement.share).toMatchObject({
    status: 'pending',
    linkExpiresAt: getFutureTime(7),
  });
  expect(await tryAcceptance(member, token)).toMatchObject({ status: 410 });
  expect(
    await tryAcceptance(member, new URL(replacement.link).hash.slice(1))
  ).toEqual({ status: 200 });
  expect(await owner.tryRequest('replaceShareLink', { params })).toMatchObject({
    code: 'link_not_replaceable',
  });
});

test('a revoked link can be neither accepted nor replaced', async () => {
  const { owner, member, gate } = await createSharedGate(server);
  const { token, share } = await createPendingShare(owner, gate.id);
  const params = { id: share.id };

  expect(await owner.sendRequest('revokeShare', { params })).toMatchObject({
    share: { revocation: { isDelivered: true, grantsExpireAt: null } },
  });
  expect(await tryAcceptance(member, token)).toMatchObject({ status: 410 });
  expect(await owner.tryRequest('replaceShareLink', { params })).toMatchObject({
    code: 'link_not_replaceable',
  });
});

test('a share expires at endsAt, and so does its link', async () => {
  const endsAt = getFutureTime(2);
  const sharedGate = await createSharedGate(server, { endsAt });
  const { member, shareId } = sharedGate;
  server.clock.shiftTime(2 * DAY_MS - 1);
  expect(await findListedShare(sharedGate, shareId)).toMatchObject({
    status: 'active',
    linkExpiresAt: endsAt,
  });

  server.clock.shiftTime(1);

  expect(await findListedShare(sharedGate, shareId)).toMatchObject({
    status: 'expired',
    canReplaceLink: false,
  });
  expect((await member.sendRequest('listGates')).gates).toEqual([]);
  expect(await fetchGrants(member)).toEqual([]);
});

test('an accepted share stays active after linkExpiresAt', async () => {
  const sharedGate = await createSharedGate(server);
  server.clock.shiftTime(400 * DAY_MS);
  expect(await findListedShare(sharedGate, sharedGate.shareId)).toMatchObject({
    status: 'active',
  });
});

test.each([
  ['endsAt', () => ({ endsAt: getFutureTime(-1) })],
  ['endsAt', () => ({ startsAt: getFutureTime(2), endsAt: getFutureTime(1) })],
  ['weekdays', () => ({ weekdays: 0 })],
  ['dayEnd', () => ({ dayStart: 480, dayEnd: 480 })],
  ['role', () => ({ role: 'owner' })],
  ['endAt', () => ({ endAt: getFutureTime(1) })],
])('a new share with an invalid %s is refused', async (field, getSettings) => {
  const { owner, params } = await createSharedGate(server);
  const body = { label: 'Guest', role: 'guest', ...getSettings() };
  expect(await owner.tryRequest('createShare', { params, body })).toMatchObject(
    { status: 400, message: expect.stringContaining(field) }
  );
});

test('a revocation shows as undelivered until the controller acknowledges it', async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, member, shareId } = sharedGate;
  const [grant] = await fetchGrants(member);
  const input = { params: { id: shareId } };

  const { share } = await owner.sendRequest('revokeShare', input);

  expect(share.revocation).toMatchObject({
    isDelivered: false,
    grantsExpireAt: new Date(grant.accessWindow.notAfterMs).toISOString(),
  });
  server.clock.shiftTime(3 * DAY_MS);
  expect(await owner.sendRequest('revokeShare', input)).toMatchObject({
    share,
  });
  expect((await fetchPolicy(sharedGate)).seq).toBe(grant.seq + 1);

  await acknowledgePolicy(sharedGate);
  expect(await findListedShare(sharedGate, shareId)).toMatchObject({
    revocation: { isDelivered: true },
  });
  server.clock.shiftTime(86 * DAY_MS);
  expect(await findListedShare(sharedGate, shareId)).toMatchObject({
    revocation: { cause: 'revoked', grantsExpireAt: null },
  });
  server.clock.shiftTime(DAY_MS);
  expect(await findListedShare(sharedGate, shareId)).toBeUndefined();
});

test.each([
  ['left', ({ member, params }) => member.sendRequest('leaveGate', { params })],
  ['account_deleted', ({ member }) => member.sendRequest('deleteAccount')],
])(
  'a share that ended as %s keeps that cause and its time',
  async (cause, endShare) => {
    const sharedGate = await createSharedGate(server);
    const { owner, shareId } = sharedGate;
    const revokedAt = getFutureTime(0);
    await endShare(sharedGate);
    server.clock.shiftTime(DAY_MS);
    await owner.sendRequest('revokeShare', { params: { id: shareId } });

    expect(await findListedShare(sharedGate, shareId)).toMatchObject({
      revocation: { cause, revokedAt },
    });
  }
);

test('grantsExpireAt of a future share counts from its start', async () => {
  const sharedGate = await createSharedGate(server, {
    startsAt: getFutureTime(24),
    endsAt: getFutureTime(34),
  });
  expect(await findListedShare(sharedGate, sharedGate.shareId)).toMatchObject({
    grantsExpireAt: getFutureTime(31),
  });
});

test('two stays give one gate, a grant each, and separate revocation', async () => {
  const { owner, member, gate, params, shareId } = await createSharedGate(
    server,
    { startsAt: getFutureTime(30) }
  );
  const currentId = await shareGate(owner, gate.id, member, {
    endsAt: getFutureTime(2),
  });
  expect(await member.sendRequest('listGates')).toMatchObject({
    gates: [{ shares: [{ id: currentId }, { id: shareId }] }],
  });
  expect(await fetchGrants(member)).toHaveLength(2);

  await owner.sendRequest('revokeShare', { params: { id: currentId } });
  expect(await fetchGrants(member)).toMatchObject([{ shareId }]);

  await shareGate(owner, gate.id, member);
  await member.sendRequest('leaveGate', { params });
  expect(await fetchGrants(member)).toEqual([]);
});

test('the number of pending and active shares is limited', async () => {
  const { owner, gate, shareId } = await createSharedGate(server);
  const expired = await createPendingShare(owner, gate.id);
  server.clock.shiftTime(7 * DAY_MS);
  const newShare = newShareSchema.parse({ label: 'Guest', role: 'guest' });
  const gateRow = { id: gate.id, ownerId: owner.user.id };
  const now = new Date(server.clock.getTimeMs());
  await server.context.database
    .insert(shares)
    .values(
      Array.from({ length: MAX_SHARES_PER_GATE - 1 }, () =>
        createShareRow(
          gateRow,
          newShare,
          { id: randomUUID(), tokenHash: randomBytes(32) },
          now
        )
      )
    );

  await expect(createPendingShare(owner, gate.id)).rejects.toThrow(
    'up to 1000 shares'
  );
  expect(
    await owner.tryRequest('replaceShareLink', {
      params: { id: expired.share.id },
    })
  ).toMatchObject({ code: 'limit_reached' });
  await owner.sendRequest('revokeShare', { params: { id: shareId } });
  expect(await createPendingShare(owner, gate.id)).toMatchObject({
    share: { status: 'pending' },
  });
});
