import { randomUUID } from 'node:crypto';
import {
  createPhoneEvent,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { storeControllerReports } from './store-controller-reports.ts';

const server = setUpTestServer();
const timeMs = server.clock.getTimeMs();
let owner, member, gate, params, shareId;

beforeEach(async () => {
  ({ owner, member, gate, params, shareId } = await createSharedGate(server));
});

function createEvent(ageMs, fields = {}) {
  return createPhoneEvent(gate.id, timeMs - ageMs, fields);
}

function uploadEvents(events, account = member) {
  return account.sendRequest('uploadEvents', { body: { events } });
}

/** The controller's log entry for the member's `event`. */
function createEntry(event, fields = {}) {
  const occurredAtMs = Date.parse(event.occurredAt);
  return {
    ...event,
    type: 'attempt',
    requestId: event.id,
    userId: member.user.id,
    shareId,
    count: 1,
    occurredAtMs,
    ...fields,
  };
}

function storeEntries(entries, controllerId = gate.controllerId) {
  return storeControllerReports(server.context, [
    { controllerId, gateId: gate.id, issuedAtMs: timeMs, entries },
  ]);
}

function fetchPage(query = {}) {
  return owner.sendRequest('listEvents', { params, query });
}

async function fetchIds(query = {}) {
  const { events, nextCursor: cursor } = await fetchPage(query);
  return [
    ...getIds(events),
    ...(cursor ? await fetchIds({ ...query, cursor }) : []),
  ];
}

function getIds(events) {
  return events.map(({ id }) => id);
}

test('concurrent and repeated reports of one open give one event', async () => {
  const event = createEvent(MINUTE_MS, { method: 'voice', userVerified: true });
  await Promise.all(
    [1, 2, 3].flatMap(() => [
      uploadEvents([event]),
      storeEntries([createEntry(event)]),
    ])
  );

  expect(await fetchPage()).toMatchObject({
    events: [
      {
        id: event.id,
        source: 'controller',
        label: 'Guest',
        method: 'voice',
        userVerified: true,
      },
    ],
    collectedAt: new Date(timeMs).toISOString(),
  });
});

test('a hidden open returns when the report that hid it is matched', async () => {
  const [first, second] = [createEvent(4000), createEvent(0)];
  await uploadEvents([first]);
  await storeEntries([createEntry(second)]);
  expect(await fetchIds()).toEqual([second.id]);

  await uploadEvents([{ ...createEvent(HOUR_MS), id: second.id }]);
  expect(await fetchIds()).toEqual([second.id, first.id]);
});

test('a later pulse that reuses a requestId is its own event, once', async () => {
  const entry = createEntry(createEvent(DAY_MS));
  const laterEntry = { ...entry, occurredAtMs: timeMs };
  await storeEntries([entry]);
  await storeEntries([laterEntry]);
  await storeEntries([entry, laterEntry]);

  expect(await fetchIds()).toEqual([expect.any(String), entry.id]);
});

test('repeated denials and gaps show their highest count', async () => {
  const denial = createEvent(0, { result: 'denied', reason: 'revoked' });
  const gap = {
    type: 'gap',
    gapId: randomUUID(),
    occurredAtMs: timeMs - DAY_MS,
  };
  for (const count of [2, 7, 3])
    await storeEntries([createEntry(denial, { count }), { ...gap, count }]);

  expect((await fetchPage()).events).toMatchObject([
    { kind: 'attempt', reason: 'revoked', count: 7 },
    { kind: 'gap', userId: null, label: null, count: 7 },
  ]);
});

test("another controller's batch writes nothing", async () => {
  await storeEntries([createEntry(createEvent(0))], 'GP-OTHER');
  expect(await fetchPage()).toEqual({
    events: [],
    nextCursor: null,
    collectedAt: null,
  });
});

test("only an open advances a share's last use", async () => {
  const latestOpen = createEvent(HOUR_MS);
  await uploadEvents([latestOpen, createEvent(0, { result: 'denied' })]);
  await storeEntries([createEntry(createEvent(DAY_MS))]);

  expect(await owner.sendRequest('listShares', { params })).toMatchObject({
    shares: [{ lastUsedAt: latestOpen.occurredAt }],
  });
});

test('a phone cannot report as another person, as the controller or in the future', async () => {
  const otherShareId = await shareGate(
    owner,
    gate.id,
    await signInAccount(server),
    { label: 'Cleaner' }
  );
  await uploadEvents([
    {
      ...createEvent(-DAY_MS),
      shareId: otherShareId,
      userId: owner.user.id,
      source: 'controller',
    },
  ]);

  expect((await fetchPage()).events).toMatchObject([
    {
      userId: member.user.id,
      shareId,
      label: 'Guest',
      source: 'phone',
      occurredAt: new Date(timeMs).toISOString(),
    },
  ]);
});

test("a revoked member's queued events still arrive", async () => {
  const event = createEvent(HOUR_MS);
  await owner.sendRequest('revokeShare', { params: { id: shareId } });
  await uploadEvents([event]);
  await uploadEvents([createEvent(0)], await signInAccount(server));
  expect(await fetchIds()).toEqual([event.id]);
});

test('the cursor neither skips nor repeats events that share a timestamp', async () => {
  const events = Array.from({ length: 120 }, () => createEvent(0));
  await uploadEvents(events);
  expect((await fetchIds()).sort()).toEqual(getIds(events).sort());
});

test('the cursor neither skips nor repeats when events arrive late or move', async () => {
  const events = Array.from({ length: 60 }, (_, index) =>
    createEvent((index + 1) * MINUTE_MS)
  );
  await uploadEvents(events);
  const firstPage = await fetchPage();

  const [newEvent, lateEvent] = [createEvent(0), createEvent(2 * DAY_MS)];
  await uploadEvents([newEvent, lateEvent]);
  // The controller's times move one event each way across the cursor.
  await storeEntries([
    createEntry(events[0], { occurredAtMs: timeMs - DAY_MS }),
    createEntry(events[59], { occurredAtMs: timeMs - 1000 }),
  ]);

  const laterIds = await fetchIds({ cursor: firstPage.nextCursor });
  expect([...getIds(firstPage.events), ...laterIds]).toEqual(
    getIds([...events, lateEvent])
  );
  expect(await fetchIds()).toEqual(
    getIds([newEvent, events[59], ...events.slice(1, 59), events[0], lateEvent])
  );
});

test('the person filter applies across pages', async () => {
  const ownerEvents = [1, 3, 5].map((count) => createEvent(count * MINUTE_MS));
  await uploadEvents(ownerEvents, owner);
  await uploadEvents([2, 4].map((count) => createEvent(count * MINUTE_MS)));

  expect(await fetchIds({ userId: owner.user.id, limit: 2 })).toEqual(
    getIds(ownerEvents)
  );
  expect((await fetchPage({ limit: 2 })).events).toMatchObject([
    { label: 'Olive' },
    { label: 'Guest' },
  ]);
});

test("the date filter covers the gate's day, also one of 25 hours", async () => {
  const events = [
    '2029-10-29T00:00:00Z',
    '2029-10-28T23:59:59.999Z',
    '2029-10-27T23:00:00Z',
    '2029-10-27T22:59:59.999Z',
  ].map((occurredAt) => createEvent(0, { occurredAt }));
  await uploadEvents(events);

  const expectedIds = getIds(events.slice(1, 3));
  expect(await fetchIds({ date: '2029-10-28' })).toEqual(expectedIds);
  expect(
    await fetchIds({
      from: '2029-10-28T00:00:00+01:00',
      to: '2029-10-29T00:00:00Z',
    })
  ).toEqual(expectedIds);
});

test.each([
  ['cursor', 'abc'],
  ['userId', "' or 1=1"],
  ['date', '2029-02-30'],
  ['date', '9999-12-31'],
  ['limit', 51],
])('an invalid %s is refused', async (field, value) => {
  expect(
    await owner.tryRequest('listEvents', { params, query: { [field]: value } })
  ).toMatchObject({
    status: 400,
    message: expect.stringMatching(`^${field}: `),
  });
});
