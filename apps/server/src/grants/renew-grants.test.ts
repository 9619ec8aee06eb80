import { randomBytes } from 'node:crypto';
import {
  createGate,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { createOnlineGate } from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  DAY_MS,
  GRANT_FORMAT,
  NONCE_BYTES,
  POLICY_FORMAT,
  RENEWAL_REQUEST_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { MAX_RENEWALS_PER_WINDOW, RENEWAL_WINDOW_MS } from './renew-grants.ts';

const server = setUpTestServer();
let gate, member, shareId;

beforeEach(async () => {
  gate = await createOnlineGate(server, { capabilities: ['renewal'] });
  member = await signInAccount(server);
  const endsAt = new Date(server.clock.getTimeMs() + 21 * DAY_MS).toISOString();
  shareId = await shareGate(gate.owner, gate.gateId, member, { endsAt });
});

function signRenewal({ device, deviceSigner }, fields) {
  const request = {
    controllerId: gate.controller.id,
    gateId: gate.gateId,
    deviceId: device.id,
    nonce: randomBytes(NONCE_BYTES),
    policySeq: 0,
    ...fields,
  };
  return signDocument(RENEWAL_REQUEST_FORMAT, request, deviceSigner);
}

async function relayRenewal(request, { connection } = gate) {
  connection.sendMessage({ type: 'renewal_request', renewalId: 7, request });
  const { renewalId, response } =
    await connection.takeMessage('renewal_result');
  expect(renewalId).toBe(7);
  return response;
}

test("a renewal returns only this gate's grant and policy, and a later revocation covers the grant", async () => {
  const { controller, connection, owner, gateId } = gate;
  await createGate(server, member);
  server.clock.shiftTime(8 * DAY_MS);

  const { grants, policy } = await relayRenewal(signRenewal(member));
  await owner.sendRequest('revokeShare', { params: { id: shareId } });

  expect(grants).toHaveLength(1);
  const grant = controller.verifyServerDocument(GRANT_FORMAT, grants[0]);
  expect(grant).toMatchObject({
    shareId,
    devicePublicKey: member.deviceSigner.publicKey,
    issuedAtMs: server.clock.getTimeMs(),
  });
  expect(controller.verifyServerDocument(POLICY_FORMAT, policy)).toMatchObject({
    gateId,
    seq: 1,
  });
  expect((await connection.acceptPolicy()).revocations).toEqual([
    { id: shareId, expiresAtMs: grant.accessWindow.notAfterMs },
  ]);
});

test('the response omits a policy that the phone holds', async () => {
  expect(
    await relayRenewal(signRenewal(member, { policySeq: 1 }))
  ).toMatchObject({ type: 'renewed', policy: null });
});

test.each([
  [
    'revoked',
    () => gate.owner.sendRequest('revokeShare', { params: { id: shareId } }),
  ],
  ['expired', () => server.clock.shiftTime(60 * DAY_MS)],
  ['signed_out', () => member.sendRequest('endSession')],
  ['signed_out', () => member.sendRequest('deleteAccount')],
  [
    'gate_removed',
    () => gate.owner.sendRequest('removeGate', { params: { id: gate.gateId } }),
  ],
])('a phone without access gets the reason %s', async (reason, endAccess) => {
  await endAccess();
  expect(await relayRenewal(signRenewal(member))).toMatchObject({
    type: 'refused',
    reason,
  });
});

test('a replayed request yields no grant', async () => {
  const request = signRenewal(member);
  expect((await relayRenewal(request)).type).toBe('renewed');
  server.clock.shiftTime(DAY_MS);
  expect((await relayRenewal(request)).type).toBe('refused');
});

test('a request with any altered byte yields no grant', async () => {
  const request = signRenewal(member);
  for (const [index, byte] of request.entries()) {
    expect((await relayRenewal(request.with(index, byte ^ 1))).type).toBe(
      'refused'
    );
  }
});

test("another controller cannot obtain this gate's grant", async () => {
  const otherGate = await createOnlineGate(server);
  for (const controllerId of [gate.controller.id, otherGate.controller.id]) {
    expect(
      await relayRenewal(signRenewal(member, { controllerId }), otherGate)
    ).toMatchObject({ reason: 'wrong_gate' });
  }
});

test("only a phone's own requests count against its limit", async () => {
  const otherAccount = await signInAccount(server);
  const wrongSigner = { ...otherAccount, device: member.device };
  for (let index = 0; index < MAX_RENEWALS_PER_WINDOW; index += 1) {
    expect((await relayRenewal(signRenewal(otherAccount))).type).toBe(
      'refused'
    );
    expect((await relayRenewal(signRenewal(wrongSigner))).reason).toBe(
      'invalid_signature'
    );
    expect((await relayRenewal(signRenewal(member))).type).toBe('renewed');
  }

  expect(await relayRenewal(signRenewal(member))).toMatchObject({
    reason: 'rate_limited',
    retryAfterMs: RENEWAL_WINDOW_MS,
  });
  expect((await relayRenewal(signRenewal(gate.owner))).type).toBe('renewed');
});
