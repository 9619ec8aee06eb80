import { eventReports, gates, shares } from '@gatepost/db';
import {
  createPendingShare,
  createPhoneEvent,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  acknowledgePolicy,
  createSharedGate,
  fetchGrants,
} from '@gatepost/dev-server/shared-gate';
import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { eq, sql } from 'drizzle-orm';
import { runRetention, startRetention } from './retention.ts';

const server = setUpTestServer();

async function createUsedGate(shareSettings = {}) {
  const sharedGate = await createSharedGate(server, shareSettings);
  const events = [
    createPhoneEvent(sharedGate.gate.id, server.clock.getTimeMs()),
  ];
  await sharedGate.member.sendRequest('uploadEvents', { body: { events } });
  return sharedGate;
}

async function runRetentionAfter(durationMs) {
  server.clock.shiftTime(durationMs);
  await runRetention(server.context);
}

async function countRows({ id }) {
  const { database } = server.context;
  return {
    gateCount: await database.$count(gates, eq(gates.id, id)),
    shareCount: await database.$count(shares, eq(shares.gateId, id)),
    eventCount: await database.$count(
      eventReports,
      eq(eventReports.gateId, id)
    ),
  };
}

test("a removed gate's events are deleted after 30 days, and no other gate's", async () => {
  const removed = await createUsedGate();
  const kept = await createUsedGate();
  await removed.owner.sendRequest('removeGate', { params: removed.params });

  await runRetentionAfter(30 * DAY_MS - HOUR_MS);
  expect(await countRows(removed.gate)).toMatchObject({ eventCount: 1 });

  await runRetentionAfter(HOUR_MS);
  expect(await countRows(removed.gate)).toEqual({
    gateCount: 1,
    shareCount: 0,
    eventCount: 0,
  });

  await acknowledgePolicy(removed);
  await runRetentionAfter(HOUR_MS);
  expect(await countRows(removed.gate)).toMatchObject({ gateCount: 0 });
  expect(await countRows(kept.gate)).toEqual({
    gateCount: 1,
    shareCount: 1,
    eventCount: 1,
  });
});

test("a deleted account's events are all deleted by the next run", async () => {
  const { owner, gate } = await createUsedGate();
  await server.context.database.execute(sql`
    insert into event_reports (gate_id, user_id, id, source, result, occurred_at)
    select ${gate.id}, ${owner.user.id}, gen_random_uuid(), 'phone', 'opened', 'epoch'
    from generate_series(1, 6000)`);
  await owner.sendRequest('deleteAccount');

  await runRetentionAfter(HOUR_MS);

  expect(await countRows(gate)).toMatchObject({ eventCount: 0 });
});

test('an ended share keeps labelling Activity, and an unused link is deleted', async () => {
  const endsAt = new Date(server.clock.getTimeMs() + DAY_MS).toISOString();
  const { owner, gate, params } = await createUsedGate({
    label: 'Plumber',
    endsAt,
  });
  const { share } = await createPendingShare(owner, gate.id);

  await runRetentionAfter(8 * DAY_MS);
  expect(
    await owner.sendRequest('replaceShareLink', { params: { id: share.id } })
  ).toMatchObject({ share: { status: 'pending' } });
  await runRetentionAfter(100 * DAY_MS);

  expect(
    await server.context.database
      .select()
      .from(shares)
      .where(eq(shares.gateId, gate.id))
  ).toMatchObject([{ label: 'Plumber', status: 'expired' }]);
  expect(await owner.sendRequest('listEvents', { params })).toMatchObject({
    events: [{ label: 'Plumber' }],
  });
});

test('a signed-out device is listed as revoked until its grants expire, and deleted after 30 days', async () => {
  const { member } = await createUsedGate();
  await fetchGrants(member);
  await member.sendRequest('endSession');

  await runRetentionAfter(6 * DAY_MS);
  expect(await dumpTables(server.context.database)).toContain(
    `"subject_id":"${member.device.id}"`
  );
  await runRetentionAfter(24 * DAY_MS);
  expect(await dumpTables(server.context.database)).not.toContain(
    member.device.id
  );
});

describe('scheduling', () => {
  const idleServer = setUpTestServer();

  test('one of several instances runs retention each hour', async () => {
    let runCount = 0;
    const logger = { info: () => (runCount += 1) };

    /** Fires the first timer of three instances whose clocks read `timeMs`. */
    async function pollAllInstances(timeMs) {
      const callbacks = [];
      const clock = {
        getTimeMs: () => timeMs,
        setTimer(callback) {
          callbacks.push(callback);
          return () => undefined;
        },
      };
      const tasks = [1, 2, 3].map(() =>
        startRetention({ ...idleServer.context, clock, logger })
      );
      for (const callback of callbacks) callback();
      await Promise.all(tasks.map((task) => task.stopTask()));
    }

    await pollAllInstances(0);
    await pollAllInstances(HOUR_MS - 1);
    expect(runCount).toBe(1);
    await pollAllInstances(HOUR_MS);
    expect(runCount).toBe(2);
  });
});
