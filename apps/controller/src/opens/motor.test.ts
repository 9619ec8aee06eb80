import { createClaimedFixture } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { createRefusal, MOVEMENT_TIMEOUT_MS } from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { MIN_RELAY_RELEASE_MS } from './motor.ts';
import { SENSOR_DEBOUNCE_MS } from './position-tracker.ts';

const TRAVEL_TIME_MS = 12_000;
const requestId = createRandomId();

function createGarage({ hasSensor, input = 'toggle', gateType = 'garage' }) {
  const fixture = createClaimedFixture({
    hasEthernet: true,
    motor: { input, travelTimeMs: TRAVEL_TIME_MS, hasSensor },
  });
  const toggleMotor =
    input === 'toggle' ? { travelTimeMs: TRAVEL_TIME_MS } : undefined;
  fixture.sendPolicy({ seq: 2, gateType, toggleMotor });
  const socket = fixture.server.acceptConnection();
  return {
    ...fixture,
    socket,
    motor: fixture.controller.motor,
    partner: fixture.issuer.issueGrant('family'),
    sendTap: (grant, overrides) =>
      fixture.sendOpen(grant, { requestAgeMs: 0, ...overrides }),
    sendRemoteOpen: (grant, overrides) =>
      socket.sendOpen(socket.signOpen(grant.fields, overrides)),
    readState: (grant) =>
      fixture.sendCommand({ type: 'get_gate_state' }, grant),
  };
}

describe.each([true, false])(
  'a toggle motor with hasSensor %s',
  (hasSensor) => {
    test('a second person gets no pulse during the travel time, on either transport', async () => {
      const {
        clock,
        controller,
        motor,
        owner,
        partner,
        sendTap,
        sendRemoteOpen,
      } = createGarage({ hasSensor });
      sendTap(owner);
      await clock.advanceTime(5000);

      const expectedRefusal = createRefusal(
        'already_moving',
        TRAVEL_TIME_MS - 5000
      );
      expect(sendTap(partner)).toMatchObject(expectedRefusal);
      expect(sendTap(partner, { action: 'close' })).toMatchObject(
        expectedRefusal
      );
      expect(sendRemoteOpen(partner, { allowsToggle: true })).toEqual(
        expectedRefusal
      );
      expect(sendTap(partner, { action: 'stop' }).reason).toBe('not_moving');
      expect(controller.pulses).toHaveLength(1);
      expect(motor.getSnapshot().direction).toBe('opening');
    });

    test('the same person stops it once the relay has released, and a repeat gives no pulse', async () => {
      const {
        clock,
        motor,
        owner,
        partner,
        sendTap,
        readState,
        collectEntries,
      } = createGarage({ hasSensor });
      const stop = { action: 'stop', requestId };
      sendTap(owner);
      await clock.advanceTime(1000);
      expect(sendTap(owner, stop)).toMatchObject(
        createRefusal('rate_limited', MIN_RELAY_RELEASE_MS)
      );
      await clock.advanceTime(MIN_RELAY_RELEASE_MS);
      expect([owner, partner].map((grant) => readState(grant).canStop)).toEqual(
        [true, false]
      );

      expect(sendTap(owner, stop)).toMatchObject({
        type: 'opened',
        action: 'stop',
      });
      await clock.advanceTime(5000);

      expect(sendTap(owner, stop)).toMatchObject({
        action: 'stop',
        ageMs: 5000,
      });
      expect(sendTap(owner, { action: 'stop' }).reason).toBe('not_moving');
      expect(motor.getSnapshot().direction).toBeNull();
      expect(collectEntries().at(-1)).toMatchObject({
        result: 'opened',
        action: 'stop',
      });
    });

    test('a restart during the travel time permits no second pulse', async () => {
      const { clock, controller, owner, partner, sendTap, cyclePower } =
        createGarage({ hasSensor });
      sendTap(owner);
      await clock.advanceTime(5000);
      cyclePower('lost');

      expect(sendTap(partner, { action: 'close' }).reason).toBe(
        'already_moving'
      );
      expect(controller.pulses).toHaveLength(1);
    });
  }
);

