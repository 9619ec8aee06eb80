import {
  claimController,
  createPhoneEvent,
  createRandomSigner,
  DEFAULT_GATE_SETTINGS,
  obtainReceipt,
  readDocument,
  registerRandomController,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
} from '@gatepost/dev-server/shared-gate';
import {
  CLAIM_RECEIPT_FORMAT,
  CLAIM_TICKET_FORMAT,
  decodeBase64Url,
  encodeBase64Url,
  POLICY_FORMAT,
  signDocument,
  verifyDocument,
} from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { registerController } from '../operator/register-controller.ts';
import { applyClaimReceipt } from './complete-claim.ts';

const server = setUpTestServer();

async function createOwnerAndController() {
  return {
    owner: await signInAccount(server),
    controller: await registerRandomController(server),
  };
}

function requestTicket(owner, { id }, settings = {}) {
  return owner.sendRequest('createClaimTicket', {
    params: { id },
    body: { ...DEFAULT_GATE_SETTINGS, ...settings },
  });
}

function submitReceipt(owner, { id }, receipt) {
  return owner.tryRequest('completeClaim', {
    params: { id },
    body: { receipt },
  });
}

async function listGates(account) {
  return (await account.sendRequest('listGates')).gates;
}

test('an unregistered controller cannot be claimed', async () => {
  const owner = await signInAccount(server);
  const params = { id: 'GP-UNKNOWN' };
  const expectedRefusal = { status: 404, code: 'controller_unregistered' };
  expect(await owner.tryRequest('getController', { params })).toMatchObject(
    expectedRefusal
  );
  expect(
    await owner.tryRequest('createClaimTicket', {
      params,
      body: DEFAULT_GATE_SETTINGS,
    })
  ).toMatchObject(expectedRefusal);
});

test('a ticket and its policy are signed, and create neither gate nor place', async () => {
  const { owner, controller } = await createOwnerAndController();
  const { primitives, signer } = server.context;
  const verifier = primitives.createVerifier(signer.publicKey);

  const { gateId, ticket, policy } = await requestTicket(owner, controller, {
    type: 'door',
    relayMs: 5000,
  });

  expect(
    verifyDocument(CLAIM_TICKET_FORMAT, decodeBase64Url(ticket), verifier)
  ).toEqual({
    controllerId: controller.id,
    gateId,
    ownerId: owner.user.id,
    serverPublicKey: signer.publicKey,
    serverUrl: server.url,
  });
  expect(
    verifyDocument(POLICY_FORMAT, decodeBase64Url(policy), verifier)
  ).toMatchObject({ gateId, gateType: 'door', relayMs: 5000 });
  expect(await owner.sendRequest('listGates')).toMatchObject({
    gates: [],
    places: [],
  });
});

test('a resumed claim keeps its gate id and takes the newest settings', async () => {
  const { owner, controller } = await createOwnerAndController();
  const input = { params: { id: controller.id } };
  const { gateId } = await requestTicket(owner, controller);
  await requestTicket(await signInAccount(server), controller);
  expect(await owner.sendRequest('getController', input)).toMatchObject({
    gateId: null,
    hasPendingClaim: true,
  });

  expect(
    await claimController(owner, controller, { name: 'Barn' })
  ).toMatchObject({ id: gateId, name: 'Barn' });
  expect(await owner.sendRequest('getController', input)).toMatchObject({
    gateId,
    hasPendingClaim: false,
  });
});

