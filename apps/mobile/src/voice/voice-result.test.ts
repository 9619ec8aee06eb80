import { expect, test } from '@jest/globals';
import { createVoiceResult } from './voice-result.ts';

function createFailureResult(reason, mayHaveOpened = false) {
  const failure = { status: 'failed', reason, mayHaveOpened };
  return createVoiceResult(failure, 'Front gate', 0);
}

test.each([
  ['opened', 'opened', /^Front gate opened\.$/],
  ['requires_foreground', 'requiresForeground', /^Confirm .* Front gate\.$/],
  ['rate_limited', 'failed', /Front gate a moment ago/],
])('the outcome %s has status %s', (status, expectedStatus, pattern) => {
  expect(createVoiceResult({ status }, 'Front gate', 0)).toEqual({
    status: expectedStatus,
    message: expect.stringMatching(pattern),
  });
});

test.each([
  ['access_revoked', /^Your access was removed\. \w/],
  ['controller_not_responding', /^Controller not responding\. \w/],
  ['out_of_range_and_offline', /^Out of range and offline\. \w/],
  ['grant_expired', /^Offline access has expired\. \w/],
  ['bluetooth_off', /^Bluetooth is off\. \w/],
  ['bluetooth_denied', /^Bluetooth isn't allowed\. \w/],
  ['controller_clock_unset', /^The gate's clock isn't set\. \w/],
  ['phone_locked', /^Your phone is locked\. \w/],
  ['signed_out', /^You're signed out\. \w/],
  ['unknown_gate', /^This gate isn't available\. \w/],
])('the failure %s states its reason and next step', (reason, pattern) => {
  expect(createFailureResult(reason)).toEqual({
    status: 'failed',
    message: expect.stringMatching(pattern),
  });
});

test('an unknown outcome warns instead of advising a retry', () => {
  expect(createFailureResult('bluetooth_failed', true).message).toBe(
    "Couldn't connect to the gate. The gate may have opened. Check before you try again."
  );
});