describe('a toggle motor without a sensor', () => {
  test('a pulse claims no direction, and needs confirmation over the internet', async () => {
    const { clock, owner, sendTap, sendRemoteOpen, collectEntries } =
      createGarage({ hasSensor: false });

    expect(sendRemoteOpen(owner)).toEqual(
      createRefusal('confirmation_required')
    );
    expect(sendRemoteOpen(owner, { allowsToggle: true }).action).toBe('toggle');
    await clock.advanceTime(TRAVEL_TIME_MS);
    expect(sendTap(owner, { method: 'voice' }).action).toBe('toggle');
    expect(collectEntries()).toMatchObject([
      { action: 'toggle' },
      { action: 'toggle' },
    ]);
  });

  test('a copy of a refused request that arrives after the travel gives no pulse', async () => {
    const { clock, controller, socket, owner, partner, sendTap } = createGarage(
      { hasSensor: false }
    );
    sendTap(owner);
    await clock.advanceTime(TRAVEL_TIME_MS - 1000);
    const delayedCopy = socket.signOpen(partner.fields, {
      requestId,
      allowsToggle: true,
    });
    expect(sendTap(partner, { requestId }).reason).toBe('already_moving');
    await clock.advanceTime(7000);

    expect(socket.sendOpen(delayedCopy).reason).toBe('already_moving');
    expect(controller.pulses).toHaveLength(1);
    await clock.advanceTime(1000);
    expect(sendTap(partner, { requestId }).action).toBe('toggle');
  });

  test('a phone that sends no extension receives none, and only base reasons', () => {
    const { clock, owner, partner, sendOpen } = createGarage({
      hasSensor: false,
    });

    expect(sendOpen(owner)).toStrictEqual({
      type: 'opened',
      occurredAtMs: clock.getTimeMs(),
    });
    expect(sendOpen(partner)).toStrictEqual(createRefusal('rate_limited'));
  });
});

describe('a toggle motor with a sensor', () => {
  test.each([0, 2 * TRAVEL_TIME_MS])(
    'an open gives no pulse %d ms after the wall button',
    async (delayMs) => {
      const { clock, controller, motor, owner, sendTap, sendRemoteOpen } =
        createGarage({ hasSensor: true });
      motor.pressWallButton();
      await clock.advanceTime(delayMs);

      expect(sendTap(owner).reason).toBe('already_open');
      expect(sendTap(owner, { method: 'voice' }).reason).toBe('already_open');
      expect(sendRemoteOpen(owner, { allowsToggle: true }).reason).toBe(
        'already_open'
      );
      expect(controller.pulses).toHaveLength(0);
    }
  );

  test('a close needs a tap and face confirmation, and is logged as a close', async () => {
    const { clock, issuer, motor, sendTap, collectEntries } = createGarage({
      hasSensor: true,
    });
    const guest = issuer.issueGrant('guest', {
      requireBiometric: true,
      seq: 3,
    });
    const close = { action: 'close', userVerified: true };
    expect(sendTap(guest, close).reason).toBe('already_closed');
    motor.pressWallButton();
    expect(sendTap(guest, close).reason).toBe('already_moving');
    await clock.advanceTime(TRAVEL_TIME_MS / 2);
    expect(sendTap(guest, close).reason).toBe('already_moving');
    await clock.advanceTime(TRAVEL_TIME_MS);

    expect(sendTap(guest, { ...close, method: 'voice' }).reason).toBe(
      'action_not_allowed'
    );
    expect(sendTap(guest, { ...close, userVerified: false }).reason).toBe(
      'biometric_required'
    );
    expect(sendTap(guest, close)).toMatchObject({
      type: 'opened',
      action: 'close',
    });
    expect(motor.getSnapshot().direction).toBe('closing');
    expect(collectEntries().at(-1)).toMatchObject({
      result: 'opened',
      action: 'close',
    });
  });

  test('a pulse after a stopped close claims no direction', async () => {
    const { clock, motor, owner, sendTap } = createGarage({ hasSensor: true });
    for (const [action, delayMs] of [
      [undefined, TRAVEL_TIME_MS],
      ['close', 4000],
      ['stop', 4000],
    ]) {
      sendTap(owner, { action });
      await clock.advanceTime(delayMs);
    }

    expect(sendTap(owner, { action: 'close' }).action).toBe('toggle');
    expect(motor.getSnapshot().direction).toBe('opening');
  });

  test('a sensor stuck at not closed leaves the door operable by a close', async () => {
    const { clock, motor, owner, sendTap } = createGarage({ hasSensor: true });
    motor.overrideSensor(false);
    await clock.advanceTime(2 * TRAVEL_TIME_MS);

    expect(sendTap(owner, { action: 'close' }).type).toBe('opened');
    expect(motor.getSnapshot().direction).toBe('opening');
  });

  test('after a pulse that moved nothing, the position is unknown until the contact opens', async () => {
    const fixture = createGarage({ hasSensor: true });
    const { clock, motor, socket, owner, partner, sendTap, readState } =
      fixture;
    motor.setSensorStuck(true);
    const { occurredAtMs } = sendTap(owner, { requestId });
    await clock.advanceTime(MOVEMENT_TIMEOUT_MS);

    expect(socket.listMessages('did_not_move')).toMatchObject([
      { userId: owner.fields.userId, requestId },
    ]);
    expect(fixture.collectEntries()).toMatchObject([
      { requestId, occurredAtMs, result: 'opened', didNotMove: true },
    ]);
    expect(readState(owner)).toMatchObject({
      position: 'unknown',
      unmovedRequestId: requestId,
    });
    expect(readState(partner).unmovedRequestId).toBeNull();
    expect(fixture.sendRemoteOpen(partner).reason).toBe(
      'confirmation_required'
    );

    fixture.cyclePower('lost');
    expect(readState(owner).position).toBe('unknown');
    motor.setSensorStuck(false);
    await clock.advanceTime(SENSOR_DEBOUNCE_MS);
    expect(readState(owner).position).toBe('not_closed');
  });
});

