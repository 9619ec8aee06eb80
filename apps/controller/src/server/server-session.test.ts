import { claimController } from '@gatepost/dev-stand-ins/controller/direct-connection';
import {
  createClaimedFixture,
  HOME_WIFI,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  createRandomId,
  createRandomSigner,
} from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  createRefusal,
  DAY_MS,
  HOUR_MS,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { REMOVAL_LINGER_MS } from '../create-controller.ts';
import { TIME_REFRESH_MS, TIME_RETRY_MS } from './server-time.ts';

let fixture, clock, controller, issuer, owner, server, socket;

beforeEach(() => {
  fixture = createClaimedFixture({ hasEthernet: true });
  ({ clock, controller, issuer, owner, server } = fixture);
  socket = server.acceptConnection();
});

function sendOpen(overrides, signer) {
  return socket.sendOpen(socket.signOpen(owner.fields, overrides, signer));
}

function sendPolicy(fields) {
  socket.sendMessage({ type: 'policy', policy: issuer.signPolicy(fields) });
}

function answerTimeRequest(overrides) {
  const { nonce } = socket.listMessages('time_request').at(-1);
  socket.sendMessage({
    type: 'time',
    timeToken: issuer.signTimeToken(nonce, overrides),
  });
}

function listAcknowledgedSeqs() {
  return socket
    .listMessages('policy_acknowledged')
    .map(
      ({ acknowledgement }) =>
        fixture.verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, acknowledgement).seq
    );
}

describe('open', () => {
  test('a fallback with the requestId of a Bluetooth open gives no second pulse', async () => {
    const requestId = createRandomId();
    const response = fixture.sendOpen(owner, { requestId });
    await clock.advanceTime(5000);

    expect(sendOpen({ requestId })).toEqual({ ...response, ageMs: 5000 });
    expect(controller.pulses).toHaveLength(1);
    expect(fixture.collectEntries()).toHaveLength(1);
  });

  test('both transports share the rate limit', () => {
    expect(sendOpen().type).toBe('opened');
    expect(fixture.sendOpen(owner)).toEqual(createRefusal('rate_limited'));
  });

  test.each([
    ['invalid_document', {}, createRandomSigner()],
    ['invalid_document', { controllerId: 'GP-OTHER' }, undefined],
    ['wrong_gate', { gateId: createRandomId() }, undefined],
  ])('is refused with %s (case %#)', (reason, overrides, signer) => {
    expect(sendOpen(overrides, signer)).toEqual(createRefusal(reason));
    expect(controller.pulses).toHaveLength(0);
  });

  test('a command for an earlier connection is refused', () => {
    const command = socket.signOpen(owner.fields);
    fixture.cyclePower();

    expect(server.acceptConnection().sendOpen(command)).toEqual(
      createRefusal('invalid_document')
    );
    expect(controller.pulses).toHaveLength(0);
  });

  test('a command that arrives after a later revocation is refused', () => {
    const command = socket.signOpen(owner.fields);
    sendPolicy({
      seq: 2,
      revocations: [
        { id: owner.fields.deviceId, expiresAtMs: clock.getTimeMs() + DAY_MS },
      ],
    });

    expect(socket.sendOpen(command)).toEqual(createRefusal('revoked'));
  });
});

describe('deadlines', () => {
  test.each([-HOUR_MS, 0, HOUR_MS])(
    'do not depend on an RTC skew of %d ms',
    async (skewMs) => {
      controller.rtc.setSkew(skewMs);
      const lateCommand = socket.signOpen(owner.fields);
      await clock.advanceTime(8000);

      expect(socket.sendOpen(lateCommand)).toEqual(
        createRefusal('deadline_exceeded')
      );
      expect(controller.pulses).toHaveLength(0);
      expect(sendOpen({ expiresAtMs: clock.getTimeMs() + 1 }).type).toBe(
        'opened'
      );
    }
  );

  test('a delayed server proof extends none, and causes a new time request', async () => {
    fixture.cyclePower();
    socket = server.getLatestSocket();
    socket.sendChallenge();
    const timeMs = clock.getTimeMs();
    const command = socket.signOpen(owner.fields);
    await clock.advanceTime(9000);
    socket.sendProof({ timeMs });

    expect(socket.sendOpen(command)).toEqual(
      createRefusal('deadline_exceeded')
    );
    await clock.advanceTime(TIME_RETRY_MS);
    expect(socket.listMessages('time_request')).toHaveLength(2);
  });

  test('follow a server clock that was set back', () => {
    const timeMs = clock.getTimeMs() - HOUR_MS;
    expect(sendOpen({ expiresAtMs: timeMs + 8000 })).toEqual(
      createRefusal('deadline_exceeded')
    );

    answerTimeRequest({ timeMs });

    expect(sendOpen({ expiresAtMs: timeMs + 8000 }).type).toBe('opened');
  });
});

