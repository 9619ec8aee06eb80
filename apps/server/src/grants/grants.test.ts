import { randomBytes, randomUUID } from 'node:crypto';
import { devices, grants } from '@gatepost/db';
import { createGate, signInAccount } from '@gatepost/dev-server/fixtures';
import { raceAtControllerLock } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import {
  DAY_MS,
  decodeBase64Url,
  GRANT_FORMAT,
  isWithinAccessWindow,
  MINUTE_MS,
  verifyDocument,
} from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { MAX_GRANTED_DEVICES_PER_ACCOUNT } from './grant-limits.ts';

const server = setUpTestServer();

function revokeShare({ owner, shareId }) {
  return owner.sendRequest('revokeShare', { params: { id: shareId } });
}

test('a grant is signed for one device, backdated, and valid for 7 days', async () => {
  const { member, controller, gate, shareId } = await createSharedGate(server, {
    role: 'staff',
    weekdays: 31,
    dayStart: 480,
    dayEnd: 1080,
  });
  const { primitives, signer } = server.context;
  const issuedAtMs = server.clock.getTimeMs();
  const notBeforeMs = issuedAtMs - 15 * MINUTE_MS;

  const { gates } = await member.sendRequest('refreshGrants');

  expect(
    verifyDocument(
      GRANT_FORMAT,
      decodeBase64Url(gates[0].grants[0]),
      primitives.createVerifier(signer.publicKey)
    )
  ).toMatchObject({
    controllerId: controller.id,
    gateId: gate.id,
    userId: member.user.id,
    deviceId: member.device.id,
    devicePublicKey: member.deviceSigner.publicKey,
    shareId,
    role: 'staff',
    seq: gate.seq,
    issuedAtMs,
    accessWindow: {
      notBeforeMs,
      notAfterMs: notBeforeMs + 7 * DAY_MS,
      weekdays: 31,
      dayStart: 480,
      dayEnd: 1080,
    },
  });
});

test("a future share's grant covers its dates, across a daylight saving change", async () => {
  const startsAt = '2030-03-30T00:00:00Z';
  const endsAt = '2030-04-02T00:00:00Z';
  const { member } = await createSharedGate(server, {
    startsAt,
    endsAt,
    dayStart: 480,
    dayEnd: 1080,
  });

  const [{ accessWindow }] = await fetchGrants(member);

  expect(accessWindow).toMatchObject({
    notBeforeMs: Date.parse(startsAt),
    notAfterMs: Date.parse(endsAt),
  });
  expect(
    isWithinAccessWindow(accessWindow, Date.parse('2030-03-30T07:00:00Z'))
  ).toBe(false);
  expect(
    isWithinAccessWindow(accessWindow, Date.parse('2030-04-01T07:00:00Z'))
  ).toBe(true);
});

test('a second phone gets every gate, and gateIds narrows a refresh', async () => {
  const { member, gate } = await createSharedGate(server);
  await createGate(server, member);
  const secondPhone = await signInAccount(server, { email: member.user.email });

  expect(
    (await fetchGrants(secondPhone)).map(({ role }) => role).sort()
  ).toEqual(['guest', 'owner']);
  expect(
    await member.sendRequest('refreshGrants', { body: { gateIds: [gate.id] } })
  ).toMatchObject({ gates: [{ gateId: gate.id }] });
});

test("a revocation lasts until the share's latest grant expires", async () => {
  const sharedGate = await createSharedGate(server);
  const { member, shareId } = sharedGate;
  const secondPhone = await signInAccount(server, { email: member.user.email });
  await fetchGrants(member);
  server.clock.shiftTime(2 * DAY_MS);
  const [{ accessWindow }] = await fetchGrants(secondPhone);
  // A server whose clock is set back issues a grant that expires earlier.
  server.clock.shiftTime(-DAY_MS);
  await fetchGrants(secondPhone);

  await revokeShare(sharedGate);

  expect((await fetchPolicy(sharedGate)).revocations).toEqual([
    { id: shareId, expiresAtMs: accessWindow.notAfterMs },
  ]);
});

