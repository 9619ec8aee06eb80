import {
  createPendingShare,
  readDocument,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  acknowledgePolicy,
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { POLICY_FORMAT } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

async function updateGate({ owner, params }, body) {
  return (await owner.sendRequest('updateGate', { params, body })).gate;
}

test.each([
  'البوابة الأمامية',
  '正門 🚪👨‍👩‍👧',
  `<b>"O'Neil" & Co</b>; --`,
  '\\n %s {{name}} $1',
  '🚪'.repeat(40),
])('the name %j is stored as typed', async (name) => {
  const sharedGate = await createSharedGate(server, { label: name });
  const { owner, member, params } = sharedGate;
  await updateGate(sharedGate, { name });
  await owner.sendRequest('updateAccount', { body: { displayName: name } });

  expect(await member.sendRequest('listGates')).toMatchObject({
    gates: [{ name, ownerName: name }],
  });
  expect(await owner.sendRequest('listShares', { params })).toMatchObject({
    shares: [{ label: name }],
  });
});

test('only a change to what is signed increments seq', async () => {
  const sharedGate = await createSharedGate(server);
  const { seq } = sharedGate.gate;

  expect(await updateGate(sharedGate, {})).toMatchObject({ seq });
  expect(
    await updateGate(sharedGate, { name: 'Drive', relayMs: 1000 })
  ).toMatchObject({ seq });
  await updateGate(sharedGate, { relayMs: 30_000 });
  expect(await fetchPolicy(sharedGate)).toMatchObject({
    seq: seq + 1,
    relayMs: 30_000,
  });
  await updateGate(sharedGate, { timeZone: 'Asia/Kolkata' });
  expect(await fetchGrants(sharedGate.member)).toMatchObject([
    { seq: seq + 2, accessWindow: { utcOffsetMinutes: 330 } },
  ]);
});

test.each([
  ['name', ''],
  ['name', 'a'.repeat(41)],
  ['name', 'a\u0000b'],
  ['relayMs', 999],
  ['relayMs', 30_001],
  ['timeZone', 'Mars/Olympus'],
  ['guestBiometric', 'true'],
])('%s refuses %j', async (field, value) => {
  const { owner, params } = await createSharedGate(server);
  expect(
    await owner.tryRequest('updateGate', { params, body: { [field]: value } })
  ).toMatchObject({
    status: 400,
    message: expect.stringMatching(`^${field}: `),
  });
});

test("a gate moves only to its owner's places", async () => {
  const sharedGate = await createSharedGate(server);
  const input = { body: { name: 'Farm' } };
  const own = await sharedGate.owner.sendRequest('createPlace', input);
  const foreign = await sharedGate.member.sendRequest('createPlace', input);

  await expect(
    updateGate(sharedGate, { placeId: foreign.place.id })
  ).rejects.toThrow('not_found');
  expect(await updateGate(sharedGate, { placeId: own.place.id })).toMatchObject(
    { placeName: 'Farm' }
  );
});

test('face confirmation applies to guests only, and reports its delivery', async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, member, gate } = sharedGate;
  await shareGate(owner, gate.id, member, { role: 'family' });
  await shareGate(owner, gate.id, member, { role: 'staff' });
  const { token } = await createPendingShare(owner, gate.id);

  expect(await updateGate(sharedGate, { guestBiometric: true })).toMatchObject({
    isGuestBiometricDelivered: false,
  });

  const grants = [
    ...(await fetchGrants(owner)),
    ...(await fetchGrants(member)),
  ];
  expect(
    Object.fromEntries(
      grants.map((grant) => [grant.role, grant.requireBiometric])
    )
  ).toEqual({ owner: false, family: false, staff: false, guest: true });
  expect(
    await member.sendRequest('previewShare', { body: { token } })
  ).toMatchObject({ preview: { requireBiometric: true } });

  await acknowledgePolicy(sharedGate);
  expect(await updateGate(sharedGate, { relayMs: 2000 })).toMatchObject({
    isGuestBiometricDelivered: true,
    isPolicyDelivered: false,
  });
});

test('removal ends every share and link, and frees the place', async () => {
  const { owner, member, gate, params } = await createSharedGate(server);
  const { token } = await createPendingShare(owner, gate.id);

  const response = await owner.sendRequest('removeGate', { params });

  expect(
    readDocument(POLICY_FORMAT, response.removedGate.policy)
  ).toMatchObject({ isRemoved: true, seq: gate.seq + 1 });
  expect(await owner.sendRequest('removeGate', { params })).toEqual(response);
  expect(await fetchGrants(member)).toEqual([]);
  expect(
    await member.tryRequest('acceptShare', { body: { token } })
  ).toMatchObject({ code: 'link_invalid' });
  await expect(createPendingShare(owner, gate.id)).rejects.toThrow(
    'This gate was removed.'
  );
  expect(
    await owner.tryRequest('deletePlace', { params: { id: gate.placeId } })
  ).toEqual({ status: 204 });
});

test("each of the owner's phones receives the removal policy until it is acknowledged", async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, params } = sharedGate;
  const secondPhone = await signInAccount(server, { email: owner.user.email });
  const { removedGate } = await owner.sendRequest('removeGate', { params });

  expect(await secondPhone.sendRequest('refreshGrants')).toMatchObject({
    gates: [],
    removedGates: [removedGate],
  });
  await acknowledgePolicy(sharedGate);
  expect(await secondPhone.sendRequest('refreshGrants')).toMatchObject({
    removedGates: [],
  });
});
