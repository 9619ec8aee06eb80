import { expect, test } from '@jest/globals';
import { createVoiceResult } from './voice-result.ts';

const CONTEXT = {
  gateName: 'Front gate',
  session: { status: 'signed_in' },
  timeMs: 0,
};

function createFailureResult(reason, mayHaveOpened = false, session) {
  const failure = { status: 'failed', reason, mayHaveOpened };
  return createVoiceResult(failure, {
    ...CONTEXT,
    ...(session && { session }),
  });
}

test.each([
  [{ status: 'opened' }, 'opened', /^Front gate opened\.$/],
  [
    { status: 'opened', effect: 'toggled' },
    'opened',
    /^Signal sent to Front gate\.$/,
  ],
  [{ status: 'opened', ageMs: 6000 }, 'opened', /^Your last request did reach/],
  [
    { status: 'unchanged', reason: 'already_open' },
    'failed',
    /^Front gate is already open\.$/,
  ],
  [
    { status: 'unchanged', reason: 'already_moving' },
    'failed',
    /^Front gate is already moving\.$/,
  ],
  [
    { status: 'requires_foreground' },
    'requiresForeground',
    /^Confirm .* Front gate\.$/,
  ],
  [{ status: 'rate_limited' }, 'failed', /Front gate a moment ago/],
])('the outcome %j has status %s', (outcome, expectedStatus, pattern) => {
  expect(createVoiceResult(outcome, CONTEXT)).toEqual({
    status: expectedStatus,
    message: expect.stringMatching(pattern),
  });
});

test.each([
  ['session_ended', /^This phone was signed out\./],
  ['credentials_lost', /no longer has its key/],
  ['account_deleted', /account was deleted/],
  [null, /^You're signed out\./],
])('a sign-out with cause %s states it', (cause, pattern) => {
  const session = { status: 'signed_out', cause };
  expect(createFailureResult('signed_out', false, session).message).toMatch(
    pattern
  );
});

test.each([
  ['access_revoked', /^Your access was removed\. \w/],
  ['share_ended', /^Your access has ended\. \w/],
  ['gate_removed', /gate was removed\. \w/],
  ['device_revoked', /^This phone was signed out\. \w/],
  ['controller_not_responding', /^Controller not responding\. \w/],
  ['out_of_range_and_offline', /^Out of range and offline\. \w/],
  ['grant_expired', /^Offline access has expired\. \w/],
  ['grant_missing', /^Offline access isn't ready\. \w/],
  ['bluetooth_off', /^Bluetooth is off\. \w/],
  ['bluetooth_denied', /^Bluetooth isn't allowed\. \w/],
  ['controller_clock_unset', /^The gate's clock isn't set\. \w/],
  ['phone_locked', /guest .* unlock your phone/],
  ['signed_out', /^You're signed out\. \w/],
  ['unknown_gate', /^This gate isn't available\. \w/],
])('the failure %s states its reason and next step', (reason, pattern) => {
  expect(createFailureResult(reason)).toEqual({
    status: 'failed',
    message: expect.stringMatching(pattern),
  });
});

test('unreadable storage is not attributed to a guest share', () => {
  expect(
    createFailureResult('phone_locked', false, { status: 'locked' }).message
  ).toMatch(/^Your phone is locked\. \w/);
});

test('an unknown outcome warns instead of advising a retry', () => {
  expect(createFailureResult('bluetooth_failed', true).message).toBe(
    "Couldn't connect to the gate. The gate may have opened. Check before you try again."
  );
});
