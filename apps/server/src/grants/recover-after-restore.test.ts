import { restoreMarker } from '@gatepost/db';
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
    const { databaseUrl, clock, signingKey } = server;
    await fetchGrants(member);
    clock.shiftTime(6 * DAY_MS);

    if (isRestored) await copyMarker();
    await (
      await startDevServer({ databaseUrl, clock, signingKey })
    ).stopServer();
    await owner.sendRequest('revokeShare', { params: { id: shareId } });

    expect((await fetchPolicy(sharedGate)).revocations).toEqual([
      { id: shareId, expiresAtMs: clock.getTimeMs() + expectedDurationMs },
    ]);
  }
);
