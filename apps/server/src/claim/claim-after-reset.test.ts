import {
  createOwnerAndController,
  listGates,
  requestTicket,
  submitReceipt,
} from '@gatepost/dev-server/claim-requests';
import {
  claimController,
  createPendingShare,
  createPhoneEvent,
  createRandomSigner,
  obtainReceipt,
  readDocument,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
} from '@gatepost/dev-server/shared-gate';
import { POLICY_FORMAT } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { registerController } from '../operator/register-controller.ts';

const server = setUpTestServer();

test("a higher claimEpoch retires the previous owner's gate", async () => {
  const { owner, member, controller, gate } = await createSharedGate(server);
  await member.sendRequest('uploadEvents', {
    body: { events: [createPhoneEvent(gate.id, server.clock.getTimeMs())] },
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
    const { owner, controller } = await createOwnerAndController(server);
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
    body: { events: [createPhoneEvent(gate.id, server.clock.getTimeMs())] },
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

test('a claim without shouldKeepShares revokes the shares that preceded its ticket', async () => {
  const { owner, member, controller, gate, params } =
    await createSharedGate(server);
  await fetchGrants(member);
  const input = { params: { id: controller.id } };
  expect(await owner.sendRequest('getController', input)).toMatchObject({
    shareCount: 1,
  });
  const receipt = await obtainReceipt(owner, controller, {
    claimEpoch: 1,
    shouldKeepShares: false,
  });
  expect(await listGates(member)).toHaveLength(1);
  server.clock.shiftTime(1000);
  const { share: laterShare } = await createPendingShare(owner, gate.id);

  const { access } = await owner.sendRequest('completeClaim', {
    ...input,
    body: { receipt },
  });

  expect(await listGates(member)).toEqual([]);
  expect(access.gates[0].grants).toHaveLength(1);
  expect(
    readDocument(POLICY_FORMAT, access.gates[0].policy).revocations
  ).toHaveLength(1);
  const { shares } = await owner.sendRequest('listShares', { params });
  expect(shares.filter(({ status }) => status !== 'revoked')).toMatchObject([
    { id: laterShare.id },
  ]);
});

test('the late receipt of an interrupted claim does not overwrite settings saved since', async () => {
  const { owner, controller, gate, params } = await createSharedGate(server);
  const receipt = await obtainReceipt(owner, controller, {
    claimEpoch: 1,
    name: 'Abandoned',
    relayMs: 9000,
  });
  await owner.sendRequest('updateGate', { params, body: { name: 'Saved' } });

  expect(await submitReceipt(owner, controller, receipt)).toMatchObject({
    status: 200,
  });

  expect(await listGates(owner)).toMatchObject([
    { name: 'Saved', relayMs: gate.relayMs },
  ]);
});

test('a claim that omits the motor settings keeps the saved ones', async () => {
  const { owner, controller, params } = await createSharedGate(server);
  const body = { motorInput: 'toggle', travelTimeMs: 12_000 };
  await owner.sendRequest('updateGate', { params, body });

  expect(
    await claimController(owner, controller, { claimEpoch: 1 })
  ).toMatchObject(body);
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
  const { owner, controller } = await createOwnerAndController(server);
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
