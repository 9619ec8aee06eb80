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
import { recordServerFailure } from './store-phone-reports.ts';

const SHARE_AGE_MS = 100 * DAY_MS;

const server = setUpTestServer();
const timeMs = server.clock.getTimeMs();
let owner, member, gate, params, shareId;

beforeEach(async () => {
  server.clock.shiftTime(timeMs - SHARE_AGE_MS - server.clock.getTimeMs());
  ({ owner, member, gate, params, shareId } = await createSharedGate(server));
  server.clock.shiftTime(SHARE_AGE_MS);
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

test.each([
  ['the phone', (uploads) => uploads],
  ['the controller', (uploads) => uploads.toReversed()],
])(
  'three denials count as three when %s uploads first',
  async (_name, orderUploads) => {
    const denials = [50, 20, 1].map((count) =>
      createEvent(count * MINUTE_MS, { result: 'denied', reason: 'revoked' })
    );
    const uploads = [
      ...denials.map((denial) => () => uploadEvents([denial])),
      () => storeEntries([createEntry(denials[0], { count: 3 })]),
    ];
    for (const runUpload of orderUploads(uploads)) await runUpload();

    expect((await fetchPage()).events).toMatchObject([
      { count: 3, isConfirmed: true },
    ]);
  }
);

test.each([
  ['a later retry', 0, ['opened', 'timeout']],
  ['that request', 59_000, ['opened']],
])(
  'a timeout is listed only if it fired no relay: pulse by %s',
  async (_name, pulseAgeMs, expectedResults) => {
    const opened = createEvent(pulseAgeMs);
    for (const ageMs of [60_000, 30_000]) {
      const timeout = createEvent(ageMs, {
        id: opened.id,
        result: 'timeout',
        shareId,
      });
      await uploadEvents([timeout]);
      await recordServerFailure(
        server.context,
        member.user.id,
        timeout,
        timeMs - ageMs + 8000
      );
    }
    await storeEntries([createEntry(opened)]);

    expect((await fetchPage()).events).toMatchObject(
      expectedResults.map((result) => ({ result, isConfirmed: true }))
    );
  }
);

test('a gap of unknown size keeps the count 0', async () => {
  await storeEntries([
    { type: 'gap', gapId: randomUUID(), occurredAtMs: timeMs, count: 0 },
  ]);
  expect((await fetchPage()).events).toMatchObject([{ kind: 'gap', count: 0 }]);
});

test("a phone's report is unconfirmed until the controller's arrives", async () => {
  const event = createEvent(0);
  await uploadEvents([event]);
  expect((await fetchPage()).events).toMatchObject([{ isConfirmed: false }]);
  await storeEntries([createEntry(event)]);
  expect((await fetchPage()).events).toMatchObject([{ isConfirmed: true }]);
});

test('an entry that is reported again gains didNotMove and its corrected time', async () => {
  const event = createEvent(HOUR_MS, { action: 'toggle' });
  const entry = createEntry(event, { occurredAtMs: timeMs - 70 * MINUTE_MS });
  const markedEntry = { ...entry, didNotMove: true };
  await uploadEvents([event]);
  for (const version of [
    entry,
    markedEntry,
    { ...markedEntry, correctedAtMs: timeMs - HOUR_MS },
    markedEntry,
    entry,
  ])
    await storeEntries([version]);

  expect((await fetchPage()).events).toMatchObject([
    { action: 'toggle', didNotMove: true, occurredAt: event.occurredAt },
  ]);
});

test.each([
  ['unset', { result: 'denied', reason: 'clock_unset' }, -3 * DAY_MS],
  ['a year ahead', {}, 365 * DAY_MS],
])(
  'an entry of a clock that is %s is uncertain until the phone dates it',
  async (_name, fields, clockErrorMs) => {
    const event = createEvent(HOUR_MS, fields);
    const entry = createEntry(event, { occurredAtMs: timeMs + clockErrorMs });
    await storeEntries([entry]);
    expect((await fetchPage()).events).toMatchObject([
      { isTimeUncertain: true },
    ]);

    await uploadEvents([event]);
    await storeEntries([entry]);

    expect((await fetchPage()).events).toMatchObject([
      {
        source: 'controller',
        isTimeUncertain: false,
        occurredAt: event.occurredAt,
      },
    ]);
  }
);

test('a phone cannot date an uncertain entry before its lower bound', async () => {
  const event = createEvent(9 * DAY_MS, {
    result: 'denied',
    reason: 'clock_unset',
  });
  await uploadEvents([event]);
  await storeEntries([createEntry(event, { occurredAtMs: timeMs - DAY_MS })]);
  expect((await fetchPage()).events).toMatchObject([{ isTimeUncertain: true }]);
});

async function fetchStatuses(events, account = member) {
  const { results } = await uploadEvents(events, account);
  return results.map(({ status }) => status);
}

test('an opening outside every grant of a revoked share is rejected', async () => {
  await owner.sendRequest('revokeShare', { params: { id: shareId } });
  server.clock.shiftTime(60 * DAY_MS);

  expect(
    await fetchStatuses([
      createEvent(-60 * DAY_MS, { userVerified: true }),
      createEvent(0, { occurredAt: '2020-01-01T00:00:00Z' }),
      createEvent(-6 * DAY_MS),
      createEvent(-60 * DAY_MS, { result: 'denied', reason: 'revoked' }),
    ])
  ).toEqual(['rejected', 'rejected', 'accepted', 'accepted']);
});

test("an opening outside the share's hours is rejected, unless it can predate an edit", async () => {
  const hours = { dayStart: 8 * 60, dayEnd: 18 * 60 };
  const worker = await signInAccount(server);
  await shareGate(owner, gate.id, worker, hours);
  await owner.sendRequest('updateShare', {
    params: { id: shareId },
    body: hours,
  });
  server.clock.shiftTime(10 * DAY_MS);
  const events = [1, 12, 8 * 24 + 12].map((hourCount) =>
    createEvent(-hourCount * HOUR_MS)
  );

  expect(await fetchStatuses(events, worker)).toEqual([
    'accepted',
    'rejected',
    'rejected',
  ]);
  expect(await fetchStatuses(events)).toEqual([
    'accepted',
    'accepted',
    'rejected',
  ]);
});

test('listPeople distinguishes members with the same label', async () => {
  await shareGate(
    owner,
    gate.id,
    await signInAccount(server, { displayName: 'Ines' })
  );
  const { people } = await owner.sendRequest('listPeople', { params });
  expect(people.map(({ label, name }) => `${label} ${name}`).sort()).toEqual([
    'Guest Ines',
    'Guest Marek',
    'Olive Olive',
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
    await fetchIds({ firstDate: '2029-10-27', lastDate: '2029-10-28' })
  ).toEqual(getIds(events.slice(1)));
  expect(await fetchIds({ firstDate: '2029-10-28' })).toEqual(
    getIds(events.slice(0, 3))
  );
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
