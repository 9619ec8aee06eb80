import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { controllers } from '@gatepost/db';
import {
  createGate,
  createPendingShare,
  shareGate,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS, evaluateAccess, HOUR_MS } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { eq } from 'drizzle-orm';
import { runRetention } from '../retention/retention.ts';

const server = setUpTestServer();
/** A Monday, at noon in the gate's zone. */
const startMs = server.clock.getTimeMs();

beforeEach(() => server.clock.shiftTime(startMs - server.clock.getTimeMs()));

function getTimestamp(dayCount) {
  return new Date(startMs + dayCount * DAY_MS).toISOString();
}

async function createEditableShare(settings, capabilities = ['narrowing']) {
  const sharedGate = await createSharedGate(server, settings);
  const { owner, controller, shareId } = sharedGate;
  await server.context.database
    .update(controllers)
    .set({ capabilities })
    .where(eq(controllers.id, controller.id));
  return {
    ...sharedGate,
    updateShare: (body, id = shareId) =>
      owner.sendRequest('updateShare', { params: { id }, body }),
  };
}

function isAllowed(credential, policy, offsetMs) {
  const timeMs = startMs + offsetMs;
  return evaluateAccess({
    credential,
    policy,
    timeMs,
    isClockSet: true,
    userVerified: false,
  }).isAllowed;
}

test.each([
  ['an earlier end', { endsAt: getTimestamp(1) }, 2 * DAY_MS, 0],
  ['a later start', { startsAt: getTimestamp(1) }, 0, 2 * DAY_MS],
  ['fewer days', { weekdays: 0b1 }, DAY_MS, 0],
  ['fewer hours', { dayStart: 13 * 60, dayEnd: 60 }, 0, 12 * HOUR_MS],
])(
  'after %s, the policy refuses the old grant and a new one works',
  async (_name, changes, refusedMs, allowedMs) => {
    const sharedGate = await createEditableShare();
    const [oldGrant] = await fetchGrants(sharedGate.member);

    const { share } = await sharedGate.updateShare(changes);
    await sharedGate.updateShare(changes);

    const policy = await fetchPolicy(sharedGate);
    const [newGrant] = await fetchGrants(sharedGate.member);
    expect(policy.seq).toBe(oldGrant.seq + 1);
    expect(share).toMatchObject({
      ...changes,
      narrowing: { isDelivered: false, seq: policy.seq },
    });
    expect(isAllowed(oldGrant, null, refusedMs)).toBe(true);
    expect(isAllowed(oldGrant, policy, refusedMs)).toBe(false);
    expect(isAllowed(newGrant, policy, allowedMs)).toBe(true);
  }
);

test('after a change to guest, the old grant does not avoid face confirmation', async () => {
  const sharedGate = await createEditableShare({ role: 'family' });
  const { owner, member, params, updateShare } = sharedGate;
  await owner.sendRequest('updateGate', {
    params,
    body: { guestBiometric: true },
  });
  const [oldGrant] = await fetchGrants(member);
  await updateShare({ role: 'guest' });
  expect(isAllowed(oldGrant, await fetchPolicy(sharedGate), 0)).toBe(false);
});

test.each([
  [{}, { label: 'Maya', role: 'staff', isBluetoothOnly: true }],
  [{}, { endsAt: getTimestamp(30) }],
  [{ endsAt: getTimestamp(1) }, { endsAt: getTimestamp(2) }],
  [{ startsAt: getTimestamp(1) }, { startsAt: null }],
  [
    { weekdays: 0b1, dayStart: 1320, dayEnd: 360 },
    { weekdays: 0b11, dayStart: null, dayEnd: null },
  ],
])('a change from %j to %j withdraws no grant', async (settings, changes) => {
  const sharedGate = await createEditableShare(settings);
  const { seq } = await fetchPolicy(sharedGate);
  expect(await sharedGate.updateShare(changes)).toMatchObject({
    share: { ...settings, ...changes, narrowing: null },
    access: { gates: [{ seq }] },
  });
});

test('a narrowing has no seq at a controller without the capability', async () => {
  const { updateShare } = await createEditableShare({}, []);
  expect((await updateShare({ weekdays: 1 })).share.narrowing).toMatchObject({
    isDelivered: false,
    seq: null,
  });
});

