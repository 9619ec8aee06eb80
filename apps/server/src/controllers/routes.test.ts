import { randomBytes, randomUUID } from 'node:crypto';
import { eventReports } from '@gatepost/db';
import { createAdjustableClock } from '@gatepost/dev-server/adjustable-clock';
import { signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  listActivity,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import {
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  EVENT_BATCH_FORMAT,
  MAX_EVENTS_PER_BATCH,
  TIME_TOKEN_FORMAT,
} from '@gatepost/protocol';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { eq } from 'drizzle-orm';

const clock = createAdjustableClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());

async function uploadBatches({ owner, controller }, batches) {
  const { eventAcknowledgements } = await owner.sendRequest(
    'uploadControllerReports',
    {
      params: { id: controller.id },
      body: { eventBatches: batches.map(encodeBase64Url) },
    }
  );
  return eventAcknowledgements.map((text) =>
    controller.verifyServerDocument(
      EVENT_ACKNOWLEDGEMENT_FORMAT,
      decodeBase64Url(text)
    )
  );
}

test('a batch that arrives by both routes is acknowledged on each and stored once', async () => {
  const gate = await createOnlineGate(server);
  const { gateId, owner, controller, connection } = gate;
  const requestId = randomUUID();
  const range = {
    controllerId: controller.id,
    gateId,
    afterSequence: 4,
    lastSequence: 7,
  };
  const batch = controller.signEventBatch(
    { userId: owner.user.id, requestId, sequence: 7 },
    range
  );

  connection.sendMessage({ type: 'events', batch });
  expect(await uploadBatches(gate, [batch])).toEqual([range]);
  const { acknowledgement } = await connection.takeMessage(
    'events_acknowledged'
  );
  expect(
    controller.verifyServerDocument(
      EVENT_ACKNOWLEDGEMENT_FORMAT,
      acknowledgement
    )
  ).toEqual(range);
  expect(await listActivity(owner, gateId)).toMatchObject([
    { id: requestId, source: 'controller' },
  ]);
});

test('the backlog of a fleet, larger than one commit, is stored and acknowledged', async () => {
  const gates = await Promise.all(
    Array.from({ length: 20 }, () => createOnlineGate(server))
  );
  const userId = randomUUID();

  for (const { controller, connection } of gates) {
    const [entry] = decodeDocument(
      EVENT_BATCH_FORMAT,
      controller.signEventBatch({ userId })
    ).entries;
    const entries = Array.from(
      { length: MAX_EVENTS_PER_BATCH },
      (_item, index) => ({
        ...entry,
        requestId: randomUUID(),
        occurredAtMs: entry.occurredAtMs - index * 60_000,
      })
    );
    connection.sendMessage({
      type: 'events',
      batch: controller.signEventBatch({ userId }, { entries }),
    });
  }
  await Promise.all(
    gates.map(({ connection }) => connection.takeMessage('events_acknowledged'))
  );

  expect(
    await server.context.database.$count(
      eventReports,
      eq(eventReports.userId, userId)
    )
  ).toBe(20 * MAX_EVENTS_PER_BATCH);
});

test('a forged, altered or truncated batch is skipped and does not block a valid one', async () => {
  const gate = await createOfflineGate(server);
  const { gateId, owner, controller } = gate;
  const otherGate = await createOfflineGate(server);
  const entry = { userId: owner.user.id };
  const alteredBatch = controller.signEventBatch(entry);
  alteredBatch[alteredBatch.length - 70] ^= 1;

  const acknowledgements = await uploadBatches(gate, [
    otherGate.controller.signEventBatch(entry, {
      controllerId: controller.id,
      gateId,
    }),
    alteredBatch,
    Uint8Array.of(1),
    controller.signEventBatch(entry, { lastSequence: 9 }),
  ]);
  expect(acknowledgements).toMatchObject([{ lastSequence: 9 }]);
  expect(await listActivity(owner, gateId)).toHaveLength(1);
});

test('a batch with extreme values is stored', async () => {
  const gate = await createOfflineGate(server);
  const maxTimeMs = 2 ** 48 - 1;
  const batch = gate.controller.signEventBatch(
    {
      userId: randomUUID(),
      shareId: randomUUID(),
      count: 2 ** 32 - 1,
      occurredAtMs: maxTimeMs,
    },
    { issuedAtMs: maxTimeMs }
  );

  expect(await uploadBatches(gate, [batch])).toHaveLength(1);
  expect(await listActivity(gate.owner, gate.gateId)).toHaveLength(1);
});

test('any signed-in phone gets a time token, for a registered controller only', async () => {
  const { controller } = await createOfflineGate(server);
  const account = await signInAccount(server);
  const nonce = new Uint8Array(randomBytes(16));
  const body = { nonce: encodeBase64Url(nonce) };

  const { timeToken } = await account.sendRequest('createTimeToken', {
    params: { id: controller.id },
    body,
  });
  expect(
    controller.verifyServerDocument(
      TIME_TOKEN_FORMAT,
      decodeBase64Url(timeToken)
    )
  ).toEqual({
    controllerId: controller.id,
    nonce,
    timeMs: clock.getTimeMs(),
  });
  expect(
    await account.tryRequest('createTimeToken', {
      params: { id: 'GP-UNREGISTERED' },
      body,
    })
  ).toMatchObject({ status: 404 });
});
