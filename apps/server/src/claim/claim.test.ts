import {
  createOwnerAndController,
  listGates,
  requestTicket,
  submitReceipt,
} from '@gatepost/dev-server/claim-requests';
import {
  claimController,
  createRandomSigner,
  DEFAULT_GATE_SETTINGS,
  obtainReceipt,
  readDocument,
  registerRandomController,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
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
import { applyClaimReceipt } from './complete-claim.ts';

const server = setUpTestServer();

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
  const { owner, controller } = await createOwnerAndController(server);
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
  const { owner, controller } = await createOwnerAndController(server);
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
  const { owner, controller } = await createOwnerAndController(server);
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
  const { owner, controller } = await createOwnerAndController(server);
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
  const { owner, controller } = await createOwnerAndController(server);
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
  const { owner, controller } = await createOwnerAndController(server);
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
