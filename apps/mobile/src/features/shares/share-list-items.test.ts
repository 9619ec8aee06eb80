import { DAY_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { getDeliveryState } from './delivery-state.ts';
import { findOtherShares } from './other-shares.ts';
import { createShareListItems } from './share-list-items.ts';

const TIME_MS = Date.UTC(2030, 0, 16);

function getTimestamp(dayCount) {
  return new Date(TIME_MS + dayCount * DAY_MS).toISOString();
}

function createShare(label, fields = {}) {
  const limits = {
    startsAt: null,
    endsAt: null,
    revocation: null,
    narrowing: null,
  };
  return {
    id: label,
    label,
    recipientId: label,
    relatedShares: [],
    ...limits,
    ...fields,
  };
}

function createWithdrawal(fields = {}) {
  return {
    cause: 'revoked',
    revokedAt: getTimestamp(-1),
    isDelivered: false,
    seq: 2,
    grantsExpireAt: getTimestamp(1),
    ...fields,
  };
}

function describeTabs(shares, options = {}) {
  const itemsByTab = createShareListItems(shares, {
    searchText: '',
    pinnedIds: new Set(),
    timeMs: TIME_MS,
    ...options,
  });
  return Object.values(itemsByTab).map((items) =>
    items.map(({ share, state }) => `${share.label} ${state}`)
  );
}

const SHARES = [
  createShare('Unit 10', { endsAt: getTimestamp(1) }),
  createShare('Unit 2', { startsAt: getTimestamp(1), recipientName: 'Zoë' }),
  createShare('Zed', { revocation: createWithdrawal() }),
  createShare('bea', { revocation: createWithdrawal({ isDelivered: true }) }),
  createShare('Cy', { revocation: createWithdrawal({ cause: 'left' }) }),
  createShare('Dee', { recipientId: null, linkExpiresAt: getTimestamp(1) }),
];

test('tabs are sorted by label, below the undelivered revocations', () => {
  expect(describeTabs(SHARES)).toEqual([
    ['Zed revoked', 'Unit 2 upcoming', 'Unit 10 active'],
    ['Dee invited'],
    ['bea revoked', 'Cy left', 'Zed revoked'],
  ]);
});

test('a share changes state with the time, without a new response', () => {
  const [current, invited, ended] = describeTabs(SHARES, {
    timeMs: TIME_MS + DAY_MS,
  });
  expect([current, invited]).toEqual([['Zed revoked', 'Unit 2 active'], []]);
  expect(ended).toEqual(
    expect.arrayContaining(['Dee link_expired', 'Unit 10 expired'])
  );
});

test("the search covers the recipient's name", () => {
  expect(describeTabs(SHARES, { searchText: 'zoe' })).toEqual([
    ['Unit 2 upcoming'],
    [],
    [],
  ]);
});

test.each(
  [
    ['server_only', { revocation: createWithdrawal() }],
    [
      'no_grant',
      { revocation: createWithdrawal({ grantsExpireAt: getTimestamp(0) }) },
    ],
    ['phone_only', { revocation: createWithdrawal(), isAwaitingServer: true }],
    [
      'gate_only',
      {
        revocation: createWithdrawal({ isDelivered: true }),
        isAwaitingServer: true,
      },
    ],
    [
      'link_still_valid',
      {
        revocation: createWithdrawal(),
        isAwaitingServer: true,
        recipientId: null,
      },
    ],
    ['narrowing_undelivered', { narrowing: createWithdrawal() }],
    [
      'narrowing_unsupported',
      { narrowing: createWithdrawal({ seq: null }) },
      [],
    ],
    [
      'relay_unsupported',
      { revocation: createWithdrawal(), isAwaitingServer: true },
      [],
    ],
    [null, { revocation: createWithdrawal({ cause: 'left' }) }],
  ].map(
    ([
      expectedState,
      fields,
      capabilities = ['narrowing', 'owner_revocation'],
    ]) => [expectedState, fields, capabilities]
  )
)('getDeliveryState returns %s', (expectedState, fields, capabilities) => {
  expect(
    getDeliveryState(createShare('Maya', fields), capabilities, TIME_MS)
  ).toBe(expectedState);
});

test("findOtherShares returns the same person's shares that have not ended", () => {
  const relatedShares = [
    { id: 'barn', endsAt: null },
    { id: 'yard', endsAt: getTimestamp(-1) },
  ];
  const shares = [
    createShare('a', { relatedShares }),
    createShare('b', { recipientId: 'a' }),
    createShare('c', { recipientId: 'a', endsAt: getTimestamp(0) }),
    createShare('d'),
  ];
  expect(findOtherShares(shares[0], shares, TIME_MS)).toEqual([
    shares[1],
    relatedShares[0],
  ]);
});
