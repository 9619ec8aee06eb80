import { randomUUID } from 'node:crypto';
import {
  createGate,
  createPendingShare,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();
// Every test uses it for another gate, which shows that gates do not share keys.
const idempotencyKey = randomUUID();

async function createFirstShare() {
  const owner = await signInAccount(server);
  const member = await signInAccount(server);
  const gate = await createGate(server, owner);
  const { share, token } = await createPendingShare(owner, gate.id, {
    idempotencyKey,
  });
  return { owner, member, gate, share, token };
}

test('a repeated request leaves one share, with the newest limits and link', async () => {
  const { owner, member, gate, share, token } = await createFirstShare();

  const repeat = await createPendingShare(owner, gate.id, {
    idempotencyKey,
    weekdays: 31,
  });

  expect(
    await member.tryRequest('acceptShare', { body: { token } })
  ).toMatchObject({ code: 'link_invalid' });
  await member.sendRequest('acceptShare', { body: { token: repeat.token } });
  expect(
    await owner.sendRequest('listShares', { params: { id: gate.id } })
  ).toMatchObject({
    shares: [{ id: share.id, status: 'active', weekdays: 31 }],
  });
});

test.each([
  [
    'accepted',
    ({ member, token }) =>
      member.sendRequest('acceptShare', { body: { token } }),
  ],
  [
    'revoked',
    ({ owner, share }) =>
      owner.sendRequest('revokeShare', { params: { id: share.id } }),
  ],
])(
  'a repeated request does not change a share that was %s',
  async (_name, changeShare) => {
    const created = await createFirstShare();
    await changeShare(created);

    await expect(
      createPendingShare(created.owner, created.gate.id, { idempotencyKey })
    ).rejects.toThrow('link_not_replaceable');
  }
);
