import { randomUUID } from 'node:crypto';
import { createGate, signInAccount } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { beforeAll, expect, test } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { createOpenStateLoader } from '../opens/open-state.ts';
import { findRelatedReports } from './report-statements.ts';

const server = setUpTestServer();
let owner, gateId;

// The average user has one report, so the planner expects the same of the owner.
beforeAll(async () => {
  owner = await signInAccount(server);
  gateId = (await createGate(server, owner)).id;
  await server.context.database.execute(sql`
    insert into event_reports (gate_id, user_id, id, source, result, occurred_at)
    select ${gateId},
      case when row_index <= 500 then ${owner.user.id} else md5(row_index::text)::uuid end,
      md5(row_index::text)::uuid, 'controller', 'opened', to_timestamp(row_index * 60)
    from generate_series(1, 5000) as row_index`);
  await server.context.database.execute(sql`analyze event_reports`);
});

async function countReadReports(transaction) {
  const { rows } = await transaction.execute(sql`
    select seq_tup_read + idx_tup_fetch as row_count
    from pg_stat_xact_user_tables where relname = 'event_reports'`);
  return Number(rows[0].row_count);
}

test.each([
  [
    'an open',
    (transaction) =>
      createOpenStateLoader(transaction)({
        userId: owner.user.id,
        gateId,
        requestId: randomUUID(),
      }),
  ],
  [
    'a new report',
    (transaction) =>
      findRelatedReports(transaction, [
        {
          gateId,
          userId: owner.user.id,
          id: randomUUID(),
          occurredAt: new Date(),
        },
      ]),
  ],
])("%s reads none of its user's earlier reports", (_name, runLookup) =>
  server.context.database.transaction(async (transaction) => {
    const initialCount = await countReadReports(transaction);
    await runLookup(transaction);
    expect((await countReadReports(transaction)) - initialCount).toBe(0);
  })
);
