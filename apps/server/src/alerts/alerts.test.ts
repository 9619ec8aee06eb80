import { controllers, queuedMails, serviceUptime } from '@gatepost/db';
import {
  createGate,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { fetchGrants } from '@gatepost/dev-server/shared-gate';
import { startTcpProxy } from '@gatepost/dev-server/tcp-proxy';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { eq } from 'drizzle-orm';
import { createLogger } from '../core/logger.ts';
import { sendQueuedMails } from '../mail/mail-queue.ts';
import { confirmReachability, confirmUptime } from './service-uptime.ts';
import { enqueueDueAlerts } from './start-alerts.ts';

const server = setUpTestServer({ logger: createLogger('silent') });

/** Advances the clock, runs the jobs as three instances would, and lists the account's mail. */
async function listMailsAfter(durationMs, { user }, context = server.context) {
  server.clock.shiftTime(durationMs);
  await Promise.all([1, 2, 3].map(() => enqueueDueAlerts(context)));
  await Promise.all([1, 2, 3].map(() => sendQueuedMails(context)));
  await waitUntil(
    async () => (await context.database.$count(queuedMails)) === 0
  );
  return server.inbox.listMessages().filter(({ to }) => to === user.email);
}

async function createGateWithAlert(
  body,
  createScriptedGate = createOnlineGate
) {
  await enqueueDueAlerts(server.context);
  const gate = await createScriptedGate(server, {
    name: 'Garage',
    timeZone: 'Asia/Kolkata',
    capabilities: ['position_sensor'],
  });
  await gate.owner.sendRequest('updateGate', {
    params: { id: gate.gateId },
    body,
  });
  return gate;
}

async function disconnectController({ owner, connection }) {
  connection.socket.close();
  await waitForGate(owner, { online: false });
}

describe('the offline alert', () => {
  test('is sent once for each outage of 30 minutes', async () => {
    const gate = await createGateWithAlert({ hasOfflineAlert: true });
    const { owner } = gate;
    await disconnectController(gate);

    expect(await listMailsAfter(29 * MINUTE_MS, owner)).toEqual([]);
    expect(await listMailsAfter(MINUTE_MS, owner)).toMatchObject([
      {
        subject: 'Garage at Home went offline',
        text: expect.stringContaining('7 January at 17:30'),
      },
    ]);
    expect(await listMailsAfter(DAY_MS, owner)).toHaveLength(1);

    const connection = await gate.controller.connect(server.url);
    await waitForGate(owner, { online: true });
    await disconnectController({ owner, connection });
    expect(await listMailsAfter(30 * MINUTE_MS, owner)).toHaveLength(2);
  });

  test('is off by default, and never sent for a gate without Wi-Fi', async () => {
    const gate = await createOnlineGate(server);
    const { owner } = await createGateWithAlert(
      { hasOfflineAlert: true },
      createOfflineGate
    );
    await disconnectController(gate);
    expect(await listMailsAfter(HOUR_MS, gate.owner)).toEqual([]);
    expect(await listMailsAfter(0, owner)).toEqual([]);
  });

  test("does not count the server's downtime", async () => {
    const gate = await createGateWithAlert({ hasOfflineAlert: true });
    const { database } = server.context;
    await disconnectController(gate);
    await database.transaction(async (transaction) => {
      await transaction
        .update(serviceUptime)
        .set({ confirmedAt: new Date(Date.now() - HOUR_MS) });
      await transaction
        .update(controllers)
        .set({ disconnectedAt: new Date(server.clock.getTimeMs() - HOUR_MS) })
        .where(eq(controllers.claimedBy, gate.owner.user.id));
    });

    expect(await listMailsAfter(0, gate.owner)).toEqual([]);
    expect(await listMailsAfter(29 * MINUTE_MS, gate.owner)).toEqual([]);
    expect(await listMailsAfter(MINUTE_MS, gate.owner)).toHaveLength(1);
  });
});

test('the left-open alert is sent once for each opening, and only for a current position', async () => {
  const gate = await createGateWithAlert({ leftOpenAlertMs: 10 * MINUTE_MS });
  const { owner, connection } = gate;
  async function reportPositions(...positions) {
    for (const position of positions) {
      connection.sendMessage({
        type: 'position',
        position,
        changedAtMs: server.clock.getTimeMs(),
      });
      await waitUntil(
        async () => (await waitForGate(owner, {})).position?.state === position
      );
    }
  }

  await reportPositions('not_closed');
  expect(await listMailsAfter(9 * MINUTE_MS, owner)).toEqual([]);
  expect(await listMailsAfter(MINUTE_MS, owner)).toMatchObject([
    { subject: 'Garage at Home was left open' },
  ]);
  expect(await listMailsAfter(HOUR_MS, owner)).toHaveLength(1);

  await reportPositions('closed', 'not_closed');
  expect(await listMailsAfter(10 * MINUTE_MS, owner)).toHaveLength(2);

  await reportPositions('closed', 'not_closed');
  await disconnectController(gate);
  expect(await listMailsAfter(HOUR_MS, owner)).toHaveLength(2);
});

describe('an outage of the reverse proxy', () => {
  test('restarts the uptime, so that it causes no offline alert', async () => {
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: server.port });
    const { configuration } = server.context;
    const context = {
      ...server.context,
      configuration: {
        ...configuration,
        publicUrl: `http://127.0.0.1:${proxy.port}`,
      },
    };
    await confirmUptime(context);
    server.clock.shiftTime(HOUR_MS);
    try {
      expect(await confirmReachability(context)).toBe(true);
      proxy.setMode('refuse');
      expect(await confirmReachability(context)).toBe(false);
      expect(await confirmUptime(context)).toBe(0);
    } finally {
      await proxy.stopProxy();
    }
  });
});

