import { claimController } from '@gatepost/dev-stand-ins/controller/direct-connection';
import { WIFI_JOIN_DURATION_MS } from '@gatepost/dev-stand-ins/controller/hardware/simulated-network';
import {
  createClaimedFixture,
  createUnclaimedFixture,
  HOME_WIFI,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  createDocumentIssuer,
  createRandomId,
  createRandomSigner,
} from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  CLAIM_RECEIPT_FORMAT,
  createRefusal,
  decodeAdvertisement,
  EVENT_BATCH_FORMAT,
} from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';

function signClaim(issuer) {
  return { ticket: issuer.signTicket(), policy: issuer.signPolicy() };
}

function sendClaim({ controller, issuer, sendCommand }, overrides) {
  const setupCode = controller.getSnapshot().displayText;
  return sendCommand({
    type: 'claim',
    setupCode,
    wifi: null,
    ...signClaim(issuer),
    ...overrides,
  });
}

function createOtherIssuer(
  { clock, issuer },
  serverSigner = issuer.serverSigner
) {
  return createDocumentIssuer({
    controllerId: issuer.controllerId,
    clock,
    serverSigner,
  });
}

function isAdvertisedAsClaimed({ controller }) {
  return decodeAdvertisement(controller.bluetooth.getAdvertisement()).isClaimed;
}

describe('claim', () => {
  test('returns a receipt, blanks the display and connects through Wi-Fi', async () => {
    const fixture = createUnclaimedFixture();
    const { clock, controller, issuer, owner, server, verifyReport } = fixture;

    const { receipt } = sendClaim(fixture, { wifi: HOME_WIFI });
    await clock.advanceTime(WIFI_JOIN_DURATION_MS);

    expect(verifyReport(CLAIM_RECEIPT_FORMAT, receipt)).toEqual({
      controllerId: controller.controllerId,
      gateId: issuer.gateId,
      ownerId: owner.fields.userId,
      serverPublicKey: issuer.serverSigner.publicKey,
      claimEpoch: 1,
      firmware: '1.0.0',
      capabilities: expect.arrayContaining(['renewal', 'toggle_motor']),
    });
    expect(controller.getSnapshot().displayText).toBe('');
    expect(isAdvertisedAsClaimed(fixture)).toBe(true);
    expect(server.sockets).toMatchObject([
      { url: 'wss://server.invalid/sockets/controller' },
    ]);
  });

  test.each([
    ['wrong_setup_code', () => ({ setupCode: '' })],
    ['invalid_document', (issuer) => ({ ticket: issuer.signPolicy() })],
    [
      'invalid_document',
      (issuer) => ({
        ticket: issuer.signTicket({
          serverPublicKey: createRandomSigner().publicKey,
        }),
      }),
    ],
    [
      'invalid_document',
      (issuer) => ({
        ticket: issuer.signTicket({ serverUrl: 'server.invalid' }),
      }),
    ],
    [
      'invalid_document',
      (issuer) => ({
        ticket: issuer.signTicket({ serverUrl: 'https://server.invalid/#' }),
      }),
    ],
    [
      'invalid_document',
      (issuer) => ({ policy: issuer.signPolicy({ isRemoved: true }) }),
    ],
    [
      'wrong_gate',
      (issuer) => ({ ticket: issuer.signTicket({ controllerId: 'GP-OTHER' }) }),
    ],
    [
      'wrong_gate',
      (issuer) => ({ policy: issuer.signPolicy({ gateId: createRandomId() }) }),
    ],
  ])(
    'is refused with %s (case %#) and can then be repeated',
    (reason, createOverrides) => {
      const fixture = createUnclaimedFixture();

      const response = sendClaim(fixture, {
        wifi: HOME_WIFI,
        ...createOverrides(fixture.issuer),
      });

      expect(response).toEqual(createRefusal(reason));
      expect(fixture.controller.getSnapshot()).toMatchObject({
        claim: null,
        wifiState: 'unconfigured',
      });
      expect(sendClaim(fixture).type).toBe('claimed');
    }
  );

  test('the same owner resumes without the code, and can correct the Wi-Fi', async () => {
    const fixture = createUnclaimedFixture();
    const wrongWifi = { ...HOME_WIFI, password: 'incorrect' };
    const response = sendClaim(fixture, { wifi: wrongWifi });
    fixture.cyclePower('lost');

    expect(sendClaim(fixture, { setupCode: '', wifi: HOME_WIFI })).toEqual(
      response
    );
    await fixture.clock.advanceTime(WIFI_JOIN_DURATION_MS);
    sendClaim(fixture, { wifi: wrongWifi });

    expect(fixture.controller.getSnapshot().wifiState).toBe('connected');
  });

  test('a claimed controller refuses another gate, owner or server', () => {
    const fixture = createClaimedFixture();
    const { issuer, owner } = fixture;
    const { gateId } = issuer;
    const otherServer = createOtherIssuer(fixture, createRandomSigner());

    for (const documents of [
      signClaim(createOtherIssuer(fixture)),
      { ticket: issuer.signTicket({ ownerId: createRandomId() }) },
      {
        ticket: otherServer.signTicket({
          gateId,
          ownerId: owner.fields.userId,
        }),
        policy: otherServer.signPolicy({ gateId }),
      },
    ]) {
      expect(sendClaim(fixture, documents)).toEqual(
        createRefusal('already_claimed')
      );
    }
  });
});

describe.each([
  ['the button', ({ controller }) => controller.pressResetButton()],
  ['a removal', ({ sendPolicy }) => sendPolicy({ seq: 9, isRemoved: true })],
])('reset by %s', (_name, resetController) => {
  function createResetFixture() {
    const fixture = createUnclaimedFixture();
    sendClaim(fixture, { wifi: HOME_WIFI });
    fixture.sendOpen(fixture.owner);
    resetController(fixture);
    return fixture;
  }

  test('erases the claim, the policy and the Wi-Fi credentials', () => {
    const fixture = createResetFixture();

    expect(isAdvertisedAsClaimed(fixture)).toBe(false);
    expect(fixture.readChallenge()).toMatchObject({
      isClaimed: false,
      policySeq: 0,
    });
    expect(fixture.controller.network.getStoredCredentials()).toBeNull();
    expect(fixture.controller.getSnapshot().displayText).toMatch(/^\d{6}$/);
  });

  test("the next owner gets a higher claimEpoch and none of the previous owner's state", () => {
    const fixture = createResetFixture();
    const {
      controller,
      owner,
      sendCommand,
      sendOpen,
      sendPolicy,
      verifyReport,
    } = fixture;
    const nextIssuer = createOtherIssuer(fixture);

    const receipt = claimController(controller, signClaim(nextIssuer));
    const { batch } = sendCommand(
      { type: 'collect_events', acknowledgements: [], afterSequence: 0 },
      nextIssuer.issueGrant('owner')
    );

    expect(verifyReport(CLAIM_RECEIPT_FORMAT, receipt).claimEpoch).toBe(2);
    expect(verifyReport(EVENT_BATCH_FORMAT, batch).entries).toEqual([]);
    expect(sendOpen(owner)).toEqual(createRefusal('wrong_gate'));
    expect(sendPolicy({ seq: 9, isRemoved: true })).toEqual(
      createRefusal('wrong_gate')
    );
    expect(controller.pulses).toHaveLength(1);
  });
});