test('a receipt from the phone and from the controller creates one gate', async () => {
  const { owner, controller } = await createOwnerAndController();
  const receipt = await obtainReceipt(owner, controller);

  const outcomes = await Promise.all([
    submitReceipt(owner, controller, receipt),
    applyClaimReceipt(server.context, controller.id, decodeBase64Url(receipt)),
    submitReceipt(owner, controller, receipt),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([200, 'claimed', 200]);
  expect(await owner.sendRequest('listGates')).toMatchObject({
    gates: [{ seq: 1 }],
    places: [{ name: 'Home' }],
  });
});

test('a place is reused by name, and restored if deleted during the claim', async () => {
  const { owner, controller } = await createOwnerAndController();
  const { place } = await owner.sendRequest('createPlace', {
    body: { name: 'Farm' },
  });
  const receipt = await obtainReceipt(owner, controller, {
    place: { id: place.id },
  });
  await owner.sendRequest('deletePlace', { params: { id: place.id } });

  await submitReceipt(owner, controller, receipt);
  await claimController(owner, await registerRandomController(server), {
    place: { name: ' FARM ' },
  });

  expect(await owner.sendRequest('listPlaces')).toMatchObject({
    places: [{ name: 'Farm', gateCount: 2 }],
  });
});

test("a ticket refuses another account's place and an unknown time zone", async () => {
  const { gate } = await createSharedGate(server);
  const { owner, controller } = await createOwnerAndController();
  await expect(
    requestTicket(owner, controller, { place: { id: gate.placeId } })
  ).rejects.toThrow('not_found');
  await expect(
    requestTicket(owner, controller, { timeZone: 'Mars/Olympus' })
  ).rejects.toThrow('timeZone: ');
});

test('a receipt that the controller did not sign is refused', async () => {
  const { owner, controller, gate } = await createSharedGate(server);
  const otherAccount = await signInAccount(server);
  const receipt = await obtainReceipt(
    otherAccount,
    { ...controller, signer: createRandomSigner() },
    { claimEpoch: 9 }
  );

  for (const text of [receipt, 'AAAA']) {
    expect(await submitReceipt(otherAccount, controller, text)).toMatchObject({
      status: 400,
      code: 'invalid_signature',
    });
  }
  expect(await listGates(owner)).toMatchObject([{ id: gate.id }]);
});

test("a controller's receipt cannot name another controller's gate", async () => {
  const existing = await createSharedGate(server);
  const { owner, controller } = await createOwnerAndController();
  const receipt = readDocument(
    CLAIM_RECEIPT_FORMAT,
    await obtainReceipt(owner, controller)
  );
  const alteredReceipt = signDocument(
    CLAIM_RECEIPT_FORMAT,
    { ...receipt, gateId: existing.gate.id },
    controller.signer
  );

  expect(
    await submitReceipt(owner, controller, encodeBase64Url(alteredReceipt))
  ).toMatchObject({ status: 409 });
  expect(await listGates(owner)).toEqual([]);
  expect(await listGates(existing.owner)).toEqual([existing.gate]);
});

test("a higher claimEpoch retires the previous owner's gate", async () => {
  const { owner, member, controller, gate } = await createSharedGate(server);
  await member.sendRequest('uploadEvents', {
    body: { events: [createPhoneEvent(gate.id, 0)] },
  });
  const newOwner = await signInAccount(server);

  const newGate = await claimController(newOwner, controller, {
    claimEpoch: 1,
  });

  const params = { id: newGate.id };
  expect(newGate.id).not.toBe(gate.id);
  expect(await listGates(owner)).toEqual([]);
  expect(await listGates(member)).toEqual([]);
  expect((await owner.sendRequest('refreshGrants')).removedGates).toEqual([]);
  expect((await newOwner.sendRequest('listShares', { params })).shares).toEqual(
    []
  );
  expect((await newOwner.sendRequest('listEvents', { params })).events).toEqual(
    []
  );
});

test.each([0, 1])(
  'a late receipt with claimEpoch %i does not displace claimEpoch 1',
  async (claimEpoch) => {
    const { owner, controller } = await createOwnerAndController();
    const previousOwner = await signInAccount(server);
    const lateReceipt = await obtainReceipt(previousOwner, controller, {
      claimEpoch,
    });
    const gate = await claimController(owner, controller, { claimEpoch: 1 });

    expect(
      await submitReceipt(previousOwner, controller, lateReceipt)
    ).toMatchObject({ code: 'claim_superseded' });
    expect(await listGates(owner)).toEqual([gate]);
  }
);

test('after a button reset the same owner keeps the id, shares, revocations and Activity', async () => {
  const { owner, member, controller, gate, params } =
    await createSharedGate(server);
  const lostPhone = await signInAccount(server, { email: member.user.email });
  await fetchGrants(lostPhone);
  await lostPhone.sendRequest('endSession');
  await member.sendRequest('uploadEvents', {
    body: { events: [createPhoneEvent(gate.id, 0)] },
  });
  await owner.sendRequest('updateGate', {
    params,
    body: { guestBiometric: true },
  });

  const { policy } = await requestTicket(owner, controller);
  await claimController(owner, controller, { claimEpoch: 1, name: 'Drive' });

  expect(readDocument(POLICY_FORMAT, policy)).toMatchObject({
    gateId: gate.id,
    guestBiometric: true,
    revocations: [{ id: lostPhone.device.id }],
  });
  expect(await listGates(member)).toMatchObject([
    { id: gate.id, name: 'Drive', guestBiometric: true },
  ]);
  expect(
    (await owner.sendRequest('listEvents', { params })).events
  ).toHaveLength(1);
});

test('an old receipt does not restore a removed gate, and a new claim works', async () => {
  const { owner, controller, gate, params } = await createSharedGate(server);
  const oldReceipt = await obtainReceipt(owner, controller);
  await owner.sendRequest('removeGate', { params });

  expect(await submitReceipt(owner, controller, oldReceipt)).toMatchObject({
    code: 'claim_superseded',
  });
  expect(await listGates(owner)).toEqual([]);
  expect(
    (await claimController(owner, controller, { claimEpoch: 1 })).id
  ).not.toBe(gate.id);
});

test('a controller with replaced keys is claimed from claimEpoch 0', async () => {
  const { owner, controller } = await createOwnerAndController();
  const gate = await claimController(owner, controller, { claimEpoch: 4 });
  const signer = createRandomSigner();
  const replacement = { ...controller, signer, publicKey: signer.publicKey };

  await expect(server.registerController(replacement)).rejects.toThrow(
    '--replace'
  );
  await registerController(server.context.database, replacement, {
    shouldReplace: true,
  });

  expect((await claimController(owner, replacement)).id).toBe(gate.id);
});
