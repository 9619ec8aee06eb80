import {
  encryptCommand,
  openDirectConnection,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import {
  createClaimedFixture,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  createRefusal,
  RENEWAL_REQUEST_FORMAT,
  RENEWAL_TIMEOUT_MS,
  signDocument,
} from '@gatepost/protocol';
import { beforeEach, expect, test } from '@jest/globals';
import { RENEWAL_BURST_COUNT, RENEWAL_INTERVAL_MS } from './renewal-handler.ts';

let clock, controller, issuer, socket, expiredGuest;

beforeEach(() => {
  const fixture = createClaimedFixture({ hasEthernet: true });
  ({ clock, controller, issuer } = fixture);
  socket = fixture.server.acceptConnection();
  expiredGuest = issuer.issueGrant('guest', {
    window: { notAfterMs: START_TIME_MS },
  });
});

function startRenewal({ credentials, replayedRequest, ...overrides } = {}) {
  const connection = openDirectConnection(controller);
  const challenge = connection.readChallenge();
  const request =
    replayedRequest ??
    signDocument(
      RENEWAL_REQUEST_FORMAT,
      { ...expiredGuest.fields, ...challenge, ...overrides },
      expiredGuest.deviceSigner
    );
  const { message, decryptResponse } = encryptCommand(
    controller.registration.encryptionPublicKey,
    challenge,
    { type: 'renew_grant', request },
    credentials
  );
  connection.writeMessage(message);

  async function readResponse(delayMs = 0) {
    await clock.advanceTime(delayMs);
    const response = connection.readResponse();
    return response && decryptResponse(response);
  }

  return { connection, request, readResponse };
}

function answerRenewal(index, response) {
  const { renewalId } = socket.listMessages('renewal_request')[index];
  socket.sendMessage({ type: 'renewal_result', renewalId, response });
}

test("concurrent requests are relayed unchanged, and each gets the server's answer", async () => {
  const renewals = [
    startRenewal({ credentials: expiredGuest }),
    startRenewal(),
  ];
  const renewed = {
    type: 'renewed',
    grants: [issuer.issueGrant('guest').grant],
    policy: issuer.signPolicy(),
  };
  expect(await renewals[0].readResponse()).toBeNull();

  answerRenewal(1, createRefusal('signed_out'));
  answerRenewal(0, renewed);

  expect(socket.listMessages('renewal_request')).toMatchObject(
    renewals.map(({ request }) => ({ request }))
  );
  expect(await renewals[0].readResponse()).toEqual(renewed);
  expect(await renewals[1].readResponse()).toEqual(createRefusal('signed_out'));
});

test("a replayed request, or another controller's or gate's, is not relayed", async () => {
  const { request } = startRenewal();

  for (const [options, expectedReason] of [
    [{ replayedRequest: request }, 'invalid_document'],
    [{ replayedRequest: request.subarray(1) }, 'invalid_document'],
    [{ controllerId: 'GP-OTHER' }, 'wrong_gate'],
    [{ gateId: createRandomId() }, 'wrong_gate'],
  ]) {
    expect(await startRenewal(options).readResponse()).toEqual(
      createRefusal(expectedReason)
    );
  }
  expect(socket.listMessages('renewal_request')).toHaveLength(1);
});

test('a lost socket gives server_unreachable at the timeout, and an offline controller at once', async () => {
  const renewal = startRenewal();
  controller.network.setAvailable(false);

  expect(await renewal.readResponse(RENEWAL_TIMEOUT_MS)).toEqual(
    createRefusal('server_unreachable')
  );
  expect(await startRenewal().readResponse()).toEqual(
    createRefusal('server_unreachable')
  );
});

test("requests without a grant share one limit, which does not affect a member's", async () => {
  for (let index = 0; index < 20; index++) startRenewal();

  expect(await startRenewal().readResponse()).toEqual(
    createRefusal('rate_limited', RENEWAL_INTERVAL_MS)
  );
  expect(socket.listMessages('renewal_request')).toHaveLength(
    RENEWAL_BURST_COUNT
  );

  startRenewal({ credentials: expiredGuest });
  await clock.advanceTime(RENEWAL_INTERVAL_MS);
  startRenewal();
  expect(socket.listMessages('renewal_request')).toHaveLength(
    RENEWAL_BURST_COUNT + 2
  );
});

test('an answer is discarded once the connection has started another request', async () => {
  const { connection, readResponse } = startRenewal();
  connection.writeFragment(Uint8Array.of(0x80, 0));

  answerRenewal(0, createRefusal('revoked'));

  expect(await readResponse()).toBeNull();
});
