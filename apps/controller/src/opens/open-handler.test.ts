import {
  createClaimedFixture,
  createOpenCommand,
  sendDelayedCommand,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { createRefusal, HOUR_MS } from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';
import { DEFAULT_REQUEST_AGE_MS } from './open-handler.ts';

const requestId = createRandomId();

describe('pulses', () => {
  test("an open pulses for the policy's duration and is logged", () => {
    const { controller, issuer, sendOpen, sendPolicy, collectEntries } =
      createClaimedFixture();
    const staff = issuer.issueGrant('staff');
    sendPolicy({ seq: 2, relayMs: 2500 });

    const response = sendOpen(staff, { requestId, method: 'voice' });

    expect(response).toEqual({ type: 'opened', occurredAtMs: START_TIME_MS });
    expect(controller.pulses).toMatchObject([{ requestId, durationMs: 2500 }]);
    expect(collectEntries()).toEqual([
      {
        type: 'attempt',
        sequence: 1,
        count: 1,
        occurredAtMs: START_TIME_MS,
        requestId,
        method: 'voice',
        userVerified: false,
        userId: staff.fields.userId,
        shareId: staff.fields.shareId,
        result: 'opened',
        reason: null,
      },
    ]);
  });

  test('one small durable append precedes the relay, and none delays the result', () => {
    const { controller, owner, sendOpen } = createClaimedFixture();
    const steps = [];
    controller.injectStorageFault = (write) => {
      steps.push(write);
      return null;
    };
    controller.subscribeToPulses(() => steps.push('pulse'));

    sendOpen(owner);

    expect(steps).toMatchObject([
      { operation: 'append', isDurable: true },
      'pulse',
      { operation: 'append', isDurable: false },
    ]);
    expect(steps[0].byteCount).toBeLessThan(1024);
  });

  test.each([
    ['gate', 1000, 2999, 1],
    ['gate', 1000, 3000, 2],
    ['garage', 10_000, 9999, 1],
    ['garage', 10_000, 10_000, 2],
    ['door', 1000, 1000, 2],
  ])(
    'a %s with relayMs %d that a second person opens after %d ms gets %d pulses',
    async (gateType, relayMs, delayMs, expectedPulseCount) => {
      const fixture = createClaimedFixture();
      fixture.sendPolicy({ seq: 2, gateType, relayMs });
      fixture.sendOpen(fixture.owner);
      await fixture.clock.advanceTime(delayMs);

      const response = fixture.sendOpen(fixture.issuer.issueGrant('family'));

      expect(response.type).toBe('opened');
      expect(fixture.controller.pulses).toHaveLength(expectedPulseCount);
      expect(fixture.collectEntries()).toMatchObject([
        { result: 'opened' },
        { result: 'opened' },
      ]);
    }
  );

  test("an open during a door's pulse restarts its timer", async () => {
    const { clock, controller, issuer, owner, sendOpen, sendPolicy } =
      createClaimedFixture();
    sendPolicy({ seq: 2, gateType: 'door', relayMs: 5000 });
    sendOpen(owner);
    await clock.advanceTime(2000);

    sendOpen(issuer.issueGrant('family'));

    expect(controller.pulses).toMatchObject([{ durationMs: 7000 }]);
  });

  test('a clock step between two opens permits no second pulse', () => {
    const { controller, issuer, owner, sendOpen } = createClaimedFixture();
    sendOpen(owner);
    controller.rtc.setSkew(HOUR_MS);

    expect(sendOpen(issuer.issueGrant('family')).type).toBe('opened');
    expect(controller.pulses).toHaveLength(1);
  });

  test.each([0, 60_000])(
    'a pulse from %d ms before a restart covers no open, even at the same RTC time',
    async (elapsedMs) => {
      const { clock, controller, issuer, owner, sendOpen, cyclePower } =
        createClaimedFixture();
      sendOpen(owner);
      await clock.advanceTime(elapsedMs);
      controller.rtc.setSkew(-elapsedMs);
      cyclePower();

      expect(sendOpen(issuer.issueGrant('family')).type).toBe('opened');
      expect(controller.pulses).toHaveLength(2);
    }
  );
});

describe('idempotency', () => {
  test('a repeat returns the stored result, also after a restart and a revocation', async () => {
    const fixture = createClaimedFixture();
    const guest = fixture.issuer.issueGrant('guest');
    const response = fixture.sendOpen(guest, { requestId });
    await fixture.clock.advanceTime(20_000);
    const revocation = {
      id: guest.fields.shareId,
      expiresAtMs: START_TIME_MS + HOUR_MS,
    };
    fixture.sendPolicy({ seq: 2, revocations: [revocation] });
    fixture.cyclePower('lost');

    expect(fixture.sendOpen(guest, { requestId })).toEqual(response);
    expect(fixture.controller.pulses).toHaveLength(1);
    expect(fixture.collectEntries()).toHaveLength(1);
  });

  test("a repeat states its pulse's age on the monotonic clock, and null after a restart", async () => {
    const { clock, controller, owner, sendOpen, cyclePower } =
      createClaimedFixture();
    const retry = { requestId, requestAgeMs: 6000 };
    expect(sendOpen(owner, { requestId, requestAgeMs: 0 })).toEqual({
      type: 'opened',
      occurredAtMs: START_TIME_MS,
      controllerTimeMs: START_TIME_MS,
    });
    await clock.advanceTime(6000);
    controller.rtc.setSkew(HOUR_MS);

    expect(sendOpen(owner, retry)).toMatchObject({
      ageMs: 6000,
      controllerTimeMs: clock.getTimeMs() + HOUR_MS,
    });
    cyclePower();
    expect(sendOpen(owner, retry)).toMatchObject({
      type: 'opened',
      ageMs: null,
    });
    expect(controller.pulses).toHaveLength(1);
  });

  test('after a lost journal, a retry gives no pulse and a new request opens', async () => {
    const { clock, controller, storage, owner, sendOpen } =
      createClaimedFixture();
    sendOpen(owner, { requestId });
    controller.cutPower();
    storage.replaceFile('journal', new Uint8Array());
    controller.restorePower();
    await clock.advanceTime(5000);

    expect(sendOpen(owner, { requestId, requestAgeMs: 5001 }).reason).toBe(
      'outcome_unknown'
    );
    expect(sendOpen(owner, { requestId }).reason).toBe('storage_failure');
    expect(controller.pulses).toHaveLength(1);
    expect(sendOpen(owner, { requestAgeMs: 0 }).type).toBe('opened');
    await clock.advanceTime(DEFAULT_REQUEST_AGE_MS);
    expect(sendOpen(owner).type).toBe('opened');
  });

  test('a relay error gives an unknown outcome, which is never repeated', async () => {
    const { clock, controller, owner, sendOpen } = createClaimedFixture();
    const unsubscribe = controller.subscribeToPulses(() => {
      throw new Error('EIO');
    });
    const response = sendOpen(owner, { requestId });
    unsubscribe();
    await clock.advanceTime(4000);

    expect(response).toEqual(createRefusal('outcome_unknown'));
    expect(sendOpen(owner, { requestId })).toEqual(response);
    expect(controller.pulses).toHaveLength(1);
  });

  test("a person cannot consume another person's requestId", async () => {
    const { clock, controller, issuer, owner, sendOpen } =
      createClaimedFixture();
    sendOpen(issuer.issueGrant('guest'), { requestId });
    await clock.advanceTime(3000);

    sendOpen(owner, { requestId });

    expect(controller.pulses).toHaveLength(2);
  });

  test('a rate-limited open is ignored and does not consume its requestId', async () => {
    const { clock, controller, owner, sendOpen, collectEntries } =
      createClaimedFixture();
    sendOpen(owner);
    await clock.advanceTime(2999);
    expect(sendOpen(owner, { requestId })).toEqual(
      createRefusal('rate_limited')
    );
    expect(collectEntries()).toHaveLength(1);

    await clock.advanceTime(1);

    expect(sendOpen(owner, { requestId }).type).toBe('opened');
    expect(controller.pulses).toHaveLength(2);
  });
});

describe('deadlines', () => {
  function sendDelayedOpen(fixture, deadlineOffsetMs, delayMs) {
    const command = createOpenCommand({ requestId, deadlineOffsetMs });
    return sendDelayedCommand(fixture, delayMs, () => command, fixture.owner);
  }

  test.each([
    [4000, 3998, undefined],
    [4000, 4000, 'deadline_exceeded'],
    [65_535, 9998, undefined],
    [65_535, 10_000, 'nonce_expired'],
  ])(
    'deadlineOffsetMs %d with a delay of %d ms gives the refusal %s',
    async (offsetMs, delayMs, expectedReason) => {
      const fixture = createClaimedFixture();

      const response = await sendDelayedOpen(fixture, offsetMs, delayMs);

      expect(response.reason).toBe(expectedReason);
      expect(fixture.controller.pulses).toHaveLength(expectedReason ? 0 : 1);
    }
  );

  test('a timeout is logged and does not block its retry', async () => {
    const fixture = createClaimedFixture();
    await sendDelayedOpen(fixture, 1000, 2000);

    expect(fixture.sendOpen(fixture.owner, { requestId }).type).toBe('opened');
    expect(fixture.collectEntries()).toMatchObject([
      { result: 'timeout', reason: 'deadline_exceeded' },
      { result: 'opened' },
    ]);
  });

  test('an fsync that stalls past the deadline causes no pulse', () => {
    const virtualClock = createVirtualClock(START_TIME_MS);
    let stalledMs = 0;
    const clock = { ...virtualClock, getMonotonicMs: () => stalledMs };
    const { controller, owner, sendOpen, cyclePower, collectEntries } =
      createClaimedFixture({ clock });
    controller.injectStorageFault = () => {
      stalledMs = 9000;
      return null;
    };

    expect(sendOpen(owner, { requestId })).toEqual(
      createRefusal('deadline_exceeded')
    );
    expect(controller.pulses).toHaveLength(0);

    cyclePower('lost');
    expect(collectEntries()).toMatchObject([{ result: 'timeout' }]);
    expect(sendOpen(owner, { requestId }).type).toBe('opened');
  });
});
