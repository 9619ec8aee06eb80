import {
  createPendingShare,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS, encodeBase64Url } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { runRetention } from '../retention/retention.ts';

const server = setUpTestServer();
let gateId, owner, controller, member, ownerPhone, shareId;

beforeEach(async () => {
  ({ gateId, owner, controller } = await createOfflineGate(server, {
    capabilities: ['owner_revocation'],
  }));
  member = await signInAccount(server);
  ownerPhone = await signInAccount(server, { email: owner.user.email });
  shareId = await shareGate(owner, gateId, member);
});

function signReport(revokedShareId) {
  const command = {
    shareId: revokedShareId,
    deviceId: ownerPhone.device.id,
    receivedAtMs: server.clock.getTimeMs(),
  };
  return controller.signAcknowledgement({ ownerRevocations: [command] });
}

async function uploadReport(acknowledgement) {
  await member.sendRequest('uploadControllerReports', {
    params: { id: controller.id },
    body: { acknowledgement: encodeBase64Url(acknowledgement) },
  });
  return fetchPolicy({ owner, gate: { id: gateId } });
}

test('a report that any phone relays revokes the share once, as already delivered', async () => {
  const report = signReport(shareId);

  const policy = await uploadReport(report);

  expect(policy).toMatchObject({ seq: 2, revocations: [{ id: shareId }] });
  expect(policy.settledRevocations).toBeUndefined();
  expect(await uploadReport(report)).toEqual(policy);
  expect(await fetchGrants(member)).toEqual([]);
  expect(
    await owner.sendRequest('listShares', { params: { id: gateId } })
  ).toMatchObject({
    shares: [{ status: 'revoked', revocation: { isDelivered: true } }],
  });
  expect((await waitForGate(owner, {})).undeliveredChanges).toEqual([]);
});

test('it holds if the phone was signed out after it gave the command', async () => {
  const report = signReport(shareId);
  server.clock.shiftTime(DAY_MS);
  await ownerPhone.sendRequest('endSession');

  await uploadReport(report);

  expect(await fetchGrants(member)).toEqual([]);
});

test('the command of a phone that was signed out before is cleared, however late its report', async () => {
  await ownerPhone.sendRequest('endSession');
  server.clock.shiftTime(DAY_MS);
  const acknowledgement = signReport(shareId);
  server.clock.shiftTime(90 * DAY_MS);
  await runRetention(server.context);
  const connection = await controller.connect(server.url);
  await connection.takeMessage('policy');

  connection.sendMessage({ type: 'policy_acknowledged', acknowledgement });

  expect(await connection.acceptPolicy()).toMatchObject({
    revocations: [],
    settledRevocations: [{ shareId, deviceId: ownerPhone.device.id }],
  });
  expect(await fetchGrants(member)).toHaveLength(1);

  await waitForGate(owner, { isPolicyDelivered: true });
  await uploadReport(acknowledgement);
  await owner.sendRequest('updateGate', {
    params: { id: gateId },
    body: { relayMs: 2000 },
  });
  expect((await connection.acceptPolicy()).settledRevocations).toBeUndefined();
});

test('a share without a grant is revoked, and its command is settled', async () => {
  const { share, token } = await createPendingShare(owner, gateId);

  expect(await uploadReport(signReport(share.id))).toMatchObject({
    revocations: [],
    settledRevocations: [{ shareId: share.id }],
  });
  expect(
    await member.tryRequest('acceptShare', { body: { token } })
  ).toMatchObject({ code: 'link_invalid' });
});

test("another gate's share is not revoked, and the command is settled after a grant's lifetime", async () => {
  const otherGate = await createSharedGate(server);
  const report = signReport(otherGate.shareId);

  expect(await uploadReport(report)).toMatchObject({ seq: 1 });
  server.clock.shiftTime(7 * DAY_MS);
  expect(await uploadReport(report)).toMatchObject({
    settledRevocations: [{ shareId: otherGate.shareId }],
  });
  expect(await fetchGrants(otherGate.member)).toHaveLength(1);
});