describe('a refresh that races with a revocation', () => {
  function raceRequests({ controller }, requests) {
    return raceAtControllerLock(
      server.context.database,
      controller.id,
      requests
    );
  }

  test('issues nothing if the revocation gets the lock first', async () => {
    const sharedGate = await createSharedGate(server);
    const [, issuedGrants] = await raceRequests(sharedGate, [
      () => revokeShare(sharedGate),
      () => fetchGrants(sharedGate.member),
    ]);
    expect(issuedGrants).toEqual([]);
  });

  test.each([
    ['Revoke', 'shareId', revokeShare],
    [
      'Leave',
      'shareId',
      ({ member, params }) => member.sendRequest('leaveGate', { params }),
    ],
    ['sign-out', 'deviceId', ({ member }) => member.sendRequest('endSession')],
    [
      'account deletion',
      'deviceId',
      ({ member }) => member.sendRequest('deleteAccount'),
    ],
  ])(
    'has its grant covered by a %s that waited',
    async (_action, idField, revokeAccess) => {
      const sharedGate = await createSharedGate(server);
      const [[grant]] = await raceRequests(sharedGate, [
        () => fetchGrants(sharedGate.member),
        () => revokeAccess(sharedGate),
      ]);
      expect((await fetchPolicy(sharedGate)).revocations).toContainEqual({
        id: grant[idField],
        expiresAtMs: grant.accessWindow.notAfterMs,
      });
    }
  );

  test('is refused if its sign-out gets the lock first', async () => {
    const sharedGate = await createSharedGate(server);
    const { member } = sharedGate;
    await fetchGrants(member);
    const outcomes = await raceRequests(sharedGate, [
      () => member.tryRequest('endSession'),
      () => member.tryRequest('refreshGrants'),
    ]);
    expect(outcomes).toMatchObject([{ status: 204 }, { status: 401 }]);
  });
});

describe('the limit on granted devices', () => {
  async function insertGrantedDevices(deviceCount, userId, gateId, shareId) {
    const { database } = server.context;
    const now = new Date(server.clock.getTimeMs());
    const notAfter = new Date(now.getTime() + DAY_MS);
    const ids = Array.from({ length: deviceCount }, () => randomUUID());
    await database.insert(devices).values(
      ids.map((id) => ({
        id,
        userId,
        publicKey: randomBytes(32),
        name: 'Phone',
        createdAt: now,
        revokedAt: now,
      }))
    );
    await database.insert(grants).values(
      ids.map((deviceId) => ({
        deviceId,
        gateId,
        shareId,
        seq: 1,
        issuedAt: now,
        notAfter,
      }))
    );
  }

  test("withholds a member's grants from a new device until older ones expire, and never an owner's", async () => {
    const { member, gate, shareId } = await createSharedGate(server);
    await createGate(server, member);
    await insertGrantedDevices(
      MAX_GRANTED_DEVICES_PER_ACCOUNT - 1,
      member.user.id,
      gate.id,
      shareId
    );
    const newPhone = await signInAccount(server, { email: member.user.email });
    const until = new Date(server.clock.getTimeMs() + DAY_MS).toISOString();

    expect(
      await newPhone.sendRequest('refreshGrants', {
        body: { gateIds: [gate.id] },
      })
    ).toMatchObject({
      gates: [
        {
          grants: [],
          isLimitReached: true,
          grantRefusal: { reason: 'device_limit', until },
        },
      ],
    });
    expect(await fetchGrants(newPhone)).toMatchObject([{ role: 'owner' }]);
    expect(await fetchGrants(member)).toHaveLength(2);
    server.clock.shiftTime(DAY_MS);
    expect(await fetchGrants(newPhone)).toHaveLength(2);
  });
});
