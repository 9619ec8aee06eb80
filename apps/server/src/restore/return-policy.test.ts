import { createRandomSigner } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
  signLostPolicy,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';

const server = setUpTestServer();
let sharedGate;

beforeEach(async () => {
  sharedGate = await createSharedGate(server, {
    role: 'staff',
    weekdays: 0b11111,
    dayStart: 480,
    dayEnd: 1080,
  });
});

async function returnPolicy(policy) {
  const { access } = await sharedGate.member.sendRequest('returnPolicy', {
    body: { policy },
  });
  return access;
}

async function returnLostPolicy(fields) {
  return returnPolicy(await signLostPolicy(server, sharedGate, fields));
}

async function setFaceConfirmation(guestBiometric) {
  const { owner, params } = sharedGate;
  const { access } = await owner.sendRequest('updateGate', {
    params,
    body: { guestBiometric },
  });
  return access.gates[0].policy;
}

test('a policy that is only old changes nothing', async () => {
  const oldPolicy = await setFaceConfirmation(true);
  const currentPolicy = await setFaceConfirmation(false);
  expect((await returnPolicy(oldPolicy)).gates[0].policy).toBe(currentPolicy);
});

test('a policy with another signature is refused', async () => {
  const otherServer = { context: { signer: createRandomSigner() } };
  const policy = await signLostPolicy(otherServer, sharedGate, {
    isRemoved: true,
  });
  expect(
    await sharedGate.member.tryRequest('returnPolicy', { body: { policy } })
  ).toMatchObject({ code: 'invalid_signature' });
  expect((await fetchPolicy(sharedGate)).isRemoved).toBe(false);
});

test('a lost policy turns face confirmation on once, also after the server has passed its seq', async () => {
  const policy = await signLostPolicy(server, sharedGate, {
    guestBiometric: true,
    relayMs: 9000,
  });
  await setFaceConfirmation(true);
  await setFaceConfirmation(false);

  expect((await returnPolicy(policy)).gates[0].gate).toMatchObject({
    guestBiometric: true,
    isGuestBiometricDelivered: false,
    relayMs: 1000,
    seq: 4,
    openSettingsSeq: 4,
  });
  await setFaceConfirmation(false);
  expect((await returnPolicy(policy)).gates[0].gate.guestBiometric).toBe(false);
});

test('a lost policy never turns face confirmation off', async () => {
  await setFaceConfirmation(true);
  const { gates } = await returnLostPolicy({ guestBiometric: false, seq: 9 });
  expect(gates[0].gate).toMatchObject({ guestBiometric: true, seq: 10 });
});

test('a lost removal removes the gate again', async () => {
  expect(await returnLostPolicy({ isRemoved: true })).toMatchObject({
    gates: [],
    endedAccess: [{ reason: 'gate_removed' }],
  });
  expect(await fetchPolicy(sharedGate)).toMatchObject({
    isRemoved: true,
    seq: 3,
  });
});

test('the next policy lists a lost revocation whose subject the backup lacks', async () => {
  const revocations = [
    { id: crypto.randomUUID(), expiresAtMs: server.clock.getTimeMs() + DAY_MS },
  ];
  await returnLostPolicy({ revocations });
  expect((await fetchPolicy(sharedGate)).revocations).toEqual(revocations);
});

test.each([
  [
    { role: 'guest', weekdays: 1, dayStart: 600, dayEnd: 660 },
    [{ role: 'guest', weekdays: 1, dayStart: 600, dayEnd: 660 }],
  ],
  [
    { role: 'family' },
    [{ role: 'staff', weekdays: 0b11111, dayStart: 480, dayEnd: 1080 }],
  ],
  [
    { weekdays: 0b1110000, dayStart: 600, dayEnd: 1200 },
    [{ weekdays: 0b10000, dayStart: 600, dayEnd: 1080 }],
  ],
  [{ endsAtMs: Date.UTC(2030, 0, 9) }, [{ notAfterMs: Date.UTC(2030, 0, 9) }]],
  [{ weekdays: 0b1100000 }, []],
  [{ dayStart: 1320, dayEnd: 360 }, []],
])(
  'a lost narrowing to %j leaves the grants %j',
  async (limits, expectedGrants) => {
    const narrowing = {
      shareId: sharedGate.shareId,
      minSeq: 2,
      expiresAtMs: server.clock.getTimeMs() + DAY_MS,
      role: 'staff',
      startsAtMs: null,
      endsAtMs: null,
      weekdays: null,
      dayStart: null,
      dayEnd: null,
      isBluetoothOnly: false,
      ...limits,
    };

    await returnLostPolicy({ narrowings: [narrowing] });

    const grants = await fetchGrants(sharedGate.member);
    expect(
      grants.map(({ role, accessWindow }) => ({ role, ...accessWindow }))
    ).toMatchObject(expectedGrants);
  }
);
