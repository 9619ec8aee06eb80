import { claimController } from '@gatepost/dev-stand-ins/controller/direct-connection';
import { createClaimedFixture } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { EVENT_BATCH_FORMAT, MAX_EVENTS_PER_BATCH } from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { UPLOAD_DELAY_MS, UPLOAD_RETRY_MS } from './event-uploader.ts';

let fixture, clock, controller, issuer, server;

beforeEach(() => {
  fixture = createClaimedFixture({ hasEthernet: true });
  ({ clock, controller, issuer, server } = fixture);
});

function sendOpens(count, grantFields) {
  for (let index = 0; index < count; index++) {
    fixture.sendOpen(issuer.issueGrant('family', grantFields));
  }
}

function listBatches() {
  return server
    .getLatestSocket()
    .listMessages('events')
    .map(({ batch }) => fixture.verifyReport(EVENT_BATCH_FORMAT, batch));
}

function listEntryCounts() {
  return listBatches().map(({ entries }) => entries.length);
}

function acknowledgeLatestBatch(signingIssuer = issuer) {
  const acknowledgement = signingIssuer.signEventAcknowledgement(
    listBatches().at(-1)
  );
  server
    .getLatestSocket()
    .sendMessage({ type: 'events_acknowledged', acknowledgement });
}

test('a burst of opens shares one batch, sent after their results', async () => {
  server.acceptConnection();
  sendOpens(3);
  expect(listEntryCounts()).toEqual([]);

  await clock.advanceTime(UPLOAD_DELAY_MS);
  acknowledgeLatestBatch();
  await clock.advanceTime(UPLOAD_RETRY_MS);

  expect(listEntryCounts()).toEqual([3]);
  expect(fixture.collectEntries()).toEqual([]);
});

test('a backlog is sent batch by batch at the connection', () => {
  sendOpens(MAX_EVENTS_PER_BATCH + 1);

  server.acceptConnection();
  acknowledgeLatestBatch();

  expect(listEntryCounts()).toEqual([MAX_EVENTS_PER_BATCH, 1]);
});

test('an open while a batch is in flight follows its acknowledgement', async () => {
  sendOpens(2);
  server.acceptConnection();
  sendOpens(1);
  await clock.advanceTime(UPLOAD_DELAY_MS);

  acknowledgeLatestBatch();
  await clock.advanceTime(UPLOAD_DELAY_MS);

  expect(listEntryCounts()).toEqual([2, 1]);
});

test('a batch without a valid acknowledgement is sent again', async () => {
  sendOpens(2);
  server.acceptConnection();

  acknowledgeLatestBatch(createClaimedFixture().issuer);
  await clock.advanceTime(UPLOAD_RETRY_MS);

  expect(listEntryCounts()).toEqual([2, 2]);
});

test('a requestId is retained after its entry is acknowledged', async () => {
  const requestId = createRandomId();
  const response = fixture.sendOpen(fixture.owner, { requestId });
  server.acceptConnection();
  acknowledgeLatestBatch();
  await clock.advanceTime(5000);

  expect(fixture.sendOpen(fixture.owner, { requestId })).toEqual(response);
  expect(controller.pulses).toHaveLength(1);
});

test("a previous claim's events keep their gateId and block no others", () => {
  const gateId = createRandomId();
  sendOpens(2);
  controller.pressResetButton();
  claimController(controller, {
    ticket: issuer.signTicket({ gateId }),
    policy: issuer.signPolicy({ gateId }),
  });
  sendOpens(1, { gateId });

  server.acceptConnection();

  expect(listBatches()).toMatchObject([{ gateId: issuer.gateId }, { gateId }]);
  expect(listEntryCounts()).toEqual([2, 1]);
});

test("another server receives none of a previous claim's events", () => {
  sendOpens(2);
  controller.pressResetButton();
  controller.cutPower();

  const next = createClaimedFixture({
    storage: fixture.storage,
    hasEthernet: true,
  });

  expect(next.server.acceptConnection().listMessages('events')).toEqual([]);
});
