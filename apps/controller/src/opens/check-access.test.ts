import {
  createClaimedFixture,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { createRefusal, DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';

test.each([
  ['not_started', { notBeforeMs: START_TIME_MS + 1 }],
  ['expired', { notAfterMs: START_TIME_MS }],
  ['outside_window', { dayStart: 8 * 60, dayEnd: 12 * 60 }],
  ['outside_window', { weekdays: 0b1111110 }],
  [
    'outside_window',
    { timeZone: 'Asia/Tokyo', dayStart: 8 * 60, dayEnd: 18 * 60 },
  ],
])('denies and logs %s for the window %j', (reason, window) => {
  const { controller, issuer, sendOpen, collectEntries } =
    createClaimedFixture();

  expect(sendOpen(issuer.issueGrant('staff', { window }))).toEqual(
    createRefusal(reason)
  );
  expect(controller.pulses).toHaveLength(0);
  expect(collectEntries()).toMatchObject([{ result: 'denied', reason }]);
});

describe('revocation', () => {
  function createRevokedGuest(idField = 'shareId') {
    const fixture = createClaimedFixture();
    const guest = fixture.issuer.issueGrant('guest');
    const revocation = {
      id: guest.fields[idField],
      expiresAtMs: guest.fields.accessWindow.notAfterMs,
    };
    fixture.sendPolicy({ seq: 5, revocations: [revocation] });
    return { ...fixture, guest, revocation };
  }

  test.each(['shareId', 'deviceId'])(
    'a revoked %s is denied, and nobody else',
    (idField) => {
      const { guest, issuer, sendOpen } = createRevokedGuest(idField);

      expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
      expect(sendOpen(issuer.issueGrant('guest')).type).toBe('opened');
    }
  );

  test.each([4, 5, 6])(
    'a policy with seq %d that omits it does not restore access',
    (seq) => {
      const { controller, guest, sendOpen, sendPolicy, cyclePower } =
        createRevokedGuest();

      sendPolicy({ seq });
      cyclePower('lost');

      expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
      expect(controller.pulses).toHaveLength(0);
    }
  );

  test('a later policy cannot shorten it', async () => {
    const { clock, guest, revocation, sendOpen, sendPolicy } =
      createRevokedGuest();
    sendPolicy({
      seq: 6,
      revocations: [{ ...revocation, expiresAtMs: START_TIME_MS + HOUR_MS }],
    });
    await clock.advanceTime(DAY_MS);
    sendPolicy({ seq: 7 });

    expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
  });

  test('it persists after a policy that arrives while the clock is wrongly ahead', () => {
    const { controller, guest, sendOpen, sendPolicy } = createRevokedGuest();
    controller.rtc.setSkew(8 * DAY_MS);
    sendPolicy({ seq: 6 });
    controller.rtc.setSkew(0);

    expect(sendOpen(guest)).toEqual(createRefusal('revoked'));
  });

  test('an omitted revocation ends when it expires', async () => {
    const { clock, issuer, guest, sendOpen, sendPolicy } = createRevokedGuest();
    sendPolicy({ seq: 6 });
    await clock.advanceTime(7 * DAY_MS);

    const { shareId } = guest.fields;
    expect(sendOpen(guest)).toEqual(createRefusal('expired'));
    expect(sendOpen(issuer.issueGrant('guest', { shareId })).type).toBe(
      'opened'
    );
  });
});

describe('face confirmation', () => {
  const senders = {
    Bluetooth: ({ sendOpen }, grant, parameters) => sendOpen(grant, parameters),
    'the internet'({ server }, grant, parameters) {
      const socket = server.getLatestSocket();
      return socket.sendOpen(socket.signOpen(grant.fields, parameters));
    },
  };

  describe.each(Object.entries(senders))(
    'over %s',
    (_transport, sendRequest) => {
      function createFixture(guestBiometric) {
        const fixture = createClaimedFixture({ hasEthernet: true });
        fixture.server.acceptConnection();
        fixture.sendPolicy({ seq: 5, guestBiometric });
        return fixture;
      }

      test.each([
        ['a current grant', true, { seq: 5, requireBiometric: true }],
        [
          'a grant older than the guestBiometric change',
          true,
          { seq: 4, requireBiometric: false },
        ],
        [
          'a grant newer than the policy',
          false,
          { seq: 6, requireBiometric: true },
        ],
      ])(
        'a guest with %s opens only with userVerified',
        (_name, guestBiometric, fields) => {
          const fixture = createFixture(guestBiometric);
          const guest = fixture.issuer.issueGrant('guest', fields);
          const requestId = createRandomId();

          expect(sendRequest(fixture, guest, { requestId })).toEqual(
            createRefusal('biometric_required')
          );
          expect(fixture.controller.pulses).toHaveLength(0);

          expect(
            sendRequest(fixture, guest, { requestId, userVerified: true }).type
          ).toBe('opened');
          expect(fixture.controller.pulses).toHaveLength(1);
          expect(fixture.collectEntries().at(-1)).toMatchObject({
            result: 'opened',
            userVerified: true,
          });
        }
      );

      test.each([
        ['owner', true, { seq: 4 }],
        ['family', true, { seq: 4 }],
        ['staff', true, { seq: 4 }],
        ['guest', false, { seq: 4, requireBiometric: true }],
        ['guest', true, { seq: 6, requireBiometric: false }],
      ])(
        'role %s needs none with guestBiometric %s and the grant %j',
        (role, guestBiometric, fields) => {
          const fixture = createFixture(guestBiometric);

          expect(
            sendRequest(fixture, fixture.issuer.issueGrant(role, fields)).type
          ).toBe('opened');
        }
      );

      test('userVerified is required again for the next open', async () => {
        const fixture = createFixture(true);
        const guest = fixture.issuer.issueGrant('guest');
        sendRequest(fixture, guest, { userVerified: true });
        await fixture.clock.advanceTime(3000);

        expect(sendRequest(fixture, guest, { method: 'voice' })).toEqual(
          createRefusal('biometric_required')
        );
      });
    }
  );
});