describe('an open-only motor with a sensor', () => {
  test.each([
    ['gate', true, 1],
    ['gate', false, 0],
    ['door', true, 0],
  ])(
    'a %s with isJammed %s sends %d did_not_move messages',
    async (gateType, isJammed, expectedCount) => {
      const { clock, motor, socket, owner, sendTap } = createGarage({
        hasSensor: true,
        input: 'open_only',
        gateType,
      });
      motor.setJammed(isJammed);

      sendTap(owner);
      await clock.advanceTime(MOVEMENT_TIMEOUT_MS);

      expect(socket.listMessages('did_not_move')).toHaveLength(expectedCount);
      expect(sendTap(owner, { action: 'close' }).reason).toBe(
        'action_not_allowed'
      );
      expect(sendTap(owner).type).toBe('opened');
    }
  );

  test.each([20, 300])(
    'a contact that changes every %d ms causes at most one message a second',
    async (intervalMs) => {
      const { clock, motor, socket } = createGarage({
        hasSensor: true,
        input: 'open_only',
      });

      for (let index = 0; index < 6000 / intervalMs; index++) {
        motor.overrideSensor(index % 2 === 1);
        await clock.advanceTime(intervalMs);
      }
      expect(socket.listMessages('position').length).toBeLessThanOrEqual(7);

      motor.overrideSensor(false);
      const changedAtMs = clock.getTimeMs() + SENSOR_DEBOUNCE_MS;
      await clock.advanceTime(SENSOR_DEBOUNCE_MS + 1000);
      expect(socket.listMessages('position').at(-1)).toMatchObject({
        position: 'not_closed',
        changedAtMs,
      });
    }
  );

  test('a member outside their hours cannot read the position', () => {
    const { issuer, readState } = createGarage({
      hasSensor: true,
      input: 'open_only',
    });
    const window = { dayStart: 0, dayEnd: 60 };

    expect(readState(issuer.issueGrant('staff', { window }))).toEqual(
      createRefusal('outside_window')
    );
    expect(
      readState(issuer.issueGrant('guest', { requireBiometric: true, seq: 3 }))
        .position
    ).toBe('closed');
  });
});