test('the periodic time request corrects the RTC, and its nonce works once', async () => {
  const stepMs = 5000;
  controller.rtc.setSkew(-HOUR_MS);
  while (socket.listMessages('time_request').length === 0) {
    expect(clock.getMonotonicMs()).toBeLessThan(TIME_REFRESH_MS);
    socket.handlers.handleHeartbeat();
    await clock.advanceTime(stepMs);
  }

  answerTimeRequest();
  answerTimeRequest({ timeMs: clock.getTimeMs() + DAY_MS });

  const skewMs = controller.rtc.readTimeMs() - clock.getTimeMs();
  expect(Math.abs(skewMs)).toBeLessThan(stepMs);
});

describe('policy', () => {
  test('each policy from the server, and each new one from a phone, is acknowledged once', () => {
    sendPolicy({ seq: 3 });
    sendPolicy({ seq: 2 });
    fixture.sendPolicy({ seq: 4 });
    fixture.sendPolicy({ seq: 4 });

    expect(listAcknowledgedSeqs()).toEqual([3, 3, 4]);
  });

  test('one that cannot be stored applies in memory, and is acknowledged after a successful write', async () => {
    controller.injectStorageFault = () => 'io_error';

    sendPolicy({ seq: 2, relayMs: 2000 });

    expect(listAcknowledgedSeqs()).toEqual([1]);
    expect(controller.getSnapshot().claim.relayMs).toBe(2000);
    expect(fixture.sendPolicy({ seq: 2 })).toEqual(
      createRefusal('storage_failure')
    );

    controller.injectStorageFault = null;
    expect(fixture.sendPolicy({ seq: 2 }).type).toBe('policy_acknowledged');
    await clock.advanceTime(0);
    expect(listAcknowledgedSeqs()).toEqual([1, 2]);
  });

  test('the held policy is returned to the server and to a member', () => {
    const policy = issuer.signPolicy({ seq: 9 });
    sendPolicy({ seq: 9 });

    socket.sendMessage({ type: 'policy_request' });

    expect(socket.listMessages('held_policy')).toMatchObject([{ policy }]);
    expect(
      fixture.sendCommand({ type: 'get_policy' }, issuer.issueGrant('guest'))
    ).toEqual({ type: 'policy', policy });
    expect(fixture.sendCommand({ type: 'get_policy' })).toEqual(
      createRefusal('invalid_grant')
    );
  });

  test('a removal applies at once, and is acknowledged before the network is left', async () => {
    fixture.sendCommand({ type: 'update_wifi', wifi: HOME_WIFI }, owner);

    sendPolicy({ seq: 2, isRemoved: true });

    expect(listAcknowledgedSeqs().at(-1)).toBe(2);
    expect(sendOpen()).toEqual(createRefusal('gate_removed'));
    await clock.advanceTime(REMOVAL_LINGER_MS);
    expect(socket.isOpen).toBe(false);
    expect(controller.network.getStoredCredentials()).toBeNull();
  });

  test('a removal that cannot be stored is not confirmed, and keeps the Wi-Fi credentials until it is', async () => {
    const removal = { seq: 2, isRemoved: true };
    fixture.sendCommand({ type: 'update_wifi', wifi: HOME_WIFI }, owner);
    controller.injectStorageFault = () => 'io_error';

    sendPolicy(removal);
    await clock.advanceTime(REMOVAL_LINGER_MS);

    expect(listAcknowledgedSeqs()).not.toContain(2);
    expect(fixture.sendOpen(owner).reason).toBe('not_claimed');
    expect(fixture.sendPolicy(removal).reason).toBe('storage_failure');
    expect(controller.network.getStoredCredentials()).toEqual(HOME_WIFI);

    controller.injectStorageFault = null;
    expect(fixture.sendPolicy(removal).reason).toBe('not_claimed');
    await clock.advanceTime(0);
    expect(controller.network.getStoredCredentials()).toBeNull();
  });

  test('a claim immediately after a removal keeps its own Wi-Fi and connection', async () => {
    sendPolicy({ seq: 2, isRemoved: true });
    const gateId = createRandomId();

    claimController(controller, {
      ticket: issuer.signTicket({ gateId }),
      policy: issuer.signPolicy({ gateId }),
      wifi: HOME_WIFI,
    });
    server.acceptConnection();
    await clock.advanceTime(2 * REMOVAL_LINGER_MS);

    expect(server.sockets).toMatchObject([{ isOpen: false }, { isOpen: true }]);
    expect(controller.getSnapshot().wifiState).toBe('connected');
  });
});
