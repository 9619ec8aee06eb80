import { rateLimits } from '@gatepost/db';
import { createPhoneEvent } from '@gatepost/dev-server/fixtures';
import {
  listActivity,
  signOpenRequest,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { HOUR_MS } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { MAX_EVENTS_PER_ACCOUNT_PER_DAY } from './store-phone-reports.ts';

const server = setUpTestServer();
const timeMs = server.clock.getTimeMs();
let owner, member, gate, shareId;

// The member is one event below the limit.
beforeEach(async () => {
  ({ owner, member, gate, shareId } = await createSharedGate(server));
  await server.context.database.insert(rateLimits).values({
    key: `events:${member.user.id}`,
    requestCount: MAX_EVENTS_PER_ACCOUNT_PER_DAY - 1,
    expiresAt: new Date(timeMs + HOUR_MS),
  });
});

function uploadEvents(events) {
  return member.tryRequest('uploadEvents', { body: { events } });
}

test('an upload past the daily limit is refused whole, so the phone keeps it', async () => {
  const events = [1, 2].map(() => createPhoneEvent(gate.id, timeMs));

  expect(await uploadEvents(events)).toMatchObject({
    code: 'too_many_requests',
  });
  expect(await uploadEvents(events.slice(1))).toEqual({ status: 200 });
  expect(await listActivity(owner, gate.id)).toMatchObject([
    { id: events[1].id },
  ]);
});

test("a revoked member's refused opens count toward the daily limit", async () => {
  await owner.sendRequest('revokeShare', { params: { id: shareId } });

  for (let index = 0; index < 3; index += 1) {
    expect(
      await member.tryRequest(
        'openGate',
        signOpenRequest(member, gate.id, timeMs)
      )
    ).toMatchObject({ status: 403, code: 'revoked' });
  }

  expect(await listActivity(owner, gate.id)).toHaveLength(1);
});
