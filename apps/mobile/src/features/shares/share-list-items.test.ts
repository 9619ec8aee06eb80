import { expect, test } from '@jest/globals';
import {
  createShareListItems,
  findOtherActiveShares,
} from './share-list-items.ts';

function createShare(id, status, fields = {}) {
  return { id, status, recipientId: null, revocation: null, ...fields };
}

test('undelivered revocations come first, and each section has one header', () => {
  const items = createShareListItems([
    createShare('a', 'expired'),
    createShare('b', 'active'),
    createShare('c', 'revoked', { revocation: { isDelivered: true } }),
    createShare('d', 'pending'),
    createShare('e', 'active'),
    createShare('f', 'revoked', { revocation: { isDelivered: false } }),
  ]);
  expect(items.map((item) => [item.share.id, item.sectionHeader])).toEqual([
    ['f', 'undelivered'],
    ['d', 'pending'],
    ['b', 'active'],
    ['e', null],
    ['a', 'ended'],
    ['c', null],
  ]);
});

test("findOtherActiveShares returns only the same recipient's active shares", () => {
  const shares = [
    createShare('a', 'active', { recipientId: 'user-1' }),
    createShare('b', 'active', { recipientId: 'user-1' }),
    createShare('c', 'expired', { recipientId: 'user-1' }),
    createShare('d', 'active', { recipientId: 'user-2' }),
    createShare('e', 'pending'),
    createShare('f', 'pending'),
  ];
  expect(findOtherActiveShares(shares[0], shares)).toEqual([shares[1]]);
  expect(findOtherActiveShares(shares[4], shares)).toEqual([]);
});
