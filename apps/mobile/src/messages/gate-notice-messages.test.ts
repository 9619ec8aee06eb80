import { expect, test } from '@jest/globals';
import { getGateNoticeMessages } from './gate-notice-messages.ts';

const TIME_MS = Date.parse('2030-01-16T10:00Z');

function createShare(startsAt, endsAt) {
  const schedule = { weekdays: null, dayStart: null, dayEnd: null };
  return { id: `${startsAt}`, role: 'guest', startsAt, endsAt, ...schedule };
}

function listNotices(gateFields, stateFields) {
  const gate = {
    id: 'gate-id',
    role: gateFields.shares ? 'guest' : 'owner',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    seq: 1,
    shares: [],
    capabilities: [],
    faults: [],
    undeliveredChanges: [],
    ...gateFields,
  };
  const state = {
    gates: [gate],
    credentials: {},
    offlineRevocations: [],
    nearbyGateIds: [],
    bluetoothState: 'on',
    isOnline: true,
    isServerReachable: true,
    ...stateFields,
  };
  return Object.values(getGateNoticeMessages(state, gate, TIME_MS)).filter(
    Boolean
  );
}

test.each([
  ['ends in 23 hours', [[null, '2030-01-17T09:00Z']], true],
  ['ends in 25 hours', [[null, '2030-01-17T11:00Z']], false],
  ['has not started', [['2030-01-16T11:00Z', '2030-01-16T12:00Z']], false],
  [
    'continues in a second share',
    [
      ['2030-01-16T12:00Z', null],
      [null, '2030-01-16T12:00Z'],
    ],
    false,
  ],
  [
    'resumes after a gap',
    [
      [null, '2030-01-16T12:00Z'],
      ['2030-02-01T00:00Z', null],
    ],
    true,
  ],
])(
  'access that %s (%j) has a last-day notice: %s',
  (_name, periods, isExpected) => {
    const notices = listNotices({
      shares: periods.map((period) => createShare(...period)),
    });
    expect(
      notices.some((notice) => notice.startsWith('Your access ends'))
    ).toBe(isExpected);
  }
);

test('ended access has no other notice', () => {
  const share = {
    ...createShare(null, '2030-01-15T00:00Z'),
    isBluetoothOnly: true,
  };
  expect(listNotices({ shares: [share], guestBiometric: true })).toEqual([
    'Your access has ended',
  ]);
});

test('a refused grant has its reason, also while online', () => {
  const grantRefusal = { reason: 'device_limit', until: '2030-01-20T12:00Z' };
  const credentials = { 'gate-id': { grants: [], policy: '', grantRefusal } };
  expect(
    listNotices({ shares: [createShare(null, null)] }, { credentials })
  ).toEqual([expect.stringMatching(/too many phones.* Jan, /)]);
});

test.each([
  [{}, { isOnline: false }, 1],
  [{}, { isServerReachable: false }, 1],
  [{}, {}, 0],
  [{ online: true, capabilities: ['renewal'] }, { isOnline: false }, 0],
])(
  'with no grant, gate %j and state %j have a notice count of %i',
  (gate, state, noticeCount) => {
    expect(listNotices(gate, state)).toEqual(
      Array(noticeCount).fill(
        expect.stringMatching(/^Offline access isn't ready/)
      )
    );
  }
);

test('a setting that the controller does not support asks for an update, not a visit', () => {
  const expectedNotices = [
    expect.stringMatching(/^The controller needs an update\./),
  ];
  expect(listNotices({ motorInput: 'toggle' })).toEqual(expectedNotices);
  expect(
    listNotices({ undeliveredChanges: [{ kind: 'narrowing', seq: null }] })
  ).toEqual(expectedNotices);
  expect(
    listNotices({ motorInput: 'toggle', capabilities: ['toggle_motor'] })
  ).toEqual([]);
});

test.each([
  [{}, 'Open Gatepost beside it.'],
  [{ bluetoothState: 'denied' }, 'Allow Bluetooth, then go to the gate.'],
  [{ isLocationOff: true }, 'Location is off; turn it on beside the gate.'],
  [{ nearbyGateIds: ['gate-id'] }, 'Stay beside it.'],
  [
    { nearbyGateIds: ['gate-id'], offlineRevocations: [{ gateId: 'gate-id' }] },
    'Go online to send it.',
  ],
])(
  'with %j, the advice on an undelivered change is %j',
  (state, expectedAdvice) => {
    expect(
      listNotices(
        { undeliveredChanges: [{ kind: 'revocation', seq: 1 }] },
        state
      )
    ).toEqual([
      `Not yet received by the gate: a revoked share. ${expectedAdvice}`,
    ]);
  }
);
