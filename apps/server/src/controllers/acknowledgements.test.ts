import { createAdjustableClock } from '@gatepost/dev-server/adjustable-clock';
import { shareGate, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import {
  DAY_MS,
  decodeBase64Url,
  encodeBase64Url,
  HOUR_MS,
} from '@gatepost/protocol';
import { afterAll, beforeAll, expect, test } from '@jest/globals';

const UNKNOWN_HASH = new Uint8Array(32);
const clock = createAdjustableClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());

async function revokeNewShare({ owner, gateId }) {
  const member = await signInAccount(server);
  const shareId = await shareGate(owner, gateId, member);
  await member.sendRequest('refreshGrants', { body: {} });
  await owner.sendRequest('revokeShare', { params: { id: shareId } });
  return shareId;
}

async function listDeliveredRevocations({ owner, gateId }) {
  const { shares } = await owner.sendRequest('listShares', {
    params: { id: gateId },
  });
  return shares
    .filter(({ revocation }) => revocation.isDelivered)
    .map(({ id }) => id);
}

async function getGate({ owner }) {
  return (await owner.sendRequest('listGates')).gates[0];
}

async function deliverPolicyByPhone({ owner, controller }) {
  const { gates } = await owner.sendRequest('refreshGrants', { body: {} });
  controller.storePolicy(decodeBase64Url(gates[0].policy));
}

function uploadAcknowledgement(
  { owner, controller },
  fields,
  signer = controller
) {
  return owner.sendRequest('uploadControllerReports', {
    params: { id: controller.id },
    body: {
      acknowledgement: encodeBase64Url(signer.signAcknowledgement(fields)),
    },
  });
}

test('a revocation is pushed, and counts as delivered only after the acknowledgement', async () => {
  const gate = await createOnlineGate(server);
  const shareId = await revokeNewShare(gate);
  const push = await subscribeToPush(server.url, gate.owner);
  expect(await listDeliveredRevocations(gate)).toEqual([]);

  expect(await gate.connection.acceptPolicy()).toMatchObject({
    seq: 2,
    revocations: [{ id: shareId }],
  });
  await waitForGate(gate.owner, { isPolicyDelivered: true });
  expect(await listDeliveredRevocations(gate)).toEqual([shareId]);
  expect(await push.takeMessage('shares_changed')).toMatchObject({
    gateId: gate.gateId,
  });
});

test('an offline controller gets the newest policy, without expired revocations, when it connects', async () => {
  const gate = await createOfflineGate(server);
  await revokeNewShare(gate);
  clock.shiftTime(7 * DAY_MS);
  const shareId = await revokeNewShare(gate);

  const connection = await gate.controller.connect(server.url);
  expect(await connection.acceptPolicy()).toMatchObject({
    seq: 3,
    revocations: [{ id: shareId }],
  });
});

test('a gate that was removed while offline is reset at its next connection', async () => {
  const { gateId, owner, controller } = await createOfflineGate(server);
  await owner.sendRequest('removeGate', { params: { id: gateId } });

  const connection = await controller.connect(server.url);
  expect(await connection.acceptPolicy()).toMatchObject({
    gateId,
    isRemoved: true,
  });
});

test('a relayed acknowledgement confirms only the revocations of its own policy', async () => {
  const gate = await createOfflineGate(server);
  const firstShareId = await revokeNewShare(gate);
  await deliverPolicyByPhone(gate);
  await revokeNewShare(gate);

  await uploadAcknowledgement(gate);
  expect(await listDeliveredRevocations(gate)).toEqual([firstShareId]);
});

test('a relayed acknowledgement sets lastSeenAt to its signed time, and an older one does not', async () => {
  const gate = await createOfflineGate(server);
  await deliverPolicyByPhone(gate);
  const issuedAtMs = clock.getTimeMs() + HOUR_MS;
  clock.shiftTime(DAY_MS);

  await uploadAcknowledgement(gate, { issuedAtMs, firmware: '1.1.0\0' });
  await uploadAcknowledgement(gate, {
    issuedAtMs: issuedAtMs - 1,
    firmware: '1.0.5',
  });
  expect(await getGate(gate)).toMatchObject({
    lastSeenAt: new Date(issuedAtMs).toISOString(),
    firmware: '1.1.0',
    online: false,
  });
});

test('an acknowledgement that another controller signed is ignored', async () => {
  const gate = await createOfflineGate(server);
  const { controller } = await createOfflineGate(server);

  await uploadAcknowledgement(
    gate,
    { controllerId: gate.controller.id, gateId: gate.gateId, seq: 9 },
    controller
  );
  expect(await getGate(gate)).toMatchObject({
    seq: 1,
    isPolicyDelivered: false,
  });
});

test.each([
  ['a higher seq is superseded', 9, 10],
  ['the same seq is superseded', 3, 4],
  ['a lower seq changes nothing', 2, 3],
  ['a seq that would exhaust the column is ignored', 2 ** 32 - 1, 3],
])(
  'an unrecognised policy with %s, and confirms no revocation',
  async (_name, seq, expectedSeq) => {
    const gate = await createOfflineGate(server);
    await revokeNewShare(gate);
    await revokeNewShare(gate);

    const fields = { seq, policyHash: UNKNOWN_HASH };
    await Promise.all([1, 2, 3].map(() => uploadAcknowledgement(gate, fields)));
    expect(await getGate(gate)).toMatchObject({
      seq: expectedSeq,
      isPolicyDelivered: false,
    });
    expect(await listDeliveredRevocations(gate)).toEqual([]);
  }
);
