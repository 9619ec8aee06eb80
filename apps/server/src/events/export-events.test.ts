import { randomUUID } from 'node:crypto';
import { createPhoneEvent } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { DAY_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { storeControllerReports } from './store-controller-reports.ts';

const HEADER =
  'Time,Time zone,Person,Account name,Result,Method,Reason,Count,Face confirmed,Notes';

const server = setUpTestServer();
const timeMs = server.clock.getTimeMs();

async function exportLines({ owner, params }, query = {}) {
  const text = await owner.sendRequest('exportEvents', { params, query });
  return text.split('\r\n').slice(0, -1);
}

test.each([
  ['America/New_York', '2030-01-07 07:00:00,UTC-05:00'],
  ['+05:30', '2030-01-07 17:30:00,UTC+05:30'],
])(
  'each kind of event is one row, with its time in %s',
  async (timeZone, expectedTime) => {
    const sharedGate = await createSharedGate(server, { label: 'Zoë, "Z"' });
    const { owner, member, gate, params, shareId } = sharedGate;
    await owner.sendRequest('updateGate', { params, body: { timeZone } });
    const entries = [
      { userVerified: true },
      { action: 'toggle', didNotMove: true },
      { action: 'close' },
      { action: 'stop', isTimeUncertain: true },
      { result: 'denied', reason: 'already_open' },
      { result: 'denied', reason: 'outside_window', count: 3 },
      { type: 'gap', gapId: randomUUID(), count: 0 },
    ].map((fields) => ({
      ...createPhoneEvent(gate.id, timeMs, { shareId }),
      type: 'attempt',
      requestId: randomUUID(),
      userId: member.user.id,
      occurredAtMs: timeMs,
      count: 1,
      ...fields,
    }));
    for (const entry of entries) {
      await storeControllerReports(server.context, [
        {
          controllerId: gate.controllerId,
          gateId: gate.id,
          issuedAtMs: timeMs,
          entries: [entry],
        },
      ]);
    }
    await owner.sendRequest('uploadEvents', {
      body: {
        events: [createPhoneEvent(gate.id, timeMs, { method: 'voice' })],
      },
    });

    const person = `${expectedTime},"Zoë, ""Z""",Marek`;
    expect(await exportLines(sharedGate)).toEqual([
      HEADER,
      `${expectedTime},Olive,Olive,Opened,Voice,,1,No,Reported only by the phone.`,
      `${expectedTime},,,Not recorded,,,,No,The controller's log lost events.`,
      `${person},Denied,Bluetooth,outside window,3,No,`,
      `${person},No change,Bluetooth,already open,1,No,`,
      `${person},Stopped,Bluetooth,,1,No,The time is uncertain: the gate's clock was wrong.`,
      `${person},Closed,Bluetooth,,1,No,`,
      `${person},Opened or closed,Bluetooth,,1,No,It did not move.`,
      `${person},Opened,Bluetooth,,1,Yes,`,
    ]);
  }
);

test.each([
  '=1+1',
  '+44 7700',
  '-A1',
  '@SUM(A1)',
  '＝1+1',
  '007',
  '1/2',
  '1e5',
  'TRUE',
  '5 May',
  'March 2027',
])('the label %s stays text', async (label) => {
  const sharedGate = await createSharedGate(server, { label });
  const events = [createPhoneEvent(sharedGate.gate.id, timeMs)];
  await sharedGate.member.sendRequest('uploadEvents', { body: { events } });
  expect((await exportLines(sharedGate))[1].split(',')[2]).toBe(`'${label}`);
});

test("the export spans batches without a repeated row, and takes the list's filters", async () => {
  const sharedGate = await createSharedGate(server);
  const { owner, member, gate } = sharedGate;
  for (const dayCount of [0, 1, 2]) {
    const events = Array.from({ length: 400 }, () =>
      createPhoneEvent(gate.id, timeMs - dayCount * DAY_MS)
    );
    await owner.sendRequest('uploadEvents', { body: { events } });
  }

  expect(await exportLines(sharedGate)).toHaveLength(1 + 1200);
  expect(
    await exportLines(sharedGate, {
      firstDate: '2030-01-05',
      lastDate: '2030-01-06',
    })
  ).toHaveLength(1 + 800);
  expect(await exportLines(sharedGate, { userId: member.user.id })).toEqual([
    HEADER,
  ]);
});
