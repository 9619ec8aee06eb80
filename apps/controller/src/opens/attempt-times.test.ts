import {
  createClaimedFixture,
  sendDelayedCommand,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

function deliverTime(fixture) {
  return sendDelayedCommand(fixture, 2000, ({ nonce }) => ({
    type: 'deliver_time',
    timeToken: fixture.issuer.signTimeToken(nonce),
  }));
}

test('a time token adds the true time to the entries that a slow clock dated, and to no other', async () => {
  const fixture = createClaimedFixture();
  fixture.sendOpen(fixture.owner);
  await fixture.clock.advanceTime(MINUTE_MS);
  fixture.controller.rtc.setSkew(-10 * MINUTE_MS);
  fixture.sendOpen(fixture.owner);

  await deliverTime(fixture);

  expect(
    fixture
      .collectEntries()
      .map((entry) => [entry.occurredAtMs, entry.correctedAtMs])
  ).toEqual([
    [START_TIME_MS, undefined],
    [START_TIME_MS - 9 * MINUTE_MS, START_TIME_MS + MINUTE_MS],
  ]);
});

test('an entry logged while the clock is unset is marked uncertain, and dated once it is set', async () => {
  const fixture = createClaimedFixture();
  fixture.controller.rtc.loseTime();
  fixture.cyclePower();
  fixture.sendOpen(fixture.issuer.issueGrant('guest'));
  expect(fixture.collectEntries()).toMatchObject([
    { reason: 'clock_unset', isTimeUncertain: true },
  ]);

  await deliverTime(fixture);

  expect(fixture.collectEntries()).toMatchObject([
    { count: 1, correctedAtMs: START_TIME_MS },
  ]);
});
