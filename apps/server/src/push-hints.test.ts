import {
  createPendingShare,
  createPhoneEvent,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
} from '@gatepost/dev-server/shared-gate';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** Messages arrive in commit order, so a later `account_changed` delimits them. */
async function takeMessageTypes({ account, push }) {
  await account.sendRequest('updateAccount', { body: { displayName: 'Ada' } });
  const delimiter = await push.takeMessage('account_changed');
  const types = push.messages
    .slice(0, push.messages.indexOf(delimiter))
    .map(({ type }) => type)
    .filter((type) => type !== 'heartbeat');
  return types.slice(types.lastIndexOf(delimiter.type) + 1);
}

test.each([
  [
    'a rename',
    ({ owner, params }) =>
      owner.sendRequest('updateGate', { params, body: { name: 'Drive' } }),
    ['gates_changed'],
    ['gates_changed'],
  ],
  [
    'the face toggle',
    ({ owner, params }) =>
      owner.sendRequest('updateGate', {
        params,
        body: { guestBiometric: true },
      }),
    ['gates_changed', 'policy_changed'],
    ['gates_changed', 'policy_changed'],
  ],
  [
    'a new place',
    ({ owner }) => owner.sendRequest('createPlace', { body: { name: 'Farm' } }),
    ['gates_changed'],
    [],
  ],
  [
    'a new share',
    ({ owner, gate }) => createPendingShare(owner, gate.id),
    ['shares_changed'],
    [],
  ],
  [
    'an acceptance',
    ({ owner, gate, member }) => shareGate(owner, gate.id, member),
    ['shares_changed', 'shares_changed'],
    ['gates_changed'],
  ],
  [
    'a revocation',
    ({ owner, shareId }) =>
      owner.sendRequest('revokeShare', { params: { id: shareId } }),
    ['shares_changed', 'policy_changed'],
    ['access_revoked'],
  ],
  [
    'a removal',
    ({ owner, params }) => owner.sendRequest('removeGate', { params }),
    ['shares_changed', 'gates_changed'],
    ['access_revoked'],
  ],
  [
    "a member's own event",
    ({ member, gate }) =>
      member.sendRequest('uploadEvents', {
        body: { events: [createPhoneEvent(gate.id, server.clock.getTimeMs())] },
      }),
    ['events_changed'],
    [],
  ],
])(
  '%s reaches only the phones that it concerns',
  async (_name, applyChange, ownerTypes, memberTypes) => {
    const sharedGate = await createSharedGate(server);
    await fetchGrants(sharedGate.member);
    const phones = await Array.fromAsync(
      [sharedGate.owner, sharedGate.member],
      async (account) => ({
        account,
        push: await subscribeToPush(server.url, account),
      })
    );
    await Promise.all(phones.map(takeMessageTypes));

    await applyChange(sharedGate);

    expect(await Promise.all(phones.map(takeMessageTypes))).toEqual([
      ownerTypes,
      memberTypes,
    ]);
  }
);

test.each([
  ['online', createOnlineGate, []],
  ['offline', createOfflineGate, ['policy_changed']],
])(
  "with the controller %s, another member's revocation is pushed only for delivery",
  async (_name, createGate, expectedTypes) => {
    const { owner, gateId } = await createGate(server);
    const account = await signInAccount(server);
    await shareGate(owner, gateId, account);
    const id = await shareGate(owner, gateId, await signInAccount(server));
    const phone = { account, push: await subscribeToPush(server.url, account) };
    await takeMessageTypes(phone);

    await owner.sendRequest('revokeShare', { params: { id } });

    expect(await takeMessageTypes(phone)).toEqual(expectedTypes);
  }
);
