import { randomUUID } from 'node:crypto';
import {
  extractShareToken,
  IDEMPOTENCY_KEY_HEADER,
} from '@gatepost/api-schema';
import { fetchRoute } from '@gatepost/dev-server/api-caller';
import {
  createGate,
  createPendingShare,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { beforeEach, expect, test } from '@jest/globals';

const server = setUpTestServer();
let owner, member, gateIds;

beforeEach(async () => {
  owner = await signInAccount(server);
  member = await signInAccount(server);
  gateIds = [];
  for (const name of ['Front gate', 'Garage', 'Barn']) {
    gateIds.push((await createGate(server, owner, { name })).id);
    server.clock.shiftTime(1);
  }
});

function createLink(settings = {}) {
  return createPendingShare(owner, gateIds[0], {
    additionalGateIds: gateIds.slice(1),
    ...settings,
  });
}

async function listAllShares() {
  const responses = await Promise.all(
    gateIds.map((id) => owner.sendRequest('listShares', { params: { id } }))
  );
  return responses.flatMap(({ shares }) => shares);
}

test('one link previews and grants every gate, each with its own share', async () => {
  const { token } = await createLink({
    additionalGateIds: [...gateIds, ...gateIds],
  });

  const { previews } = await member.sendRequest('previewShare', {
    body: { token },
  });
  const { access } = await member.sendRequest('acceptShare', {
    body: { token },
  });

  expect(previews.map(({ gateName }) => gateName)).toEqual([
    'Front gate',
    'Garage',
    'Barn',
  ]);
  expect(access.gates).toMatchObject(
    gateIds.map((gateId) => ({ gateId, grants: [expect.any(String)] }))
  );
  expect(await listAllShares()).toMatchObject(
    gateIds.map((gateId) => ({
      gateId,
      status: 'active',
      relatedShares: [{ isSameLink: true }, { isSameLink: true }],
    }))
  );
});

test("another owner's gate among additionalGateIds creates no share", async () => {
  const foreignGate = await createGate(server, member);
  await expect(
    createLink({ additionalGateIds: [gateIds[1], foreignGate.id] })
  ).rejects.toThrow('forbidden');
  expect(await listAllShares()).toEqual([]);
});

test("relatedShares omits the member's shares from other owners", async () => {
  const otherOwner = await signInAccount(server);
  const otherGate = await createGate(server, otherOwner);
  for (const { token } of [
    await createPendingShare(otherOwner, otherGate.id),
    await createLink({ additionalGateIds: [] }),
  ])
    await member.sendRequest('acceptShare', { body: { token } });
  expect(await listAllShares()).toMatchObject([{ relatedShares: [] }]);
});

test('of accounts that race for a link, one gets all of its gates', async () => {
  const { token } = await createLink();
  const accounts = await Array.fromAsync({ length: 6 }, () =>
    signInAccount(server)
  );

  const outcomes = await Promise.all(
    accounts.map((account) =>
      account.tryRequest('acceptShare', { body: { token } })
    )
  );

  const recipientIds = accounts
    .filter((_, index) => outcomes[index].status === 200)
    .map(({ user }) => user.id);
  expect(recipientIds).toHaveLength(1);
  expect(await listAllShares()).toMatchObject(
    gateIds.map(() => ({ recipientId: recipientIds[0] }))
  );
});

test('a new link replaces the old one for every gate, except a revoked one', async () => {
  const { token, share } = await createLink();
  await owner.sendRequest('revokeShare', { params: { id: share.id } });

  const { link, shares } = await owner.sendRequest('replaceShareLink', {
    params: { id: share.relatedShares[0].id },
  });

  expect(shares).toHaveLength(2);
  expect(
    await member.tryRequest('acceptShare', { body: { token } })
  ).toMatchObject({ code: 'link_invalid' });
  const { access } = await member.sendRequest('acceptShare', {
    body: { token: extractShareToken(link) },
  });
  expect(access.gates.map(({ gateId }) => gateId)).toEqual(gateIds.slice(1));
});

test('a repeated creation without a gate deletes its pending share', async () => {
  const idempotencyKey = randomUUID();
  await createLink({ idempotencyKey });
  await createLink({ idempotencyKey, additionalGateIds: [gateIds[2]] });
  expect(await listAllShares()).toMatchObject([
    { gateId: gateIds[0] },
    { gateId: gateIds[2] },
  ]);
});

test('the same Idempotency-Key returns the same link, also after its acceptance', async () => {
  const input = {
    params: { id: gateIds[0] },
    body: { label: 'Maya', role: 'guest', additionalGateIds: gateIds },
    headers: { [IDEMPOTENCY_KEY_HEADER]: randomUUID() },
  };
  const fetchLink = async () =>
    (
      await (
        await fetchRoute(server.url, owner.sessionToken, 'createShare', input)
      ).json()
    ).link;

  const [link, concurrentLink] = await Promise.all([fetchLink(), fetchLink()]);
  await member.sendRequest('acceptShare', {
    body: { token: extractShareToken(link) },
  });

  expect([concurrentLink, await fetchLink()]).toEqual([link, link]);
  expect(await listAllShares()).toMatchObject(
    gateIds.map(() => ({ status: 'active' }))
  );
});
