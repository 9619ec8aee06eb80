import { extractShareToken } from '@gatepost/api-schema';
import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { loadRecordedSystem } from './recorded-system.ts';

const OFFLINE = { isAirplaneMode: true };
const OUT_OF_RANGE = { isBluetoothOn: false };

// Olivia owns Front gate. Max cleans on weekdays, the lodger's share is revoked,
// her sister's link is unused, and Olivia has signed out a lost phone. The last
// two opens are queued on the phones and in the controller's journal.
describe('the data of release 1.0.0', () => {
  const RECORDED_EVENTS = [
    { label: 'Olivia', method: 'ble', result: 'opened' },
    { label: 'Cleaner', method: 'voice', result: 'opened' },
    { label: 'Olivia', method: 'internet', result: 'opened' },
    { label: 'Lodger', method: 'ble', result: 'opened', userVerified: true },
  ];
  const ROW_COUNTS = {
    users: 3,
    devices: 4,
    places: 2,
    controllers: 1,
    gates: 1,
    gate_policies: 1,
    shares: 3,
    grants: 4,
    revocations: 2,
    event_reports: 4,
  };

  let system;
  beforeEach(async () => {
    system = await loadRecordedSystem('1.0.0');
  });
  afterEach(() => system.stopSystem());

  function openGate({ client }) {
    return system.clock.runUntilSettled(client.openGate(system.gateId));
  }

  async function listEvents({ client }) {
    const input = { params: { id: system.gateId }, query: {} };
    return (await client.sendRequest('listEvents', input)).events;
  }

  test('keeps every database row through the migrations', async () => {
    const selectTables = () =>
      Array.fromAsync(Object.keys(ROW_COUNTS), system.selectRows);
    const recordedTables = await selectTables();

    await system.startServer();

    const tables = await selectTables();
    expect(tables.map(({ length }) => length)).toEqual(
      Object.values(ROW_COUNTS)
    );
    expect(tables).toEqual(
      recordedTables.map((rows) =>
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row)))
      )
    );
  });

  test('keeps sessions, shares and the unused link valid', async () => {
    await system.startServer();
    const owner = await system.startPhone('owner');
    const member = await system.startPhone('member');
    const lostPhone = await system.startPhone('lost-phone');

    await member.client.sendRequest('acceptShare', {
      body: { token: extractShareToken(system.pendingLink) },
    });

    const { shares } = await owner.client.sendRequest('listShares', {
      params: { id: system.gateId },
    });
    expect(shares.sort((a, b) => a.label.localeCompare(b.label))).toMatchObject(
      [
        { label: 'Cleaner', status: 'active', weekdays: 31, dayStart: 480 },
        {
          label: 'Lodger',
          status: 'revoked',
          revocation: { isDelivered: true },
        },
        { label: 'Sister', status: 'active', recipientName: 'Max' },
      ]
    );
    await lostPhone.waitForState(
      ({ session }) => session.cause === 'session_ended'
    );
  });

  test.each([
    ['owner', 'Olivia', 3],
    ['member', 'Max', 1],
  ])(
    "loads the %s's phone storage offline",
    async (phoneName, displayName, outboxCount) => {
      await system.startServer();
      const database = system.openPhoneDatabase(phoneName);
      const selectOutbox = () =>
        database.prepare('SELECT kind, key, json FROM outbox').all();
      const recordedOutbox = selectOutbox();
      const { heldShareToken, ...recordedState } = Object.fromEntries(
        database
          .prepare('SELECT key, json FROM documents')
          .all()
          .map(({ key, json }) => [key, JSON.parse(json)])
      );

      const phone = await system.startPhone(phoneName, OFFLINE);

      expect(recordedState).toMatchObject({
        session: { user: { displayName } },
        gates: [{ name: 'Front gate' }],
        voiceSettings: {
          [system.gateId]: { isAllowedWhileLocked: phoneName === 'owner' },
        },
      });
      expect(phone.getState()).toMatchObject({
        ...recordedState,
        heldShareTokens: heldShareToken ? [heldShareToken] : [],
      });
      expect(recordedOutbox).toHaveLength(outboxCount);
      expect(selectOutbox()).toEqual(recordedOutbox);
    }
  );

  test.each([
    ['owner', 'opened', 1],
    ['member', 'opened', 1],
    ['revoked-guest', 'failed', 0],
    ['lost-phone', 'failed', 0],
  ])(
    'with no network, the open of %s ends as %s',
    async (phoneName, status, pulseCount) => {
      await system.startServer();
      const controller = system.startController({ hasEthernet: false });
      const phone = await system.startPhone(phoneName, OFFLINE);

      expect(await openGate(phone)).toMatchObject({ status });

      expect(phone.central.counters.connectionCount).toBeGreaterThan(0);
      expect(controller.pulses).toMatchObject(
        Array(pulseCount).fill({ durationMs: 2000 })
      );
    }
  );

  test('uploads the events that the phones had queued', async () => {
    await system.startServer();
    const member = await system.startPhone('member');
    await member.client.synchronizeState();
    const reportCount = (await system.selectRows('event_reports')).length;
    expect(reportCount).toBe(ROW_COUNTS.event_reports + 1);

    const owner = await system.startPhone('owner');
    await owner.client.synchronizeState();

    expect(await listEvents(owner)).toMatchObject(RECORDED_EVENTS);
  });

  test("uploads the controller's journal, and opens over the internet", async () => {
    await system.startServer();
    const controller = system.startController({ hasEthernet: true });
    await system.clock.advanceUntil(
      async () =>
        (await system.selectRows('event_reports')).length ===
        ROW_COUNTS.event_reports + 2
    );
    const owner = await system.startPhone('owner', OUT_OF_RANGE);
    await owner.client.synchronizeState();
    expect(await listEvents(owner)).toMatchObject(RECORDED_EVENTS);

    expect(await openGate(owner)).toMatchObject({
      status: 'opened',
      transport: 'internet',
    });
    expect(controller.pulses).toHaveLength(1);
  });
});
