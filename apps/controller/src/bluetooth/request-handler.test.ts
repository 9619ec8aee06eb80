import {
  encryptRawRequest,
  openDirectConnection,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import { WIFI_JOIN_DURATION_MS } from '@gatepost/dev-stand-ins/controller/hardware/simulated-network';
import {
  createClaimedFixture,
  createOpenCommand,
  createUnclaimedFixture,
  HOME_WIFI,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  createRandomId,
  createRandomSigner,
} from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  createRefusal,
  DAY_MS,
  GRANT_FORMAT,
  signBluetoothRequest,
  signDocument,
} from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';

const OWNER_COMMANDS = [
  { type: 'set_owner_time', timeMs: START_TIME_MS },
  { type: 'update_wifi', wifi: HOME_WIFI },
  { type: 'get_status' },
  { type: 'collect_events', acknowledgements: [], afterSequence: 0 },
];
const GRANT_COMMANDS = [createOpenCommand(), ...OWNER_COMMANDS];

describe('authentication', () => {
  test.each([
    ['no grant', 'invalid_grant', () => undefined],
    [
      'a self-signed grant',
      'invalid_grant',
      ({ owner }) => ({
        ...owner,
        grant: signDocument(GRANT_FORMAT, owner.fields, owner.deviceSigner),
      }),
    ],
    [
      'a policy as the grant',
      'invalid_grant',
      ({ owner, issuer }) => ({ ...owner, grant: issuer.signPolicy() }),
    ],
    [
      "another gate's grant",
      'wrong_gate',
      ({ issuer }) => issuer.issueGrant('owner', { gateId: createRandomId() }),
    ],
    [
      "another controller's grant",
      'wrong_gate',
      ({ issuer }) => issuer.issueGrant('owner', { controllerId: 'GP-OTHER' }),
    ],
    [
      "another phone's grant",
      'invalid_signature',
      ({ owner }) => ({ ...owner, deviceSigner: createRandomSigner() }),
    ],
  ])(
    '%s is refused with %s and is not logged',
    (_name, reason, createCredentials) => {
      const fixture = createClaimedFixture();

      for (const command of GRANT_COMMANDS) {
        expect(
          fixture.sendCommand(command, createCredentials(fixture))
        ).toEqual(createRefusal(reason));
      }

      expect(fixture.controller.pulses).toHaveLength(0);
      expect(fixture.collectEntries()).toEqual([]);
    }
  );

  test.each([
    { userVerified: true },
    { requestId: '00000000-0000-4000-8000-000000000000' },
    { method: 'voice' },
    { deadlineOffsetMs: 9000 },
  ])('changing %j after signing invalidates the request', (changes) => {
    const { controller, issuer } = createClaimedFixture();
    const connection = openDirectConnection(controller);
    const challenge = connection.readChallenge();
    const guest = issuer.issueGrant('guest', { requireBiometric: true });
    const command = createOpenCommand();
    const { authentication } = signBluetoothRequest({
      ...guest,
      challenge,
      command,
    });
    const request = encryptRawRequest(
      controller.registration.encryptionPublicKey,
      challenge,
      {
        authentication,
        command: { ...command, ...changes },
      }
    );

    expect(connection.sendRequest(request)).toEqual(
      createRefusal('invalid_signature')
    );
    expect(controller.pulses).toHaveLength(0);
  });

  test.each(GRANT_COMMANDS)(
    'an unclaimed controller refuses $type',
    (command) => {
      const { owner, sendCommand } = createUnclaimedFixture();

      expect(sendCommand(command, owner)).toEqual(createRefusal('not_claimed'));
    }
  );
});

describe.each(OWNER_COMMANDS)('$type', (command) => {
  test.each(['family', 'staff', 'guest'])(
    'is refused for the role %s',
    (role) => {
      const { issuer, sendCommand } = createClaimedFixture();

      expect(sendCommand(command, issuer.issueGrant(role))).toEqual(
        createRefusal('role_not_allowed')
      );
    }
  );

  test("is refused for the owner's revoked phone or expired grant", () => {
    const { issuer, owner, sendCommand, sendPolicy } = createClaimedFixture();
    const expiredOwner = issuer.issueGrant('owner', {
      window: { notAfterMs: START_TIME_MS },
    });
    sendPolicy({
      seq: 2,
      revocations: [
        { id: owner.fields.deviceId, expiresAtMs: START_TIME_MS + DAY_MS },
      ],
    });

    expect(sendCommand(command, owner)).toEqual(createRefusal('revoked'));
    expect(sendCommand(command, expiredOwner)).toEqual(
      createRefusal('expired')
    );
  });
});

describe('Wi-Fi', () => {
  const UNUSUAL_WIFI = { ssid: "Zoë's farm 🐑 ", password: ' a+b="c\'\\' };

  test.each([
    [UNUSUAL_WIFI, 'connected'],
    [{ ...UNUSUAL_WIFI, password: 'incorrect' }, 'wrong_password'],
    [HOME_WIFI, 'network_not_found'],
    [null, 'unconfigured'],
  ])(
    'the credentials %j arrive unchanged and give %s',
    async (wifi, expectedState) => {
      const { clock, controller, owner, sendCommand } = createClaimedFixture({
        visibleNetworks: [UNUSUAL_WIFI],
      });
      if (wifi === null)
        sendCommand({ type: 'update_wifi', wifi: HOME_WIFI }, owner);

      expect(sendCommand({ type: 'update_wifi', wifi }, owner)).toEqual({
        type: 'accepted',
      });
      await clock.advanceTime(WIFI_JOIN_DURATION_MS);

      expect(controller.network.getStoredCredentials()).toEqual(wifi);
      expect(sendCommand({ type: 'get_status' }, owner).wifiState).toBe(
        expectedState
      );
    }
  );
});
