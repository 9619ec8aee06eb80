import { grants, restoreMarker } from '@gatepost/db';
import {
  createPendingShare,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  fetchGrants,
  fetchPolicy,
} from '@gatepost/dev-server/shared-gate';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** Writes the row again in another transaction, as a restore does. */
async function copyMarker() {
  const { database } = server.context;
  const rows = await database.delete(restoreMarker).returning();
  await database.insert(restoreMarker).values(rows);
}

async function startAnotherInstance() {
  const { databaseUrl, clock, signingKey } = server;
  const instance = await startDevServer({ databaseUrl, clock, signingKey });
  await instance.stopServer();
}

test.each([
  {
    start: 'a restart',
    isRestored: false,
    expectedDurationMs: DAY_MS - 15 * MINUTE_MS,
  },
  { start: 'a restore', isRestored: true, expectedDurationMs: 7 * DAY_MS },
])(
  'a revocation after $start covers every grant that can exist',
  async ({ isRestored, expectedDurationMs }) => {
    const sharedGate = await createSharedGate(server);
    const { owner, member, shareId } = sharedGate;
    const { clock } = server;
    await fetchGrants(member);
    clock.shiftTime(6 * DAY_MS);

    if (isRestored) await copyMarker();
    await startAnotherInstance();
    await owner.sendRequest('revokeShare', { params: { id: shareId } });

    expect((await fetchPolicy(sharedGate)).revocations).toEqual([
      { id: shareId, expiresAtMs: clock.getTimeMs() + expectedDurationMs },
    ]);
  }
);

test.each([0, 30])(
  'a revocation covers a grant that the backup lacks, of a share that starts in %i days',
  async (dayCount) => {
    const startsAtMs = server.clock.getTimeMs() + dayCount * DAY_MS;
    const sharedGate = await createSharedGate(server, {
      startsAt: new Date(startsAtMs).toISOString(),
    });
    const { owner, member, shareId } = sharedGate;
    const [grant] = await fetchGrants(member);
    await server.context.database.delete(grants);
    await copyMarker();
    await startAnotherInstance();

    await owner.sendRequest('revokeShare', { params: { id: shareId } });

    expect((await fetchPolicy(sharedGate)).revocations).toEqual([
      { id: shareId, expiresAtMs: grant.accessWindow.notAfterMs },
    ]);
  }
);

test("signing out an owner's phone covers a grant that the backup lacks", async () => {
  const sharedGate = await createSharedGate(server);
  const { owner } = sharedGate;
  const { device } = await signInAccount(server, { email: owner.user.email });
  await copyMarker();
  await startAnotherInstance();

  await owner.sendRequest('revokeDevice', { params: { id: device.id } });

  expect((await fetchPolicy(sharedGate)).revocations).toEqual([
    { id: device.id, expiresAtMs: server.clock.getTimeMs() + 7 * DAY_MS },
  ]);
});

test('revoking a share that was pending in the backup waits for the controller', async () => {
  const { owner, gate } = await createSharedGate(server);
  const { share } = await createPendingShare(owner, gate.id);
  await copyMarker();
  await startAnotherInstance();

  expect(
    await owner.sendRequest('revokeShare', { params: { id: share.id } })
  ).toMatchObject({ share: { revocation: { isDelivered: false } } });
  expect(await fetchPolicy({ owner, gate })).toMatchObject({
    revocations: [{ id: share.id }],
  });
});
