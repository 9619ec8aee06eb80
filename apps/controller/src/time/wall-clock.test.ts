import {
  createClaimedFixture,
  sendDelayedCommand,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  createRefusal,
  DAY_MS,
  HOUR_MS,
  NONCE_BYTES,
} from '@gatepost/protocol';
import { describe, expect, test } from '@jest/globals';

/** The stored bound is two hours after the start, and the RTC is invalid. */
async function createUnsetFixture(options) {
  const fixture = createClaimedFixture(options);
  await fixture.clock.advanceTime(2 * HOUR_MS + 1000);
  fixture.controller.rtc.loseTime();
  fixture.cyclePower('lost');
  return fixture;
}

function deliverTime(fixture, { delayMs = 0, ...overrides } = {}) {
  return sendDelayedCommand(fixture, delayMs, ({ nonce }) => ({
    type: 'deliver_time',
    timeToken: fixture.issuer.signTimeToken(nonce, overrides),
  }));
}

test.each([
  ['invalid', (rtc) => rtc.loseTime(), false],
  ['a minute before the last open', (rtc) => rtc.setSkew(-60_000), false],
  ['behind by its resolution of a second', (rtc) => rtc.setSkew(-999), true],
])('an RTC that is %s after a restart', (_name, changeRtc, isClockSet) => {
  const { controller, owner, sendOpen, cyclePower, readChallenge } =
    createClaimedFixture();
  sendOpen(owner);

  changeRtc(controller.rtc);
  cyclePower('lost');

  expect(readChallenge().isClockSet).toBe(isClockSet);
});

test('an RTC that was never set is detected without a bound', () => {
  const { controller, cyclePower, readChallenge } = createClaimedFixture();

  controller.rtc.writeTimeMs(Date.UTC(2000, 0));
  cyclePower();

  expect(readChallenge().isClockSet).toBe(false);
});

describe('while the clock is unset', () => {
  test('the owner is allowed, and both an expired and a current guest are refused', async () => {
    const { controller, issuer, owner, sendOpen } = await createUnsetFixture();
    const window = {
      notBeforeMs: START_TIME_MS,
      notAfterMs: START_TIME_MS + HOUR_MS,
    };

    expect(sendOpen(issuer.issueGrant('guest', { window }))).toEqual(
      createRefusal('expired')
    );
    expect(sendOpen(issuer.issueGrant('guest'))).toEqual(
      createRefusal('clock_unset')
    );
    expect(sendOpen(owner).type).toBe('opened');
    expect(controller.pulses).toHaveLength(1);
  });

  test("the owner's grant expires with the uptime, summed over restarts", async () => {
    const { clock, owner, sendOpen, cyclePower } = await createUnsetFixture();
    await clock.advanceTime(4 * DAY_MS);
    cyclePower();
    await clock.advanceTime(3 * DAY_MS);

    expect(sendOpen(owner)).toEqual(createRefusal('expired'));
  });

  test('a time token from any phone restores it', async () => {
    const fixture = await createUnsetFixture();

    expect(await deliverTime(fixture, { delayMs: 4000 })).toEqual({
      type: 'accepted',
    });
    expect(fixture.controller.rtc.readTimeMs()).toBe(fixture.clock.getTimeMs());
    expect(fixture.sendOpen(fixture.issuer.issueGrant('guest')).type).toBe(
      'opened'
    );
  });

  test.each([
    ['invalid_document', { nonce: new Uint8Array(NONCE_BYTES) }],
    ['invalid_document', { controllerId: 'GP-OTHER' }],
    ['nonce_expired', { delayMs: 10_000 }],
  ])('a time token is refused with %s (case %#)', async (reason, options) => {
    const fixture = await createUnsetFixture();

    expect(await deliverTime(fixture, options)).toEqual(createRefusal(reason));
    expect(fixture.readChallenge().isClockSet).toBe(false);
  });

  test('the server connection restores it', async () => {
    const { server, readChallenge } = await createUnsetFixture({
      hasEthernet: true,
    });

    server.acceptConnection();

    expect(readChallenge().isClockSet).toBe(true);
  });

  test.each([
    ['at the bound', 2 * HOUR_MS, true],
    ['before the bound', 2 * HOUR_MS - 1, false],
    ["after its own grant's expiry", 8 * DAY_MS, false],
  ])(
    "the owner's phone sends a time %s",
    async (_name, offsetMs, isAccepted) => {
      const { owner, sendCommand, readChallenge } = await createUnsetFixture();

      const response = sendCommand(
        { type: 'set_owner_time', timeMs: START_TIME_MS + offsetMs },
        owner
      );

      expect(response.type).toBe(isAccepted ? 'accepted' : 'refused');
      expect(readChallenge().isClockSet).toBe(isAccepted);
    }
  );
});

test("the owner's phone does not change a clock that is set", () => {
  const { controller, owner, sendCommand } = createClaimedFixture();

  sendCommand(
    { type: 'set_owner_time', timeMs: START_TIME_MS + DAY_MS },
    owner
  );

  expect(controller.rtc.readTimeMs()).toBe(START_TIME_MS);
});

test('a time token lowers both the clock and the bound', async () => {
  const fixture = createClaimedFixture();
  fixture.controller.rtc.setSkew(30 * DAY_MS);
  await fixture.clock.advanceTime(HOUR_MS);
  expect(fixture.sendOpen(fixture.owner)).toEqual(createRefusal('expired'));

  await deliverTime(fixture);
  fixture.cyclePower('lost');

  expect(fixture.readChallenge().isClockSet).toBe(true);
  expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
});
