import {
  createPhoneEvent,
  readDocument,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  acknowledgePolicy,
  createSharedGate,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS, GRANT_FORMAT, POLICY_FORMAT } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();
const formatTime = (offsetMs = 0) =>
  new Date(server.clock.getTimeMs() + offsetMs).toISOString();

const revokeShare = ({ owner, shareId }) =>
  owner.sendRequest('revokeShare', { params: { id: shareId } });
const leaveGate = ({ member, params }) =>
  member.sendRequest('leaveGate', { params });
const removeGate = ({ owner, params }) =>
  owner.sendRequest('removeGate', { params });
const updateGate = ({ owner, params }, body) =>
  owner.sendRequest('updateGate', { params, body });

async function listEndedAccess({ member }) {
  return (await member.sendRequest('listGates')).endedAccess;
}

test('the response to a change has the gate, its grants and its new policy', async () => {
  const sharedGate = await createSharedGate(server);

  const { gate, access } = await updateGate(sharedGate, {
    type: 'door',
    relayMs: 5000,
    timeZone: '+05:30',
  });

  const [{ grants, policy }] = access.gates;
  expect(access).toMatchObject({
    gates: [{ gate }],
    places: [{ gateCount: 1 }],
  });
  expect(readDocument(POLICY_FORMAT, policy)).toMatchObject({
    seq: 2,
    gateType: 'door',
    relayMs: 5000,
  });
  expect(readDocument(GRANT_FORMAT, grants[0])).toMatchObject({
    role: 'owner',
    seq: 2,
    accessWindow: { utcOffsetMinutes: 330 },
  });
  expect((await removeGate(sharedGate)).access).toMatchObject({
    gates: [],
    inaccessibleGateIds: [gate.id],
    removedGates: [{ gateId: gate.id, gateName: gate.name, seq: 3 }],
    places: [{ gateCount: 0 }],
  });
});

test('alert settings are private to the owner and need no policy', async () => {
  const sharedGate = await createSharedGate(server);
  const settings = { leftOpenAlertMs: 600_000, hasOfflineAlert: true };

  expect((await updateGate(sharedGate, settings)).gate).toMatchObject({
    ...settings,
    seq: 1,
  });
  expect(
    (await sharedGate.member.sendRequest('listGates')).gates
  ).toMatchObject([{ leftOpenAlertMs: null, hasOfflineAlert: false }]);
});

test.each([
  ['ended', () => server.clock.shiftTime(DAY_MS)],
  ['revoked', revokeShare],
  ['left', leaveGate],
  ['gate_removed', removeGate],
])(
  'access that is %s keeps that reason for 30 days',
  async (reason, endAccess) => {
    const sharedGate = await createSharedGate(server, {
      endsAt: formatTime(DAY_MS),
    });
    expect(await listEndedAccess(sharedGate)).toEqual([]);

    await endAccess(sharedGate);
    const endedAt = formatTime();
    server.clock.shiftTime(29 * DAY_MS);
    await removeGate(sharedGate);

    expect(await listEndedAccess(sharedGate)).toMatchObject([
      { gateId: sharedGate.gate.id, ownerName: 'Olive', reason, endedAt },
    ]);
    server.clock.shiftTime(DAY_MS);
    expect(await listEndedAccess(sharedGate)).toEqual([]);
  }
);

test('the share that ended last gives the reason, once none is active', async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, gate, member } = sharedGate;
  await shareGate(owner, gate.id, member, { endsAt: formatTime(DAY_MS) });
  server.clock.shiftTime(2 * DAY_MS);
  expect(await listEndedAccess(sharedGate)).toEqual([]);

  await revokeShare(sharedGate);

  expect(await listEndedAccess(sharedGate)).toMatchObject([
    { reason: 'revoked' },
  ]);
});

test.each([
  ['a revocation', revokeShare, ['revocation']],
  [
    'a relay time',
    (state) => updateGate(state, { relayMs: 2000 }),
    ['setting'],
  ],
  [
    'a remote sign-out',
    async ({ member: { user, device } }) => {
      const otherPhone = await signInAccount(server, { email: user.email });
      await otherPhone.sendRequest('revokeDevice', {
        params: { id: device.id },
      });
    },
    ['sign_out'],
  ],
  ['a time zone', (state) => updateGate(state, { timeZone: 'UTC' }), []],
  ['Leave', leaveGate, []],
  [
    "a phone's own sign-out",
    ({ member }) => member.sendRequest('endSession'),
    [],
  ],
])(
  'undelivered changes after %s',
  async (_name, applyChange, expectedKinds) => {
    const sharedGate = await createSharedGate(server);
    const listChanges = async () =>
      (await sharedGate.owner.sendRequest('listGates')).gates[0]
        .undeliveredChanges;

    await applyChange(sharedGate);

    expect(await listChanges()).toEqual(
      expectedKinds.map((kind) => ({ kind, seq: 2 }))
    );
    await acknowledgePolicy(sharedGate);
    expect(await listChanges()).toEqual([]);
  }
);

test("another account's request is refused without waiting for the gate's lock", async () => {
  const { controller, params, shareId, gate } = await createSharedGate(server);
  const otherAccount = await signInAccount(server);
  const client = await server.context.database.$client.connect();
  await client.query('begin');
  await client.query('select from controllers where id = $1 for update', [
    controller.id,
  ]);

  const outcomes = await Promise.all([
    otherAccount.tryRequest('updateGate', { params, body: { name: 'Mine' } }),
    otherAccount.tryRequest('removeGate', { params }),
    otherAccount.tryRequest('createShare', {
      params,
      body: { label: 'Me', role: 'family' },
    }),
    otherAccount.tryRequest('revokeShare', { params: { id: shareId } }),
    otherAccount.tryRequest('refreshGrants', { body: { gateIds: [gate.id] } }),
    otherAccount.tryRequest('uploadEvents', {
      body: { events: [createPhoneEvent(gate.id, 0)] },
    }),
  ]).finally(() => client.release(true));

  expect(outcomes.map(({ status }) => status)).toEqual([
    403, 403, 403, 403, 200, 200,
  ]);
});