describe('the expiry reminder', () => {
  test('is sent a day before the last grant expires, and again only after a refresh', async () => {
    const owner = await signInAccount(server);
    await createGate(server, owner, { name: 'Barn door' });
    server.clock.shiftTime(DAY_MS);
    await fetchGrants(await signInAccount(server, { email: owner.user.email }));
    server.clock.shiftTime(12 * HOUR_MS);
    await createGate(server, owner, { name: 'Field gate' });

    expect(await listMailsAfter(5 * DAY_MS + 11 * HOUR_MS, owner)).toEqual([]);
    expect(await listMailsAfter(HOUR_MS, owner)).toMatchObject([
      { text: expect.stringContaining('Barn door') },
    ]);
    expect(await listMailsAfter(18 * HOUR_MS, owner)).toHaveLength(1);

    await fetchGrants(owner);
    const [, secondMail] = await listMailsAfter(6 * DAY_MS, owner);
    expect(secondMail.text).toMatch(/Barn door.*\n- Field gate/);
  });

  test('is not sent when access ends anyway, the switch is off or the gate has Wi-Fi', async () => {
    const [owner, endingGuest, revokedGuest, stayingGuest] = await Promise.all(
      [1, 2, 3, 4].map(() => signInAccount(server))
    );
    const onlineGate = await createOnlineGate(server);
    const { id } = await createGate(server, owner);
    const getEnd = (dayCount) => ({
      endsAt: new Date(
        server.clock.getTimeMs() + dayCount * DAY_MS
      ).toISOString(),
    });
    await shareGate(owner, id, endingGuest, getEnd(6.5));
    await shareGate(owner, id, stayingGuest, getEnd(14));
    await shareGate(owner, id, revokedGuest);
    await Promise.all(
      [endingGuest, revokedGuest, stayingGuest].map(fetchGrants)
    );
    await revokedGuest.sendRequest('leaveGate', { params: { id } });
    await owner.sendRequest('updateAccount', {
      body: { wantsExpiryReminder: false },
    });

    expect(await listMailsAfter(6 * DAY_MS, stayingGuest)).toHaveLength(1);
    for (const account of [
      owner,
      endingGuest,
      revokedGuest,
      onlineGate.owner,
    ]) {
      expect(await listMailsAfter(0, account)).toEqual([]);
    }
  });
});