test('an ended share can be extended for 7 days', async () => {
  const { member, updateShare } = await createEditableShare({
    endsAt: getTimestamp(1),
    isBluetoothOnly: true,
  });
  server.clock.shiftTime(8 * DAY_MS - 1);
  await runRetention(server.context);

  expect(await updateShare({ endsAt: getTimestamp(9) })).toMatchObject({
    share: { status: 'active', isBluetoothOnly: true },
  });
  expect(await fetchGrants(member)).toHaveLength(1);

  server.clock.shiftTime(8 * DAY_MS + 1);
  await expect(updateShare({ endsAt: null })).rejects.toThrow(
    'share_not_editable'
  );
});

test.each([
  [
    'was revoked',
    ({ owner, shareId }) =>
      owner.sendRequest('revokeShare', { params: { id: shareId } }),
  ],
  [
    'was left',
    ({ member, params }) => member.sendRequest('leaveGate', { params }),
  ],
  [
    'ended before its account was deleted',
    ({ member }) => {
      server.clock.shiftTime(2 * DAY_MS);
      return member.sendRequest('deleteAccount');
    },
  ],
])('a share that %s is not reactivated', async (_name, endShare) => {
  const sharedGate = await createEditableShare({ endsAt: getTimestamp(1) });
  await endShare(sharedGate);
  await expect(sharedGate.updateShare({ endsAt: null })).rejects.toThrow(
    'share_not_editable'
  );
});

test('extending a pending share keeps its link, for at most 7 days', async () => {
  const { owner, member, gate, updateShare } = await createEditableShare();
  const { share, token } = await createPendingShare(owner, gate.id, {
    endsAt: getTimestamp(2),
  });
  server.clock.shiftTime(DAY_MS);

  expect(await updateShare({ endsAt: null }, share.id)).toMatchObject({
    share: { status: 'pending', linkExpiresAt: getTimestamp(7) },
  });
  expect(await member.tryRequest('acceptShare', { body: { token } })).toEqual({
    status: 200,
  });
});

test("additionalGateIds changes the same person's shares in one transaction", async () => {
  const { owner, member, params, updateShare } = await createEditableShare();
  const [barn, yard] = [
    await createGate(server, owner, { name: 'Barn' }),
    await createGate(server, owner, { name: 'Yard' }),
  ];
  await shareGate(owner, barn.id, member, { startsAt: getTimestamp(2) });

  await expect(
    updateShare({ endsAt: getTimestamp(1), additionalGateIds: [barn.id] })
  ).rejects.toThrow(FIELD_MESSAGES.endBeforeStart);
  await expect(
    updateShare({ endsAt: getTimestamp(1), additionalGateIds: [yard.id] })
  ).rejects.toThrow('share_not_editable');
  expect(await owner.sendRequest('listShares', { params })).toMatchObject({
    shares: [{ endsAt: null }],
  });

  const { shares } = await updateShare({
    endsAt: getTimestamp(3),
    additionalGateIds: [barn.id],
  });
  expect(shares).toMatchObject([
    { endsAt: getTimestamp(3) },
    { endsAt: getTimestamp(3) },
  ]);
  expect(shares.find(({ gateId }) => gateId === barn.id).startsAt).toBe(
    getTimestamp(2)
  );
});

test.each([
  [
    'weekdays',
    {
      startsAt: getTimestamp(4.5),
      endsAt: getTimestamp(6.5),
      weekdays: 0b1_1111,
    },
  ],
  [
    'dayEnd',
    { endsAt: getTimestamp(0.25), dayStart: 18 * 60, dayEnd: 12 * 60 },
  ],
])('limits that can never open are refused under %s', async (field, limits) => {
  const { owner, gate, updateShare } = await createEditableShare();
  const expectedMessage = `${field}: ${FIELD_MESSAGES.neverOpens}`;
  await expect(createPendingShare(owner, gate.id, limits)).rejects.toThrow(
    expectedMessage
  );
  await expect(updateShare(limits)).rejects.toThrow(expectedMessage);
});

test.each([
  ['endsAt', { endsAt: getTimestamp(-1) }],
  ['dayEnd', { dayEnd: 0 }],
  ['recipientId', { recipientId: null }],
])('an edit with an invalid %s is refused', async (field, changes) => {
  const { updateShare } = await createEditableShare();
  await expect(updateShare(changes)).rejects.toThrow(
    new RegExp(`400.*${field}`)
  );
});
