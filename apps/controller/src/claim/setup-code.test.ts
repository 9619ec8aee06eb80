import {
  createClaimedFixture,
  createUnclaimedFixture,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRefusal } from '@gatepost/protocol';
import { nodePrimitives as primitives } from '@gatepost/protocol/node-primitives';
import { expect, test } from '@jest/globals';
import { readIdentity } from '../storage/identity.ts';
import { BUTTON_PRESS_VALIDITY_MS, getFixedSetupCode } from './setup-code.ts';

function readCode({ controller }) {
  return controller.getSnapshot().displayText;
}

function checkCode({ sendCommand }, setupCode) {
  return sendCommand({ type: 'check_setup_code', setupCode });
}

function sendWrongCodes(fixture, count) {
  return Array.from({ length: count }, () => checkCode(fixture, 'wrong'));
}

test('the displayed code stays valid after four wrong codes', () => {
  const fixture = createUnclaimedFixture();
  const code = readCode(fixture);

  expect(sendWrongCodes(fixture, 4)).toEqual(
    Array(4).fill(createRefusal('wrong_setup_code'))
  );
  expect(checkCode(fixture, code)).toEqual({ type: 'accepted' });
});

test('every five wrong codes replace the code and double the delay, up to an hour', async () => {
  const fixture = createUnclaimedFixture();

  for (const seconds of [30, 60, 120, 240, 480, 960, 1920, 3600, 3600]) {
    const previousCode = readCode(fixture);
    expect(sendWrongCodes(fixture, 5).at(-1)).toEqual(
      createRefusal('setup_locked', seconds * 1000)
    );
    expect(readCode(fixture)).not.toBe(previousCode);

    await fixture.clock.advanceTime(seconds * 1000 - 1);
    expect(checkCode(fixture, readCode(fixture))).toEqual(
      createRefusal('setup_locked', 1)
    );
    await fixture.clock.advanceTime(1);
  }

  expect(checkCode(fixture, readCode(fixture))).toEqual({ type: 'accepted' });
});

test('a claim counts toward the same limit', () => {
  const fixture = createUnclaimedFixture();
  sendWrongCodes(fixture, 4);

  const response = fixture.sendCommand({
    type: 'claim',
    setupCode: 'wrong',
    ticket: fixture.issuer.signTicket(),
    policy: fixture.issuer.signPolicy(),
    wifi: null,
  });

  expect(response.reason).toBe('setup_locked');
});

test('the reset button ends a lockout', () => {
  const fixture = createUnclaimedFixture();
  sendWrongCodes(fixture, 5);

  fixture.controller.pressResetButton();

  expect(checkCode(fixture, readCode(fixture))).toEqual({ type: 'accepted' });
});

test('a claimed controller accepts no code, not even its blank display', () => {
  expect(checkCode(createClaimedFixture(), '')).toEqual(
    createRefusal('already_claimed')
  );
});

function readLabelCode({ storage }) {
  return getFixedSetupCode(readIdentity({ storage, primitives }));
}

test('without a display, the fixed code is checked only for 10 minutes after a button press', async () => {
  const fixture = createUnclaimedFixture({ hasDisplay: false });
  const code = readLabelCode(fixture);
  const refusal = createRefusal('button_press_required');
  expect(checkCode(fixture, code)).toEqual(refusal);
  expect(sendWrongCodes(fixture, 10)).toEqual(Array(10).fill(refusal));

  fixture.controller.tapButton();
  await fixture.clock.advanceTime(BUTTON_PRESS_VALIDITY_MS - 1);
  expect(checkCode(fixture, 'wrong').reason).toBe('wrong_setup_code');
  expect(checkCode(fixture, code)).toEqual({ type: 'accepted' });

  await fixture.clock.advanceTime(1);
  expect(checkCode(fixture, code)).toEqual(refusal);
});

test('the fixed code differs between boards, and persists across a lockout, a restart and a reset', () => {
  const [fixture, otherFixture] = ['GP-0001', 'GP-0002'].map((controllerId) =>
    createUnclaimedFixture({ controllerId, hasDisplay: false })
  );
  const code = readLabelCode(fixture);
  fixture.controller.tapButton();
  sendWrongCodes(fixture, 5);
  expect(checkCode(fixture, code).reason).toBe('setup_locked');

  fixture.cyclePower();
  fixture.controller.pressResetButton();

  expect(checkCode(fixture, code)).toEqual({ type: 'accepted' });
  expect(readLabelCode(otherFixture)).not.toBe(code);
});
