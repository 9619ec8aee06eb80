import {
  createClaimedFixture,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  createRefusal,
  DAY_MS,
  hashPolicy,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

test('each delivery is acknowledged with the highest seq received', () => {
  const { controller, issuer, sendPolicy, readChallenge, verifyReport } =
    createClaimedFixture();
  const fields = { seq: 7, relayMs: 7000 };

  for (const response of [
    sendPolicy(fields),
    sendPolicy({ seq: 7 }),
    sendPolicy({ seq: 6 }),
  ]) {
    expect(
      verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, response.acknowledgement)
    ).toMatchObject({
      seq: 7,
      policyHash: hashPolicy(issuer.signPolicy(fields)),
    });
  }

  expect(readChallenge().policySeq).toBe(7);
  expect(controller.getSnapshot().claim.relayMs).toBe(7000);
});

test.each([
  ['wrong_gate', { gateId: createRandomId() }],
  ['wrong_gate', { controllerId: 'GP-OTHER' }],
  ['invalid_document', { relayMs: 999 }],
  ['invalid_document', { relayMs: 30_001 }],
  ['invalid_document', { toggleMotor: { travelTimeMs: 4999 } }],
  ['invalid_document', { toggleMotor: { travelTimeMs: 60_001 } }],
])('a policy is refused with %s (case %#)', (reason, fields) => {
  const { sendPolicy, readChallenge } = createClaimedFixture();

  expect(sendPolicy({ seq: 2, ...fields })).toEqual(createRefusal(reason));
  expect(readChallenge().policySeq).toBe(1);
});

test("a policy is refused with another server's signature", () => {
  const fixture = createClaimedFixture();
  const policy = createClaimedFixture().issuer.signPolicy({
    gateId: fixture.issuer.gateId,
    seq: 2,
    isRemoved: true,
  });

  expect(fixture.sendCommand({ type: 'deliver_policy', policy })).toEqual(
    createRefusal('invalid_document')
  );
});

test('a policy of 30 KiB fits one Bluetooth message', () => {
  const revocations = Array.from({ length: 1400 }, () => ({
    id: createRandomId(),
    expiresAtMs: START_TIME_MS + DAY_MS,
  }));

  expect(createClaimedFixture().sendPolicy({ seq: 2, revocations }).type).toBe(
    'policy_acknowledged'
  );
});
