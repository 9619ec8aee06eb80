import { expect, test } from '@jest/globals';
import { z } from 'zod';
import { createListSchema } from './wire-fields.ts';

const listSchema = createListSchema(
  z.object({ id: z.int(), role: z.enum(['owner', 'guest']) })
);
const KNOWN_ITEM = { id: 1, role: 'owner' };

test('a list omits an item that has an unknown enum value', () => {
  expect(listSchema.parse([{ id: 2, role: 'courier' }, KNOWN_ITEM])).toEqual([
    KNOWN_ITEM,
  ]);
});

test.each([
  [[KNOWN_ITEM, { id: 2 }]],
  [[{ id: '2', role: 'courier' }]],
  [[null]],
  ['<html>'],
])('the malformed list %j is refused, not read as shorter', (list) => {
  expect(listSchema.safeParse(list).success).toBe(false);
});
