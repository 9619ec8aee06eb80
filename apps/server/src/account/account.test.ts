import { gatePolicies } from '@gatepost/db';
import {
  createGate,
  createPhoneEvent,
  obtainReceipt,
  registerRandomController,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS, decodeDocument, POLICY_FORMAT } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { eq } from 'drizzle-orm';

const server = setUpTestServer();

test('a session has no idle timeout', async () => {
  const account = await signInAccount(server);
  server.clock.shiftTime(1000 * DAY_MS);
  expect(await account.sendRequest('getAccount')).toEqual({
    user: account.user,
  });
});

test('signing out a lost phone revokes it at every gate, and no other phone', async () => {
  const sharedGate = await createSharedGate(server);
  const { member } = sharedGate;
  const ownGate = await createGate(server, member);
  server.clock.shiftTime(1);
  const lostPhone = await signInAccount(server, { email: member.user.email });
  const [grant] = await fetchGrants(lostPhone);
  const input = { params: { id: lostPhone.device.id } };
  expect(await member.sendRequest('listDevices')).toEqual({
    devices: [lostPhone.device, member.device],
  });

  await member.sendRequest('revokeDevice', input);
  await member.sendRequest('revokeDevice', input);

  const expectedPolicy = {
    seq: grant.seq + 1,
    revocations: [
      { id: lostPhone.device.id, expiresAtMs: grant.accessWindow.notAfterMs },
    ],
  };
  expect(await fetchPolicy(sharedGate)).toMatchObject(expectedPolicy);
  expect(await fetchPolicy({ owner: member, gate: ownGate })).toMatchObject(
    expectedPolicy
  );
  expect(await lostPhone.tryRequest('listGates')).toMatchObject({
    code: 'session_ended',
  });
  expect(await member.sendRequest('listDevices')).toEqual({
    devices: [member.device],
  });
});

test('deleting an account removes its gates and personal data', async () => {
  const owner = await signInAccount(server, {
    email: 'zelda@example.com',
    displayName: 'Zelda',
    deviceName: "Zelda's phone",
  });
  const member = await signInAccount(server);
  const settings = { name: "Zelda's gate", place: { name: "Zelda's farm" } };
  const gate = await createGate(server, owner, settings);
  await shareGate(owner, gate.id, member, { label: "Zelda's son" });
  await obtainReceipt(owner, await registerRandomController(server), settings);
  await Promise.all([owner, member].map(fetchGrants));
  const { database } = server.context;

  await owner.sendRequest('deleteAccount');

  expect(await dumpTables(database)).not.toMatch(/zelda/i);
  expect(await owner.tryRequest('getAccount')).toMatchObject({
    code: 'account_deleted',
  });
  expect((await member.sendRequest('listGates')).gates).toEqual([]);
  const [{ signedPolicy }] = await database
    .select()
    .from(gatePolicies)
    .where(eq(gatePolicies.gateId, gate.id));
  expect(decodeDocument(POLICY_FORMAT, signedPolicy)).toMatchObject({
    isRemoved: true,
  });

  const newAccount = await signInAccount(server, {
    email: 'zelda@example.com',
  });
  expect(newAccount.user.id).not.toBe(owner.user.id);
  expect(await newAccount.sendRequest('listGates')).toMatchObject({
    gates: [],
    places: [],
  });
});

test("another owner keeps a deleted member's Activity under the share's label", async () => {
  const sharedGate = await createSharedGate(server, { label: 'Gardener' });
  const { owner, member, gate, params, shareId } = sharedGate;
  await fetchGrants(member);
  await member.sendRequest('uploadEvents', {
    body: { events: [createPhoneEvent(gate.id, server.clock.getTimeMs())] },
  });

  await member.sendRequest('deleteAccount');

  expect(await owner.sendRequest('listEvents', { params })).toMatchObject({
    events: [{ label: 'Gardener' }],
  });
  expect(await owner.sendRequest('listShares', { params })).toMatchObject({
    shares: [{ status: 'revoked', recipientName: null }],
  });
  const { revocations } = await fetchPolicy(sharedGate);
  expect(revocations.map(({ id }) => id).sort()).toEqual(
    [shareId, member.device.id].sort()
  );
});

test('accounts that share gates with each other can all act at once without a deadlock', async () => {
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    const { owner, member, gate } = await createSharedGate(server);
    const memberGate = await createGate(server, member);
    await shareGate(member, memberGate.id, owner);
    await Promise.all([owner, member].map(fetchGrants));
    const events = [gate, memberGate].map(({ id }) =>
      createPhoneEvent(id, server.clock.getTimeMs())
    );

    const outcomes = await Promise.all(
      [
        [owner, gate],
        [member, memberGate],
      ].flatMap(([account, { id }]) => [
        account.tryRequest('uploadEvents', { body: { events } }),
        account.tryRequest('updateGate', {
          params: { id },
          body: { guestBiometric: true },
        }),
        account.tryRequest('createShare', {
          params: { id },
          body: { label: 'Guest', role: 'guest' },
        }),
        account.tryRequest('refreshGrants'),
        account.tryRequest('deleteAccount'),
      ])
    );

    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  }
});
