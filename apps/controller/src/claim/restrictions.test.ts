import {
  createClaimedFixture,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  createRefusal,
  DAY_MS,
  MAX_OWNER_REVOCATION_COUNT,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { beforeEach, describe, expect, test } from '@jest/globals';

const expiresAtMs = START_TIME_MS + 7 * DAY_MS;
let fixture, issuer, owner, guest, shareId, sendOpen, sendPolicy;

beforeEach(() => {
  fixture = createClaimedFixture({ hasEthernet: true });
  ({ issuer, owner, sendOpen, sendPolicy } = fixture);
  guest = issuer.issueGrant('guest');
  shareId = guest.fields.shareId;
});

function revokeShares(shareIds = [shareId], sender = owner) {
  return fixture.sendCommand({ type: 'revoke_shares', shareIds }, sender);
}

function listOwnerRevocations({ acknowledgement }) {
  return (
    fixture.verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, acknowledgement)
      .ownerRevocations ?? []
  );
}

describe("an owner's revocation", () => {
  test('persists across a restart, a newer policy and a newer grant', async () => {
    revokeShares();
    fixture.controller.cutPower('lost');
    await fixture.clock.advanceTime(30 * DAY_MS);
    fixture.controller.restorePower();

    expect(listOwnerRevocations(sendPolicy({ seq: 5 }))).toHaveLength(1);
    expect(sendOpen(issuer.issueGrant('guest', { shareId, seq: 5 }))).toEqual(
      createRefusal('revoked')
    );
  });

  test('is acknowledged once to the phone and to the server, also when repeated', () => {
    const socket = fixture.server.acceptConnection();
    const expectedItems = [
      { shareId, deviceId: owner.fields.deviceId, receivedAtMs: START_TIME_MS },
    ];

    revokeShares();

    expect(listOwnerRevocations(revokeShares([shareId, shareId]))).toEqual(
      expectedItems
    );
    expect(
      socket.listMessages('policy_acknowledged').map(listOwnerRevocations)
    ).toEqual([expectedItems]);
  });

  test('is replaced by a policy that revokes the share', () => {
    revokeShares();

    const response = sendPolicy({
      seq: 2,
      revocations: [{ id: shareId, expiresAtMs }],
    });

    expect(listOwnerRevocations(response)).toEqual([]);
    expect(listOwnerRevocations(revokeShares())).toEqual([]);
    expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
  });

  test('is cleared only for the phone that the policy names', () => {
    const otherPhone = issuer.issueGrant('owner');
    revokeShares();
    revokeShares([shareId], otherPhone);

    sendPolicy({ seq: 2, settledRevocations: [{ ...owner.fields, shareId }] });
    expect(sendOpen(guest)).toEqual(createRefusal('revoked'));

    sendPolicy({
      seq: 3,
      settledRevocations: [{ ...otherPhone.fields, shareId }],
    });
    expect(sendOpen(guest).type).toBe('opened');
  });

  test('is refused from a member, an expired grant and a signed-out phone', () => {
    const expiredOwner = issuer.issueGrant('owner', {
      window: { notAfterMs: START_TIME_MS },
    });
    sendPolicy({
      seq: 2,
      revocations: [{ id: owner.fields.deviceId, expiresAtMs }],
    });

    expect(
      [issuer.issueGrant('family'), expiredOwner, owner].map(
        (sender) => revokeShares([shareId], sender).reason
      )
    ).toEqual(['role_not_allowed', 'expired', 'revoked']);
    expect(sendOpen(guest).type).toBe('opened');
  });

  test('beyond the limit is refused whole', () => {
    revokeShares(
      Array.from({ length: MAX_OWNER_REVOCATION_COUNT - 1 }, createRandomId)
    );

    expect(revokeShares([shareId, createRandomId()])).toEqual(
      createRefusal('limit_reached')
    );
    expect(sendOpen(guest).type).toBe('opened');
    expect(listOwnerRevocations(revokeShares())).toHaveLength(
      MAX_OWNER_REVOCATION_COUNT
    );
  });

  test('that cannot be stored applies in memory without an acknowledgement', () => {
    fixture.controller.injectStorageFault = () => 'io_error';

    expect(revokeShares()).toEqual(createRefusal('storage_failure'));
    expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
  });
});

test('a narrowing refuses grants below minSeq, also after a policy omits or lowers it', () => {
  const narrowing = {
    ...guest.fields.accessWindow,
    shareId,
    expiresAtMs,
    role: 'guest',
    startsAtMs: null,
    endsAtMs: null,
    isBluetoothOnly: false,
  };
  sendPolicy({ seq: 4, narrowings: [{ ...narrowing, minSeq: 4 }] });
  sendPolicy({ seq: 5, narrowings: [{ ...narrowing, minSeq: 2 }] });
  sendPolicy({ seq: 6 });
  fixture.cyclePower();
  const olderGrant = issuer.issueGrant('guest', { shareId, seq: 3 });

  expect(sendOpen(olderGrant, { requestAgeMs: 0 }).reason).toBe('superseded');
  expect(sendOpen(olderGrant)).toEqual(createRefusal('expired'));
  expect(sendOpen(issuer.issueGrant('guest', { shareId, seq: 4 })).type).toBe(
    'opened'
  );
  expect(sendOpen(issuer.issueGrant('guest')).type).toBe('opened');
});

test.each([
  ['deviceId', 'signed_out'],
  ['shareId', 'revoked'],
])('a revoked %s is refused as %s', (field, expectedReason) => {
  sendPolicy({
    seq: 2,
    revocations: [{ id: guest.fields[field], expiresAtMs }],
  });

  expect(sendOpen(guest, { requestAgeMs: 0 }).reason).toBe(expectedReason);
});
