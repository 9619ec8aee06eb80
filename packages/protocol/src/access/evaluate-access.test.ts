import { expect, test } from '@jest/globals';
import {
  computeGrantValidity,
  createAccessWindow,
  DAY_MS,
  evaluateAccess,
  HOUR_MS,
  isOpenRateLimited,
  MINUTE_MS,
} from '../index.ts';

const NOON_MS = Date.parse('2027-01-06T12:00Z');
const ACCESS_WINDOW = createAccessWindow({
  timeZone: 'UTC',
  weekdays: null,
  dayStart: 480,
  dayEnd: 1080,
  notBeforeMs: NOON_MS,
  notAfterMs: NOON_MS + DAY_MS,
});

function getDecision({ credential, policy, ...overrides }) {
  const decision = evaluateAccess({
    credential: {
      role: 'guest',
      shareId: 'share',
      deviceId: 'device',
      requireBiometric: false,
      seq: 5,
      accessWindow: ACCESS_WINDOW,
      ...credential,
    },
    policy: {
      seq: 5,
      guestBiometric: false,
      isRemoved: false,
      revocations: [{ id: 'other' }],
      ...policy,
    },
    timeMs: NOON_MS,
    isClockSet: true,
    userVerified: false,
    ...overrides,
  });
  return decision.isAllowed ? 'allowed' : decision.reason;
}

test.each([
  ['allowed', {}],
  ['gate_removed', { policy: { isRemoved: true } }],
  ['revoked', { policy: { revocations: [{ id: 'share' }] } }],
  ['revoked', { policy: { revocations: [{ id: 'device' }] } }],
  ['revoked', { policy: { seq: 4, revocations: [{ id: 'share' }] } }],
  ['not_started', { timeMs: NOON_MS - 1 }],
  ['allowed', { timeMs: NOON_MS + DAY_MS - 1 }],
  ['expired', { timeMs: NOON_MS + DAY_MS }],
  [
    'outside_window',
    { timeMs: NOON_MS + 7 * HOUR_MS, credential: { requireBiometric: true } },
  ],
  ['clock_unset', { isClockSet: false }],
  [
    'allowed',
    {
      isClockSet: false,
      timeMs: NOON_MS - DAY_MS,
      credential: { role: 'owner' },
    },
  ],
  [
    'expired',
    {
      isClockSet: false,
      timeMs: NOON_MS + DAY_MS,
      credential: { role: 'owner' },
    },
  ],
  ['biometric_required', { policy: { seq: 6, guestBiometric: true } }],
  ['allowed', { policy: { seq: 6, guestBiometric: true }, userVerified: true }],
  [
    'allowed',
    { policy: { seq: 6, guestBiometric: true }, credential: { role: 'staff' } },
  ],
  ['allowed', { policy: { seq: 4, guestBiometric: true } }],
  ['allowed', { policy: { seq: 6 }, credential: { requireBiometric: true } }],
  [
    'biometric_required',
    { policy: { seq: 4 }, credential: { requireBiometric: true } },
  ],
  ['biometric_required', { credential: { requireBiometric: true } }],
  ['biometric_required', { policy: { guestBiometric: true } }],
])('evaluateAccess returns %s for %j', (expectedDecision, overrides) => {
  expect(getDecision(overrides)).toBe(expectedDecision);
});

test.each([
  [null, 0, false],
  [10_000, 12_999, true],
  [10_000, 13_000, false],
  [10_000, 5000, false],
])('isOpenRateLimited(%s, %i) is %s', (lastOpenMs, timeMs, expected) => {
  expect(isOpenRateLimited(lastOpenMs, timeMs)).toBe(expected);
});

const BACKDATED_MS = NOON_MS - 15 * MINUTE_MS;

test.each([
  ['no dates', null, null, [BACKDATED_MS, BACKDATED_MS + 7 * DAY_MS]],
  [
    'a start one minute ago',
    NOON_MS - MINUTE_MS,
    NOON_MS + 1,
    [NOON_MS - MINUTE_MS, NOON_MS + 1],
  ],
  [
    'a start in three weeks',
    NOON_MS + 21 * DAY_MS,
    null,
    [NOON_MS + 21 * DAY_MS, NOON_MS + 28 * DAY_MS],
  ],
  ['an end that has passed', null, NOON_MS, null],
])(
  'computeGrantValidity for a share with %s',
  (_name, startsAtMs, endsAtMs, expected) => {
    const validity = computeGrantValidity({
      issuedAtMs: NOON_MS,
      startsAtMs,
      endsAtMs,
    });
    expect(validity && [validity.notBeforeMs, validity.notAfterMs]).toEqual(
      expected
    );
  }
);
